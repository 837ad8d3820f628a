import type { ComparisonSide } from '../../../../domain/frameMapping';

export type Pair<Value> = Record<ComparisonSide, Value>;

export function mapPair<Input, Output>(
  pair: Pair<Input>,
  transform: (value: Input, side: ComparisonSide) => Output,
): Pair<Output> {
  return { from: transform(pair.from, 'from'), to: transform(pair.to, 'to') };
}

export async function mapPairAsync<Input, Output>(
  pair: Pair<Input>,
  transform: (value: Input, side: ComparisonSide) => Promise<Output>,
): Promise<Pair<Output>> {
  const pending = mapPair(pair, transform);
  // If one side fails, the other must not outlive the caller's scratch directory.
  await Promise.allSettled([pending.from, pending.to]);
  return { from: await pending.from, to: await pending.to };
}

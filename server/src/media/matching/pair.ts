import type { ComparisonSide } from '../../../../domain/frameMapping';

export type Pair<Value> = Record<ComparisonSide, Value>;

export function mapPair<Input, Output>(
  pair: Pair<Input>,
  transform: (value: Input, side: ComparisonSide) => Output,
): Pair<Output> {
  return { from: transform(pair.from, 'from'), to: transform(pair.to, 'to') };
}

/** Rejects only once both have settled, so that no tool outlives the caller's scratch directory. */
export async function awaitBoth<First, Second>(
  first: Promise<First>,
  second: Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return [await first, await second];
}

export async function mapPairAsync<Input, Output>(
  pair: Pair<Input>,
  transform: (value: Input, side: ComparisonSide) => Promise<Output>,
): Promise<Pair<Output>> {
  const pending = mapPair(pair, transform);
  const [from, to] = await awaitBoth(pending.from, pending.to);
  return { from, to };
}

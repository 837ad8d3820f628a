import { and, eq, sql } from 'drizzle-orm';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import type { Services } from '../../platform/services';
import { comparisons, type MediaPair } from './tables';

const FAILURE_LIFETIME_MS = 10 * 60_000;

/** Null if the pair is yet to be matched, or may be tried again. */
export async function findStoredComparison(
  { db, clock }: Services,
  { fromMediaId, toMediaId }: MediaPair,
): Promise<Comparison | null> {
  const [row] = await db
    .select()
    .from(comparisons)
    .where(
      and(
        eq(comparisons.fromMediaId, fromMediaId),
        eq(comparisons.toMediaId, toMediaId),
      ),
    );
  const hasExpired =
    row?.outcome.reason === 'failed' &&
    clock.now().getTime() - row.createdAt.getTime() > FAILURE_LIFETIME_MS;
  return row && !hasExpired ? row.outcome : null;
}

export async function storeComparison(
  { db, clock }: Services,
  pair: MediaPair,
  outcome: Comparison,
): Promise<void> {
  const values = { outcome, createdAt: clock.now() };
  await db
    .insert(comparisons)
    .values({ ...pair, ...values })
    .onConflictDoUpdate({
      target: [comparisons.fromMediaId, comparisons.toMediaId],
      set: values,
      setWhere: sql`${comparisons.outcome}->>'reason' = 'failed'`,
    });
}

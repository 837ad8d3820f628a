import { sql } from 'drizzle-orm';
import type { Executor } from './database';

/** Waits for the lock named `key`, and holds it until the transaction ends. It blocks no row. */
export async function acquireAdvisoryLock(
  tx: Executor,
  key: string,
): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}

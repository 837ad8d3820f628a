import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from './database';
import type { JobDefinition } from './jobs';

const BACKUP_LOCK_ID = 7_216_002;
const POLL_INTERVAL_MS = 250;

export async function isBackupRunning(db: Database): Promise<boolean> {
  const { rows } = await db.execute(
    sql`select where not pg_try_advisory_xact_lock_shared(${BACKUP_LOCK_ID})`,
  );
  return rows.length > 0;
}

/** Ignores the jobs of dead workers, which hold no liveness lock. */
async function hasRunningJobs(db: Database, names: string[]): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from graphile_worker.jobs
    where task_identifier = any(${sql.param(names)}::text[])
      and not pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))`);
  return rows.length > 0;
}

/**
 * Runs `backUp` while none of the `jobs` that delete files is running. Rejects if the lock was
 * lost meanwhile.
 */
export async function runWithDeletionsPaused(
  db: Database,
  jobs: JobDefinition[],
  backUp: () => Promise<void>,
): Promise<void> {
  const names = jobs.filter(job => job.deletesFiles).map(job => job.name);
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [BACKUP_LOCK_ID]);
    while (await hasRunningJobs(db, names)) {
      await setTimeout(POLL_INTERVAL_MS);
    }
    await backUp();
    await client.query('select pg_advisory_unlock($1)', [BACKUP_LOCK_ID]);
  } finally {
    client.release(true);
  }
}

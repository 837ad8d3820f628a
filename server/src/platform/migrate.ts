import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './database';
import { SILENT_QUEUE_LOGGER } from './jobs';
import { clearReplyTimeout } from './replyTimeout';

const MIGRATION_LOCK_ID = 7_216_001;

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(
  db: Database,
  migrationsDirectory: string,
): Promise<void> {
  const client = await db.$client.connect();
  // A migration, or the wait for another process's, may take any time.
  clearReplyTimeout(client);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await client.query('create extension if not exists pg_trgm');
    await runMigrations({ pgPool: db.$client, logger: SILENT_QUEUE_LOGGER });
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

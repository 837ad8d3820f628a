import { cpSync, readFileSync } from 'node:fs';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { SILENT_QUEUE_LOGGER } from '../../server/src/platform/jobs';
import { createTestEnvironment, startTestServer } from '../support/testServer';

export const FIXTURES_DIRECTORY = 'test/releases/fixtures';

/** Migrates and serves what `version` stored. `extraSql` runs first, on that version's schema. */
export async function startReleaseServer(
  version: string,
  extraSql = '',
  variables: Record<string, string> = {},
) {
  const directory = `${FIXTURES_DIRECTORY}/${version}`;
  const environment = await createTestEnvironment({ isEmpty: true });
  cpSync(`${directory}/storage`, environment.storageDirectory, {
    recursive: true,
  });
  const client = new pg.Client(environment.variables.DATABASE_URL);
  await client.connect();
  await client.query(readFileSync(`${directory}/database.sql`, 'utf8'));
  // The dump omits the job queue.
  await runMigrations({
    connectionString: environment.variables.DATABASE_URL,
    logger: SILENT_QUEUE_LOGGER,
  });
  await client.query(`set search_path = public; ${extraSql}`);
  await client.end();

  const server = await startTestServer({
    environment: { ...environment.variables, WORKER: 'off', ...variables },
  });
  const stopServer = async () => {
    await server.stop();
    await environment.remove();
  };
  return { server, stopServer };
}

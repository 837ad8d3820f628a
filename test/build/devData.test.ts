import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../server/src/platform/database';
import { createLogger } from '../../server/src/platform/logging';

const directory = await mkdtemp(join(tmpdir(), 'circletake-dev-'));
// The module reads this variable when it is imported.
vi.stubEnv('DEV_DATA_DIRECTORY', directory);
const { markDemoLoaded, openDevData } =
  await import('../../dev/server/devData');

let firstStart;

async function queryDatabase(runQuery) {
  const db = await connectDatabase(
    firstStart.databaseUrl,
    createLogger('error'),
  );
  return runQuery(db).finally(() => db.$client.end());
}

async function hasCreatedTable() {
  const { rowCount } = await queryDatabase(db =>
    db.execute(sql`select from pg_tables where tablename = 'created'`),
  );
  return rowCount === 1;
}

beforeEach(async () => {
  firstStart = await openDevData({ reset: true });
  await queryDatabase(db => db.execute(sql`create table created ()`));
});

afterAll(async () => {
  await dropDatabase(new URL(firstStart.databaseUrl).pathname.slice(1));
  await rm(directory, { recursive: true });
});

test('a start after an interrupted demo load has an empty database', async () => {
  expect(await openDevData({ reset: false })).toMatchObject({ hasDemo: false });
  expect(await hasCreatedTable()).toBe(false);
});

test('a restart keeps the database, and the secret that signs sessions', async () => {
  await queryDatabase(markDemoLoaded);
  expect(await openDevData({ reset: false })).toEqual({
    ...firstStart,
    hasDemo: true,
  });
  expect(await hasCreatedTable()).toBe(true);
});

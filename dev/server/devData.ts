import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from '../../server/src/platform/database';
import { dropDatabase, ensureDatabase } from '../databases';

const DATA_DIRECTORY = resolve(process.env.DEV_DATA_DIRECTORY || '.data');
const IDENTITY_PATH = join(DATA_DIRECTORY, 'identity.json');
const STORAGE_DIRECTORY = join(DATA_DIRECTORY, 'dev-storage');
const MARKER_TABLE = 'dev_demo_loaded';

interface Identity {
  databaseName: string;
  secret: string;
}

export interface DevData {
  databaseUrl: string;
  secret: string;
  storageDirectory: string;
  pagesDirectory: string;
  hasDemo: boolean;
}

/** Each data directory has its own database, so that no record names a file of another clone. */
async function loadIdentity(): Promise<Identity> {
  if (!existsSync(IDENTITY_PATH)) {
    const identity: Identity = {
      databaseName: `circletake_dev_${randomBytes(4).toString('hex')}`,
      secret: randomBytes(32).toString('hex'),
    };
    const temporaryPath = `${IDENTITY_PATH}.partial`;
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, JSON.stringify(identity), { mode: 0o600 });
    await rename(temporaryPath, IDENTITY_PATH);
  }
  return JSON.parse(await readFile(IDENTITY_PATH, 'utf8'));
}

async function hasDemoMarker(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const { rowCount } = await client.query(
      'select from pg_tables where tablename = $1',
      [MARKER_TABLE],
    );
    return rowCount === 1;
  } finally {
    await client.end();
  }
}

export async function markDemoLoaded(db: Database): Promise<void> {
  await db.execute(sql`create table ${sql.identifier(MARKER_TABLE)} ()`);
}

/** Finds or creates the development database and directories. `reset` discards their contents. */
export async function openDevData({
  reset,
}: {
  reset: boolean;
}): Promise<DevData> {
  const { databaseName, secret } = await loadIdentity();
  const databaseUrl = await ensureDatabase(databaseName);
  const hasDemo = !reset && (await hasDemoMarker(databaseUrl));
  if (!hasDemo) {
    // PORT opens only after the marker is written, so an unmarked database holds nobody's work.
    await dropDatabase(databaseName);
    await ensureDatabase(databaseName);
  }
  if (reset) {
    await rm(STORAGE_DIRECTORY, { recursive: true, force: true });
  }
  return {
    databaseUrl,
    secret,
    hasDemo,
    storageDirectory: STORAGE_DIRECTORY,
    pagesDirectory: join(DATA_DIRECTORY, 'dev-pages'),
  };
}

import { userInfo } from 'node:os';
import pg from 'pg';
import { describeUnreachableDatabase } from '../server/src/platform/database';
import { ConfigurationError } from '../server/src/platform/settings';

// `pg` needs an explicit user where USER is unset, as in many containers.
const SERVER_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

const INSUFFICIENT_PRIVILEGE = '42501';

async function withServerConnection(
  run: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: SERVER_URL,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new ConfigurationError(describeUnreachableDatabase(error));
  }
  try {
    await run(client);
  } catch (error) {
    if ((error as pg.DatabaseError).code === INSUFFICIENT_PRIVILEGE) {
      throw new ConfigurationError(
        `The PostgreSQL user "${client.user}" may not create databases. Set DATABASE_URL to a user with CREATEDB.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

/** Creates the database `name` on the server at DATABASE_URL if it is missing. Returns its URL. */
export async function ensureDatabase(
  name: string,
  templateName = 'template0',
): Promise<string> {
  await withServerConnection(async client => {
    const existing = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (existing.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
    }
  });
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return withServerConnection(client =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
}

import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { isCertificateError } from './isCertificateError';
import type { Logger } from './logging';
import { getSocket, ReplyTimeoutError, setReplyTimeout } from './replyTimeout';
import { ConfigurationError } from './settings';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_MS = 30_000;
// Far above any query's duration. Heartbeats detect an outage of all connections sooner.
const QUERY_TIMEOUT_MS = 5 * 60_000;

const clientsByPool = new WeakMap<pg.Pool, Set<pg.ClientBase>>();

/** Transaction options for consistent reads that take no lock. */
export const READ_SNAPSHOT = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
} as const;

export function describeUnreachableDatabase(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  if (isCertificateError(code)) {
    return `Cannot verify PostgreSQL's certificate (${code}). In DATABASE_URL, sslmode=require checks it as verify-full does. Add sslrootcert=/path/to/ca.pem with your provider's CA, or use sslmode=no-verify to encrypt without checking.`;
  }
  return `Cannot connect to PostgreSQL (${message || code}). Set DATABASE_URL to a running server, such as postgres://user:password@localhost:5432/circletake.`;
}

/** Drizzle never releases a connection whose BEGIN fails, so transactions check out their own. */
function createDatabase(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const db = drizzle(pool, options);
  // A new instance would convert the case of every column name again.
  const clientDatabases = new WeakMap<pg.PoolClient, NodePgDatabase>();
  db.transaction = async (runTransaction, config) => {
    const client = await pool.connect();
    const clientDatabase =
      clientDatabases.get(client) ?? drizzle(client, options);
    clientDatabases.set(client, clientDatabase);
    try {
      return await clientDatabase.transaction(runTransaction, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export function buildClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
  };
}

/**
 * Destroys the connected `client` and every connection of `db` once a query of `client` times out.
 * After a failover, all connections that were open are as dead as that one.
 */
export function setHeartbeatTimeout(
  db: Database,
  client: pg.Client,
  timeoutMs: number,
): void {
  setReplyTimeout(client, timeoutMs);
  client.on('error', error => {
    if (error instanceof ReplyTimeoutError) {
      for (const poolClient of clientsByPool.get(db.$client) ?? []) {
        getSocket(poolClient).destroy(new ReplyTimeoutError());
      }
    }
  });
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize?: number,
  queryTimeoutMs = QUERY_TIMEOUT_MS,
): Promise<Database> {
  const clients = new Set<pg.ClientBase>();
  const pool = new pg.Pool({
    ...buildClientConfig(databaseUrl),
    max: poolSize,
    onConnect: client => {
      clients.add(client);
      client.on('end', () => clients.delete(client));
      setReplyTimeout(client, queryTimeoutMs);
      // JIT compilation adds hundreds of milliseconds to a query whose cost is overestimated.
      return client.query('set jit = off');
    },
  });
  clientsByPool.set(pool, clients);
  // Without these listeners a dropped connection would terminate the process.
  const logConnectionError = (err: Error): void =>
    logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new ConfigurationError(describeUnreachableDatabase(error));
  }
  return createDatabase(pool);
}

/**
 * For the queries that most requests run: `prepareQuery` builds the SQL once for the pool and once
 * for each transaction connection, and PostgreSQL keeps its plan.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return executor => {
    const { session } = executor._;
    const query = queriesBySession.get(session) ?? prepareQuery(executor);
    queriesBySession.set(session, query);
    return query;
  };
}

/** As a prepared query's name, has PostgreSQL plan each run for its values. For lists of any length. */
export const UNNAMED_STATEMENT = '';

/** `column IN ids` with one bind parameter, however many ids there are. */
export function matchAnyId(
  column: Column,
  ids: readonly string[] | Placeholder,
): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Returns the row of a statement that always yields one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

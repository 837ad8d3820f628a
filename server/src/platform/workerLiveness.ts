import { setTimeout } from 'node:timers/promises';
import { isEqual } from 'es-toolkit';
import pg from 'pg';
import { buildClientConfig, setHeartbeatTimeout } from './database';
import { HEARTBEAT_TIMEOUT_MS } from './replyTimeout';
import type { Services } from './services';

// graphile-worker keeps a killed worker's jobs locked for four hours. Each worker therefore holds
// an advisory lock per pool id, which ends with its connection, and frees the jobs of ids with none.

const CHECK_INTERVAL_MS = 500;
// Lets a live worker take its locks after it starts or after the database restarts.
const GRACE_PERIOD_MS = 1500;

// Makes PostgreSQL notice within seconds a machine that vanished without closing its connection.
const KEEPALIVE_SETTINGS = `
  set tcp_keepalives_idle = 5; set tcp_keepalives_interval = 2;
  set tcp_keepalives_count = 3; set tcp_user_timeout = 10000`;

async function replaceLocks(
  client: pg.Client,
  poolIds: string[],
): Promise<void> {
  await client.query('select pg_advisory_unlock_all()');
  await client.query(
    'select pg_advisory_lock(hashtextextended(id, 0)) from unnest($1::text[]) as id',
    [poolIds],
  );
}

async function listUnlockedPoolIds(
  client: pg.Client,
  ownPoolIds: string[],
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `select distinct locked_by as id from graphile_worker.jobs
     where locked_by <> all($1)
       and pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))`,
    [ownPoolIds],
  );
  return rows.map(row => row.id);
}

/** Runs until `signal` aborts or the connection fails. */
async function monitorWorkers(
  client: pg.Client,
  livePoolIds: ReadonlySet<string>,
  signal: AbortSignal,
): Promise<never> {
  await client.query(KEEPALIVE_SETTINGS);
  let ownPoolIds: string[] = [];
  let missingSinceMs = new Map<string, number>();
  for (;;) {
    if (!isEqual(ownPoolIds, [...livePoolIds])) {
      ownPoolIds = [...livePoolIds];
      await replaceLocks(client, ownPoolIds);
    }
    const poolIds = await listUnlockedPoolIds(client, ownPoolIds);
    const nowMs = performance.now();
    missingSinceMs = new Map(
      poolIds.map(id => [id, missingSinceMs.get(id) ?? nowMs]),
    );
    for (const [poolId, sinceMs] of missingSinceMs) {
      if (nowMs - sinceMs >= GRACE_PERIOD_MS) {
        await client.query('select graphile_worker.force_unlock_workers($1)', [
          [poolId],
        ]);
      }
    }
    await setTimeout(CHECK_INTERVAL_MS, null, { signal });
  }
}

/** Marks the current `livePoolIds` as alive and releases the jobs of dead workers. Returns its stop function. */
export function startLivenessMonitor(
  { db, settings, logger }: Services,
  livePoolIds: ReadonlySet<string>,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const monitorUntilStopped = async (): Promise<void> => {
    while (!signal.aborted) {
      const client = new pg.Client(buildClientConfig(settings.DATABASE_URL));
      // The next query reports a lost connection.
      client.on('error', () => {});
      try {
        await client.connect();
        setHeartbeatTimeout(db, client, HEARTBEAT_TIMEOUT_MS);
        await monitorWorkers(client, livePoolIds, signal);
      } catch (err) {
        if (!signal.aborted) {
          logger.warn({ err }, 'worker liveness connection lost');
          await setTimeout(CHECK_INTERVAL_MS);
        }
      }
      await client.end();
    }
  };
  const stopped = monitorUntilStopped();
  return () => {
    controller.abort();
    return stopped;
  };
}

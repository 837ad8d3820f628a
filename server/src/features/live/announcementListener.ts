import { noop } from 'es-toolkit';
import pg from 'pg';
import {
  buildClientConfig,
  setHeartbeatTimeout,
} from '../../platform/database';
import { HEARTBEAT_TIMEOUT_MS } from '../../platform/replyTimeout';
import type { Services } from '../../platform/services';
import { LIVE_CHANNEL, type Announcement } from '../writing/announcements';

const RECONNECT_DELAY_MS = 1000;
const PINGS_PER_TIMEOUT = 4;

interface AnnouncementHandlers {
  onAnnouncement(announcement: Announcement): void;
  /** Announcements made while the connection was down are lost. */
  onReconnect(): void;
}

function pingUntilEnd(client: pg.Client, intervalMs: number): void {
  const timer = setTimeout(() => {
    // The client's `error` event reports a failure.
    client.query('select 1').then(() => timer.refresh(), noop);
  }, intervalMs).unref();
  client.on('end', () => clearTimeout(timer));
}

/** Holds a LISTEN connection, reconnecting when it drops or stalls. Resolves to a function that ends it. */
export async function listenForAnnouncements(
  { db, settings, logger }: Services,
  handlers: AnnouncementHandlers,
  heartbeatTimeoutMs = HEARTBEAT_TIMEOUT_MS,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  const scheduleReconnect = (): void => {
    clearTimeout(reconnectTimer);
    if (!isStopped) {
      reconnectTimer = setTimeout(() => {
        connectClient().then(handlers.onReconnect, scheduleReconnect);
      }, RECONNECT_DELAY_MS);
    }
  };

  const connectClient = async (): Promise<void> => {
    client = new pg.Client(buildClientConfig(settings.DATABASE_URL));
    client.on('error', err => logger.warn({ err }, 'LISTEN connection lost'));
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) {
        handlers.onAnnouncement(JSON.parse(payload));
      }
    });
    await client.connect();
    setHeartbeatTimeout(db, client, heartbeatTimeoutMs);
    await client.query(`listen ${LIVE_CHANNEL}`);
    pingUntilEnd(client, heartbeatTimeoutMs / PINGS_PER_TIMEOUT);
  };

  await connectClient();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    return client.end();
  };
}

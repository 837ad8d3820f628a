import pg from 'pg';
import type { Services } from '../../platform/services';
import { LIVE_CHANNEL, type Announcement } from '../writing/announcements';

const RECONNECT_DELAY_MS = 1000;

interface AnnouncementHandlers {
  onAnnouncement(announcement: Announcement): void;
  /** Announcements made while the connection was down are lost. */
  onReconnect(): void;
}

/** Holds a LISTEN connection, reconnecting when it drops. Resolves to a function that ends it. */
export async function listenForAnnouncements(
  { settings, logger }: Services,
  handlers: AnnouncementHandlers,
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
    client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      keepAlive: true,
    });
    client.on('error', err => logger.warn({ err }, 'LISTEN connection lost'));
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) {
        handlers.onAnnouncement(JSON.parse(payload));
      }
    });
    await client.connect();
    await client.query(`listen ${LIVE_CHANNEL}`);
  };

  await connectClient();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    return client.end();
  };
}

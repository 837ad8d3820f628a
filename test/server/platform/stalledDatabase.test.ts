import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { TLSSocket } from 'node:tls';
import { noop } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { listenForAnnouncements } from '../../../server/src/features/live/announcementListener';
import { writeProject } from '../../../server/src/features/writing/writeProject';
import { createApi } from '../../../server/src/createApi';
import { connectDatabase } from '../../../server/src/platform/database';
import { migrateDatabase } from '../../../server/src/platform/migrate';
import { setReplyTimeout } from '../../../server/src/platform/replyTimeout';
import { blockEventLoop } from '../../support/blockEventLoop';
import { startDatabaseProxy } from '../../support/databaseProxy';
import {
  createSelfSignedCertificate,
  HAS_OPENSSL,
} from '../../support/selfSignedCertificate';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';

const TIMEOUT_MS = 1500;
const SLEEP_PAST_TIMEOUT = `select pg_sleep(${(TIMEOUT_MS + 200) / 1000})`;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);

async function connectThroughProxy(queryTimeoutMs?: number) {
  const proxy = await startDatabaseProxy(server.variables.DATABASE_URL);
  const { logger, settings } = server.services;
  const db = await connectDatabase(proxy.url, logger, 3, queryTimeoutMs);
  onTestFinished(async () => {
    proxy.stop();
    await db.$client.end();
  });
  const services = {
    ...server.services,
    db,
    settings: { ...settings, DATABASE_URL: proxy.url },
  };
  return { proxy, db, services };
}

async function listenThroughProxy() {
  const connection = await connectThroughProxy();
  const handlers = { onAnnouncement: vi.fn(), onReconnect: vi.fn() };
  onTestFinished(
    await listenForAnnouncements(connection.services, handlers, TIMEOUT_MS),
  );
  return { ...connection, ...handlers };
}

function queryInWrite(services, query = 'select 1') {
  return writeProject(
    services,
    { projectId: studio.project.id, event: 'comment.created' },
    async ({ tx }) => (await tx.execute(query)).rows,
  );
}

test("when all connections stall, a project's write fails and the next is saved and announced", async () => {
  const { proxy, services, onReconnect, onAnnouncement } =
    await listenThroughProxy();
  proxy.stallConnections();
  await expect(queryInWrite(services)).rejects.toThrow();
  await expect.poll(() => onReconnect).toHaveBeenCalled();
  await queryInWrite(services);
  await expect.poll(() => onAnnouncement).toHaveBeenCalled();
});

test('/health answers 503 on a stalled connection, and 200 on its replacement', async () => {
  const { proxy, services } = await connectThroughProxy(TIMEOUT_MS);
  const api = createApi(services);
  proxy.stallConnections();
  expect((await api.request('/health')).status).toBe(503);
  expect((await api.request('/health')).status).toBe(200);
});

test('neither an idle connection nor a migration has a timeout', async () => {
  const { db } = await connectThroughProxy(TIMEOUT_MS);
  const idleClient = await db.$client.connect();
  onTestFinished(() => idleClient.release());
  let migration: Promise<void>;
  await server.db.transaction(async tx => {
    await tx.execute('lock table drizzle.__drizzle_migrations');
    migration = migrateDatabase(db, 'server/migrations');
    await tx.execute(SLEEP_PAST_TIMEOUT);
  });
  await expect(migration).resolves.toBeUndefined();
  expect((await idleClient.query('select 1')).rowCount).toBe(1);
});

test('a reply that arrives while the event loop is blocked is no timeout', async () => {
  // The proxy would be blocked too.
  const { logger, settings } = server.services;
  const db = await connectDatabase(settings.DATABASE_URL, logger);
  onTestFinished(() => db.$client.end());
  const client = await db.$client.connect();
  setReplyTimeout(client, TIMEOUT_MS);
  await setImmediate();
  const result = client.query('select 1').finally(() => client.release());
  blockEventLoop(TIMEOUT_MS + 200);
  expect((await result).rowCount).toBe(1);
});

test("PostgreSQL ends a writer that holds a project's lock and sends nothing", async () => {
  const setting = 'idle_in_transaction_session_timeout';
  expect(await queryInWrite(server.services, `show ${setting}`)).toEqual([
    { [setting]: '1min' },
  ]);
});

test.skipIf(!HAS_OPENSSL)(
  'an unverifiable certificate gives an error that names the remedies',
  async () => {
    const certificate = await createSelfSignedCertificate(
      server.storageDirectory,
    );
    const listener = createServer(socket =>
      socket.once('data', () => {
        // PostgreSQL's acceptance of an SSLRequest.
        socket.write('S');
        const options = { isServer: true, ...certificate };
        new TLSSocket(socket, options).on('error', noop);
      }),
    );
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => {
      listener.close();
    });
    const { port } = listener.address() as AddressInfo;
    await expect(
      connectDatabase(
        `postgres://user@127.0.0.1:${port}/circletake?sslmode=require`,
        server.services.logger,
      ),
    ).rejects.toThrow(/sslrootcert=.*sslmode=no-verify/);
  },
);

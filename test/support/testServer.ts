import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ApiActor } from '../../dev/apiActor';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { Mailbox } from '../../dev/mailbox';
import { createStaticPages } from '../../server/src/features/pages/staticPages';
import { openServices } from '../../server/src/openServices';
import type { JobDefinition } from '../../server/src/platform/jobs';
import type { Services } from '../../server/src/platform/services';
import { parseSettings } from '../../server/src/platform/settings';
import { startServer } from '../../server/src/startServer';
import { startWorker } from '../../server/src/startWorker';

export interface TestServerOptions {
  environment?: Record<string, string>;
  services?: Partial<Omit<Services, 'db' | 'settings'>>;
  pagesDirectory?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A new database and storage directory, as environment variables for one or more servers. */
export async function createTestEnvironment({ isEmpty = false } = {}) {
  const templateName = isEmpty ? undefined : process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `circletake_test_${randomUUID().replaceAll('-', '')}`;
  const storageDirectory = await mkdtemp(join(tmpdir(), 'circletake-'));
  return {
    storageDirectory,
    variables: {
      DATABASE_URL: await ensureDatabase(databaseName, templateName),
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      SECRET: randomUUID(),
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'Circletake <circletake@example.com>',
      SIGNUP_ALLOW: '@example.com',
      STORAGE_URL: pathToFileURL(storageDirectory).href,
      LOG_LEVEL: 'error',
    },
    async remove() {
      await dropDatabase(databaseName);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

/** The real API, socket server and worker in this process. `WORKER: 'off'` omits the worker. */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = await createTestEnvironment();
  const variables = { ...environment.variables, ...options.environment };
  const mailbox = new Mailbox();
  const clock = {
    offsetMs: 0,
    now: () => new Date(Date.now() + clock.offsetMs),
  };
  const settings = parseSettings(variables);
  const services = await openServices(settings, {
    mailer: mailbox,
    clock,
    ...options.services,
  });

  const pages = options.pagesDirectory
    ? createStaticPages(options.pagesDirectory)
    : undefined;
  let server = await startServer(services, pages);
  const url = `http://127.0.0.1:${server.port}`;
  Object.assign(settings, { PORT: server.port, PUBLIC_URL: url });
  let worker = settings.WORKER === 'on' ? await startWorker(services) : null;

  return {
    url,
    services,
    db: services.db,
    mailbox,
    clock,
    variables,
    storageDirectory: environment.storageDirectory,
    anonymous: new ApiActor(url),
    /** Stops the API, runs `whileStopped`, and listens again on the same port. */
    async restartApi(whileStopped?: () => Promise<unknown>) {
      await server.stop(0);
      try {
        await whileStopped?.();
      } finally {
        server = await startServer(services, pages);
      }
    },
    /** Replaces the worker with one that runs only `jobs`, or all of them. */
    async restartWorker(jobs?: JobDefinition[]) {
      await worker?.stop();
      worker = await startWorker(services, jobs);
    },
    async stop() {
      await Promise.all([server.stop(0), worker?.stop()]);
      services.logger.level = 'silent';
      await services.db.$client.end();
      await environment.remove();
    },
  };
}

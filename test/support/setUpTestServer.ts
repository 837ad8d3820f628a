import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { createStudio, type Studio } from './studio';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

/** One server for the Vitest file or suite. The result is filled in before the first test. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => {
    server.clock.offsetMs = 0;
  });
  afterAll(() => server.stop());
  return server;
}

/** A studio for each test, or with `beforeAll` one for the file. The result is filled in by that hook. */
export function setUpStudio(
  server: TestServer,
  registerHook: (setUp: () => Promise<void>) => void = beforeEach,
): Studio {
  const studio = {} as Studio;
  registerHook(async () => {
    Object.assign(studio, await createStudio(server));
  });
  return studio;
}

import { afterAll, afterEach, beforeAll } from 'vitest';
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

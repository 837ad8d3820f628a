import { test } from '@playwright/test';
import { createStudio, type Studio } from '../../support/studio';
import { startTestServer, type TestServer } from '../../support/testServer';

/** A `test` with one server for each worker, and a new studio for each test. */
export function createServerTest(pagesDirectory: string) {
  return test.extend<{ studio: Studio }, { server: TestServer }>({
    server: [
      async ({}, provide) => {
        const server = await startTestServer({ pagesDirectory });
        await provide(server);
        await server.stop();
      },
      { scope: 'worker' },
    ],

    studio: async ({ server }, provide) => provide(await createStudio(server)),
  });
}

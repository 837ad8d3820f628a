import { writeFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { withTimeout } from 'es-toolkit';
import { createStudio } from '../support/studio';
import { startTestServer } from '../support/testServer';
import { runWithDriver, TEARDOWN_TIMEOUT_MS } from './drivers';
import { controlPage } from './enginePage';
import { PAGES_DIRECTORY } from './preparePages';

// Firefox's minimum width.
const WINDOW_SIZE = { width: 500, height: 900 };

export const test = baseTest.extend({
  engineName: ['WebKit', { option: true }],

  server: [
    async ({}, provide) => {
      const server = await startTestServer({ pagesDirectory: PAGES_DIRECTORY });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  studio: async ({ server }, provide) => provide(await createStudio(server)),

  guest: ({ engineName }, provide, testInfo) =>
    runWithDriver(engineName, async driver => {
      await driver.manage().window().setRect(WINDOW_SIZE);
      const page = controlPage(driver);
      await provide(page);
      if (testInfo.status !== 'passed') {
        await writeFile(
          testInfo.outputPath('failure.png'),
          await withTimeout(() => driver.takeScreenshot(), TEARDOWN_TIMEOUT_MS),
          'base64',
        );
      }
      expect(await page.readErrors(), 'page errors').toEqual([]);
    }),
});

export { expect };

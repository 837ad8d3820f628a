import { writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { withTimeout } from 'es-toolkit';
import { createServerTest } from '../e2e/support/serverFixtures';
import { runWithDriver, TEARDOWN_TIMEOUT_MS } from './drivers';
import { controlPage } from './enginePage';
import { PAGES_DIRECTORY } from './preparePages';

// Firefox's minimum width.
const WINDOW_SIZE = { width: 500, height: 900 };

export const test = createServerTest(PAGES_DIRECTORY).extend({
  engineName: ['WebKit', { option: true }],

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

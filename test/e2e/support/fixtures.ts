import {
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PHONE, storeSession } from '../../support/chromium';
import type { TestUser } from '../../support/studio';
import { PAGES_DIRECTORY } from './buildPages';
import { createServerTest } from './serverFixtures';

/** Opens `path` in a new touch-enabled, phone-sized browser profile, signed in as `user` if given. */
export type OpenApp = (
  user: TestUser | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

// Chromium itself logs these for refusals and for a cut network, which tests cause on purpose.
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

export const test = createServerTest(PAGES_DIRECTORY).extend<{
  openApp: OpenApp;
}>({
  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (user, path = '/app', options = {}) => {
      const serverUrl = user?.serverUrl ?? server.url;
      const context = await browser.newContext({
        ...PHONE,
        baseURL: serverUrl,
        // Each animated frame costs CPU time, and a tap waits until its target is still.
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', error =>
        pageErrors.push(error.error().stack ?? error.error().message),
      );
      context.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_MESSAGE.test(message.text())
        ) {
          pageErrors.push(message.text());
        }
      });
      if (user) {
        await storeSession(context, serverUrl, user.session);
      }
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    server.clock.offsetMs = 0;
    expect(pageErrors, 'errors logged by the page').toEqual([]);
  },
});

export { expect };

import type { Page } from '@playwright/test';
import { getButton } from './browserSteps';
import { countStoredEntries } from './storageSteps';

export async function sendComment(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Comment' }).fill(text);
  await getButton(page, 'Send').tap();
}

export async function searchFor(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByRole('searchbox').fill(text);
}

/** Reloads once the pending writes to the record store have committed, since a navigation aborts them. */
export async function restartApp(page: Page) {
  await countStoredEntries(page, {
    databaseName: 'circletake',
    storeName: 'records',
  });
  await page.reload();
}

/** Fails every request but those for the page's own files, which a phone has built in. */
export async function blockApi(page: Page) {
  let isBlocked = true;
  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => (isBlocked ? route.abort() : route.continue()),
  );
  await page.routeWebSocket('**/live', socket =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return () => {
    isBlocked = false;
  };
}

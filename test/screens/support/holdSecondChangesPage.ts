import type { Page } from '@playwright/test';

/** Makes a project's first page of records promise a second, which hangs. Returns the function that fails it. */
export async function holdSecondChangesPage(page: Page) {
  let failRequests: () => void;
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route('**/changes?*', async route => {
    if (route.request().url().includes('cursor=')) {
      await failure;
      await route.abort();
    } else {
      const firstPage = await (await route.fetch()).json();
      const query = new URL(route.request().url()).searchParams.get(
        'folderQuery',
      );
      const folderPrefix = query
        ? {
            folderId: firstPage.folders[0].id,
            query,
            limit: 1,
            isComplete: false,
          }
        : undefined;
      await route.fulfill({
        json: { ...firstPage, hasMore: true, folderPrefix },
      });
    }
  });
  return failRequests;
}

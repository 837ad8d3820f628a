import type { Page } from '@playwright/test';

/** The count includes every write to the IndexedDB store that has already started. */
export function countStoredEntries(
  page: Page,
  location: { databaseName: string; storeName: string },
) {
  return page.evaluate(async ({ databaseName, storeName }) => {
    const getResult = request =>
      new Promise<any>(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open(databaseName));
    return getResult(
      database.transaction(storeName).objectStore(storeName).count(),
    );
  }, location);
}

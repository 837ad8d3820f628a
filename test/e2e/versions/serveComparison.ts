import type { Page } from '@playwright/test';

/** Answers the page's later requests for a comparison with `values`, in place of the matcher. */
export async function serveComparison(page: Page, values: object) {
  const json = {
    state: 'ready',
    reason: null,
    matches: [],
    changes: [],
    ...values,
  };
  await page.route('**/versions/*/changes?*', route => route.fulfill({ json }));
}

import { expect, type OpenApp } from '../../e2e/support/fixtures';
import type { TestUser } from '../../support/studio';
import { captureScreen } from './captureScreen';

export const OVERVIEW_URL = /\d\/overview/;

/** Captures `path` while the requests that match `requestPattern` hang, then after they fail. */
export async function captureLoadStates(
  openApp: OpenApp,
  user: TestUser | null,
  path: string,
  requestPattern: RegExp,
  name: string,
) {
  const page = await openApp(user, '/health');
  await page.route(requestPattern, () => {});
  await page.goto(path);
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  await page.route(requestPattern, route => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: /^Retry/ })).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

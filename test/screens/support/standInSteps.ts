import type { Page } from '@playwright/test';
import type { OpenApp } from '../../e2e/support/fixtures';
import type { TestUser } from '../../support/studio';
import type { StandInName } from '../entry/standIns';

/** Takes effect with the next page load. */
export async function selectStandIn(page: Page, standInName: StandInName) {
  await page.addInitScript(name => {
    globalThis.standInName = name;
  }, standInName);
}

export async function openWithStandIn(
  openApp: OpenApp,
  standInName: StandInName,
  user: TestUser | null,
  path = '/app',
) {
  const page = await openApp(user, '/health');
  await selectStandIn(page, standInName);
  await page.goto(path);
  return page;
}

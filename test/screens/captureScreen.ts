import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect } from '../e2e/support/fixtures';
import { PHONE, TABLET } from '../support/chromium';

const VIEWPORTS = { phone: PHONE.viewport, tablet: TABLET.viewport };
// Longer than the app's transitions.
const SETTLE_MS = 300;

async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
}

/** Saves the page as `screenshots/NAME.SIZE.SCHEME.png` for each size and scheme, and runs axe on it. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports: Record<string, typeof PHONE.viewport> = VIEWPORTS,
) {
  const originalViewport = page.viewportSize();
  for (const [sizeName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${name}.${sizeName}.${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(originalViewport);
  expect
    .soft(await listSeriousViolations(page), `accessibility of ${name}`)
    .toEqual([]);
}

import type { Page, ViewportSize } from '@playwright/test';
import axe from 'axe-core';
import { closeSheet, getButton } from '../../e2e/support/browserSteps';
import { expect } from '../../e2e/support/fixtures';
import { PHONE, TABLET } from '../../support/chromium';

export const NARROW = { width: 320, height: 568 };
export const SMALL = { width: 360, height: 640 };
export const LANDSCAPE = { width: 844, height: 390 };

const VIEWPORTS = { phone: PHONE.viewport, tablet: TABLET.viewport };
// Between them, these hold both layouts and both palettes.
const AUDITED_VARIANTS = ['phone.light', 'tablet.dark'];
// Longer than the app's transitions.
const SETTLE_MS = 300;

async function listSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.evaluate(axe.source);
  }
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

async function captureSchemes(page: Page, name: string, sizeName: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${sizeName}.${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
    if (AUDITED_VARIANTS.includes(variant)) {
      expect
        .soft(
          await listSeriousViolations(page),
          `accessibility of ${name}.${variant}`,
        )
        .toEqual([]);
    }
  }
}

/**
 * Saves the page as `screenshots/NAME.SIZE.SCHEME.png` and runs axe on it. The sizes are phone and
 * tablet, which `extraViewports` adds to or overrides.
 */
export async function captureScreen(
  page: Page,
  name: string,
  extraViewports: Record<string, ViewportSize> = {},
) {
  const originalViewport = page.viewportSize();
  const viewports = { ...VIEWPORTS, ...extraViewports };
  for (const [sizeName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await captureSchemes(page, name, sizeName);
  }
  await page.setViewportSize(originalViewport);
}

/** Captures a state that times out or that a resize ends, by entering it again at each size. */
export async function captureTransientState(
  page: Page,
  name: string,
  enterState: () => Promise<unknown>,
  exitState?: () => Promise<unknown>,
) {
  const originalViewport = page.viewportSize();
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_MS);
    await enterState();
    await captureSchemes(page, name, sizeName);
    await exitState?.();
  }
  await page.setViewportSize(originalViewport);
}

/** Captures the sheet that is open or opening, and closes it. */
export async function captureOpenSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await closeSheet(page);
}

/** Taps the button `buttonName`, captures the sheet that it opens, and closes that. */
export async function captureSheet(
  page: Page,
  buttonName: string | RegExp,
  name: string,
) {
  await getButton(page, buttonName).first().tap();
  // When the button is in a sheet, that one slides out before the next slides in.
  await page.waitForTimeout(SETTLE_MS);
  await captureOpenSheet(page, name);
}

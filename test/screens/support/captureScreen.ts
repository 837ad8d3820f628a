import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { closeSheet, getButton } from '../../e2e/support/browserSteps';
import { expect } from '../../e2e/support/fixtures';
import {
  checkCurrentLayout,
  type LayoutOptions,
} from '../../support/layout/checkLayout';
import {
  visitScreenSizes,
  waitForIdleLayout,
  type SizeName,
} from '../../support/layout/screenSizes';
import { selectColorSchemes, selectSizes } from './variants';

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

async function saveScreenshots(page: Page, name: string, sizeName: SizeName) {
  for (const colorScheme of selectColorSchemes(sizeName)) {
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

/** Checks the page's layout at every size, saves `screenshots/NAME.SIZE.SCHEME.png` and runs axe. */
export function captureScreen(
  page: Page,
  name: string,
  options: LayoutOptions = {},
) {
  return visitScreenSizes(
    page,
    selectSizes(name, options.sizes),
    async sizeName => {
      await checkCurrentLayout(page, name, sizeName, options);
      await saveScreenshots(page, name, sizeName);
    },
  );
}

/** Captures a state that times out or that a resize ends, by entering it again at each size. */
export function captureTransientState(
  page: Page,
  name: string,
  enterState: () => Promise<unknown>,
  exitState?: () => Promise<unknown>,
  options: LayoutOptions = {},
) {
  return visitScreenSizes(
    page,
    selectSizes(name, options.sizes),
    async sizeName => {
      await enterState();
      await waitForIdleLayout(page);
      await checkCurrentLayout(page, name, sizeName, options);
      await saveScreenshots(page, name, sizeName);
      await exitState?.();
    },
  );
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

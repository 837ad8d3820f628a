import { mkdir, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { closeSheet, getButton } from '../../e2e/support/browserSteps';
import { expect } from '../../e2e/support/fixtures';
import {
  checkCurrentLayout,
  type LayoutOptions,
} from '../../support/layout/checkLayout';
import {
  getDevToolsSession,
  visitScreenSizes,
  waitForIdleLayout,
  type SizeName,
} from '../../support/layout/screenSizes';
import { listSeriousViolations } from './auditAccessibility';
import { selectColorSchemes, selectSizes } from './variants';

// Between them, these hold both layouts and both palettes.
const AUDITED_VARIANTS = ['phone.light', 'tablet.dark'];
// Longer than the app's transitions.
const SETTLE_MS = 300;

/** A resize can change a thumbnail's source. A test may also hold an image's request, hence the timeout. */
function waitForImages(page: Page) {
  return page.evaluate(async timeoutMs => {
    await Promise.race([
      Promise.allSettled([...document.images].map(image => image.decode())),
      new Promise(resolve => setTimeout(resolve, timeoutMs)),
    ]);
  }, SETTLE_MS);
}

/** Takes half the time of `page.screenshot`, which compresses harder and restyles the page. */
async function saveScreenshot(page: Page, fileName: string) {
  const session = await getDevToolsSession(page);
  const { data } = await session.send('Page.captureScreenshot', {
    optimizeForSpeed: true,
  });
  await mkdir('screenshots', { recursive: true });
  await writeFile(`screenshots/${fileName}`, data, 'base64');
}

async function saveVariants(page: Page, name: string, sizeName: SizeName) {
  for (const colorScheme of selectColorSchemes(sizeName)) {
    const variant = `${sizeName}.${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await waitForImages(page);
    await waitForIdleLayout(page);
    await saveScreenshot(page, `${name}.${variant}.png`);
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
      await saveVariants(page, name, sizeName);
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
      await saveVariants(page, name, sizeName);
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

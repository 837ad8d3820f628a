import { expect, type Page } from '@playwright/test';
import { isEqual } from 'es-toolkit';
import { listLayoutFaults } from './layoutFaults';
import { measureElements } from './measureElements';
import {
  getInsets,
  SIZE_NAMES,
  visitScreenSizes,
  waitForIdleLayout,
  type SizeName,
} from './screenSizes';

const MAX_MEASUREMENT_COUNT = 5;

export interface LayoutOptions {
  /** For a state that exists only at some sizes. */
  sizes?: SizeName[];
  /** Matches faults that are intended, such as the last column of a table that scrolls sideways. */
  allowedFaults?: RegExp;
}

/** A fault counts once two measurements agree, since one can catch a transition. */
export async function findLayoutFaults(
  page: Page,
  sizeName: SizeName,
  allowedFaults?: RegExp,
) {
  let faults: string[] = [];
  for (let count = 0; count < MAX_MEASUREMENT_COUNT; count += 1) {
    const previousFaults = faults;
    faults = listLayoutFaults(
      JSON.parse(await page.evaluate(measureElements, getInsets(sizeName))),
    ).filter(fault => !allowedFaults?.test(fault));
    if (isEqual(faults, previousFaults)) {
      break;
    }
    await waitForIdleLayout(page);
  }
  return faults;
}

/** Fails the test, without stopping it, on any fault of a page that is at the size `sizeName`. */
export async function checkCurrentLayout(
  page: Page,
  name: string,
  sizeName: SizeName,
  { allowedFaults }: LayoutOptions = {},
) {
  const { width, height } = page.viewportSize();
  const faults = (await findLayoutFaults(page, sizeName, allowedFaults)).map(
    fault => `${name} ${width}×${height}: ${fault}`,
  );
  expect.soft(faults, `layout of ${name}.${sizeName}`).toEqual([]);
}

/** Checks the layout of what `page` shows at every screen size. */
export function checkLayout(
  page: Page,
  name: string,
  options: LayoutOptions = {},
) {
  return visitScreenSizes(page, options.sizes ?? SIZE_NAMES, sizeName =>
    checkCurrentLayout(page, name, sizeName, options),
  );
}

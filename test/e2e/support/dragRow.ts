import type { Locator } from '@playwright/test';
import { createTouchscreen, getPointIn } from '../../support/touch';
import { expect } from './fixtures';

/** Drags the row of `handle` in a `SortableList` down, to the position of the row of `targetHandle`. */
export async function dragRowDown(handle: Locator, targetHandle: Locator) {
  // The list takes drags once it has measured its rows, and from then on positions them itself.
  await expect(
    handle.locator(
      'xpath=ancestor::*[contains(@style, "position: absolute") and contains(@style, "z-index")]',
    ),
  ).toBeAttached();
  await handle.tap({ trial: true });

  const touchscreen = await createTouchscreen(handle.page());
  const targetTop = await getPointIn(targetHandle, 0.5, 0);
  const destination = await getPointIn(targetHandle, 0.5, 0.7);
  await touchscreen.touchDown(await getPointIn(handle));
  await touchscreen.moveTo([destination], 2);
  await expect
    .poll(async () => (await getPointIn(targetHandle)).y)
    .toBeLessThan(targetTop.y);
  await touchscreen.touchUp();
}

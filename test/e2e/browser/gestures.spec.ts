import { readFrameNumber } from '../../support/numberedClips';
import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import { createTouchscreen, getPointIn, type Point } from '../../support/touch';
import {
  changeView,
  closeSheet,
  getButton,
  getCheckbox,
  getHeading,
  getList,
  holdTile,
  openBrowser,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { seedShortClip } from '../support/sharedMedia';

/** Both events are sent together, so that a slow machine cannot turn the start into a long press. */
function startDrag(touchscreen, start: Point, offset: Point) {
  return Promise.all([
    touchscreen.touchDown(start),
    touchscreen.moveTo([{ x: start.x + offset.x, y: start.y + offset.y }], 1),
  ]);
}

test('fingers skim, resize and scroll the tiles', async ({
  studio,
  openApp,
}) => {
  await seedShortClip(studio, 'Take 1');
  await seedFolder(studio, buildTakes(30).slice(1));
  const page = await openBrowser(openApp, studio);
  const touchscreen = await createTouchscreen(page);
  const tile = getButton(page, 'Take 1');
  const skimFrame = page.getByTestId('skim-frame');
  const expectFrameNear = (expectedFrame: number) =>
    expect
      .poll(async () =>
        Math.abs((await readFrameNumber(skimFrame)) - expectedFrame),
      )
      .toBeLessThan(35);
  const skimTo = async (xFraction: number) => {
    await startDrag(touchscreen, await getPointIn(tile, 0.08, 0.3), {
      x: 20,
      y: 0,
    });
    await touchscreen.moveTo([await getPointIn(tile, xFraction, 0.3)]);
  };

  await test.step('a finger skims a video until it is lifted, and opens nothing', async () => {
    await skimTo(0.75);
    await expectFrameNear(375);
    await touchscreen.touchUp();
    await expect(skimFrame).toBeHidden();
    await expect(getButton(page, 'View')).toBeVisible();
  });

  await test.step('a pinch changes the size of the grid', async () => {
    const center = await getPointIn(getList(page));
    const getTileWidth = async () =>
      Math.round((await tile.boundingBox())?.width);
    await touchscreen.pinch(center, 100, 220);
    await expect.poll(getTileWidth).toBe(358);
    await touchscreen.pinch(center, 320, 50);
    await expect.poll(getTileWidth).toBe(115);
  });

  await test.step("a finger skims a list row's picture", async () => {
    await changeView(page, 'List', 'M');
    await skimTo(0.9);
    await expectFrameNear(499);
    await touchscreen.touchUp();
  });

  await test.step('a pointer skims while it is over the picture', async () => {
    await tile.hover({ position: { x: 42, y: 30 } });
    await expectFrameNear(125);
    await tile.hover({ position: { x: 200, y: 10 } });
    await expect(skimFrame).toBeHidden();
  });

  await test.step('a swipe scrolls and selects nothing', async () => {
    const { x, y } = await getPointIn(getList(page), 0.3, 0.8);
    await startDrag(touchscreen, { x, y }, { x: 0, y: -40 });
    await touchscreen.moveTo([{ x, y: y - 400 }]);
    await touchscreen.touchUp();
    await expect(tile).not.toBeInViewport();
    await expect(getButton(page, 'View')).toBeVisible();
  });
});

test('dragging after a long press extends, shrinks and scrolls the selection', async ({
  studio,
  openApp,
}) => {
  await createFolder(studio, 'Finals');
  await seedFolder(studio, buildTakes(30));
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Filter').tap();
  await getCheckbox(page, 'Video').tap();
  await closeSheet(page);
  const touchscreen = await holdTile(page, 'Take 2');
  await expect(page.getByRole('tablist')).toBeHidden();

  await touchscreen.moveTo([await getPointIn(getCheckbox(page, 'Take 6'))]);
  await expect(getHeading(page, '5 selected')).toBeVisible();
  await touchscreen.moveTo([await getPointIn(getCheckbox(page, 'Finals'))]);
  await expect(
    getHeading(page, '2 selected'),
    'no folder matches the filter',
  ).toBeVisible();
  await touchscreen.moveTo([await getPointIn(getList(page), 0.8, 0.99)]);
  await expect(getHeading(page, '29 selected')).toBeVisible();
  await touchscreen.touchUp();

  await getButton(page, 'Cancel').tap();
  await expect(page.getByRole('tablist')).toBeVisible();
});

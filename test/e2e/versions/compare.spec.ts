import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import {
  createNumberedClip,
  readFrameNumber,
} from '../../support/numberedClips';
import { getPointIn } from '../../support/touch';
import {
  controlPlayer,
  getPlayerPath,
  uploadAsset,
} from '../player/playerPage';
import {
  getButton,
  getRadio,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

function createSolidImage(background: string) {
  return sharp({ create: { width: 320, height: 180, channels: 3, background } })
    .png()
    .toBuffer();
}

async function readColor(stage: Locator, xFraction: number) {
  const point = await getPointIn(stage, xFraction, 0.7);
  const screenshot = await stage
    .page()
    .screenshot({ clip: { ...point, width: 1, height: 1 } });
  const [red, , blue] = await sharp(screenshot).raw().toBuffer();
  return red > blue ? 'red' : 'blue';
}

async function openComparison(
  openApp,
  studio,
  firstSource,
  secondSource,
  name,
) {
  const asset = await uploadAsset(studio, firstSource, name);
  const newer = await uploadAsset(studio, secondSource, name, asset.id);
  const page = await openApp(studio.reviewer, getPlayerPath(asset));
  const player = await controlPlayer(page);
  await getButton(page, 'Versions, showing v2').tap();
  await getButton(page, 'Compare with v1').tap();
  await waitForSheetToClose(page);
  const divider = page.getByRole('slider', { name: 'Wipe divider' });
  const [olderSource, newerSource] = [asset, newer].map(
    ({ renditions }) => new RegExp(renditions.map(({ key }) => key).join('|')),
  );
  return { ...player, divider, olderSource, newerSource };
}

test('the wipe of two stills follows its handle, and zoom and pan survive A/B', async ({
  openApp,
  studio,
}) => {
  const player = await openComparison(
    openApp,
    studio,
    await createSolidImage('red'),
    await createSolidImage('blue'),
    'Poster.png',
  );
  const { page, stage, touch, divider } = player;
  const expectEdgeAt = (xFraction: number) =>
    expect
      .poll(async () => [
        await readColor(stage, xFraction - 0.02),
        await readColor(stage, xFraction + 0.02),
      ])
      .toEqual(['red', 'blue']);

  await expectEdgeAt(0.5);
  await touch.drag(await getPointIn(divider), await getPointIn(stage, 0.85));
  await expectEdgeAt(0.85);

  await player.doubleTapStage(0.2, 0.3);
  await expect(player.zoomReadout).toBeVisible();
  const zoomedBox = await player.waitForScale(2.5);
  await expectEdgeAt(0.85);

  await getRadio(page, 'v1').tap();
  await expect.poll(() => readColor(stage, 0.95)).toBe('red');
  expect(await player.waitForScale(2.5)).toMatchObject({
    x: expect.closeTo(zoomedBox.x, 0),
    y: expect.closeTo(zoomedBox.y, 0),
  });
});

test('both cuts of a video stay on one frame', async ({ openApp, studio }) => {
  const player = await openComparison(
    openApp,
    studio,
    await createNumberedClip({ frameCount: 20 }),
    await createNumberedClip(),
    'Spot.mp4',
  );
  const { page, divider } = player;

  await test.step('the wipe follows a frame step', async () => {
    for (let step = 0; step < 3; step += 1) {
      await getButton(page, 'Next frame').tap();
    }
    // The bar code's low bits are left of the divider, in the older cut.
    await expect.poll(() => readFrameNumber(player.picture.first())).toBe(3);
  });

  await test.step('A/B keeps the frame', async () => {
    await getRadio(page, 'v1').tap();
    await expect(divider).toBeHidden();
    await player.waitForSource(player.olderSource);
    await player.expectFrame(3);
    await getRadio(page, 'v2').tap();
    await player.waitForSource(player.newerSource);
    await player.expectFrame(3);
  });

  await test.step("a frame past the shorter cut's end is restored", async () => {
    await player.showFrameNumbers();
    await player.tapSlider(0.8);
    await expect.poll(player.readClockFrame).toBeGreaterThan(30);
    const expectedFrame = await player.readClockFrame();
    await getRadio(page, 'v1').tap();
    await player.expectFrame(19);
    await getRadio(page, 'v2').tap();
    await player.expectFrame(expectedFrame);
  });
});

import { PHONE, TABLET } from '../../support/chromium';
import { waitForIdleLayout } from '../../support/layout/screenSizes';
import { createClip } from '../../support/mediaFixtures';
import { getBox, getPointIn } from '../../support/touch';
import { closeSheet } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { controlPlayer, getPlayerPath, uploadAsset } from './playerPage';

const LANDSCAPE = { width: 844, height: 390 };

/** Runs in the page. */
function overrideVisualViewportHeight(height: number) {
  Object.defineProperty(visualViewport, 'height', {
    value: height,
    configurable: true,
  });
  visualViewport.dispatchEvent(new Event('resize'));
}

async function getBottom(locator) {
  const { y, height } = await getBox(locator);
  return y + height;
}

test('the panel and the picture share the screen, with one video element', async ({
  studio,
  openApp,
}) => {
  const clip = await uploadAsset(
    studio,
    await createClip({ width: 90, height: 160, hasAudio: false }),
  );
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(clip)),
  );
  const { page, touch, getButton, video } = player;
  const getPictureHeight = async () => (await getBox(player.picture)).height;
  await player.waitForSource(/360p/);
  const firstVideo = await video.elementHandle();
  const startHeight = (await player.getSettledPictureBox()).height;

  await test.step('dragging the panel by Approve with a mouse does not approve', async () => {
    const { x, y } = await player.getGesturePoint(getButton('Approve'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 150, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByRole('tabpanel')).toBeHidden();
    await getButton('Show panel').tap();
    await expect
      .poll(async () => (await getPointIn(getButton('Approve'))).y)
      .toBeCloseTo(y, 0);
    await expect(getButton('Status: No status')).toBeVisible();
  });

  await test.step('dragging the panel down gives the picture room', async () => {
    const { x, y } = await player.getGesturePoint(
      page.getByRole('tab', { name: 'Info' }),
    );
    await touch.drag({ x, y }, { x, y: y + 150 });
    await expect(page.getByRole('tabpanel')).toBeHidden();
    await expect.poll(getPictureHeight).toBeGreaterThan(startHeight + 180);
  });

  await test.step('a tab brings the panel back, and Info has the details', async () => {
    await page.getByRole('tab', { name: 'Info' }).tap();
    await expect.poll(getPictureHeight).toBeCloseTo(startHeight, 0);
    await expect(page.getByRole('tabpanel')).toHaveText(
      /90 × 160.*25 frames.*25 fps.*H\.264.*Jo Ortiz.*Alpine spot/,
    );
  });

  await test.step('on the smallest phone, an empty list shows its next step, and can be enlarged', async () => {
    const getListHeight = async () =>
      (await getBox(page.getByRole('tabpanel'))).height;
    await page.getByRole('tab', { name: 'Comments' }).tap();
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(page.getByText(/^Pause on a moment/)).toBeInViewport({
      ratio: 1,
    });
    await getButton('Enlarge panel').tap();
    await expect.poll(getListHeight).toBeGreaterThan(250);
    await expect(player.picture).toBeInViewport();
    await getButton('Shrink panel').tap();
    await expect(getButton('Play')).toBeVisible();
    await expect.poll(getListHeight).toBeGreaterThanOrEqual(88);
  });

  await test.step('rotating keeps the panel and any open sheet', async () => {
    const panel = await page.getByRole('tabpanel').elementHandle();
    for (const [buttonName, viewport] of [
      ['More', LANDSCAPE],
      [/^Status/, PHONE.viewport],
      [/^Speed/, LANDSCAPE],
      ['More', PHONE.viewport],
    ]) {
      await getButton(buttonName).tap();
      await page.getByRole('dialog').waitFor();
      await page.setViewportSize(viewport);
      await waitForIdleLayout(page);
      await expect(page.getByRole('dialog')).toBeVisible();
      await closeSheet(page);
    }
    expect(await panel.evaluate(element => element.isConnected)).toBe(true);
  });

  await test.step('the picture stays visible above a keyboard', async () => {
    await page.getByRole('textbox').tap();
    await page.setViewportSize({ width: 390, height: 460 });
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    await expect.poll(getPictureHeight).toBeGreaterThan(150);
    await expect(player.picture).toBeInViewport({ ratio: 0.99 });
  });

  await test.step("so it does when Safari's keyboard shrinks only the visual viewport", async () => {
    await page.setViewportSize(PHONE.viewport);
    await expect(page.getByRole('tablist')).toBeVisible();
    await page.evaluate(overrideVisualViewportHeight, 460);
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect
      .poll(() => getBottom(page.getByRole('textbox')))
      .toBeLessThanOrEqual(460);
    await expect.poll(getPictureHeight).toBeGreaterThan(150);
    await expect(player.picture).toBeInViewport({ ratio: 0.99 });
  });

  await test.step("a sheet ends above Safari's keyboard", async () => {
    await getButton('Attach').tap();
    await expect
      .poll(() => getBottom(getButton('Files')))
      .toBeLessThanOrEqual(460);
    await closeSheet(page);
    await page.evaluate(() => delete visualViewport.height);
  });

  await test.step('on its side, a phone gives the picture the whole screen', async () => {
    await page.setViewportSize(LANDSCAPE);
    await expect.poll(getPictureHeight).toBeCloseTo(390, 0);
    await expect(getButton('Approve')).toBeVisible();
    await player.stage.tap();
    await expect(getButton('Play')).toBeHidden();
  });

  await test.step('so does Full screen', async () => {
    await page.setViewportSize(TABLET.viewport);
    await expect(page.getByRole('tablist')).toBeVisible();
    await getButton('Full screen').tap();
    await expect.poll(getPictureHeight).toBeCloseTo(TABLET.viewport.height, 0);
    await getButton('Exit full screen').tap();
    await expect(page.getByRole('tablist')).toBeVisible();
  });

  expect(
    await firstVideo.evaluate(element => element.isConnected),
    'the first video element is still mounted',
  ).toBe(true);
});

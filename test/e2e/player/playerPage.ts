import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { readFrameNumber } from '../../support/numberedClips';
import type { Studio } from '../../support/studio';
import { createTouchscreen, getBox, getPointIn } from '../../support/touch';
import { dropTimers } from '../support/transientTexts';

// Gesture Handler sets this style when it attaches an enabled gesture to a view.
const GESTURE_VIEW = '[style*="touch-action: none"]';

// A layout change reaches the picture through several frames in which it does not move.
const SETTLED_FRAME_COUNT = 10;
// The longest gap between two taps on the stage, and Gesture Handler's longest tap.
const DOUBLE_TAP_TIMEOUTS_MS = [280, 500];

/** Runs in the page. */
async function waitForStableRectangle(element: Element, frameCount: number) {
  let previousRectangle = '';
  let stableFrameCount = 0;
  while (stableFrameCount < frameCount) {
    await new Promise(requestAnimationFrame);
    const rectangle = JSON.stringify(element.getBoundingClientRect());
    stableFrameCount =
      rectangle === previousRectangle ? stableFrameCount + 1 : 0;
    previousRectangle = rectangle;
  }
}

export async function uploadAsset(
  { admin, project }: Studio,
  source: string | Uint8Array,
  name?: string,
  assetId?: string,
) {
  return waitForProcessing(
    admin,
    await uploadFile(admin, project.rootFolderId, source, { name, assetId }),
  );
}

export function getPlayerPath(asset: { projectId: string; id: string }) {
  return `/app/projects/${asset.projectId}/assets/${asset.id}`;
}

/** Posts a comment as the admin, and returns the path that opens it. */
export async function createCommentLink(
  { admin }: Studio,
  asset: { projectId: string; id: string },
  fields: object,
) {
  const { id } = await admin.post(`/assets/${asset.id}/comments`, {
    id: randomUUID(),
    text: 'Look here',
    ...fields,
  });
  return `${getPlayerPath(asset)}?commentId=${id}`;
}

/** Locators and gestures for the Player that `page` shows. */
export async function controlPlayer(page: Page) {
  const touch = await createTouchscreen(page);
  const stage = page.getByTestId('stage');
  const picture = page.getByTestId('picture');
  const slider = page.getByRole('slider', { name: 'Position' });
  const clock = page.getByTestId('clock');
  // One that is being preloaded lies under it.
  const video = page.locator('video').last();
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  await stage.locator(GESTURE_VIEW).first().waitFor();

  // Unlike a locator's tap, a touch at a point does not wait until its target is uncovered.
  const waitForTapBlockerRemoval = () =>
    page.getByTestId('tap-blocker').first().waitFor({ state: 'detached' });
  const getStagePoint = async (xFraction = 0.5, yFraction = 0.5) => {
    await waitForTapBlockerRemoval();
    return getPointIn(stage, xFraction, yFraction);
  };
  /** A point in `locator`, once a gesture listens there. */
  const getGesturePoint = async (locator: Locator, xFraction = 0.5) => {
    await page.locator(GESTURE_VIEW, { has: locator }).waitFor();
    await waitForTapBlockerRemoval();
    return getPointIn(locator, xFraction);
  };

  const chooseOption = async (buttonName: RegExp, optionName: string) => {
    await getButton(buttonName).tap();
    await page
      .getByRole('dialog')
      .getByRole('radio', { name: new RegExp(`^${optionName}`) })
      .tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };

  const displaySheet = page.getByRole('dialog', { name: 'Display' });
  const openDisplaySheet = async () => {
    await getButton('More').tap();
    await getButton('Display').tap();
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
  };
  const closeDialog = async () => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };

  const readClockFrame = async () =>
    Number((await clock.textContent())?.match(/^F (\d+)/)?.[1]);

  return {
    page,
    touch,
    stage,
    picture,
    slider,
    clock,
    video,
    zoomReadout: getButton(/Reset zoom/),
    getButton,
    getGesturePoint,
    chooseOption,
    chooseResolution: (name: string) => chooseOption(/^Resolution/, name),
    async expectFrame(expectedFrame: number) {
      await expect
        .poll(() => readFrameNumber(picture), { intervals: [20, 50, 100] })
        .toBe(expectedFrame);
    },
    readClockFrame,
    async expectClockFrameOnScreen() {
      await expect
        .poll(
          async () =>
            (await readFrameNumber(picture)) - (await readClockFrame()),
        )
        .toBe(0);
    },
    async showFrameNumbers() {
      await clock.click();
      await expect(clock).toHaveText(/^\d\d:\d\d:\d\d[:;]\d\d/);
      await clock.click();
      await expect(clock).toHaveText(/^F /);
    },
    /** Waits until the source has loaded and nothing covers it. */
    async waitForSource(expectedUri: RegExp) {
      await expect(video).toHaveAttribute('src', expectedUri);
      await expect(page.locator('video + canvas[hidden]')).toBeAttached();
    },
    openDisplaySheet,
    async toggleDisplaySwitch(name: string) {
      await openDisplaySheet();
      await displaySheet.getByRole('switch', { name }).tap();
      await closeDialog();
    },
    /** A short, fast drag. Its events carry their own timestamps, so machine load cannot slow it. */
    async flickStage(distanceX: number) {
      const { x, y } = await getStagePoint();
      const session = await page.context().newCDPSession(page);
      const startSeconds = Date.now() / 1000;
      const types = ['touchStart', ...Array(10).fill('touchMove'), 'touchEnd'];
      for (const [step, type] of types.entries()) {
        await session.send('Input.dispatchTouchEvent', {
          type,
          timestamp: startSeconds + step * 0.008,
          touchPoints:
            type === 'touchEnd' ? [] : [{ x: x + (distanceX * step) / 10, y }],
        });
      }
    },
    async tapSlider(fraction: number) {
      await touch.touchDown(await getGesturePoint(slider, fraction));
      await touch.touchUp();
    },
    async doubleTapStage(xFraction: number, yFraction = 0.5) {
      const point = await getStagePoint(xFraction, yFraction);
      const restoreTimers = await dropTimers(page, ...DOUBLE_TAP_TIMEOUTS_MS);
      await touch.doubleTap(point);
      await restoreTimers();
    },
    async pinchStage(startGap: number, endGap: number) {
      await touch.pinch(await getStagePoint(), startGap, endGap);
    },
    async swipeStage(direction: 'next' | 'previous') {
      const [from, to] = direction === 'next' ? [0.85, 0.15] : [0.15, 0.85];
      await touch.drag(await getStagePoint(from), await getPointIn(stage, to));
    },
    /** Waits until the picture is drawn at `scale`, and returns its rectangle. */
    async waitForScale(scale: number) {
      await expect(picture.first()).toHaveCSS(
        'transform',
        new RegExp(`^matrix\\(${scale},`),
      );
      return getBox(picture.first());
    },

    /** The picture's rectangle, once no animation moves it. */
    async getSettledPictureBox() {
      await picture.evaluate(waitForStableRectangle, SETTLED_FRAME_COUNT);
      return getBox(picture);
    },
  };
}

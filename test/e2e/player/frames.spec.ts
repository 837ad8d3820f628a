import {
  createNumberedClip,
  readFrameNumber,
  VARIABLE_RATE,
} from '../../support/numberedClips';
import { seedProcessedAsset } from '../../support/processedMedia';
import { getPointIn } from '../../support/touch';
import { expect, test } from '../support/fixtures';
import {
  controlPlayer,
  createCommentLink,
  getPlayerPath,
  uploadAsset,
} from './playerPage';

const FRAME_COUNT = 240;
const LAST_FRAME = FRAME_COUNT - 1;
const COMMENT_FRAME = LAST_FRAME - 7;

/** Opens a comment near the end of a numbered clip, and steps on its rendition and its original. */
async function stepFromComment({ studio, openApp }, clipOptions) {
  const clip = await seedProcessedAsset(
    studio,
    await createNumberedClip({ frameCount: FRAME_COUNT, ...clipOptions }),
  );
  const path = await createCommentLink(studio, clip, {
    timecodeMs: 0,
    frame: COMMENT_FRAME,
  });
  const player = await controlPlayer(await openApp(studio.member, path));
  const { page, getButton, expectFrame } = player;
  await expectFrame(COMMENT_FRAME);
  for (const offset of [1, 2, 3]) {
    await page.keyboard.press('ArrowRight');
    await expectFrame(COMMENT_FRAME + offset);
  }

  await player.chooseResolution('Original');
  for (const offset of [2, 1]) {
    await getButton('Previous frame').tap();
    await expectFrame(COMMENT_FRAME + offset);
  }
  const original = clip.renditions.find(({ label }) => label === 'original');
  await expect(getButton(/^Resolution/)).toHaveText(
    original.frameExact ? 'Original' : 'Original360p',
  );
  return player;
}

test('every step is exact at 29.97 when the container starts at 1.4 s, and the picture after its sound', async ({
  studio,
  openApp,
}) => {
  await stepFromComment(
    { studio, openApp },
    {
      name: 'Numbered.ts',
      rate: '30000/1001',
      audioSeconds: 10,
      timingFilter: 'setpts=PTS+13',
      outputArguments: '-f mpegts',
    },
  );
});

test('every frame is exact at a variable rate', async ({ studio, openApp }) => {
  const player = await stepFromComment({ studio, openApp }, VARIABLE_RATE);
  const { page, expectFrame } = player;
  await player.showFrameNumbers();

  await test.step('changing rendition', async () => {
    await player.chooseResolution('360p');
    await player.waitForSource(/360p/);
    await expectFrame(COMMENT_FRAME + 1);
  });

  await test.step('scrubbing', async () => {
    await player.tapSlider(0);
    await expectFrame(0);
    await player.touch.drag(
      await getPointIn(player.slider, 0.5),
      await getPointIn(player.slider, 1.03),
    );
    await expectFrame(LAST_FRAME);
    await player.tapSlider(0.37);
    await expect.poll(player.readClockFrame).toBeLessThan(LAST_FRAME / 2);
    await expectFrame(await player.readClockFrame());
  });

  await test.step('pausing', async () => {
    const startFrame = await player.readClockFrame();
    await page.keyboard.press('l');
    await expect.poll(player.readClockFrame).toBeGreaterThan(startFrame);
    await page.keyboard.press('k');
    await player.expectClockFrameOnScreen();
  });
});

test('scrubbing two hours', async ({ studio, openApp }) => {
  const clip = await uploadAsset(
    studio,
    await createNumberedClip({ rate: '1', frameCount: 7200, size: '80x44' }),
  );
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(clip)),
  );
  const { page, touch, clock } = player;
  const { x, y } = await player.getGesturePoint(player.slider, 0.75);

  await test.step("the preview shows the sheet's tile for the time under the finger", async () => {
    await touch.touchDown({ x, y });
    await expect(
      page.getByText('Slide away for finer scrubbing'),
    ).toBeVisible();
    await expect(clock).toHaveText('1:30:00/ 2:00:00');
    await expect
      .poll(() => readFrameNumber(page.getByTestId('scrub-tile')))
      .toBe(5400);
  });

  await test.step('far from the bar, the finger moves by single frames', async () => {
    await touch.moveTo([{ x, y: y + 200 }]);
    await expect(page.getByText('Finest scrubbing')).toBeVisible();
    await touch.moveTo([{ x: x + 21, y: y + 200 }]);
    await touch.touchUp();
    await player.expectFrame(5403);
  });
});

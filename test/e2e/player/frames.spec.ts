import {
  createNumberedClip,
  readFrameNumber,
  VARIABLE_RATE,
} from '../../support/numberedClips';
import { getPointIn } from '../../support/touch';
import { expect, test } from '../support/fixtures';
import {
  controlPlayer,
  createCommentLink,
  getPlayerPath,
  uploadAsset,
} from './playerPage';

const CLIPS = {
  '23.976': { rate: '24000/1001', frameCount: 240 },
  '25': { rate: '25', frameCount: 240 },
  '29.97, twenty minutes long': {
    rate: '30000/1001',
    frameCount: 36_000,
    size: '80x44',
  },
  '59.94': { rate: '60000/1001', frameCount: 240 },
  'a variable rate': { frameCount: 240, ...VARIABLE_RATE },
  'a container that starts at 1.4 s': {
    name: 'Numbered.ts',
    frameCount: 240,
    outputArguments: '-f mpegts',
  },
  'a picture that starts after its sound': {
    name: 'Numbered.mkv',
    frameCount: 240,
    audioSeconds: 10,
    timingFilter: 'setpts=PTS+13',
    outputArguments: '-f matroska',
  },
};

for (const [description, options] of Object.entries(CLIPS)) {
  test(`every frame is exact with ${description}`, async ({
    studio,
    openApp,
  }) => {
    const clip = await uploadAsset(studio, await createNumberedClip(options));
    const lastFrame = options.frameCount - 1;
    const commentFrame = lastFrame - 7;
    const path = await createCommentLink(studio, clip, {
      timecodeMs: 0,
      frame: commentFrame,
    });
    const player = await controlPlayer(
      await openApp(studio.member, path, { reducedMotion: 'reduce' }),
    );
    const { page, getButton, expectFrame } = player;

    await test.step('reopening a comment', () => expectFrame(commentFrame));
    await player.showFrameNumbers();

    await test.step('stepping', async () => {
      for (const offset of [1, 2, 3]) {
        await page.keyboard.press('ArrowRight');
        await expectFrame(commentFrame + offset);
      }
    });

    await test.step('stepping with Original chosen', async () => {
      await player.chooseResolution('Original');
      for (const offset of [2, 1]) {
        await getButton('Previous frame').tap();
        await expectFrame(commentFrame + offset);
      }
      const original = clip.renditions.find(
        ({ label }) => label === 'original',
      );
      await expect(getButton(/^Resolution/)).toHaveText(
        original.frameExact ? 'Original' : 'Original360p',
      );
    });

    await test.step('changing rendition', async () => {
      await player.chooseResolution('360p');
      await player.waitForSource(/360p/);
      await expectFrame(commentFrame + 1);
    });

    await test.step('scrubbing', async () => {
      await player.tapSlider(0);
      await expectFrame(0);
      await player.touch.drag(
        await getPointIn(player.slider, 0.5),
        await getPointIn(player.slider, 1.03),
      );
      await expectFrame(lastFrame);
      await player.tapSlider(0.37);
      await expect.poll(player.readClockFrame).toBeLessThan(lastFrame / 2);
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
}

test('the scrub bar reaches each frame of a three-frame clip', async ({
  studio,
  openApp,
}) => {
  const clip = await uploadAsset(
    studio,
    await createNumberedClip({ frameCount: 3 }),
  );
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(clip)),
  );
  for (const [fraction, expectedFrame] of [
    [0.9, 2],
    [0.5, 1],
    [0.1, 0],
  ]) {
    await player.tapSlider(fraction);
    await player.expectFrame(expectedFrame);
  }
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

import { once } from 'es-toolkit';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { holdEncodes } from '../../support/heldEncodes';
import { createSound } from '../../support/mediaFixtures';
import { createNumberedClip } from '../../support/numberedClips';
import { createShare } from '../../support/shareSteps';
import { getPointIn } from '../../support/touch';
import { openShare } from '../shares/sharePage';
import { expect, test } from '../support/fixtures';
import { sendComment } from '../support/reviewSteps';
import { controlPlayer } from './playerPage';

// Segments start at keyframes, so the last one starts at 12 s.
const KEYFRAME_ARGUMENTS =
  '-force_key_frames expr:gte(t,n_forced*2) -sc_threshold 0';
const RENDITION_URL = /360p[^/]*\.mp4$/;

let releaseEncodes;

test.beforeEach(async ({ server }) => {
  releaseEncodes = once(await holdEncodes(server));
});

test.afterEach(() => releaseEncodes());

/** Runs in the page. */
function recordSourceBuffers() {
  const { addSourceBuffer } = MediaSource.prototype;
  globalThis.sourceBuffers = {};
  MediaSource.prototype.addSourceBuffer = function (type) {
    const buffer = addSourceBuffer.call(this, type);
    globalThis.sourceBuffers[type.split('/')[0]] = buffer;
    return buffer;
  };
}

/** Runs in the page. */
function readLastPictureRangeStart() {
  const { buffered } = globalThis.sourceBuffers.video;
  return buffered.start(buffered.length - 1);
}

async function openStreamAsGuest({ studio, openApp }, path: string) {
  const { admin, project } = studio;
  const asset = await waitForProcessing(
    admin,
    await uploadFile(admin, project.rootFolderId, path),
    ({ renditions }) => renditions.some(({ label }) => label === 'stream'),
  );
  const guest = await openShare(openApp, await createShare(studio, [asset]));
  await guest.page.evaluate(recordSourceBuffers);
  await guest.getButton(/^Open /).tap();
  const player = await controlPlayer(guest.page);
  const readSeconds = () =>
    player.video.evaluate(({ currentTime }) => currentTime);
  return { ...guest, ...player, readSeconds };
}

test('a stream at 59.94 hands its exact frame to the rendition', async ({
  studio,
  openApp,
}) => {
  // At 14 s, its end is beyond what a player at its start has buffered.
  const player = await openStreamAsGuest(
    { studio, openApp },
    await createNumberedClip({
      rate: '60000/1001',
      frameCount: 840,
      size: '80x44',
      audioSeconds: 14,
      outputArguments: KEYFRAME_ARGUMENTS,
    }),
  );
  const { page, expectFrame } = player;
  await player.showFrameNumbers();
  await player.waitForSource(/^blob:/);
  await player.tapSlider(0.862);
  await expect.poll(player.readClockFrame).toBeGreaterThan(0);
  let frame = await player.readClockFrame();
  await test.step('before: a seek', () => expectFrame(frame));

  await test.step('before: a step back into an unbuffered segment', async () => {
    const startSeconds = await page.evaluate(readLastPictureRangeStart);
    expect(startSeconds).toBeGreaterThan(11);
    while ((await player.readSeconds()) > startSeconds) {
      await page.keyboard.press('ArrowLeft');
      frame -= 1;
      await expectFrame(frame);
    }
  });

  await test.step("picture and sound keep the server's timestamps", async () => {
    expect(
      await page.evaluate(() =>
        Object.values(globalThis.sourceBuffers).map(buffer =>
          Math.abs(buffer.timestampOffset),
        ),
      ),
    ).toEqual([0, 0]);
  });

  await test.step('across: the frame stays while the rendition loads', async () => {
    const heldRoutes = [];
    await page.route(RENDITION_URL, route => heldRoutes.push(route), {
      times: 1,
    });
    await releaseEncodes();
    await expect(player.video).toHaveAttribute('src', RENDITION_URL);
    await expectFrame(frame);
    await expect.poll(() => heldRoutes).toHaveLength(1);
    await heldRoutes[0].continue();
  });

  await test.step('after: the same frame, and the next one', async () => {
    await player.waitForSource(RENDITION_URL);
    await expectFrame(frame);
    await page.keyboard.press('ArrowRight');
    await expectFrame(frame + 1);
  });
});

test("a guest's review carries on from a stream whose segments are deleted", async ({
  studio,
  openApp,
}) => {
  const openWithClock = async (user, path) => {
    const page = await openApp(user, '/health');
    await page.clock.install();
    await page.goto(path);
    return page;
  };
  const player = await openStreamAsGuest(
    { studio, openApp: openWithClock },
    await createNumberedClip({
      frameCount: 1500,
      size: '80x44',
      outputArguments: KEYFRAME_ARGUMENTS,
    }),
  );
  const { page, video, getButton, touch } = player;
  await player.showFrameNumbers();
  await player.tapSlider(0.1);
  await expect.poll(player.readClockFrame).toBeGreaterThan(0);
  const commentFrame = await player.readClockFrame();
  await player.expectFrame(commentFrame);

  await test.step('a pin is placed on the stream', async () => {
    await player.getField('Comment').fill('Logo is late');
    await getButton('Add a pin or region').tap();
    await player.getSettledPictureBox();
    await touch.touchDown(await getPointIn(player.picture, 0.5, 0.8));
    await touch.touchUp();
    await sendComment(page, 'Logo is late');
    await player.enterName('Rae');
  });

  await test.step('the paused player has loaded only a few seconds ahead', async () => {
    const aheadSeconds = await video.evaluate(
      ({ buffered, currentTime }) =>
        buffered.end(buffered.length - 1) - currentTime,
    );
    expect(aheadSeconds).toBeLessThan(9);
  });

  await test.step("a seek during playback to a segment's last frames lands on them", async () => {
    await getButton('Play').tap();
    await expect.poll(player.readClockFrame).toBeGreaterThan(commentFrame);
    // Of the 30 segments, hls.js looks first at the one that starts at 28 s.
    const landedSeconds = await video.evaluate(async element => {
      // At a rate of 0 the element still counts as playing, and stays where the seek lands.
      element.playbackRate = 0;
      element.currentTime = 27.78;
      await new Promise(resolve => element.addEventListener('seeked', resolve));
      const { currentTime } = element;
      element.playbackRate = 1;
      return currentTime;
    });
    expect(landedSeconds).toBeLessThan(28);
    await expect.poll(player.readSeconds).toBeGreaterThan(28.2);
    await getButton('Pause').tap();
  });

  await test.step('without segments it shows the progress', async () => {
    await player.chooseOption(/^Speed/, '2×');
    await player.doubleTapStage(0.5);
    await player.waitForScale(2.5);
    await page.route(/\.m4s$/, route => route.fulfill({ status: 404 }));
    await getButton('Play').tap();
    // hls.js retries a segment for about 15 s.
    await expect
      .poll(
        async () => {
          await page.clock.fastForward(2000);
          return page.getByText('Preparing a preview').isVisible();
        },
        { intervals: [200] },
      )
      .toBe(true);
  });

  await test.step('the rendition resumes at the same speed and zoom', async () => {
    await releaseEncodes();
    await player.waitForSource(RENDITION_URL);
    await expect(video).toHaveJSProperty('paused', false);
    await expect(video).toHaveJSProperty('playbackRate', 2);
    expect(await player.readClockFrame()).toBeGreaterThanOrEqual(commentFrame);
    await player.waitForScale(2.5);
  });

  await test.step('the comment is on its frame', async () => {
    await player.zoomReadout.tap();
    await getButton(/^Comment by Rae/).tap();
    await player.waitForScale(1);
    await player.expectFrame(commentFrame);
  });
});

test("a sound's stream hands its position to the rendition", async ({
  studio,
  openApp,
}) => {
  const player = await openStreamAsGuest(
    { studio, openApp },
    await createSound({ seconds: 30 }),
  );
  const { readSeconds } = player;
  await player.waitForSource(/^blob:/);
  await player.tapSlider(0.5);
  await player.getButton('Play').tap();
  await expect.poll(readSeconds).toBeGreaterThan(15.2);
  await player.getButton('Pause').tap();
  await expect(player.video).toHaveJSProperty('paused', true);
  const pausedSeconds = await readSeconds();
  await releaseEncodes();
  await player.waitForSource(/\.m4a$/);
  await expect.poll(readSeconds).toBeCloseTo(pausedSeconds, 1);
});

import { once } from 'es-toolkit';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { publishProgress } from '../../../server/src/features/media/publishMedia';
import { findActiveBuild } from '../../../server/src/features/media/stages/runStage';
import { holdEncodes } from '../../support/heldEncodes';
import { createSound } from '../../support/mediaFixtures';
import { createNumberedClip, VARIABLE_RATE } from '../../support/numberedClips';
import { createShare } from '../../support/shareSteps';
import { getPointIn } from '../../support/touch';
import { openShare } from '../shares/sharePage';
import { openBrowser } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { sendComment } from '../support/reviewSteps';
import {
  getTransferRows,
  getUploadBar,
  holdRequests,
  uploadFromBrowser,
} from '../support/transferSteps';
import { controlPlayer } from './playerPage';

// Each lasts about 14 s, so its end is beyond what a player at its start has buffered.
const CLIPS = {
  '23.976': { rate: '24000/1001', frameCount: 336 },
  '25': { rate: '25', frameCount: 350 },
  '29.97': { rate: '30000/1001', frameCount: 420 },
  '59.94': { rate: '60000/1001', frameCount: 840 },
  'a variable rate': { ...VARIABLE_RATE, frameCount: 400 },
};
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
  const guest = await openShare(
    openApp,
    await createShare(studio, [asset]),
    null,
    { reducedMotion: 'reduce' },
  );
  await guest.page.evaluate(recordSourceBuffers);
  await guest.getButton(/^Open /).tap();
  const player = await controlPlayer(guest.page);
  const readSeconds = () =>
    player.video.evaluate(({ currentTime }) => currentTime);
  return { ...guest, ...player, readSeconds };
}

for (const [description, options] of Object.entries(CLIPS)) {
  test(`a stream at ${description} hands its exact frame to the rendition`, async ({
    studio,
    openApp,
  }) => {
    const player = await openStreamAsGuest(
      { studio, openApp },
      await createNumberedClip({
        ...options,
        audioSeconds: 14,
        outputArguments: `${options.outputArguments ?? ''} ${KEYFRAME_ARGUMENTS}`,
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
}

test("a guest's review carries on from a stream whose segments are deleted", async ({
  studio,
  openApp,
}) => {
  const player = await openStreamAsGuest(
    { studio, openApp },
    await createNumberedClip({ frameCount: 1500, size: '80x44' }),
  );
  const { page, video, getButton, touch } = player;
  await player.showFrameNumbers();
  await player.tapSlider(0.25);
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

  await test.step('without segments it shows the progress', async () => {
    await player.chooseOption(/^Speed/, '2×');
    await player.doubleTapStage(0.5);
    await player.waitForScale(2.5);
    await page.route(/\.m4s$/, route => route.fulfill({ status: 404 }));
    await getButton('Play').tap();
    await expect(page.getByText('Preparing a preview')).toBeVisible();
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

test("a seek during playback to a segment's last frames lands on them", async ({
  studio,
  openApp,
}) => {
  const player = await openStreamAsGuest(
    { studio, openApp },
    await createNumberedClip({
      frameCount: 1500,
      size: '80x44',
      outputArguments: KEYFRAME_ARGUMENTS,
    }),
  );
  await player.getButton('Play').tap();
  await expect.poll(player.readSeconds).toBeGreaterThan(0);
  // Of the 30 segments, hls.js looks first at the one that starts at 28 s.
  const landedSeconds = await player.video.evaluate(async video => {
    video.currentTime = 27.78;
    await new Promise(resolve => video.addEventListener('seeked', resolve));
    return video.currentTime;
  });
  expect(landedSeconds).toBeLessThan(28);
  await expect.poll(player.readSeconds).toBeGreaterThan(30);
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
  const pausedSeconds = await readSeconds();
  await releaseEncodes();
  await player.waitForSource(/\.m4a$/);
  await expect.poll(readSeconds).toBeCloseTo(pausedSeconds, 1);
});

test("the upload's row and a guest's gallery follow the encode's progress", async ({
  server,
  studio,
  openApp,
}) => {
  const page = await openBrowser(openApp, studio);
  const releaseChunks = await holdRequests(page, '**/chunks/*');
  await uploadFromBrowser(page, await createNumberedClip());
  await getUploadBar(page).tap();
  const completion = page.waitForResponse('**/complete');
  releaseChunks();
  const { assetId } = await (await completion).json();
  await expect(getTransferRows(page)).toContainText('Done · Processing 0%');
  const asset = await studio.admin.get(`/assets/${assetId}`);
  const guest = await openShare(openApp, await createShare(studio, [asset]));
  await expect(guest.getText('Processing 0%')).toBeVisible();

  const [mediaId] = asset.storageKey.split('/');
  const { build } = await findActiveBuild(server.db, mediaId);
  server.clock.offsetMs += 4000;
  await publishProgress(server.services, build, 0.5);
  await expect(getTransferRows(page)).toContainText('Processing 49%');
  await expect(guest.getText('Processing 49%')).toBeVisible();

  await releaseEncodes();
  await expect(getTransferRows(page)).not.toContainText('Processing');
  await expect(guest.getText('Processing')).toHaveCount(0);
});

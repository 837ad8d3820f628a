import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { listComments } from '../../support/comments';
import {
  createNumberedClip,
  readFrameNumber,
} from '../../support/numberedClips';
import { getBox, getPointIn } from '../../support/touch';
import { openComments } from '../comments/commentPage';
import { uploadAsset } from '../player/playerPage';
import { getRadio, waitForSheetToClose } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { serveComparison } from './serveComparison';

// A frame keeps its number in v2, so matched frames show equal numbers.
const TRIMMED_MATCH = {
  matches: [
    { fromFrame: 25, toFrame: 0, frameCount: 50 },
    { fromFrame: 100, toFrame: 50, frameCount: 50 },
  ],
  changes: [
    { kind: 'removed', fromFrame: 0, frameCount: 25 },
    { kind: 'removed', fromFrame: 75, frameCount: 25 },
  ],
};

function createSolidImage(background: string) {
  return sharp({ create: { width: 320, height: 180, channels: 3, background } })
    .png()
    .toBuffer();
}

async function readColor(stage: Locator, xFraction: number) {
  const point = await getPointIn(stage, xFraction, 0.65);
  const screenshot = await stage
    .page()
    .screenshot({ clip: { ...point, width: 1, height: 1 } });
  const [red, , blue] = await sharp(screenshot).raw().toBuffer();
  return red > blue ? 'red' : 'blue';
}

/** Runs in the page. For each video, the indexes of the frames on which it starts to play. */
function recordStartFrames() {
  return [...document.querySelectorAll('video')].map(video => {
    const frames = [];
    video.play = () => {
      frames.push(Math.floor(video.currentTime * 25));
      return HTMLMediaElement.prototype.play.call(video);
    };
    return frames;
  });
}

async function openComparison(openApp, studio, name, olderSource, newerSource) {
  const older = await uploadAsset(studio, olderSource, name);
  await uploadAsset(studio, newerSource, name, older.id);
  const player = await openComments(openApp, studio.reviewer, older);
  await player.getButton('Versions, showing v2').tap();
  await player.getButton('Compare with v1').tap();
  await waitForSheetToClose(player.page);
  return { ...player, older };
}

test('the wipe of two stills follows its handle, at any zoom', async ({
  openApp,
  studio,
}) => {
  const player = await openComparison(
    openApp,
    studio,
    'Poster.png',
    await createSolidImage('red'),
    await createSolidImage('blue'),
  );
  const { page, stage, touch, picture } = player;
  const expectEdgeAt = (xFraction: number) =>
    expect
      .poll(async () => [
        await readColor(stage, xFraction - 0.02),
        await readColor(stage, xFraction + 0.02),
      ])
      .toEqual(['red', 'blue']);

  await getRadio(page, 'Wipe').tap();
  await expectEdgeAt(0.5);
  const divider = page.getByRole('slider', { name: 'Wipe divider' });
  await touch.drag(await getPointIn(divider), await getPointIn(stage, 0.85));
  await expectEdgeAt(0.85);

  await player.doubleTapStage(0.2, 0.6);
  await expect(player.zoomReadout).toBeVisible();
  const olderBox = await player.waitForScale(2.5);
  await expectEdgeAt(0.85);
  expect((await getBox(picture.nth(1))).x).toBeCloseTo(olderBox.x, 0);
});

test('two cuts of a video follow the match', async ({ openApp, studio }) => {
  const openWithMatch = async (user, path) => {
    const page = await openApp(user, '/health');
    await serveComparison(page, TRIMMED_MATCH);
    await page.goto(path);
    return page;
  };
  const player = await openComparison(
    openWithMatch,
    studio,
    'Spot.mp4',
    await createNumberedClip({ frameCount: 150 }),
    await createNumberedClip({
      frameCount: 150,
      timingFilter:
        "select='between(n,25,74)+gte(n,100)',setpts=N/25/TB,fps=25:eof_action=pass",
    }),
  );
  const { page, picture, getButton, older } = player;
  const readFrames = async () => [
    await readFrameNumber(picture.nth(0)),
    await readFrameNumber(picture.nth(1)),
  ];

  await test.step('paused, both are exact', async () => {
    await getButton('Next change').waitFor();
    await getButton('Next frame').tap();
    await expect.poll(readFrames).toEqual([26, 26]);
  });

  await test.step('playing, both resume on the same shot after a cut', async () => {
    const startFrames = await page.evaluateHandle(recordStartFrames);
    await getButton('Play').tap();
    await getButton('Replay').waitFor();
    // Drift between cuts depends on the machine's load, so playbackLink.test.ts checks it on simulated players.
    expect(await startFrames.jsonValue()).toEqual([
      expect.arrayContaining([100]),
      expect.arrayContaining([50]),
    ]);
    await expect.poll(readFrames).toEqual([149, 149]);
  });

  await test.step('a cut shows the footage that was removed', async () => {
    await getButton('Previous change').tap();
    await expect(page.getByText('Cut from v2')).toBeVisible();
    await expect.poll(() => readFrameNumber(picture.first())).toBe(75);
  });

  await test.step('a comment goes to the version that the composer names', async () => {
    await expect(player.input).toHaveAttribute('placeholder', 'Comment on v2');
    await getRadio(page, 'Flip').tap();
    await getButton('Flip to v1').tap();
    await expect(player.input).toHaveAttribute('placeholder', 'Comment on v1');
    await expect(getButton('Approve v1')).toBeVisible();
    await player.sendText('Bring this shot back.');
    await expect
      .poll(() => listComments(studio.admin, older))
      .toMatchObject([{ versionId: older.versionId, frame: 75 }]);
  });
});

import { createStill, generateMedia } from '../../support/mediaFixtures';
import { seedProcessedAsset } from '../../support/processedMedia';
import { seedAsset } from '../../support/studio';
import { getBox, getPointIn } from '../../support/touch';
import { expect, test } from '../support/fixtures';
import { seedLongClip, seedShortClip, seedStill } from '../support/sharedMedia';
import { controlPlayer, createCommentLink, getPlayerPath } from './playerPage';

/** The second of three stills. It is large enough to have a rendition for zoom. */
async function seedMiddleStill(studio) {
  await seedStill(studio, 'A.jpg');
  await seedProcessedAsset(
    studio,
    await generateMedia('C.gif', '-f lavfi -i testsrc2=s=160x90:r=10:d=1'),
  );
  return seedProcessedAsset(
    studio,
    await createStill({ width: 2400, height: 1350 }),
    'B.jpg',
  );
}

test('acceptance 4: zoom stops at 400%, and swiping does not change the asset', async ({
  studio,
  openApp,
}) => {
  const middle = await seedMiddleStill(studio);
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(middle)),
  );
  const stageBox = await getBox(player.stage);

  await player.pinchStage(20, 340);
  await expect(player.zoomReadout).toHaveText('400%');
  expect((await player.waitForScale(4)).width).toBeCloseTo(
    4 * stageBox.width,
    0,
  );

  for (let swipeCount = 0; swipeCount < 4; swipeCount += 1) {
    await player.swipeStage('next');
  }
  await expect
    .poll(async () => {
      const { x, width } = await getBox(player.picture);
      return x + width;
    }, "the picture's right edge")
    .toBeCloseTo(stageBox.width, 0);
  await expect(player.page.getByText('2 of 3')).toBeVisible();
});

test('zoom and pan', async ({ studio, openApp }) => {
  const middle = await seedMiddleStill(studio);
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(middle), {
      reducedMotion: 'no-preference',
    }),
  );
  const { page, touch, stage, zoomReadout } = player;
  const zoomKey = middle.renditions.find(({ label }) => label === 'zoom').key;
  const sharperImage = page.locator(`img[src$="${zoomKey}"]`);
  await expect(sharperImage).toHaveCount(0);

  await test.step('a pinch zooms around the fingers, and loads sharper pixels', async () => {
    const focalPoint = await getPointIn(stage, 0.3);
    await touch.pinch(focalPoint, 40, 170);
    await expect(async () => {
      const scale = parseInt(await zoomReadout.textContent(), 10) / 100;
      const { x, width } = await getBox(player.picture);
      expect(scale).toBeGreaterThan(1.5);
      expect(width / 390).toBeCloseTo(scale, 1);
      expect(Math.abs((focalPoint.x - x) / width - 0.3)).toBeLessThan(0.02);
    }).toPass();
    await expect(sharperImage).toHaveJSProperty('naturalWidth', 2400);
    await expect(page.getByLabel('Visible part of the picture')).toBeVisible();
  });

  await test.step('a flick carries on after the finger lifts', async () => {
    const startBox = await player.getSettledPictureBox();
    await player.flickStage(-60);
    await expect
      .poll(async () => startBox.x - (await getBox(player.picture)).x)
      .toBeGreaterThan(90);
  });

  await test.step('a tap on the readout resets', async () => {
    await zoomReadout.tap();
    await expect(zoomReadout).toBeHidden();
    await player.waitForScale(1);
  });

  await test.step('a double-tap anywhere on a still toggles zoom', async () => {
    await player.doubleTapStage(0.85, 0.7);
    await expect(zoomReadout).toHaveText('250%');
    await player.waitForScale(2.5);
    await player.doubleTapStage(0.85, 0.7);
    await expect(zoomReadout).toBeHidden();
    await player.waitForScale(1);
  });

  await test.step('pinching in stops at 100%', async () => {
    await player.pinchStage(300, 40);
    await expect(page.getByLabel('Visible part of the picture')).toBeHidden();
    await player.waitForScale(1);
  });

  await test.step('zoom resets on the next asset', async () => {
    await player.getButton('Zoom in').tap();
    await expect(zoomReadout).toHaveText('200%');
    await player.getButton('Next asset').tap();
    await expect(page.getByText('3 of 3')).toBeVisible();
    await expect(zoomReadout).toBeHidden();
    await player.waitForScale(1);
  });

  await test.step('an animated image plays', async () => {
    const distinctPictures = new Set();
    const countPictures = async () =>
      distinctPictures.add(
        (await player.picture.screenshot()).toString('base64'),
      ).size;
    await player.getSettledPictureBox();
    await expect.poll(countPictures, { intervals: [70] }).toBeGreaterThan(3);
  });
});

test('swiping', async ({ studio, openApp }) => {
  const secondClip = await seedShortClip(studio, 'Shot 2.mp4');
  // An asset with no preview cannot zoom, and must still take a swipe.
  const lastClip = await seedAsset(studio, {
    name: 'Shot 10.mp4',
    media: { processing: true },
  });
  const firstClip = await seedLongClip(studio, 'Shot 1.mp4');
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(firstClip)),
  );
  const { page, touch, stage } = player;
  const title = page.getByRole('heading', { name: /^Shot/ });

  await test.step("the neighbour's poster is loaded beforehand", async () => {
    await expect(page.getByText('1 of 3')).toBeVisible();
    await expect(
      stage.locator(`img[src$="${secondClip.thumbnails.at(-1).key}"]`).last(),
    ).toHaveJSProperty('naturalWidth', 160);
  });

  await test.step("it follows the folder's sort, with one video player", async () => {
    await player.swipeStage('next');
    await expect(title).toHaveText('Shot 2.mp4');
    await expect(player.video.page().locator('video')).toHaveCount(1);
  });

  await test.step("a drag from the left edge is left to the system's back swipe", async () => {
    await expect(player.picture).toBeInViewport({ ratio: 0.99 });
    await touch.drag(
      await getPointIn(stage, 0.02),
      await getPointIn(stage, 0.9),
    );
    await player.swipeStage('next');
    await expect(title).toHaveText('Shot 10.mp4');
  });

  await test.step('it stops at the last asset, which the address names', async () => {
    await player.swipeStage('next');
    await expect(page).toHaveURL(new RegExp(lastClip.id));
    await player.swipeStage('previous');
    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  await test.step('the order stays as it was on entry', async () => {
    await seedShortClip(studio, 'Shot 1b.mp4');
    await player.swipeStage('previous');
    await expect(title).toHaveText('Shot 1.mp4');
  });
});

test('acceptance 5: a double-tap on the right third moves a paused video from 0:30 to 0:40', async ({
  studio,
  openApp,
}) => {
  const clip = await seedLongClip(studio);
  const player = await controlPlayer(
    await openApp(
      studio.member,
      await createCommentLink(studio, clip, { timecodeMs: 30_000 }),
    ),
  );
  const { clock, video } = player;
  await expect(clock).toHaveText(/^00:30/);

  await player.doubleTapStage(0.85);
  await expect(clock).toHaveText(/^00:40/);
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeCloseTo(40, 0);
  await expect(video).toHaveJSProperty('paused', true);

  await test.step('the left third skips back, with feedback', async () => {
    // The feedback disappears by itself, so the page records what the stage has shown.
    const shownTexts = await player.stage.evaluateHandle(stage => {
      const texts = [];
      new MutationObserver(() => texts.push(stage.textContent)).observe(stage, {
        subtree: true,
        childList: true,
        characterData: true,
      });
      return texts;
    });
    await player.doubleTapStage(0.15);
    await expect(clock).toHaveText(/^00:30/);
    await expect.poll(() => shownTexts.jsonValue()).toContain('−10 s');
  });

  await test.step('the middle third toggles zoom instead', async () => {
    await player.doubleTapStage(0.5);
    await expect(player.zoomReadout).toHaveText('250%');
    await expect(clock).toHaveText(/^00:30/);
  });
});

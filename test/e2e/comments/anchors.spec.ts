import { postComment } from '../../support/comments';
import { createSound, createStill } from '../../support/mediaFixtures';
import { readFrameNumber } from '../../support/numberedClips';
import { getPointIn } from '../../support/touch';
import { uploadAsset } from '../player/playerPage';
import { expect, test } from '../support/fixtures';
import { openComments, uploadNumberedClip } from './commentPage';

for (const [name, rate, expectedFrame] of [
  ['23.976', '24000/1001', 287],
  ['25', '25', 300],
]) {
  test(`acceptance 6: a comment with an emoji at 0:12 shows 00:12 and seeks there, at ${name} fps`, async ({
    studio,
    openApp,
  }) => {
    const clip = await uploadNumberedClip(studio, rate);
    // A link to a comment that has only a time puts the playhead at exactly 0:12.
    const start = await postComment(studio.admin, clip, { timecodeMs: 12_000 });
    const view = await openComments(openApp, studio.reviewer, clip, {
      commentId: start.id,
    });
    await view.expectFrame(expectedFrame);

    await view.input.fill('Soften the flare ');
    await view.getButton('Emoji').tap();
    await view.dialog.getByRole('textbox').fill('sunrise over');
    await view.getButton('sunrise over mountains').tap();
    await view.getButton('Send').tap();
    const row = view.getRow('Soften the flare 🌄');
    await expect(row).toContainText('00:12');

    await view.tapSlider(0.1);
    await expect(view.clock).toHaveText(/^00:0/);
    await row.tap();
    await expect(view.clock).toHaveText(/^00:12/);
    await view.expectFrame(expectedFrame);
    expect((await view.waitForStored(2))[1]).toMatchObject({
      timecodeMs: 12_000,
      frame: expectedFrame,
    });
  });
}

test('typing pauses playback and holds that frame through a seek', async ({
  studio,
  openApp,
}) => {
  const view = await openComments(
    openApp,
    studio.member,
    await uploadNumberedClip(studio),
  );
  await view.getButton('Play').tap();
  await expect(view.clock).not.toHaveText(/^00:00/);

  await view.input.fill('Here');
  await expect(view.video).toHaveJSProperty('paused', true);
  await view.showFrameNumbers();
  await view.expectClockFrameOnScreen();
  const heldFrame = await readFrameNumber(view.picture);
  await view.tapSlider(0.97);
  await expect(view.getButton(/^Move to/)).toBeVisible();
  await view.getButton('Send').tap();

  expect(await view.waitForStored(1)).toMatchObject([{ frame: heldFrame }]);
});

test('a comment on a sound keeps its time, and offers no pin or drawing', async ({
  studio,
  openApp,
}) => {
  const sound = await uploadAsset(studio, await createSound({ seconds: 5 }));
  const view = await openComments(openApp, studio.reviewer, sound);
  await view.tapSlider(0.5);
  await expect(view.clock).toHaveText(/^00:02/);
  await view.input.fill('Breath here');
  await expect(view.getButton('Add an end time')).toBeVisible();
  await expect(view.getButton(/^(Add a pin|Draw)/)).toHaveCount(0);
  await view.getButton('Send').tap();

  await view.tapSlider(0.9);
  await expect(view.clock).toHaveText(/^00:04/);
  await view.tapInRow('Breath here', /00:02/);
  await expect(view.clock).toHaveText(/^00:02/);
  expect(await view.waitForStored(1)).toMatchObject([
    { timecodeMs: expect.closeTo(2500, -3), frame: null },
  ]);
});

test('a range is set with its handle, and loops', async ({
  studio,
  openApp,
}) => {
  const view = await openComments(
    openApp,
    studio.member,
    await uploadNumberedClip(studio),
  );
  await view.tapSlider(0.52);
  await view.input.fill('Music swells');
  await view.getButton('Add an end time').tap();
  const handle = await getPointIn(
    view.page.getByRole('slider', { name: 'Range end' }),
  );
  await view.touch.drag(handle, { ...handle, x: handle.x - 20 });
  await view.getButton('Send').tap();

  const [{ timecodeMs, endTimecodeMs }] = await view.waitForStored(1);
  expect(endTimecodeMs - timecodeMs).toBeGreaterThan(0);
  expect(endTimecodeMs - timecodeMs).toBeLessThan(1500);

  await view.video.evaluate(video => {
    video.seekTimes = [];
    video.addEventListener('seeking', () =>
      video.seekTimes.push(video.currentTime),
    );
  });
  await view.tapInRow('Music swells', 'Loop');
  await expect
    .poll(() => view.video.evaluate(video => video.seekTimes[1] ?? 0))
    .toBeCloseTo(timecodeMs / 1000, 0);
  await view.tapInRow('Music swells', 'Stop loop');
  await expect(view.video).toHaveJSProperty('paused', true);
});

test("a pin placed after a seek keeps the draft's range", async ({
  studio,
  openApp,
}) => {
  const view = await openComments(
    openApp,
    studio.member,
    await uploadNumberedClip(studio),
  );
  await view.input.fill('Music swells');
  await view.getButton('Add an end time').tap();
  await view.getButton('Add a pin or region').tap();
  await view.tapSlider(0.8);
  await view.tracePicture([0.5, 0.5]);
  await view.getButton('Send').tap();
  expect(await view.waitForStored(1)).toMatchObject([
    {
      timecodeMs: 0,
      endTimecodeMs: expect.any(Number),
      anchor: expect.any(Object),
    },
  ]);
});

test('a pin placed while zoomed follows the picture and selects its comment', async ({
  studio,
  openApp,
}) => {
  const still = await uploadAsset(studio, await createStill());
  const view = await openComments(openApp, studio.member, still);

  await view.getButton('Add a pin or region').tap();
  await view.tracePicture([0.9, 0.8], [0.7, 0.6]);
  await view.sendText('This corner');

  await view.pinchStage(60, 160);
  await expect(view.zoomReadout).toBeVisible();
  await view.getButton('Add a pin or region').tap();
  await view.tracePicture([0.45, 0.55]);
  await view.sendText('This speck');

  const closeTo = value => expect.closeTo(value, 2);
  expect((await view.waitForStored(2)).map(({ anchor }) => anchor)).toEqual([
    { x: closeTo(0.7), y: closeTo(0.6), w: closeTo(0.2), h: closeTo(0.2) },
    { x: closeTo(0.45), y: closeTo(0.55) },
  ]);

  const pin = view.getButton('Pin 2, by Mika Kim');
  const measurePin = async () => {
    await view.getSettledPictureBox();
    const anchor = await getPointIn(view.picture, 0.45, 0.55);
    const { x, y, width, height } = await pin.locator('> div').boundingBox();
    return {
      width: Math.round(width),
      isTipOnAnchor: Math.hypot(x - anchor.x, y + height - anchor.y) < 1.5,
    };
  };
  await expect.poll(measurePin).toEqual({ width: 26, isTipOnAnchor: true });
  await view.zoomReadout.tap();
  await expect(view.zoomReadout).toBeHidden();
  await expect.poll(measurePin).toEqual({ width: 26, isTipOnAnchor: true });

  await view.getButton('Pin 1, by Mika Kim').tap();
  await expect(view.selectedRow).toContainText('This corner');
});

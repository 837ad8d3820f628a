import { postComment } from '../../support/comments';
import { getPointIn } from '../../support/touch';
import { expect, test } from '../support/fixtures';
import { seedShortClip } from '../support/sharedMedia';
import { openComments } from './commentPage';

test('acceptance 6: a comment with an emoji at 0:12 shows 00:12 and seeks there', async ({
  studio,
  openApp,
}) => {
  const clip = await seedShortClip(studio);
  const expectedFrame = 287;
  // A link to a comment that has only a time puts the playhead at exactly 0:12.
  const start = await postComment(studio.admin, clip, { timecodeMs: 12_000 });
  const view = await openComments(openApp, studio.reviewer, clip, {
    commentId: start.id,
  });
  await view.expectFrame(expectedFrame);

  await view.input.fill('Soften the flare !');
  await view.input.press('ArrowLeft');
  await view.getButton('Emoji').tap();
  await view.dialog.getByRole('textbox').fill('sunrise over');
  await view.getButton('sunrise over mountains').tap();
  await expect(view.dialog).toHaveCount(0);
  await expect(view.input).toBeFocused();
  await view.page.keyboard.type(' here');
  await view.getButton('Send').tap();
  const row = view.getRow('Soften the flare 🌄 here!');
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

test('a range starts on the frame where typing began, outlasts a seek and a pin, and loops', async ({
  studio,
  openApp,
}) => {
  const view = await openComments(
    openApp,
    studio.member,
    await seedShortClip(studio),
  );
  await view.showFrameNumbers();
  await view.getButton('Play').tap();
  await expect.poll(view.readClockFrame).toBeGreaterThan(0);
  await view.input.fill('Music swells');
  await expect(view.video, 'typing pauses').toHaveJSProperty('paused', true);
  await view.expectClockFrameOnScreen();
  const heldFrame = await view.readClockFrame();

  await view.getButton('Add an end time').tap();
  await view.getSettledPictureBox();
  const handle = await getPointIn(
    view.page.getByRole('slider', { name: 'Range end' }),
  );
  await view.touch.drag(handle, { ...handle, x: handle.x - 20 });
  await view.getButton('Add a pin or region').tap();
  await view.tapSlider(0.8);
  await view.tracePicture([0.5, 0.5]);
  await view.getButton('Send').tap();

  const [{ timecodeMs, endTimecodeMs, ...comment }] =
    await view.waitForStored(1);
  expect(comment).toMatchObject({
    frame: heldFrame,
    anchor: expect.any(Object),
  });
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

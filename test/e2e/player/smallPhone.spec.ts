import { postComment } from '../../support/comments';
import { findLayoutFaults } from '../../support/layout/checkLayout';
import { setScreenSize } from '../../support/layout/screenSizes';
import { createClip } from '../../support/mediaFixtures';
import { seedProcessedAsset } from '../../support/processedMedia';
import { createTextFile, openComments } from '../comments/commentPage';
import { expect, test } from '../support/fixtures';

test('on the smallest phone, a zoomed frame gets a long reply with its thread in view', async ({
  studio,
  openApp,
}) => {
  const clip = await seedProcessedAsset(studio, await createClip(), 'Cut.mp4');
  const { id: commentId } = await postComment(studio.member, clip, {
    timecodeMs: clip.durationMs - 100,
  });
  const view = await openComments(openApp, studio.admin, clip, { commentId });
  const { page } = view;
  await setScreenSize(page, 'narrow');

  await test.step("the zoom map shows the playhead's tile", async () => {
    await view.pinchStage(40, 170);
    const tile = page
      .getByLabel('Visible part of the picture')
      .getByTestId('playhead-tile');
    await expect(tile).toHaveAttribute('style', /(left|top): -\d/);
    await view.zoomReadout.tap();
  });

  await test.step('the review bar makes room for a full composer', async () => {
    await view.tapInRow('A note', 'Reply');
    await view.input.fill('Hold this frame a little longer. '.repeat(5));
    await view.attachFiles([await createTextFile('Timing.txt')]);
    await expect(view.getButton('Remove Timing.txt')).toBeVisible();
    await expect(view.getButton('Approve')).toBeHidden();
    expect(await findLayoutFaults(page, 'narrow')).toEqual([]);
  });

  await test.step('it returns once the reply is sent', async () => {
    await view.getButton('Send').tap();
    await expect(view.getButton('Approve')).toBeVisible();
  });
});

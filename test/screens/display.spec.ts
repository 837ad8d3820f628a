import { getClipPath } from '../../dev/demo/media/clips';
import { openComments } from '../e2e/comments/commentPage';
import { uploadAsset } from '../e2e/player/playerPage';
import { getRadio } from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { postComment, sendReaction } from '../support/comments';
import { captureScreen, captureSheet } from './support/captureScreen';
import { uploadStill } from './support/uploadStill';

test('the Display sheet', async ({ studio, openApp }) => {
  const clip = await uploadAsset(
    studio,
    getClipPath('golden-hour'),
    'Golden hour.mp4',
  );
  const { page, openDisplaySheet } = await openComments(
    openApp,
    studio.admin,
    clip,
  );
  await openDisplaySheet();
  await getRadio(page, '9:16').tap();
  await page.getByRole('switch', { name: 'Safe areas' }).tap();
  await captureScreen(page, 'display-sheet');
});

test('a comment with a crop and reactions', async ({ studio, openApp }) => {
  const { admin, member, reviewer, project } = studio;
  const still = await uploadStill(admin, project.rootFolderId, 1, 'Ridge.jpg');
  const comment = await postComment(reviewer, still, {
    text: 'For the banner, keep more of the sky.',
    crop: { aspectRatio: 2.39, position: 0.2 },
  });
  await sendReaction(admin, comment);
  await sendReaction(member, comment);
  await sendReaction(member, comment, { emoji: '👀' });
  const view = await openComments(openApp, admin, still, {
    commentId: comment.id,
  });
  await view.toggleDisplaySwitch('Thirds');
  await captureScreen(view.page, 'display-comment');
  await view.getButton('Add a reaction').tap();
  await view.dialog.waitFor();
  await captureScreen(view.page, 'reactions-menu');
  await captureSheet(view.page, 'See who reacted', 'reactions-people');
});

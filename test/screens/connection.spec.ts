import { renderStill } from '../../dev/demo/media/renderStill';
import { createTextFile, openComments } from '../e2e/comments/commentPage';
import { uploadAsset } from '../e2e/player/playerPage';
import { expect, test } from '../e2e/support/fixtures';
import { postComment, uploadAttachment } from '../support/comments';
import { updateProjectRow } from '../support/studio';
import { captureScreen, captureSheet } from './support/captureScreen';

test('pending and refused changes', async ({ studio, openApp }) => {
  const { reviewer } = studio;
  const still = await uploadAsset(studio, await renderStill(1), 'Lake.jpg');
  await postComment(reviewer, still, {
    text: 'Closer to this.',
    attachments: [
      await uploadAttachment(reviewer, still, 'Dusk.jpg', await renderStill(2)),
    ],
  });
  const view = await openComments(openApp, reviewer, still);
  const { page, getButton } = view;
  await expect(getButton(/^Preview Dusk/)).toBeVisible();

  const heldUploads = [];
  await page.route(
    '**/assets/*/attachments/*',
    route => {
      heldUploads.push(route);
    },
    { times: 1 },
  );
  await view.attachFiles([await createTextFile('Retouch list.txt')]);
  await expect(getButton('Remove Retouch list.txt')).toBeVisible();
  await view.sendText('The logo should sit a little higher.');
  await expect.poll(() => heldUploads).toHaveLength(1);
  await captureScreen(page, 'comments-uploading');

  await page.context().setOffline(true);
  await heldUploads[0].abort();
  await getButton('Approve').tap();
  await captureScreen(page, 'comments-offline');
  await getButton(/^Preview Dusk/).tap();
  await expect(getButton(/^Couldn't load the full picture/)).toBeVisible();
  await captureScreen(page, 'comments-attachment-offline');

  await updateProjectRow(studio, { archived: true });
  await page.context().setOffline(false);
  await page.goto('/app');
  await expect(getButton('2 changes were not sent')).toBeVisible();
  await captureScreen(page, 'not-sent-banner');
  await captureSheet(page, '2 changes were not sent', 'not-sent');
  await page.getByRole('tab', { name: 'Account' }).tap();
  await captureSheet(page, 'Sign out', 'account-sign-out-unsent');
});

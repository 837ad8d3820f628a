import {
  getPanelCenter,
  renderStoryboard,
} from '../../dev/demo/media/renderStoryboard';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import {
  getButton,
  getRadio,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { ARROW_DRAWING, postComment } from '../support/comments';
import { createPdf } from '../support/documents';
import { createShare } from '../support/shareSteps';
import { captureScreen, captureSheet } from './support/captureScreen';

test('a storyboard', async ({ openApp, studio }) => {
  test.slow();
  const { admin, member } = studio;
  const name = 'Storyboard.pdf';
  const asset = await uploadAsset(studio, await renderStoryboard(6, 6), name);
  await postComment(admin, asset, {
    page: 2,
    anchor: getPanelCenter(1),
    annotation: ARROW_DRAWING,
    text: 'Can the drone come in lower?',
  });
  await postComment(member, asset, {
    page: 4,
    text: 'We have no permit for the bridge.',
  });
  const share = await createShare(studio, [asset], { theme: 'light' });
  const client = await openApp(null, `/s/${share.token}?assetId=${asset.id}`);
  await getRadio(client, 'Page 3').tap();
  await captureScreen(client, 'document-client');
  await client.close();

  const page = await openApp(admin, getPlayerPath(asset));
  await getRadio(page, 'Page 2, has open comments').tap();
  await captureScreen(page, 'document');
  await captureSheet(page, 'More', 'document-menu');
  await captureSheet(page, 'Page 2 / 6. Go to a page', 'document-go-to-page');

  await uploadAsset(studio, await renderStoryboard(18, 2), name, asset.id);
  await page.reload();
  await getButton(page, 'Go to Page 2').tap();
  await captureScreen(page, 'document-earlier-note');
  await getButton(page, 'More').tap();
  await getButton(page, 'Compare with v1').tap();
  await waitForSheetToClose(page);
  await getButton(page, 'Pair with the next page of v1').tap();
  await page.getByText('With page 3 of v1').waitFor();
  await page
    .getByTestId('pane-from')
    .getByTestId('picture')
    .locator('img[src$="screen-3.jpg"]')
    .waitFor();
  await captureScreen(page, 'document-compare');
});

test('a PDF that needs a password', async ({ openApp, studio }) => {
  const asset = await uploadAsset(
    studio,
    await createPdf(1, { userPassword: 'secret' }),
    'Contract.pdf',
  );
  const page = await openApp(studio.admin, getPlayerPath(asset));
  await page
    .getByText(/needs a password/)
    .last()
    .waitFor();
  await captureScreen(page, 'document-password');
  await getButton(page, 'Share').tap();
  await page.getByText(/has no preview, so/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'document-share-warning', { sizes: ['phone'] });
});

import { CAPTION_FILES } from '../../dev/demo/media/captions';
import { getClipPath } from '../../dev/demo/media/clips';
import { openCaptionMenu } from '../e2e/player/captionSteps';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import { getButton } from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { createShare } from '../support/shareSteps';
import { captureScreen } from './support/captureScreen';

// Rotating a phone closes the Player's sheets.
const UPRIGHT = { sizes: ['narrow', 'small', 'phone', 'upright-tablet'] };

test('a captioned cut', async ({ studio, openApp }) => {
  const uploadText = (name: string, text: string) =>
    uploadAsset(studio, Buffer.from(text), name);
  const video = await uploadAsset(
    studio,
    getClipPath('ridge-sunrise'),
    'Spot.mp4',
  );
  await uploadText('Spot.en.srt', CAPTION_FILES['.en.srt']);
  await createShare(studio, [video]);
  await uploadText('Spot.de.vtt', CAPTION_FILES['.de.vtt']);
  const invalidFile = await uploadText(
    'Spot.fr.srt',
    '1\n00:00:01 -> 00:00:02\nBonjour',
  );
  const page = await openApp(studio.admin, getPlayerPath(video));

  await getButton(page, 'Show the new captions on links?').tap();
  await captureScreen(page, 'captions-question', UPRIGHT);
  await getButton(page, 'Keep off links').tap();
  await openCaptionMenu(page);
  await page.getByText('Not on links').waitFor();
  await captureScreen(page, 'captions-menu', UPRIGHT);
  await page.getByRole('radio', { name: /^English/ }).tap();
  await page
    .getByRole('radio', { name: /^English/ })
    .waitFor({ state: 'detached' });
  await captureScreen(page, 'captions-rows', UPRIGHT);

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Caption list' })
    .tap();
  await getButton(page, /^00:00 ?Before the day/).tap();
  await page
    .getByText('Captions are kept off links')
    .waitFor({ state: 'hidden' });
  await captureScreen(page, 'captions-list');
  await page.getByRole('textbox', { name: 'Search captions' }).fill('gold');
  await getButton(page, /^Comment on “The valley/).tap();
  await captureScreen(page, 'captions-comment', {
    sizes: ['phone', 'upright-tablet', 'tablet'],
  });

  const filePage = await openApp(studio.admin, getPlayerPath(invalidFile));
  await filePage
    .getByText(/Line 2 should have/)
    .first()
    .waitFor();
  await captureScreen(filePage, 'captions-error', UPRIGHT);
});

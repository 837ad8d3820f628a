import { getClipPath } from '../../dev/demo/media/clips';
import { renderStill } from '../../dev/demo/media/renderStill';
import { uploadAsset } from '../e2e/player/playerPage';
import { controlShare, openShare } from '../e2e/shares/sharePage';
import { test } from '../e2e/support/fixtures';
import { seedProcessedAsset } from '../support/processedMedia';
import { createShare, openVisit } from '../support/shareSteps';
import { seedAsset } from '../support/studio';
import {
  captureScreen,
  captureSheet,
  captureTransientState,
} from './support/captureScreen';

test("a share's watermark switch", async ({ server, studio, openApp }) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    allowDownload: true,
  });
  await openVisit(server.anonymous, share);
  const page = await openApp(studio.admin, `/app/shares/${share.id}`);
  const { getButton, getText } = controlShare(page);
  await getButton('Edit').tap();
  const toggle = page.getByRole('switch', { name: /^Watermark/ });
  await toggle.tap();
  await captureTransientState(page, 'watermark-editor', () =>
    toggle.evaluate(element => element.scrollIntoView()),
  );
  await getButton('Save').tap();
  await getText('Public link · Watermark').waitFor();
  await captureScreen(page, 'watermark-details');
});

test('a watermarked link', async ({ studio, openApp }) => {
  const assets = await Promise.all([
    seedProcessedAsset(studio, getClipPath('dusk-pan'), 'Hero cut.mp4'),
    uploadAsset(
      studio,
      await renderStill(3, { width: 800, height: 1200 }),
      'Poster.jpg',
    ),
  ]);
  const share = await createShare(studio, assets, {
    title: 'Festival screener',
    watermark: true,
  });
  const { page, getButton, getField, getText } = await openShare(
    openApp,
    share,
  );
  await getField('Your name').waitFor();
  await captureScreen(page, 'watermark-name');
  await studio.admin.patch(`/shares/${share.id}`, { theme: 'light' });
  await getButton('Continue').tap();
  await getText('Enter your name.').waitFor();
  await captureScreen(page, 'watermark-name-invalid');
  await getField('Your name').fill('Rae Silva');
  await Promise.all([
    page.waitForResponse(/thumb/),
    getButton('Continue').tap(),
  ]);
  await captureScreen(page, 'watermark-gallery');

  await page.route('**/index.m3u8', route => route.fulfill({ status: 503 }));
  await getButton('Open Hero cut').tap();
  await getText('Please wait a moment').waitFor();
  await captureScreen(page, 'watermark-waiting');
  await page.unroute('**/index.m3u8');
  await page.locator('video + canvas[hidden]').waitFor({ state: 'attached' });
  await captureScreen(page, 'watermark-player');
  await captureSheet(page, /^Resolution/, 'watermark-resolution');
});

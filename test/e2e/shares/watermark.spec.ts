import {
  createNumberedClip,
  readFrameNumber,
} from '../../support/numberedClips';
import { seedProcessedAsset } from '../../support/processedMedia';
import { createShare } from '../../support/shareSteps';
import { controlPlayer } from '../player/playerPage';
import { expect, test } from '../support/fixtures';
import { openShare } from './sharePage';

test('a guest whose open link gains a watermark gives a name, waits, and sees exact frames', async ({
  studio,
  openApp,
}) => {
  const clip = await seedProcessedAsset(
    studio,
    await createNumberedClip({ rate: '24000/1001', frameCount: 100 }),
  );
  const share = await createShare(studio, [clip], { allowDownload: true });
  const { page, getButton, getField, getText } = await openShare(
    openApp,
    share,
  );
  const poster = page.locator('#root img[src*="/media/"]');
  const cleanUrl = await poster.getAttribute('src');

  await studio.admin.patch(`/shares/${share.id}`, { watermark: true });
  await getField('Your name').fill('Rae Silva');
  await expect(poster).toHaveCount(0);
  await getButton('Continue').tap();
  await expect(getText('Watermarked for Rae Silva')).toBeVisible();
  await expect(poster).not.toHaveAttribute('src', cleanUrl);
  await expect(poster).toHaveJSProperty('naturalWidth', 160);
  await expect(getButton(/^Download/)).toHaveCount(0);

  await page.route('**/index.m3u8', route => route.fulfill({ status: 503 }));
  await getButton(/^Open Numbered/).tap();
  await expect(getText('Please wait a moment')).toBeVisible();
  await page.unroute('**/index.m3u8');

  const player = await controlPlayer(page);
  await player.waitForSource(/^blob:/);
  await player.showFrameNumbers();
  await player.tapSlider(0.8);
  await expect.poll(player.readClockFrame).toBeGreaterThan(60);
  // The mark can lift the higher bits, whose bars are less dark.
  await expect
    .poll(async () => (await readFrameNumber(player.picture)) % 128)
    .toBe(await player.readClockFrame());
});

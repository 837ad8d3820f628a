import type { Page } from '@playwright/test';
import { ingestCaptions } from '../../support/captions';
import { createNumberedClip, VARIABLE_RATE } from '../../support/numberedClips';
import { seedProcessedAsset } from '../../support/processedMedia';
import { controlPlayer } from '../player/playerPage';
import {
  getButton,
  openBrowser,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { restartApp } from '../support/reviewSteps';
import { countStoredEntries } from '../support/storageSteps';

async function keepAndShowStorage(page: Page, assetName: string) {
  await getButton(page, `Actions for ${assetName}`).tap();
  await getButton(page, 'Keep offline').tap();
  await waitForSheetToClose(page);
  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, /^Offline storage/).tap();
  await expect(page.getByText('Ready to review offline')).toBeVisible();
}

function countStoredMedia(page: Page) {
  return countStoredEntries(page, {
    databaseName: 'circletake-files',
    storeName: 'media',
  });
}

test('a kept clip is reviewed to the frame after a restart, with the network cut', async ({
  openApp,
  studio,
}) => {
  // A variable rate makes the Player read the kept frame times too.
  const clip = await createNumberedClip({ frameCount: 240, ...VARIABLE_RATE });
  const asset = await seedProcessedAsset(studio, clip, 'Ridge.mp4');
  expect(asset.frameTiming.frameTimesKey).not.toBeNull();
  await ingestCaptions(studio, 'Ridge.srt', [[100, 1000, 'First light']]);
  const page = await openBrowser(openApp, studio, { user: studio.reviewer });
  await keepAndShowStorage(page, 'Ridge.mp4');

  // Only the page itself may load, as a phone has the app installed. Routing also turns off the HTTP cache.
  await page.route(
    ({ pathname, protocol }) =>
      protocol === 'http:' && !pathname.startsWith('/app'),
    route => route.abort(),
  );
  await restartApp(page);
  await getButton(page, /^Ridge\.mp4/).waitFor();
  await page.context().setOffline(true);
  await getButton(page, /^Ridge\.mp4/).tap();

  const player = await controlPlayer(page);
  await player.waitForSource(/^blob:/);
  for (const frame of [1, 2, 3, 4]) {
    await getButton(page, 'Next frame').tap();
    await player.expectFrame(frame);
  }
  await expect(page.getByTestId('captions')).toHaveText('First light');
  await page
    .getByRole('textbox', { name: 'Comment' })
    .fill('Flare on the ridge');
  await getButton(page, 'Send').tap();
  await expect(page.getByText('Pending')).toBeVisible();
  await getButton(page, 'Approve').tap();
  await player.tapSlider(0.93);
  await getButton(page, 'Play').tap();
  await player.expectFrame(239);

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await studio.admin.get(`/assets/${asset.id}`)).status)
    .toBe('approved');
  expect(
    (await studio.admin.get(`/assets/${asset.id}/comments`)).items,
  ).toMatchObject([{ text: 'Flare on the ridge', frame: 4 }]);

  await test.step('signing out frees the space', async () => {
    expect(await countStoredMedia(page)).toBeGreaterThan(0);
    await getButton(page, 'Back').tap();
    await getButton(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Account' }).tap();
    await getButton(page, 'Sign out').tap();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .tap();
    await expect.poll(() => countStoredMedia(page)).toBe(0);
  });
});

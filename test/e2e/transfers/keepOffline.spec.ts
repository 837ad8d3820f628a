import type { Page } from '@playwright/test';
import { uploadFile } from '../../../dev/uploadFile';
import { ingestCaptions } from '../../support/captions';
import { createNumberedClip } from '../../support/numberedClips';
import { createStill } from '../../support/mediaFixtures';
import { controlPlayer, uploadAsset } from '../player/playerPage';
import {
  getButton,
  getHeading,
  openBrowser,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/transferSteps';

async function keepAndShowStorage(page: Page, assetName: string) {
  await getButton(page, `Actions for ${assetName}`).tap();
  await getButton(page, 'Keep offline').tap();
  await waitForSheetToClose(page);
  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, /^Offline storage/).tap();
  await expect(page.getByText('Ready to review offline')).toBeVisible();
}

function countStoredMedia(page: Page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise<any>(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open('circletake-files'));
    return getResult(
      database.transaction('media').objectStore('media').count(),
    );
  });
}

test('a kept clip is reviewed to the frame after a restart, with the network cut', async ({
  openApp,
  studio,
}) => {
  // A variable rate makes the Player read the kept frame times too.
  const clip = await createNumberedClip({
    frameCount: 30,
    timingFilter: 'setpts=(N+2*floor(N/3))/25/TB',
    outputArguments: '-fps_mode vfr -movflags +faststart',
  });
  const asset = await uploadAsset(studio, clip, 'Ridge.mp4');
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
  await page.reload();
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
  await getButton(page, 'Play').tap();
  await player.expectFrame(29);

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await studio.admin.get(`/assets/${asset.id}`)).status)
    .toBe('approved');
  expect(
    (await studio.admin.get(`/assets/${asset.id}/comments`)).items,
  ).toMatchObject([{ text: 'Flare on the ridge', frame: 4 }]);
});

test('offline, a kept version plays in place of a newer one that has not downloaded', async ({
  openApp,
  studio,
}) => {
  const asset = await uploadAsset(
    studio,
    await createNumberedClip(),
    'Ridge.mp4',
  );
  const page = await openBrowser(openApp, studio);
  await keepAndShowStorage(page, 'Ridge.mp4');
  await holdRequests(page, '**/media/**');
  await uploadFile(studio.admin, asset.folderId, await createStill(), {
    assetId: asset.id,
  });
  await expect(page.getByText('1 still to download')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByText("You're offline.").filter({ visible: true }).waitFor();

  await getButton(page, /^Ridge\.mp4/).tap();
  await (await controlPlayer(page)).waitForSource(/^blob:/);
  await expect(page.getByText(/^You're viewing v1/)).toBeVisible();
});

test('offline, a kept clip plays although its rebuilt preview has not downloaded', async ({
  openApp,
  studio,
}) => {
  const { id: assetId, projectId } = await uploadAsset(
    studio,
    await createNumberedClip(),
    'Ridge.mp4',
  );
  const page = await openBrowser(openApp, studio);
  await keepAndShowStorage(page, 'Ridge.mp4');
  await holdRequests(page, '**/media/**');
  await studio.admin.post(`/projects/${projectId}/preview-rebuilds`, {
    targets: [{ assetId }],
  });
  await expect(page.getByText('1 still to download')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByText("You're offline.").filter({ visible: true }).waitFor();

  await getButton(page, /^Ridge\.mp4/).tap();
  const player = await controlPlayer(page);
  await player.waitForSource(/^blob:/);
  await player.showFrameNumbers();
  await page.keyboard.press('ArrowRight');
  await player.expectFrame(1);
});

test('Remove all, and signing out, each free the space of kept media', async ({
  openApp,
  studio,
}) => {
  await uploadAsset(studio, await createStill());
  const page = await openBrowser(openApp, studio);
  await keepAndShowStorage(page, 'Still.jpg');
  await expect(page.getByText('used by 1 asset on this device')).toBeVisible();
  await getButton(page, 'Remove all').tap();
  await expect(getHeading(page, /^Free [\d.]+ kB\?$/)).toBeVisible();
  await getButton(page, 'Remove offline copies').tap();
  await expect(getHeading(page, 'Nothing kept offline')).toBeVisible();
  await expect.poll(() => countStoredMedia(page)).toBe(0);

  await getButton(page, 'Go to projects').tap();
  await keepAndShowStorage(page, 'Still.jpg');
  expect(await countStoredMedia(page)).toBeGreaterThan(0);
  await getButton(page, 'Back').tap();
  await getButton(page, 'Sign out').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .tap();
  await expect.poll(() => countStoredMedia(page)).toBe(0);
});

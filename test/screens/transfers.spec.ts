import { appendFile, copyFile, readFile } from 'node:fs/promises';
import { getClipPath } from '../../dev/demo/media/clips';
import { renderStill } from '../../dev/demo/media/renderStill';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import {
  closeSheet,
  getButton,
  openBrowser,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import {
  getTransferRows,
  getUploadBar,
  holdRequests,
  uploadFromBrowser,
} from '../e2e/support/transferSteps';
import { captureScreen } from './captureScreen';

const CLIP_NAMES = [
  'lake-wide',
  'dusk-pan',
  'glacier-drone',
  'golden-hour',
  'night-sky',
] as const;

async function throttleNetwork(page, conditions) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
    ...conditions,
  });
}

async function createStillFile(name: string, seed: number) {
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await renderStill(seed)),
  };
}

test('upload queue', async ({ openApp, studio }, testInfo) => {
  await captureScreen(
    await openApp(studio.member, '/app/uploads'),
    'uploads-empty',
  );

  const page = await openBrowser(openApp, studio);
  await uploadFromBrowser(page, await createStillFile('Forest edge.jpg', 3));
  await expect(getUploadBar(page)).toContainText('1 file uploaded');
  await page.route(
    '**/complete',
    route => route.continue({ postData: '{"checksum":"0"}' }),
    { times: 1 },
  );
  await uploadFromBrowser(page, await createStillFile('IMG_2071.jpg', 1));
  await expect(getUploadBar(page)).toContainText('1 upload failed');
  await captureScreen(page, 'upload-bar-failed');
  await getButton(page, 'Actions for Forest edge.jpg').tap();
  await getButton(page, 'Keep offline').tap();
  await waitForSheetToClose(page);
  await captureScreen(page, 'upload-bar-toast');

  const paths = [];
  for (const [index, clipName] of CLIP_NAMES.entries()) {
    paths.push(testInfo.outputPath(`A001_C00${index + 4}.mp4`));
    await copyFile(getClipPath(clipName), paths[index]);
    await appendFile(paths[index], Buffer.alloc((index + 1) * 14e6));
  }
  await throttleNetwork(page, { uploadThroughput: 800_000 });
  await uploadFromBrowser(page, paths);
  await expect(getUploadBar(page)).toContainText('left');
  await captureScreen(page, 'upload-bar');
  await getUploadBar(page).tap();
  await expect(getTransferRows(page).locator('img')).toHaveCount(7);
  await captureScreen(page, 'uploads');
  await getButton(page, 'More').tap();
  await captureScreen(page, 'uploads-menu');
  await getButton(page, 'Cancel all').tap();
  await expect(getButton(page, 'Keep in queue')).toBeVisible();
  await captureScreen(page, 'uploads-cancel-all');
  await closeSheet(page);

  await page.reload();
  await expect(
    getTransferRows(page, 'Needs the file again').first(),
  ).toBeVisible();
  await captureScreen(page, 'uploads-after-reload');
});

test('upload queue offline', async ({ openApp, studio }) => {
  const page = await openBrowser(openApp, studio);
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Upload media').tap();
  await captureScreen(page, 'upload-bar-waiting');
  await (await chooserEvent).element().dispatchEvent('cancel');

  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(
      new File(
        ['text'],
        'Call sheet for day 2, with the weather cover and a very long name.pdf',
      ),
    );
    return transfer;
  });
  await page
    .getByTestId('file-drop-zone')
    .dispatchEvent('dragover', { dataTransfer });
  await captureScreen(page, 'upload-drop');
  await page.context().setOffline(true);
  await page
    .getByTestId('file-drop-zone')
    .dispatchEvent('drop', { dataTransfer });
  await captureScreen(page, 'upload-bar-paused');
  await getUploadBar(page).tap();
  await captureScreen(page, 'uploads-paused');
});

test('export and offline storage', async ({ openApp, studio }) => {
  const { admin, project } = studio;
  await captureScreen(
    await openApp(studio.member, '/app/account/offline'),
    'offline-storage-empty',
  );
  const sources = {
    'Lake wide.jpg': await renderStill(0),
    'Dusk pan.jpg': await renderStill(1),
    'Forest edge.jpg': await renderStill(2),
    'Glacier drone.mp4': await readFile(getClipPath('glacier-drone')),
  };
  for (const [name, bytes] of Object.entries(sources)) {
    await waitForProcessing(
      admin,
      await uploadFile(admin, project.rootFolderId, bytes, { name }),
    );
  }
  const page = await openBrowser(openApp, studio);
  const runAction = async (name: string, action: string) => {
    await getButton(page, `Actions for ${name}`).tap();
    await getButton(page, action).tap();
  };

  await throttleNetwork(page, { downloadThroughput: 10_000 });
  await page.route('**/downloads/*', route => route.abort(), { times: 1 });
  await runAction('Glacier drone.mp4', 'Export');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'export-error');
  await getButton(page, 'Retry').tap();
  await captureScreen(page, 'export-progress');
  await getButton(page, 'Cancel').tap();
  await waitForSheetToClose(page);

  const offlinePage = await openBrowser(openApp, studio, {
    user: studio.reviewer,
  });
  await holdRequests(offlinePage, '**/media/**/*.mp4');
  for (const name of Object.keys(sources)) {
    await getButton(offlinePage, `Actions for ${name}`).tap();
    if (name === 'Forest edge.jpg') {
      await offlinePage.route(
        '**/media/**',
        route => route.fulfill({ status: 500 }),
        { times: 1 },
      );
    }
    await getButton(offlinePage, 'Keep offline').tap();
    await waitForSheetToClose(offlinePage);
  }
  await offlinePage.getByRole('tab', { name: 'Account' }).tap();
  await getButton(offlinePage, /^Offline storage/).tap();
  await expect(getTransferRows(offlinePage)).toHaveCount(4);
  await captureScreen(offlinePage, 'offline-storage');
  await getButton(offlinePage, 'Remove all').tap();
  await captureScreen(offlinePage, 'offline-storage-remove-all');
});

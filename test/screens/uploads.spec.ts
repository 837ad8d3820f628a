import { appendFile, copyFile, readFile } from 'node:fs/promises';
import { getClipPath } from '../../dev/demo/media/clips';
import { renderStill } from '../../dev/demo/media/renderStill';
import {
  getButton,
  openBrowser,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { chooseItemAction } from '../e2e/support/folderSteps';
import {
  chooseFiles,
  getTransferRows,
  getUploadBar,
  holdRequests,
  uploadFromBrowser,
} from '../e2e/support/transferSteps';
import { createItemClient } from '../support/itemSteps';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
  captureTransientState,
} from './support/captureScreen';
import { openWithStandIn } from './support/standInSteps';
import { throttleNetwork } from './support/throttleNetwork';

const CLIP_NAMES = [
  'lake-wide',
  'dusk-pan',
  'glacier-drone',
  'golden-hour',
  'night-sky',
] as const;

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
  await captureTransientState(page, 'upload-bar-toast', async () => {
    await chooseItemAction(page, 'Forest edge.jpg', 'Export');
    await waitForSheetToClose(page);
    await expect(page.getByText(/^Saved Forest edge/)).toBeVisible();
  });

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
  await captureOpenSheet(page, 'uploads-cancel-all');

  await page.reload();
  await expect(
    getTransferRows(page, 'Needs the file again').first(),
  ).toBeVisible();
  await captureScreen(page, 'uploads-after-reload');
});

test('an incomplete file', async ({ openApp, studio }) => {
  const page = await openBrowser(openApp, studio);
  const clip = await readFile(getClipPath('lake-wide'));
  await uploadFromBrowser(page, {
    name: 'Lake wide.mp4',
    mimeType: 'video/mp4',
    buffer: clip.subarray(0, clip.length / 2),
  });
  await expect(getUploadBar(page)).toContainText("couldn't be previewed");
  await captureScreen(page, 'upload-incomplete');
  await page.goto('/app/uploads');
  await expect(getTransferRows(page, 'is incomplete')).toBeVisible();
  await captureScreen(page, 'uploads-incomplete');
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

test("a phone's denied permissions", async ({ openApp, studio }) => {
  const page = await openWithStandIn(
    openApp,
    'deniedPickers',
    studio.admin,
    `/app/projects/${studio.project.id}`,
  );
  await captureSheet(page, 'Upload media', 'permission-library');
  await getButton(page, 'Add').tap();
  await captureSheet(page, 'Take a photo', 'permission-camera');
});

test('clearing the only copy of a photo', async ({ openApp, studio }) => {
  const page = await openWithStandIn(
    openApp,
    'camera',
    studio.admin,
    `/app/projects/${studio.project.id}`,
  );
  await holdRequests(page, '**/chunks/*');
  await getButton(page, 'Add').tap();
  await chooseFiles(
    page,
    'Take a photo',
    await createStillFile('IMG_2072.jpg', 2),
  );
  await getUploadBar(page).tap();
  await getButton(page, /^Cancel /).tap();
  await captureScreen(page, 'uploads-cancelled');
  await captureSheet(page, /^Clear /, 'uploads-clear-only-copy');
});

test('a queue that is still being read', async ({ openApp, studio }) => {
  const page = await openWithStandIn(
    openApp,
    'stalledRecordStore',
    studio.member,
    '/app/uploads',
  );
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'uploads-loading');
});

test('an upload whose folder was deleted', async ({ openApp, studio }) => {
  const client = createItemClient(studio);
  const folder = await client.createFolder('Day 1');
  const page = await openBrowser(openApp, studio, { folderId: folder.id });
  await page.route('**/complete', async route => {
    await client.delete([folder]);
    await route.continue();
  });
  await uploadFromBrowser(page, await createStillFile('IMG_2071.jpg', 1));
  await expect(getUploadBar(page)).toContainText('1 upload failed');
  await getUploadBar(page).tap();
  await captureScreen(page, 'uploads-folder-deleted');
});

import { readFile } from 'node:fs/promises';
import { getClipPath } from '../../dev/demo/media/clips';
import { renderStill } from '../../dev/demo/media/renderStill';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import { uploadAsset } from '../e2e/player/playerPage';
import {
  getButton,
  openBrowser,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { chooseItemAction } from '../e2e/support/folderSteps';
import { getTransferRows, holdRequests } from '../e2e/support/transferSteps';
import { captureScreen } from './support/captureScreen';
import { openWithStandIn } from './support/standInSteps';
import { throttleNetwork } from './support/throttleNetwork';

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

  const folder = await admin.post('/folders', {
    parentId: project.rootFolderId,
    name: 'Deliverables',
  });
  await uploadFile(admin, folder.id, await renderStill(3), {
    name: 'Poster.jpg',
  });
  const offlinePage = await openBrowser(openApp, studio, {
    user: studio.reviewer,
  });
  await holdRequests(offlinePage, '**/media/**/*.mp4');
  await chooseItemAction(offlinePage, folder.name, 'Keep offline');
  await waitForSheetToClose(offlinePage);
  await expect(offlinePage.getByLabel('Kept offline')).toBeVisible();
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
  await captureScreen(offlinePage, 'offline-marks');
  await offlinePage.getByRole('tab', { name: 'Account' }).tap();
  await getButton(offlinePage, /^Offline storage/).tap();
  await expect(getTransferRows(offlinePage)).toHaveCount(6);
  await captureScreen(offlinePage, 'offline-storage');
  await getButton(offlinePage, 'Remove all').tap();
  await captureScreen(offlinePage, 'offline-storage-remove-all');
});

test('an export on a phone that can save and share', async ({
  openApp,
  studio,
}) => {
  await uploadAsset(studio, await renderStill(0), 'Lake wide.jpg');
  const page = await openWithStandIn(
    openApp,
    'shareSheet',
    studio.admin,
    `/app/projects/${studio.project.id}`,
  );
  const releaseRequests = await holdRequests(page, '**/download-link*');
  await chooseItemAction(page, 'Lake wide.jpg', 'Export');
  await expect(page.getByText('Preparing')).toBeVisible();
  await captureScreen(page, 'export-preparing');
  releaseRequests();
  await expect(getButton(page, 'Save to Downloads')).toBeVisible();
  await captureScreen(page, 'export-choice');
});

test('offline storage that is still being read', async ({
  openApp,
  studio,
}) => {
  const page = await openWithStandIn(
    openApp,
    'stalledRecordStore',
    studio.member,
    '/app/account/offline',
  );
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'offline-storage-loading');
});

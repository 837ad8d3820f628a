import { randomUUID } from 'node:crypto';
import {
  closeSheet,
  getButton,
  getCheckbox,
  getHeading,
  openBrowser,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { uploadFromBrowser } from '../e2e/support/transferSteps';
import { createItemClient } from '../support/itemSteps';
import { createFolder, seedFolder } from '../support/seedFolder';
import { captureScreen } from './support/captureScreen';
import { holdSecondChangesPage } from './support/holdSecondChangesPage';

test('browser: states', async ({ studio, openApp }) => {
  const page = await openApp(studio.admin);
  const changesUrl = /\/changes\?/;
  await page.route(changesUrl, () => {});
  await page.getByText('Alpine spot').tap();
  await captureScreen(page, 'browser-state-loading');

  await page.route(changesUrl, route => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'browser-state-offline');

  const json = {
    code: 'internal',
    message: 'Something went wrong. Try again.',
  };
  await page.route(changesUrl, route => route.fulfill({ status: 500, json }));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'browser-state-failed');

  await page.unroute(changesUrl);
  await page.reload();
  await expect(getHeading(page, 'No media yet')).toBeVisible();
  await captureScreen(page, 'browser-state-empty');

  await seedFolder(studio, [
    { name: 'Dusk pan.mov' },
    { name: 'Lake wide.mov' },
  ]);
  await getButton(page, 'Filter').tap();
  await getCheckbox(page, 'Audio').tap();
  await closeSheet(page);
  await captureScreen(page, 'browser-state-no-matches');
});

test('browser: empty, missing and partly loaded folders', async ({
  studio,
  openApp,
}) => {
  const folder = await createFolder(studio, 'Selects');
  const page = await openBrowser(openApp, studio, {
    user: studio.reviewer,
    folderId: folder.id,
  });
  await expect(getHeading(page, 'This folder is empty')).toBeVisible();
  await captureScreen(page, 'browser-state-empty-read-only');

  await createItemClient(studio).delete([folder]);
  await expect(getHeading(page, 'This folder is gone')).toBeVisible();
  await captureScreen(page, 'browser-state-missing-folder');

  await page.goto(`/app/projects/${randomUUID()}`);
  await expect(getButton(page, 'Go to Projects')).toBeVisible();
  await captureScreen(page, 'browser-state-missing-project');

  await seedFolder(studio, [{ name: 'Dusk pan.mov' }]);
  const adminPage = await openApp(studio.admin, '/health');
  const failSecondPage = await holdSecondChangesPage(adminPage);
  await adminPage.goto(`/app/projects/${studio.project.id}`);
  failSecondPage();
  await expect(getButton(adminPage, /^Some items couldn't/)).toBeVisible();
  await captureScreen(adminPage, 'browser-state-partial');

  await uploadFromBrowser(adminPage, {
    name: 'Notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Notes'),
  });
  await expect(getButton(adminPage, 'Upload as new files')).toBeVisible();
  await captureScreen(adminPage, 'browser-state-partial-upload');
});

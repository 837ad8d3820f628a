import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import {
  getButton,
  selectTiles,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { holdRequests, uploadFromBrowser } from '../support/transferSteps';

test('actions on all of a folder wait until it has loaded', async ({
  studio,
  openApp,
}) => {
  const selects = await createFolder(studio, 'Selects');
  await seedFolder(studio, buildTakes(3), selects.id);
  await seedFolder(studio, buildTakes(2000));
  const page = await openApp(studio.admin);
  const releaseProject = await holdRequests(
    page,
    '**/changes?cursor=*&limit=2000',
  );
  const releaseFolder = await holdRequests(
    page,
    '**/changes?*folderLimit=2000',
  );
  await page.getByText('Alpine spot').tap();

  await test.step('the first screen is in its final order, and Select all is off', async () => {
    await selectTiles(page, 'Take 1', 'Take 2');
    await expect(getButton(page, 'Select all')).toBeDisabled();
    await getButton(page, 'Cancel').tap();
  });

  await test.step('an upload finds the name of an asset that had not loaded', async () => {
    await uploadFromBrowser(page, {
      name: 'Take 2000',
      mimeType: 'text/plain',
      buffer: Buffer.from('Recut'),
    });
    await expect(getButton(page, 'Upload as new files')).toBeVisible();
    releaseFolder();
    await expect(page.getByText('This name is already here')).toBeVisible();
    await expect(getButton(page, 'Upload as new files')).toBeHidden();
    await getButton(page, 'Cancel').tap();
    await waitForSheetToClose(page);
  });

  await test.step('Share takes the assets that had not loaded', async () => {
    await getButton(page, 'Actions for Selects').tap();
    await getButton(page, 'Share').tap();
    await expect(page.getByText('Still loading')).toBeVisible();
    releaseProject();
    await expect(page.getByText('Assets · 3')).toBeVisible();
  });
});

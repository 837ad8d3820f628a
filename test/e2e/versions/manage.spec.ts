import { readFile } from 'node:fs/promises';
import { postComment } from '../../support/comments';
import { parseCsv } from '../../support/readNotes';
import { seedAsset } from '../../support/studio';
import { seedVersion } from '../../support/versions';
import { getPlayerPath } from '../player/playerPage';
import {
  expectTiles,
  getButton,
  getHeading,
  openBrowser,
  selectTiles,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { chooseFiles, uploadFromBrowser } from '../support/transferSteps';

function createFile(name: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(name) };
}

test('a batch with taken names asks once: Cancel, New version or Keep both', async ({
  openApp,
  studio,
}) => {
  await seedAsset(studio, { name: 'Brief.txt' });
  await seedAsset(studio, { name: 'Script.txt' });
  const page = await openBrowser(openApp, studio);
  const listAssets = async () => {
    const { assets } = await studio.admin.get(
      `/projects/${studio.project.id}/changes`,
    );
    return assets.map(asset => `${asset.name} v${asset.versionNumber}`).sort();
  };
  const batch = ['Brief.txt', 'SCRIPT.txt', 'Terms.txt'].map(createFile);

  await uploadFromBrowser(page, batch);
  await expect(getHeading(page, '2 names are already here')).toBeVisible();
  await getButton(page, 'Cancel').tap();
  await waitForSheetToClose(page);

  await uploadFromBrowser(page, batch);
  await getButton(page, 'New version').tap();
  await expect
    .poll(listAssets)
    .toEqual(['Brief.txt v2', 'Script.txt v2', 'Terms.txt v1']);

  await uploadFromBrowser(page, createFile('Brief.txt'));
  await getButton(page, 'Keep both').tap();
  await expect
    .poll(listAssets)
    .toEqual([
      'Brief (2).txt v1',
      'Brief.txt v2',
      'Script.txt v2',
      'Terms.txt v1',
    ]);
});

test('the row menu uploads a new version, which the tile shows', async ({
  openApp,
  studio,
}) => {
  await seedAsset(studio, { name: 'Brief.txt' });
  const page = await openBrowser(openApp, studio);

  await getButton(page, 'Actions for Brief.txt').tap();
  await getButton(page, 'Upload new version').tap();
  await chooseFiles(page, 'Choose from Files', createFile('Final.txt'));

  await expect(page.getByText('v2', { exact: true })).toBeVisible();
  await expectTiles(page, ['Brief.txt']);
});

test('Undo brings back a removed version with its comments', async ({
  openApp,
  studio,
}) => {
  const asset = await seedVersion(studio, await seedAsset(studio));
  await postComment(studio.admin, asset, { text: 'Only on v2' });
  const page = await openApp(studio.admin, getPlayerPath(asset));

  await getButton(page, 'Versions, showing v2').tap();
  await getButton(page, 'Remove v2').tap();
  await expect(page.getByText('Removed v2')).toBeVisible();
  await expect(page.getByText('Only on v2')).toBeHidden();

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Versions, showing v2')).toBeVisible();
  await expect(page.getByText('Only on v2')).toBeVisible();
});

test('a folder or a selection exports one CSV', async ({ openApp, studio }) => {
  for (const name of ['A.mp4', 'B.mp4']) {
    await postComment(studio.admin, await seedAsset(studio, { name }), {
      text: `On ${name}`,
    });
  }
  const page = await openBrowser(openApp, studio);
  const downloadTexts = async () => {
    const download = page.waitForEvent('download');
    await getButton(page, 'All notes').tap();
    const content = await readFile(await (await download).path());
    await waitForSheetToClose(page);
    return parseCsv(content).map(row => row.Text);
  };

  await getButton(page, 'More').tap();
  await getButton(page, 'Export notes').tap();
  expect(await downloadTexts()).toEqual(['On A.mp4', 'On B.mp4']);

  await selectTiles(page, 'B.mp4');
  await getButton(page, 'More').tap();
  await getButton(page, 'Export notes').tap();
  expect(await downloadTexts()).toEqual(['On B.mp4']);
});

import { readFile } from 'node:fs/promises';
import { parseCsv } from '../../support/readNotes';
import { seedFields } from '../../support/seedFields';
import { createFolder, seedFolder } from '../../support/seedFolder';
import {
  closeSheet,
  expectTiles,
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  openBrowser,
  selectTiles,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

async function tapInTurn(page, ...names) {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}

test("a selection's field and tag edits apply unless undone, as its CSV then shows", async ({
  studio,
  openApp,
}) => {
  await seedFields(studio);
  const [, secondId] = await seedFolder(
    studio,
    ['A', 'B', 'C'].map(name => ({ name, tags: ['hero'] })),
  );
  const page = await openBrowser(openApp, studio);
  await selectTiles(page, 'A', 'C');
  await tapInTurn(page, 'More', 'Set field', /^Camera/);
  await getRadio(page, 'Drone').tap();
  await expect(page.getByText('Set Camera to Drone')).toBeVisible();
  await getButton(page, 'Tag').tap();
  await getCheckbox(page, 'hero').tap();
  await getButton(page, 'Done').tap();
  await expect(page.getByText('Removed #hero')).toBeVisible();

  await tapInTurn(page, 'Select all', 'More', 'Set field', /^Camera/);
  await getRadio(page, 'B cam').tap();
  await page
    .getByRole('status')
    .filter({ hasText: 'Set Camera to B cam' })
    .getByRole('button', { name: 'Undo' })
    .tap();
  await expect
    .poll(async () => (await studio.admin.get(`/assets/${secondId}`)).custom)
    .toEqual({});

  const download = page.waitForEvent('download');
  await tapInTurn(
    page,
    'Cancel',
    'More',
    'Export CSV or timeline',
    /^Spreadsheet/,
  );
  expect(parseCsv(await readFile(await (await download).path()))).toMatchObject(
    [
      { Name: 'A', Camera: 'Drone', Tags: '' },
      { Name: 'B', Camera: '', Tags: 'hero' },
      { Name: 'C', Camera: 'Drone', Tags: '' },
    ],
  );
});

test('a rename by pattern previews a taken name, reports it, and is undone', async ({
  studio,
  openApp,
}) => {
  const names = ['A.mp4', 'B.mp4', 'Take 02.mp4'];
  await seedFolder(
    studio,
    names.map(name => ({ name })),
  );
  const page = await openBrowser(openApp, studio);
  await selectTiles(page, 'A.mp4', 'B.mp4');
  await tapInTurn(page, 'More', 'Rename by pattern');
  await page.getByRole('textbox', { name: 'New name' }).fill('Take {Number}');
  await expect(page.getByText('That name is taken. Stays B.mp4')).toBeVisible();
  await getButton(page, 'Rename 1 of 2').tap();
  await expect(getHeading(page, '1 of 2 done')).toBeVisible();
  await expectTiles(page, ['B.mp4', 'Take 01.mp4', 'Take 02.mp4']);

  await getButton(page, 'Undo').tap();
  await expectTiles(page, names);
});

test('previews tell equal names apart by their folders', async ({
  studio,
  openApp,
}) => {
  for (const name of ['A cam', 'B cam']) {
    const { id } = await createFolder(studio, name);
    await seedFolder(studio, [{ name: 'C0001.mp4' }], id);
  }
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Filter').tap();
  await page.getByRole('switch', { name: 'Include subfolders' }).tap();
  await closeSheet(page);
  await tapInTurn(page, 'More', 'Select', 'Select all');

  await tapInTurn(page, 'More', 'Rename by pattern');
  await expect(page.getByText('B cam · Was C0001.mp4')).toBeVisible();
  await closeSheet(page);

  await getButton(page, /^Stack/).tap();
  await expect(page.getByText(/^Oldest · [AB] cam$/)).toBeVisible();
  await getButton(page, 'Stack 2 files').tap();
  await expectTiles(page, ['C0001.mp4']);
});

import { readFile } from 'node:fs/promises';
import { parseCsv } from '../../support/readNotes';
import { createFolder, seedFolder } from '../../support/seedFolder';
import {
  expectTiles,
  getButton,
  getHeading,
  getList,
  getRadio,
  openBrowser,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { blockApi, restartApp } from '../support/reviewSteps';

test('five-star takes of several folders become a collection', async ({
  studio,
  openApp,
}) => {
  const day = await createFolder(studio, 'Day 1');
  const camera = await createFolder(studio, 'A cam', day.id);
  await seedFolder(studio, [{ name: 'Ridge', rating: 5 }], day.id);
  await seedFolder(
    studio,
    [{ name: 'Dusk', rating: 5 }, { name: 'Lake' }],
    camera.id,
  );
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Filter').tap();
  await page.getByRole('switch', { name: 'Include subfolders' }).tap();
  await getRadio(page, '5 stars').tap();
  await getButton(page, 'Save as collection').tap();
  await page.getByLabel('Name', { exact: true }).fill('Circled takes');
  await getButton(page, 'Save').tap();
  await expect(getHeading(page, 'Circled takes')).toBeVisible();

  await test.step('its menu exports the takes in their order', async () => {
    const download = page.waitForEvent('download');
    for (const name of ['More', 'Export CSV or timeline', /^Spreadsheet/]) {
      await getButton(page, name).tap();
    }
    const file = await download;
    expect(file.suggestedFilename()).toBe('Circled takes.csv');
    expect(parseCsv(await readFile(await file.path()))).toMatchObject([
      { Name: 'Dusk', Folder: 'Day 1/A cam' },
      { Name: 'Ridge', Folder: 'Day 1' },
    ]);
  });

  await test.step('it opens after a restart with no network', async () => {
    await blockApi(page);
    await restartApp(page);
    await expect(getHeading(page, 'Circled takes')).toBeVisible();
    await expectTiles(page, ['Dusk', 'Ridge']);
    await expect(getList(page).getByText('Day 1 / A cam')).toBeVisible();
  });
});

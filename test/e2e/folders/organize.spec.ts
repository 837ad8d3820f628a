import { readFile } from 'node:fs/promises';
import {
  createItemClient,
  listLivePaths,
  seedStoredAssets,
} from '../../support/itemSteps';
import { readZip } from '../../support/readZip';
import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import {
  expectTiles,
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  openBrowser,
  selectTiles,
  waitForSheetToClose,
} from '../support/browserSteps';
import { chooseItemAction, submitName } from '../support/folderSteps';
import { expect, test } from '../support/fixtures';
import { loseNextReply } from '../support/reviewSteps';

test('creating and renaming a folder show name errors inline', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, buildTakes(1));
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Add').tap();
  await getButton(page, 'New folder').tap();
  await submitName(page, 'a/b');
  await expect(page.getByRole('alert')).toHaveText('Names can\'t contain "/".');
  await submitName(page, ' Selects ');
  await expectTiles(page, ['Selects', 'Take 1']);

  await chooseItemAction(page, 'Selects', 'Rename');
  await submitName(page, 'take 1');
  await expect(page.getByRole('alert')).toContainText('already an item named');
  await submitName(page, 'Best');
  await expectTiles(page, ['Best', 'Take 1']);
});

test('a selection moves into a folder that is created in the picker', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, buildTakes(3));
  const page = await openBrowser(openApp, studio);
  await selectTiles(page, 'Take 1', 'Take 2');
  await getButton(page, 'Move').tap();
  await expect(getButton(page, 'Move here')).toBeDisabled();
  await getButton(page, 'New folder').tap();
  await submitName(page, 'Selects');
  await expect(getRadio(page, 'Selects')).toBeChecked();
  await getButton(page, 'Move here').tap();

  await expect(page.getByText('Moved 2 items to Selects')).toBeVisible();
  await expectTiles(page, ['Selects', 'Take 3']);
});

test('a name conflict offers Cancel and Keep both', async ({
  studio,
  openApp,
}) => {
  const folder = await createFolder(studio, 'A');
  await seedFolder(studio, [
    { name: 'Cut.mov' },
    { name: 'Cut.mov', folderId: folder.id },
  ]);
  const page = await openBrowser(openApp, studio);
  const moveAndAnswer = async answer => {
    await chooseItemAction(page, 'Cut.mov', 'Move');
    await getRadio(page, 'A').tap();
    await getButton(page, 'Move here').tap();
    await getButton(page, answer).tap();
    await waitForSheetToClose(page);
  };

  await moveAndAnswer('Cancel');
  expect(await listLivePaths(studio)).toEqual(['A/', 'A/Cut.mov', 'Cut.mov']);
  await moveAndAnswer('Keep both');
  await expectTiles(page, ['A']);
  expect(await listLivePaths(studio)).toEqual([
    'A/',
    'A/Cut (2).mov',
    'A/Cut.mov',
  ]);
});

test('an asset is copied to a folder of another project', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, buildTakes(1));
  const project = await studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Showreel',
  });
  // The device has a cached copy of the other project, from before the folder was created.
  const page = await openBrowser(openApp, { ...studio, project });
  await page.goto(`/app/projects/${studio.project.id}`);
  await createFolder({ ...studio, project }, 'Nature');
  await chooseItemAction(page, 'Take 1', 'Copy');
  await getButton(page, 'Expand Showreel').tap();
  await getRadio(page, 'Nature').tap();
  await getButton(page, 'Copy here').tap();

  await expect(page.getByText('Copied "Take 1" to Nature')).toBeVisible();
  expect(await listLivePaths({ ...studio, project })).toEqual([
    'Nature/',
    'Nature/Take 1',
  ]);
});

test('the Trash shows deletions live, and restores one, a selection or all', async ({
  studio,
  openApp,
}) => {
  const folder = await createFolder(studio, 'Day 1');
  const assetIds = await seedFolder(studio, buildTakes(4));
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'More').tap();
  await getButton(page, 'Trash').tap();
  await expect(getHeading(page, 'Trash is empty')).toBeVisible();

  await createItemClient(studio).delete([
    folder,
    ...assetIds.map(id => ({ id })),
  ]);
  await getButton(page, 'Restore Day 1').tap();
  await expect(getButton(page, 'Restore Day 1')).toBeHidden();

  await getButton(page, 'Select').tap();
  await getCheckbox(page, 'Take 1').tap();
  await getCheckbox(page, 'Take 3').tap();
  await getButton(page, 'Restore').tap();
  await expect(page.getByText('Restored 2 items')).toBeVisible();
  expect(await listLivePaths(studio)).toEqual(['Day 1/', 'Take 1', 'Take 3']);

  await getButton(page, 'Restore all').tap();
  await getButton(page, 'Restore').tap();
  await getButton(page, 'Back to project').tap();
  await expectTiles(page, ['Day 1', 'Take 1', 'Take 2', 'Take 3', 'Take 4']);
});

test('a folder exports as a ZIP, and one asset as its original', async ({
  studio,
  openApp,
}) => {
  const folder = await createFolder(studio, 'Day 1');
  await seedStoredAssets(studio, 2, folder.id);
  await seedStoredAssets(studio, 1);
  const page = await openBrowser(openApp, studio);
  const exportItem = async name =>
    (
      await Promise.all([
        page.waitForEvent('download'),
        chooseItemAction(page, name, 'Export'),
      ])
    )[0];

  const archive = await exportItem('Day 1');
  expect(archive.suggestedFilename()).toBe('Day 1.zip');
  expect(await readZip(await readFile(await archive.path()))).toEqual({
    'Day 1/': '',
    'Day 1/Take 1.mp4': 'x',
    'Day 1/Take 2.mp4': 'x',
  });
  expect((await exportItem('Take 1')).suggestedFilename()).toBe('Take 1.mp4');
});

test('a bulk tag change shows mixed tags and suggestions, and can be undone', async ({
  studio,
  openApp,
}) => {
  const assetIds = await seedFolder(studio, [
    { name: 'A', tags: ['hero', 'old'] },
    { name: 'B', tags: ['old'] },
    { name: 'C', tags: ['aerial'] },
  ]);
  const listServerTags = () =>
    Promise.all(
      assetIds.map(async id =>
        (await studio.admin.get(`/assets/${id}`)).tags.sort().join(),
      ),
    );
  const page = await openBrowser(openApp, studio);
  await selectTiles(page, 'A', 'B');
  await getButton(page, 'Tag').tap();
  await expect(page.getByText('On 1 of 2')).toBeVisible();
  await getCheckbox(page, 'old').tap();
  await getCheckbox(page, 'aerial').tap();
  await page.getByLabel('Find or add a tag').fill('new');
  await getButton(page, 'Done').tap();

  await expect(
    page.getByText('Added #aerial #new · Removed #old'),
  ).toBeVisible();
  await expect
    .poll(listServerTags)
    .toEqual(['aerial,hero,new', 'aerial,new', 'aerial']);
  await getButton(page, 'Undo').tap();
  await expect.poll(listServerTags).toEqual(['hero,old', 'old', 'aerial']);
});

test('offline, deleting says that it needs a connection, while a Rating is queued', async ({
  studio,
  openApp,
}) => {
  const [assetId] = await seedFolder(studio, buildTakes(2));
  const page = await openBrowser(openApp, studio);
  await page.context().setOffline(true);
  await expect(
    page.getByText("You're offline.").filter({ visible: true }),
  ).toBeVisible();
  await selectTiles(page, 'Take 1', 'Take 2');
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('Deleting needs a connection.')).toBeVisible();

  await getButton(page, 'Rating').tap();
  await getRadio(page, '3 stars').tap();
  await expect(page.getByText('Rated 3 stars')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => studio.admin.get(`/assets/${assetId}`))
    .toMatchObject({ rating: 3 });
});

test('a delete whose reply is lost is reported as unconfirmed', async ({
  openApp,
  studio,
}) => {
  await seedFolder(studio, [{ name: 'Take 1' }]);
  const page = await openBrowser(openApp, studio);
  await loseNextReply(page, '**/items/delete');
  await chooseItemAction(page, 'Take 1', 'Delete');
  await expect(getHeading(page, '0 of 1 confirmed')).toBeVisible();
});

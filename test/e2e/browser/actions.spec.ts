import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import {
  expectTiles,
  getButton,
  getCheckbox,
  getHeading,
  getList,
  getRadio,
  openBrowser,
  selectTiles,
  waitForSheetToClose,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 8: a folder cannot be moved into its own subfolder', async ({
  studio,
  openApp,
}) => {
  const folderA = await createFolder(studio, 'A');
  await createFolder(studio, 'B', folderA.id);
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Actions for A').tap();
  await getButton(page, 'Move').tap();
  await expect(getRadio(page, 'B')).toBeDisabled();
  await expect(getRadio(page, 'A')).toBeDisabled();
  await expect(getRadio(page, 'Alpine spot')).toBeEnabled();
});

test('acceptance 9: Undo restores a bulk delete', async ({
  studio,
  openApp,
}) => {
  const assetIds = await seedFolder(studio, buildTakes(3));
  const page = await openBrowser(openApp, studio);
  await selectTiles(page, 'Take 1');
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Delete').tap();
  await expect(getHeading(page, 'No media yet')).toBeVisible();

  await getButton(page, 'Undo').tap();
  await expectTiles(page, ['Take 1', 'Take 2', 'Take 3']);
  for (const assetId of assetIds) {
    expect((await studio.admin.get(`/assets/${assetId}`)).deleted).toBe(false);
  }
});

test('a partly refused bulk delete leaves the refused item selected, and its Undo shows the rest', async ({
  studio,
  openApp,
}) => {
  const { member } = studio;
  await seedFolder(studio, [
    { name: 'Mine 1', uploaderId: member.id },
    { name: 'Mine 2', uploaderId: member.id },
    { name: 'Theirs' },
    { name: 'Unselected' },
  ]);
  const page = await openBrowser(openApp, studio, { user: member });
  await selectTiles(page, 'Mine 1', 'Mine 2', 'Theirs');
  await getButton(page, 'Delete').tap();
  await expect(getHeading(page, '2 of 3 done')).toBeVisible();
  await expectTiles(page, ['Theirs', 'Unselected']);

  await getButton(page, 'Undo').tap();
  await expectTiles(page, ['Mine 1', 'Mine 2', 'Theirs', 'Unselected']);
  await expect(getCheckbox(page, 'Theirs')).toBeChecked();
  await expect(getHeading(page, '1 selected')).toBeVisible();
});

test('the bulk bar shows a mixed Status, and sets it on the selection only', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, [
    { name: 'A', status: 'rejected' },
    { name: 'B' },
    { name: 'C' },
  ]);
  const page = await openBrowser(openApp, studio);
  await selectTiles(page, 'A', 'B');
  await getButton(page, 'Status').tap();
  await expect(getHeading(page, 'Status · Mixed')).toBeVisible();
  await getRadio(page, 'Approved').tap();

  await expect(getList(page).getByText('Approved')).toHaveCount(2);
  await expect(getButton(page, 'Status of C: No status')).toBeVisible();
  await expect(getHeading(page, '2 selected')).toBeVisible();
});

test("tapping a tile's Status or Rating edits it", async ({
  studio,
  openApp,
}) => {
  const [assetId] = await seedFolder(studio, buildTakes(1));
  const page = await openBrowser(openApp, studio);
  await getButton(page, /^Status of Take 1/).tap();
  await getRadio(page, 'Needs review').tap();
  await waitForSheetToClose(page);
  await getButton(page, /^Rating of Take 1/).tap();
  await getRadio(page, '4 stars').tap();
  await expect
    .poll(() => studio.admin.get(`/assets/${assetId}`))
    .toMatchObject({ status: 'needs_review', rating: 4 });
});

test('a reviewer is offered nothing that changes files', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, buildTakes(1));
  const page = await openBrowser(openApp, studio, { user: studio.reviewer });
  await expect(getButton(page, 'Add')).toBeHidden();
  await selectTiles(page, 'Take 1');
  await expect(page.getByRole('toolbar').getByRole('button')).toHaveText([
    'Status',
  ]);
});

test('sharing a folder opens the share editor, unless it holds no files', async ({
  studio,
  openApp,
}) => {
  await createFolder(studio, 'Empty');
  await seedFolder(
    studio,
    buildTakes(2),
    (await createFolder(studio, 'Selects')).id,
  );
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Actions for Empty').tap();
  await getButton(page, 'Share').tap();
  await expect(page.getByText('There are no files inside.')).toBeVisible();

  await getButton(page, 'Actions for Selects').tap();
  await getButton(page, 'Share').tap();
  await expect(page).toHaveURL(/\/share\?assetListId=/);
});

test('the Add menu opens the picker of each source, and waits for its files', async ({
  studio,
  openApp,
}) => {
  const page = await openBrowser(openApp, studio);
  for (const [label, expectedTypes] of [
    ['Upload from Files', ''],
    ['Take a photo', 'image/*'],
    ['Record a video', 'video/*'],
  ]) {
    const chooserEvent = page.waitForEvent('filechooser');
    await getButton(page, 'Add').tap();
    await getButton(page, label).tap();
    const chooser = await chooserEvent;
    expect((await chooser.element().getAttribute('accept')) ?? '').toBe(
      expectedTypes,
    );
    await expect(page.getByText('Waiting for your files')).toBeVisible();
    await chooser.element().dispatchEvent('cancel');
    await expect(page.getByText('Waiting for your files')).toBeHidden();
  }
});

test('a toast stays above the Add button', async ({ studio, openApp }) => {
  const name = 'Ridge sunrise, second unit, graded for the client.mov';
  await seedFolder(studio, [{ name }]);
  const page = await openBrowser(openApp, studio);
  await getButton(page, `Actions for ${name}`).tap();
  await getButton(page, 'Delete').tap();
  const toast = await page
    .getByRole('status')
    .filter({ hasText: 'Deleted' })
    .boundingBox();
  const addButton = await getButton(page, 'Add').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(addButton.y);
});

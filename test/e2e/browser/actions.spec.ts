import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import { doubleTapControl, getBox, getPointIn } from '../../support/touch';
import {
  expectTiles,
  getButton,
  getHeading,
  getRadio,
  openBrowser,
  selectTiles,
  sortBy,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 7: an asset approved in the Player moves in a Browser sorted by Status', async ({
  studio,
  openApp,
}) => {
  await seedFolder(studio, [
    { name: 'Ridge' },
    { name: 'Dusk', status: 'rejected' },
    { name: 'Lake', status: 'needs_review' },
  ]);
  const page = await openBrowser(openApp, studio);
  await sortBy(page, 'Status');
  await expectTiles(page, ['Lake', 'Dusk', 'Ridge']);

  await getButton(page, 'Ridge').tap();
  await getButton(page, 'Approve').tap();
  await getButton(page, 'Back').tap();
  await expectTiles(page, ['Lake', 'Ridge', 'Dusk']);
  await expect(getButton(page, 'Status of Ridge: Approved')).toBeVisible();
});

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
  const toast = page.getByRole('status').filter({ hasText: 'Deleted' });
  const addButton = await getBox(getButton(page, 'Add'));
  await expect
    .poll(
      async () => (await getPointIn(toast, 0.5, 1)).y,
      "the toast's lower edge",
    )
    .toBeLessThan(addButton.y);

  await getButton(page, 'Undo').tap();
  await expectTiles(page, ['Take 1', 'Take 2', 'Take 3']);
  for (const assetId of assetIds) {
    expect((await studio.admin.get(`/assets/${assetId}`)).deleted).toBe(false);
  }
});

test('a double tap on a folder, Back or a menu row acts once', async ({
  studio,
  openApp,
}) => {
  const outer = await createFolder(studio, 'Outer');
  await createFolder(studio, 'Inner', outer.id);
  await seedFolder(studio, buildTakes(12));
  const page = await openBrowser(openApp, studio);
  await page.clock.install();
  const doubleTap = name => doubleTapControl(getButton(page, name));

  await doubleTap('Outer');
  await expectTiles(page, ['Inner']);
  await doubleTap('Back');
  await getButton(page, 'More').tap();
  await doubleTap('Select');
  await expect(getHeading(page, 'Select items')).toBeVisible();
});

import { seedAsset } from '../../support/studio';
import { getButton, getHeading } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { searchFor } from '../support/reviewSteps';

test('a filtered result opens its item, and the query is remembered', async ({
  studio,
  openApp,
}) => {
  const folder = await studio.admin.post('/folders', {
    parentId: studio.project.rootFolderId,
    name: 'Café day',
  });
  await seedAsset(studio, { name: 'Cafe wide.mov', folderId: folder.id });
  const page = await openApp(studio.admin);
  await searchFor(page, 'CAFE');
  const assetResult = getButton(
    page,
    /Cafe wide\.mov\s*Alpine spot \/ Café day/,
  );
  await expect(assetResult).toBeVisible();

  await page.getByRole('tab', { name: 'Folders' }).tap();
  await expect(assetResult).toBeHidden();
  await getButton(page, /^Café day/).tap();
  await expect(getHeading(page, 'Café day')).toBeVisible();

  await page.goto('/app/search');
  await getButton(page, 'CAFE').tap();
  await assetResult.tap();
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('a slow search shows a spinner in place of the previous answer', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin);
  await searchFor(page, 'glacier');
  await expect(page.getByText('No matches')).toBeVisible();
  await page.route('**/search?*', () => {});
  await searchFor(page, 'alpine');
  await expect(page.getByText('No matches')).toBeHidden();
  await expect(page.getByLabel('Loading').last()).toBeVisible();
});

test('"No matches" gives way to an asset that someone else adds', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin);
  await searchFor(page, 'glacier');
  await expect(page.getByText('No matches')).toBeVisible();
  await seedAsset(studio, { name: 'Glacier.mov' });
  await expect(getButton(page, /^Glacier\.mov/)).toBeVisible();
});

import { postComment } from '../../support/comments';
import { createClip } from '../../support/mediaFixtures';
import { seedAsset } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';
import { seedVersion } from '../../support/versions';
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

test("a reply on an older version opens at its thread's time", async ({
  studio,
  openApp,
}) => {
  const clip = await ingestFile(
    studio,
    await createClip({ seconds: 2, hasAudio: false }),
  );
  const { id } = await postComment(studio.admin, clip, { timecodeMs: 1200 });
  await postComment(studio.member, clip, {
    text: 'The logo is fixed',
    parentId: id,
  });
  await seedVersion(studio, clip);
  const page = await openApp(studio.admin);
  await searchFor(page, 'logo');
  await page.getByRole('tab', { name: 'Comments' }).tap();
  await getButton(page, /^The logo is fixed.*00:01 · v1 of/).tap();
  await expect
    .poll(() =>
      page.evaluate(() => document.querySelector('video')?.currentTime ?? 0),
    )
    .toBeCloseTo(1.2, 1);
  await expect(page.locator('video').first()).toHaveJSProperty('paused', true);
});

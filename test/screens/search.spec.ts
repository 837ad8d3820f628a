import { renderStill } from '../../dev/demo/media/renderStill';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import { getButton } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { searchFor, sendComment } from '../e2e/support/reviewSteps';
import { seedAsset, updateProjectRow } from '../support/studio';
import { captureScreen } from './captureScreen';

test('search', async ({ studio, openApp }) => {
  await studio.admin.post('/folders', {
    parentId: studio.project.rootFolderId,
    name: 'Alpine B-roll',
  });
  await uploadAsset(
    studio,
    await renderStill(0),
    'Alpine ridge at sunrise, with a long lens from the north side.jpg',
  );
  const tagged = await uploadAsset(
    studio,
    await renderStill(1),
    'Lake wide.jpg',
  );
  await studio.admin.patch(`/assets/${tagged.id}`, {
    addTags: ['alpine'],
    updatedAt: new Date(),
  });

  const page = await openApp(studio.admin, '/app/search');
  await expect(page.getByText('Find anything')).toBeVisible();
  await captureScreen(page, 'search-start');
  await searchFor(page, 'alpine');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Lake wide.jpg')).toBeVisible();
  await captureScreen(page, 'search-results');
  await searchFor(page, '');
  await captureScreen(page, 'search-recent');

  await page.route('**/search?*', () => {});
  await searchFor(page, 'ridge');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'search-loading');
  await page.route('**/search?*', route =>
    route.fulfill({
      status: 503,
      json: {
        code: 'busy',
        message: 'The server is busy. Try again in a moment.',
      },
    }),
  );
  await searchFor(page, 'lake');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'search-error');
  await page.context().setOffline(true);
  await searchFor(page, 'desert');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'search-offline-empty');
});

test('not sent', async ({ studio, openApp }) => {
  const page = await openApp(
    studio.reviewer,
    getPlayerPath(await seedAsset(studio)),
  );
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendComment(page, 'The logo should hold a second longer.');
  await getButton(page, 'Approve').tap();
  await updateProjectRow(studio, { archived: true });
  await page.context().setOffline(false);
  await getButton(page, '2 changes were not sent').tap();
  await captureScreen(page, 'not-sent');
});

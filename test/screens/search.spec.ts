import { renderStill } from '../../dev/demo/media/renderStill';
import { uploadAsset } from '../e2e/player/playerPage';
import { getButton } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { searchFor } from '../e2e/support/reviewSteps';
import { postComment } from '../support/comments';
import { captureScreen } from './support/captureScreen';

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
  await postComment(studio.admin, tagged, {
    text: 'This is the strongest of the lake shots so far. Can we get more of the alpine glow on the water?',
  });

  const page = await openApp(studio.admin, '/app/search');
  await expect(page.getByText('Find anything')).toBeVisible();
  await captureScreen(page, 'search-start');
  await searchFor(page, 'alpine');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Lake wide.jpg').first()).toBeVisible();
  // Long comments end after two lines, and the box of a wrapped name surrounds its highlighted word.
  await captureScreen(page, 'search-results', {
    allowedFaults: /ridge at sunrise|Can we get|glow on the water/,
  });
  await searchFor(page, '');
  await captureScreen(page, 'search-recent');

  await page.route(
    '**/search?*',
    async route => {
      const results = await (await route.fetch()).json();
      await route.fulfill({ json: { ...results, isTruncated: true } });
    },
    { times: 1 },
  );
  await searchFor(page, 'jpg');
  await expect(page.getByText(/^There are more matches/)).toBeVisible();
  await captureScreen(page, 'search-truncated', {
    allowedFaults: /"jpg" .* overlaps label "Alpine ridge/,
  });

  await page.goto(`/app/search?projectId=${studio.project.id}`);
  await searchFor(page, 'desert');
  await expect(getButton(page, 'Search everywhere')).toBeVisible();
  await captureScreen(page, 'search-project-empty');
  await getButton(page, 'Search everywhere').tap();
  await searchFor(page, '');
  await expect(getButton(page, 'Clear recent searches')).toBeVisible();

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

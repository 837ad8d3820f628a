import { renderStill } from '../../../dev/demo/media/renderStill';
import { createShare } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { uploadAsset } from '../player/playerPage';
import { expect, test } from '../support/fixtures';
import { controlShare, openShare } from './sharePage';

test('acceptance 10: a share that expired in the past says so', async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)], {
    expiresAt: '2020-01-01T00:00:00Z',
  });
  const guest = await openShare(openApp, share);
  await expect(guest.getHeading('This link has expired')).toBeVisible();
  expect(await guest.page.content()).not.toContain(share.title);
});

/** Delays the requests that match `url` until the returned function is called. */
async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => route.fallback()));
  return releaseRequests;
}

test("the gallery shows the cover's poster until its own has loaded", async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [
    await uploadAsset(studio, await renderStill(0), 'Key art.jpg'),
  ]);
  const page = await openApp(null, 'about:blank');
  const releaseMedia = await holdRequests(page, '**/media/**');
  await page.goto(`/s/${share.token}`, { waitUntil: 'commit' });
  const placeholder = page.locator('#root img[src$="/poster"]');
  await expect(placeholder).toBeVisible();
  releaseMedia();
  await expect(placeholder).toHaveCount(0);
});

test('a sheet that is opened before its script has arrived shows afterwards', async ({
  studio,
  openApp,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)]);
  const guest = controlShare(await openApp(null, 'about:blank'));
  const releaseScript = await holdRequests(guest.page, '**/AdaptivePanel-*.js');
  await guest.page.goto(`/s/${share.token}`, { waitUntil: 'commit' });
  await guest
    .getButton(/^Approve/)
    .first()
    .tap();
  await expect(guest.dialog.getByRole('progressbar')).toBeVisible();
  releaseScript();
  await expect(guest.getField('Your name')).toBeVisible();
});

// Not `openApp`, which fails on the error that React logs for the boundary.
test('Retry recovers from a script that failed to load', async ({
  server,
  studio,
  page,
}) => {
  const share = await createShare(studio, [await seedAsset(studio)]);
  const guest = controlShare(page);
  await page.route('**/VisitorPlayer-*.js', route => route.abort());
  await page.goto(`${server.url}/s/${share.token}`);
  await guest.getButton(/^Open Clip/).click();
  await expect(guest.getHeading('Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await guest.getButton('Retry').click();
  await expect(guest.getField('Comment')).toBeVisible();
});

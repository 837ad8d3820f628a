import { TABLET } from '../../support/chromium';
import { buildTakes, createFolder, seedFolder } from '../../support/seedFolder';
import { doubleTapControl } from '../../support/touch';
import {
  expectTiles,
  getButton,
  getHeading,
  getRadio,
  openBrowser,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

test('from a deep link, Back goes up and breadcrumbs jump to any level', async ({
  studio,
  openApp,
}) => {
  let folderId = studio.project.rootFolderId;
  for (let level = 1; level <= 12; level += 1) {
    folderId = (await createFolder(studio, `Level ${level}`, folderId)).id;
  }
  const page = await openBrowser(openApp, studio, { folderId });
  const path = page.getByRole('navigation', { name: 'Folder path' });
  await expect(path.getByText('Level 12')).toBeInViewport();

  await getButton(page, 'Back').tap();
  await expect(getHeading(page, 'Level 11')).toBeVisible();
  await path.getByRole('button', { name: 'Level 3' }).tap();
  await expectTiles(page, ['Level 4']);
  await getButton(page, 'Level 4').tap();
  await path.getByRole('button', { name: 'Alpine spot' }).tap();
  await expectTiles(page, ['Level 1']);
  await getButton(page, 'Back').tap();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('on a tablet the tree opens folders', async ({ studio, openApp }) => {
  const footage = await createFolder(studio, 'Footage');
  const day = await createFolder(studio, 'Day 2', footage.id);
  await seedFolder(studio, buildTakes(1), day.id);
  const page = await openBrowser(openApp, studio, { device: TABLET });
  await getButton(page, 'Expand Footage').tap();
  await getRadio(page, 'Day 2').tap();
  await expectTiles(page, ['Take 1']);
});

test('a list on a covered screen does not mount all its cells', async ({
  studio,
  openApp,
}) => {
  await createFolder(studio, 'Stills');
  await seedFolder(studio, buildTakes(280));
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Stills').tap();
  await expect(getHeading(page, 'This folder is empty')).toBeVisible();

  // A change makes the covered list measure its cells again.
  await seedFolder(studio, [{ name: 'Arrival' }]);
  await expect(page.getByLabel('Arrival', { exact: true })).toBeAttached();
  expect(await page.getByTestId('asset-tile').count()).toBeLessThan(40);
});

test('the search button searches this project', async ({ studio, openApp }) => {
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Search this project').tap();
  await expect(page).toHaveURL(`/app/search?projectId=${studio.project.id}`);
});

test('offline, failed and empty folders each offer their next step', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin);
  const changesUrl = /\/changes\?/;
  await page.route(changesUrl, route => route.abort());
  await page.getByText('Alpine spot').tap();
  await expect(
    getHeading(page, "This folder isn't on this device"),
  ).toBeVisible();

  await page.route(changesUrl, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal', message: 'Something went wrong.' },
    }),
  );
  await page.reload();
  await expect(getHeading(page, "Couldn't load this")).toBeVisible();

  await page.unroute(changesUrl);
  // The app also retries by itself, so the button may already be gone.
  await getButton(page, 'Retry').evaluateAll(([button]) => button?.click());
  await expect(getHeading(page, 'No media yet')).toBeVisible();
  await expect(getButton(page, 'Upload media')).toBeVisible();
});

test('an open folder that someone deletes leads back to the project', async ({
  studio,
  openApp,
}) => {
  const folder = await createFolder(studio, 'Stills');
  const page = await openBrowser(openApp, studio, { folderId: folder.id });
  await studio.admin.post(`/projects/${studio.project.id}/items/delete`, {
    items: [{ type: 'folder', id: folder.id }],
  });
  await getButton(page, 'Open the project').tap();
  await expect(getHeading(page, 'No media yet')).toBeVisible();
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

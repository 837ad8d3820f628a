import { postComment } from '../../support/comments';
import { checkLayout } from '../../support/layout/checkLayout';
import { setScreenSize } from '../../support/layout/screenSizes';
import { createFolder, seedFolder } from '../../support/seedFolder';
import { getBox } from '../../support/touch';
import {
  changeView,
  closeSheet,
  getButton,
  getCheckbox,
  getList,
  getRadio,
  groupBy,
  openBrowser,
  selectTiles,
  showFields,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

const FOLDER_NAMES = ['Deliverables', 'Location sound and wild tracks'];
const ASSET_NAMES = [
  'A004_C012_0108XK.mov',
  'Interview with the hut warden.mp4',
  'Product packshot retouched.tiff',
  'Ridge sunrise, second unit, graded v12.mov',
];

/** Opens a folder at depth 12, which also fills the path and the tablet's tree. */
async function openShoot(openApp, studio) {
  let folderId = studio.project.rootFolderId;
  for (let depth = 1; depth <= 12; depth += 1) {
    folderId = (
      await createFolder(studio, FOLDER_NAMES[(depth + 1) % 2], folderId)
    ).id;
  }
  for (const name of FOLDER_NAMES) {
    await createFolder(studio, name, folderId);
  }
  const [assetId] = await seedFolder(
    studio,
    ASSET_NAMES.map(name => ({
      name,
      status: 'needs_review' as const,
      rating: 5,
      versionNumber: 12,
    })),
    folderId,
  );
  await postComment(studio.admin, { id: assetId });
  return openBrowser(openApp, studio, { folderId });
}

// The default views are measured at all sizes, and the others at the tightest. `npm run screens` measures the rest.
test('the grid, the path, the tree and the View sheet fit every screen', async ({
  studio,
  openApp,
}) => {
  const page = await openShoot(openApp, studio);
  await expect(
    page
      .getByRole('navigation', { name: 'Folder path' })
      .getByText(FOLDER_NAMES[1])
      .last(),
  ).toBeInViewport();
  await checkLayout(page, 'Grid 16:9 M');

  await setScreenSize(page, 'narrow');
  await expect(getList(page).getByText('.mp4')).toBeVisible();
  await getButton(page, 'View').tap();
  await getRadio(page, 'S').tap();
  await getRadio(page, '1:1').tap();
  await checkLayout(page, 'View sheet', {
    sizes: ['narrow', 'narrow-landscape'],
  });
  await closeSheet(page);
  await expect(getList(page).getByText('.mp4')).toBeVisible();
  await checkLayout(page, 'Grid 1:1 S', { sizes: ['narrow', 'small-tablet'] });
});

test('the list and its bars fit every screen', async ({ studio, openApp }) => {
  const page = await openShoot(openApp, studio);
  await changeView(page, 'List');
  await checkLayout(page, 'List 16:9 M');

  await showFields(page, ['Tags', 'Date added', 'File size', 'Uploaded by']);
  await groupBy(page, 'Status');
  await getButton(page, 'Filter').tap();
  await getCheckbox(page, 'Needs review').tap();
  await closeSheet(page);
  await checkLayout(page, 'chips', { sizes: ['narrow', 'phone'] });

  await test.step('a table that scrolls sideways keeps the row menu and the checkbox in view', async () => {
    await setScreenSize(page, 'tablet');
    const lastColumn = page.getByRole('button', { name: /^Sort by/ }).last();
    const menuButton = getButton(page, `Actions for ${ASSET_NAMES[0]}`);
    await expect(lastColumn).not.toBeInViewport();
    await expect(menuButton).toBeInViewport({ ratio: 0.9 });

    await lastColumn.scrollIntoViewIfNeeded();
    await expect(menuButton).toBeInViewport({ ratio: 0.9 });
    await expect
      .poll(async () => (await getBox(menuButton)).x)
      .toBeGreaterThan((await getBox(lastColumn)).x);

    await getButton(page, /^Sorted by Name/).evaluate(header =>
      header.scrollIntoView({ inline: 'end' }),
    );
    await selectTiles(page, ASSET_NAMES[0]);
    await expect(
      getCheckbox(page, ASSET_NAMES[0]).locator('svg'),
    ).toBeInViewport();
    await expect(
      page.getByRole('checkbox', { name: /^Select all in/ }).first(),
    ).toBeInViewport();
  });

  await getButton(page, 'Select all').tap();
  await checkLayout(page, 'selection', {
    sizes: ['narrow', 'narrow-landscape'],
  });
});

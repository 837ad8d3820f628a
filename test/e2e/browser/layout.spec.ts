import { postComment } from '../../support/comments';
import { checkLayout } from '../../support/layout/checkLayout';
import { setScreenSize } from '../../support/layout/screenSizes';
import { createFolder, seedFolder } from '../../support/seedFolder';
import {
  changeView,
  closeSheet,
  getButton,
  getCheckbox,
  getList,
  groupBy,
  openBrowser,
  selectTiles,
  showFields,
  sortBy,
  WIDE_TABLE_LAYOUT,
} from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

const FOLDER_NAMES = ['Deliverables', 'Location sound and wild tracks'];
const ASSET_NAMES = [
  'A004_C012_0108XK.mov',
  'Interview with the hut warden.mp4',
  'Product packshot retouched.tiff',
  'Ridge sunrise, second unit, graded v12.mov',
];

async function openShoot(openApp, studio, folderNames = FOLDER_NAMES) {
  for (const name of folderNames) {
    await createFolder(studio, name);
  }
  const [assetId] = await seedFolder(
    studio,
    ASSET_NAMES.map(name => ({
      name,
      status: 'needs_review' as const,
      rating: 5,
      versionNumber: 12,
    })),
  );
  await postComment(studio.admin, { id: assetId });
  return openBrowser(openApp, studio);
}

// Widths decide what fits, and these views span them. `npm run screens` measures all 18.
const VIEWS_BY_LAYOUT = {
  Grid: ['1:1 S', '16:9 S', '16:9 M', '9:16 M', '16:9 L'],
  List: ['16:9 S', '9:16 M', '16:9 L'],
};

for (const [layout, views] of Object.entries(VIEWS_BY_LAYOUT)) {
  test(`the ${layout} layout fits every screen`, async ({
    studio,
    openApp,
  }) => {
    const page = await openShoot(openApp, studio);
    for (const view of views) {
      await changeView(page, layout, ...view.split(' '));
      await checkLayout(page, `${layout} ${view}`);
    }
  });
}

test('a grid on the narrowest phone shows extensions', async ({
  studio,
  openApp,
}) => {
  const page = await openShoot(openApp, studio, []);
  await setScreenSize(page, 'narrow');
  await expect(getList(page).getByText('.mp4')).toBeVisible();
  await changeView(page, 'S', '1:1');
  await expect(getList(page).getByText('.mp4')).toBeVisible();
});

test('the bars fit every screen with a sort, groups, a filter and a selection', async ({
  studio,
  openApp,
}) => {
  const page = await openShoot(openApp, studio);
  await changeView(page, 'List');
  await showFields(page, ['Tags', 'Date added', 'Uploaded by']);
  await sortBy(page, 'Date added');
  await groupBy(page, 'Status');
  await getButton(page, 'Filter').tap();
  await getCheckbox(page, 'Needs review').tap();
  await closeSheet(page);
  await checkLayout(page, 'chips', WIDE_TABLE_LAYOUT);

  await selectTiles(page, ASSET_NAMES[0]);
  await getButton(page, 'Select all').tap();
  await checkLayout(page, 'selection', WIDE_TABLE_LAYOUT);
});

test('the View sheet fits every screen', async ({ studio, openApp }) => {
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'View').tap();
  await checkLayout(page, 'View sheet');
});

test('the header, the path and the tree fit every screen at depth 12', async ({
  studio,
  openApp,
}) => {
  let folderId = studio.project.rootFolderId;
  for (let depth = 1; depth <= 12; depth += 1) {
    folderId = (
      await createFolder(studio, FOLDER_NAMES[(depth + 1) % 2], folderId)
    ).id;
  }
  await checkLayout(await openBrowser(openApp, studio, { folderId }), 'tree');
});

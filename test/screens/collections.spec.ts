import { renderStill } from '../../dev/demo/media/renderStill';
import {
  changeView,
  getButton,
  getCheckbox,
  groupBy,
  openBrowser,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { createCollection } from '../support/createCollection';
import { createFolder, seedFolder, uploadMedia } from '../support/seedFolder';
import { createStudio, type Studio } from '../support/studio';
import { captureScreen, captureSheet } from './support/captureScreen';

/** Twelve takes from two cameras, and a collection of the best by shot type. */
async function seedSelects(studio: Studio) {
  const library = await createStudio(studio.server);
  const mediaIds = await Promise.all(
    [0, 1, 2, 3, 4].map(async seed =>
      uploadMedia(
        library,
        await renderStill(seed, { width: 480, height: 270 }),
      ),
    ),
  );
  const createField = (name, type, options?) =>
    studio.admin.post('/fields', {
      workspaceId: studio.workspace.id,
      name,
      type,
      options,
    });
  const shot = await createField('Shot', 'select', ['Wide', 'Aerial']);
  await createField('Scene', 'number');
  const day = await createFolder(studio, 'Day 1');
  for (const [offset, camera] of ['A', 'B'].entries()) {
    const takes = [1, 2, 3, 4, 5, 6].map(take => ({
      name: `${camera}001_C00${take}.mov`,
      mediaId: mediaIds[(take + offset) % mediaIds.length],
      rating: 3 + (take % 3),
      custom: { [shot.id]: shot.optionIds[take % 2] },
    }));
    const folder = await createFolder(studio, `${camera} cam`, day.id);
    await seedFolder(studio, takes, folder.id);
  }
  await createCollection(studio, {
    filter: {
      includeSubfolders: true,
      minRating: 4,
      custom: { [shot.id]: { type: 'anyOf', ids: shot.optionIds } },
    },
    view: {
      sortField: 'rating',
      sortDir: 'desc',
      groupBy: shot.id,
      visibleFields: ['rating'],
    },
  });
  await createCollection(studio, { name: 'Day 1 selects', folderId: day.id });
  return { day, shot };
}

test('collections: views and filters', async ({ studio, openApp }) => {
  await seedSelects(studio);
  const page = await openBrowser(openApp, studio);
  await captureScreen(page, 'collections-top');
  await captureSheet(page, 'More', 'collections-folder-menu');
  await getButton(page, 'Circled takes').tap();
  await captureScreen(page, 'collection');
  await captureSheet(page, 'More', 'collection-menu');

  await getButton(page, /^Filter/).tap();
  await captureScreen(page, 'collection-filter');
  await getButton(page, /^Duration/).tap();
  await page.getByLabel('From', { exact: true }).fill('2:00');
  await page.getByLabel('To', { exact: true }).fill('30');
  await getButton(page, 'Done').tap();
  await captureScreen(page, 'filter-range');
  await page.getByLabel('From', { exact: true }).fill('5');
  await getButton(page, 'Done').tap();
  await getButton(page, /^Shot/).tap();
  await expect(getCheckbox(page, 'Wide')).toBeChecked();
  await captureScreen(page, 'filter-options');
  await getButton(page, 'Done').tap();
  await getButton(page, /^Scene/).tap({ trial: true });
  await captureScreen(page, 'filter-fields');
  await getButton(page, 'Clear Duration').tap();
  await getButton(page, 'Show 8 assets').tap();
  await waitForSheetToClose(page);

  await changeView(page, 'List');
  await groupBy(page, 'Folder');
  await captureScreen(page, 'collection-changed');
  await getButton(page, 'Save changes for the team').tap();
  await expect(getButton(page, 'Reset')).toBeHidden();
});

test('collections: deleted field and folder', async ({ studio, openApp }) => {
  const { day, shot } = await seedSelects(studio);
  const page = await openBrowser(openApp, studio);
  await getButton(page, 'Circled takes').tap();
  await studio.admin.delete(`/fields/${shot.id}`);
  await expect(getButton(page, 'Edit filter')).toBeVisible();
  await captureScreen(page, 'collection-deleted-field');
  await getButton(page, 'More').tap();
  await getButton(page, 'Delete collection').tap();
  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Circled takes')).toBeVisible();

  await getButton(page, 'Day 1 selects').tap();
  await studio.admin.post(`/projects/${studio.project.id}/items/delete`, {
    items: [{ type: 'folder', id: day.id }],
  });
  await expect(getButton(page, 'Use the whole project')).toBeVisible();
  await captureScreen(page, 'collection-deleted-folder');
});

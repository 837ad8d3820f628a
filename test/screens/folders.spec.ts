import { renderStill } from '../../dev/demo/media/renderStill';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  openBrowser,
  selectTiles,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { chooseItemAction, submitName } from '../e2e/support/folderSteps';
import { holdRequests } from '../e2e/support/transferSteps';
import { postComment } from '../support/comments';
import { createItemClient } from '../support/itemSteps';
import { createFolder, seedFolder, uploadMedia } from '../support/seedFolder';
import { createStudio } from '../support/studio';
import { seedVersion } from '../support/versions';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
  captureTransientState,
} from './support/captureScreen';

const NAMES = [
  'Dusk pan.jpg',
  'Forest edge.jpg',
  'Golden hour.jpg',
  'Ridge sunrise, second unit, graded for the client, v12.jpg',
];

async function seedShoot(studio) {
  const library = await createStudio(studio.server);
  const footage = await createFolder(studio, 'Footage');
  const day = await createFolder(studio, 'Day 2', footage.id);
  const drone = await createFolder(studio, 'Drone', day.id);
  const selects = await createFolder(studio, 'Selects');
  await createFolder(studio, 'Day 10', footage.id);
  await createFolder(studio, 'Proxies', drone.id);
  await studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Showreel',
  });
  const seeds = await Promise.all(
    NAMES.map(async (name, index) => ({
      name,
      mediaId: await uploadMedia(library, await renderStill(index)),
      uploaderId: (index === 0 ? studio.member : studio.admin).id,
      tags: ['hero', 'aerial', 'golden hour', 'b-roll'].slice(0, index + 1),
    })),
  );
  await seedFolder(studio, seeds.slice(0, 2), selects.id);
  return { day, drone, assetIds: await seedFolder(studio, seeds, day.id) };
}

test('item sheets', async ({ studio, openApp }) => {
  const { day } = await seedShoot(studio);
  const page = await openBrowser(openApp, studio, {
    user: studio.member,
    folderId: day.id,
  });
  await getButton(page, 'Add').tap();
  await captureSheet(page, 'New folder', 'folders-new');

  await chooseItemAction(page, NAMES[0], 'Rename');
  await submitName(page, 'Drone');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureOpenSheet(page, 'folders-rename');

  await chooseItemAction(page, 'Drone', 'Move');
  await expect(getRadio(page, 'Proxies')).toBeVisible();
  await captureOpenSheet(page, 'folders-move');

  await selectTiles(page, NAMES[0], NAMES[1]);
  await captureSheet(page, 'Tag', 'folders-tags');
  await getButton(page, 'Copy').tap();
  await getRadio(page, 'Selects').tap();
  await captureScreen(page, 'folders-copy');
  await getButton(page, 'Copy here').tap();
  await expect(getButton(page, 'Keep both')).toBeVisible();
  await captureOpenSheet(page, 'folders-conflict');

  await getButton(page, 'Delete').tap();
  await expect(getHeading(page, '1 of 2 done')).toBeVisible();
  await captureScreen(page, 'folders-report');
});

test('feedback on an action', async ({ studio, openApp }) => {
  const name = NAMES.at(-1);
  await studio.admin.post('/shares', {
    projectId: studio.project.id,
    assetIds: await seedFolder(studio, [{ name }]),
    title: 'Client review',
  });
  const page = await openBrowser(openApp, studio);
  await getButton(page, `Actions for ${name}`).tap();
  await captureSheet(page, 'Tag', 'folders-tags-empty');

  await captureTransientState(
    page,
    'folders-undo-toast',
    async () => {
      await chooseItemAction(page, name, 'Delete');
      await expect(getButton(page, 'Undo')).toBeVisible();
    },
    () => getButton(page, 'Undo').tap(),
  );

  await expect(page.getByText(/^Restored/)).toBeVisible();
  await expect(page.getByText(/^Restored/)).toBeHidden();
  await holdRequests(page, '**/items/delete');
  await chooseItemAction(page, name, 'Delete');
  await expect(getHeading(page, 'Deleting…')).toBeVisible();
  await captureScreen(page, 'folders-pending');
});

test('a deletion with no reply', async ({ studio, openApp }) => {
  const { day } = await seedShoot(studio);
  const page = await openBrowser(openApp, studio, { folderId: day.id });
  await page.route('**/items/delete', route => route.abort());
  await chooseItemAction(page, NAMES[0], 'Delete');
  await expect(getHeading(page, '0 of 1 confirmed')).toBeVisible();
  await captureScreen(page, 'folders-unconfirmed');
});

test('Trash', async ({ studio, openApp }) => {
  const { drone, assetIds } = await seedShoot(studio);
  const page = await openApp(
    studio.admin,
    `/app/projects/${studio.project.id}/trash`,
  );
  await expect(getHeading(page, 'Trash is empty')).toBeVisible();
  await captureScreen(page, 'trash-empty');

  const [keptId, ...deletedIds] = assetIds;
  const version = await seedVersion(
    studio,
    await studio.admin.get(`/assets/${keptId}`),
  );
  await postComment(studio.admin, version);
  await studio.admin.delete(`/versions/${version.versionId}`);
  await createItemClient(studio).delete([
    drone,
    ...deletedIds.map(id => ({ id })),
  ]);
  await expect(getButton(page, 'Restore Drone')).toBeVisible();
  await captureScreen(page, 'trash');
  await captureSheet(page, 'Restore all', 'trash-restore-all');
  await getButton(page, 'Select').tap();
  await getCheckbox(page, 'Drone').tap();
  await captureScreen(page, 'trash-select');

  const heldRoutes = [];
  await page.route(`${studio.server.url}/projects/*/trash`, route =>
    heldRoutes.push(route),
  );
  await page.reload();
  await expect(getHeading(page, 'Trash')).toBeVisible();
  await captureScreen(page, 'trash-loading');
  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'trash-error');
});

import { range } from 'es-toolkit';
import { renderStill } from '../../dev/demo/media/renderStill';
import { getPlayerPath } from '../e2e/player/playerPage';
import { getButton, getHeading, getRadio } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { chooseItemAction, getTextbox } from '../e2e/support/folderSteps';
import { seedFields } from '../support/seedFields';
import { seedFolder, uploadMedia } from '../support/seedFolder';
import { seedAsset } from '../support/studio';
import { captureLoadStates, OVERVIEW_URL } from './support/captureLoadStates';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
} from './support/captureScreen';

test('Fields settings', async ({ studio, openApp }) => {
  const page = await openApp(
    studio.admin,
    `/app/workspaces/${studio.workspace.id}/fields`,
  );
  await expect(getHeading(page, 'No custom fields yet')).toBeVisible();
  await captureScreen(page, 'fields-empty');

  const { scene, camera } = await seedFields(studio);
  await seedFolder(studio, [
    {
      name: 'Take 1',
      custom: { [scene.id]: 4, [camera.id]: camera.optionIds[0] },
    },
  ]);
  await expect(getButton(page, 'Actions for Notes')).toBeVisible();
  await captureScreen(page, 'fields');
  await captureSheet(page, 'Actions for Due', 'fields-menu');

  await getButton(page, 'New field').tap();
  await getRadio(page, 'Select').tap();
  await captureOpenSheet(page, 'fields-new');
  await chooseItemAction(page, 'Camera', 'Edit');
  await expect(getTextbox(page, 'Option 1')).toBeVisible();
  await captureOpenSheet(page, 'fields-edit');
  await chooseItemAction(page, 'Scene', 'Delete');
  await expect(getButton(page, 'Delete field')).toBeVisible();
  await captureOpenSheet(page, 'fields-delete');

  await chooseItemAction(page, 'Camera', 'Edit');
  await getButton(page, 'Remove option 1').tap();
  await expect(getHeading(page, 'Remove "A cam"?')).toBeVisible();
  await captureScreen(page, 'fields-remove-option');
  await getButton(page, 'Cancel').tap();
  await getTextbox(page, 'Name').fill('');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'fields-edit-error');
  await getButton(page, 'Close').tap({ position: { x: 5, y: 5 } });
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await captureScreen(page, 'fields-discard');
});

test("an asset's fields", async ({ studio, openApp }) => {
  const { scene, assignee, due } = await seedFields(studio);
  const [assetId] = await seedFolder(studio, [
    {
      name: 'Ridge sunrise.jpg',
      mediaId: await uploadMedia(studio, await renderStill(0)),
      status: 'needs_review',
      rating: 4,
      tags: ['hero', 'aerial'],
      custom: {
        [scene.id]: 4,
        [assignee.id]: studio.member.id,
        [due.id]: '2031-01-12',
      },
    },
  ]);
  const page = await openApp(
    studio.admin,
    `/app/projects/${studio.project.id}/assets/${assetId}`,
  );
  await page.getByRole('tab', { name: 'Fields' }).tap();
  await captureScreen(page, 'fields-values');

  await getButton(page, 'Scene 4').tap();
  await getTextbox(page, 'Scene').fill('1,500');
  await captureSheet(page, 'Save', 'fields-number');
  await captureSheet(page, /^Due /, 'fields-date');
  await captureSheet(page, /^Assignee /, 'fields-person');
  await captureSheet(page, /^Camera /, 'fields-select');
  await captureSheet(page, /^Notes /, 'fields-text');
});

test('a menu long enough to search', async ({ studio, openApp }) => {
  await studio.admin.post('/fields', {
    workspaceId: studio.workspace.id,
    name: 'Reel',
    type: 'select',
    options: range(30).map(index => `Reel ${index + 1}`),
  });
  const page = await openApp(
    studio.admin,
    getPlayerPath(await seedAsset(studio)),
  );
  await page.getByRole('tab', { name: 'Fields' }).tap();
  await getButton(page, /^Reel /).tap();
  await expect(getRadio(page, 'Reel 1')).toBeVisible();
  await captureScreen(page, 'fields-long-menu');
  await page.getByPlaceholder('Search').fill('Drone');
  await expect(getHeading(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'fields-long-menu-empty');
});

test('loading and error states', async ({ studio, openApp }) => {
  const path = `/app/workspaces/${studio.workspace.id}/fields`;
  await captureLoadStates(openApp, studio.admin, path, OVERVIEW_URL, 'fields');

  const page = await openApp(studio.member, path);
  await expect(getHeading(page, /^Only admins/)).toBeVisible();
  await captureScreen(page, 'fields-admins-only');
});

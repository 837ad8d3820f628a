import { renderStill } from '../../dev/demo/media/renderStill';
import {
  closeSheet,
  getButton,
  getHeading,
  getRadio,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { chooseItemAction, getTextbox } from '../e2e/support/folderSteps';
import { seedFields } from '../support/seedFields';
import { seedFolder, uploadMedia } from '../support/seedFolder';
import { captureScreen } from './captureScreen';

test('Fields settings', async ({ studio, openApp }) => {
  const page = await openApp(
    studio.admin,
    `/app/workspaces/${studio.workspace.id}/fields`,
  );
  await expect(getHeading(page, 'No custom fields yet')).toBeVisible();
  await captureScreen(page, 'fields-empty');

  const { scene } = await seedFields(studio);
  await seedFolder(studio, [{ name: 'Take 1', custom: { [scene.id]: 4 } }]);
  await expect(getButton(page, 'Actions for Notes')).toBeVisible();
  await captureScreen(page, 'fields');

  await getButton(page, 'New field').tap();
  await getRadio(page, 'Select').tap();
  await captureScreen(page, 'fields-new');
  await closeSheet(page);
  await chooseItemAction(page, 'Camera', 'Edit');
  await expect(getTextbox(page, 'Option 1')).toBeVisible();
  await captureScreen(page, 'fields-edit');
  await closeSheet(page);
  await chooseItemAction(page, 'Scene', 'Delete');
  await expect(getButton(page, 'Delete field')).toBeVisible();
  await captureScreen(page, 'fields-delete');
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
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'fields-number');
  await closeSheet(page);
  await getButton(page, /^Due /).tap();
  await captureScreen(page, 'fields-date');
  await closeSheet(page);
  await getButton(page, /^Assignee /).tap();
  await captureScreen(page, 'fields-person');
});

import { seedFields } from '../../support/seedFields';
import { seedFolder } from '../../support/seedFolder';
import {
  getButton,
  getRadio,
  waitForSheetToClose,
} from '../support/browserSteps';
import { dragRowDown } from '../support/dragRow';
import { expect, test } from '../support/fixtures';
import { chooseItemAction, getTextbox } from '../support/folderSteps';

const openFields = (openApp, studio) =>
  openApp(studio.admin, `/app/workspaces/${studio.workspace.id}/fields`);
const listFields = async studio => (await studio.admin.get('/overview')).fields;
const listFieldNames = async studio =>
  (await listFields(studio)).map(field => field.name);

test('a new select field keeps its input through an error and a dismissal', async ({
  studio,
  openApp,
}) => {
  const page = await openFields(openApp, studio);
  await getButton(page, 'New field').tap();
  await getTextbox(page, 'Name').fill('Camera');
  await getRadio(page, 'Select').tap();
  await getButton(page, 'Create').tap();
  await expect(page.getByRole('alert')).toHaveText('Add at least one option.');
  await getTextbox(page, 'Option 1').fill('A cam');
  await getButton(page, 'Add option').tap();
  await getTextbox(page, 'Option 2').fill('Drone');
  await getButton(page, 'Add option').tap();

  await getButton(page, 'Close').tap({ position: { x: 5, y: 5 } });
  await getButton(page, 'Keep editing').tap();
  await getButton(page, 'Create').tap();
  await expect(page.getByText('Select · 2 options')).toBeVisible();
  expect(await listFields(studio)).toMatchObject([
    { name: 'Camera', options: ['A cam', 'Drone'] },
  ]);

  await getButton(page, 'New field').tap();
  await getTextbox(page, 'Name').fill('Due');
  await getRadio(page, 'Date').tap();
  await getButton(page, 'Create').tap();
  await expect(getButton(page, 'Due Date')).toBeVisible();
});

test('fields are reordered by dragging and from the menu', async ({
  studio,
  openApp,
}) => {
  await seedFields(studio);
  const page = await openFields(openApp, studio);
  await chooseItemAction(page, 'Notes', 'Move up');
  await expect
    .poll(() => listFieldNames(studio))
    .toEqual(['Scene', 'Assignee', 'Due', 'Notes', 'Camera']);

  await dragRowDown(
    page.getByTestId('drag-Scene'),
    page.getByTestId('drag-Due'),
  );
  await expect
    .poll(() => listFieldNames(studio))
    .toEqual(['Assignee', 'Due', 'Scene', 'Notes', 'Camera']);
});

test('removing an option or a field in use warns with the count', async ({
  studio,
  openApp,
}) => {
  const { camera } = await seedFields(studio);
  const [firstId, secondId, thirdId] = camera.optionIds;
  await seedFolder(
    studio,
    [firstId, secondId, secondId].map((optionId, index) => ({
      name: `Take ${index}`,
      custom: { [camera.id]: optionId },
    })),
  );
  const page = await openFields(openApp, studio);
  await chooseItemAction(page, 'Camera', 'Edit');
  await getTextbox(page, 'Name').fill('Rig');
  await getTextbox(page, 'Option 1').fill('Main');
  await getButton(page, 'Remove option 2').tap();
  await expect(page.getByText('2 assets have this option')).toBeVisible();
  await getButton(page, 'Remove').tap();
  await getButton(page, 'Save').tap();
  await waitForSheetToClose(page);
  expect((await listFields(studio))[3]).toMatchObject({
    name: 'Rig',
    options: ['Main', 'Drone'],
    optionIds: [firstId, thirdId],
  });

  await expect
    .poll(() => studio.admin.get(`/fields/${camera.id}/usage`))
    .toMatchObject({ assetCount: 1 });
  await chooseItemAction(page, 'Rig', 'Delete');
  await expect(page.getByText('1 asset has a value')).toBeVisible();
  await getButton(page, 'Delete field').tap();
  await expect(getButton(page, 'Actions for Rig')).toBeHidden();
  expect(await listFieldNames(studio)).not.toContain('Rig');
});

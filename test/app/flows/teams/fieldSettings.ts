import { openApp } from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

const openFields = () =>
  openApp(studio.admin, `/app/workspaces/${studio.workspace.id}/fields`);
const listFields = async () => (await studio.admin.get('/overview')).fields;

/** Returns the field Camera, whose first option one asset has, and its second two. */
async function seedCameraInUse() {
  const { camera } = await server.seedFields(studio);
  await server.seedFolder(
    studio,
    [0, 1, 1].map((optionIndex, index) => ({
      name: `Take ${index}`,
      custom: { [camera.id]: camera.optionIds[optionIndex] },
    })),
  );
  return camera;
}

describe('field settings', () => {
  test('a new select field keeps its input through an error and a dismissal', async () => {
    await openFields();
    await press('New field');
    await fillField('Name', 'Camera');
    await press('Select', 'Create');
    await expectText('Add at least one option.');
    await fillField('Option 1', 'A cam');
    await press('Add option');
    await fillField('Option 2', 'Drone');
    await press('Add option', 'Close', 'Keep editing', 'Create');

    await expectText('Select · 2 options');
    expect(await listFields()).toMatchObject([
      { name: 'Camera', options: ['A cam', 'Drone'] },
    ]);
  });

  test('removing an option in use warns with the count', async () => {
    const [firstId, , thirdId] = (await seedCameraInUse()).optionIds;
    await openFields();
    await press('Actions for Camera', 'Edit');
    await fillField('Name', 'Rig');
    await fillField('Option 1', 'Main');
    await press('Remove option 2');
    await expectText('2 assets have this option');
    await press('Remove', 'Save');
    await expectEventually(async () => (await listFields())[3], {
      name: 'Rig',
      options: ['Main', 'Drone'],
      optionIds: [firstId, thirdId],
    });
  });

  test('deleting a field in use warns with the count', async () => {
    await seedCameraInUse();
    await openFields();
    await press('Actions for Camera', 'Delete');
    await expectText('3 assets have a value');
    await press('Delete field');
    await expectNoText('Actions for Camera');
    expect(await listFields()).toHaveLength(4);
  });
});

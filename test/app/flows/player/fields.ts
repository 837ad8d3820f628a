import { range } from 'es-toolkit';
import { openPlayer, readAsset } from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectText,
  fillField,
  listNames,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

/** Returns the function that reads the asset's custom values from the server. */
async function openFieldsTab(user, custom = {}) {
  const [assetId] = await server.seedFolder(studio, [
    { name: 'Take 1', custom },
  ]);
  await openPlayer(user, await readAsset(assetId));
  await press('Fields');
  return async () => (await readAsset(assetId)).custom;
}

async function saveText(label: string, text: string) {
  await fillField(label, text);
  await press('Save');
}

describe('the Fields tab', () => {
  test('a member edits a number, a person, an option and a text', async () => {
    const { scene, assignee, camera, notes } = await server.seedFields(studio);
    const readCustom = await openFieldsTab(studio.member);
    await press('Scene None');
    await saveText('Scene', '1,500');
    await expectText('could mean 1500 or 1.5');
    await saveText('Scene', ' 1,5 ');
    await press(
      'Assignee None',
      'Alex Lund',
      'Camera None',
      'Drone',
      'Notes None',
    );
    await saveText('Notes', 'Check the flare');

    await expectEventually(readCustom, {
      [scene.id]: 1.5,
      [assignee.id]: studio.reviewer.id,
      [camera.id]: camera.optionIds[2],
      [notes.id]: 'Check the flare',
    });
  });

  test('a reviewer reads the fields, and may only approve or reject', async () => {
    const { camera } = await server.seedFields(studio);
    await openFieldsTab(studio.reviewer, { [camera.id]: camera.optionIds[2] });
    await expectText('Drone');
    expect(listNames('button').join('\n')).not.toMatch(/^(Camera|Tags) /m);
    await press('Status No status');
    await expectEventually(() => listNames('radio'), ['Approved', 'Rejected']);
  });

  test('a long list of options is narrowed by typing', async () => {
    const field = await studio.admin.post('/fields', {
      workspaceId: studio.workspace.id,
      name: 'Location',
      type: 'select',
      options: [
        ...range(199).map(index => `Stage ${index}`),
        'Zürich, old town',
      ],
    });
    const readCustom = await openFieldsTab(studio.member);
    await press('Location None');
    await fillField('Search', 'town zurich');
    await expectEventually(() => listNames('radio'), ['Zürich, old town']);
    await press('Zürich, old town');
    await expectEventually(readCustom, { [field.id]: field.optionIds.at(-1) });
  });
});

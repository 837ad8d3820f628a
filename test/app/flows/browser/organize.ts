import {
  expectTiles,
  openBrowser,
  restartApp,
  seedTakes,
  selectTiles,
} from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectNoText,
  expectState,
  expectText,
  press,
  submitField,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

describe('organizing', () => {
  test('a new folder shows an invalid name inline', async () => {
    await openBrowser();
    await press('Add', 'New folder');
    await submitField('Name', 'a/b');
    await expectText('Names can\'t contain "/".');
    await submitField('Name', ' Selects ');
    await expectTiles(['Selects']);
  });

  test('a rename shows a taken name inline', async () => {
    await server.createFolder(studio, 'Selects');
    await seedTakes(1);
    await openBrowser();
    await press('Actions for Selects', 'Rename');
    await submitField('Name', 'take 1');
    await expectText('already an item named');
    await submitField('Name', 'Best');
    await expectTiles(['Best', 'Take 1']);
  });

  test('a name conflict offers Cancel and Keep both', async () => {
    const { id: folderId } = await server.createFolder(studio, 'A');
    await server.seedFolder(studio, [
      { name: 'Cut.mov' },
      { name: 'Cut.mov', folderId },
    ]);
    await openBrowser();
    const moveAndAnswer = answer =>
      press('Actions for Cut.mov', 'Move', 'A', 'Move here', answer);

    await moveAndAnswer('Cancel');
    expect(await server.listLivePaths(studio)).toEqual([
      'A/',
      'A/Cut.mov',
      'Cut.mov',
    ]);
    await moveAndAnswer('Keep both');
    await expectTiles(['A']);
    expect(await server.listLivePaths(studio)).toEqual([
      'A/',
      'A/Cut (2).mov',
      'A/Cut.mov',
    ]);
  });

  test('an asset is copied to a folder that the cached copy of another project lacks', async () => {
    await seedTakes(1);
    const project = await studio.admin.post('/projects', {
      workspaceId: studio.workspace.id,
      name: 'Showreel',
    });
    await openBrowser({ project });
    restartApp(`/app/projects/${studio.project.id}`);
    await server.createFolder({ ...studio, project }, 'Nature');
    await press(
      'Actions for Take 1',
      'Copy',
      'Expand Showreel',
      'Nature',
      'Copy here',
    );

    await expectText('Copied "Take 1" to Nature');
    expect(await server.listLivePaths({ ...studio, project })).toEqual([
      'Nature/',
      'Nature/Take 1',
    ]);
  });

  test('the Trash shows deletions live, and restores one, a selection or all', async () => {
    const folder = await server.createFolder(studio, 'Day 1');
    const assetIds = await seedTakes(4);
    await openBrowser();
    await press('More', 'Trash');
    await expectText('Trash is empty');

    await server.deleteItems(studio, [folder, ...assetIds.map(id => ({ id }))]);
    await press('Restore Day 1');
    await expectText(/^Restored.*Day 1/m);

    await press('Select', 'Take 1', 'Take 3', 'Restore');
    await expectText('Restored 2 items');
    expect(await server.listLivePaths(studio)).toEqual([
      'Day 1/',
      'Take 1',
      'Take 3',
    ]);

    await press('Restore all', 'Restore', 'Back to project');
    await expectTiles(['Day 1', 'Take 1', 'Take 2', 'Take 3', 'Take 4']);
  });

  test('an open Trash drops its rows when the project is lost', async () => {
    await server.deleteItems(studio, [
      await server.createFolder(studio, 'Day 1'),
    ]);
    await openBrowser({ user: studio.member });
    await press('More', 'Trash');
    await expectText('Day 1');
    await studio.admin.delete(`/projects/${studio.project.id}`);
    await expectText(/^Retry$/m);
    await expectNoText('Day 1');
  });

  test('a selection moves into a folder that is created in the picker', async () => {
    await seedTakes(3);
    await openBrowser();
    await selectTiles('Take 1', 'Take 2');
    await press('Move');
    await expectState('Move here', 'disabled');
    await press('New folder');
    await submitField('Name', 'Selects');
    await expectState('Selects', 'checked');
    await press('Move here');

    await expectText('Moved 2 items to Selects');
    await expectTiles(['Selects', 'Take 3']);
  });
});

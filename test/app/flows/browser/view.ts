import { TABLET } from '../../entry/support/launchApp';
import {
  expectTiles,
  openBrowser,
  seedTakes,
  selectTiles,
} from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectNoText,
  expectState,
  expectText,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function openFilteredFolder() {
  await server.createFolder(studio, 'Finals');
  await server.seedFolder(studio, [
    { name: 'A', status: 'rejected' },
    { name: 'B', status: 'rejected' },
    { name: 'C', status: 'approved' },
  ]);
  await openBrowser();
  await press('Filter', 'Rejected', 'Close');
}

describe("the Browser's view", () => {
  test('a view belongs to its folder until it is used for all folders', async () => {
    await server.createFolder(studio, 'Stills');
    await openBrowser();
    await press('View', 'S', 'Close', 'Stills', 'View');
    await expectState('M', 'checked');

    await press('L', 'Use for all folders', 'Back', 'View');
    await expectState('L', 'checked');
  });

  test('filters combine, and one with no result offers to clear it', async () => {
    const imageId = await server.seedMedia(studio, {
      kind: 'image',
      durationMs: null,
    });
    const match = { status: 'in_progress', rating: 4, tags: ['hero'] };
    const [id] = await server.seedFolder(studio, [
      { ...match, name: 'A' },
      { ...match, name: 'B' },
      { ...match, name: 'C', tags: [] },
      { ...match, name: 'D', rating: 3 },
      { ...match, name: 'E', status: 'rejected' },
      { ...match, name: 'F', mediaId: imageId },
    ]);
    await server.postComment(studio.admin, { id });
    await openBrowser();

    await press('Filter');
    for (const [controlName, expectedNames] of [
      ['Video', 'ABCDE'],
      ['In progress', 'ABCD'],
      ['4 stars', 'ABC'],
      ['hero', 'AB'],
      ['Has open comments', 'A'],
      ['5 stars', ''],
    ]) {
      await press(controlName);
      await expectTiles([...expectedNames]);
    }
    await expectText('Nothing matches this filter');
    await press('Close', 'Clear filter');
    await expectTiles([...'ABCDEF']);
  });

  test('in a view across folders, the Player names the folder', async () => {
    for (const name of ['A', 'B']) {
      const { id } = await server.createFolder(studio, `${name} cam`);
      await server.seedFolder(studio, [{ name: `${name}001` }], id);
    }
    await openBrowser();
    await press('Filter', /^Include subfolders/, 'Close', 'B001');
    await expectText(/^\d of 2 · B cam$/m);
  });

  test('under a filter, the count and Select all leave out folders', async () => {
    await openFilteredFolder();
    await expectText('2 of 3 match');
    await press('More', 'Select', 'Select all', 'Delete');
    await expectTiles(['Finals']);
  });

  test('an asset edited out of a filter stays selected, but Select all skips it', async () => {
    await openFilteredFolder();
    await selectTiles('A');
    await press('Status', 'In progress');
    await expectText('Set to In progress');
    await expectState('A', 'checked');

    await press('Select all');
    await expectState('B', 'checked');
    await expectState('A', 'checked', false);
  });

  test('a view sorted and grouped by a field recovers when it is deleted', async () => {
    const { camera } = await server.seedFields(studio);
    await server.seedFolder(studio, [
      { name: 'A' },
      { name: 'B', custom: { [camera.id]: camera.optionIds[0] } },
    ]);
    await openBrowser();
    await press(
      /^Sort:/,
      'Descending',
      'Camera',
      'View',
      /^Group by/,
      'Camera',
    );
    await expectText('No Camera, 1 item');
    await expectTiles(['B', 'A']);

    await studio.admin.delete(`/fields/${camera.id}`);
    await expectTiles(['A', 'B']);
    await expectText('Sort: Name, Ascending');
    await expectNoText(/^Group:/m);
  });

  test('on a tablet the list is a table whose headers sort, folders first', async () => {
    await server.createFolder(studio, 'Wides');
    await server.seedFolder(studio, [
      { name: 'Take 10', rating: 2 },
      { name: 'Take 2', rating: 4 },
      { name: 'Take 1' },
    ]);
    await openBrowser({ size: TABLET });
    await press('View', 'List', 'Close');
    await expectTiles(['Wides', 'Take 1', 'Take 2', 'Take 10']);
    await press('Sort by Rating');
    await expectTiles(['Wides', 'Take 10', 'Take 2', 'Take 1']);
    await press('Sorted by Rating, Ascending');
    await expectTiles(['Wides', 'Take 2', 'Take 10', 'Take 1']);
  });

  test('live updates move no tile until multi-select ends', async () => {
    const [firstId, , thirdId] = await seedTakes(3);
    await openBrowser();
    await press(/^Sort:/, 'Status');
    await selectTiles('Take 1', 'Take 2');

    await server.seedFolder(studio, [{ name: 'Arrival' }]);
    await server.deleteAsset(studio, firstId);
    await server.setStatus(studio.admin, thirdId, 'approved');
    await expectText('Approved');
    await expectTiles(['Removed', 'Take 2', 'Take 3']);
    await expectText('1 selected');

    await press('Cancel');
    await expectTiles(['Take 3', 'Arrival', 'Take 2']);
  });

  test('an asset with two tags shows twice and is selected once', async () => {
    await server.seedFolder(studio, [
      { name: 'Both', tags: ['aerial', 'night'] },
      { name: 'Drone', tags: ['aerial'] },
      { name: 'Stars', tags: ['night'] },
    ]);
    await openBrowser();
    await press('View', /^Group by/, 'Tags');
    await expectTiles(['Both', 'Drone', 'Both', 'Stars']);

    await selectTiles('Both');
    await expectText('1 selected');
    await press('Select all in night');
    await expectText('2 selected');
    await press('Select all');
    await expectText('3 selected');
  });
});

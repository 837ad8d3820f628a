import {
  expectTiles,
  openBrowser,
  readAsset,
  selectTiles,
} from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

describe('bulk edits', () => {
  test('the bulk bar shows a mixed Status, and sets it on the selection only', async () => {
    await server.seedFolder(studio, [
      { name: 'A', status: 'rejected' },
      { name: 'B' },
      { name: 'C' },
    ]);
    await openBrowser();
    await selectTiles('A', 'B');
    await press('Status');
    await expectText('Status · Mixed');
    await press('Approved');

    await expectText('Status of A: Approved');
    await expectText('Status of B: Approved');
    await expectText('Status of C: No status');
    await expectText('2 selected');
  });

  test('a version that arrives under the Status sheet takes no approval', async () => {
    const asset = await server.seedAsset(studio);
    await openBrowser();
    await selectTiles('Clip.mp4');
    await press('Status');
    await server.seedVersion(studio, asset);
    await expectText(/^v2$/m);
    await press('Approved');
    await expectEventually(() => readAsset(asset.id), {
      verdict: 'waiting',
      olderVersions: [{ verdict: 'approved' }],
    });
  });

  test('Undo of a custom field restores the value of each asset', async () => {
    const { camera } = await server.seedFields(studio);
    const custom = { [camera.id]: camera.optionIds[2] };
    const assetIds = await server.seedFolder(studio, [
      { name: 'A', custom },
      { name: 'B' },
    ]);
    const listCameras = async () =>
      (await Promise.all(assetIds.map(readAsset))).map(
        asset => asset.custom[camera.id],
      );
    await openBrowser();
    await selectTiles('A', 'B');
    await press('More', 'Set field', /^Camera/, 'B cam');
    await expectText('Set Camera to B cam');
    await expectEventually(listCameras, [
      camera.optionIds[1],
      camera.optionIds[1],
    ]);

    await press('Undo');
    await expectEventually(listCameras, [camera.optionIds[2], undefined]);
  });

  test('a tag change shows mixed tags and suggestions, and can be undone', async () => {
    const assetIds = await server.seedFolder(studio, [
      { name: 'A', tags: ['hero', 'old'] },
      { name: 'B', tags: ['old'] },
      { name: 'C', tags: ['aerial'] },
    ]);
    const listTags = async () =>
      (await Promise.all(assetIds.map(readAsset))).map(({ tags }) =>
        tags.sort().join(),
      );
    await openBrowser();
    await selectTiles('A', 'B');
    await press('Tag');
    await expectText('On 1 of 2');
    await press('old', 'aerial');
    await fillField('Find or add a tag', 'new');
    await press('Done');

    await expectText('Added #aerial #new · Removed #old');
    await expectEventually(listTags, [
      'aerial,hero,new',
      'aerial,new',
      'aerial',
    ]);
    await press('Undo');
    await expectEventually(listTags, ['hero,old', 'old', 'aerial']);
  });

  test('a rename by pattern previews a taken name, reports it, and is undone', async () => {
    const names = ['A.mp4', 'B.mp4', 'Take 02.mp4'];
    await server.seedFolder(
      studio,
      names.map(name => ({ name })),
    );
    await openBrowser();
    await selectTiles('A.mp4', 'B.mp4');
    await press('More', 'Rename by pattern');
    await fillField('New name', 'Take {Number}');
    await expectText('That name is taken. Stays B.mp4');
    await press('Rename 1 of 2');
    await expectText('1 of 2 done');
    await expectTiles(['B.mp4', 'Take 01.mp4', 'Take 02.mp4']);

    await press('Undo');
    await expectTiles(names);
  });

  test('previews tell equal names apart by their folders', async () => {
    for (const name of ['A cam', 'B cam']) {
      const { id } = await server.createFolder(studio, name);
      await server.seedFolder(studio, [{ name: 'C0001.mp4' }], id);
    }
    await openBrowser();
    await press('Filter', /^Include subfolders/, 'Close');
    await press('More', 'Select', 'Select all', 'More', 'Rename by pattern');
    await expectText('B cam · Was C0001.mp4');

    await press('Close', /^Stack/);
    await expectText(/^Oldest · [AB] cam$/m);
    await press('Stack 2 files');
    await expectTiles(['C0001.mp4']);
  });
});

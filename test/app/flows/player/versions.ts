import {
  getPlayerPath,
  openApp,
  openPlayer,
  readAsset,
  seedTakes,
} from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectFieldValue,
  expectNoText,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

async function openWithDraft(asset) {
  await openPlayer(studio.reviewer, asset);
  await fillField('Comment', 'Too warm');
}

/** Returns the version that remains. */
async function removeShownVersion() {
  const firstCut = await server.seedAsset(studio);
  const secondCut = await server.seedVersion(studio, firstCut);
  await openWithDraft(secondCut);
  await studio.admin.delete(`/versions/${secondCut.versionId}`);
  await expectText('The version you opened is gone. This is v1.');
  return firstCut;
}

describe('versions in the Player', () => {
  test('Undo brings back a removed version with its comments', async () => {
    const asset = await server.seedVersion(
      studio,
      await server.seedAsset(studio),
    );
    await server.postComment(studio.admin, asset, { text: 'Only on v2' });
    await openPlayer(studio.admin, asset);
    await press('Versions, showing v2', 'Remove v2');
    await expectText('Removed v2');
    await expectNoText('Only on v2');

    await press('Undo');
    await expectText('Versions, showing v2');
    await expectText('Only on v2');
  });

  test('a Player that has lost its version stays on the substitute', async () => {
    await server.seedVersion(studio, await removeShownVersion());
    await expectText("You're viewing v1. Open v3");
  });

  test('a draft on a removed version can be brought to the one on screen', async () => {
    await removeShownVersion();
    await press(/^Your draft is on a version that is gone/);
    await expectFieldValue('Comment', 'Too warm');
  });

  test('a banner leads to a draft on an older version', async () => {
    const clip = await server.seedAsset(studio);
    await openWithDraft(clip);
    await server.seedVersion(studio, clip);
    await press("You're viewing v1. Open v2", /^You have a draft on v1/);
    await expectFieldValue('Comment', 'Too warm');
  });

  test('an open Player and its draft follow a version that is stacked', async () => {
    const assetIds = await seedTakes(2);
    await openWithDraft(await readAsset(assetIds[1]));
    await studio.admin.post(`/projects/${studio.project.id}/stacks`, {
      assetIds,
    });
    await expectText('Versions, showing v2');
    await expectFieldValue('Comment', 'Too warm');
  });

  test('a linked comment opens its own version, which stays when the comment is deleted', async () => {
    const asset = await server.seedAsset(studio);
    const { id } = await server.postComment(studio.admin, asset, {
      text: 'Too warm',
    });
    await server.seedVersion(studio, asset);
    await openApp(studio.member, `${getPlayerPath(asset)}?commentId=${id}`);
    await expectText('Versions, showing v1');
    await expectText('Too warm');

    await studio.admin.delete(`/comments/${id}`);
    await expectNoText('Too warm');
    await expectText('Versions, showing v1');
  });
});

import { waitForScreen } from '../../entry/support/launchApp';
import { isHidden, listNativeViews } from '../../entry/support/nativeViews';
import {
  openApp,
  openBrowser,
  openPlayer,
  seedTakes,
  selectTiles,
} from '../support/appSteps';
import { loseNextReply } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectFieldValue,
  expectText,
  fillField,
  listNames,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

function expectEditorAssets(names: string[]) {
  return expectEventually(
    () =>
      listNativeViews(isHidden).flatMap(
        ({ props }) => props.testID?.match(/(?<=^drag-).*/) ?? [],
      ),
    names,
  );
}

async function startShareInPlayer() {
  const asset = await server.seedAsset(studio, { name: 'Hero.mp4' });
  await openPlayer(studio.admin, asset);
  await press('Share');
  await fillField('Title', 'Round 1');
  return asset;
}

describe('the share editor', () => {
  test('a share started in the Player holds its asset, and asks before it is discarded', async () => {
    await startShareInPlayer();
    await expectEditorAssets(['Hero.mp4']);
    await press('Back', 'Keep editing');
    await expectFieldValue('Title', 'Round 1');
    await press('Back', 'Discard');
    await expectText(/^Approve$/m);
  });

  test('retrying Create link after a lost reply makes one share', async () => {
    await startShareInPlayer();
    loseNextReply(/^POST .*\/shares$/);
    await press('Create link');
    await waitForScreen(() => expect(listNames('alert')).not.toEqual([]));
    await press('Create link');
    await expectText('Copy link');
    expect((await studio.admin.get('/shares')).items).toHaveLength(1);
  });

  test('a version that arrives under the form is shared only by a second press', async () => {
    await server.seedVersion(studio, await startShareInPlayer());
    await press('Create link');
    await expectText('Hero.mp4 is now at v2.');
    expect((await studio.admin.get('/shares')).items).toEqual([]);
    await press('Create link');
    await expectText('Copy link');
  });

  test('a version that arrives after Update to latest stops the first Save', async () => {
    const asset = await server.seedAsset(studio);
    const share = await server.createShare(studio, [asset]);
    await server.seedVersion(studio, asset);
    await openApp(studio.admin, `/app/shares/${share.id}`);
    await press('Edit', /^Update to latest/);
    await server.seedVersion(studio, asset);
    await press('Save');
    await expectText('Clip.mp4 is now at v3.');
  });

  test('an invitee list names the entry that is no address', async () => {
    await startShareInPlayer();
    await press(/^Invite-only/);
    await fillField(
      'Email addresses',
      'rae@client.example, lee.client.example',
    );
    await press('Create link');
    await expectText('"lee.client.example" isn\'t an email address.');
  });

  test("a new share returns to the Player that another share's page opened", async () => {
    const share = await server.createShare(studio, [
      await server.seedAsset(studio, { name: 'Hero.mp4' }),
    ]);
    await openApp(studio.admin, `/app/shares/${share.id}`);
    await press(/^Hero/);
    await expectText(/^Approve$/m);
    await press('Share');
    await fillField('Title', 'Round 2');
    await press('Create link');
    await expectText('Copy link');
    await press('Back');
    await expectText(/^Approve$/m);
  });

  test("a share starts from the Browser's row menu or selection", async () => {
    await seedTakes(3);
    await openBrowser();
    await press('Actions for Take 2', 'Share');
    await expectEditorAssets(['Take 2']);
    await press('Back');

    await selectTiles('Take 1', 'Take 3');
    await press('Share');
    await expectEditorAssets(['Take 1', 'Take 3']);
  });

  test('a folder with no files cannot be shared', async () => {
    await server.createFolder(studio, 'Empty');
    await openBrowser();
    await press('Actions for Empty', 'Share');
    await expectText('There are no files inside.');
  });

  test('a member who may not share is told why', async () => {
    await openPlayer(studio.member, await server.seedAsset(studio));
    await press('Share');
    await expectText('turn on "Members can share"');
  });
});

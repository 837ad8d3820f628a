import { openPlayer, readAsset, seedTakes } from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectState,
  expectText,
  listNames,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

const LANDSCAPE = { width: 844, height: 390 };
const SETTLE_DELAY_MS = 400;

async function openWithAutoAdvance(user) {
  const assetIds = await seedTakes(3);
  await openPlayer(user, await readAsset(assetIds[0]));
  await press('More', 'Display', /^Next after rating or deciding/, 'Done');
  return assetIds;
}

describe('decisions', () => {
  test('a member approves over an objection, sets it aside, and withdraws', async () => {
    const asset = await server.seedAsset(studio);
    await server.setStatus(
      await server.seedVisitor(studio, [asset]),
      asset.id,
      'rejected',
    );
    await openPlayer(studio.member, asset);

    await press('Approve');
    await expectText('Status: Approved, but changes are requested');
    await press(/^Decisions: Approved, but changes are requested/, 'Set aside');
    await expectText('Set this decision aside?');
    await press('Set aside');
    await expectText('Decisions: You approved');

    await press('Approved', 'Withdraw approval');
    await expectText('Decisions: Waiting for a decision');
    await expectText('Status: Needs review');
  });

  test("on a phone on its side, someone else's objection stays in view", async () => {
    const asset = await server.seedAsset(studio);
    await server.setStatus(studio.reviewer, asset.id, 'rejected');
    await openPlayer(studio.member, asset, LANDSCAPE);
    await press('Approve');
    await expectText(
      'Decisions: Approved, but changes are requested, Alex Lund requested changes',
    );
  });

  test('on a phone on its side, a new version is announced and takes the Status control', async () => {
    const asset = await server.seedAsset(studio);
    await openPlayer(studio.member, asset, LANDSCAPE);
    await expectText('Status: No status');
    await server.seedVersion(studio, asset);

    await expectText("You're viewing v1. Open v2");
    await expectNoText(/^Status/m);
    await press("You're viewing v1. Open v2");
    await expectText('Status: Needs review');
  });

  test("a removed version's Status sheet closes, and decides nothing on its substitute", async () => {
    const recut = await server.seedVersion(
      studio,
      await server.seedAsset(studio),
    );
    await openPlayer(studio.member, recut);
    await press('Status: Needs review');
    await expectText('In progress');
    await studio.admin.delete(`/versions/${recut.versionId}`);
    await expectText('The version you opened is gone.');
    await expectNoText('In progress');
  });

  test('with "Next after rating or deciding", each asset takes one press', async () => {
    const assetIds = await openWithAutoAdvance(studio.member);
    await press('4 stars');
    await expectText('2 of 3');
    await press('Approve');
    await expectText('3 of 3');
    await expectEventually(
      () => Promise.all(assetIds.map(readAsset)),
      [
        { status: 'none', rating: 4 },
        { status: 'approved', rating: 0 },
        { status: 'none', rating: 0 },
      ],
    );
  });

  describe('while the next asset settles', () => {
    const startTimer = global.setTimeout;
    afterEach(() => {
      global.setTimeout = startTimer;
    });

    test('a second press cannot reach its Approve', async () => {
      await openWithAutoAdvance(studio.reviewer);
      await expectState('Approve', 'disabled', false);
      global.setTimeout = (callback, delayMs) =>
        delayMs === SETTLE_DELAY_MS ? 0 : startTimer(callback, delayMs);
      await press('Approve');
      await expectText('2 of 3');
      expect(listNames('button')).not.toContain('Approve');
    });
  });
});

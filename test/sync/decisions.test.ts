import { beforeEach, describe, expect, test } from 'vitest';
import { selectAssetDecisions, selectAssets } from '../../src/sync/selectors';
import { requestApproval } from '../support/approvalSteps';
import { setUpStudio, setUpTestServer } from '../support/setUpTestServer';
import { seedAsset, seedVisitor, updateProjectRow } from '../support/studio';
import { seedVersion } from '../support/versions';
import { queueFieldEdit, startTestDevice } from './support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
// A device knows the server's time only roughly, so steps are dated well apart.
const STEP_GAP_MS = 30_000;
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

async function setStatus(actor, status) {
  server.clock.offsetMs += STEP_GAP_MS;
  await actor.patch(`/assets/${asset.id}`, {
    status,
    updatedAt: server.clock.now(),
  });
  server.clock.offsetMs += STEP_GAP_MS;
}

const readServerAsset = () => studio.admin.get(`/assets/${asset.id}`);
const listTargets = () => [{ assetId: asset.id, versionId: asset.versionId }];

describe('offline', () => {
  async function startOfflineDevice(user) {
    const device = await startTestDevice(user);
    await device.sync.pullProject(asset.projectId);
    device.network.isOffline = true;
    return device;
  }

  const getAsset = device =>
    selectAssets(device.getState(), asset.projectId).get(asset.id);

  test('an approval shows in the verdict', async () => {
    const device = await startOfflineDevice(studio.member);
    await queueFieldEdit(device, asset, { status: 'approved' });
    expect(getAsset(device)).toMatchObject({
      status: 'approved',
      verdict: 'approved',
    });
  });

  test("a reviewer's approval does not hide a guest's objection", async () => {
    await setStatus(await seedVisitor(studio, [asset]), 'rejected');
    const device = await startOfflineDevice(studio.reviewer);
    await queueFieldEdit(device, asset, { status: 'approved' });
    expect(getAsset(device).verdict).toBe('rejected');
  });

  test("an approver's approval shows in the count, and leaves Status to the verdict", async () => {
    const { admin, member, reviewer } = studio;
    await requestApproval(admin, [asset], [member, reviewer]);
    const device = await startOfflineDevice(reviewer);
    await queueFieldEdit(device, asset, { status: 'approved' });
    expect(getAsset(device)).toMatchObject({
      status: 'needs_review',
      verdict: 'waiting',
      approval: { approvedCount: 1, approverCount: 2 },
    });
  });

  test("a reviewer's approval does not meet a request with outside approvers", async () => {
    const { admin, reviewer } = studio;
    await requestApproval(
      admin,
      [asset],
      [reviewer, { email: 'rae@example.com' }],
    );
    const device = await startOfflineDevice(reviewer);
    await queueFieldEdit(device, asset, { status: 'approved' });
    expect(getAsset(device).verdict).toBe('waiting');
  });

  test('a decision on an older version changes only its verdict', async () => {
    await seedVersion(studio, asset);
    const device = await startOfflineDevice(studio.member);
    await queueFieldEdit(device, asset, { status: 'rejected' });
    expect(getAsset(device)).toMatchObject({
      status: 'needs_review',
      verdict: 'waiting',
      olderVersions: [{ verdict: 'rejected' }],
    });
  });

  test('a withdrawal shows in Status, the verdict and the history', async () => {
    await setStatus(studio.member, 'approved');
    const device = await startOfflineDevice(studio.member);
    await device.sync.enqueueEdit(asset.projectId, {
      type: 'withdrawal',
      targets: listTargets(),
    });
    expect(getAsset(device)).toMatchObject({
      status: 'needs_review',
      verdict: 'waiting',
    });
    expect(
      selectAssetDecisions(device.getState(), asset.projectId, asset.id),
    ).toMatchObject([{ state: 'withdrawn', isPending: true }]);
  });
});

describe('Retry of a refused edit', () => {
  let device;

  beforeEach(async () => {
    device = await startTestDevice(studio.member);
    await updateProjectRow(studio, { archived: true });
    await queueFieldEdit(device, asset, { status: 'in_progress' });
    await device.sync.refreshAll();
    await updateProjectRow(studio, { archived: false });
  });

  async function retryEdit() {
    await device.restart();
    await device.sync.retryRefusedEdit(device.getState().refusedEdits[0]);
    await device.sync.refreshAll();
    return (await readServerAsset()).status;
  }

  test('applies it', async () => {
    expect(await retryEdit()).toBe('in_progress');
  });

  test("keeps someone's later approval", async () => {
    await setStatus(studio.admin, 'approved');
    expect(await retryEdit()).toBe('approved');
  });
});

describe('an Undo queued in format 1', () => {
  async function restartWithUndo(undoneStatus, status) {
    const device = await startTestDevice(studio.member);
    const edit = {
      type: 'fields',
      id: crypto.randomUUID(),
      projectId: asset.projectId,
      author: {
        authorId: studio.member.id,
        authorName: 'Mika Kim',
        authorIsGuest: false,
      },
      createdAt: server.clock.now(),
      sequence: 1,
      targets: listTargets(),
      patch: { status },
      undoneStatus,
    };
    await device.records.writeBatch(`${device.storageScope}/queue`, {
      put: [
        { key: edit.id, value: JSON.stringify({ formatVersion: 1, edit }) },
      ],
    });
    await device.restart();
    return device;
  }

  test('withdraws the approval that it undoes', async () => {
    await setStatus(studio.member, 'approved');
    await restartWithUndo('approved', 'needs_review');
    expect(await readServerAsset()).toMatchObject({
      status: 'needs_review',
      verdict: 'waiting',
    });
  });

  test('restores a Status that is no decision', async () => {
    await restartWithUndo('needs_review', 'in_progress');
    expect((await readServerAsset()).status).toBe('in_progress');
  });

  test('goes to Not sent if it would record a decision', async () => {
    const device = await restartWithUndo('in_progress', 'approved');
    expect(device.getState().refusedEdits).toMatchObject([
      { patch: { status: 'approved' } },
    ]);
  });
});

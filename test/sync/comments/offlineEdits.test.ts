import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendCommentEdit } from '../../../src/sync/commentEdits';
import { selectAssetComments } from '../../../src/sync/selectors';
import {
  ARROW_DRAWING,
  listComments,
  postComment,
} from '../../support/comments';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';
import {
  queueComment,
  queueFieldEdit,
  startTestDevice,
} from '../support/testDevice';

const CROP = { aspectRatio: 1, position: 0.25 };
const EXPECTED_COMMENT = {
  crop: CROP,
  reactions: [{ emoji: '🎉' }],
  text: 'Second wording',
  editedAt: expect.any(String),
  resolved: true,
  annotation: ARROW_DRAWING,
};

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;
let asset;
let device;

beforeEach(async () => {
  studio = await createStudio(server);
  asset = await seedAsset(studio);
  device = await startTestDevice(studio.member);
  await device.sync.pullProject(asset.projectId);
});

function listShownComments() {
  return selectAssetComments(device.getState(), asset.projectId, asset.id);
}

async function restartDevice() {
  await device.restart();
  await device.sync.pullProject(asset.projectId);
}

/** Uses every kind of edit, and leaves one comment: EXPECTED_COMMENT. */
async function queueReviewOffline() {
  const [rootId, replyId] = [randomUUID(), randomUUID()];
  const { versionId } = asset;
  device.network.isOffline = true;
  for (const edit of [
    {
      type: 'createComment',
      request: {
        id: rootId,
        versionId,
        text: 'First',
        timecodeMs: 40,
        annotation: ARROW_DRAWING,
        crop: CROP,
      },
    },
    {
      type: 'createComment',
      request: { id: replyId, versionId, text: 'Reply', parentId: rootId },
    },
    {
      type: 'editComment',
      commentId: rootId,
      text: 'Second wording',
      mentionedUserIds: [],
    },
    {
      type: 'editComment',
      commentId: replyId,
      text: 'Typo',
      mentionedUserIds: [],
    },
    ...[
      { emoji: '👍', active: true },
      { emoji: '🎉', active: true },
      { emoji: '👍', active: false },
    ].map(reaction => ({
      type: 'reactToComment',
      commentId: rootId,
      reaction,
    })),
    { type: 'resolveComment', commentId: rootId, resolved: true },
    { type: 'deleteComment', commentId: replyId },
  ]) {
    await device.sync.enqueueEdit(asset.projectId, {
      ...edit,
      assetId: asset.id,
    });
  }
}

test('offline edits show as pending after a restart', async () => {
  await queueReviewOffline();
  await restartDevice();
  expect(listShownComments()).toMatchObject([
    { ...EXPECTED_COMMENT, isPending: true },
  ]);
});

test('offline edits replay to the result that the device showed', async () => {
  await queueReviewOffline();
  device.network.isOffline = false;
  await device.sync.refreshAll();
  const stored = await listComments(studio.admin, asset);
  expect(stored).toMatchObject([EXPECTED_COMMENT]);
  expect(listShownComments()).toEqual(stored);
});

test('sending the whole queue twice is harmless', async () => {
  await queueReviewOffline();
  const { queue } = device.getState();
  const { api } = await startTestDevice(studio.member);
  for (const edit of [...queue, ...queue]) {
    await sendCommentEdit(api, edit);
  }
  expect(await listComments(studio.admin, asset)).toMatchObject([
    EXPECTED_COMMENT,
  ]);
});

test("someone else's drawing shows after an offline restart", async () => {
  await postComment(studio.admin, asset, {
    timecodeMs: 0,
    annotation: ARROW_DRAWING,
  });
  await device.sync.pullProject(asset.projectId);
  device.network.isOffline = true;
  await restartDevice();
  expect(listShownComments()).toMatchObject([{ annotation: ARROW_DRAWING }]);
});

test('a refused comment is kept with its latest wording', async () => {
  await queueReviewOffline();
  await studio.admin.patch(`/projects/${asset.projectId}`, { archived: true });
  device.network.isOffline = false;
  await device.sync.refreshAll();
  await restartDevice();
  const textEdits = device
    .getState()
    .refusedEdits.filter(({ type }) =>
      ['createComment', 'editComment'].includes(type),
    );
  expect(textEdits).toMatchObject([{ request: { text: 'Second wording' } }]);
});

test('a rewording stays a separate edit if only the repeat of its comment was refused', async () => {
  await queueReviewOffline();
  await postComment(studio.member, asset, device.getState().queue[0].request);
  await studio.admin.patch(`/projects/${asset.projectId}`, { archived: true });
  device.network.isOffline = false;
  await device.sync.refreshAll();
  expect(device.getState().refusedEdits).toContainEqual(
    expect.objectContaining({ type: 'editComment', text: 'Second wording' }),
  );
});

test('a queued pin has no number until the server gives it one', async () => {
  const position = { timecodeMs: 0, anchor: { x: 0.5, y: 0.5 } };
  device.network.isOffline = true;
  const commentId = await queueComment(device, asset, 'Mine', position);
  const getPinNumber = () =>
    listShownComments().find(({ id }) => id === commentId).pinNumber;
  expect(getPinNumber()).toBeNull();

  await postComment(studio.admin, asset, position);
  device.network.isOffline = false;
  await restartDevice();
  await expect.poll(getPinNumber).toBe(2);
});

describe('with storage that refuses every write', () => {
  beforeEach(() => {
    device.records.writeBatch = () => Promise.reject(new Error('Storage lost'));
  });

  test('a comment reaches the server, and leaves the queue', async () => {
    await queueComment(device, asset, 'Warmer');
    expect(await listComments(studio.admin, asset)).toMatchObject([
      { text: 'Warmer' },
    ]);
    expect(listShownComments()).toMatchObject([{ text: 'Warmer' }]);
    expect(device.getState().queue).toEqual([]);
  });

  test('an approval reaches the server', async () => {
    await queueFieldEdit(device, asset, { status: 'approved' });
    expect(await studio.admin.get(`/assets/${asset.id}`)).toMatchObject({
      status: 'approved',
    });
  });

  test('a deletion reaches the server', async () => {
    const commentId = await queueComment(device, asset, 'Warmer');
    await device.sync.enqueueEdit(asset.projectId, {
      type: 'deleteComment',
      assetId: asset.id,
      commentId,
    });
    expect(await listComments(studio.admin, asset)).toEqual([]);
  });

  test('a refused comment is listed with its reason, and does not block the next', async () => {
    await queueComment(device, { ...asset, id: randomUUID() }, 'Cooler');
    await queueComment(device, asset, 'Warmer');
    expect(device.getState()).toMatchObject({
      queue: [],
      refusedEdits: [
        { request: { text: 'Cooler' }, refusal: expect.any(String) },
      ],
    });
    expect(await listComments(studio.admin, asset)).toMatchObject([
      { text: 'Warmer' },
    ]);
  });

  test('an offline comment is rejected and undone', async () => {
    device.network.isOffline = true;
    await expect(queueComment(device, asset, 'Warmer')).rejects.toThrow(
      'Storage lost',
    );
    expect(listShownComments()).toEqual([]);
  });
});

import { beforeEach, describe, expect, test, vi } from 'vitest';
import { MAX_UPLOAD_ATTEMPTS } from '../../../src/sync/attachmentUploader';
import { selectAssetComments } from '../../../src/sync/selectors';
import { listComments } from '../../support/comments';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  createStudio,
  seedAsset,
  updateProjectRow,
} from '../../support/studio';
import { hangUntilAborted } from '../support/memoryFiles';
import { queueComment, startTestDevice } from '../support/testDevice';

const STORAGE_FULL_REPLY = {
  status: 507,
  body: JSON.stringify({ code: 'storage_full', message: 'Storage is full.' }),
};
const EXPECTED_COMMENT = {
  text: 'See these',
  attachments: [
    { name: 'A.txt', size: 5 },
    { name: 'B.txt', size: 5 },
  ],
};

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;
let asset;
let device;
let commentId;

// Every test starts offline, with EXPECTED_COMMENT in the queue.
beforeEach(async () => {
  studio = await createStudio(server);
  asset = await seedAsset(studio);
  device = await startTestDevice(studio.reviewer);
  await device.sync.pullProject(asset.projectId);
  // Without its socket and timer, the device sends only when a test flushes.
  device.sync.stop();
  device.network.isOffline = true;
  commentId = await queueComment(device, asset, 'See these', {
    fileNames: ['A.txt', 'B.txt'],
  });
  await flushQueue();
});

async function flushQueue(flushCount = 1) {
  for (let index = 0; index < flushCount; index += 1) {
    await device.sync.refreshAll();
  }
}

function reconnectDevice(flushCount = 1) {
  device.network.isOffline = false;
  return flushQueue(flushCount);
}

function queueChange(change) {
  return device.sync.enqueueEdit(asset.projectId, {
    ...change,
    assetId: asset.id,
    commentId,
  });
}

const listPostedComments = () => listComments(studio.admin, asset);
const listFileIds = () => [...device.files.bytesById.keys()];

describe('sending', () => {
  test('the comment shows as pending with its files after a restart', async () => {
    await device.restart();
    await device.sync.pullProject(asset.projectId);
    expect(
      selectAssetComments(device.getState(), asset.projectId, asset.id),
    ).toMatchObject([
      {
        ...EXPECTED_COMMENT,
        isPending: true,
        localFiles: [{ name: 'A.txt' }, { name: 'B.txt' }],
      },
    ]);
  });

  test('the files follow a version that was stacked meanwhile', async () => {
    const stack = await seedAsset(studio);
    await studio.admin.post(`/projects/${asset.projectId}/stacks`, {
      assetIds: [stack.id, asset.id],
    });
    await reconnectDevice();
    expect(await listComments(studio.admin, stack)).toMatchObject([
      EXPECTED_COMMENT,
    ]);
  });

  test('a later comment does not overtake a failed upload', async () => {
    await queueComment(device, asset, 'Later');
    device.files.interceptSend = vi
      .fn()
      .mockReturnValueOnce(STORAGE_FULL_REPLY);
    await reconnectDevice(2);
    expect(await listPostedComments()).toMatchObject([
      EXPECTED_COMMENT,
      { text: 'Later' },
    ]);
  });

  test('a reply and an edit apply to the pending comment', async () => {
    await queueComment(device, asset, 'Reply', { parentId: commentId });
    await queueChange({
      type: 'editComment',
      text: 'Reworded',
      mentionedUserIds: [],
    });
    await reconnectDevice();
    expect(await listPostedComments()).toMatchObject([
      { ...EXPECTED_COMMENT, text: 'Reworded' },
      { text: 'Reply', parentId: commentId },
    ]);
  });

  test('an earlier edit leaves the queue before an upload starts', async () => {
    await queueComment(device, asset, 'Later', { fileNames: ['C.txt'] });
    const queueLengths = [];
    device.files.interceptSend = () => {
      queueLengths.push(device.getState().queue.length);
    };
    await reconnectDevice();
    expect(queueLengths).toEqual([2, 2, 1]);
  });

  test('progress runs over all files', async () => {
    const fractions = [];
    device.files.interceptSend = ({ onProgress }) => {
      onProgress(4);
      fractions.push(device.sync.uploadProgress.getState().fraction);
    };
    await reconnectDevice();
    expect(fractions).toEqual([0.4, 0.9]);
  });

  test('a second attempt skips the files that arrived', async () => {
    device.files.interceptSend = vi
      .fn()
      .mockReturnValueOnce(undefined)
      .mockReturnValueOnce(STORAGE_FULL_REPLY);
    await reconnectDevice(2);
    expect(device.files.interceptSend).toHaveBeenCalledTimes(3);
  });

  test('an outage costs no attempt', async () => {
    await flushQueue(MAX_UPLOAD_ATTEMPTS);
    await reconnectDevice();
    expect(await listPostedComments()).toMatchObject([EXPECTED_COMMENT]);
  });

  test('a rate limit costs no attempt', async () => {
    device.files.interceptSend = () => ({
      status: 429,
      body: JSON.stringify({ code: 'rate_limited', message: 'Try later.' }),
    });
    await reconnectDevice(MAX_UPLOAD_ATTEMPTS);
    device.files.interceptSend = vi.fn();
    await flushQueue();
    expect(await listPostedComments()).toMatchObject([EXPECTED_COMMENT]);
  });

  test('another account never uploads the files', async () => {
    await device.sessionManager.startSession(server.url, studio.admin.session);
    device.files.interceptSend = vi.fn();
    await reconnectDevice(MAX_UPLOAD_ATTEMPTS);
    expect(device.files.interceptSend).not.toHaveBeenCalled();
    expect(device.getState().queue).toHaveLength(1);
  });

  test('posting deletes the local files', async () => {
    await reconnectDevice();
    expect(listFileIds()).toEqual([]);
  });

  test('signing out deletes the local files', async () => {
    await device.sync.wipeStoredData();
    expect(listFileIds()).toEqual([]);
  });
});

describe('refusal', () => {
  test.each([
    [
      'a refused file',
      () => device.files.bytesById.set(listFileIds()[0], Buffer.alloc(0)),
      "“A.txt” didn't upload. This file is empty.",
    ],
    [
      'a lost local file',
      () => device.files.bytesById.delete(listFileIds()[1]),
      expect.stringMatching(/B\.txt. didn't upload/),
    ],
    [
      'an upload that keeps failing',
      () => {
        device.files.interceptSend = () => STORAGE_FULL_REPLY;
      },
      "“A.txt” didn't upload. Storage is full.",
    ],
  ])(
    '%s moves the comment to Not sent and frees the queue',
    async (_name, causeFailure, expectedReason) => {
      await queueComment(device, asset, 'Later');
      causeFailure();
      await reconnectDevice(MAX_UPLOAD_ATTEMPTS);
      expect(device.getState().refusedEdits).toMatchObject([
        { request: { text: 'See these' }, refusal: expectedReason },
      ]);
      expect(await listPostedComments()).toMatchObject([{ text: 'Later' }]);
    },
  );

  test('a queued file over 25 MB stays on the device, under Not sent', async () => {
    device.files.bytesById.set(listFileIds()[0], Buffer.alloc(25_000_001));
    await reconnectDevice(MAX_UPLOAD_ATTEMPTS);
    expect(device.getState().refusedEdits).toMatchObject([
      { refusal: "“A.txt” didn't upload. An attachment can be up to 25 MB." },
    ]);
    expect(listFileIds()).toHaveLength(2);
  });

  async function causeRefusal() {
    await updateProjectRow(studio, { reviewersCanComment: false });
    await reconnectDevice();
    await updateProjectRow(studio, { reviewersCanComment: true });
    await device.restart();
    return device.getState().refusedEdits[0];
  }

  test('Retry sends the comment with its files', async () => {
    const refusedEdit = await causeRefusal();
    await device.sync.retryRefusedEdit(refusedEdit);
    await flushQueue();
    expect(await listPostedComments()).toMatchObject([EXPECTED_COMMENT]);
    expect(device.getState().refusedEdits).toEqual([]);
  });

  test('Discard deletes the local files', async () => {
    const refusedEdit = await causeRefusal();
    await device.sync.discardRefusedEdit(refusedEdit);
    expect(listFileIds()).toEqual([]);
  });
});

describe('deleting the pending comment', () => {
  test('uploads nothing and leaves nothing behind', async () => {
    await queueChange({ type: 'resolveComment', resolved: true });
    await queueChange({ type: 'deleteComment' });
    await device.restart();
    device.files.interceptSend = vi.fn();
    await reconnectDevice();
    expect(device.files.interceptSend).not.toHaveBeenCalled();
    expect(device.getState()).toMatchObject({ queue: [], refusedEdits: [] });
    expect(listFileIds()).toEqual([]);
  });

  test('aborts its running upload', async () => {
    device.files.interceptSend = vi.fn(hangUntilAborted);
    device.network.isOffline = false;
    await queueComment(device, asset, 'Later');
    const [{ signal }] = await vi.waitUntil(
      () => device.files.interceptSend.mock.lastCall,
      { timeout: 10_000 },
    );
    await queueChange({ type: 'deleteComment' });
    expect(signal.aborted).toBe(true);
    await flushQueue();
    expect(await listPostedComments()).toMatchObject([{ text: 'Later' }]);
  });

  test('deletes it on the server if only the reply was lost', async () => {
    const [{ request }] = device.getState().queue;
    await studio.reviewer.post(`/assets/${asset.id}/comments`, request);
    await queueChange({ type: 'deleteComment' });
    await reconnectDevice();
    expect(await listPostedComments()).toEqual([]);
  });

  test('keeps a pending reply to it', async () => {
    await queueComment(device, asset, 'Reply', { parentId: commentId });
    await queueChange({ type: 'deleteComment' });
    await reconnectDevice();
    expect(await listPostedComments()).toMatchObject([
      { text: '', attachments: [] },
      { text: 'Reply' },
    ]);
  });
});

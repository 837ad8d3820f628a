import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { uploadedAttachmentSchema } from '../../../domain/schemas/comments';
import { AttachmentOutbox } from '../../../src/features/comments/attachmentOutbox';
import { putFile } from '../../../src/shared/api/putFile';
import { listComments } from '../../support/comments';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  createStudio,
  seedAsset,
  updateProjectRow,
} from '../../support/studio';
import { queueComment, startTestDevice } from '../support/testDevice';

const STORAGE_FULL_REPLY = {
  status: 507,
  body: JSON.stringify({ code: 'storage_full', message: 'Storage is full.' }),
};

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;
let asset;
let device;
let outbox;
let fileContents;
let sendFile;

async function startOutbox(overrides = {}) {
  outbox?.stop();
  outbox = new AttachmentOutbox({
    records: device.records,
    storageScope: device.storageScope,
    hasFile: async ({ id }) => fileContents.has(id),
    releaseFile: async ({ id }) => fileContents.delete(id),
    uploadFile: (file, path, options) =>
      putFile(
        { api: device.api, files: { sendFile } },
        file,
        path,
        uploadedAttachmentSchema,
        options,
      ),
    enqueueEdit: (projectId, edit) => device.sync.enqueueEdit(projectId, edit),
    ...overrides,
  });
  await outbox.start();
}

beforeEach(async () => {
  studio = await createStudio(server);
  asset = await seedAsset(studio);
  device = await startTestDevice(studio.reviewer);
  fileContents = new Map();
  sendFile = vi.fn(async (file, { url, headers, signal }) => {
    if (device.network.isOffline) {
      throw new Error('Network Error');
    }
    const body = fileContents.get(file.id);
    const response = await fetch(url, { method: 'PUT', headers, body, signal });
    return { status: response.status, body: await response.text() };
  });
  await startOutbox();
});

async function addCommentOffline() {
  const files = ['A.txt', 'B.txt'].map(name => {
    fileContents.set(name, 'bytes');
    return { id: name, name, sizeBytes: 5, mime: 'text/plain' };
  });
  const request = {
    id: randomUUID(),
    versionId: asset.versionId,
    text: 'See these',
  };
  device.network.isOffline = true;
  await outbox.addComment(
    asset.projectId,
    { type: 'createComment', assetId: asset.id, request },
    files,
  );
  await outbox.flushEntries();
  return request.id;
}

async function reconnectAndFlush() {
  device.network.isOffline = false;
  await outbox.flushEntries();
  await device.sync.refreshAll();
}

test('a comment made offline is sent with its files after a restart', async () => {
  await addCommentOffline();
  await device.restart();
  await startOutbox();
  await reconnectAndFlush();
  expect(await listComments(studio.admin, asset)).toMatchObject([
    {
      text: 'See these',
      attachments: [
        { name: 'A.txt', size: 5 },
        { name: 'B.txt', size: 5 },
      ],
    },
  ]);
  expect(fileContents.size).toBe(0);
});

test('a crash after queueing does not double the comment', async () => {
  await startOutbox({
    enqueueEdit: async (projectId, edit) => {
      await device.sync.enqueueEdit(projectId, edit);
      throw new Error('Process killed');
    },
  });
  await addCommentOffline();
  await reconnectAndFlush();
  await startOutbox();
  await reconnectAndFlush();
  expect(await listComments(studio.admin, asset)).toHaveLength(1);
  expect(device.getState().refusedEdits).toEqual([]);
  expect(outbox.store.getState().entries).toEqual([]);
});

test('a failing upload does not delay other comments', async () => {
  await addCommentOffline();
  await queueComment(device, asset, 'Plain');
  sendFile.mockResolvedValue(STORAGE_FULL_REPLY);
  await reconnectAndFlush();
  expect(await listComments(studio.admin, asset)).toMatchObject([
    { text: 'Plain' },
  ]);
});

test('after a server error the upload backs off until Retry', async () => {
  const commentId = await addCommentOffline();
  sendFile.mockResolvedValueOnce(STORAGE_FULL_REPLY);
  await reconnectAndFlush();
  await outbox.flushEntries();
  expect(
    outbox.store.getState().progressByCommentId[commentId].errorMessage,
  ).toBe('Storage is full.');
  await outbox.retryNow(commentId);
  expect(outbox.store.getState().entries).toEqual([]);
});

test.each([
  [
    'a lost permission',
    () => updateProjectRow(studio, { reviewersCanComment: false }),
    /turned off/,
  ],
  [
    'a refused file',
    () => fileContents.set('A.txt', ''),
    /"A.txt" didn't upload/,
  ],
  [
    'a lost local file',
    () => fileContents.delete('B.txt'),
    /"B.txt" didn't upload/,
  ],
])(
  '%s keeps the text under Not sent',
  async (_name, causeRefusal, expectedReason) => {
    await addCommentOffline();
    await causeRefusal();
    await reconnectAndFlush();
    expect(device.getState().refusedEdits).toMatchObject([
      {
        request: { text: 'See these' },
        refusal: expect.stringMatching(expectedReason),
      },
    ]);
  },
);

test('a removed comment is never sent', async () => {
  await outbox.removeComment(await addCommentOffline());
  await startOutbox();
  await reconnectAndFlush();
  expect(await listComments(studio.admin, asset)).toEqual([]);
  expect(device.getState().refusedEdits).toEqual([]);
});

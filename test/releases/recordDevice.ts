import { WebSocket } from 'ws';
import { EMPTY_DRAFT } from '../../src/features/comments/drafts/drafts';
import { DraftStore } from '../../src/features/comments/drafts/draftStore';
import { OfflineLibrary } from '../../src/features/transfers/offline/offlineLibrary';
import { UploadQueue } from '../../src/features/transfers/queue/uploadQueue';
import { ApiClient } from '../../src/shared/api/apiClient';
import type { Edit } from '../../src/sync/state';
import { Sync } from '../../src/sync/sync';
import { ARROW_DRAWING } from '../support/comments';
import { createMemoryRecordStore } from '../support/memoryStores';
import { FaultyNetwork } from '../sync/support/faultyNetwork';
import {
  createMemoryFiles,
  hangUntilAborted,
} from '../sync/support/memoryFiles';

const STORAGE_SCOPE = 'account';

function createDevice(user) {
  const memoryStore = createMemoryRecordStore();
  const writtenScopes = new Set<string>();
  const records = {
    ...memoryStore,
    writeBatch: (scope, batch) => {
      writtenScopes.add(scope);
      return memoryStore.writeBatch(scope, batch);
    },
  };
  const network = new FaultyNetwork(Math.random);
  const api = new ApiClient(user.serverUrl, {
    getToken: () => user.token,
    renewToken: async () => {},
  });
  api.http.defaults.adapter = network.createAdapter(
    new AbortController().signal,
  );
  const dependencies = {
    api,
    records,
    files: createMemoryFiles(network),
    storageScope: STORAGE_SCOPE,
  };
  const sync = new Sync({
    ...dependencies,
    socketClass: WebSocket,
    author: {
      authorId: user.id,
      authorName: user.session.user.displayName,
      authorIsGuest: false,
    },
  });
  return { ...dependencies, sync, network, writtenScopes };
}

async function keepAssetOffline(device, user, asset) {
  const library = new OfflineLibrary(device);
  await library.start(user.session.mediaGrant);
  await new Promise<void>(resolve => {
    library.state.subscribe(({ media }) => media.size > 0 && resolve());
    library.keepSources([{ ...asset, type: 'asset' }]);
  });
  library.stop();
}

/** Leaves an upload that the server has opened, and that has sent no chunk. */
async function interruptUpload(device, { projectId, folderId }) {
  const queue = new UploadQueue(device);
  await queue.start();
  await new Promise<void>(resolve => {
    device.files.interceptSend = request => {
      resolve();
      return hangUntilAborted(request);
    };
    const file = device.files.addFile('Notes.txt', Buffer.from('Shot list'));
    queue.enqueueUploads([{ file, projectId, folderId }]);
  });
  queue.stop();
  device.files.interceptSend = null;
}

async function queueEdits({ sync, files }, asset) {
  const { id: assetId, projectId, versionId } = asset;
  await sync.enqueueEdit(projectId, {
    type: 'fields',
    targets: [{ assetId, versionId }],
    patch: { rating: 5 },
  });
  const file = files.addFile('Brief.txt', Buffer.from('Brief'));
  await sync.enqueueEdit(projectId, {
    type: 'createComment',
    assetId,
    request: { id: crypto.randomUUID(), versionId, text: 'Unsent note' },
    uploads: [{ key: crypto.randomUUID(), file }],
  });
  await sync.enqueueEdit(projectId, {
    type: 'fields',
    targets: [{ assetId, versionId }],
    patch: { status: 'approved' },
  });
}

function saveDraft({ records, files }, asset) {
  new DraftStore(records, STORAGE_SCOPE).saveDraft(asset.versionId, {
    ...EMPTY_DRAFT,
    assetId: asset.id,
    audience: 'team',
    text: 'Unfinished note',
    time: { timecodeMs: 400, frame: 10 },
    anchor: { x: 0.2, y: 0.4 },
    strokes: ARROW_DRAWING.strokes,
    files: [files.addFile('Reference.txt', Buffer.from('Reference'))],
  });
}

const encodeFiles = (bytesByKey: Map<string, Buffer>) =>
  Object.fromEntries(
    [...bytesByKey].map(([key, bytes]) => [key, bytes.toString('base64')]),
  );

function readDeviceStore({ writtenScopes, records }) {
  return Promise.all(
    [...writtenScopes].map(async scope => ({
      scope: scope.slice(STORAGE_SCOPE.length + 1),
      records: await records.readScope(scope),
    })),
  );
}

/** The store of a device with an unsent edit of each type. */
export async function recordEditQueue(
  user,
  { id: assetId, projectId, versionId },
  { fieldId, editedId, deletedId },
) {
  const device = createDevice(user);
  await device.sync.refreshOverview();
  await device.sync.pullProject(projectId);
  device.network.isOffline = true;
  const target = { assetId, commentId: editedId };
  const reply = { versionId, parentId: editedId, text: 'Unsent reply' };
  const edits: Edit[] = [
    {
      type: 'fields',
      targets: [{ assetId, versionId }],
      patch: {
        addTags: ['final'],
        removeTags: ['draft'],
        custom: { [fieldId]: 'Valley' },
      },
    },
    {
      type: 'createComment',
      assetId,
      request: { id: crypto.randomUUID(), ...reply },
    },
    { type: 'editComment', ...target, text: 'Edited', mentionedUserIds: [] },
    { type: 'resolveComment', ...target, resolved: true },
    { type: 'deleteComment', assetId, commentId: deletedId },
  ];
  for (const edit of edits) {
    await device.sync.enqueueEdit(projectId, edit);
  }
  return readDeviceStore(device);
}

/** A device with a cached project, kept media, an unfinished upload, a draft and unsent edits. */
export async function recordDevice(user, asset) {
  const device = createDevice(user);
  await device.sync.refreshOverview();
  await device.sync.pullProject(asset.projectId);
  await keepAssetOffline(device, user, asset);
  await interruptUpload(device, asset);
  device.network.isOffline = true;
  saveDraft(device, asset);
  await queueEdits(device, asset);
  return {
    deviceStore: await readDeviceStore(device),
    deviceFiles: encodeFiles(device.files.bytesById),
    keptMedia: encodeFiles(device.files.mediaBytesByKey),
  };
}

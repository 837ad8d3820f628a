import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { ApiClient } from '../../../src/shared/api/apiClient';
import {
  getAccountScope,
  SessionManager,
} from '../../../src/shared/api/sessionManager';
import { Sync } from '../../../src/sync/sync';
import {
  createMemoryRecordStore,
  createMemoryTokenStore,
} from '../../support/memoryStores';
import { FaultyNetwork } from './faultyNetwork';
import { createMemoryFiles } from './memoryFiles';

/** The app's real session and sync code for `user`, on memory storage and a controllable network. */
export async function startTestDevice(
  user,
  { clockSkewMs = 0, random = Math.random } = {},
) {
  const sessionManager = new SessionManager(createMemoryTokenStore());
  await sessionManager.startSession(user.serverUrl, user.session);
  const storageScope = getAccountScope(sessionManager.store.getState().account);
  const network = new FaultyNetwork(random);
  const records = createMemoryRecordStore();
  const files = createMemoryFiles(network);

  // After a restart the old instance can neither write nor send, like a killed process.
  function launchProcess() {
    const lifetime = new AbortController();
    const api = new ApiClient(
      user.serverUrl,
      sessionManager.createCredentials(storageScope),
    );
    api.http.defaults.adapter = network.createAdapter(lifetime.signal);
    const sync = new Sync({
      api,
      storageScope,
      records: {
        ...records,
        writeBatch: async (scope, batch) =>
          lifetime.signal.aborted
            ? undefined
            : records.writeBatch(scope, batch),
      },
      files: {
        hasFile: files.hasFile,
        sendFile: (file, request) =>
          network.transmitUpload(
            request.url,
            () => files.sendFile(file, request),
            lifetime.signal,
          ),
        releaseFile: async file =>
          lifetime.signal.aborted ? undefined : files.releaseFile(file),
      },
      socketClass: network.wrapSocketClass(WebSocket),
      author: {
        authorId: user.id,
        authorName: user.session.user.displayName,
        authorIsGuest: false,
      },
      clock: { now: () => Date.now() + clockSkewMs },
    });
    const killProcess = () => {
      lifetime.abort();
      sync.stop();
    };
    return { api, sync, killProcess };
  }

  const device = {
    ...launchProcess(),
    sessionManager,
    network,
    records,
    files,
    storageScope,
    getState: () => device.sync.store.getState(),
    async restart() {
      device.killProcess();
      Object.assign(device, launchProcess());
      await device.sync.start();
    },
  };
  onTestFinished(() => device.killProcess());
  await device.sync.start();
  return device;
}

export function queueFieldEdit(device, asset, patch) {
  const targets = [{ assetId: asset.id, versionId: asset.versionId }];
  return device.sync.enqueueEdit(asset.projectId, {
    type: 'fields',
    targets,
    patch,
  });
}

/** Each file's content is its name. Resolves to the comment's id. */
export async function queueComment(
  device,
  asset,
  text,
  { fileNames = [], ...fields } = {},
) {
  const id = crypto.randomUUID();
  await device.sync.enqueueEdit(asset.projectId, {
    type: 'createComment',
    assetId: asset.id,
    request: { id, versionId: asset.versionId, text, ...fields },
    uploads: fileNames.map(name => ({
      key: crypto.randomUUID(),
      file: device.files.addFile(name, Buffer.from(name)),
    })),
  });
  return id;
}

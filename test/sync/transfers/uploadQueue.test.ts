import { readFile } from 'node:fs/promises';
import { countBy, range } from 'es-toolkit';
import { afterEach, describe, expect, test } from 'vitest';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { CHUNK_BYTES } from '../../../domain/limits';
import { selectQueueSummary } from '../../../src/features/transfers/queue/queueSummary';
import {
  isAccepted,
  isRetryable,
} from '../../../src/features/transfers/queue/upload';
import { formatSrt } from '../../support/captions';
import {
  createClip,
  createSound,
  createStill,
} from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';
import { hangUntilAborted } from '../support/memoryFiles';
import {
  isDone,
  isFailed,
  startTransferDevice,
  waitForState,
} from '../support/transferDevice';
import {
  expectIdenticalDownload,
  SMALL_FILE,
  startInterruptedUpload,
  startUploader,
  THREE_CHUNKS,
} from './uploaderSteps';

const storage = new MemoryStorage();
const server = setUpTestServer({ services: { storage } });

afterEach(() => {
  Object.assign(storage, { forceMismatch: false, isFull: false });
  storage.partsByMultipartId.clear();
});

describe('sending', () => {
  test('a file of several chunks downloads byte-identical, and leaves no copy on the device', async () => {
    const { studio, app } = await startUploader(server);
    await app.enqueueFiles([THREE_CHUNKS]);
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 2]);
    expect(app.files.bytesById.size).toBe(0);
  });

  test('versions of one asset keep their order, whatever their sizes', async () => {
    const { studio, app } = await startUploader(server);
    const { id: assetId } = await seedAsset(studio);
    await app.enqueueFiles([THREE_CHUNKS, SMALL_FILE], { assetId });
    await waitForState(app.queue.state, () => app.listUploads().every(isDone));
    expect(await studio.admin.get(`/assets/${assetId}`)).toMatchObject({
      versionNumber: 3,
      sizeBytes: SMALL_FILE.length,
    });
  });

  test('captions that are sent with a new version join that version', async () => {
    const { studio, app } = await startUploader(server);
    const video = await seedAsset(studio, { name: 'Spot.mp4' });
    const { id: assetId, projectId, folderId } = video;
    const captions = Buffer.from(formatSrt([[0, 1000, 'Hello']]));
    const clip = await readFile(await createClip());
    await app.queue.enqueueUploads([
      { file: app.files.addFile('Spot.srt', captions), projectId, folderId },
      {
        file: app.files.addFile('Spot.mp4', clip),
        projectId,
        folderId,
        assetId,
      },
    ]);
    await waitForState(app.queue.state, () =>
      app.listUploads().every(isAccepted),
    );
    expect(await studio.admin.get(`/assets/${assetId}`)).toMatchObject({
      versionNumber: 2,
      captionTracks: [{ name: 'Spot.srt' }],
    });
  });

  test("a picker's spelling of the MIME type does not matter", async () => {
    const { studio, app } = await startUploader(server);
    const file = app.files.addFile(
      'Still.jpg',
      await readFile(await createStill()),
    );
    const { id: projectId, rootFolderId: folderId } = studio.project;
    await app.queue.enqueueUploads([
      { file: { ...file, mime: 'image/jpg' }, projectId, folderId },
    ]);
    const { resultAssetId } = await app.waitForUpload(isDone);
    expect(await studio.admin.get(`/assets/${resultAssetId}`)).toMatchObject({
      kind: 'image',
      mime: 'image/jpeg',
    });
  });

  test('progress moves within a chunk', async () => {
    const { app } = await startUploader(server);
    app.files.interceptSend = request => {
      if (request.chunkIndex === 1) {
        request.onProgress(1000);
        return hangUntilAborted(request);
      }
    };
    await app.enqueueFiles([THREE_CHUNKS]);
    const upload = await app.waitForUpload(
      ({ bytesSent }) => bytesSent > CHUNK_BYTES,
    );
    expect(upload.bytesSent).toBe(CHUNK_BYTES + 1000);
  });

  test('an upload is done only once its asset has a thumbnail', async () => {
    const { studio, app } = await startUploader(server);
    await app.enqueueFiles([await readFile(await createStill())]);
    const { resultAssetId } = await app.waitForUpload(isDone);
    expect(
      app.getState().projects[studio.project.id].assets.get(resultAssetId)
        .thumbKey,
    ).not.toBeNull();
  });

  test('of two versions, only the truncated one is reported as incomplete', async () => {
    const { studio, app } = await startUploader(server);
    const { id: assetId } = await seedAsset(studio);
    const sound = await readFile(await createSound());
    await app.enqueueFiles([sound.subarray(0, 4000), SMALL_FILE], { assetId });
    await waitForState(app.queue.state, () => app.listUploads().every(isDone));
    expect(app.listUploads().map(upload => upload.previewError)).toEqual([
      expect.stringContaining('incomplete'),
      undefined,
    ]);
  });

  test('an upload for an asset becomes its next version', async () => {
    const { studio, app } = await startUploader(server);
    const asset = await seedAsset(studio);
    await app.enqueueFiles([SMALL_FILE], { assetId: asset.id });
    await app.waitForUpload(isDone);
    expect(await studio.admin.get(`/assets/${asset.id}`)).toMatchObject({
      versionNumber: 2,
    });
  });
});

describe('resuming', () => {
  test('a restarted app sends only the chunks that the server lacks', async () => {
    const { studio, app } = await startInterruptedUpload(server);
    await app.restartApp();
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 1, 2]);
  });

  test('switching apps repeats no chunk that the server has', async () => {
    const { studio, app } = await startUploader(server);
    app.files.interceptSend = async ({ chunkIndex }) => {
      if (chunkIndex === 1) {
        app.files.interceptSend = null;
        app.queue.setSuspended(true);
        app.queue.setSuspended(false);
        throw new Error('The network connection was lost');
      }
    };
    await app.enqueueFiles([THREE_CHUNKS]);
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 1, 2]);
  });

  test('the queue pauses while the server restarts, then goes on', async () => {
    const { studio, app, releaseChunk } = await startInterruptedUpload(server);
    await server.restartApi(() => {
      releaseChunk();
      return waitForState(app.queue.state, ({ isPaused }) => isPaused);
    });
    app.sync.reconnect();
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks.lastIndexOf(0)).toBe(0);
  });

  test('an access token that expires midway is renewed', async () => {
    const { studio, app, releaseChunk } = await startInterruptedUpload(server);
    server.clock.offsetMs = 2 * 3_600_000;
    releaseChunk();
    await app.waitForUpload(isDone);
    expect(app.sessionManager.store.getState().account.accessToken).not.toBe(
      studio.member.token,
    );
    expect(app.files.sentChunks.lastIndexOf(0)).toBe(0);
  });

  test('files queued offline wait, through a restart, until the connection returns', async () => {
    const { app } = await startUploader(server);
    app.network.isOffline = true;
    await app.sync.refreshAll();
    await app.enqueueFiles([SMALL_FILE]);
    await app.restartApp();
    expect(app.listUploads()).toMatchObject([{ state: 'queued' }]);

    app.network.isOffline = false;
    await app.sync.refreshAll();
    await app.waitForUpload(isDone);
  });

  test('a file is sent and deleted although the app was killed right after retaining it', async () => {
    const { app } = await startUploader(server);
    const { retainFile } = app.files;
    await new Promise<void>(resolveRetained => {
      app.files.retainFile = async file => {
        await retainFile(file);
        return new Promise(() => resolveRetained());
      };
      app.enqueueFiles([SMALL_FILE]);
    });
    app.files.retainFile = retainFile;

    await app.restartApp();
    await app.waitForUpload(isDone);
    expect(app.files.bytesById.size).toBe(0);
  });

  test('a lost file is asked for again, and only a match resumes it', async () => {
    const { studio, app } = await startInterruptedUpload(server);
    app.files.bytesById.clear();
    await app.restartApp();
    expect(app.listUploads()).toMatchObject([
      { state: 'failed', error: { code: 'file_missing' } },
    ]);

    const otherFile = app.files.addFile('Take 1.bin', SMALL_FILE);
    const sameFile = app.files.addFile('Take 1.bin', THREE_CHUNKS);
    expect(await app.queue.reattachFiles([otherFile, sameFile])).toEqual([
      otherFile,
    ]);
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 1, 2]);
  });

  test('a different file of the same name and size is never joined to the earlier chunks', async () => {
    const { app } = await startInterruptedUpload(server);
    app.files.bytesById.clear();
    await app.restartApp();
    await app.queue.reattachFiles([
      app.files.addFile('Take 1.bin', Buffer.alloc(THREE_CHUNKS.length)),
    ]);
    expect((await app.waitForUpload(isFailed)).error.message).toBe(
      'File corrupted',
    );
  });

  test('an upload that the server has discarded starts afresh', async () => {
    const { studio, app } = await startInterruptedUpload(server);
    await studio.member.delete(`/uploads/${app.listUploads()[0].uploadId}`);
    await app.restartApp();
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 0, 1, 2]);
  });

  test('a restart after a lost reply to `complete` creates no second asset', async () => {
    const { studio, app } = await startUploader(server);
    const lostReply = new Promise<void>(resolve =>
      app.api.http.interceptors.response.use(response =>
        response.config.url.endsWith('/complete')
          ? new Promise(() => resolve())
          : response,
      ),
    );
    await app.enqueueFiles([SMALL_FILE]);
    await lostReply;
    await app.restartApp();
    await app.waitForUpload(isDone);
    expect(app.getState().projects[studio.project.id].assets.size).toBe(1);
  });
});

describe('failing', () => {
  test('after a checksum mismatch, Retry sends the whole file again', async () => {
    const { app } = await startUploader(server);
    storage.forceMismatch = true;
    await app.enqueueFiles([SMALL_FILE]);
    const { localId, error } = await app.waitForUpload(isFailed);
    expect(error.message).toBe('File corrupted');

    storage.forceMismatch = false;
    app.queue.retryUploads([localId]);
    await app.waitForUpload(isDone);
    expect(app.files.sentChunks).toEqual([0, 0]);
  });

  test('an empty file fails with its own message, and the next file goes on', async () => {
    const { app } = await startUploader(server);
    await app.enqueueFiles([Buffer.alloc(0), SMALL_FILE]);
    expect((await app.waitForUpload(isFailed)).error.message).toBe(
      'This file is empty.',
    );
    await app.waitForUpload(isDone);
  });

  test('an empty file cannot be retried', async () => {
    const { app } = await startUploader(server);
    await app.enqueueFiles([Buffer.alloc(0)]);
    expect(isRetryable(await app.waitForUpload(isFailed))).toBe(false);
  });

  test('a file past the limit fails before any byte is sent', async () => {
    const { studio, app } = await startUploader(server);
    const file = {
      ...app.files.addFile('Film.mov', SMALL_FILE),
      sizeBytes: 65 * 1024 ** 3,
    };
    await app.queue.enqueueUploads([
      {
        file,
        projectId: studio.project.id,
        folderId: studio.project.rootFolderId,
      },
    ]);
    expect((await app.waitForUpload(isFailed)).error.message).toBe(
      'A file can be up to 64 GB.',
    );
    expect(app.files.sentChunks).toEqual([]);
  });

  test('a full server fails at once, and Retry keeps the chunks already sent', async () => {
    const { studio, app, releaseChunk } = await startInterruptedUpload(server);
    storage.isFull = true;
    releaseChunk();
    const { localId, error } = await app.waitForUpload(isFailed);
    expect(error.message).toMatch(/storage is full/);

    storage.isFull = false;
    app.queue.retryUploads([localId]);
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 1, 2]);
  });

  test('a folder deleted meanwhile fails with its own message, and the file stays on the device', async () => {
    const { studio, app } = await startUploader(server);
    const { admin, project } = studio;
    const folder = await admin.post('/folders', {
      parentId: project.rootFolderId,
      name: 'Day 2',
    });
    app.files.interceptSend = async () => {
      await admin.post(`/projects/${project.id}/items/delete`, {
        items: [{ type: 'folder', id: folder.id }],
      });
    };
    await app.enqueueFiles([SMALL_FILE], { folderId: folder.id });
    const { error, file } = await app.waitForUpload(isFailed);
    expect(error.message).toMatch(/The folder was deleted/);
    expect(await app.files.hasFile(file)).toBe(true);
  });
});

describe('cleaning up', () => {
  test('Clear finished keeps failed uploads, also after a restart', async () => {
    const { app } = await startUploader(server);
    await app.enqueueFiles([Buffer.alloc(0), SMALL_FILE]);
    await Promise.all([app.waitForUpload(isDone), app.waitForUpload(isFailed)]);
    await app.queue.clearUploads(app.listLocalIds());
    await app.restartApp();
    expect(app.listUploads()).toMatchObject([
      { state: 'failed', error: { code: 'empty_file' } },
    ]);
  });

  test('a wipe leaves no file, stored row or chunk', async () => {
    const { app } = await startInterruptedUpload(server);
    await app.queue.wipeUploads();
    await expect.poll(() => storage.partsByMultipartId.size).toBe(0);
    await app.restartApp();
    expect(app.listUploads()).toEqual([]);
    expect(app.files.bytesById.size).toBe(0);
  });
});

describe('a long queue', () => {
  const serverWithoutWorker = setUpTestServer({
    environment: { WORKER: 'off' },
    services: { storage: new MemoryStorage() },
  });

  test('1,000 files go in order, three at a time, through a restart', async () => {
    const { member, project } = await createStudio(serverWithoutWorker);
    const app = await startTransferDevice(member, project);
    await app.enqueueFiles(
      range(1000).map(index => Buffer.from(`Note ${index}`)),
    );
    expect(countBy(app.listUploads(), ({ state }) => state)).toEqual({
      uploading: 3,
      queued: 997,
    });
    await app.restartApp();

    let maxUploadingCount = 0;
    await waitForState(app.queue.state, state => {
      maxUploadingCount = Math.max(
        maxUploadingCount,
        selectQueueSummary(state).uploadingCount,
      );
      return app
        .listUploads()
        .slice(0, 60)
        .every(({ resultAssetId }) => resultAssetId);
    });
    expect(maxUploadingCount).toBe(3);
    expect(app.listUploads().map(({ file }) => file.name)).toEqual(
      range(1, 1001).map(take => `Take ${take}.bin`),
    );
    expect(app.listUploads().at(-1).state).toBe('queued');
  });
});

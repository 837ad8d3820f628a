import { AxiosError } from 'axios';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { formatUploadStatus } from '../../../src/features/transfers/formatUploads';
import { setUpTestServer } from '../../support/setUpTestServer';
import { downloadOriginal } from '../../support/uploadSteps';
import { isDone, waitForState } from '../support/transferDevice';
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
  storage.partsByMultipartId.clear();
  vi.restoreAllMocks();
});

const formatStatus = app =>
  formatUploadStatus(app.listUploads()[0], {
    encodeProgress: null,
    isPaused: app.queue.state.getState().isPaused,
    secondsLeft: null,
    destination: '',
  });

async function startCancelledUpload() {
  const { studio, app } = await startInterruptedUpload(server);
  app.queue.cancelUploads(app.listLocalIds());
  return { studio, app };
}

describe('a cancelled upload', () => {
  test('resumes with Retry', async () => {
    const { studio, app } = await startCancelledUpload();
    app.queue.retryUploads(app.listLocalIds());
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 1, 2]);
  });

  test('stays cancelled through a restart, with its file', async () => {
    const { app } = await startCancelledUpload();
    await app.restartApp();
    const [{ state, file }] = app.listUploads();
    expect([state, await app.files.hasFile(file)]).toEqual(['cancelled', true]);
  });

  test('resumes when its file is picked again', async () => {
    const { studio, app } = await startCancelledUpload();
    await app.enqueueFiles([THREE_CHUNKS]);
    await expectIdenticalDownload({ studio, app });
    expect(app.files.sentChunks).toEqual([0, 1, 1, 2]);
    expect(app.files.bytesById.size).toBe(0);
  });

  test('starts afresh when other bytes of its name and size are picked', async () => {
    const { studio, app } = await startCancelledUpload();
    const otherBytes = Buffer.from(THREE_CHUNKS).fill('a', 0, 4);
    await app.enqueueFiles([otherBytes]);
    const { resultAssetId } = await app.waitForUpload(isDone);
    expect(
      otherBytes.equals(await downloadOriginal(studio.admin, resultAssetId)),
    ).toBe(true);
  });

  test('loses its chunks and its file when its row is cleared', async () => {
    const { app } = await startCancelledUpload();
    await app.queue.clearUploads(app.listLocalIds());
    await expect.poll(() => storage.partsByMultipartId.size).toBe(0);
    expect(app.files.bytesById.size).toBe(0);
  });
});

test('Cancel while the server verifies the file creates no asset', async () => {
  const { studio, app } = await startUploader(server);
  const finishMultipart = storage.finishMultipart.bind(storage);
  vi.spyOn(storage, 'finishMultipart').mockImplementationOnce(
    async (...parameters) => {
      app.queue.cancelUploads(app.listLocalIds());
      await waitForState(
        app.queue.state,
        () => formatStatus(app) === 'Cancelled',
      );
      return finishMultipart(...parameters);
    },
  );
  const refusalStatus = new Promise(resolve =>
    app.api.http.interceptors.response.use(null, error => {
      resolve(error.status);
      throw error;
    }),
  );
  await app.enqueueFiles([SMALL_FILE]);
  expect(await refusalStatus).toBe(409);
  expect(
    (await studio.admin.get(`/projects/${studio.project.id}/changes`)).assets,
  ).toEqual([]);
});

describe('Cancel after the reply to `complete` was lost', () => {
  async function cancelAfterLostReply() {
    const { app } = await startUploader(server);
    app.api.http.interceptors.response.use(response => {
      if (response.config.url.endsWith('/complete')) {
        app.network.isOffline = true;
        throw new AxiosError('Network Error', 'ERR_NETWORK');
      }
      return response;
    });
    await app.enqueueFiles([SMALL_FILE]);
    await waitForState(app.queue.state, ({ isPaused }) => isPaused);
    app.queue.cancelUploads(app.listLocalIds());
    return app;
  }

  test('does not claim "Cancelled" while offline', async () => {
    expect(formatStatus(await cancelAfterLostReply())).toBe(
      'Cancelling · Waiting for a connection',
    );
  });

  test('ends by saying that the file was uploaded, also after a restart', async () => {
    const app = await cancelAfterLostReply();
    await app.restartApp();
    app.network.isOffline = false;
    await app.sync.refreshAll();
    await app.waitForUpload(isDone);
    expect(formatStatus(app)).toBe('Uploaded before it could be cancelled');
  });
});

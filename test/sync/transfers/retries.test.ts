import { afterEach, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio } from '../../support/studio';
import { hangUntilAborted } from '../support/memoryFiles';
import {
  isFailed,
  startTransferDevice,
  waitForState,
} from '../support/transferDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const SERVER_ERROR = {
  status: 500,
  body: '{"code":"internal","message":"Something went wrong."}',
};
const GATEWAY_TIMEOUT = { status: 504, body: '<h1>504 Gateway Time-out</h1>' };
const isRetrying = upload => upload.isRetrying;
const isAccepted = upload => upload.resultAssetId;

afterEach(() => {
  vi.useRealTimers();
});

/** Uploads one chunk through `intercept`, and resolves at its first attempt, from which on the clock is fake. */
async function startOnFakeClock(intercept) {
  const { member, project } = await createStudio(server);
  const app = await startTransferDevice(member, project);
  // Sync's own requests would time out when the fake clock jumps.
  app.sync.stop();
  await app.sync.refreshAll();
  const attemptTimesMs = [];
  await new Promise<void>(resolve => {
    app.files.interceptSend = request => {
      if (!vi.isFakeTimers()) {
        vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
        // Moves the stall timeout onto the fake clock.
        request.onProgress(0);
      }
      attemptTimesMs.push(Date.now());
      resolve();
      return intercept(request, app);
    };
    app.enqueueFiles([Buffer.from('Shot list')]);
  });
  const listDelaysMs = () =>
    attemptTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - attemptTimesMs[index]);
  return { app, listDelaysMs };
}

test('a chunk is retried after 2, 4 and 8 s, and then the upload fails', async () => {
  const { app, listDelaysMs } = await startOnFakeClock(() => SERVER_ERROR);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(listDelaysMs()).toEqual([2000, 4000, 8000]);
  expect(app.listUploads()).toMatchObject([{ state: 'failed', attempts: 3 }]);
});

test('the last retry can still succeed', async () => {
  const { app } = await startOnFakeClock(() => SERVER_ERROR);
  await vi.advanceTimersByTimeAsync(6000);
  app.files.interceptSend = null;
  await vi.advanceTimersByTimeAsync(8000);
  await app.waitForUpload(isAccepted);
  expect(app.files.sentChunks).toHaveLength(4);
});

test.each([
  [426, 'internal'],
  [429, 'internal'],
  [503, 'storage_unavailable'],
])('status %i with code %s costs no attempt', async (status, code) => {
  const { app, listDelaysMs } = await startOnFakeClock(() => ({
    status,
    body: JSON.stringify({ code, message: 'Something went wrong.' }),
  }));
  await vi.advanceTimersByTimeAsync(30_000);
  expect(listDelaysMs()).toHaveLength(6);
  expect(app.listUploads()).toMatchObject([
    { state: 'uploading', attempts: 0, waitReason: 'Something went wrong.' },
  ]);
});

test('a chunk that always gets 504 from a healthy server fails, with the reason', async () => {
  const { app } = await startOnFakeClock(() => GATEWAY_TIMEOUT);
  for (const [index, delayMs] of [2000, 4000, 8000].entries()) {
    await app.waitForUpload(({ attempts }) => attempts === index + 1);
    await vi.advanceTimersByTimeAsync(delayMs);
  }
  expect((await app.waitForUpload(isFailed)).error.message).toMatch(
    /error 504/,
  );
  expect(app.files.sentChunks).toHaveLength(4);
});

test('a 504 costs no attempt while the health check fails too', async () => {
  const { app } = await startOnFakeClock((_request, { api }) => {
    vi.spyOn(api, 'checkProtocol').mockRejectedValue(new Error('Status 503'));
    return GATEWAY_TIMEOUT;
  });
  expect(await app.waitForUpload(isRetrying)).toMatchObject({ attempts: 0 });
});

test('an ended session costs no attempt, and the upload goes on after sign-in', async () => {
  const { app } = await startOnFakeClock(
    (_request, { sessionManager, files }) => {
      files.interceptSend = null;
      sessionManager.store.setState({ isExpired: true });
      return { ...SERVER_ERROR, status: 401 };
    },
  );
  await vi.advanceTimersByTimeAsync(30_000);
  expect(app.listUploads()).toMatchObject([
    { state: 'uploading', attempts: 0 },
  ]);

  await app.sessionManager.startSession(
    server.url,
    app.sessionManager.store.getState().account,
  );
  await vi.advanceTimersByTimeAsync(5000);
  await app.waitForUpload(isAccepted);
});

test('a chunk times out after 60 s without progress, not 60 s in all', async () => {
  let transfer;
  const { app } = await startOnFakeClock(request => {
    transfer = request;
    return hangUntilAborted(request);
  });
  await vi.advanceTimersByTimeAsync(59_000);
  transfer.onProgress(1);
  await vi.advanceTimersByTimeAsync(59_999);
  expect(transfer.signal.aborted).toBe(false);

  await vi.advanceTimersByTimeAsync(1);
  expect(await app.waitForUpload(isRetrying)).toMatchObject({ attempts: 1 });
});

test('a chunk that fails because the device went offline costs no attempt', async () => {
  const { app, listDelaysMs } = await startOnFakeClock(
    (_request, { network, files }) => {
      network.isOffline = files.sentChunks.length <= 5;
    },
  );
  for (let outage = 0; outage < 5; outage += 1) {
    await waitForState(app.queue.state, ({ isPaused }) => isPaused);
    app.api.setOnline(true);
  }
  await app.waitForUpload(isAccepted);
  expect(listDelaysMs()).toEqual([0, 0, 0, 0, 0]);
});

test('a chunk that times out while the app is suspended costs no attempt', async () => {
  const { app } = await startOnFakeClock(hangUntilAborted);
  app.queue.setSuspended(true);
  await vi.advanceTimersByTimeAsync(60_000);
  app.queue.setSuspended(false);
  await vi.advanceTimersByTimeAsync(0);
  expect(app.files.sentChunks).toHaveLength(2);
  expect(app.listUploads()).toMatchObject([
    { state: 'uploading', attempts: 0 },
  ]);
});

test("a proxy's size limit fails at once, and the message names it", async () => {
  const { app } = await startOnFakeClock(() => ({
    status: 413,
    body: '<h1>413 Request Entity Too Large</h1>',
  }));
  expect((await app.waitForUpload(isFailed)).error.message).toMatch(/proxy/);
  expect(app.files.sentChunks).toHaveLength(1);
});

test('idle time between two batches does not lower the measured rate', async () => {
  const { app } = await startOnFakeClock(() => undefined);
  await app.waitForUpload(isAccepted);
  await app.sync.pullProject(app.listUploads()[0].projectId);
  vi.setSystemTime(Date.now() + 8000);

  app.files.interceptSend = request => {
    vi.setSystemTime(Date.now() + 1000);
    request.onProgress(500);
    return hangUntilAborted(request);
  };
  await app.enqueueFiles([Buffer.alloc(1000)]);
  await app.waitForUpload(({ bytesSent }) => bytesSent === 500);
  expect(app.queue.state.getState().bytesPerSecond).toBe(500);
});

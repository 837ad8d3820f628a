import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { parseSettings } from '../../../server/src/platform/settings';
import { S3Storage } from '../../../server/src/platform/storage/s3Storage';
import { isStorageUnavailableError } from '../../../server/src/platform/storage/storage';
import { blockEventLoop } from '../../support/blockEventLoop';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio } from '../../support/studio';
import { downloadOriginal, openUpload } from '../../support/uploadSteps';

const TIMEOUT_MS = 400;
const MULTIPART = { key: 'file', multipartId: '1' };

const server = setUpTestServer({ environment: { WORKER: 'off' } });

/** A bucket that exists, and leaves the requests for objects to `handleRequest`. */
async function openFaultyStorage(
  handleRequest: RequestListener,
  timeoutMs?: number,
) {
  const listener = createServer((request, response) =>
    /^\/bucket\/?$/.test(request.url)
      ? response.end()
      : handleRequest(request, response),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close().closeAllConnections());
  const { port } = listener.address() as AddressInfo;
  return S3Storage.open(
    new URL(`s3://key:secret@bucket?endpoint=http://127.0.0.1:${port}`),
    timeoutMs,
  );
}

test.each([
  ['read', storage => storage.readObject('file')],
  ['write', storage => storage.writePart(MULTIPART, 0, Buffer.from('part'))],
])('a %s that gets no reply times out', async (_name, callStorage) => {
  const storage = await openFaultyStorage(() => {}, TIMEOUT_MS);
  await expect(callStorage(storage)).rejects.toSatisfy(
    isStorageUnavailableError,
  );
});

test('a body that stops midway times out', async () => {
  const storage = await openFaultyStorage((_request, response) => {
    response.writeHead(200, { 'Content-Length': 10 }).write('12345');
  }, TIMEOUT_MS);
  await expect(buffer(await storage.readObject('file'))).rejects.toSatisfy(
    isStorageUnavailableError,
  );
});

test('a paused reader does not time out', async () => {
  const bytes = Buffer.alloc(1_000_000);
  const storage = await openFaultyStorage(
    (_request, response) => response.end(bytes),
    TIMEOUT_MS,
  );
  const body = await storage.readObject('file');
  await once(body, 'timeout');
  expect(await buffer(body)).toHaveLength(bytes.length);
});

test('a body that arrives while the event loop is blocked does not time out', async () => {
  let endResponse: () => void;
  const storage = await openFaultyStorage((_request, response) => {
    response.writeHead(200, { 'Content-Length': 10 }).write('12345');
    endResponse = () => response.end('67890');
  }, TIMEOUT_MS);
  const bytes = buffer(await storage.readObject('file'));
  await setImmediate();
  endResponse();
  blockEventLoop(TIMEOUT_MS + 100);
  expect(String(await bytes)).toBe('1234567890');
});

test('a completion that is repeated while S3 assembles the file keeps the upload', async () => {
  const assemblingStorage = await openFaultyStorage((_request, response) =>
    response.writeHead(404).end('<Error><Code>NoSuchUpload</Code></Error>'),
  );
  const { member, project } = await createStudio(server);
  const bytes = Buffer.from('Shot list');
  const upload = await openUpload(member, project.rootFolderId, bytes);
  await upload.sendChunk(0);
  vi.spyOn(server.services.storage, 'finishMultipart').mockImplementationOnce(
    (...args) => assemblingStorage.finishMultipart(...args),
  );
  expect(await upload.complete()).toMatchObject({
    status: 503,
    body: { code: 'storage_unavailable' },
  });
  const { body } = await upload.complete();
  expect(await downloadOriginal(member, body.assetId)).toEqual(bytes);
});

test("MAX_FILE_GB cannot exceed S3's 10,000 parts", () => {
  const variables = { STORAGE_URL: 's3://bucket', MAX_FILE_GB: '84' };
  expect(() => parseSettings({ ...server.variables, ...variables })).toThrow(
    'MAX_FILE_GB must be at most 83 on S3',
  );
});

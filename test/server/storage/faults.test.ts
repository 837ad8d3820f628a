import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { once as callOnce, range, retry } from 'es-toolkit';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { runInStageContext } from '../../../server/src/features/media/stages/stageContext';
import { ASSEMBLY_TIMEOUT_MS } from '../../../server/src/features/uploads/assembleOriginal';
import { PreviewError } from '../../../server/src/media/previewErrors';
import { parseSettings } from '../../../server/src/platform/settings';
import { DirectoryStorage } from '../../../server/src/platform/storage/directoryStorage';
import { S3Storage } from '../../../server/src/platform/storage/s3Storage';
import {
  isStorageUnavailableError,
  StorageUnavailableError,
} from '../../../server/src/platform/storage/storage';
import { blockEventLoop } from '../../support/blockEventLoop';
import { runCommand } from '../../support/runCommand';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { downloadOriginal, openUpload } from '../../support/uploadSteps';

const TIMEOUT_MS = 400;
const MULTIPART = { key: 'file', multipartId: '1' };
const BYTES = Buffer.from('Shot list');
const UNAVAILABLE = { status: 503, body: { code: 'storage_unavailable' } };

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);

const openSmallUpload = () =>
  openUpload(studio.member, studio.project.rootFolderId, BYTES);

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

test('an error whose body stops midway times out', async () => {
  const storage = await openFaultyStorage((_request, response) => {
    response.writeHead(403, { 'Content-Length': 100 }).write('<Error>');
  }, TIMEOUT_MS);
  await expect(storage.readObject('file')).rejects.toSatisfy(
    isStorageUnavailableError,
  );
});

test('a 503 from S3 counts as an outage', async () => {
  const storage = await openFaultyStorage((_request, response) =>
    response.writeHead(503).end(),
  );
  await expect(storage.findObjectSize('file')).rejects.toSatisfy(
    isStorageUnavailableError,
  );
});

test('an object is deleted although its versions may not be listed', async () => {
  const methods = [];
  const storage = await openFaultyStorage(({ method }, response) => {
    methods.push(method);
    response
      .writeHead(method === 'GET' ? 403 : 200, { 'Content-Length': 0 })
      .end();
  });
  await storage.deleteObject('file');
  expect(methods).toEqual(['GET', 'HEAD', 'DELETE']);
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

describe('while S3 assembles a file without a reply', () => {
  /** The first completion loses its connection, and the second finds no multipart upload. */
  beforeEach(async () => {
    let isAssembling = false;
    const storage = await openFaultyStorage((request, response) => {
      if (isAssembling) {
        response.writeHead(404).end('<Error><Code>NoSuchUpload</Code></Error>');
      } else {
        isAssembling = true;
        request.socket.destroy();
      }
    });
    const finishMultipart = storage.finishMultipart.bind(storage);
    vi.spyOn(server.services.storage, 'finishMultipart')
      .mockImplementationOnce(finishMultipart)
      .mockImplementationOnce(finishMultipart);
  });

  test('repeated completions keep the upload', async () => {
    const upload = await openSmallUpload();
    await upload.sendChunk(0);
    expect(await upload.complete()).toMatchObject(UNAVAILABLE);
    expect(await upload.complete()).toMatchObject(UNAVAILABLE);
    const { body } = await upload.complete();
    expect(await downloadOriginal(studio.member, body.assetId)).toEqual(BYTES);
  });

  test('an upload whose file never appears is reported as gone', async () => {
    const upload = await openSmallUpload();
    await upload.sendChunk(0);
    server.clock.offsetMs = -ASSEMBLY_TIMEOUT_MS;
    await upload.complete();
    server.clock.offsetMs = 0;
    expect((await upload.complete()).body.code).toBe('upload_not_found');
  });

  test('a one-request upload waits for it', async () => {
    const { member, project } = studio;
    const { assetId } = await member.put(
      `/projects/${project.id}/files/List.txt`,
      BYTES,
    );
    expect(await downloadOriginal(member, assetId)).toEqual(BYTES);
  });
});

describe('a directory that hangs', () => {
  /** Opening a FIFO blocks a thread as a hung mount does, until a writer opens it. */
  async function hangReads(count: number) {
    const directory = await mkdtemp(join(server.storageDirectory, 'mount-'));
    const storage = await retry(
      () => DirectoryStorage.open(directory, TIMEOUT_MS),
      10,
    );
    const path = join(directory, 'fifo');
    await runCommand('mkfifo', [path]);
    const unblockReads = callOnce(() => openSync(path, 'r+'));
    onTestFinished(() => closeSync(unblockReads()));
    const errors = await Promise.all(
      range(count).map(() => storage.readObject('fifo').catch(error => error)),
    );
    return { storage, errors, unblockReads };
  }

  test('fails every read, and leaves a thread for other work', async () => {
    const { errors } = await hangReads(10);
    expect(errors.filter(isStorageUnavailableError)).toHaveLength(10);
    expect(await promisify(randomBytes)(8)).toHaveLength(8);
  });

  test('is used again once it answers', async () => {
    const { storage, unblockReads } = await hangReads(10);
    unblockReads();
    await expect.poll(() => storage.findObjectSize('fifo')).toBe(0);
  });

  test("a decoder's timeout is no verdict on the file", async () => {
    vi.spyOn(server.services.storage, 'findObjectSize')
      .mockResolvedValueOnce(5)
      .mockRejectedValueOnce(new StorageUnavailableError());
    const input = {
      services: server.services,
      row: { storageKey: 'media/original', sizeBytes: 5 },
      signal: new AbortController().signal,
    };
    await expect(
      runInStageContext(input, () =>
        Promise.reject(new PreviewError('timeout', 'ffmpeg')),
      ),
    ).rejects.toSatisfy(isStorageUnavailableError);
  });

  describe('a write of a chunk that timed out', () => {
    let upload;
    let pendingBytes: Buffer;
    const OTHER_BYTES = Buffer.alloc(BYTES.length);

    beforeEach(async () => {
      vi.spyOn(server.services.storage, 'writePart').mockImplementationOnce(
        async (_multipart, _partIndex, bytes) => {
          pendingBytes = bytes;
          throw new StorageUnavailableError();
        },
      );
      upload = await openSmallUpload();
      expect(await upload.sendChunk(0)).toMatchObject(UNAVAILABLE);
    });

    test('can be repeated', async () => {
      await upload.sendChunk(0);
      expect((await upload.complete()).body.state).toBe('done');
    });

    test('excludes other bytes, which it could overwrite later', async () => {
      expect((await upload.sendChunk(0, OTHER_BYTES)).body.code).toBe('busy');
    });

    test("never holds a later request's bytes", async () => {
      await upload.sendChunk(0, OTHER_BYTES);
      expect(pendingBytes).toEqual(BYTES);
    });
  });
});

test("MAX_FILE_GB cannot exceed S3's 10,000 parts", () => {
  const variables = { STORAGE_URL: 's3://bucket', MAX_FILE_GB: '84' };
  expect(() => parseSettings({ ...server.variables, ...variables })).toThrow(
    'MAX_FILE_GB must be at most 83 on S3',
  );
});

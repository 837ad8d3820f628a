import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { uploadFile } from '../../../dev/uploadFile';
import { CHUNK_BYTES } from '../../../domain/limits';
import { assets } from '../../../server/src/features/assets/tables';
import { folders } from '../../../server/src/features/folders/tables';
import { deleteIdleUploads } from '../../../server/src/features/uploads/jobs';
import { CLAIM_TIMEOUT_MS } from '../../../server/src/features/uploads/receiveChunk';
import { uploadChunks } from '../../../server/src/features/uploads/tables';
import { StorageUnavailableError } from '../../../server/src/platform/storage/storage';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createUser } from '../../support/studio';
import { downloadOriginal, openUpload } from '../../support/uploadSteps';

const DAY_MS = 24 * 3_600_000;
const SMALL_FILE = Buffer.from('a small file');
const DAMAGED_FILE = randomBytes(SMALL_FILE.length);
const TWO_CHUNK_FILE = randomBytes(CHUNK_BYTES + 100);
const CORRUPTED = { state: 'failed', error: 'File corrupted' };

const storage = new MemoryStorage();
const server = setUpTestServer({
  services: { storage },
  environment: { WORKER: 'off', MAX_FILE_GB: '2' },
});
const studio = setUpStudio(server, beforeAll);
let folderId: string;

beforeAll(async () => {
  folderId = studio.project.rootFolderId;
});

afterEach(async () => {
  Object.assign(storage, { forceMismatch: false, isFull: false });
  server.clock.offsetMs = 0;
  storage.objects.clear();
  storage.partsByMultipartId.clear();
  await server.db.delete(assets);
});

const countAssets = () => server.db.$count(assets);
const countStoredObjects = () =>
  storage.objects.size + storage.partsByMultipartId.size;

function requestUpload(sizeBytes: number, actor = studio.member) {
  return actor.send('POST', '/uploads', {
    folderId,
    name: 'Cut.mov',
    sizeBytes,
  });
}

async function sendSmallFile(destinationId = folderId) {
  const upload = await openUpload(studio.member, destinationId, SMALL_FILE);
  await upload.sendChunk(0);
  return upload;
}

async function sweepAfterDays(dayCount: number) {
  server.clock.offsetMs = dayCount * DAY_MS;
  await deleteIdleUploads(server.services);
  server.clock.offsetMs = 0;
}

/** Sends wrong bytes whose write to storage hangs. Resolves to a function that finishes it. */
async function startStalledWrite(upload) {
  let resumeWrite;
  vi.spyOn(storage, 'writePart').mockImplementationOnce(async (...args) => {
    await new Promise(resolve => {
      resumeWrite = resolve;
    });
    return storage.writePart(...args);
  });
  const reply = upload.sendChunk(0, DAMAGED_FILE);
  await vi.waitUntil(() => resumeWrite, { timeout: 20_000 });
  return () => {
    resumeWrite();
    return reply;
  };
}

test('chunks that arrive out of order and twice give the same bytes', async () => {
  const upload = await openUpload(studio.member, folderId, TWO_CHUNK_FILE);
  await upload.sendChunk(1);
  await Promise.all([upload.sendChunk(0), upload.sendChunk(0)]);
  const { body } = await upload.complete();
  expect(
    (await downloadOriginal(studio.member, body.assetId)).equals(
      TWO_CHUNK_FILE,
    ),
  ).toBe(true);
});

test("a write that times out after completion never gets another upload's bytes", async () => {
  const upload = await openUpload(studio.member, folderId, SMALL_FILE);
  let pendingBytes, rejectWrite;
  vi.spyOn(storage, 'writePart').mockImplementationOnce(
    (_multipart, _partIndex, bytes) => {
      pendingBytes = bytes;
      return new Promise((_resolve, reject) => (rejectWrite = reject));
    },
  );
  const stalledReply = upload.sendChunk(0);
  await vi.waitUntil(() => rejectWrite, { timeout: 20_000 });
  await upload.sendChunk(0);
  await upload.complete();
  rejectWrite(new StorageUnavailableError('Timed out'));
  await stalledReply;
  await (await openUpload(studio.member, folderId, DAMAGED_FILE)).sendChunk(0);
  expect(pendingBytes).toEqual(SMALL_FILE);
});

test('lists the chunks that it holds', async () => {
  const upload = await openUpload(studio.member, folderId, TWO_CHUNK_FILE);
  await upload.sendChunk(1);
  expect((await studio.member.get(upload.path)).receivedChunks).toEqual([1]);
});

test.each([
  ['short', 0, SMALL_FILE.subarray(1)],
  ['long', 0, Buffer.concat([SMALL_FILE, SMALL_FILE])],
  ['surplus', 1, SMALL_FILE],
])('refuses a %s chunk', async (_description, index, chunk) => {
  const upload = await openUpload(studio.member, folderId, SMALL_FILE);
  expect(await upload.sendChunk(index, chunk)).toMatchObject({
    status: 400,
    body: { code: 'invalid_chunk' },
  });
  expect((await studio.member.get(upload.path)).receivedChunks).toEqual([]);
});

test('a chunk sent again replaces a damaged one', async () => {
  const upload = await openUpload(studio.member, folderId, SMALL_FILE);
  await upload.sendChunk(0, DAMAGED_FILE);
  await upload.sendChunk(0);
  const { body } = await upload.complete();
  expect(await downloadOriginal(studio.member, body.assetId)).toEqual(
    SMALL_FILE,
  );
});

test('a chunk that is being written refuses other bytes', async () => {
  const upload = await openUpload(studio.member, folderId, SMALL_FILE);
  const finishWrite = await startStalledWrite(upload);
  const { body } = await upload.sendChunk(0);
  await finishWrite();
  expect(body.code).toBe('busy');
});

test('the claim of a server killed mid-write admits the same bytes', async () => {
  const upload = await sendSmallFile();
  await server.db.update(uploadChunks).set({ writerCount: 1, partTag: null });
  await upload.sendChunk(0);
  const { body } = await upload.complete();
  expect(await downloadOriginal(studio.member, body.assetId)).toEqual(
    SMALL_FILE,
  );
});

test('other bytes for a stalled write end the upload, so that the write cannot damage an asset', async () => {
  const upload = await openUpload(studio.member, folderId, SMALL_FILE);
  const finishWrite = await startStalledWrite(upload);
  server.clock.offsetMs = CLAIM_TIMEOUT_MS + 1000;
  expect((await upload.sendChunk(0)).body.code).toBe('upload_not_found');
  expect((await upload.complete()).body).toEqual(CORRUPTED);
  await finishWrite();
  expect([await countAssets(), countStoredObjects()]).toEqual([0, 0]);
});

test("a repeat of a stalled write does not release that write's claim", async () => {
  const upload = await openUpload(studio.member, folderId, SMALL_FILE);
  const finishWrite = await startStalledWrite(upload);
  server.clock.offsetMs = CLAIM_TIMEOUT_MS + 1000;
  await upload.sendChunk(0, DAMAGED_FILE);
  const { body } = await upload.sendChunk(0);
  await finishWrite();
  expect(body.code).toBe('busy');
});

test('a chunk sent after completion leaves the original alone', async () => {
  const upload = await sendSmallFile();
  const { body } = await upload.complete();
  expect((await upload.sendChunk(0, DAMAGED_FILE)).status).toBe(200);
  expect(await downloadOriginal(studio.member, body.assetId)).toEqual(
    SMALL_FILE,
  );
});

test('repeated and concurrent completions create one asset', async () => {
  const upload = await sendSmallFile();
  const replies = [
    ...(await Promise.all([upload.complete(), upload.complete()])),
    await upload.complete(),
  ];
  const outcome = { ...replies[0].body, state: 'done' };
  expect(replies.map(reply => reply.body)).toEqual([outcome, outcome, outcome]);
  expect(await countAssets()).toBe(1);
});

test('a wrong checksum fails for good, and leaves no asset or bytes', async () => {
  const upload = await sendSmallFile();
  expect((await upload.complete('0'.repeat(64))).body).toEqual(CORRUPTED);
  expect((await upload.complete()).body).toEqual(CORRUPTED);
  expect([await countAssets(), countStoredObjects()]).toEqual([0, 0]);
});

test('a missing chunk fails the upload', async () => {
  const upload = await openUpload(studio.member, folderId, TWO_CHUNK_FILE);
  await upload.sendChunk(1);
  expect((await upload.complete()).body).toEqual(CORRUPTED);
});

test('bytes that storage loses fail the upload', async () => {
  storage.forceMismatch = true;
  const upload = await sendSmallFile();
  expect((await upload.complete()).body).toEqual(CORRUPTED);
  expect([await countAssets(), countStoredObjects()]).toEqual([0, 0]);
});

test.each([
  [0, 400, 'This file is empty.'],
  [2_000_000_001, 413, 'A file can be up to 2 GB.'],
])('refuses a file of %i bytes', async (sizeBytes, status, message) => {
  expect(await requestUpload(sizeBytes)).toMatchObject({
    status,
    body: { message },
  });
});

test('a full disk refuses the chunk, which can be sent again later', async () => {
  const upload = await openUpload(studio.member, folderId, SMALL_FILE);
  storage.isFull = true;
  expect(await upload.sendChunk(0)).toMatchObject({
    status: 507,
    body: { code: 'storage_full' },
  });
  storage.isFull = false;
  await upload.sendChunk(0);
  expect((await upload.complete()).body.state).toBe('done');
});

test('says so when the folder was deleted meanwhile', async () => {
  const folder = await studio.member.post('/folders', {
    parentId: folderId,
    name: 'Selects',
  });
  const upload = await sendSmallFile(folder.id);
  await server.db
    .update(folders)
    .set({ deleted: true })
    .where(eq(folders.id, folder.id));
  expect(await upload.complete()).toMatchObject({
    status: 404,
    body: { code: 'folder_deleted' },
  });
  expect(await countAssets()).toBe(0);
});

test('only the team can upload', async () => {
  expect((await requestUpload(1, studio.reviewer)).status).toBe(403);
  expect((await requestUpload(1, await createUser(server))).status).toBe(404);
});

test("one user cannot change another's upload", async () => {
  const upload = await sendSmallFile();
  const reply = await studio.admin.send(
    'PUT',
    `${upload.path}/chunks/0`,
    SMALL_FILE,
  );
  await studio.admin.delete(upload.path);
  expect(reply.status).toBe(404);
  expect((await upload.complete()).body.state).toBe('done');
});

test('an upload never fails for its name', async () => {
  const names = [];
  for (const name of ['A/B.mov', 'a-b.MOV', `${'x'.repeat(300)}.mov`, ' \0 ']) {
    const assetId = await uploadFile(studio.member, folderId, SMALL_FILE, {
      name,
    });
    names.push((await studio.member.get(`/assets/${assetId}`)).name);
  }
  expect(names).toEqual([
    'A-B.mov',
    'a-b (2).MOV',
    `${'x'.repeat(116)}.mov`,
    'Untitled',
  ]);
});

test('a new version needs review, and an earlier edit that arrives late does not undo that', async () => {
  const assetId = await uploadFile(studio.member, folderId, SMALL_FILE, {
    name: 'Cut.mov',
  });
  const updatedAt = new Date(Date.now() - 1000).toISOString();
  await uploadFile(studio.member, folderId, Buffer.from('second'), {
    assetId,
    name: 'Other.mov',
  });
  expect(
    await studio.admin.patch(`/assets/${assetId}`, {
      status: 'in_progress',
      updatedAt,
    }),
  ).toMatchObject({
    name: 'Cut.mov',
    status: 'needs_review',
    versionNumber: 2,
    sizeBytes: 6,
    olderVersions: [{ versionNumber: 1 }],
  });
});

test('cancelling deletes the chunks', async () => {
  const upload = await sendSmallFile();
  await studio.member.delete(upload.path);
  expect(countStoredObjects()).toBe(0);
  expect((await upload.sendChunk(0)).body.code).toBe('upload_not_found');
});

test('an abandoned upload is deleted after seven days', async () => {
  const upload = await sendSmallFile();
  await sweepAfterDays(6);
  expect(countStoredObjects()).toBe(1);
  await sweepAfterDays(8);
  expect(countStoredObjects()).toBe(0);
  expect((await upload.complete()).body.code).toBe('upload_not_found');
});

test('neither a late cancel nor the sweep touches a finished file', async () => {
  const upload = await sendSmallFile();
  const { body } = await upload.complete();
  await studio.member.delete(upload.path);
  await sweepAfterDays(8);
  expect(await downloadOriginal(studio.member, body.assetId)).toEqual(
    SMALL_FILE,
  );
});

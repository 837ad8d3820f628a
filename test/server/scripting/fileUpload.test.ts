import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { noop, range, uniqBy } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { CHUNK_BYTES } from '../../../domain/limits';
import { listStoredChunks } from '../../../server/src/features/uploads/records';
import { uploads } from '../../../server/src/features/uploads/tables';
import { listLivePaths } from '../../support/itemSteps';
import { createOtherProject } from '../../support/projectSteps';
import { createKey } from '../../support/scriptingSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { downloadOriginal } from '../../support/uploadSteps';

const MAX_FILE_BYTES = 10_000_000;
const server = setUpTestServer({
  environment: { WORKER: 'off', MAX_FILE_GB: '0.01' },
});
const studio = setUpStudio(server);
const SMALL_FILE = Buffer.from('Voice-over script');
const TWO_CHUNK_FILE = randomBytes(CHUNK_BYTES + 1000);
let key;

beforeEach(async () => {
  key = await createKey(studio, { projectId: studio.project.id });
});

const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex');
const getFilePath = (path: string) =>
  `/projects/${studio.project.id}/files/${path}`;
const putFile = (path: string, bytes = SMALL_FILE) =>
  key.put(getFilePath(path), bytes);

/** A request that has no Content-Length unless `headers` gives one. */
function openRequest(headers = {}, path = 'Renders/cut.bin') {
  const request = createRequest(server.url + getFilePath(path), {
    method: 'PUT',
    headers: { Authorization: `Bearer ${key.token}`, ...headers },
  }).on('error', noop);
  onTestFinished(() => {
    request.destroy();
  });
  return request;
}

async function readReply(request) {
  const [response] = await once(request, 'response');
  return json(response);
}

async function findUploadRow() {
  const isOwn = eq(uploads.apiKeyId, key.id);
  return (await server.db.select().from(uploads).where(isOwn))[0];
}

async function sendFirstChunk(path?: string) {
  const request = openRequest({}, path);
  request.write(TWO_CHUNK_FILE);
  await expect
    .poll(async () => listStoredChunks(server.db, (await findUploadRow()).id))
    .toHaveLength(1);
  return request;
}

async function expectNothingKept() {
  const { mediaId } = await findUploadRow();
  await expect
    .poll(() => server.services.storage.listKeys(mediaId))
    .toEqual([]);
  expect(await listLivePaths(studio)).toEqual([]);
}

test('a file of several chunks is stored intact', async () => {
  const sha256 = computeSha256(TWO_CHUNK_FILE);
  const { assetId } = await putFile(`cut.bin?sha256=${sha256}`, TWO_CHUNK_FILE);
  expect(computeSha256(await downloadOriginal(key, assetId))).toBe(sha256);
});

test('a body of exactly one chunk with no Content-Length is stored intact', async () => {
  const bytes = TWO_CHUNK_FILE.subarray(0, CHUNK_BYTES);
  const request = openRequest();
  request.write(bytes);
  const { assetId } = await readReply(request.end());
  expect(bytes.equals(await downloadOriginal(key, assetId))).toBe(true);
});

test('missing folders are created, and existing ones reused', async () => {
  await putFile('Renders/Día%201/50%25%20映画.txt');
  await putFile('renders/b.txt');
  expect(await listLivePaths(studio)).toEqual([
    'Renders/',
    'Renders/Día 1/',
    'Renders/Día 1/50% 映画.txt',
    'Renders/b.txt',
  ]);
});

test('a taken name gives a second asset', async () => {
  const first = await putFile('a.txt');
  expect((await putFile('a.txt')).assetId).not.toBe(first.assetId);
});

test('newVersion creates the asset, and then adds versions to it', async () => {
  const first = await putFile('Renders/a.txt?newVersion=true');
  const { versionId } = await putFile('Renders/a.txt?newVersion=true');
  expect(versionId).not.toBe(first.versionId);
  expect(await key.get(`/assets/${first.assetId}`)).toMatchObject({
    versionId,
  });
});

test('concurrent first uploads with newVersion give one asset', async () => {
  const results = await Promise.all(
    range(3).map(() => putFile('a.txt?newVersion=true')),
  );
  expect(uniqBy(results, ({ assetId }) => assetId)).toHaveLength(1);
});

test('a version goes to the stack that its asset joins during the request', async () => {
  const stack = await seedAsset(studio, { name: 'a_v1.mp4' });
  const { id: assetId } = await seedAsset(studio, { name: 'a_v2.mp4' });
  const request = await sendFirstChunk(`a_v3.txt?assetId=${assetId}`);
  await studio.admin.post(`/projects/${studio.project.id}/stacks`, {
    assetIds: [stack.id, assetId],
  });
  expect(await readReply(request.end())).toMatchObject({
    assetId: stack.id,
  });
});

test('assetId adds a version with another name', async () => {
  const { assetId } = await putFile('Renders/a_v1.txt');
  expect(await putFile(`a_v2.txt?assetId=${assetId}`)).toMatchObject({
    assetId,
  });
});

test('assetId must be in the project', async () => {
  const { id } = await seedAsset(await createOtherProject(studio));
  await expect(
    studio.admin.put(getFilePath(`a.txt?assetId=${id}`), SMALL_FILE),
  ).rejects.toThrow('404');
});

test.each([
  ['Renders/', SMALL_FILE, "End the path with the file's name."],
  ['a.txt?sha265=0', SMALL_FILE, 'sha265'],
  ['a.txt', Buffer.alloc(0), 'This file is empty.'],
])('%s is refused before anything is stored', async (path, bytes, message) => {
  const { body } = await key.send('PUT', getFilePath(path), bytes);
  expect(body.message).toContain(message);
  expect(await findUploadRow()).toBeUndefined();
});

test('a wrong checksum keeps nothing', async () => {
  await expect(
    putFile(`Renders/a.txt?sha256=${computeSha256('other')}`),
  ).rejects.toThrow('checksum_mismatch');
  await expectNothingKept();
});

test('a declared size past the limit is refused before the body', async () => {
  const request = openRequest({ 'Content-Length': MAX_FILE_BYTES + 1 });
  request.flushHeaders();
  expect(await readReply(request)).toMatchObject({ code: 'too_large' });
});

test('an undeclared size past the limit keeps nothing', async () => {
  const request = openRequest();
  request.write(Buffer.alloc(MAX_FILE_BYTES + 1));
  expect(await readReply(request)).toMatchObject({ code: 'too_large' });
  await expectNothingKept();
});

test('an aborted request keeps nothing', async () => {
  (await sendFirstChunk()).destroy();
  await expectNothingKept();
});

test('revoking the key stops a running upload', async () => {
  const request = await sendFirstChunk();
  await studio.admin.delete(`/api-keys/${key.id}`);
  expect(await readReply(request.end())).toMatchObject({
    code: 'unauthorized',
  });
  await expectNothingKept();
});

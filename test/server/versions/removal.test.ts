import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { purgeTrash } from '../../../server/src/features/trash/purgeTrash';
import { postComment } from '../../support/comments';
import { createItemClient, listErrorCodes } from '../../support/itemSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';
import { seedVersion } from '../../support/versions';

const DAY_MS = 86_400_000;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let first;
let second;

beforeEach(async () => {
  first = await seedAsset(studio);
  second = await seedVersion(studio, first, studio.member);
});

const removeVersion = ({ versionId }, actor = studio.admin) =>
  actor.send('DELETE', `/versions/${versionId}`);
const restoreVersion = ({ versionId }) =>
  studio.admin.send('POST', `/versions/${versionId}/restore`);
const getAsset = () => studio.admin.get(`/assets/${first.id}`);
const setStatus = (status, actor = studio.admin) =>
  actor.patch(`/assets/${first.id}`, {
    status,
    updatedAt: new Date().toISOString(),
  });
const readChanges = (query = {}, actor = studio.admin) =>
  actor.get(
    `/projects/${first.projectId}/changes?${new URLSearchParams(query)}`,
  );

async function purgeAfterDays(dayCount) {
  server.clock.offsetMs = dayCount * DAY_MS;
  await purgeTrash(server.services);
  server.clock.offsetMs = 0;
}

test("a member removes their own version, but not someone else's", async () => {
  expect((await removeVersion(first, studio.member)).status).toBe(403);
  expect((await removeVersion(second, studio.member)).status).toBe(200);
  expect(await getAsset()).toMatchObject({
    versionNumber: 1,
    olderVersions: [],
  });
});

test('concurrent removals leave one version', async () => {
  const replies = await Promise.all([
    removeVersion(first),
    removeVersion(second),
  ]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await getAsset()).olderVersions).toEqual([]);
});

test('Status follows the newest version through removal and Undo', async () => {
  await setStatus('rejected');
  const third = await seedVersion(studio, second);
  expect(third.status).toBe('needs_review');
  await setStatus('approved');

  await removeVersion(third);
  expect(await getAsset()).toMatchObject({
    versionNumber: 2,
    status: 'rejected',
  });

  await restoreVersion(third);
  expect(await getAsset()).toMatchObject({
    versionNumber: 3,
    status: 'approved',
  });
});

test('Undo after a later upload restores an older version', async () => {
  await removeVersion(second);
  await seedVersion(studio, first);

  await restoreVersion(second);

  expect(await getAsset()).toMatchObject({
    versionNumber: 3,
    olderVersions: [{ versionNumber: 2 }, { versionNumber: 1 }],
  });
});

test("a version's comments and decisions leave and rejoin the change feed", async () => {
  const comment = await postComment(studio.admin, second);
  await setStatus('approved');
  const { cursor, decisions } = await readChanges();

  await removeVersion(second);
  const removal = await readChanges({ cursor });
  expect(removal.removed.map(({ id }) => id).sort()).toEqual(
    [comment.id, decisions[0].id].sort(),
  );

  await restoreVersion(second);
  expect(await readChanges({ cursor: removal.cursor })).toMatchObject({
    assets: [{ versionNumber: 2 }],
    comments: [comment],
    decisions,
  });
});

test('a share of a removed version shows no other version', async () => {
  const visitor = await seedVisitor(studio, [first]);
  const { cursor } = await readChanges({}, visitor);

  await removeVersion(first);

  expect(await readChanges({ cursor }, visitor)).toMatchObject({
    assets: [],
    removed: [{ type: 'assets', id: first.id }],
  });
});

test("approving a share's older version does not approve the newest", async () => {
  await setStatus('approved', await seedVisitor(studio, [first]));

  expect(await readChanges()).toMatchObject({
    assets: [{ status: 'needs_review' }],
    decisions: [{ versionId: first.versionId, status: 'approved' }],
  });
});

test.each([
  [29, 200],
  [31, 404],
])('restoring after %i days answers %i', async (dayCount, expectedStatus) => {
  await removeVersion(second);
  await purgeAfterDays(dayCount);

  expect((await restoreVersion(second)).status).toBe(expectedStatus);
});

test("a device that missed a purged version's removal reloads", async () => {
  await postComment(studio.admin, second);
  const { cursor } = await readChanges();
  await removeVersion(second);
  await purgeAfterDays(31);

  expect(await readChanges({ cursor })).toMatchObject({
    reset: true,
    comments: [],
  });
});

describe('in the Trash, a removed version', () => {
  let client;
  let entry;

  beforeEach(async () => {
    client = createItemClient(studio);
    await postComment(studio.admin, second);
    await removeVersion(second);
    [entry] = (await client.listTrash()).items;
  });

  test('is listed with its number and its comments', () => {
    expect(entry).toMatchObject({
      name: first.name,
      version: { number: 2, commentCount: 1 },
      deletedByName: 'Jo Ortiz',
    });
  });

  test('is listed once after a repeated removal', async () => {
    await removeVersion(second);
    expect((await client.listTrash()).items).toEqual([entry]);
  });

  test('is restored with its comments', async () => {
    await client.restore([entry.id]);
    expect(await readChanges()).toMatchObject({
      assets: [{ versionNumber: 2 }],
      comments: [{ versionId: second.versionId }],
    });
  });

  test('is no longer listed after Undo', async () => {
    await restoreVersion(second);
    expect((await client.listTrash()).items).toEqual([]);
  });

  test('can be restored by its uploader', async () => {
    const memberClient = createItemClient(studio, studio.member);
    expect(listErrorCodes(await memberClient.restore([entry.id]))).toEqual([
      null,
    ]);
  });

  test('is refused while its asset is deleted', async () => {
    await client.delete([first]);
    expect(listErrorCodes(await client.restore([entry.id]))).toEqual([
      'asset_deleted',
    ]);
  });

  test('is restored together with its deleted asset', async () => {
    const { deletionIds } = await client.delete([first]);
    await client.restore([entry.id, ...deletionIds]);
    expect((await getAsset()).versionNumber).toBe(2);
  });

  test('gets an entry, in time order, if release 1.0.0 removed it', async () => {
    const { deletionIds } = await client.delete([first]);
    await server.db.execute(
      "delete from deletions where item_type = 'version'",
    );
    await server.db.execute(
      readFileSync('server/migrations/0002_trashed_versions.sql', 'utf8'),
    );
    expect((await client.listTrash()).items).toMatchObject([
      { id: deletionIds[0] },
      { version: entry.version, purgeAt: entry.purgeAt },
    ]);
  });

  test('stays when its asset is deleted and restored', async () => {
    await client.restore((await client.delete([first])).deletionIds);
    expect((await client.listTrash()).items).toEqual([entry]);
  });
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteUnusedMedia } from '../../../server/src/features/media/sweeps';
import { purgeTrash } from '../../../server/src/features/trash/purgeTrash';
import {
  createItemClient,
  listErrorCodes,
  listLivePaths,
  seedStoredAssets,
} from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let client;
let folder;
let asset;

beforeEach(async () => {
  client = createItemClient(studio);
  folder = await createFolder(studio, 'A');
  asset = await seedAsset(studio, { folderId: folder.id });
});

const readChanges = (cursor = '') =>
  studio.admin.get(`/projects/${studio.project.id}/changes?cursor=${cursor}`);

async function discussAsset() {
  await studio.admin.post(`/assets/${asset.id}/comments`, {
    id: randomUUID(),
    text: 'Nice',
  });
  await studio.admin.patch(`/assets/${asset.id}`, {
    status: 'approved',
    updatedAt: new Date().toISOString(),
  });
}

test('deleting a folder removes its contents and their discussion from devices', async () => {
  await discussAsset();
  const { cursor } = await readChanges();
  await client.delete([folder]);
  const { removed } = await readChanges(cursor);
  expect(removed.map(row => row.type).sort()).toEqual([
    'assets',
    'comments',
    'decisions',
    'folders',
  ]);
});

test('restoring a folder sends its contents and their discussion again', async () => {
  await discussAsset();
  const { deletionIds } = await client.delete([folder]);
  const { cursor } = await readChanges();
  await client.restore(deletionIds);
  expect(await readChanges(cursor)).toMatchObject({
    folders: [{ id: folder.id }],
    assets: [{ id: asset.id }],
    comments: [{ text: 'Nice' }],
    decisions: [{ status: 'approved' }],
  });
});

test('restoring a folder leaves what was deleted from it earlier in the Trash', async () => {
  await client.delete([asset]);
  await client.restore((await client.delete([folder])).deletionIds);
  expect(await listLivePaths(studio)).toEqual(['A/']);
});

test('an old deletion id does not undo a later deletion of the same item', async () => {
  const { deletionIds } = await client.delete([asset]);
  await client.restore(deletionIds);
  await client.delete([asset]);
  expect(listErrorCodes(await client.restore(deletionIds))).toEqual([
    'not_found',
  ]);
});

test('a restored item is numbered if its name was taken meanwhile', async () => {
  const { deletionIds } = await client.delete([asset]);
  await seedAsset(studio, { folderId: folder.id });
  await client.restore(deletionIds);
  expect(await listLivePaths(studio)).toEqual([
    'A/',
    'A/Clip (2).mp4',
    'A/Clip.mp4',
  ]);
});

test('an item whose folder is deleted returns to the nearest live ancestor', async () => {
  const child = await createFolder(studio, 'B', folder.id);
  const { deletionIds } = await client.delete([
    await createFolder(studio, 'C', child.id),
  ]);
  await client.delete([child]);
  await client.restore(deletionIds);
  expect(await listLivePaths(studio)).toEqual(['A/', 'A/C/', 'A/Clip.mp4']);
});

test('a restore reports a new name and a new folder', async () => {
  const { deletionIds } = await client.delete([asset]);
  await client.delete([folder]);
  await seedAsset(studio);
  expect((await client.restore(deletionIds)).adjustments).toEqual([
    {
      deletionId: deletionIds[0],
      name: 'Clip.mp4',
      newName: 'Clip (2).mp4',
      newParentName: 'Alpine spot',
    },
  ]);
});

test('a restore to the same name and folder reports no adjustment', async () => {
  const { deletionIds } = await client.delete([asset]);
  expect((await client.restore(deletionIds)).adjustments).toEqual([]);
});

test('an item restored together with its folder returns into it', async () => {
  const first = await client.delete([asset]);
  const second = await client.delete([folder]);
  await client.restore([...first.deletionIds, ...second.deletionIds]);
  expect(await listLivePaths(studio)).toEqual(['A/', 'A/Clip.mp4']);
});

test("another project's deletion cannot be restored", async () => {
  const { deletionIds } = await client.delete([asset]);
  const reply = await createItemClient(await createStudio(server)).restore(
    deletionIds,
  );
  expect(listErrorCodes(reply)).toEqual(['not_found']);
});

test('the Trash lists one entry per deleted item, in pages, newest first', async () => {
  await client.delete([folder, asset]);
  await client.delete([await seedAsset(studio, { name: 'Later.mp4' })]);
  const first = await client.listTrash('?limit=1');
  expect(first.items).toMatchObject([
    {
      name: 'Later.mp4',
      kind: 'video',
      version: null,
      parentName: 'Alpine spot',
      deletedByName: 'Jo Ortiz',
    },
  ]);
  expect(
    await client.listTrash(`?limit=1&cursor=${first.nextCursor}`),
  ).toMatchObject({
    items: [{ name: 'A', kind: 'folder', descendantCount: 1 }],
    nextCursor: null,
  });
});

describe('the purge', () => {
  async function purgeAfterDays(dayCount) {
    server.clock.offsetMs = dayCount * 24 * 3_600_000;
    await purgeTrash(server.services);
    await deleteUnusedMedia(server.services);
    server.clock.offsetMs = 0;
  }

  test('keeps items for 30 days', async () => {
    await client.delete([folder]);
    await purgeAfterDays(29.9);
    expect((await client.listTrash()).items).toHaveLength(1);
  });

  test('removes nested deletions after 30 days', async () => {
    await discussAsset();
    await client.delete([asset, await createFolder(studio, 'B', folder.id)]);
    await client.delete([folder]);
    await purgeAfterDays(30.1);
    expect((await client.listTrash()).items).toEqual([]);
  });

  test("leaves the project's updatedAt unchanged", async () => {
    const readUpdatedAt = async () =>
      (await studio.admin.get('/overview')).projects[0].updatedAt;
    await client.delete([asset]);
    const updatedAt = await readUpdatedAt();
    await purgeAfterDays(31);
    expect(await readUpdatedAt()).toBe(updatedAt);
  });

  test('removes stored bytes only once no copy uses them', async () => {
    const [original] = await seedStoredAssets(studio, 1);
    const { storageKey } = await studio.admin.get(`/assets/${original.id}`);
    await client.copy([original], folder);
    await client.delete([original]);
    await purgeAfterDays(31);
    expect(await server.services.storage.findObjectSize(storageKey)).toBe(1);
    await client.delete([folder]);
    await purgeAfterDays(31);
    expect(await server.services.storage.findObjectSize(storageKey)).toBeNull();
  });

  test('reloads only the devices that never saw the deletion', async () => {
    const stale = await readChanges();
    await client.delete([asset]);
    const current = await readChanges(stale.cursor);
    await purgeAfterDays(31);
    expect((await readChanges(stale.cursor)).reset).toBe(true);
    expect((await readChanges(current.cursor)).reset).toBe(false);
  });
});

test("an admin can delete and restore a deleted account's upload", async () => {
  const upload = await seedAsset(studio, { uploader: studio.member });
  await studio.member.delete('/me');
  const { deletionIds } = await client.delete([upload]);
  expect(listErrorCodes(await client.restore(deletionIds))).toEqual([null]);
});

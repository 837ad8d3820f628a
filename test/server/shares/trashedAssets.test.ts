import { beforeEach, describe, expect, test } from 'vitest';
import { uploadFile } from '../../../dev/uploadFile';
import { createItemClient } from '../../support/itemSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
const AFTER_UNDO_WINDOW_MS = 60_000;
let items, folder, hero, teaser, share, guest;

beforeEach(async () => {
  items = createItemClient(studio);
  folder = await items.createFolder('Cuts');
  hero = await seedAsset(studio, { name: 'Hero.mp4', folderId: folder.id });
  teaser = await seedAsset(studio, { name: 'Teaser.mp4' });
  share = await createShare(studio, [hero, teaser]);
  await uploadFile(studio.admin, folder.id, Buffer.from('second cut'), {
    name: 'Hero.txt',
    assetId: hero.id,
  });
  guest = await openVisit(server.anonymous, share);
});

const readDetails = () => studio.admin.get(`/shares/${share.id}`);
const updateShare = body => studio.admin.patch(`/shares/${share.id}`, body);
const listGuestAssetIds = async () => (await guest.get('/visit')).page.assetIds;

/** Returns the function that restores the item. */
async function deleteItem(item) {
  const { deletionIds } = await items.delete([item]);
  return () => items.restore(deletionIds);
}

async function deleteSharedVersion() {
  await studio.admin.delete(`/versions/${hero.versionId}`);
  return () => studio.admin.post(`/versions/${hero.versionId}/restore`);
}

describe.each([
  ['asset', () => deleteItem(hero)],
  ['folder', () => deleteItem(folder)],
  ['version', deleteSharedVersion],
])('after the shared %s is deleted', (_name, deleteTarget) => {
  let restoreTarget;
  beforeEach(async () => {
    restoreTarget = await deleteTarget();
  });

  test('the details list the asset as trashed', async () => {
    expect(await readDetails()).toMatchObject({
      assetIds: [teaser.id],
      hiddenAssets: [{ id: hero.id, reason: 'trashed' }],
    });
  });

  test('Undo returns it to its position', async () => {
    await restoreTarget();
    expect(await listGuestAssetIds()).toEqual([hero.id, teaser.id]);
  });

  test('a later restore keeps it from visitors', async () => {
    server.clock.offsetMs = AFTER_UNDO_WINDOW_MS;
    await restoreTarget();
    expect(await listGuestAssetIds()).toEqual([teaser.id]);
    expect((await guest.send('GET', `/assets/${hero.id}`)).status).toBe(404);
    expect((await readDetails()).hiddenAssets).toMatchObject([
      { id: hero.id, reason: 'restored' },
    ]);
  });
});

test('adding a restored asset shows the version that the share held', async () => {
  const restoreAsset = await deleteItem(hero);
  server.clock.offsetMs = AFTER_UNDO_WINDOW_MS;
  await restoreAsset();
  await updateShare({ addedAssetIds: [hero.id] });
  expect((await guest.get(`/assets/${hero.id}`)).versionNumber).toBe(1);
});

test('Undo returns an asset to a share that was edited meanwhile', async () => {
  const restoreAsset = await deleteItem(teaser);
  await updateShare({ assetIds: [hero.id] });
  await restoreAsset();
  expect(await listGuestAssetIds()).toEqual([hero.id, teaser.id]);
});

test('an asset that is removed from the share while in the Trash stays out of it', async () => {
  const restoreAsset = await deleteItem(hero);
  await updateShare({ removedAssetIds: [hero.id] });
  await restoreAsset();
  expect(await readDetails()).toMatchObject({
    assetIds: [teaser.id],
    hiddenAssets: [],
  });
});

test('a late restore of a version names the share that keeps it hidden', async () => {
  const restoreVersion = await deleteSharedVersion();
  server.clock.offsetMs = AFTER_UNDO_WINDOW_MS;
  expect((await restoreVersion()).hiddenInShares).toMatchObject({
    shares: [{ id: share.id }],
    assetCount: 1,
  });
});

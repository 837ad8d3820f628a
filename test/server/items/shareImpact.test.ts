import { beforeEach, expect, test } from 'vitest';
import { createItemClient } from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { seedVersion } from '../../support/versions';

const NO_IMPACT = { shares: [], assetCount: 0 };

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let client;
let folder;
let asset;
let share;
let expectedImpact;

beforeEach(async () => {
  client = createItemClient(studio);
  folder = await createFolder(studio, 'A');
  asset = await seedAsset(studio, { folderId: folder.id });
  share = await studio.admin.post('/shares', {
    projectId: studio.project.id,
    assetIds: [asset.id],
    title: 'Client cut',
  });
  expectedImpact = {
    shares: [{ id: share.id, title: 'Client cut' }],
    assetCount: 1,
  };
});

test('deleting a folder counts only its shared assets', async () => {
  await seedAsset(studio, { folderId: folder.id, name: 'Private.mp4' });
  expect((await client.delete([folder])).shareImpact).toEqual(expectedImpact);
});

test('restoring an asset names the share that shows it again', async () => {
  const { deletionIds } = await client.delete([asset]);
  expect((await client.restore(deletionIds)).shareImpact).toEqual(
    expectedImpact,
  );
});

test('a late restore names the share that keeps the asset hidden', async () => {
  const { deletionIds } = await client.delete([asset]);
  server.clock.offsetMs = 60_000;
  const reply = await client.restore(deletionIds);
  server.clock.offsetMs = 0;
  expect(reply).toMatchObject({
    shareImpact: NO_IMPACT,
    hiddenInShares: expectedImpact,
  });
});

test('an expired share is not affected', async () => {
  await studio.admin.patch(`/shares/${share.id}`, {
    expiresAt: new Date(0).toISOString(),
  });
  expect((await client.delete([asset])).shareImpact).toEqual(NO_IMPACT);
});

test('removing and restoring the shared version both name the share', async () => {
  await seedVersion(studio, asset);
  const path = `/versions/${asset.versionId}`;
  expect([
    await studio.admin.delete(path),
    await studio.admin.post(`${path}/restore`),
  ]).toMatchObject(Array(2).fill({ shareImpact: expectedImpact }));
});

test('removing a version that the share does not show has no impact', async () => {
  const { versionId } = await seedVersion(studio, asset);
  expect(await studio.admin.delete(`/versions/${versionId}`)).toEqual({
    shareImpact: NO_IMPACT,
  });
});

test('deleting an asset whose shared version is already removed has no impact', async () => {
  await seedVersion(studio, asset);
  await studio.admin.delete(`/versions/${asset.versionId}`);
  expect((await client.delete([asset])).shareImpact).toEqual(NO_IMPACT);
});

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MAX_PROJECT_COLLECTIONS } from '../../../domain/limits';
import { createCollection } from '../../support/createCollection';
import { subscribeToProject } from '../../support/liveClient';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

const readChanges = (actor = studio.member, cursor = '') =>
  actor.get(`/projects/${studio.project.id}/changes?cursor=${cursor}`);
const createOtherProject = () =>
  studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Showreel',
  });

test("a new collection reaches a teammate's socket", async () => {
  const client = await subscribeToProject(studio.member, studio.project.id);
  const collection = await createCollection(studio);
  const { changes } = await client.waitForMessage('collection.updated');
  expect(changes.page.collections).toEqual([collection]);
});

test("a reviewer's socket hears nothing of a collection", async () => {
  const client = await subscribeToProject(studio.reviewer, studio.project.id);
  await createCollection(studio);
  await createFolder(studio, 'Day 1');
  await client.waitForMessage('folder.created');
  expect(JSON.stringify(client.messages)).not.toMatch(
    /Circled|collection\.updated/,
  );
});

test('reviewers and visitors load no collection', async () => {
  const visitor = await seedVisitor(studio, [await seedAsset(studio)]);
  await createCollection(studio);
  expect((await readChanges(studio.reviewer)).collections).toEqual([]);
  expect((await readChanges(visitor)).collections).toEqual([]);
});

test("a rename keeps a teammate's new filter", async () => {
  const { id } = await createCollection(studio);
  await studio.member.patch(`/collections/${id}`, { filter: { minRating: 3 } });
  expect(
    await studio.admin.patch(`/collections/${id}`, { name: 'circled TAKES' }),
  ).toMatchObject({
    name: 'circled TAKES',
    filter: { minRating: 3 },
  });
});

test.each([
  [{ name: ' CIRCLED takes' }, 'There is already a collection named'],
  [{ filter: { minRatings: 5 } }, 'minRatings'],
  [
    { filter: { durationSeconds: { min: 9, max: 3 } } },
    "A range can't end before it starts.",
  ],
  [{ filter: { createdAt: { min: 'yesterday' } } }, 'createdAt'],
])('%j is refused', async (values, message) => {
  await createCollection(studio);
  await expect(
    createCollection(studio, { name: 'Other', ...values }),
  ).rejects.toThrow(message);
});

test("another project's folder is refused", async () => {
  const { rootFolderId: folderId } = await createOtherProject();
  await expect(createCollection(studio, { folderId })).rejects.toThrow(
    'returned 404',
  );
});

test("the id of another project's collection is refused", async () => {
  const { id } = await createCollection({
    admin: studio.admin,
    project: await createOtherProject(),
  });
  await expect(createCollection(studio, { id })).rejects.toThrow(
    'returned 409',
  );
});

test('a deletion reaches the team as a removal', async () => {
  const { id } = await createCollection(studio);
  const { cursor } = await readChanges();
  await studio.admin.delete(`/collections/${id}`);
  expect((await readChanges(studio.member, cursor)).removed).toEqual([
    { type: 'collections', id },
  ]);
});

test('its id brings back a deleted collection, also without its folder', async () => {
  const { id: folderId } = await createFolder(studio, 'Day 1');
  const collection = await createCollection(studio, { folderId });
  await studio.admin.post(`/projects/${studio.project.id}/items/delete`, {
    items: [{ type: 'folder', id: folderId }],
  });
  await studio.admin.delete(`/collections/${collection.id}`);
  await createCollection(studio, { id: collection.id, folderId });
  expect((await readChanges()).collections).toEqual([collection]);
});

test('a project holds up to 100 collections', async () => {
  for (const index of range(MAX_PROJECT_COLLECTIONS)) {
    await createCollection(studio, { name: `Scene ${index}` });
  }
  await expect(createCollection(studio)).rejects.toThrow(
    'A project can have up to 100 collections.',
  );
});

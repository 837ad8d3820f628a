import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { EMPTY_FILTER } from '../../../domain/filtering';
import { encodeFolderQuery } from '../../../domain/folderQuery';
import { createCollection } from '../../support/createCollection';
import { buildFolderQuery } from '../../support/folderQuery';
import { createFolder, seedFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let folder;
let assetIds;

beforeEach(async () => {
  folder = await createFolder(studio, 'Selects');
  assetIds = await seedFolder(
    studio,
    [
      { name: 'Take 10', rating: 5 },
      { name: 'Take 9' },
      { name: 'Take 11', tags: ['night'] },
      { name: 'Take 12', status: 'approved' },
    ],
    folder.id,
  );
});

const readChanges = (params, actor = studio.admin) =>
  actor.get(
    `/projects/${studio.project.id}/changes?${new URLSearchParams(params)}`,
  );

function readPrefix({ query = {}, actor = studio.admin, ...params } = {}) {
  const folderQuery = encodeFolderQuery(buildFolderQuery(folder.id, query));
  return readChanges(
    { limit: 1, folderLimit: 1, folderQuery, ...params },
    actor,
  );
}

const postComment = (assetId, fields) =>
  studio.admin.post(`/assets/${assetId}/comments`, {
    id: randomUUID(),
    ...fields,
  });

test.each([
  ['natural name order', {}, 'Take 9'],
  ['a sort by rating', { sortField: 'rating', sortDir: 'desc' }, 'Take 10'],
  ['grouping by tag', { groupBy: 'tags' }, 'Take 11'],
  [
    'a filter',
    { filter: { ...EMPTY_FILTER, statuses: ['approved'] } },
    'Take 12',
  ],
])('the prefix follows %s', async (_title, query, name) => {
  expect((await readPrefix({ query })).assets).toMatchObject([{ name }]);
});

test('the prefix is complete only if it holds every asset', async () => {
  expect((await readPrefix({ folderLimit: 3 })).folderPrefix.isComplete).toBe(
    false,
  );
  expect((await readPrefix({ folderLimit: 4 })).folderPrefix.isComplete).toBe(
    true,
  );
});

test("the prefix holds the folder's ancestors and subfolders", async () => {
  const child = await createFolder(studio, 'Day 1', folder.id);
  await createFolder(studio, 'Camera A', child.id);
  expect((await readPrefix()).folders.map(({ name }) => name).sort()).toEqual([
    'Alpine spot',
    'Day 1',
    'Selects',
  ]);
});

test('across folders, the prefix holds the first asset at any depth, with its folder', async () => {
  const day = await createFolder(studio, 'Day 1', folder.id);
  const camera = await createFolder(studio, 'Camera A', day.id);
  await seedFolder(studio, [{ name: 'Take 1' }], camera.id);
  const filter = {
    ...EMPTY_FILTER,
    includeSubfolders: true,
    verdicts: ['waiting'],
  };
  const page = await readPrefix({ query: { filter } });
  expect(page.assets).toMatchObject([{ name: 'Take 1' }]);
  expect(page.folders).toContainEqual(camera);
});

test("the prefix holds the project's collections, for the team only", async () => {
  const collection = await createCollection(studio);
  expect((await readPrefix()).collections).toEqual([collection]);
  expect((await readPrefix({ actor: studio.reviewer })).collections).toEqual(
    [],
  );
});

test('the following page removes a prefix asset that was deleted since', async () => {
  const { cursor, assets } = await readPrefix();
  await studio.admin.post(`/projects/${studio.project.id}/items/delete`, {
    items: [{ type: 'asset', id: assets[0].id }],
  });
  const page = await readChanges({ cursor });
  expect(page.removed).toEqual([{ type: 'assets', id: assets[0].id }]);
  expect(page.assets).toHaveLength(3);
});

test('a catch-up ignores the folder query', async () => {
  const { cursor } = await readChanges({});
  await seedFolder(studio, [{ name: 'Cut 1' }, { name: 'Cut 2' }]);
  expect(await readPrefix({ cursor })).not.toHaveProperty('folderPrefix');
});

test("a team-only thread neither joins nor orders a reviewer's prefix", async () => {
  await postComment(assetIds[0], { text: 'Weak', audience: 'team' });
  await postComment(assetIds[2], { text: 'Over budget', audience: 'team' });
  await postComment(assetIds[2], { text: 'Too dark' });
  const query = { filter: { ...EMPTY_FILTER, hasOpenComments: true } };
  expect(await readPrefix({ query, actor: studio.reviewer })).toMatchObject({
    assets: [{ name: 'Take 11' }],
    comments: [{ text: 'Too dark' }],
  });
});

test('a visitor gets no prefix', async () => {
  const actor = await seedVisitor(studio, [
    await seedAsset(studio),
    await seedAsset(studio),
  ]);
  expect(await readPrefix({ actor })).not.toHaveProperty('folderPrefix');
});

test("another project's folder gives no prefix", async () => {
  const { rootFolderId } = await studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Showreel',
  });
  expect(
    await readPrefix({ query: { folderId: rootFolderId } }),
  ).not.toHaveProperty('folderPrefix');
});

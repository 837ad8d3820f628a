import { expect, test } from 'vitest';
import { listLivePaths } from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

const createTree = async (...paths) =>
  (
    await studio.member.post('/folders/tree', {
      parentId: studio.project.rootFolderId,
      paths,
    })
  ).folderIds;

test('creates each path with its missing parents', async () => {
  await createTree(['Day 1', 'A cam'], ['Day 1', 'B cam'], ['Day 2', 'A cam']);
  expect(await listLivePaths(studio)).toEqual([
    'Day 1/',
    'Day 1/A cam/',
    'Day 1/B cam/',
    'Day 2/',
    'Day 2/A cam/',
  ]);
});

test('merges into a folder whose name differs in case and normalization', async () => {
  const { id } = await createFolder(studio, 'Café');
  expect(await createTree([' CAFE\u0301'], [])).toEqual([
    id,
    studio.project.rootFolderId,
  ]);
});

test("a folder with an asset's name is numbered once, however often it is requested", async () => {
  await seedAsset(studio, { name: 'Notes' });
  expect(await createTree(['Notes'])).toEqual(await createTree(['Notes']));
  expect(await listLivePaths(studio)).toEqual(['Notes', 'Notes (2)/']);
});

test('a tree that is too deep creates nothing', async () => {
  await expect(createTree(['Day 1'], Array(65).fill('Sub'))).rejects.toThrow(
    'too_deep',
  );
  expect(await listLivePaths(studio)).toEqual([]);
});

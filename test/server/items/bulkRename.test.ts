import { expect, test } from 'vitest';
import {
  createItemClient,
  listErrorCodes,
  listLivePaths,
} from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { uploadNamedFile } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

const seedNames = (...names) =>
  Promise.all(names.map(name => seedAsset(studio, { name })));
const renameAll = (...renames) => createItemClient(studio).renameAll(renames);
const undoRename = rename => createItemClient(studio).undoRename(rename);
const getAsset = ({ id }) => studio.admin.get(`/assets/${id}`);

test('items can swap their names', async () => {
  const [first, second] = await seedNames('A.mov', 'B.mov');
  await renameAll([first, 'b.mov'], [second, 'A.mov']);
  expect(await getAsset(first)).toMatchObject({ name: 'b.mov' });
  expect(await getAsset(second)).toMatchObject({ name: 'A.mov' });
});

test('a folder and an asset inside it are both renamed', async () => {
  const folder = await createFolder(studio, 'Day');
  const asset = await seedAsset(studio, { folderId: folder.id });
  await renameAll([folder, 'Same'], [asset, 'Same']);
  expect(await listLivePaths(studio)).toEqual(['Same/', 'Same/Same']);
});

test('a refused item keeps its name from the item that was to take it', async () => {
  const [a, b, c] = await seedNames('A', 'B', 'C', 'Taken');
  const result = await renameAll([a, 'B'], [b, 'TAKEN'], [c, 'D']);
  expect(listErrorCodes(result)).toEqual([
    'name_conflict',
    'name_conflict',
    null,
  ]);
  expect(await listLivePaths(studio)).toEqual(['A', 'B', 'D', 'Taken']);
});

test('a deleted item is reported and stays deleted', async () => {
  const [asset] = await seedNames('A');
  await createItemClient(studio).delete([asset]);
  expect(listErrorCodes(await renameAll([asset, 'B']))).toEqual(['not_found']);
  expect(await listLivePaths(studio)).toEqual([]);
});

test('Undo restores the names that versions were uploaded with', async () => {
  const asset = await uploadNamedFile(studio, 'Cut.txt');
  await uploadNamedFile(studio, 'Cut final.txt', asset);
  await undoRename(await renameAll([asset, 'Spot.txt']));
  expect(await getAsset(asset)).toMatchObject({
    name: 'Cut.txt',
    versionName: 'Cut final.txt',
  });
});

test("Undo keeps another editor's later name", async () => {
  const [a, b] = await seedNames('A', 'B');
  const rename = await renameAll([a, 'A1'], [b, 'B1']);
  await createItemClient(studio, studio.member).rename(b, 'Mine');
  expect(listErrorCodes(await undoRename(rename))).toEqual([
    null,
    'renamed_again',
  ]);
  expect(await listLivePaths(studio)).toEqual(['A', 'Mine']);
});

test('only its author can undo a rename', async () => {
  const [asset] = await seedNames('A');
  const rename = await renameAll([asset, 'B']);
  await expect(
    createItemClient(studio, studio.member).undoRename(rename),
  ).rejects.toThrow('404');
});

import { expect, test } from 'vitest';
import { EMPTY_FILTER } from '../../domain/filtering';
import { buildFolderPaths } from '../../domain/folderPaths';
import { runFolderQuery } from '../../domain/folderQuery';
import { buildAsset } from '../support/browserRecords';
import { buildFolderQuery } from '../support/folderQuery';

const FOLDERS = [
  { id: 'shoot', name: 'Shoot' },
  { id: 'day10', name: 'Day 10', parentId: 'shoot' },
  { id: 'day2', name: 'Day 2', parentId: 'shoot' },
  { id: 'camera', name: 'A cam', parentId: 'day2' },
];
const ASSETS = [
  buildAsset('C0001.mp4', { id: 'a', folderId: 'day10', rating: 5 }),
  buildAsset('C0001.mp4', { id: 'b', folderId: 'camera' }),
  buildAsset('C0002.mp4', { id: 'c', folderId: 'shoot', rating: 5 }),
];
const folderPaths = buildFolderPaths(FOLDERS[0], id =>
  FOLDERS.filter(({ parentId }) => parentId === id),
);

function runQuery(changes = {}, retainedIds = null) {
  return runFolderQuery(buildFolderQuery('shoot', changes), {
    folderPaths,
    assets: [...folderPaths.keys()].flatMap(id =>
      ASSETS.filter(({ folderId }) => folderId === id),
    ),
    fields: [],
    people: [],
    countOpenThreads: () => 0,
    retainedIds,
  });
}

const listIds = assets => assets.map(({ id }) => id);

test('assets of one name follow the order of their folders', () => {
  expect(listIds(runQuery().shownAssets)).toEqual(['b', 'a', 'c']);
});

test('groups by folder in tree order, named by path', () => {
  const { groups } = runQuery({ groupBy: 'folder' });
  expect(
    groups.map(({ value, assets }) => [value.name, listIds(assets)]),
  ).toEqual([
    ['Shoot', ['c']],
    ['Day 2 / A cam', ['b']],
    ['Day 10', ['a']],
  ]);
});

test('a retained asset is shown in its place, and is no match', () => {
  const filter = { ...EMPTY_FILTER, minRating: 5 };
  const result = runQuery({ filter }, new Set(['b']));
  expect(listIds(result.shownAssets)).toEqual(['b', 'a', 'c']);
  expect(listIds(result.matchingAssets)).toEqual(['a', 'c']);
});

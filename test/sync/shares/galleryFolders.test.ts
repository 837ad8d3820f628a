import { expect, test } from 'vitest';
import { buildShareFolders } from '../../../domain/shareFolders';
import { resolveGalleryFolder } from '../../../src/shared/ui/gallery/galleryFolders';

const PARENT_IDS = { top: 'root', day10: 'top', day2: 'top', camera: 'day2' };
const ASSETS = [
  { id: 'hero', folderId: 'top' },
  { id: 'wide', folderId: 'day10' },
  { id: 'close', folderId: 'camera' },
];
const FOLDERS = buildShareFolders(
  'top',
  { get: id => ({ id, name: id, parentId: PARENT_IDS[id] }) },
  ASSETS,
);

function describeFolder(folderId, assets = ASSETS) {
  const { chain, subfolders, directItems, nestedItems } = resolveGalleryFolder(
    FOLDERS,
    assets.map(asset => ({ asset })),
    folderId,
  );
  return {
    path: chain.map(({ id }) => id),
    children: [
      ...subfolders.map(({ folder }) => folder.id),
      ...directItems.map(({ asset }) => asset.id),
    ],
    count: nestedItems.length,
  };
}

test.each([
  [null, { path: [], children: ['day2', 'day10', 'hero'], count: 3 }],
  ['day2', { path: ['day2'], children: ['camera'], count: 1 }],
  ['camera', { path: ['day2', 'camera'], children: ['close'], count: 1 }],
])('folder %s shows %j', (folderId, expected) => {
  expect(describeFolder(folderId)).toEqual(expected);
});

test('a folder that has left the share opens the top', () => {
  expect(describeFolder('moved')).toEqual(describeFolder(null));
});

test('a folder whose files were deleted is not listed', () => {
  expect(describeFolder(null, ASSETS.slice(0, 2)).children).toEqual([
    'day10',
    'hero',
  ]);
});

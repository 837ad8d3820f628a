import { expect, test } from 'vitest';
import { groupAssets } from '../../../domain/grouping';
import {
  listIds,
  listShownAssetIds,
} from '../../../src/features/browser/arrangement';
import {
  buildRows,
  getTileIndex,
  sliceTileRange,
} from '../../../src/features/browser/rows';
import { buildAsset } from '../../support/browserRecords';

const COLUMN_COUNTS = { asset: 2, folder: 2 };
const assets = [
  buildAsset('a', { tags: ['y'] }),
  buildAsset('b', { tags: ['x', 'y'] }),
  buildAsset('c', { tags: ['y'] }),
];
const arrangement = {
  folders: [{ id: 'folder' }],
  assets,
  groups: groupAssets(assets, 'tags', []),
};

test('folders come first, then each group under its header', () => {
  const { rows, headerIndices } = buildRows(arrangement, COLUMN_COUNTS, []);
  expect(
    rows.map(row =>
      row.type === 'group' ? row.group.key : listIds(row.items),
    ),
  ).toEqual([['folder'], 'x', ['b'], 'y', ['a', 'b'], ['c']]);
  expect(headerIndices).toEqual([1, 3]);
});

test('an asset with two tags is in the Player order once', () => {
  expect(listShownAssetIds(arrangement)).toEqual(['b', 'a', 'c']);
});

test('a collapsed group keeps its header and has no tiles', () => {
  const { tiles, headerIndices } = buildRows(arrangement, COLUMN_COUNTS, ['y']);
  expect(listIds(tiles)).toEqual(['folder', 'b']);
  expect(headerIndices).toEqual([1, 3]);
});

test.each([
  ['down to a tile', [2, 0.2], [4, 0.2], ['b', 'a']],
  ['down to a header', [2, 0.2], [3, 0.2], ['b']],
  ['up to a header', [4, 0.2], [3, 0.2], ['a']],
  ['down to an empty column', [4, 0.8], [5, 0.8], ['b', 'c']],
  ['past the left edge', [4, 0.8], [4, -0.1], ['a', 'b']],
])(
  'a drag %s covers only the tiles it passed',
  (_title, from, to, expected) => {
    const { rows, tiles } = buildRows(arrangement, COLUMN_COUNTS, []);
    const [first, second] = [from, to].map(([rowIndex, xFraction]) =>
      getTileIndex(rows[rowIndex], xFraction, COLUMN_COUNTS),
    );
    expect(sliceTileRange(tiles, first, second)).toEqual(expected);
  },
);

import { expect, test } from 'vitest';
import {
  countActiveCriteria,
  EMPTY_FILTER,
  filterAssets,
  type AssetFilter,
} from '../../domain/filtering';
import { buildAsset, listNames } from '../support/browserRecords';

const ASSETS = [
  buildAsset('clip', { status: 'approved', rating: 5, tags: ['Hero'] }),
  buildAsset('still', { kind: 'image', rating: 3, tags: ['night'] }),
  buildAsset('sound', { kind: 'audio', status: 'rejected' }),
];

test.each<[Partial<AssetFilter>, string[]]>([
  [{}, ['clip', 'still', 'sound']],
  [{ kinds: ['image', 'audio'] }, ['still', 'sound']],
  [{ statuses: ['none', 'approved'] }, ['clip', 'still']],
  [{ minRating: 3 }, ['clip', 'still']],
  [{ minRating: 4 }, ['clip']],
  [{ tags: ['hero', 'NIGHT'] }, ['clip', 'still']],
  [{ hasOpenComments: true }, ['sound']],
  [{ kinds: ['image', 'audio'], minRating: 1 }, ['still']],
  [{ kinds: ['file'] }, []],
])('the filter %j keeps %j', (criteria, expected) => {
  const matches = filterAssets(
    ASSETS,
    { ...EMPTY_FILTER, ...criteria },
    asset => (asset.name === 'sound' ? 2 : 0),
  );
  expect(listNames(matches)).toEqual(expected);
});

test('a list of values counts as one criterion', () => {
  expect(countActiveCriteria(EMPTY_FILTER)).toBe(0);
  expect(
    countActiveCriteria({ ...EMPTY_FILTER, tags: ['a', 'b'], minRating: 2 }),
  ).toBe(2);
});

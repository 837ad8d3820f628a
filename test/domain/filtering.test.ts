import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  countActiveCriteria,
  EMPTY_FILTER,
  filterAssets,
  removeDeletedCriteria,
} from '../../domain/filtering';
import {
  assetFilterSchema,
  type AssetFilter,
} from '../../domain/schemas/filters';
import { buildAsset, buildField, listNames } from '../support/browserRecords';

const ASSETS = [
  buildAsset('clip', {
    status: 'approved',
    verdict: 'rejected',
    rating: 5,
    tags: ['Hero'],
    uploaderId: 'mika',
    createdAt: '2027-01-09T23:59:59.999Z',
    durationMs: 30_900,
    custom: {
      scene: 0,
      shot: 'w',
      due: '2027-01-12',
      place: 'Zürich, north ridge',
    },
  }),
  buildAsset('still', {
    kind: 'image',
    rating: 3,
    tags: ['night'],
    createdAt: '2027-01-10T00:00:00.000Z',
    durationMs: null,
    custom: { scene: 10, shot: 'c', due: '2027-01-13' },
  }),
  buildAsset('sound', {
    kind: 'audio',
    status: 'rejected',
    createdAt: '2027-01-11T00:00:00.000Z',
    durationMs: 400,
  }),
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
  [{ nameText: ' ILL  st' }, ['still']],
  [{ verdicts: ['rejected'] }, ['clip']],
  [{ uploaderIds: ['mika', 'former-member'] }, ['clip']],
  [{ createdAt: { min: null, max: '2027-01-09T23:59:59.999Z' } }, ['clip']],
  [{ durationSeconds: { min: 30, max: 30 } }, ['clip']],
  [{ durationSeconds: { min: null, max: 1 } }, ['sound']],
  [
    { custom: { shot: { type: 'anyOf', ids: ['w', null] } } },
    ['clip', 'sound'],
  ],
  [{ custom: { shot: { type: 'anyOf', ids: ['deleted-option'] } } }, []],
  [{ custom: { place: { type: 'words', text: 'ridge zurich' } } }, ['clip']],
  [
    { custom: { scene: { type: 'number', range: { min: 0, max: 9 } } } },
    ['clip'],
  ],
  [
    {
      custom: {
        due: { type: 'date', range: { min: '2027-01-13', max: null } },
      },
    },
    ['still'],
  ],
])('the filter %j keeps %j', (criteria, expected) => {
  const matches = filterAssets(
    ASSETS,
    { ...EMPTY_FILTER, ...criteria },
    asset => (asset.name === 'sound' ? 2 : 0),
  );
  expect(listNames(matches)).toEqual(expected);
});

test("the name filter matches the title of an asset's newest version", () => {
  const assets = ['Harbour_v1.mp4', 'Hero.mp4'].map(name =>
    buildAsset(name, { versionName: 'Harbour_v2.mp4' }),
  );
  const filter = { ...EMPTY_FILTER, nameText: 'harbour_v2' };
  expect(listNames(filterAssets(assets, filter, () => 0))).toEqual([
    'Harbour_v1.mp4',
  ]);
});

test('a list of values counts as one criterion', () => {
  expect(countActiveCriteria(EMPTY_FILTER)).toBe(0);
  expect(
    countActiveCriteria({ ...EMPTY_FILTER, tags: ['a', 'b'], minRating: 2 }),
  ).toBe(2);
});

test('blank words and included subfolders are no criteria', () => {
  const filter = { ...EMPTY_FILTER, nameText: ' ', includeSubfolders: true };
  expect(countActiveCriteria(filter)).toBe(0);
});

test('a filter stored with the first five criteria keeps them', () => {
  const stored = {
    kinds: ['video'],
    statuses: [],
    minRating: 4,
    tags: ['hero'],
    hasOpenComments: true,
  };
  expect(assetFilterSchema.parse(stored)).toEqual({
    ...EMPTY_FILTER,
    ...stored,
  });
});

test('a bound with a time zone is stored in UTC', () => {
  const createdAt = { min: '2027-01-10T00:00:00+09:00' };
  expect(assetFilterSchema.parse({ createdAt }).createdAt).toEqual({
    min: '2027-01-09T15:00:00.000Z',
    max: null,
  });
});

test.each([
  [{ field: ['w', 'deleted', null] }, { field: ['w', null] }],
  [{ field: ['deleted'] }, {}],
  [{ field: ['c'], deleted: ['w'] }, { field: ['c'] }],
])('removing deleted criteria turns %j into %j', (idsByField, expected) => {
  const buildCustom = values =>
    mapValues(values, ids => ({ type: 'anyOf', ids }));
  const filter = { ...EMPTY_FILTER, custom: buildCustom(idsByField) };
  expect(removeDeletedCriteria(filter, [buildField('select')]).custom).toEqual(
    buildCustom(expected),
  );
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Asset } from '../../domain/schemas/assets';
import type { FieldType } from '../../domain/schemas/fields';
import type { Folder } from '../../domain/schemas/folders';
import type { Person } from '../../domain/schemas/projects';
import {
  sortAssets,
  sortFolders,
  type SortDirection,
} from '../../domain/sorting';
import { buildAsset, buildField, listNames } from '../support/browserRecords';

const PEOPLE = [
  { id: 'user-1', displayName: 'Zoe' },
  { id: 'user-2', displayName: 'Émile' },
] as Person[];

function sortNames(
  assets: Asset[],
  sortField: string,
  sortDir: SortDirection = 'asc',
  fieldType: FieldType = 'text',
) {
  return listNames(
    sortAssets(assets, { sortField, sortDir }, [buildField(fieldType)], PEOPLE),
  );
}

describe('by name', () => {
  test.each([
    ['numbers by value', ['Take 1', 'Take 2', 'Take 10', 'Take 100']],
    ['leading zeros', ['A0', 'A002', 'A3', 'A010']],
    ['several numbers', ['S2 T9', 'S2 T10', 'S10 T1']],
    ['numbers past 2^53', ['9007199254740992 b', '9007199254740993 a']],
    ['case and accents', ['apple', 'Éclair', 'edge', 'Øst', 'Zoo']],
    ['a copy after its original', ['Cut.mov', 'Cut (2).mov', 'Cut (10).mov']],
  ])('orders %s', (_title, expected) => {
    const assets = expected.toReversed().map(name => buildAsset(name));
    expect(sortNames(assets, 'name')).toEqual(expected);
    expect(sortNames(assets, 'name', 'desc')).toEqual(expected.toReversed());
  });

  test('is the fallback for a deleted field', () => {
    const assets = [buildAsset('b'), buildAsset('a')];
    expect(sortNames(assets, 'deleted-field')).toEqual(['a', 'b']);
  });
});

test.each<[string, Partial<Asset>, Partial<Asset>]>([
  ['status', { status: 'needs_review' }, { status: 'approved' }],
  ['rating', { rating: 1 }, { rating: 5 }],
  ['duration', { durationMs: 0 }, { durationMs: 900 }],
  ['tags', { tags: ['aerial'] }, { tags: ['Night'] }],
  ['uploader', { uploaderId: 'user-2' }, { uploaderId: 'user-1' }],
])('sorts by %s both ways with blanks last', (sortField, low, high) => {
  const assets = [
    buildAsset('blank'),
    buildAsset('high', high),
    buildAsset('low', low),
  ];
  expect(sortNames(assets, sortField)).toEqual(['low', 'high', 'blank']);
  expect(sortNames(assets, sortField, 'desc')).toEqual([
    'high',
    'low',
    'blank',
  ]);
});

test.each<[string, Partial<Asset>, Partial<Asset>]>([
  ['size', { sizeBytes: 900 }, { sizeBytes: 10_000 }],
  [
    'date',
    { createdAt: '2026-12-31T23:00:00.000Z' },
    { createdAt: '2027-01-01T01:00:00.000Z' },
  ],
])('sorts by %s', (sortField, low, high) => {
  const assets = [buildAsset('high', high), buildAsset('low', low)];
  expect(sortNames(assets, sortField)).toEqual(['low', 'high']);
});

test.each<[FieldType, string | number, string | number]>([
  ['text', 'scene 2', 'Scene 10'],
  ['number', -1.5, 0],
  ['date', '2026-12-31', '2027-01-02'],
  ['select', 'w', 'c'],
  ['user', 'user-2', 'user-1'],
])(
  'sorts by a custom %s field both ways with blanks last',
  (type, low, high) => {
    const assets = [
      buildAsset('blank'),
      buildAsset('high', { custom: { field: high } }),
      buildAsset('low', { custom: { field: low } }),
    ];
    expect(sortNames(assets, 'field', 'asc', type)).toEqual([
      'low',
      'high',
      'blank',
    ]);
    expect(sortNames(assets, 'field', 'desc', type)).toEqual([
      'high',
      'low',
      'blank',
    ]);
  },
);

test('a deleted option counts as blank', () => {
  const assets = [
    buildAsset('a', { custom: { field: 'deleted-option' } }),
    buildAsset('b', { custom: { field: 'c' } }),
  ];
  expect(sortNames(assets, 'field', 'asc', 'select')).toEqual(['b', 'a']);
});

test('ties stay in name order whatever the input order', () => {
  const expected = ['Take 01', 'Take 1', 'Take 2', 'Take 10'];
  const assets = expected.map(name => buildAsset(name, { rating: 3 }));
  fc.assert(
    fc.property(fc.shuffledSubarray(assets, { minLength: 4 }), shuffled => {
      expect(sortNames(shuffled, 'rating', 'desc')).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test.each<[string, SortDirection, string[]]>([
  ['name', 'desc', ['Day 10', 'Day 2']],
  ['date', 'asc', ['Day 10', 'Day 2']],
  ['rating', 'desc', ['Day 2', 'Day 10']],
])('folders under a sort by %s, %s', (sortField, sortDir, expected) => {
  const folders = [
    { id: '1', name: 'Day 10', createdAt: '2027-01-01T00:00:00.000Z' },
    { id: '2', name: 'Day 2', createdAt: '2027-01-02T00:00:00.000Z' },
  ] as Folder[];
  expect(listNames(sortFolders(folders, { sortField, sortDir }))).toEqual(
    expected,
  );
});

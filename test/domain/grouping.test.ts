import { expect, test } from 'vitest';
import { groupAssets } from '../../domain/grouping';
import type { Asset } from '../../domain/schemas/assets';
import { buildAsset, buildField, listNames } from '../support/browserRecords';

function summarizeGroups(assets: Asset[], groupBy: string) {
  return groupAssets(assets, groupBy, [buildField('select')], new Map())?.map(
    group => [group.value, listNames(group.assets)],
  );
}

test('groups by status in workflow order, without empty groups', () => {
  const assets = [
    buildAsset('d'),
    buildAsset('c', { status: 'approved' }),
    buildAsset('b', { status: 'needs_review' }),
    buildAsset('a', { status: 'approved' }),
  ];
  expect(summarizeGroups(assets, 'status')).toEqual([
    [{ type: 'status', status: 'needs_review' }, ['b']],
    [{ type: 'status', status: 'approved' }, ['c', 'a']],
    [{ type: 'status', status: 'none' }, ['d']],
  ]);
});

test('lists an asset under each of its tags', () => {
  const assets = [
    buildAsset('a', { tags: ['day 10', 'day 2'] }),
    buildAsset('b'),
  ];
  expect(summarizeGroups(assets, 'tags')).toEqual([
    [{ type: 'tag', name: 'day 2' }, ['a']],
    [{ type: 'tag', name: 'day 10' }, ['a']],
    [{ type: 'blank' }, ['b']],
  ]);
});

test('tags that differ only in case share a group', () => {
  const assets = [
    buildAsset('a', { tags: ['Hero'] }),
    buildAsset('b', { tags: ['hero'] }),
  ];
  expect(summarizeGroups(assets, 'tags')).toEqual([
    [{ type: 'tag', name: 'Hero' }, ['a', 'b']],
  ]);
});

test('groups by a select field in option order, with deleted options as blank', () => {
  const assets = [
    buildAsset('a', { custom: { field: 'c' } }),
    buildAsset('b', { custom: { field: 'deleted-option' } }),
    buildAsset('c', { custom: { field: 'w' } }),
  ];
  expect(summarizeGroups(assets, 'field')).toEqual([
    [{ type: 'option', name: 'Wide' }, ['c']],
    [{ type: 'option', name: 'Close' }, ['a']],
    [{ type: 'blank' }, ['b']],
  ]);
});

test('does not group by a deleted field', () => {
  expect(
    groupAssets([buildAsset('a')], 'deleted-field', [], new Map()),
  ).toBeNull();
});

test('groups by kind, video first', () => {
  const assets = [buildAsset('a', { kind: 'audio' }), buildAsset('b')];
  expect(summarizeGroups(assets, 'kind')).toEqual([
    [{ type: 'kind', kind: 'video' }, ['b']],
    [{ type: 'kind', kind: 'audio' }, ['a']],
  ]);
});

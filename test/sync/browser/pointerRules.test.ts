import { describe, expect, test } from 'vitest';
import { extendSelection } from '../../../src/features/browser/clickSelection';
import { getSkimFraction } from '../../../src/features/browser/skimGeometry';
import { canMoveInto } from '../../../src/features/folders/itemRecords';

describe('a Shift-click', () => {
  function clickRange(
    selected: string,
    clicked: string,
    { tileIds = [...'abcdef'], matches = null, anchor = null } = {},
  ) {
    let state = { selectedIds: selected ? new Set(selected) : null, anchor };
    for (const id of clicked) {
      state = extendSelection(
        { ...state, tiles: tileIds.map(tileId => ({ id: tileId })), matches },
        { id, index: tileIds.lastIndexOf(id) },
      );
    }
    return [...state.selectedIds].sort().join('');
  }

  test('selects only its tile when nothing is selected', () => {
    expect(clickRange('', 'c')).toBe('c');
  });

  test('replaces the range of the previous one', () => {
    expect(clickRange('c', 'fa')).toBe('abc');
  });

  test('keeps tiles that were selected separately', () => {
    const anchor = { id: 'c', index: 2, rangeIds: [] };
    expect(clickRange('ace', 'fd', { anchor })).toBe('acde');
  });

  test('skips tiles that the filter does not match', () => {
    expect(clickRange('a', 'd', { matches: new Set('acd') })).toBe('acd');
  });

  test('starts from the clicked tile of an asset that shows in two groups', () => {
    const anchor = { id: 'a', index: 3, rangeIds: [] };
    expect(clickRange('a', 'e', { tileIds: [...'abcade'], anchor })).toBe(
      'ade',
    );
  });
});

describe('the skim fraction', () => {
  const thumbSize = { width: 100, height: 56 };
  const GRID = { thumbSize, columnGap: 10, columnCounts: { asset: 2 } };
  const LIST = { thumbSize, columnGap: 0, columnCounts: { asset: 1 } };

  test.each([
    ['is measured in the second column', GRID, 151, 151, 0.25],
    ['stays with the first picture past its edge', GRID, 20, 200, 1],
    ['is null between pictures', GRID, 120, 120, null],
    ['is null in the margin', GRID, 5, 60, null],
    ["is null on a list row's text", LIST, 150, 150, null],
  ])('%s', (_name, metrics, originX, x, expected) => {
    expect(getSkimFraction(metrics, originX, x)).toBe(expected);
  });
});

describe('a drop', () => {
  const take = { type: 'asset', id: 'take', parentId: 'root' };
  const day = { type: 'folder', id: 'day', parentId: 'root' };
  const nestedTake = { type: 'asset', id: 'nested', parentId: 'day' };

  test.each([
    ['is allowed on another folder', [take], 'day', ['root'], true],
    ['is refused on the present folder', [take, day], 'root', [], false],
    [
      'is allowed where only some items are',
      [take, nestedTake],
      'root',
      [],
      true,
    ],
    ['is refused on a dragged folder', [take, day], 'day', ['root'], false],
    [
      'is refused inside a dragged folder',
      [day],
      'camera',
      ['root', 'day'],
      false,
    ],
  ])('%s', (_name, items, id, path, expected) => {
    expect(canMoveInto(items, { id, path })).toBe(expected);
  });
});

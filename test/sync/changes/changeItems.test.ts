import { expect, test } from 'vitest';
import {
  findCurrentItem,
  listChangeItems,
} from '../../../src/features/changes/changeItems';
import {
  describeExtent,
  describeRegion,
  summarizeChanges,
} from '../../../src/features/changes/changeText';
import { RECUT } from '../../support/recut';

const VIDEO = { kind: 'video', durationMs: 38_000 };
const items = listChangeItems(RECUT);
const [cut, grade, sound, addition] = items;

test('each change has its range in the newer version', () => {
  expect(items.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
    [0, 0],
    [10_000, 14_000],
    [12_000, 16_000],
    [20_000, 22_000],
  ]);
});

test.each([
  ['counts overlapping changes once', items, '8 s of 38 s changed'],
  ['of cuts alone gives what was removed', [cut], '4 s cut out'],
  ['of no changes promises nothing', [], 'No change found'],
])('the summary %s', (_name, listedItems, expected) => {
  expect(summarizeChanges(listedItems, VIDEO)).toBe(expected);
});

test('a cut gives its length in the older version', () => {
  expect(describeExtent(cut, VIDEO)).toBe('4 s removed');
});

test('a change under a second is counted in frames', () => {
  const changes = [{ kind: 'added', toFrame: 500, frameCount: 3 }];
  const [item] = listChangeItems({
    ...RECUT,
    result: { ...RECUT.result, changes },
  });
  expect(describeExtent(item, VIDEO)).toBe('3 frames added');
});

test('a moved part says where it was', () => {
  const changes = [{ kind: 'moved', toFrame: 550, frameCount: 400 }];
  const [item] = listChangeItems({
    ...RECUT,
    result: { ...RECUT.result, changes },
  });
  expect(describeExtent(item, VIDEO)).toBe('16 s, was at 00:24');
});

test.each([
  [{ x: 0.8, y: 0, width: 0.2, height: 0.1 }, 'Top right'],
  [{ x: 0, y: 0, width: 1, height: 1 }, 'Whole picture'],
])('the region %o reads "%s"', (region, expected) => {
  expect(describeRegion(region)).toBe(expected);
});

test('of overlapping changes, the last to start is current', () => {
  expect(findCurrentItem(items, 13_000, null)).toBe(sound);
});

test('of overlapping changes, the tapped one stays current', () => {
  expect(findCurrentItem(items, 13_000, grade)).toBe(grade);
});

test('a change is current during its lead-in only with a lookahead', () => {
  expect(findCurrentItem(items, 19_500, null)).toBeUndefined();
  expect(findCurrentItem(items, 19_500, null, 1000)).toBe(addition);
});

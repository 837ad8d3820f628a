import { expect, test } from 'vitest';
import {
  planRenames,
  validateRenameOptions,
} from '../../../src/features/folders/renamePlan';

const OPTIONS = {
  mode: 'pattern',
  pattern: '',
  firstNumber: '1',
  searchText: '',
  replacement: '',
};

function planNames(names, options, otherNames = []) {
  const toItem = name => ({ type: 'asset', id: name, name, parentId: 'root' });
  const source = {
    items: names.map(toItem),
    siblings: [...names, ...otherNames].map(toItem),
    tokens: [{ name: 'Scene', getValue: () => '12/A' }],
  };
  return planRenames(source, { ...OPTIONS, ...options }).map(
    ({ name, error }) => error ?? name,
  );
}

test.each([
  [{ pattern: 'A_{Number}', firstNumber: '009' }, ['A_009.mp4', 'A_010.MOV']],
  [{ pattern: 'A_｛number｝', firstNumber: '０１ ' }, ['A_01.mp4', 'A_02.MOV']],
  [{ pattern: '{ scene } {Name}' }, ['12-A C0001.mp4', '12-A C0002.MOV']],
  [{ pattern: '{Number}.mov' }, ['1.mov.mp4', '2.mov']],
  [
    { mode: 'replace', searchText: 'c0', replacement: '$&' },
    ['$&001.mp4', '$&002.MOV'],
  ],
  [
    { mode: 'replace', searchText: '.', replacement: '_' },
    ['C0001.mp4', 'C0002.MOV'],
  ],
])('%j gives %j', (options, expected) => {
  expect(planNames(['C0001.mp4', 'C0002.MOV'], options)).toEqual(expected);
});

test('only the first of two items gets a name that both ask for', () => {
  expect(planNames(['A', 'B'], { pattern: 'C' })).toEqual([
    'C',
    'That name is taken.',
  ]);
});

test("an unselected item's name is taken", () => {
  expect(planNames(['A'], { pattern: 'b' }, ['B'])).toEqual([
    'That name is taken.',
  ]);
});

test('renumbering can take the names that it frees', () => {
  expect(
    planNames(['1', '2'], { pattern: '{Number}', firstNumber: '2' }),
  ).toEqual(['2', '3']);
});

test('an extension alone is no name', () => {
  expect(planNames(['A.mov'], { pattern: ' ' })).toEqual(['Enter a name.']);
});

test('an unknown token is named', () => {
  expect(
    validateRenameOptions({ ...OPTIONS, pattern: '{Sceen}' }, ['Scene']),
  ).toEqual({ pattern: expect.stringContaining('"Sceen"') });
});

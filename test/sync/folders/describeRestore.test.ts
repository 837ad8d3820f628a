import { expect, test } from 'vitest';
import { describeRestore } from '../../../src/features/folders/describeRestore';

const NO_IMPACT = { shares: [], assetCount: 0 };
const IMPACT = {
  shares: [{ id: 'share', title: 'Client cut' }],
  assetCount: 1,
};
const DONE = { id: 'first', error: null };
const REFUSED = {
  id: 'second',
  error: { code: 'forbidden', message: 'Not yours.' },
};
const RENAMED = {
  name: 'Cut.mov',
  newName: 'Cut (2).mov',
  newParentName: null,
};
const RELOCATED = { name: 'Cut.mov', newName: null, newParentName: 'Footage' };

const describeResult = values =>
  describeRestore(
    {
      results: [DONE],
      adjustments: [],
      shareImpact: NO_IMPACT,
      hiddenInShares: NO_IMPACT,
      ...values,
    },
    '"Cut.mov"',
  );

test('an exact restore has no details', () => {
  expect(describeResult({})).toEqual({
    message: 'Restored "Cut.mov"',
    details: [],
  });
});

test.each([
  [
    '"Cut.mov" is now "Cut (2).mov", because its name was taken.',
    { adjustments: [RENAMED] },
  ],
  [
    `"Cut.mov" couldn't go back to its folder, and is now in "Footage".`,
    { adjustments: [RELOCATED] },
  ],
  [
    `2 items couldn't go back to their folders, and are now in "Footage".`,
    { adjustments: [RELOCATED, RELOCATED] },
  ],
  ['1 file is back on the link "Client cut".', { shareImpact: IMPACT }],
  [
    '1 file stays hidden on the link "Client cut" until someone shows it there again.',
    { hiddenInShares: IMPACT },
  ],
])('the details say: %s', (expected, values) => {
  expect(describeResult(values).details).toEqual([expected]);
});

test('a partial restore gives the count and the reason', () => {
  expect(describeResult({ results: [DONE, REFUSED] })).toEqual({
    message: '1 of 2 done',
    details: ['Not yours.'],
  });
});

test('a restore that did nothing gives only the reason', () => {
  expect(describeResult({ results: [REFUSED] })).toEqual({
    message: 'Not yours.',
    details: [],
  });
});

import { expect, test } from 'vitest';
import { chooseTabLayout } from '../../../src/features/player/tabLayout';

const THREE_TABS = ['comments', 'fields', 'info'];
const FOUR_TABS = ['comments', 'changes', 'fields', 'info'];

test.each([
  [THREE_TABS, 320, { hasFilterButton: true, hasCounts: true }],
  [FOUR_TABS, 820, { hasFilterButton: true, hasCounts: true }],
  [FOUR_TABS, 390, { hasFilterButton: false, hasCounts: true }],
  [FOUR_TABS, 320, { hasFilterButton: false, hasCounts: false }],
])('%j at %d points has %j', (tabs, width, expected) => {
  expect(chooseTabLayout(tabs, width, 1)).toMatchObject(expected);
});

import { expect, test } from 'vitest';
import { MAX_EXPANDED_ITEMS } from '../../../domain/schemas/items';
import { assertExpandedLimit } from '../../../server/src/features/items/reviewItems';

const fullFolder = {
  id: 'folder',
  ancestorIds: ['root'],
  descendantCount: MAX_EXPANDED_ITEMS - 1,
};

test('one item past the limit is refused, naming the limit', () => {
  const sibling = { id: 'asset', ancestorIds: ['root'], descendantCount: 0 };
  expect(() => assertExpandedLimit([fullFolder, sibling], 'A copy')).toThrow(
    'A copy can hold up to 50,000 items',
  );
});

test('an item that is selected along with its folder counts once', () => {
  const child = {
    id: 'asset',
    ancestorIds: ['root', 'folder'],
    descendantCount: 0,
  };
  expect(() =>
    assertExpandedLimit([fullFolder, child], 'A copy'),
  ).not.toThrow();
});

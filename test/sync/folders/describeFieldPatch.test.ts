import { expect, test } from 'vitest';
import { describeFieldPatch } from '../../../src/features/folders/describeFieldPatch';

const FIELDS = [{ id: 'scene', name: 'Scene', type: 'text' }];

test('the Undo toasts of different edits read differently', () => {
  const messages = [
    { status: 'approved' },
    { status: 'rejected' },
    { rating: 0 },
    { rating: 4 },
    { addTags: ['hero'] },
    { removeTags: ['hero'] },
    { custom: { scene: '12A' } },
    { custom: { scene: null } },
  ].map(patch => describeFieldPatch(patch, FIELDS, []));

  expect([...new Set(messages)]).toEqual(messages);
});

import { expect, test } from 'vitest';
import {
  buildTagPatch,
  countTags,
  listTagChoices,
  setDraftTag,
} from '../../../src/features/fields/tagChoices';

const selection = [{ tags: ['hero', 'Café'] }, { tags: ['Hero'] }];
const projectTags = countTags([...selection, { tags: ['aerial'] }]);
const emptyDraft = new Map();

test("the selection's tags are counted without regard to case, and come before suggestions", () => {
  expect(listTagChoices(selection, projectTags, emptyDraft, '')).toEqual([
    { tag: 'hero', assetCount: 2 },
    { tag: 'Café', assetCount: 1 },
    { tag: 'aerial', assetCount: 0 },
  ]);
});

test('the query ignores case and accents', () => {
  expect(
    listTagChoices(selection, projectTags, emptyDraft, ' CAFE'),
  ).toMatchObject([{ tag: 'Café' }]);
});

test('the patch adds a mixed tag to all and removes an unchecked one', () => {
  const draft = setDraftTag(
    setDraftTag(emptyDraft, 'Café', true),
    'hero',
    false,
  );
  expect(buildTagPatch(selection, draft)).toEqual({
    addTags: ['Café'],
    removeTags: ['hero'],
  });
});

test('a draft that changes nothing gives no patch', () => {
  const draft = setDraftTag(
    setDraftTag(emptyDraft, 'hero', true),
    'aerial',
    false,
  );
  expect(buildTagPatch(selection, draft)).toBeNull();
});

import { expect, test } from 'vitest';
import { reduceDraft } from '../../../src/features/comments/drafts/draftReducer';
import {
  buildCommentEdit,
  restoreDraft,
} from '../../../src/features/comments/drafts/draftRequest';
import { EMPTY_DRAFT } from '../../../src/features/comments/drafts/drafts';
import { ARROW_DRAWING } from '../../support/comments';

const TYPE_ON_PAGE_2 = [
  { type: 'changeText', text: 'Note' },
  { type: 'holdPage', page: 2 },
];
const PIN_ON_PAGE_3 = {
  type: 'setAnchor',
  anchor: { x: 0.5, y: 0.5 },
  time: null,
  page: 3,
};
const DRAW_ON_PAGE_4 = {
  type: 'setDrawing',
  drawing: { ...ARROW_DRAWING, time: null, page: 4, isTimed: true },
};

const buildEdit = draft =>
  buildCommentEdit(draft, 'asset', { versionId: 'version' }, []);
const applyActions = actions =>
  [...TYPE_ON_PAGE_2, ...actions].reduce(reduceDraft, EMPTY_DRAFT);

test.each([
  ['stays on the page where typing began', [{ type: 'holdPage', page: 5 }], 2],
  ['can be moved to another page', [{ type: 'setPage', page: 5 }], 5],
  ['can be about all pages', [{ type: 'removeTime' }], null],
  ['moves to the page of its pin', [PIN_ON_PAGE_3], 3],
  ['moves to the page of its drawing', [DRAW_ON_PAGE_4], 4],
  ['cannot leave its pin', [PIN_ON_PAGE_3, { type: 'setPage', page: 5 }], 3],
  ['releases its page once empty', [{ type: 'changeText', text: '' }], null],
])('a draft %s', (_name, actions, expectedPage) => {
  expect(buildEdit(applyActions(actions)).request.page).toBe(expectedPage);
});

test('a refused comment returns to the composer with its page', () => {
  const restored = restoreDraft(buildEdit(applyActions([])));
  expect(buildEdit(restored).request.page).toBe(2);
});

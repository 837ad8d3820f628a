import { expect, test } from 'vitest';
import { findShownCrop } from '../../../src/features/comments/session/shownCrop';

const CHOSEN_CROP = { aspectRatio: 1, position: 0.5 };
const COMMENT_CROP = { aspectRatio: 0.8, position: 0 };
const THREADS = [
  {
    root: { id: 'cropped', crop: COMMENT_CROP },
    replies: [{ id: 'reply', crop: null }],
  },
  { root: { id: 'plain', crop: null }, replies: [] },
];

test.each([
  ['a selected comment shows its crop', 'cropped', 'cropped', COMMENT_CROP],
  ["a reply shows its thread's crop", 'cropped', 'reply', COMMENT_CROP],
  [
    'a comment without a crop keeps the chosen one',
    'plain',
    'plain',
    CHOSEN_CROP,
  ],
  [
    'the chosen crop returns once the selection ends',
    'cropped',
    null,
    CHOSEN_CROP,
  ],
  [
    'a comment that only playback selected changes nothing',
    null,
    'cropped',
    CHOSEN_CROP,
  ],
])('%s', (_title, cropThreadId, selectedCommentId, expected) => {
  expect(
    findShownCrop(THREADS, {
      chosenCrop: CHOSEN_CROP,
      cropThreadId,
      selectedCommentId,
    }),
  ).toBe(expected);
});

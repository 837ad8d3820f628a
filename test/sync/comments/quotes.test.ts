import { expect, test } from 'vitest';
import { reduceDraft } from '../../../src/features/comments/drafts/draftReducer';
import { EMPTY_DRAFT } from '../../../src/features/comments/drafts/drafts';

const RANGE = {
  time: { timecodeMs: 1000, frame: 25 },
  endTime: { timecodeMs: 1960, frame: 49 },
};

const addQuote = (draft, text = 'First light') =>
  reduceDraft(
    { ...EMPTY_DRAFT, ...draft },
    { type: 'addQuote', quote: { text, ...RANGE } },
  );

test('a quote gives the draft its range', () => {
  expect(addQuote({ isTimed: false })).toMatchObject({
    text: '“First light” ',
    isTimed: true,
    ...RANGE,
  });
});

test('a quote replaces one that nothing was added to', () => {
  expect(addQuote(addQuote({}), 'Last light').text).toBe('“Last light” ');
});

test('a quote keeps the typed text', () => {
  expect(addQuote({ text: 'A typo:' }).text).toBe('A typo:\n“First light” ');
});

test('a quote does not widen the audience of a typed reply', () => {
  const replyTo = { threadId: 'thread', audience: 'team', shareId: null };
  expect(addQuote({ text: 'Internal', replyTo })).toMatchObject({
    replyTo: null,
    audience: 'team',
  });
});

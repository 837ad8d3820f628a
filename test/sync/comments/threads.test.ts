import { describe, expect, test } from 'vitest';
import {
  findCurrentThread,
  listEntriesOnScreen,
  MAX_MARKS_ON_SCREEN,
} from '../../../src/features/comments/session/commentTiming';
import {
  buildThreads,
  filterThreads,
  flattenThreads,
  sortThreads,
} from '../../../src/features/comments/session/threads';

const PIN = { x: 0.5, y: 0.5 };

const COMMENTS = [
  { id: 'general', authorId: 'me' },
  { id: 'late', timecodeMs: 20_000, frame: 500, anchor: PIN, resolved: true },
  { id: 'range', timecodeMs: 4000, frame: 100, endTimecodeMs: 15_000 },
  { id: 'point', timecodeMs: 6000, frame: 150, anchor: PIN },
  { id: 'ownReply', parentId: 'range', authorId: 'me' },
  { id: 'mention', parentId: 'point', mentionedUserIds: ['me'] },
].map((fields, index) => ({
  parentId: null,
  authorId: 'other',
  timecodeMs: null,
  frame: null,
  endTimecodeMs: null,
  anchor: null,
  resolved: false,
  mentionedUserIds: [],
  createdAt: new Date(index * 1000).toISOString(),
  ...fields,
}));

const threads = buildThreads([...COMMENTS].reverse());
const listIds = list => list.map(({ root }) => root.id);

test('a queued comment follows the posted ones, although it was written before they arrived', () => {
  const [general, late] = COMMENTS;
  expect(listIds(buildThreads([{ ...general, localFiles: [] }, late]))).toEqual(
    ['late', 'general'],
  );
});

test.each([
  ['timecode', ['range', 'point', 'late', 'general']],
  ['oldest', ['general', 'late', 'range', 'point']],
  ['newest', ['point', 'range', 'late', 'general']],
])('sorts by %s', (sort, expectedIds) => {
  expect(listIds(sortThreads(threads, sort))).toEqual(expectedIds);
});

test.each([
  ['open', ['general', 'range', 'point']],
  ['resolved', ['late']],
  ['mine', ['general', 'range']],
  ['mentions', ['point']],
])('filters by %s', (filter, expectedIds) => {
  expect(listIds(filterThreads(threads, filter, 'me'))).toEqual(expectedIds);
});

test.each([
  [1000, undefined],
  [5000, 'range'],
  [7000, 'point'],
  [12_000, 'range'],
  [17_000, undefined],
])('the current thread at %i ms is %s', (positionMs, expectedId) => {
  expect(
    findCurrentThread(sortThreads(threads, 'timecode'), positionMs)?.root.id,
  ).toBe(expectedId);
});

describe('marks on screen', () => {
  const entries = flattenThreads(threads).filter(
    ({ comment }) => comment.timecodeMs !== null,
  );

  test.each([
    [
      'a point shows while paused on its frame',
      150,
      false,
      null,
      ['range', 'point'],
    ],
    ['a point is hidden one frame later', 151, false, 'point', ['range']],
    ['only a range shows during playback', 150, true, 'point', ['range']],
    ['a resolved thread is hidden', 500, false, null, []],
    ['a resolved thread shows while selected', 500, false, 'late', ['late']],
  ])('%s', (_name, frame, isPlaying, selectedId, expectedIds) => {
    const state = { frame, isPlaying, positionMs: frame * 40 };
    expect(
      listEntriesOnScreen(entries, state, selectedId).map(
        ({ comment }) => comment.id,
      ),
    ).toEqual(expectedIds);
  });
});

test('a picture with too many pins shows the newest and the selected one', () => {
  const pins = Array.from({ length: MAX_MARKS_ON_SCREEN + 2 }, (_, index) => ({
    ...COMMENTS[0],
    id: `pin ${index}`,
    anchor: PIN,
  }));
  const state = { frame: null, isPlaying: false, positionMs: 0 };
  const entries = listEntriesOnScreen(
    flattenThreads(buildThreads(pins)),
    state,
    'pin 0',
  );
  expect(entries.map(({ comment }) => comment)).toEqual([
    pins[0],
    ...pins.slice(2),
  ]);
});

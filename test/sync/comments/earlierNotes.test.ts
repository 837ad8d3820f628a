import { expect, test } from 'vitest';
import { buildListRows } from '../../../src/features/comments/list/listRows';
import {
  describeOutcome,
  hasPictureOnScreen,
  placeComment,
} from '../../../src/features/comments/session/earlierNotes';
import { buildThreads } from '../../../src/features/comments/session/threads';
import { createNote, RECUT } from '../../support/recut';

const version = { versionId: 'v1' };

function placeInRecut(note, comparisonState = 'ready') {
  const mapping = comparisonState === 'ready' ? RECUT : null;
  return placeComment(note, 38_000, { version, comparisonState, mapping });
}

test.each([
  [50, 'ready', 'This part was cut out'],
  [150, 'ready', 'No change found here'],
  [420, 'ready', 'Picture changed · Sound changed'],
  [150, 'pending', 'Finding its place…'],
  [150, 'unavailable', "Can't tell where this is now"],
  [null, 'ready', null],
  [null, 'pending', null],
])(
  'a note on frame %s, with the comparison %s, reads %j',
  (frame, state, expected) => {
    const note = placeInRecut(createNote(frame), state);
    expect(describeOutcome(note, note.origin)).toBe(expected);
  },
);

test.each([
  ['shows on its shot', 150, 'ready', true],
  ['is hidden if its shot was cut out', 50, 'ready', false],
  ['is hidden while its place is unknown', 150, 'unavailable', false],
])("an earlier note's pin %s", (_name, frame, state, expected) => {
  expect(hasPictureOnScreen(placeInRecut(createNote(frame), state))).toBe(
    expected,
  );
});

test("without a comparison, a note keeps its time, up to the version's end", () => {
  expect(placeInRecut(createNote(900, 990), 'unavailable')).toMatchObject({
    timecodeMs: 36_000,
    endTimecodeMs: 38_000,
  });
});

test.each([
  [true, ['current', 'v1', 'earlier']],
  [false, ['current', 'v1']],
])('with isExpanded %s, the rows are %j', (isExpanded, expectedKeys) => {
  const threads = buildThreads([
    placeInRecut({ ...createNote(150), id: 'earlier', parentId: null }),
    { id: 'current', parentId: null },
  ]);
  const rows = buildListRows(threads, [{ version, isExpanded }], []);
  expect(rows.map(({ key }) => key)).toEqual(expectedKeys);
});

test('a pin allows for added bars, and its "before" does not', () => {
  const anchor = { x: 0.5, y: 0 };
  const result = { ...RECUT.result, pictureScale: { x: 1, y: 0.5 } };
  const note = placeComment({ ...createNote(150), anchor }, 38_000, {
    version,
    comparisonState: 'ready',
    mapping: { ...RECUT, result },
  });
  expect([note.anchor.y, note.origin.marks.anchor.y]).toEqual([0.25, 0]);
});

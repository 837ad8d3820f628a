import { describe, expect, test } from 'vitest';
import { createSoundTimeline } from '../../domain/frameMapping';
import { placeNote } from '../../domain/notePlacement';
import { createNote, RECUT } from '../support/recut';

const listKinds = placement => placement.changes.map(({ kind }) => kind);

test('a note moves with its frame', () => {
  expect(placeNote(RECUT, createNote(150))).toEqual({
    times: { frame: 50, timecodeMs: 2000, endFrame: null, endTimecodeMs: null },
    hasCounterpart: true,
    changes: [],
  });
});

test('a note lists every change at its frame', () => {
  expect(listKinds(placeNote(RECUT, createNote(420)))).toEqual([
    'picture',
    'sound',
  ]);
});

test('a range that was cut out becomes a point at the cut', () => {
  expect(placeNote(RECUT, createNote(20, 60))).toMatchObject({
    times: { frame: 0, endFrame: null, endTimecodeMs: null },
    hasCounterpart: false,
  });
});

test('a partly cut range keeps its surviving frames', () => {
  const placement = placeNote(RECUT, createNote(80, 120));
  expect(placement.times).toMatchObject({ frame: 0, endFrame: 20 });
  expect(listKinds(placement)).toEqual(['removed']);
});

test('a range grows around added footage', () => {
  const placement = placeNote(RECUT, createNote(590, 610));
  expect(placement.times).toMatchObject({ frame: 490, endFrame: 560 });
  expect(listKinds(placement)).toEqual(['added']);
});

test('a note on a sound moves by time, and gets no frame', () => {
  const timelines = {
    from: createSoundTimeline(10_000),
    to: createSoundTimeline(9500),
  };
  const note = { ...createNote(null), timecodeMs: 3000 };
  expect(placeNote({ ...RECUT, timelines }, note).times).toMatchObject({
    timecodeMs: 2000,
    frame: null,
  });
});

test('a variable-rate version gives the time from its frame table', () => {
  const to = { ...RECUT.timelines.to, frameTimesMs: [0, 30, 500] };
  const mapping = { ...RECUT, timelines: { ...RECUT.timelines, to } };
  expect(placeNote(mapping, createNote(102)).times.timecodeMs).toBe(500);
});

test('a note without a time has no place', () => {
  expect(placeNote(RECUT, createNote(null))).toBeNull();
});

describe('on a still', () => {
  const region = { x: 0.5, y: 0.5, width: 0.2, height: 0.2 };
  const changes = [{ kind: 'picture', toFrame: 0, frameCount: 1, region }];
  const mapping = { timelines: null, result: { matches: [], changes } };
  const encirclingStroke = {
    points: [
      [0.4, 0.4],
      [0.8, 0.8],
    ],
  };

  test.each([
    [
      'a pin inside a changed region',
      { anchor: { x: 0.6, y: 0.6 } },
      ['picture'],
    ],
    ['a pin elsewhere', { anchor: { x: 0.6, y: 0.1 } }, []],
    [
      'an overlapping region',
      { anchor: { x: 0.1, y: 0.1, w: 0.5, h: 0.5 } },
      ['picture'],
    ],
    [
      'a drawing around it',
      { annotation: { strokes: [encirclingStroke] } },
      ['picture'],
    ],
  ])('%s', (_name, marks, expectedKinds) => {
    expect(
      listKinds(placeNote(mapping, { ...createNote(null), ...marks })),
    ).toEqual(expectedKinds);
  });
});

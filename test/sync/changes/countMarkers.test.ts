import { expect, test } from 'vitest';
import { countMarkers } from '../../../src/features/versions/countMarkers';
import { createNote, RECUT } from '../../support/recut';

function countRecutMarkers(frames: { v1: number[]; v2: number[] }) {
  const notes = Object.entries(frames).flatMap(([versionId, list]) =>
    list.map(frame => ({ ...createNote(frame), versionId })),
  );
  return countMarkers(
    { versionId: 'v2', durationMs: 38_000 },
    RECUT.timelines.to,
    notes,
    new Map([['v1', RECUT]]),
  );
}

test('notes on one frame number of two cuts are two markers', () => {
  expect(countRecutMarkers({ v1: [300], v2: [300] })).toBe(2);
});

test('notes on one shot of two cuts are one marker', () => {
  expect(countRecutMarkers({ v1: [300], v2: [200] })).toBe(1);
});

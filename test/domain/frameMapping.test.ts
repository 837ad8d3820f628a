import { describe, expect, it } from 'vitest';
import {
  createSoundTimeline,
  locateChange,
  mapFrame,
  mapFrameRange,
  mapTime,
} from '../../domain/frameMapping';
import { comparisonSchema } from '../../domain/schemas/comparisons';

// Older: A B C D E, 10 frames each. Newer: E A X B D, with a regraded B.
const recut = {
  matches: [
    { fromFrame: 40, toFrame: 0, frameCount: 10 },
    { fromFrame: 0, toFrame: 10, frameCount: 10 },
    { fromFrame: 10, toFrame: 30, frameCount: 10 },
    { fromFrame: 30, toFrame: 40, frameCount: 10 },
  ],
  changes: [
    { kind: 'moved', toFrame: 0, frameCount: 10 },
    { kind: 'added', toFrame: 20, frameCount: 10 },
    { kind: 'picture', toFrame: 30, frameCount: 10 },
    { kind: 'removed', fromFrame: 20, frameCount: 10 },
  ],
};

describe('mapFrame', () => {
  it.each([
    ['from', 3, 13, true, []],
    ['from', 12, 32, true, ['picture']],
    ['from', 45, 5, true, ['moved']],
    ['from', 25, 40, false, ['removed']],
    ['to', 32, 12, true, ['picture']],
    ['to', 25, 10, false, ['added']],
  ])(
    'maps %s frame %i to %i',
    (side, source, frame, hasCounterpart, changeKinds) => {
      expect(mapFrame(recut, side, source)).toEqual({
        frame,
        hasCounterpart,
        changeKinds,
      });
    },
  );

  it('places a removed ending on the last frame', () => {
    const trimmed = {
      matches: [{ fromFrame: 0, toFrame: 0, frameCount: 10 }],
      changes: [{ kind: 'removed', fromFrame: 10, frameCount: 5 }],
    };
    expect(mapFrame(trimmed, 'from', 12).frame).toBe(9);
  });

  it('follows a rate conversion in both directions', () => {
    const converted = {
      matches: [
        {
          fromFrame: 0,
          toFrame: 0,
          frameCount: 6,
          fromStep: 0.8,
          fromPhase: 0.3,
        },
      ],
      changes: [],
    };
    const mapAll = (side, frames) =>
      frames.map(frame => mapFrame(converted, side, frame).frame);
    expect(mapAll('to', [0, 1, 2, 3, 4, 5])).toEqual([0, 1, 1, 2, 3, 4]);
    expect(mapAll('from', [0, 1, 2, 3, 4])).toEqual([0, 1, 3, 4, 5]);
  });
});

describe('mapFrameRange', () => {
  it('keeps the surviving part of a partly removed range', () => {
    expect(
      mapFrameRange(recut, 'from', { startFrame: 25, endFrame: 35 }),
    ).toEqual({
      startFrame: 40,
      endFrame: 45,
      hasCounterpart: true,
      changeKinds: ['removed'],
    });
  });

  it('spans footage that was inserted into the range', () => {
    expect(
      mapFrameRange(recut, 'from', { startFrame: 5, endFrame: 15 }),
    ).toMatchObject({
      startFrame: 15,
      endFrame: 35,
      changeKinds: ['added', 'picture'],
    });
  });

  it('ends before a part that was moved away', () => {
    expect(
      mapFrameRange(recut, 'from', { startFrame: 35, endFrame: 45 }),
    ).toMatchObject({ startFrame: 45, endFrame: 50, changeKinds: ['moved'] });
  });
});

it('maps a time inside a frame', () => {
  const timeline = createSoundTimeline(500);
  expect(
    mapTime(recut, 'from', 34, { from: timeline, to: timeline }).timeMs,
  ).toBe(134);
});

it('locates a removal at its cut', () => {
  expect(locateChange(recut, recut.changes[3])).toEqual({
    startFrame: 40,
    endFrame: 40,
  });
});

it('omits a kind of change that a newer server sends', () => {
  const reply = {
    state: 'ready',
    reason: null,
    matches: [],
    changes: [{ kind: 'retimed' }, recut.changes[0]],
  };
  expect(comparisonSchema.parse(reply).changes).toEqual([recut.changes[0]]);
});

import type { CutMapping } from '../../domain/notePlacement';

export function createTimeline(frameCount: number) {
  return {
    rateNumerator: 25,
    rateDenominator: 1,
    frameCount,
    firstFrameMs: 0,
    frameTimesKey: null,
    frameTimesMs: null,
    startTimecode: null,
    dropFrame: false,
  };
}

/**
 * A 40 s clip whose first 4 s were cut. In the new cut's seconds, 10–14 is regraded, 12–16 has
 * another sound, and 20–22 is new.
 */
export const RECUT: CutMapping = {
  timelines: { from: createTimeline(1000), to: createTimeline(950) },
  result: {
    matches: [
      { fromFrame: 100, toFrame: 0, frameCount: 500 },
      { fromFrame: 600, toFrame: 550, frameCount: 400 },
    ],
    changes: [
      { kind: 'removed', fromFrame: 0, frameCount: 100 },
      { kind: 'picture', toFrame: 250, frameCount: 100 },
      { kind: 'sound', toFrame: 300, frameCount: 100 },
      { kind: 'added', toFrame: 500, frameCount: 50 },
    ],
  },
};

/** A note on `frame` of a clip at 25 frames a second. */
export function createNote(
  frame: number | null,
  endFrame: number | null = null,
) {
  return {
    frame,
    timecodeMs: frame === null ? null : frame * 40,
    endFrame,
    endTimecodeMs: endFrame === null ? null : endFrame * 40,
    anchor: null,
    annotation: null,
  };
}

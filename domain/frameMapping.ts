import { clamp, maxBy, minBy } from 'es-toolkit';
import {
  getFrameAt,
  getFrameMiddleMs,
  getFrameStartMs,
  type FrameTimeline,
} from './frames';
import {
  CHANGE_KINDS,
  SOUND_FRAME_RATE,
  type ChangeKind,
  type ComparisonResult,
  type Match,
  type VersionChange,
} from './schemas/comparisons';

/** The version of a comparison that a frame belongs to. */
export type ComparisonSide = 'from' | 'to';

/** `endFrame` is exclusive. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

interface MappingOutcome {
  /** False if the other version lacks the moment. The position is then where it would have been. */
  hasCounterpart: boolean;
  /** In the order of CHANGE_KINDS. Empty means that no change was found. */
  changeKinds: ChangeKind[];
}

export const OTHER_SIDES = { from: 'to', to: 'from' } as const;

/** The timeline on which comparisons count the frames of a sound-only file. */
export function createSoundTimeline(durationMs: number): FrameTimeline {
  return {
    rateNumerator: SOUND_FRAME_RATE,
    rateDenominator: 1,
    frameCount: Math.ceil((durationMs * SOUND_FRAME_RATE) / 1000),
    firstFrameMs: 0,
    frameTimesKey: null,
    frameTimesMs: null,
    startTimecode: null,
    dropFrame: false,
  };
}

/** The frame of `from` that `toFrame`, which is inside `match`, shows. */
export function getFromFrame(match: Match, toFrame: number): number {
  const { fromFrame, fromStep = 1, fromPhase = 0 } = match;
  return (
    fromFrame + Math.floor(fromPhase + (toFrame - match.toFrame) * fromStep)
  );
}

/** The first frame of `to` inside `match` that shows `fromFrame` or, if that was dropped, a later one. */
function getToFrame(match: Match, fromFrame: number): number {
  const { toFrame, frameCount, fromStep = 1, fromPhase = 0 } = match;
  const offset = (fromFrame - match.fromFrame - fromPhase) / fromStep;
  return toFrame + clamp(Math.ceil(offset), 0, frameCount - 1);
}

export function getMatchRange(match: Match, side: ComparisonSide): FrameRange {
  const endFrame = match.toFrame + match.frameCount;
  return side === 'to'
    ? { startFrame: match.toFrame, endFrame }
    : {
        startFrame: match.fromFrame,
        endFrame: getFromFrame(match, endFrame - 1) + 1,
      };
}

function getChangeSide(change: VersionChange): ComparisonSide {
  return change.kind === 'removed' ? 'from' : 'to';
}

/** In the frames of `from` for a `removed` change, and of `to` for any other. */
export function getChangeRange(change: VersionChange): FrameRange {
  const startFrame =
    change.kind === 'removed' ? change.fromFrame : change.toFrame;
  return { startFrame, endFrame: startFrame + change.frameCount };
}

export function hasOverlap(first: FrameRange, second: FrameRange): boolean {
  return (
    first.startFrame < second.endFrame && second.startFrame < first.endFrame
  );
}

function listKindsIn(
  changes: VersionChange[],
  side: ComparisonSide,
  range: FrameRange,
): ChangeKind[] {
  return changes
    .filter(
      change =>
        getChangeSide(change) === side &&
        hasOverlap(getChangeRange(change), range),
    )
    .map(change => change.kind);
}

function countFrames(
  { matches, changes }: ComparisonResult,
  side: ComparisonSide,
): number {
  const ranges = [
    ...matches.map(match => getMatchRange(match, side)),
    ...changes
      .filter(change => getChangeSide(change) === side)
      .map(getChangeRange),
  ];
  return maxBy(ranges, range => range.endFrame)?.endFrame ?? 1;
}

/** Where the other version would have the unmatched `frame`: after the last unmoved match before it. */
function locateGap(
  result: ComparisonResult,
  side: ComparisonSide,
  frame: number,
): number {
  const moves = result.changes.filter(change => change.kind === 'moved');
  const previous = [...result.matches]
    .reverse()
    .find(
      match =>
        getMatchRange(match, side).endFrame <= frame &&
        listKindsIn(moves, 'to', getMatchRange(match, 'to')).length === 0,
    );
  const otherSide = OTHER_SIDES[side];
  return Math.min(
    previous ? getMatchRange(previous, otherSide).endFrame : 0,
    countFrames(result, otherSide) - 1,
  );
}

/** The counterpart of the part of `range` that is inside `match`. */
function mapThroughMatch(
  match: Match,
  side: ComparisonSide,
  range: FrameRange,
): FrameRange {
  const bounds = getMatchRange(match, side);
  const getOtherFrame = side === 'from' ? getToFrame : getFromFrame;
  const firstFrame = Math.max(range.startFrame, bounds.startFrame);
  const lastFrame = Math.min(range.endFrame, bounds.endFrame) - 1;
  return {
    startFrame: getOtherFrame(match, firstFrame),
    endFrame: getOtherFrame(match, lastFrame) + 1,
  };
}

/**
 * Maps a range of `side` to the other version: from its first surviving frame to the last one that
 * still follows in order. A partly cut range has a counterpart, and `removed` among its kinds.
 */
export function mapFrameRange(
  result: ComparisonResult,
  side: ComparisonSide,
  range: FrameRange,
): FrameRange & MappingOutcome {
  const otherSide = OTHER_SIDES[side];
  const getStart = (match: Match): number =>
    getMatchRange(match, side).startFrame;
  const matches = result.matches.filter(match =>
    hasOverlap(getMatchRange(match, side), range),
  );
  const parts = matches.map(match => mapThroughMatch(match, side, range));
  const firstMatch = minBy(matches, getStart);
  const startFrame = firstMatch
    ? mapThroughMatch(firstMatch, side, range).startFrame
    : locateGap(result, side, range.startFrame);

  // A part that lies beyond other matched footage was moved away, and would stretch the range.
  const limitFrame = Math.min(
    ...result.matches
      .filter(match => !matches.includes(match))
      .map(match => getMatchRange(match, otherSide).startFrame)
      .filter(frame => frame > startFrame),
  );
  const endFrame = Math.max(
    startFrame + 1,
    ...parts.map(part => part.endFrame).filter(frame => frame <= limitFrame),
  );
  const otherRanges = firstMatch ? [...parts, { startFrame, endFrame }] : [];
  const kinds = [
    ...listKindsIn(result.changes, side, range),
    ...otherRanges.flatMap(part =>
      listKindsIn(result.changes, otherSide, part),
    ),
  ];
  return {
    startFrame,
    endFrame,
    // A frame that a rate conversion dropped between two matches is in no match and no change.
    hasCounterpart: firstMatch !== undefined || kinds.length === 0,
    changeKinds: CHANGE_KINDS.filter(kind => kinds.includes(kind)),
  };
}

/** Maps a frame of `side` to the other version. */
export function mapFrame(
  result: ComparisonResult,
  side: ComparisonSide,
  frame: number,
): { frame: number } & MappingOutcome {
  const { startFrame, hasCounterpart, changeKinds } = mapFrameRange(
    result,
    side,
    { startFrame: frame, endFrame: frame + 1 },
  );
  return { frame: startFrame, hasCounterpart, changeKinds };
}

/** Maps a playback position of `side` to the other version, keeping its fraction of the frame. */
export function mapTime(
  result: ComparisonResult,
  side: ComparisonSide,
  timeMs: number,
  timelines: Record<ComparisonSide, FrameTimeline>,
): { timeMs: number; frame: number } & MappingOutcome {
  const measureHalfFrame = (timeline: FrameTimeline, frame: number): number =>
    getFrameMiddleMs(timeline, frame) - getFrameStartMs(timeline, frame);
  const source = timelines[side];
  const target = timelines[OTHER_SIDES[side]];
  const sourceFrame = getFrameAt(source, timeMs);
  const mapped = mapFrame(result, side, sourceFrame);
  const startMs = getFrameStartMs(target, mapped.frame);
  const offsetMs =
    ((timeMs - getFrameStartMs(source, sourceFrame)) *
      measureHalfFrame(target, mapped.frame)) /
    measureHalfFrame(source, sourceFrame);
  const keepsOffset =
    mapped.hasCounterpart &&
    offsetMs > 0 &&
    getFrameAt(target, startMs + offsetMs) === mapped.frame;
  return { ...mapped, timeMs: keepsOffset ? startMs + offsetMs : startMs };
}

/** Where `to` shows `change`. A `removed` change has an empty range, at its cut. */
export function locateChange(
  result: ComparisonResult,
  change: VersionChange,
): FrameRange {
  if (change.kind !== 'removed') {
    return getChangeRange(change);
  }
  const frame = locateGap(result, 'from', change.fromFrame);
  return { startFrame: frame, endFrame: frame };
}

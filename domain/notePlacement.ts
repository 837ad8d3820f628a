import {
  createSoundTimeline,
  getChangeRange,
  hasOverlap,
  mapFrameRange,
} from './frameMapping';
import { getFrameAt, getFrameStartMs, type FrameTimeline } from './frames';
import type { Point } from './schemas/annotations';
import type { Comment } from './schemas/comments';
import type {
  ChangedRegion,
  ComparisonResult,
  VersionChange,
} from './schemas/comparisons';
import type { Media } from './schemas/media';

/** A comparison with the timelines that its frames count on. Stills have none. */
export interface CutMapping {
  result: ComparisonResult;
  timelines: { from: FrameTimeline; to: FrameTimeline } | null;
}

export type NoteTimes = Pick<
  Comment,
  'timecodeMs' | 'frame' | 'endTimecodeMs' | 'endFrame'
>;

type Note = NoteTimes & Pick<Comment, 'anchor' | 'annotation'>;

export interface NotePlacement {
  /** In the newer version. Without a counterpart, it is the cut where the moment was. */
  times: NoteTimes;
  hasCounterpart: boolean;
  /** The changes at the note's moment or, on a still, under its marks. */
  changes: VersionChange[];
}

/** A pin is rarely exactly on what it points at. As a fraction of the picture. */
const REGION_MARGIN = 0.02;

const NO_TIMES: NoteTimes = {
  timecodeMs: null,
  frame: null,
  endTimecodeMs: null,
  endFrame: null,
};

/** `frameTimesMs` is the table of a variable-rate video. */
export function createComparisonTimeline(
  { kind, durationMs, frameTiming }: Media,
  frameTimesMs: FrameTimeline['frameTimesMs'] = null,
): FrameTimeline | null {
  if (frameTiming) {
    return { ...frameTiming, frameTimesMs };
  }
  return kind === 'audio' && durationMs !== null
    ? createSoundTimeline(durationMs)
    : null;
}

export function createCutMapping(
  result: ComparisonResult,
  from: FrameTimeline | null,
  to: FrameTimeline | null,
): CutMapping {
  return { result, timelines: from && to && { from, to } };
}

export function getChangedRegion(
  change: VersionChange,
): ChangedRegion | undefined {
  return change.kind === 'removed' ? undefined : change.region;
}

function listMarkPoints({ anchor, annotation }: Note): Point[] {
  const strokePoints = annotation?.strokes.flatMap(({ points }) => points);
  const anchorPoints: Point[] = anchor
    ? [
        [anchor.x, anchor.y],
        [anchor.x + (anchor.w ?? 0), anchor.y + (anchor.h ?? 0)],
      ]
    : [];
  return [...anchorPoints, ...(strokePoints ?? [])];
}

/** Whether the bounding box of `points` touches `region`. */
function touchesRegion(points: Point[], region: ChangedRegion): boolean {
  const overlapsOnAxis = (
    axis: 0 | 1,
    start: number,
    length: number,
  ): boolean =>
    points.some(point => point[axis] >= start - REGION_MARGIN) &&
    points.some(point => point[axis] <= start + length + REGION_MARGIN);
  return (
    overlapsOnAxis(0, region.x, region.width) &&
    overlapsOnAxis(1, region.y, region.height)
  );
}

function placeOnStill(
  { changes }: ComparisonResult,
  note: Note,
): NotePlacement | null {
  const points = listMarkPoints(note);
  if (points.length === 0 || note.timecodeMs !== null) {
    return null;
  }
  return {
    times: NO_TIMES,
    hasCounterpart: true,
    changes: changes.filter(change => {
      const region = getChangedRegion(change);
      return !region || touchesRegion(points, region);
    }),
  };
}

/** Where a note of the older version belongs in the newer one. Null for a note about the whole asset. */
export function placeNote(
  { result, timelines }: CutMapping,
  note: Note,
): NotePlacement | null {
  if (!timelines) {
    return placeOnStill(result, note);
  }
  const { timecodeMs, endTimecodeMs } = note;
  if (timecodeMs === null) {
    return null;
  }
  const firstFrame = note.frame ?? getFrameAt(timelines.from, timecodeMs);
  const lastFrame =
    endTimecodeMs === null
      ? firstFrame
      : (note.endFrame ?? getFrameAt(timelines.from, endTimecodeMs));
  const source = { startFrame: firstFrame, endFrame: lastFrame + 1 };
  const mapped = mapFrameRange(result, 'from', source);

  const getTimecodeMs = (frame: number): number =>
    Math.ceil(getFrameStartMs(timelines.to, frame));
  // A note on a sound has no frame.
  const hasFrames = note.frame !== null;
  const mappedLastFrame = mapped.endFrame - 1;
  const isRange = endTimecodeMs !== null && mappedLastFrame > mapped.startFrame;
  return {
    times: {
      timecodeMs: getTimecodeMs(mapped.startFrame),
      frame: hasFrames ? mapped.startFrame : null,
      endTimecodeMs: isRange ? getTimecodeMs(mappedLastFrame) : null,
      endFrame: isRange && hasFrames ? mappedLastFrame : null,
    },
    hasCounterpart: mapped.hasCounterpart,
    changes: result.changes.filter(
      change =>
        mapped.changeKinds.includes(change.kind) &&
        hasOverlap(
          getChangeRange(change),
          change.kind === 'removed' ? source : mapped,
        ),
    ),
  };
}

/** For a note that cannot be placed: its own times, within a version that lasts `durationMs`. */
export function keepNoteTimes(
  note: NoteTimes,
  durationMs: number | null,
): NoteTimes {
  const clampTime = (timeMs: number | null): number | null =>
    timeMs === null || durationMs === null
      ? null
      : Math.min(timeMs, durationMs);
  const timecodeMs = clampTime(note.timecodeMs);
  const endTimecodeMs = clampTime(note.endTimecodeMs);
  return {
    timecodeMs,
    frame: null,
    endTimecodeMs: endTimecodeMs === timecodeMs ? null : endTimecodeMs,
    endFrame: null,
  };
}

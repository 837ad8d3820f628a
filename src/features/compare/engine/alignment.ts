import { sortBy } from 'es-toolkit';
import {
  createSoundTimeline,
  getMatchRange,
  mapFrame,
  OTHER_SIDES,
  type ComparisonSide,
} from '../../../../domain/frameMapping';
import {
  getFrameAt,
  getFrameDurationMs,
  getFrameMiddleMs,
  getFrameStartMs,
  POSITION_TOLERANCE_MS,
  type FrameTimeline,
} from '../../../../domain/frames';
import type { ComparisonResult } from '../../../../domain/schemas/comparisons';
import { toTimeRange } from '../../changes/changeItems';
import type { Clip, Position, TimeRange } from '../../playback/engine/clip';
import { getFrameSpan, listVariableRateSegments } from './variableRateSegments';

export type BySide<Value> = Record<ComparisonSide, Value>;

/** The match, or else how much later than the newer version the older one runs. */
export type AlignmentBasis = ComparisonResult | { offsetMs: number };

/** A part that both versions play without a cut. */
export interface Segment extends BySide<TimeRange> {
  /** The older clock minus the newer one. Set for a variable rate, whose ranges don't give it. */
  offsetMs?: number;
}

/** The part of one version from a given time to the next cut in the match. */
export interface Interval {
  /** Null while the other version has nothing to play. */
  segment: Segment | null;
  endMs: number;
  hasCounterpart: boolean;
}

/** A rate conversion, or a trim of one frame, shifts a match by less than this. */
const MAX_SEAMLESS_SHIFT_FRAMES = 1.5;

export function getTimeline(clip: Clip): FrameTimeline {
  return clip.timeline ?? createSoundTimeline(clip.durationMs);
}

function getExtent(timeline: FrameTimeline): TimeRange {
  return toTimeRange(timeline, {
    startFrame: 0,
    endFrame: timeline.frameCount,
  });
}

function getLengthMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

function getMiddleMs({ startMs, endMs }: TimeRange): number {
  return (startMs + endMs) / 2;
}

/** Which moment of one version belongs beside each moment of the other. */
export class Alignment {
  readonly segments: Segment[];
  readonly frameMs: BySide<number>;
  private readonly timelines: BySide<FrameTimeline>;
  private readonly maxShiftMs: number;

  constructor(
    clips: BySide<Clip>,
    private readonly basis: AlignmentBasis,
  ) {
    const from = getTimeline(clips.from);
    const to = getTimeline(clips.to);
    this.timelines = { from, to };
    this.frameMs = {
      from: getFrameDurationMs(from),
      to: getFrameDurationMs(to),
    };
    this.maxShiftMs =
      MAX_SEAMLESS_SHIFT_FRAMES * Math.max(this.frameMs.from, this.frameMs.to);
    this.segments =
      'matches' in basis
        ? this.joinMatches(basis)
        : this.listOverlap(basis.offsetMs);
  }

  /** The other version's frame for `position`. Without a counterpart, it is where that version waits. */
  locateCounterpart(
    side: ComparisonSide,
    position: Position,
  ): { position: Position; hasCounterpart: boolean } {
    const target = this.timelines[OTHER_SIDES[side]];
    const sourceFrame =
      position.frame ?? getFrameAt(this.timelines[side], position.positionMs);
    const { frame: mappedFrame, hasCounterpart } =
      'matches' in this.basis
        ? mapFrame(this.basis, side, sourceFrame)
        : this.shiftFrame(side, sourceFrame, this.basis.offsetMs);
    // On its last frame, Play would restart the waiting version.
    const frame = hasCounterpart
      ? mappedFrame
      : Math.max(0, Math.min(mappedFrame, target.frameCount - 2));
    return {
      position: {
        positionMs: Math.ceil(getFrameStartMs(target, frame)),
        frame,
      },
      hasCounterpart,
    };
  }

  findInterval(side: ComparisonSide, positionMs: number): Interval {
    const timeMs = Math.max(
      positionMs + POSITION_TOLERANCE_MS,
      getFrameStartMs(this.timelines[side], 0),
    );
    const next = sortBy(this.segments, [segment => segment[side].startMs]).find(
      segment => timeMs < segment[side].endMs,
    );
    if (next && next[side].startMs <= timeMs) {
      const holdEndMs = this.findHoldEndMs(next, side, timeMs);
      return {
        segment: holdEndMs === null ? next : null,
        endMs: holdEndMs ?? next[side].endMs,
        hasCounterpart: true,
      };
    }
    return {
      segment: null,
      endMs: next?.[side].startMs ?? Infinity,
      // Sound can outlast the last frame.
      hasCounterpart:
        timeMs >= getExtent(this.timelines[side]).endMs &&
        this.locateCounterpart(side, { positionMs, frame: null })
          .hasCounterpart,
    };
  }

  /** How fast the other version must run while `side` runs at 1, as after a speed-up from 24 to 25 fps. */
  getRelativeSpeed(segment: Segment, side: ComparisonSide): number {
    const lengthMs = getLengthMs(segment[side]);
    const otherLengthMs = getLengthMs(segment[OTHER_SIDES[side]]);
    return segment.offsetMs !== undefined ||
      Math.abs(otherLengthMs - lengthMs) < this.maxShiftMs
      ? 1
      : otherLengthMs / lengthMs;
  }

  /** What the other version's clock should read when that of `side` reads `clockMs`. */
  mapClock(segment: Segment, side: ComparisonSide, clockMs: number): number {
    if (segment.offsetMs !== undefined) {
      return clockMs + (side === 'to' ? 1 : -1) * segment.offsetMs;
    }
    return (
      getMiddleMs(segment[OTHER_SIDES[side]]) +
      (clockMs - getMiddleMs(segment[side])) *
        this.getRelativeSpeed(segment, side)
    );
  }

  /**
   * When the frame ends that only one version holds at `timeMs`, or null if neither does. A seek reaches
   * only whole frames, so the clocks cannot start together before then.
   */
  private findHoldEndMs(
    segment: Segment,
    side: ComparisonSide,
    timeMs: number,
  ): number | null {
    const otherSide = OTHER_SIDES[side];
    const getSpanAt = (owner: ComparisonSide, ownTimeMs: number): TimeRange =>
      getFrameSpan(
        this.timelines[owner],
        getFrameAt(this.timelines[owner], ownTimeMs),
      );
    const { position } = this.locateCounterpart(side, {
      positionMs: timeMs,
      frame: null,
    });
    const own = getSpanAt(side, timeMs);
    const other = getSpanAt(otherSide, position.positionMs);
    if (Math.abs(getLengthMs(own) - getLengthMs(other)) < this.maxShiftMs) {
      return null;
    }
    const otherEndMs = this.mapClock(segment, otherSide, other.endMs);
    return Math.max(own.endMs, Math.min(otherEndMs, segment[side].endMs));
  }

  private joinMatches({ matches }: ComparisonResult): Segment[] {
    if (this.timelines.from.frameTimesMs || this.timelines.to.frameTimesMs) {
      return listVariableRateSegments(this.timelines, matches);
    }
    const segments: Segment[] = [];
    for (const match of matches) {
      const from = toTimeRange(
        this.timelines.from,
        getMatchRange(match, 'from'),
      );
      const to = toTimeRange(this.timelines.to, getMatchRange(match, 'to'));
      const last = segments.at(-1);
      if (last && this.isSeamless(last, { from, to })) {
        last.from.endMs = from.endMs;
        last.to.endMs = to.endMs;
      } else {
        segments.push({ from, to });
      }
    }
    return segments;
  }

  /** Whether `next` follows `previous` directly, at one offset throughout. */
  private isSeamless(previous: Segment, next: Segment): boolean {
    const offsetsMs = [previous, next].flatMap(({ from, to }) => [
      from.startMs - to.startMs,
      from.endMs - to.endMs,
    ]);
    return (
      next.to.startMs - previous.to.endMs < this.maxShiftMs &&
      Math.max(...offsetsMs) - Math.min(...offsetsMs) < this.maxShiftMs
    );
  }

  /** An offset counts from each version's first frame, which need not be at time 0. */
  private getClockOffsetMs(offsetMs: number): number {
    const { from, to } = this.timelines;
    return offsetMs + getFrameStartMs(from, 0) - getFrameStartMs(to, 0);
  }

  private listOverlap(offsetMs: number): Segment[] {
    const shiftMs = this.getClockOffsetMs(offsetMs);
    const from = getExtent(this.timelines.from);
    const to = getExtent(this.timelines.to);
    const startMs = Math.max(to.startMs, from.startMs - shiftMs);
    const endMs = Math.min(to.endMs, from.endMs - shiftMs);
    const segment = {
      from: { startMs: startMs + shiftMs, endMs: endMs + shiftMs },
      to: { startMs, endMs },
    };
    return startMs < endMs ? [segment] : [];
  }

  private shiftFrame(
    side: ComparisonSide,
    frame: number,
    offsetMs: number,
  ): { frame: number; hasCounterpart: boolean } {
    const target = this.timelines[OTHER_SIDES[side]];
    const timeMs =
      getFrameMiddleMs(this.timelines[side], frame) +
      (side === 'to' ? 1 : -1) * this.getClockOffsetMs(offsetMs);
    const { startMs, endMs } = getExtent(target);
    return {
      frame: getFrameAt(target, timeMs),
      hasCounterpart: timeMs >= startMs && timeMs < endMs,
    };
  }
}

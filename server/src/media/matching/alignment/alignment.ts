import type { FrameRange } from '../../../../../domain/frameMapping';
import {
  getFrameAt,
  getFrameDurationMs,
  getFrameStartMs,
  POSITION_TOLERANCE_MS,
  type FrameTimeline,
} from '../../../../../domain/frames';
import type { Pair } from '../pair';

export type Timelines = Pair<FrameTimeline>;

/** The frame of `to` that starts at time t shows what `from` shows at `offsetMs + speed × t`. */
export interface Alignment {
  offsetMs: number;
  speed: number;
}

/** Consecutive frames of `to` under one alignment. */
export interface Run extends FrameRange {
  alignment: Alignment;
}

/** The cost of leaving one frame unmatched, which sets the scale of every other cost. */
export const UNMATCHED_COST = 0.6;

/** What aligning needs to know about a medium: picture or sound. */
export interface CostModel {
  timelines: Timelines;
  /** The cost of a cut from one alignment to another. */
  jumpCost: number;
  /** Whether `to` visibly cuts to this frame, which makes a jump there far likelier. */
  isShotStart(toFrame: number): boolean;
  measureFrameCost(fromFrame: number, toFrame: number): number;
  /** The added cost when the frame before `toFrame` is matched too, to `previousFromFrame`. */
  measureStepCost(
    previousFromFrame: number,
    fromFrame: number,
    toFrame: number,
  ): number;
  /**
   * How many of `pairs`, which lead away from a run over unmatched frames, are the same footage
   * altered. `fillsGap` says that they leave no frame of either version unmatched there.
   */
  countAlteredPairs(pairs: Pair<number>[], fillsGap: boolean): number;
  /** Whether the frame of `to` is a flat colour or silence, which matches any other such frame. */
  isBlankFrame(toFrame: number): boolean;
}

const MAX_CONFORM_SPEED_CHANGE = 0.05;
const KEYS_PER_FRAME = 256;

/** Frames of `from` per frame of `to`, at normal speed. */
export function getRateRatio({ from, to }: Timelines): number {
  return getFrameDurationMs(to) / getFrameDurationMs(from);
}

export function hasSameRate(timelines: Timelines): boolean {
  const { from, to } = timelines;
  return (
    getRateRatio(timelines) === 1 && !from.frameTimesMs && !to.frameTimesMs
  );
}

/** Between close rates, such as 24 and 25, an export may keep every frame and change the speed. */
export function listSpeeds(timelines: Timelines): number[] {
  const ratio = getRateRatio(timelines);
  const mayConform =
    ratio !== 1 && Math.abs(ratio - 1) < MAX_CONFORM_SPEED_CHANGE;
  return mayConform ? [1, 1 / ratio] : [1];
}

/** The alignment under which `toFrame` shows `fromFrame`. */
export function createAlignment(
  { from, to }: Timelines,
  fromFrame: number,
  toFrame: number,
  speed: number,
): Alignment {
  const fromMs =
    getFrameStartMs(from, fromFrame) + getFrameDurationMs(from) / 2;
  return { offsetMs: fromMs - speed * getFrameStartMs(to, toFrame), speed };
}

export function shiftRun(run: Run, shiftMs: number): Run {
  const { offsetMs, speed } = run.alignment;
  return { ...run, alignment: { offsetMs: offsetMs + shiftMs, speed } };
}

/** Equal for alignments that differ only by rounding. */
export function getAlignmentKey(
  { from }: Timelines,
  { offsetMs, speed }: Alignment,
): number {
  const offset = Math.round(
    (KEYS_PER_FRAME * offsetMs) / getFrameDurationMs(from),
  );
  return 2 * offset + (speed === 1 ? 0 : 1);
}

/** The frame of `from` that `toFrame` shows, or null if that is outside `from`. */
export function projectFrame(
  { from, to }: Timelines,
  { offsetMs, speed }: Alignment,
  toFrame: number,
): number | null {
  const timeMs = offsetMs + speed * getFrameStartMs(to, toFrame);
  const endMs =
    getFrameStartMs(from, from.frameCount - 1) + getFrameDurationMs(from);
  return timeMs + POSITION_TOLERANCE_MS < from.firstFrameMs || timeMs >= endMs
    ? null
    : getFrameAt(from, timeMs);
}

export function listFramePairs(timelines: Timelines, run: Run): Pair<number>[] {
  const pairs: Pair<number>[] = [];
  for (let to = run.startFrame; to < run.endFrame; to += 1) {
    const from = projectFrame(timelines, run.alignment, to);
    if (from !== null) {
      pairs.push({ from, to });
    }
  }
  return pairs;
}

/** The frames of `from` that `run` spans. */
export function getFromRange(timelines: Timelines, run: Run): FrameRange {
  const pairs = listFramePairs(timelines, run);
  return {
    startFrame: pairs[0]?.from ?? 0,
    endFrame: (pairs.at(-1)?.from ?? -1) + 1,
  };
}

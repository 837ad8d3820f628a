import { clamp } from 'es-toolkit';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import type { FrameTiming } from './schemas/media';

/** `frameTimesMs` is the table that `frameTimesKey` names, or null at a constant rate. */
export interface FrameTimeline extends FrameTiming {
  frameTimesMs: readonly number[] | null;
}

// Players round positions to a millisecond, which can fall just before a frame's start.
const POSITION_TOLERANCE_MS = 1;
const NTSC_RATE_TOLERANCE = 0.005;

export type FrameRate = Pick<FrameTiming, 'rateNumerator' | 'rateDenominator'>;

/** The whole number of frames in one second of timecode. */
export function getTimebase(rate: FrameRate): number {
  return Math.max(1, Math.round(rate.rateNumerator / rate.rateDenominator));
}

export function getFrameDurationMs(timing: FrameTiming): number {
  return (1000 * timing.rateDenominator) / timing.rateNumerator;
}

export function clampFrame(timing: FrameTiming, frame: number): number {
  return clamp(frame, 0, Math.max(0, timing.frameCount - 1));
}

export function getFrameStartMs(
  timeline: FrameTimeline,
  frame: number,
): number {
  return (
    timeline.frameTimesMs?.[frame] ??
    timeline.firstFrameMs + frame * getFrameDurationMs(timeline)
  );
}

export function getFrameMiddleMs(
  timeline: FrameTimeline,
  frame: number,
): number {
  const startMs = getFrameStartMs(timeline, frame);
  const endMs =
    timeline.frameTimesMs?.[frame + 1] ??
    startMs + getFrameDurationMs(timeline);
  return (startMs + endMs) / 2;
}

/** The index of the frame that is on screen at `positionMs`. */
export function getFrameAt(
  timeline: FrameTimeline,
  positionMs: number,
): number {
  const timeMs = positionMs + POSITION_TOLERANCE_MS;
  const frame = timeline.frameTimesMs
    ? sortedLastIndex(timeline.frameTimesMs, timeMs) - 1
    : Math.floor(
        (timeMs - timeline.firstFrameMs) / getFrameDurationMs(timeline),
      );
  return clampFrame(timeline, frame);
}

/** Editing programs know 29.97 only as 30000/1001, while some files state 2997/100. */
function normalizeRate({
  rateNumerator,
  rateDenominator,
}: FrameRate): FrameRate {
  const timebase = getTimebase({ rateNumerator, rateDenominator });
  const distance = Math.abs(rateNumerator / rateDenominator - timebase / 1.001);
  return timebase >= 24 && distance < NTSC_RATE_TOLERANCE
    ? { rateNumerator: timebase * 1000, rateDenominator: 1001 }
    : { rateNumerator, rateDenominator };
}

/** The constant-rate timeline that an editing program lays a clip on, and that timecode counts. */
export function conformTiming(
  timing: FrameTiming,
  durationMs: number,
): FrameTiming {
  const conformed = { ...timing, ...normalizeRate(timing) };
  const hasOwnFrameCount = !timing.frameTimesKey && timing.frameCount > 0;
  return hasOwnFrameCount
    ? conformed
    : {
        ...conformed,
        frameCount: Math.ceil(durationMs / getFrameDurationMs(conformed)),
      };
}

/** The frame of a conformed timeline that holds the clip's `frame`, which shows at `timeMs`. */
export function conformFrame(
  conformed: FrameTiming,
  timeMs: number,
  frame: number | null,
): number {
  // A variable-rate clip is conformed by time, so its own frame indexes would drift.
  return frame === null || conformed.frameTimesKey
    ? getFrameAt({ ...conformed, frameTimesMs: null }, timeMs)
    : frame;
}

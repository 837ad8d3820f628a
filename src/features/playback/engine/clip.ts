import { clamp } from 'es-toolkit';
import {
  clampFrame,
  getFrameAt,
  getFrameDurationMs,
  getFrameMiddleMs,
  getFrameStartMs,
  type FrameTimeline,
} from '../../../../domain/frames';
import type { SoundStart } from '../../../../domain/schemas/media';
import type { FrameSeekPoint } from '../../../shared/device/playback';

// From here on, a 32-bit float of seconds can round up to the next millisecond.
const FLOAT32_MILLISECOND_LIMIT_MS = 8_192_000;

/** The time axis of a video or a sound. */
export interface Clip {
  durationMs: number;
  /** Null for sound. */
  timeline: FrameTimeline | null;
  soundStart?: SoundStart;
}

/** `frame` decides what is shown; `positionMs` is any time within it, and is what the clock reads. */
export interface Position {
  positionMs: number;
  frame: number | null;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A variable-rate video cannot convert between time and frame until its table has loaded. */
function isAwaitingFrameTimes({ timeline }: Clip): boolean {
  return Boolean(timeline?.frameTimesKey && !timeline.frameTimesMs);
}

export function locateTime(clip: Clip, timeMs: number): Position {
  const positionMs = clamp(Math.round(timeMs), 0, clip.durationMs);
  return {
    positionMs,
    frame:
      clip.timeline && !isAwaitingFrameTimes(clip)
        ? getFrameAt(clip.timeline, positionMs)
        : null,
  };
}

/** Keeps `frame`, and keeps `positionMs` only if it lies within that frame. */
export function normalizePosition(clip: Clip, position: Position): Position {
  const timePosition = locateTime(clip, position.positionMs);
  if (!clip.timeline || position.frame === null) {
    return timePosition;
  }
  const frame = clampFrame(clip.timeline, position.frame);
  if (frame === timePosition.frame || isAwaitingFrameTimes(clip)) {
    return { ...timePosition, frame };
  }
  const startMs = Math.ceil(getFrameStartMs(clip.timeline, frame));
  return { positionMs: clamp(startMs, 0, clip.durationMs), frame };
}

/** The matching position in another cut: the same frame at an equal constant rate, or else the same time. */
export function transferPosition(
  position: Position,
  source: Clip,
  target: Clip,
): Position {
  const hasMatchingFrames =
    source.timeline &&
    target.timeline &&
    source.timeline.frameTimesKey === target.timeline.frameTimesKey &&
    getFrameDurationMs(source.timeline) === getFrameDurationMs(target.timeline);
  return hasMatchingFrames
    ? normalizePosition(target, position)
    : locateTime(target, position.positionMs);
}

export function isAtEnd(clip: Clip, { positionMs, frame }: Position): boolean {
  if (positionMs === 0) {
    return false;
  }
  // Sound can outlast the last frame.
  const toleranceMs =
    clip.timeline && frame === clip.timeline.frameCount - 1
      ? 2 * getFrameDurationMs(clip.timeline)
      : 0;
  return positionMs >= clip.durationMs - toleranceMs;
}

/** The time to ask of a native player so that it shows `position`. */
export function getSeekTargetMs(
  { timeline }: Clip,
  { positionMs, frame }: Position,
  seekPoint: FrameSeekPoint,
): number {
  if (!timeline || frame === null) {
    return positionMs;
  }
  if (seekPoint === 'middle') {
    return getFrameMiddleMs(timeline, frame);
  }
  const startMs = Math.floor(getFrameStartMs(timeline, frame));
  return startMs < FLOAT32_MILLISECOND_LIMIT_MS ? startMs : startMs - 1;
}

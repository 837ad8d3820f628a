import { clamp } from 'es-toolkit';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import type { FrameTiming } from './schemas/media';

/** `frameTimesMs` is the table that `frameTimesKey` names, or null at a constant rate. */
export interface FrameTimeline extends FrameTiming {
  frameTimesMs: readonly number[] | null;
}

// Players round positions to a millisecond, which can fall just before a frame's start.
export const POSITION_TOLERANCE_MS = 1;
const NTSC_RATE_TOLERANCE = 0.005;

export type FrameRate = Pick<FrameTiming, 'rateNumerator' | 'rateDenominator'>;

/** The frame rates that editing programs offer for a timeline. */
export const TIMELINE_RATES = [
  '23.976',
  '24',
  '25',
  '29.97',
  '30',
  '48',
  '50',
  '59.94',
  '60',
  '100',
  '119.88',
  '120',
] as const;
export type TimelineRate = (typeof TIMELINE_RATES)[number];

export const DEFAULT_SOUND_RATE: FrameRate = {
  rateNumerator: 24,
  rateDenominator: 1,
};

/** The whole number of frames in one second of timecode. */
export function getTimebase(rate: FrameRate): number {
  return Math.max(1, Math.round(rate.rateNumerator / rate.rateDenominator));
}

export function isNtscRate(rate: FrameRate): boolean {
  return rate.rateDenominator === 1001;
}

export function supportsDropFrame(rate: FrameRate): boolean {
  return isNtscRate(rate) && [30, 60, 120].includes(getTimebase(rate));
}

export function getFrameDurationMs(rate: FrameRate): number {
  return (1000 * rate.rateDenominator) / rate.rateNumerator;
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

/** The name of `rate`, if a timeline can have it. */
export function findTimelineRate(rate: FrameRate): TimelineRate | undefined {
  const framesPerSecond = rate.rateNumerator / rate.rateDenominator;
  return TIMELINE_RATES.find(
    name => Math.abs(Number(name) - framesPerSecond) < NTSC_RATE_TOLERANCE,
  );
}

/** A recording at a rate that no timeline has comes from a 30 or 60 fps device. */
export function selectTimelineRate(rate: FrameRate): TimelineRate {
  return findTimelineRate(rate) ?? (getTimebase(rate) <= 30 ? '30' : '60');
}

export function parseTimelineRate(name: TimelineRate): FrameRate {
  return normalizeRate({ rateNumerator: Number(name), rateDenominator: 1 });
}

/** The same time as `timecode`, which counts `timebase` frames a second, in the frames of `rate`. */
export function rescaleTimecode(
  timecode: string,
  timebase: number,
  rate: FrameRate & { dropFrame: boolean },
): string {
  return timecode.replace(/\D(\d+)$/, (_match, digits) => {
    const frames = Math.floor((Number(digits) * getTimebase(rate)) / timebase);
    return (rate.dropFrame ? ';' : ':') + String(frames).padStart(2, '0');
  });
}

function changeRate(timing: FrameTiming, name: TimelineRate): FrameTiming {
  const rate = parseTimelineRate(name);
  const dropFrame = timing.dropFrame && supportsDropFrame(rate);
  const changed = { ...timing, ...rate, dropFrame };
  return {
    ...changed,
    startTimecode:
      timing.startTimecode &&
      rescaleTimecode(timing.startTimecode, getTimebase(timing), changed),
  };
}

/** False for sound and for a variable-rate clip, which fit a timeline of any rate. */
export function hasConstantRate(timing: FrameTiming | null): boolean {
  return !!timing && !timing.frameTimesKey && timing.frameCount > 0;
}

/**
 * The constant-rate timeline that an editing program lays a clip on, and that timecode counts.
 * `rate` applies only to a clip that has no constant rate, and defaults to its nominal one.
 */
export function conformTiming(
  timing: FrameTiming,
  durationMs: number,
  rate?: TimelineRate,
): FrameTiming {
  const normalized = { ...timing, ...normalizeRate(timing) };
  if (hasConstantRate(timing)) {
    return normalized;
  }
  const conformed = rate ? changeRate(timing, rate) : normalized;
  return {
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

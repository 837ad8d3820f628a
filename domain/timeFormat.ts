import Timecode from 'smpte-timecode';
import { conformFrame, conformTiming, getTimebase } from './frames';
import type { FrameTiming } from './schemas/media';

export const TIME_FORMATS = ['clock', 'smpte', 'frames'] as const;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `00:12`, or `1:02:03` past an hour. */
export function formatClock(timeMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, timeMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** A clip's length in whole seconds, and at least one. */
export function getShownSeconds(durationMs: number): number {
  return Math.max(1, Math.floor(durationMs / 1000));
}

/** A clip's length as a clock. */
export function formatClockDuration(durationMs: number): string {
  return formatClock(getShownSeconds(durationMs) * 1000);
}

/** The short form on thumbnails: `0:42`. */
export function formatDuration(durationMs: number): string {
  return formatClockDuration(durationMs).replace(/^0/, '');
}

/** Parses a frame count or SMPTE string at the whole-number rate that timecode counts in. */
export function createTimecode(
  timing: FrameTiming,
  value: number | string,
): Timecode.TimecodeInstance {
  const nominalRate = getTimebase(timing);
  const rate = timing.dropFrame ? nominalRate / 1.001 : nominalRate;
  return Timecode(value, rate as Timecode.FRAMERATE, timing.dropFrame);
}

/** SMPTE timecode of `frame`, counted from the file's start timecode. */
export function formatSmpte(timing: FrameTiming, frame: number): string {
  const timecode = createTimecode(timing, timing.startTimecode ?? 0).add(frame);
  // Below ten frames a second, the library writes the frames as one digit.
  return timecode.toString().replace(/:(\d)$/, ':0$1');
}

/** SMPTE timecode of a position in a clip, as exported notes have it. */
export function formatPositionSmpte(
  timing: FrameTiming,
  durationMs: number,
  { positionMs, frame }: { positionMs: number; frame: number | null },
): string {
  const conformed = conformTiming(timing, durationMs);
  return formatSmpte(conformed, conformFrame(conformed, positionMs, frame));
}

/** The number of frames from 00:00:00:00 to the timeline's start. */
export function getStartFrame(timeline: FrameTiming): number {
  return createTimecode(timeline, timeline.startTimecode ?? 0).frameCount;
}

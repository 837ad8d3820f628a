import Timecode from 'smpte-timecode';
import {
  conformFrame,
  conformTiming,
  DEFAULT_SOUND_RATE,
  getFrameDurationMs,
  getTimebase,
  parseTimelineRate,
  supportsDropFrame,
  type TimelineRate,
} from './frames';
import type { FrameTiming, SoundStart } from './schemas/media';

export const TIME_FORMATS = ['clock', 'smpte', 'frames'] as const;

const FRAMES_FIELD_PATTERN = /\d+$/;
// A start that is counted in samples can fall just before its frame.
const SOUND_START_TOLERANCE_MS = 0.1;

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

/** The library has drop-frame only up to 59.94 fps. At 119.88, it counts pairs of frames. */
function getFramesPerCount(timing: FrameTiming): number {
  return timing.dropFrame && getTimebase(timing) === 120 ? 2 : 1;
}

function createTimecode(
  timing: FrameTiming,
  value: number | string,
): Timecode.TimecodeInstance {
  const nominalRate = getTimebase(timing) / getFramesPerCount(timing);
  const rate = timing.dropFrame ? nominalRate / 1.001 : nominalRate;
  return Timecode(value, rate as Timecode.FRAMERATE, timing.dropFrame);
}

/** The number of frames from 00:00:00:00 to the start timecode. Throws if the rate has no such timecode. */
export function getStartFrame(timing: FrameTiming): number {
  const timecode = timing.startTimecode ?? '00:00:00:00';
  const framesPerCount = getFramesPerCount(timing);
  const frames = Number(FRAMES_FIELD_PATTERN.exec(timecode));
  const countsField = String(Math.floor(frames / framesPerCount));
  const { frameCount } = createTimecode(
    timing,
    timecode.replace(FRAMES_FIELD_PATTERN, countsField),
  );
  return frameCount * framesPerCount + (frames % framesPerCount);
}

/** SMPTE timecode of `frame`, counted from the file's start timecode. */
export function formatSmpte(timing: FrameTiming, frame: number): string {
  const framesPerCount = getFramesPerCount(timing);
  const totalFrames = getStartFrame(timing) + frame;
  const timecode = createTimecode(
    timing,
    Math.floor(totalFrames / framesPerCount),
  );
  const frames =
    timecode.frames * framesPerCount + (totalFrames % framesPerCount);
  const digitCount = getTimebase(timing) < 100 ? 2 : 3;
  return timecode
    .toString()
    .replace(FRAMES_FIELD_PATTERN, String(frames).padStart(digitCount, '0'));
}

/** The frames that a sound's timecode counts. Its first sample may lie anywhere in frame 0. */
export function buildSoundTiming(
  start: SoundStart = { ...DEFAULT_SOUND_RATE, timeMs: 0, dropFrame: false },
  rateName?: TimelineRate,
): FrameTiming {
  const { timeMs, dropFrame, ...startRate } = start;
  const rate = rateName ? parseTimelineRate(rateName) : startRate;
  const frameMs = getFrameDurationMs(rate);
  const startFrame = Math.floor((timeMs + SOUND_START_TOLERANCE_MS) / frameMs);
  const timing = {
    ...rate,
    frameCount: 0,
    firstFrameMs: startFrame * frameMs - timeMs,
    frameTimesKey: null,
    startTimecode: null,
    dropFrame: dropFrame && supportsDropFrame(rate),
  };
  return timeMs > 0
    ? { ...timing, startTimecode: formatSmpte(timing, startFrame) }
    : timing;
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

import {
  conformFrame,
  conformTiming,
  findTimelineRate,
  getTimebase,
  hasConstantRate,
  supportsDropFrame,
  TIMELINE_RATES,
  type TimelineRate,
} from './frames';
import type { Comment } from './schemas/comments';
import type { FrameTiming, Media } from './schemas/media';
import type { NoteOptions } from './schemas/notes';
import { buildSoundTiming, getStartFrame } from './timeFormat';

const TIMECODE_PATTERN = /^(\d\d?)[:;. ]?(\d\d)[:;. ]?(\d\d)[:;., ]?(\d{2,3})$/;

const RARE_RATES: TimelineRate[] = ['48', '100', '119.88', '120'];

/**
 * The constant-rate timeline that an editing program lays `media` on. Null for a still, a file,
 * or a video whose frames are not known yet.
 */
export function buildNoteTimeline(
  { kind, frameTiming, durationMs, soundStart }: Media,
  rate?: TimelineRate,
): FrameTiming | null {
  const isSound = kind === 'audio' && durationMs !== null;
  const timing =
    frameTiming ?? (isSound ? buildSoundTiming(soundStart, rate) : null);
  return timing && conformTiming(timing, durationMs ?? 0, rate);
}

/** The rates to choose from: none at a constant rate, and a rare one only if it is the default. */
export function listOfferedRates(media: Media): TimelineRate[] {
  const timeline = buildNoteTimeline(media);
  if (!timeline || hasConstantRate(media.frameTiming)) {
    return [];
  }
  const defaultRate = findTimelineRate(timeline);
  return TIMELINE_RATES.filter(
    rate => rate === defaultRate || !RARE_RATES.includes(rate),
  );
}

type TimecodeOverride = Pick<NoteOptions, 'start' | 'counting'>;

export function isDropFrame(
  timeline: FrameTiming,
  { start = '', counting }: TimecodeOverride,
): boolean {
  return counting
    ? counting === 'drop'
    : timeline.dropFrame || start.normalize('NFKC').includes(';');
}

/** Applies the user's start timecode and counting. `error` is a sentence for the user. */
export function overrideTimecode(
  timeline: FrameTiming,
  override: TimecodeOverride,
): { timeline: FrameTiming; error?: never } | { error: string } {
  const typedStart = override.start?.normalize('NFKC').trim();
  const dropFrame = isDropFrame(timeline, override);
  if (dropFrame && !timeline.dropFrame && !supportsDropFrame(timeline)) {
    return {
      error: 'Drop-frame timecode exists only at 29.97, 59.94 and 119.88 fps.',
    };
  }
  const match = TIMECODE_PATTERN.exec(
    typedStart || (timeline.startTimecode ?? '00:00:00:00'),
  );
  if (!match) {
    return {
      error: 'Enter hours, minutes, seconds and frames, such as 01:00:00:00.',
    };
  }
  const startTimecode = match
    .slice(1)
    .map(digits => digits.padStart(2, '0'))
    .join(':');
  const result = { ...timeline, dropFrame, startTimecode };
  try {
    getStartFrame(result);
    return { timeline: result };
  } catch {
    const system = `${getTimebase(timeline)} fps${dropFrame ? ' drop-frame' : ''}`;
    return { error: `${startTimecode} doesn't exist in ${system} timecode.` };
  }
}

/** The first and last frame of a note on `timeline`. Each is null if the note has no such time. */
export function locateNote(
  timeline: FrameTiming,
  note: Comment,
): { firstFrame: number | null; lastFrame: number | null } {
  const locateFrame = (
    timeMs: number | null,
    storedFrame: number | null,
  ): number | null =>
    timeMs === null ? null : conformFrame(timeline, timeMs, storedFrame);
  return {
    firstFrame: locateFrame(note.timecodeMs, note.frame),
    lastFrame: locateFrame(note.endTimecodeMs, note.endFrame),
  };
}

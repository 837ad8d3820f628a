import { clamp } from 'es-toolkit';
import {
  clampFrame,
  getFrameDurationMs,
  getTimebase,
  hasConstantRate,
  POSITION_TOLERANCE_MS,
} from '../../../domain/frames';
import type { Cue } from '../../../domain/schemas/captions';
import type { FrameTiming } from '../../../domain/schemas/media';
import type { ClipTime } from '../comments/session/playhead';

/** A cue on its clip's timeline, with the first and last moments at which it shows. */
export interface AlignedCue extends Cue {
  time: ClipTime;
  endTime: ClipTime;
}

/** Caption files write a start of 01:00:00:00 as 01:00:00,000, also at an NTSC rate. */
function getStartTimecodeMs(timing: FrameTiming): number {
  const [hours = 0, minutes = 0, seconds = 0, frames = 0] =
    timing.startTimecode?.split(/\D/).map(Number) ?? [];
  return (
    1000 *
    (3600 * hours + 60 * minutes + seconds + frames / getTimebase(timing))
  );
}

/** Shifts the cues so that `originMs` becomes 0, and clips them to `durationMs`. */
function shiftCues(cues: Cue[], originMs: number, durationMs: number): Cue[] {
  return cues
    .filter(cue => cue.endMs > originMs && cue.startMs < originMs + durationMs)
    .map(cue => ({
      ...cue,
      startMs: Math.max(0, Math.round(cue.startMs - originMs)),
      endMs: Math.min(durationMs, Math.round(cue.endMs - originMs)),
    }));
}

/** A cue shows on the frames that start within it, and on at least one. */
function snapToFrames(cue: Cue, timing: FrameTiming): AlignedCue {
  const { firstFrameMs, frameCount } = timing;
  const frameMs = getFrameDurationMs(timing);
  const findFrameFrom = (timeMs: number): number =>
    Math.ceil((timeMs - POSITION_TOLERANCE_MS - firstFrameMs) / frameMs);
  const toClipTime = (frame: number): ClipTime => ({
    timecodeMs: Math.ceil(firstFrameMs + frame * frameMs),
    frame,
  });
  const startFrame = clampFrame(timing, findFrameFrom(cue.startMs));
  const endFrame = clamp(findFrameFrom(cue.endMs), startFrame + 1, frameCount);
  const time = toClipTime(startFrame);
  return {
    ...cue,
    startMs: time.timecodeMs,
    endMs: toClipTime(endFrame).timecodeMs,
    time,
    endTime: toClipTime(endFrame - 1),
  };
}

/** A variable-rate clip can hold one frame for several cues, so they keep their times. */
function keepTimes(cue: Cue): AlignedCue {
  return {
    ...cue,
    time: { timecodeMs: cue.startMs, frame: null },
    endTime: { timecodeMs: cue.endMs, frame: null },
  };
}

/** The cues within the clip. They count from its start timecode if more of them fit that way. */
export function alignCues(
  cues: Cue[],
  timing: FrameTiming | null,
  durationMs: number,
): AlignedCue[] {
  const fromZero = shiftCues(cues, 0, durationMs);
  const fromTimecode = timing?.startTimecode
    ? shiftCues(cues, getStartTimecodeMs(timing), durationMs)
    : [];
  return (fromTimecode.length > fromZero.length ? fromTimecode : fromZero).map(
    cue =>
      timing && hasConstantRate(timing)
        ? snapToFrames(cue, timing)
        : keepTimes(cue),
  );
}

import type { Version } from '../../../../domain/schemas/assets';
import type { ClipTime } from '../session/playhead';

const MIN_DEFAULT_RANGE_MS = 2000;
// Keeps the two handles of a new range apart on the scrub bar of a long clip.
const DEFAULT_RANGE_FRACTION = 0.1;

/** A new range starts at `time`. At the clip's end it leads up to `time` instead. */
export function createDefaultRange(
  time: ClipTime,
  version: Pick<Version, 'durationMs' | 'frameTiming'>,
): { time: ClipTime; endTime: ClipTime } {
  const durationMs = version.durationMs ?? 0;
  const lengthMs = Math.round(
    Math.max(MIN_DEFAULT_RANGE_MS, durationMs * DEFAULT_RANGE_FRACTION),
  );
  const lastFrame = (version.frameTiming?.frameCount ?? 0) - 1;
  const isAtEnd = time.timecodeMs >= durationMs || time.frame === lastFrame;
  const endMs = Math.min(time.timecodeMs + lengthMs, durationMs);
  return {
    time: isAtEnd
      ? { timecodeMs: Math.max(0, time.timecodeMs - lengthMs), frame: null }
      : time,
    endTime: { timecodeMs: endMs, frame: null },
  };
}

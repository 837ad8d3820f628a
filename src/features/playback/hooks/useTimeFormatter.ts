import { useTranslation } from 'react-i18next';
import type { FrameTiming, Media } from '../../../../domain/schemas/media';
import {
  buildSoundTiming,
  formatClock,
  formatClockDuration,
  formatPositionSmpte,
} from '../../../../domain/timeFormat';
import { TIME_FORMAT_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import type { Clip, Position } from '../engine/clip';

interface TimedClip extends Omit<Clip, 'timeline'> {
  timeline: FrameTiming | null;
}

export function toTimedClip({
  frameTiming,
  durationMs,
  soundStart,
}: Media): TimedClip {
  return { timeline: frameTiming, durationMs: durationMs ?? 0, soundStart };
}

/** Formats a position in the user's time format. Sound has no frames, and timecode only with a start time. */
export function useTimeFormatter(): (
  clip: TimedClip,
  position: Position,
) => string {
  const { t } = useTranslation('playback');
  const [timeFormat] = usePreference(TIME_FORMAT_PREFERENCE);
  return ({ timeline, durationMs, soundStart }, position) => {
    const { positionMs, frame } = position;
    const timing = timeline ?? (soundStart && buildSoundTiming(soundStart));
    if (timing && timeFormat === 'smpte') {
      return formatPositionSmpte(timing, durationMs, position);
    }
    if (timeline && timeFormat === 'frames' && frame !== null) {
      return t('frameNumber', { frame });
    }
    const isEnd = positionMs > 0 && positionMs === durationMs;
    return isEnd ? formatClockDuration(durationMs) : formatClock(positionMs);
  };
}

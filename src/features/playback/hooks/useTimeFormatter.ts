import { useTranslation } from 'react-i18next';
import type { FrameTiming } from '../../../../domain/schemas/media';
import {
  formatClock,
  formatClockDuration,
  formatPositionSmpte,
} from '../../../../domain/timeFormat';
import { TIME_FORMAT_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import type { Position } from '../engine/clip';

/** Formats a position in the user's time format. Sound has no frames, and always reads as a clock. */
export function useTimeFormatter(): (
  clip: { timeline: FrameTiming | null; durationMs: number },
  position: Position,
) => string {
  const { t } = useTranslation('playback');
  const [timeFormat] = usePreference(TIME_FORMAT_PREFERENCE);
  return ({ timeline, durationMs }, position) => {
    const { positionMs, frame } = position;
    if (timeline && timeFormat === 'smpte') {
      return formatPositionSmpte(timeline, durationMs, position);
    }
    if (timeline && timeFormat === 'frames' && frame !== null) {
      return t('frameNumber', { frame });
    }
    const isEnd = positionMs > 0 && positionMs === durationMs;
    return isEnd ? formatClockDuration(durationMs) : formatClock(positionMs);
  };
}

import { useTranslation } from 'react-i18next';
import type { FrameTiming } from '../../../../domain/schemas/media';
import { formatClock, formatSmpte } from '../../../../domain/timeFormat';
import { TIME_FORMAT_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import type { Position } from '../engine/clip';

/** Formats a position in the user's time format. Sound has no frames, and always reads as a clock. */
export function useTimeFormatter(): (
  clip: { timeline: FrameTiming | null },
  position: Position,
) => string {
  const { t } = useTranslation('playback');
  const [timeFormat] = usePreference(TIME_FORMAT_PREFERENCE);
  return ({ timeline }, { positionMs, frame }) => {
    if (!timeline || frame === null || timeFormat === 'clock') {
      return formatClock(positionMs);
    }
    return timeFormat === 'smpte'
      ? formatSmpte(timeline, frame)
      : t('frameNumber', { frame });
  };
}

import { formatClock, formatSmpte } from '../../../../domain/timeFormat';
import { i18n } from '../../../i18n';
import { TIME_FORMAT_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import type { ClipTime } from '../playhead';
import { useCommentTarget } from '../sessionContext';

/** Returns a function that writes a time as the Player's clock does. */
export function useFormatTime(): (time: ClipTime) => string {
  const [format] = usePreference(TIME_FORMAT_PREFERENCE);
  const { frameTiming } = useCommentTarget().version;
  return ({ timecodeMs, frame }) => {
    if (format === 'clock' || frame === null || !frameTiming) {
      return formatClock(timecodeMs);
    }
    return format === 'smpte'
      ? formatSmpte(frameTiming, frame)
      : i18n.t('comments:frameNumber', { frame });
  };
}

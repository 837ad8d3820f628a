import {
  toTimedClip,
  useTimeFormatter,
} from '../../playback/hooks/useTimeFormatter';
import type { ClipTime } from './playhead';
import { useCommentTarget } from './sessionContext';

/** Returns a function that writes a time as the Player's clock does. */
export function useFormatTime(): (time: ClipTime) => string {
  const formatPosition = useTimeFormatter();
  const clip = toTimedClip(useCommentTarget().version);
  return ({ timecodeMs, frame }) =>
    formatPosition(clip, { positionMs: timecodeMs, frame });
}

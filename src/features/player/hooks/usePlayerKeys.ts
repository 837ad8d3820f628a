import { range } from 'es-toolkit';
import { MAX_RATING } from '../../../../domain/limits';
import { useKeyBindings } from '../../playback/hooks/useKeyBindings';
import { usePlayer } from '../playerContext';
import { useReviewActions } from './useReviewActions';

export function usePlayerKeys(isEnabled: boolean): void {
  const { playback, fullScreen, isActive, selectPrevious, selectNext } =
    usePlayer();
  const { setRating } = useReviewActions();
  const ratingBindings = Object.fromEntries(
    range(MAX_RATING + 1).map(rating => [rating, () => setRating?.(rating)]),
  );
  useKeyBindings(playback, isEnabled && isActive, {
    ...ratingBindings,
    arrowup: selectPrevious,
    arrowdown: selectNext,
    arrowleft: selectPrevious,
    arrowright: selectNext,
    f: fullScreen.toggleFullScreen,
  });
}

import { range } from 'es-toolkit';
import { MAX_RATING } from '../../../../domain/limits';
import { isLateInput } from '../../../shared/ui/DoubleTapGuard';
import { usePermissions } from '../../../sync/overviewHooks';
import { useCommentSession } from '../../comments/session/sessionContext';
import { useKeyBindings } from '../../playback/hooks/useKeyBindings';
import { usePlayer } from '../playerContext';
import { useReviewActions } from './useReviewActions';

export function usePlayerKeys(
  isEnabled: boolean,
  showCommentList: () => void,
): void {
  const {
    projectId,
    playback,
    fullScreen,
    isActive,
    isDisplayOpen,
    setIsDisplayOpen,
    selectPrevious,
    selectNext,
  } = usePlayer();
  const { setRating } = useReviewActions();
  const { store } = useCommentSession();
  const canComment = usePermissions(projectId).includes('comment');
  const startComment = (): void => {
    showCommentList();
    store.setState({ isFocusRequested: true });
  };
  const ratingBindings = Object.fromEntries(
    range(MAX_RATING + 1).map(rating => [
      rating,
      () => isLateInput() || setRating?.(rating),
    ]),
  );
  useKeyBindings(playback, isEnabled && isActive, {
    ...ratingBindings,
    arrowup: selectPrevious,
    arrowdown: selectNext,
    arrowleft: selectPrevious,
    arrowright: selectNext,
    c: canComment ? startComment : undefined,
    escape: isDisplayOpen ? () => setIsDisplayOpen(false) : undefined,
    f: fullScreen.toggleFullScreen,
  });
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import {
  absorbLateTap,
  getRemainingTapMs,
} from '../../../shared/ui/DoubleTapGuard';
import { useIsAnySheetOpen } from '../../../shared/ui/useSheetPresence';
import { useChanges } from '../../changes/changesContext';
import { useIsComposing } from '../../comments/composer/hooks/useIsComposing';
import { useStageMode } from '../../comments/session/useStageMode';
import { useCompare } from '../../compare/compareContext';
import { isPlayable } from '../../playback/mediaKinds';
import { usePlayer } from '../playerContext';
import { AUTOPLAY_PREFERENCE } from '../preferences';

/** "Play automatically": plays a clip on arrival, and selects the next asset at its end. */
export function useAutoplay(isTyping: boolean): void {
  const {
    assetId,
    version,
    playback,
    isActive,
    isDisplayOpen,
    linkedCommentId,
    selectNext,
  } = usePlayer();
  const { controller } = playback;
  const { navigator } = useChanges();
  const [isEnabled] = usePreference(AUTOPLAY_PREFERENCE);
  const isComposing = useIsComposing();
  const isMarking = useStageMode() !== 'view';
  const isComparing = useCompare() !== null;
  const isSheetOpen = useIsAnySheetOpen();
  const isAllowed =
    isEnabled &&
    isActive &&
    !(isTyping || isComposing || isMarking || isComparing || isDisplayOpen);

  const isArrivalPendingRef = useRef(false);
  useEffect(() => {
    isArrivalPendingRef.current = true;
  }, [assetId]);

  const handleArrival = useEffectEvent(() => {
    if (isAllowed && linkedCommentId === undefined) {
      controller.play();
    }
  });
  // A rating chosen in a sheet selects the next asset while that sheet is still closing.
  const canStart = isPlayable(version) && !isSheetOpen;
  useEffect(() => {
    if (canStart && isArrivalPendingRef.current) {
      isArrivalPendingRef.current = false;
      handleArrival();
    }
  }, [assetId, canStart]);

  // People rate a take as it ends, and that tap must not reach the next asset.
  const handleCompletion = useEffectEvent(() => {
    const isPlayingChanges = navigator.store.getState().isPlaying;
    if (selectNext && isAllowed && !isSheetOpen && !isPlayingChanges) {
      absorbLateTap();
      selectNext();
    }
  });
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = controller.store.subscribe((state, previous) => {
      if (state.completionCount === previous.completionCount) {
        return;
      }
      const remainingTapMs = getRemainingTapMs();
      if (remainingTapMs > 0) {
        timer = setTimeout(handleCompletion, remainingTapMs);
      } else {
        handleCompletion();
      }
    });
    // `assetId` is a dependency because the awaited tap may itself select the next asset.
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [controller, assetId]);
}

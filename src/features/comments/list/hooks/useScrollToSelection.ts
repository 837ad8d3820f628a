import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import {
  useCommentSession,
  useSessionState,
} from '../../session/sessionContext';
import { useRevealRequest } from '../../session/useRevealRequest';
import type { ListRow } from '../listRows';

// Playback does not move the list while the user has touched it this recently.
const USER_SCROLL_TIMEOUT_MS = 5000;
// The first scroll uses estimated row heights, and the panel may still be opening.
const RECHECK_DELAYS_MS = [350, 700, 1400];
const OFFSET_TOLERANCE = 1;

type ListProps = { ref: Ref<FlashListRef<ListRow>> } & Pick<
  FlashListProps<ListRow>,
  'onLoad' | 'onTouchStart'
>;

/** Returns the FlashList props that bring a newly selected comment into view. */
export function useScrollToSelection(rows: ListRow[]): ListProps {
  const { playhead } = useCommentSession();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const touchedAtMsRef = useRef(0);
  const [loadCount, setLoadCount] = useState(0);
  const selectedId = useSessionState(state => state.selectedCommentId);
  const revealRequest = useRevealRequest();
  const index = rows.findIndex(({ key }) => key === selectedId);
  const isListed = index >= 0;

  const revealSelection = useEffectEvent(() => {
    const list = listRef.current;
    const isUserScrolling =
      playhead?.store.getState().isPlaying &&
      Date.now() - touchedAtMsRef.current < USER_SCROLL_TIMEOUT_MS;
    const layout = list?.getLayout(index);
    if (!list || !layout || isUserScrolling) {
      return;
    }
    const top = layout.y - list.getAbsoluteLastScrollOffset();
    const maxTop = Math.max(0, list.getWindowSize().height - layout.height);
    if (top < -OFFSET_TOLERANCE || top > maxTop + OFFSET_TOLERANCE) {
      const viewPosition = top > 0 && maxTop > 0 ? 1 : 0;
      list.scrollToIndex({ index, viewPosition, animated: true });
    }
  });

  useEffect(() => {
    if (!isListed || loadCount === 0) {
      return;
    }
    const selectedAtMs = Date.now();
    revealSelection();
    const timers = RECHECK_DELAYS_MS.map(delayMs =>
      setTimeout(() => {
        if (touchedAtMsRef.current <= selectedAtMs) {
          revealSelection();
        }
      }, delayMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [selectedId, revealRequest, isListed, loadCount]);

  return {
    ref: listRef,
    onLoad: () => setLoadCount(count => count + 1),
    onTouchStart: () => {
      touchedAtMsRef.current = Date.now();
    },
  };
}

import type { FlashListRef } from '@shopify/flash-list';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import { useEffect, useMemo, useRef, useState, type Ref } from 'react';
import type { AlignedCue } from '../alignCues';
import { useCaptions, useCueClock } from '../captionsContext';

// Playback does not move the list while the user has touched it this recently.
const USER_SCROLL_TIMEOUT_MS = 4000;
const MAX_ANIMATED_ROWS = 5;

interface ListProps {
  ref: Ref<FlashListRef<AlignedCue>>;
  onLoad(): void;
  onTouchStart(): void;
}

/** Returns the FlashList props that keep the playhead's cue in view. */
export function useFollowPlayback(
  cues: AlignedCue[],
  isEnabled: boolean,
): ListProps {
  const { store } = useCaptions().playback.controller;
  const listRef = useRef<FlashListRef<AlignedCue>>(null);
  const touchedAtMsRef = useRef(0);
  const [loadCount, setLoadCount] = useState(0);
  const startsMs = useMemo(() => cues.map(cue => cue.startMs), [cues]);
  const index = useCueClock(timeMs =>
    Math.max(0, sortedLastIndex(startsMs, timeMs) - 1),
  );

  useEffect(() => {
    const list = listRef.current;
    const isUserScrolling =
      store.getState().isPlaying &&
      Date.now() - touchedAtMsRef.current < USER_SCROLL_TIMEOUT_MS;
    if (list && isEnabled && loadCount > 0 && !isUserScrolling) {
      const distance = Math.abs(index - list.getFirstVisibleIndex());
      list.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: distance <= MAX_ANIMATED_ROWS,
      });
    }
  }, [index, isEnabled, loadCount, store]);

  return {
    ref: listRef,
    onLoad: () => setLoadCount(count => count + 1),
    onTouchStart: () => {
      touchedAtMsRef.current = Date.now();
    },
  };
}

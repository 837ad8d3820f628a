import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ComparisonSide } from '../../../../domain/frameMapping';
import { PlaybackLink, type LinkSettings } from '../engine/playbackLink';
import type { PlaybackPair } from './usePlaybackPair';

/** Keeps the players of `pair` together. The returned store names the version that lacks the moment on screen. */
export function usePlaybackLink(
  pair: PlaybackPair | null,
  { basis, transportSide, audibleSide }: LinkSettings,
): StoreApi<ComparisonSide | null> {
  const [missingSideStore] = useState(() =>
    createStore<ComparisonSide | null>(() => null),
  );
  const linkRef = useRef<PlaybackLink>(null);
  const olderId = pair?.playbacks.from.version.versionId;
  const newerId = pair?.playbacks.to.version.versionId;

  const createLink = useEffectEvent(
    () =>
      pair &&
      new PlaybackLink(
        {
          from: pair.playbacks.from.controller,
          to: pair.playbacks.to.controller,
        },
        pair.originSide,
        { basis, transportSide, audibleSide },
        side => missingSideStore.setState(side),
      ),
  );
  useLayoutEffect(() => {
    const link = createLink();
    linkRef.current = link;
    return () => link?.dispose();
  }, [olderId, newerId]);

  useLayoutEffect(() => {
    linkRef.current?.applySettings({ basis, transportSide, audibleSide });
  }, [basis, transportSide, audibleSide]);

  return missingSideStore;
}

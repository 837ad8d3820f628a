import { useState } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { isPlayable } from '../mediaKinds';
import type { Playback } from './usePlayback';

/**
 * Whether large pictures may load. On a slow connection they would delay the current clip, so they
 * wait until it has buffered. Once true, it stays true for the calling component.
 */
export function useCanPrefetch({ controller, version }: Playback): boolean {
  const isOnline = useIsOnline();
  const [wasAllowed, setWasAllowed] = useState(false);
  const isAllowed = useStore(
    controller.store,
    state =>
      wasAllowed ||
      !isOnline ||
      !isPlayable(version) ||
      state.hasSpareBandwidth ||
      state.scrubLevel !== null,
  );
  if (isAllowed && !wasAllowed) {
    setWasAllowed(true);
  }
  return isAllowed;
}

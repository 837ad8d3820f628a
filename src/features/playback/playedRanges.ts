import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { PlayedRange } from '../../../domain/schemas/engagement';
import type { PlaybackState } from './engine/playbackState';

/** A longer move between two progress events is a jump that the native player made by itself. */
const MAX_PLAYED_STEP_MS = 3000;
/** A pause moves the playhead from the last progress event to the frame on screen. */
const MAX_PAUSE_GAP_MS = 500;

export interface PlaybackObserver {
  addRange(range: PlayedRange): void;
  flushRanges(): void;
}

/** Only a share provides one. */
export const PlaybackObserverContext = createContext<PlaybackObserver | null>(
  null,
);

/** Tells `observer` of the time that passes by playback, and not by seeks. Returns the unsubscribe function. */
export function watchPlayedRanges(
  store: StoreApi<PlaybackState>,
  observer: PlaybackObserver,
): () => void {
  let lastRange: PlayedRange | undefined;
  const unsubscribe = store.subscribe((state, previous) => {
    const { versionId, positionMs } = state;
    const stepMs = positionMs - previous.positionMs;
    if (
      versionId &&
      versionId === previous.versionId &&
      previous.isPlaying &&
      state.seekCount === previous.seekCount &&
      stepMs > 0 &&
      stepMs <= MAX_PLAYED_STEP_MS
    ) {
      const gapMs =
        lastRange?.versionId === versionId
          ? previous.positionMs - lastRange.endMs
          : 0;
      const bridgedMs = gapMs > 0 && gapMs <= MAX_PAUSE_GAP_MS ? gapMs : 0;
      lastRange = {
        versionId,
        startMs: Math.floor(previous.positionMs - bridgedMs),
        endMs: Math.ceil(positionMs),
      };
      observer.addRange(lastRange);
    }
    if (previous.isPlaying && !state.isPlaying) {
      observer.flushRanges();
    }
  });
  return () => {
    unsubscribe();
    observer.flushRanges();
  };
}

import { uniq } from 'es-toolkit';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import { POSITION_TOLERANCE_MS } from '../../../domain/frames';
import type { Cue } from '../../../domain/schemas/captions';
import type { PlaybackController } from '../playback/engine/playbackController';

// Players report their position less often than they show a frame, and at least this often.
const MAX_EXTRAPOLATION_MS = 100;

export interface CueClock {
  /** The last start or end of a cue that the playhead has reached, or -1. */
  getBoundaryMs(): number;
  subscribe(listener: () => void): () => void;
}

export function isCueActive(cue: Cue, timeMs: number): boolean {
  return cue.startMs <= timeMs && timeMs < cue.endMs;
}

/** Follows the playhead, and crosses a boundary on time also between two of the player's reports. */
export function createCueClock(
  controller: PlaybackController,
  cues: Cue[],
): CueClock {
  const { store } = controller;
  const boundariesMs = uniq(cues.flatMap(cue => [cue.startMs, cue.endMs])).sort(
    (first, second) => first - second,
  );
  let extrapolation: { timeMs: number; seekCount: number } | undefined;

  const countReachedBoundaries = (): number => {
    const { positionMs, isPlaying, seekCount, clip } = store.getState();
    // At the end, the last frame stays on screen.
    const timeMs = Math.min(
      positionMs + POSITION_TOLERANCE_MS,
      clip.durationMs - 1,
    );
    return sortedLastIndex(
      boundariesMs,
      isPlaying && extrapolation?.seekCount === seekCount
        ? Math.max(timeMs, extrapolation.timeMs)
        : timeMs,
    );
  };

  const subscribe = (listener: () => void): (() => void) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((state, previous) => {
      const { positionMs, isPlaying, seekCount } = state;
      const hasPlayed =
        isPlaying &&
        positionMs > previous.positionMs &&
        seekCount === previous.seekCount;
      if (hasPlayed) {
        clearTimeout(timer);
        const timeMs = boundariesMs[countReachedBoundaries()] ?? Infinity;
        const delayMs = (timeMs - positionMs) / controller.speed;
        if (delayMs <= MAX_EXTRAPOLATION_MS) {
          timer = setTimeout(() => {
            extrapolation = { timeMs, seekCount };
            listener();
          }, delayMs);
        }
      }
      listener();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };

  return {
    getBoundaryMs: () => boundariesMs[countReachedBoundaries() - 1] ?? -1,
    subscribe,
  };
}

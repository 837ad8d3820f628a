import { dropWhile, once } from 'es-toolkit';
import type { PlaybackController } from '../playback/engine/playbackController';
import type { TimeRange } from '../playback/engine/clip';
import { getShownEndMs, mergeRanges } from './changeItems';

export const LEAD_IN_MS = 1000;
/** With Loop on, the playhead returns to the start from within this distance of the end. */
const LOOP_WINDOW_MS = 500;
/** This far before a part's end is within its last frame, at any rate. */
const LAST_FRAME_OFFSET_MS = 3;

/**
 * Plays each of `changes` with its lead-in, skips the rest, and pauses on the last frame. A pause, a
 * scrub or a looped range ends it early, and so does the returned function. `onEnd` runs once.
 */
export function playChanges(
  controller: PlaybackController,
  changes: TimeRange[],
  onEnd: () => void,
): () => void {
  const { store } = controller;
  let remainingParts = mergeRanges(
    changes.map(change => ({
      startMs: Math.max(0, change.startMs - LEAD_IN_MS),
      endMs: getShownEndMs(change),
    })),
  );
  const finalPositionMs =
    (remainingParts.at(-1)?.endMs ?? 0) - LAST_FRAME_OFFSET_MS;
  controller.showPosition({
    positionMs: Math.ceil(remainingParts[0]?.startMs ?? 0),
    frame: null,
  });
  controller.play();

  const unsubscribe = store.subscribe((state, previous) => {
    const { positionMs, isPlaying, scrubLevel, loopRange, clip } = state;
    if (!isPlaying || scrubLevel !== null || loopRange) {
      return endPlayback();
    }
    const hasLooped =
      positionMs === 0 &&
      previous.positionMs > Math.max(0, clip.durationMs - LOOP_WINDOW_MS);
    const [currentPart] = remainingParts;
    remainingParts = dropWhile(
      remainingParts,
      ({ endMs }) => hasLooped || endMs <= positionMs,
    );
    const [nextPart] = remainingParts;
    if (!nextPart) {
      controller.showPosition({ positionMs: finalPositionMs, frame: null });
    } else if (nextPart !== currentPart && positionMs < nextPart.startMs) {
      controller.skipTime(Math.ceil(nextPart.startMs) - positionMs);
    }
  });
  const endPlayback = once((): void => {
    unsubscribe();
    onEnd();
  });
  return endPlayback;
}

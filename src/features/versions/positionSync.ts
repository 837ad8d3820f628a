import { transferPosition } from '../playback/engine/clip';
import type { PlaybackController } from '../playback/engine/playbackController';
import type { PlaybackState } from '../playback/engine/playbackState';

/**
 * A switch to a shorter cut clamps the playhead. This restores the frame on the switch back,
 * unless the playhead was moved in between. Returns the unsubscribe function.
 */
export function retainPosition(controller: PlaybackController): () => void {
  let origin: PlaybackState | null = null;
  return controller.store.subscribe((state, previous) => {
    if (state.isPlaying) {
      origin = null;
    } else if (state.clip !== previous.clip) {
      origin ??= previous;
      const position = transferPosition(origin, origin.clip, state.clip);
      if (position.positionMs !== state.positionMs) {
        controller.showPosition(position);
      }
    } else if (state.positionMs !== previous.positionMs) {
      origin = null;
    }
  });
}

/** Keeps `follower` on the frame that `leader` is paused on. Returns the unsubscribe function. */
export function followPausedPosition(
  leader: PlaybackController,
  follower: PlaybackController,
): () => void {
  const copyPosition = (): void => {
    const source = leader.store.getState();
    const target = follower.store.getState();
    const position = transferPosition(source, source.clip, target.clip);
    const isCurrent = position.frame === target.frame && target.needsExactFrame;
    if (!source.isPlaying && !isCurrent) {
      follower.showPosition(position);
    }
  };
  copyPosition();
  return leader.store.subscribe(copyPosition);
}

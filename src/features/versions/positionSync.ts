import { transferPosition } from '../playback/engine/clip';
import type { PlaybackController } from '../playback/engine/playbackController';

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

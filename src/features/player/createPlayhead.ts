import type { Playhead } from '../comments/session/playhead';
import type { PlaybackController } from '../playback/engine/playbackController';

/** The part of a controller that comments may use. */
export function createPlayhead(controller: PlaybackController): Playhead {
  return {
    store: controller.store,
    pauseAtFrame: async () => {
      // A comparison that arrives later must not move the playhead off a comment's frame.
      controller.transfer.resetOrigin();
      const { positionMs, frame } = await controller.pauseAtExactFrame();
      return { timecodeMs: positionMs, frame };
    },
    seekTo: ({ timecodeMs, frame }) =>
      controller.showPosition({ positionMs: timecodeMs, frame }),
    playRange: range => controller.playRange(range),
  };
}

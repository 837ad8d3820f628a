import { range } from 'es-toolkit';
import { PlaybackLink } from '../../../src/features/compare/engine/playbackLink';
import { PlaybackController } from '../../../src/features/playback/engine/playbackController';
import { ContinuousPlayer } from './continuousPlayer';
import { advanceTime, createConstantClip } from './simulatedPlayer';

const SAMPLE_INTERVAL_MS = 15;

/** At 25 fps: a trimmed opening, a new shot, a trim of three frames, a moved shot and a trimmed ending. */
export const RECUT = {
  olderClip: createConstantClip(25, 1, 300),
  newerClip: createConstantClip(25, 1, 222),
  /** The older version's frame for each frame of the newer one. */
  olderFrames: [
    ...range(50, 100),
    ...Array(25).fill(null),
    ...range(150, 200),
    ...range(203, 250),
    ...range(100, 150),
  ],
  basis: {
    matches: [
      { fromFrame: 50, toFrame: 0, frameCount: 50 },
      { fromFrame: 150, toFrame: 75, frameCount: 50 },
      { fromFrame: 203, toFrame: 125, frameCount: 47 },
      { fromFrame: 100, toFrame: 172, frameCount: 50 },
    ],
    changes: [
      { kind: 'removed', fromFrame: 0, frameCount: 50 },
      { kind: 'added', toFrame: 50, frameCount: 25 },
      { kind: 'removed', fromFrame: 200, frameCount: 3 },
      { kind: 'removed', fromFrame: 250, frameCount: 50 },
      { kind: 'moved', toFrame: 172, frameCount: 50 },
    ],
  },
};

function createSide(platform, clip) {
  const controller = new PlaybackController(
    platform === 'android' ? 'start' : 'middle',
    clip,
  );
  const side = {
    controller,
    getState: controller.store.getState,
    loadSource(sourceKey) {
      side.player = new ContinuousPlayer(platform, clip, event =>
        controller.handleEvent(event),
      );
      const detachSource = controller.attachSource(side.player, sourceKey);
      side.unloadSource = () => {
        side.player.close();
        detachSource();
      };
    },
    async showFrame(frame) {
      controller.showPosition({ positionMs: 0, frame });
      await advanceTime(500);
    },
  };
  side.loadSource('720p.mp4');
  return side;
}

/** Two loaded, linked players. The older one is the slower to seek and to start. Needs fake timers. */
export async function openLinkedPlayers(
  platform,
  { olderClip, newerClip, olderFrames, basis } = RECUT,
) {
  const older = createSide(platform, olderClip);
  const newer = createSide(platform, newerClip);
  Object.assign(older.player, { seekDurationMs: 180, startDelayMs: 60 });
  Object.assign(newer.player, { startDelayMs: 45 });
  let missingSide = null;
  let settings = { basis, transportSide: 'to', audibleSide: 'to' };
  const link = new PlaybackLink(
    { from: older.controller, to: newer.controller },
    'to',
    settings,
    side => {
      missingSide = side;
    },
  );
  await advanceTime(500);

  /** In frames. Across a cut, the distance is counted along the newer version. */
  const measureDistance = () => {
    const newerFrame = newer.player.shownFrame;
    const olderFrame = missingSide === 'from' ? null : older.player.shownFrame;
    return Math.min(
      ...olderFrames.map((expectedFrame, frame) =>
        (expectedFrame === null) === (olderFrame === null)
          ? Math.abs(frame - newerFrame) + Math.abs(expectedFrame - olderFrame)
          : Infinity,
      ),
    );
  };

  return {
    link,
    older,
    newer,
    getMissingSide: () => missingSide,
    getShownFrames: () => [older.player.shownFrame, newer.player.shownFrame],
    updateSettings(change) {
      settings = { ...settings, ...change };
      link.applySettings(settings);
    },
    setPlayback({ speed = 1, isLooping = false }) {
      [older, newer].forEach(({ controller }) =>
        controller.applySettings({ speed, isLooping }),
      );
    },
    /** The greatest distance between the two pictures, until `durationMs` passes or playback stops. */
    async measureMaxDistance(durationMs = 60_000) {
      let maxDistance = 0;
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs && newer.getState().isPlaying;
        elapsedMs += SAMPLE_INTERVAL_MS
      ) {
        await advanceTime(SAMPLE_INTERVAL_MS);
        maxDistance = Math.max(maxDistance, measureDistance());
      }
      return maxDistance;
    },
  };
}

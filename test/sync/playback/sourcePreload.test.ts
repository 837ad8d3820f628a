import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { SourcePreload } from '../../../src/features/playback/engine/sourcePreload';
import {
  advanceTime,
  createConstantClip,
  openClip,
  PLATFORMS,
  SimulatedPlayer,
  STREAM_KEY,
} from './simulatedPlayer';

const MINUTE_CLIP = createConstantClip(25, 1, 1500);
const RENDITION_KEY = '720p.mp4';

/** Plays a stream, while a second player loads the rendition and takes over as the stage has it do. */
async function startPreload(platform, clip = MINUTE_CLIP) {
  const { controller, detachPlayer, getState } = await openClip(
    platform,
    clip,
    STREAM_KEY,
  );
  controller.play();
  let listener;
  const nextPlayer = new SimulatedPlayer(platform, clip, event =>
    listener.handleEvent(event),
  );
  listener = new SourcePreload(controller, nextPlayer, RENDITION_KEY, () =>
    setTimeout(() => {
      detachPlayer();
      listener = controller;
      controller.attachSource(nextPlayer, RENDITION_KEY, { isPreloaded: true });
    }),
  );
  return { controller, nextPlayer, getState };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  test.each([30, 700, 2500])(
    'playback loses no time to a source whose seek takes %i ms',
    async seekDurationMs => {
      const { nextPlayer, getState } = await startPreload(platform);
      nextPlayer.seekDurationMs = seekDurationMs;
      await advanceTime(30_000);
      expect(getState()).toMatchObject({
        sourceKey: RENDITION_KEY,
        isSourceReady: true,
        positionMs: expect.closeTo(30_000, -2.4),
      });
    },
  );

  test('a later step shows its exact frame', async () => {
    const { controller, nextPlayer } = await startPreload(platform);
    await advanceTime(3000);
    controller.showPosition({ positionMs: 0, frame: 0 });
    await advanceTime();
    expect(nextPlayer).toMatchObject({ shownFrame: 0, speed: null });
  });

  test('a source that fails leaves the stream playing', async () => {
    const { nextPlayer, getState } = await startPreload(platform);
    nextPlayer.emitEvent({ type: 'failed' });
    expect(getState()).toMatchObject({
      sourceKey: STREAM_KEY,
      isPlaying: true,
      failedKeys: [RENDITION_KEY],
    });
  });

  test('the last second stays on the stream', async () => {
    const { getState } = await startPreload(
      platform,
      createConstantClip(25, 1, 20),
    );
    await advanceTime(2000);
    expect(getState()).toMatchObject({
      sourceKey: STREAM_KEY,
      completionCount: 1,
    });
  });
});

import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { FINEST_SCRUB_LEVEL } from '../../../src/features/playback/scrubGeometry';
import {
  advanceTime,
  attachPlayer,
  createConstantClip,
  openClip,
  PLATFORMS,
  STREAM_KEY,
} from './simulatedPlayer';

const HOUR_CLIP = createConstantClip(30_000, 1001, 108_000);
const ENCODE_MS = 1500;

async function openStream(platform) {
  const context = await openClip(platform, HOUR_CLIP, STREAM_KEY);
  context.player.seekDurationMs = ENCODE_MS;
  return context;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  test.each(range(FINEST_SCRUB_LEVEL))(
    'a moving scrub at level %i requests no segment',
    async level => {
      const { controller, player } = await openStream(platform);
      for (const step of range(100)) {
        controller.updateScrub(step * 30_000, level);
        await advanceTime(16);
      }
      expect(player.seekTargetsMs).toEqual([]);
    },
  );

  test('repeated skips wait for one encode at a time', async () => {
    const { controller, player } = await openStream(platform);
    for (let count = 0; count < 50; count += 1) {
      controller.skipTime(10_000);
      await advanceTime(100);
    }
    expect(player.maxConcurrentSeekCount).toBe(1);
  });

  test('a frame that the stream has yet to reach is shown by the stored rendition', async () => {
    const { controller, detachPlayer } = await openStream(platform);
    controller.showPosition({ positionMs: 0, frame: 54_321 });
    await advanceTime();
    detachPlayer();
    const { player } = attachPlayer(controller, platform);
    await advanceTime();
    expect(player).toMatchObject({ shownFrame: 54_321, speed: null });
  });

  test('playback that a deleted segment stopped resumes in the stored rendition', async () => {
    const {
      controller,
      player: streamPlayer,
      detachPlayer,
      getState,
    } = await openStream(platform);
    controller.applySettings({ speed: 2, isLooping: false });
    controller.play();
    await advanceTime(5000);
    streamPlayer.emitEvent({ type: 'failed' });
    detachPlayer();
    await advanceTime(60_000);
    const { player } = attachPlayer(controller, platform);
    await advanceTime();
    expect(player.speed).toBe(2);
    expect(getState().positionMs).toBeCloseTo(10_000, -3);
  });
});

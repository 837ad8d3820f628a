import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { watchPlayedRanges } from '../../../src/features/playback/playedRanges';
import {
  advanceTime,
  createConstantClip,
  openClip,
  PLATFORMS,
} from './simulatedPlayer';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  async function watchClip() {
    const { controller } = await openClip(
      platform,
      createConstantClip(25, 1, 250),
    );
    controller.store.setState({ versionId: 'version' });
    const playedTimesMs = new Set<number>();
    watchPlayedRanges(controller.store, {
      addRange: ({ startMs, endMs }) =>
        range(startMs, endMs).forEach(timeMs => playedTimesMs.add(timeMs)),
      flushRanges: () => {},
    });
    return { controller, playedTimesMs };
  }

  test('playing to the end with a pause covers the whole clip', async () => {
    const { controller, playedTimesMs } = await watchClip();
    controller.play();
    await advanceTime(3000);
    await controller.pause();
    await advanceTime();
    controller.play();
    await advanceTime(8000);
    expect(playedTimesMs.size).toBe(10_000);
  });

  test('a skipped part is not played', async () => {
    const { controller, playedTimesMs } = await watchClip();
    controller.play();
    await advanceTime(3000);
    controller.skipTime(2000);
    await advanceTime(8000);
    expect(playedTimesMs.size).toBe(8000);
  });

  test('a part that is scrubbed over is not played', async () => {
    const { controller, playedTimesMs } = await watchClip();
    controller.play();
    for (const timeMs of range(100, 10_001, 100)) {
      controller.updateScrub(timeMs, 1);
      await advanceTime(50);
    }
    controller.finishScrub();
    await advanceTime();
    expect(playedTimesMs.size).toBe(0);
  });
});

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  PROBE_INTERVAL_MS,
  startBandwidthProbes,
} from '../../../src/features/playback/engine/bandwidthProbes';
import { PAUSED_BUFFERING_MS } from '../../../src/features/playback/engine/sourceSession';
import { advanceTime, createConstantClip, openClip } from './simulatedPlayer';

/** iOS reports no buffer until it plays. */
async function startProbing() {
  const context = await openClip('ios', createConstantClip(25, 1, 90_000));
  const measure = vi.fn(async () => 5e6);
  startBandwidthProbes(context.controller.store, measure);
  return { ...context, measure };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('no probe competes with playback on a thin buffer', async () => {
  const { controller, player, measure } = await startProbing();
  player.bufferAheadMs = 1000;
  controller.play();
  await advanceTime(2 * PROBE_INTERVAL_MS);
  expect(measure).not.toHaveBeenCalled();
});

test('a paused player that reports no buffer is probed after a delay', async () => {
  const { getState } = await startProbing();
  await advanceTime(PAUSED_BUFFERING_MS);
  expect(getState().bitsPerSecond).toBe(5e6);
});

test('a paused player is probed only once', async () => {
  const { controller, measure } = await startProbing();
  await advanceTime(10 * PROBE_INTERVAL_MS);
  await controller.stepFrames(1);
  expect(measure).toHaveBeenCalledTimes(1);
});

test.each([
  [20e6, 20e6],
  [1e6, 5e6],
])(
  'a second probe of %i bit/s during playback leaves %i',
  async (measured, expected) => {
    const { controller, measure, getState } = await startProbing();
    controller.play();
    await advanceTime();
    measure.mockResolvedValue(measured);
    await advanceTime(PROBE_INTERVAL_MS);
    expect(getState().bitsPerSecond).toBe(expected);
  },
);

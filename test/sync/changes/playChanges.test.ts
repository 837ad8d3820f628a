import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listChangeItems } from '../../../src/features/changes/changeItems';
import { ChangeNavigator } from '../../../src/features/changes/changeNavigator';
import { RECUT } from '../../support/recut';
import {
  advanceTime,
  createConstantClip,
  openClip,
} from '../playback/simulatedPlayer';

async function startPlayingChanges(
  platform = 'web',
  items = listChangeItems(RECUT),
) {
  const { controller, getState } = await openClip(
    platform,
    createConstantClip(25, 1, 950),
  );
  const playedSeconds = new Set();
  controller.store.subscribe(({ positionMs }) => {
    if (positionMs % 1000 > 400 && positionMs % 1000 < 600) {
      playedSeconds.add(Math.floor(positionMs / 1000));
    }
  });
  const navigator = new ChangeNavigator(controller);
  navigator.playItems(items);
  return { controller, getState, navigator, playedSeconds };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each(['web', 'ios', 'android'])(
  'only the changes play on %s, each after a second of lead-in',
  async platform => {
    const { playedSeconds } = await startPlayingChanges(platform);
    await advanceTime(30_000);
    expect([...playedSeconds]).toEqual([
      0, 9, 10, 11, 12, 13, 14, 15, 19, 20, 21,
    ]);
  },
);

test('playback pauses on the last change', async () => {
  const { getState, navigator } = await startPlayingChanges();
  await advanceTime(30_000);
  expect(getState()).toMatchObject({ isPlaying: false, frame: 549 });
  expect(navigator.store.getState().isPlaying).toBe(false);
});

test('Loop does not restart the clip after a change at its end', async () => {
  const { controller, getState } = await startPlayingChanges('web', [
    { startMs: 37_500, endMs: 38_000 },
  ]);
  controller.applySettings({ speed: 1, isLooping: true });
  await advanceTime(5000);
  expect(getState()).toMatchObject({ isPlaying: false, frame: 949 });
});

test('after a pause, Play skips nothing', async () => {
  const { controller, playedSeconds } = await startPlayingChanges();
  controller.pause();
  controller.play();
  await advanceTime(3000);
  expect([...playedSeconds]).toEqual([0, 1, 2]);
});

test('after a scrub, playback continues from the finger', async () => {
  const { controller, playedSeconds } = await startPlayingChanges();
  controller.updateScrub(30_000, 0);
  controller.finishScrub();
  await advanceTime(2000);
  expect([...playedSeconds]).toEqual([30, 31]);
});

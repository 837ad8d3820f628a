import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  advanceTime,
  attachPlayer,
  createConstantClip,
  openClip,
} from './simulatedPlayer';

const MINUTE_CLIP = createConstantClip(24_000, 1001, 1440);
const SHORT_CLIP = createConstantClip(24_000, 1001, 240);
const PROCESSING_CLIP = { durationMs: 0, timeline: null };

/** States the rate of `MINUTE_CLIP`, but holds two frames a second. */
function createVariableClip({ hasFrameTimes = true } = {}) {
  return {
    ...MINUTE_CLIP,
    timeline: {
      ...MINUTE_CLIP.timeline,
      frameCount: 120,
      frameTimesKey: 'frames.json',
      frameTimesMs: hasFrameTimes ? range(0, 60_000, 500) : null,
    },
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('another version keeps the frame number at the same rate', async () => {
  const { controller, getState } = await openClip('web', MINUTE_CLIP);
  controller.showPosition({ positionMs: 0, frame: 240 });
  controller.transfer.setClip(createConstantClip(24_000, 1001, 2000, 500));
  expect(getState().frame).toBe(240);
});

test('another version keeps the time at a different rate', async () => {
  const { controller, getState } = await openClip('web', MINUTE_CLIP);
  controller.showPosition({ positionMs: 10_000, frame: null });
  controller.transfer.setClip(createConstantClip(50, 1, 3000));
  expect(getState()).toMatchObject({ positionMs: 10_000, frame: 500 });
});

test('switching to a shorter version during playback stops at its end', async () => {
  const { controller, detachPlayer, getState } = await openClip(
    'android',
    MINUTE_CLIP,
  );
  controller.skipTime(30_000);
  controller.play();
  await advanceTime();
  detachPlayer();
  const { player } = attachPlayer(controller, 'android');
  controller.transfer.setClip(createConstantClip(24_000, 1001, 240));
  await advanceTime();
  expect(getState()).toMatchObject({ isPlaying: false, frame: 239 });
  expect(player.shownFrame).toBe(239);
});

test('leaving a variable-rate version keeps the time', async () => {
  const { controller, getState } = await openClip('web', createVariableClip());
  controller.skipTime(10_200);
  controller.transfer.setClip(MINUTE_CLIP);
  expect(getState()).toMatchObject({ positionMs: 10_200, frame: 244 });
});

test('entering a variable-rate version keeps the time while its frame times load', async () => {
  const { controller, getState } = await openClip('web', MINUTE_CLIP);
  controller.skipTime(10_200);
  controller.transfer.setClip(createVariableClip({ hasFrameTimes: false }));
  controller.transfer.setClip(createVariableClip());
  expect(getState()).toMatchObject({ positionMs: 10_200, frame: 20 });
});

test('a comment opened before the frame times load keeps its time and frame', async () => {
  const { controller, getState } = await openClip(
    'web',
    createVariableClip({ hasFrameTimes: false }),
  );
  controller.showPosition({ positionMs: 10_200, frame: 20 });
  controller.transfer.setClip(createVariableClip());
  expect(getState()).toMatchObject({ positionMs: 10_200, frame: 20 });
});

test.each([
  ['shorter', SHORT_CLIP],
  ['still processing', PROCESSING_CLIP],
])(
  'returning from a version that is %s restores the position',
  async (_name, otherClip) => {
    const { controller, player, getState } = await openClip('web', MINUTE_CLIP);
    controller.skipTime(30_000);
    controller.transfer.setClip(otherClip);
    controller.transfer.setClip(MINUTE_CLIP);
    await advanceTime();
    expect([getState().positionMs, player.shownFrame]).toEqual([30_000, 719]);
  },
);

test('a move in the shorter version is kept on returning', async () => {
  const { controller, getState } = await openClip('web', MINUTE_CLIP);
  controller.skipTime(30_000);
  controller.transfer.setClip(SHORT_CLIP);
  await controller.stepFrames(-1);
  controller.transfer.setClip(MINUTE_CLIP);
  expect(getState().frame).toBe(238);
});

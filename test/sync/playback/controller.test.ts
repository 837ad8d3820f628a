import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { SCRUB_DEBOUNCE_MS } from '../../../src/features/playback/engine/playbackController';
import { SEEK_TIMEOUT_MS } from '../../../src/features/playback/engine/playerDriver';
import { Rewinder } from '../../../src/features/playback/engine/rewinder';
import { STALL_INTERVAL_MS } from '../../../src/features/playback/engine/stallMonitor';
import {
  advanceTime,
  attachPlayer,
  createConstantClip,
  openClip,
  PLATFORMS,
} from './simulatedPlayer';

const MINUTE_CLIP = createConstantClip(24_000, 1001, 1440);
const SOUND = { durationMs: 60_000, timeline: null };

function createVariableClip() {
  const frameTimesMs = range(3000).map(
    frame => frame * 33.367 + (frame % 3) * 11.1,
  );
  const clip = createConstantClip(30_000, 1001, frameTimesMs.length);
  return { ...clip, timeline: { ...clip.timeline, frameTimesMs } };
}

const EXACTNESS_CLIPS = {
  '3 h at 23.976': createConstantClip(24_000, 1001, 259_000),
  '3 h at 25': createConstantClip(25, 1, 270_000),
  '3 h at 29.97': createConstantClip(30_000, 1001, 323_700),
  '3 h at 59.94': createConstantClip(60_000, 1001, 647_400),
  'a late first frame': createConstantClip(25, 1, 3000, 523.22),
  'a variable rate': createVariableClip(),
};

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  test.each(Object.entries(EXACTNESS_CLIPS))(
    'shows the requested frame throughout %s',
    async (_name, clip) => {
      const { controller, player } = await openClip(platform, clip);
      const { frameCount } = clip.timeline;
      const expectedFrames = [
        ...range(0, frameCount, Math.ceil(frameCount / 250)),
        frameCount - 1,
      ];
      const shownFrames = expectedFrames.map(frame => {
        controller.showPosition({ positionMs: 0, frame });
        vi.advanceTimersByTime(player.seekDurationMs);
        return player.shownFrame;
      });
      expect(shownFrames).toEqual(expectedFrames);
    },
  );

  test('reports the frame on screen after a pause, not that of the last progress event', async () => {
    const { controller, player, getState } = await openClip(
      platform,
      MINUTE_CLIP,
    );
    controller.play();
    await advanceTime(1000);
    const progressFrame = getState().frame;
    const { frame } = await controller.pauseAtExactFrame();
    await advanceTime();
    expect(frame).toBeGreaterThan(progressFrame);
    expect(player.shownFrame).toBe(frame);
  });

  test('pauses on a known frame when the player never reports its position', async () => {
    const { controller, player } = await openClip(platform, MINUTE_CLIP);
    player.answersPositionReads = false;
    controller.play();
    await advanceTime(1000);
    const pause = controller.pauseAtExactFrame();
    await advanceTime(1000);
    expect(player.shownFrame).toBe((await pause).frame);
  });

  test('keeps one seek in flight, and drops all but the newest of the rest', async () => {
    const { controller, player } = await openClip(platform, MINUTE_CLIP);
    await Promise.all(range(20).map(() => controller.stepFrames(1)));
    await advanceTime();
    expect(player.shownFrame).toBe(20);
    expect(player.seekTargetsMs).toHaveLength(2);
    expect(player.maxConcurrentSeekCount).toBe(1);
  });

  test('sends the next seek after a timeout when one goes unreported', async () => {
    const { controller, player } = await openClip(platform, MINUTE_CLIP);
    player.reportsSeeks = false;
    await controller.stepFrames(1);
    await controller.stepFrames(1);
    await advanceTime(SEEK_TIMEOUT_MS + player.seekDurationMs);
    expect(player.shownFrame).toBe(2);
  });

  test('does not wait on a seek to the frame that is already shown', async () => {
    const { controller, player } = await openClip(platform, MINUTE_CLIP);
    await controller.stepFrames(-1);
    await controller.stepFrames(1);
    await advanceTime(player.seekDurationMs);
    expect(player.shownFrame).toBe(1);
  });

  test('a skip from 0:30 reads 0:40 at a fractional rate, and stays paused', async () => {
    const { controller, player, getState } = await openClip(
      platform,
      MINUTE_CLIP,
    );
    controller.showPosition({ positionMs: 30_000, frame: null });
    await advanceTime();
    controller.skipTime(10_000);
    await advanceTime();
    expect(getState()).toMatchObject({ positionMs: 40_000, isPlaying: false });
    expect(player.shownFrame).toBe(959);
  });

  test('a skip stops at either end', async () => {
    const { controller } = await openClip(platform, MINUTE_CLIP);
    controller.showPosition({ positionMs: 4000, frame: null });
    expect(controller.skipTime(-10_000)).toBe(-4000);
    expect(controller.skipTime(100_000)).toBe(MINUTE_CLIP.durationMs);
  });

  test('the position does not jump back while a seek is in flight', async () => {
    const { controller, player, getState } = await openClip(
      platform,
      MINUTE_CLIP,
    );
    controller.play();
    player.seekDurationMs = 400;
    controller.skipTime(10_000);
    await advanceTime(300);
    expect(getState().positionMs).toBe(10_000);
  });

  test('a new source stays covered until it shows the same frame, still paused', async () => {
    const { controller, detachPlayer, getState } = await openClip(
      platform,
      MINUTE_CLIP,
    );
    controller.showPosition({ positionMs: 0, frame: 777 });
    await advanceTime();
    detachPlayer();
    const { player } = attachPlayer(controller, platform, '1080p.mp4');
    while (!getState().isSourceReady) {
      await advanceTime(1);
    }
    expect(player).toMatchObject({ shownFrame: 777, speed: null });
  });

  test('a new source carries on playing at the same speed', async () => {
    const { controller, detachPlayer } = await openClip(platform, MINUTE_CLIP);
    controller.applySettings({ speed: 1.5, isLooping: false });
    controller.play();
    await advanceTime(4000);
    detachPlayer();
    const { player } = attachPlayer(controller, platform, '360p.mp4');
    await advanceTime();
    expect(player.speed).toBe(1.5);
    expect(player.clockMs).toBeGreaterThan(6000);
  });

  test('a change of speed does not reach a paused player', async () => {
    const { controller, player } = await openClip(platform, MINUTE_CLIP);
    controller.applySettings({ speed: 2, isLooping: false });
    expect(player.speed).toBeNull();
  });

  test('a moving scrub does not seek until its release, and then playback resumes', async () => {
    const { controller, player } = await openClip(platform, MINUTE_CLIP);
    controller.play();
    for (const timeMs of range(1000, 30_000, 1000)) {
      controller.updateScrub(timeMs, 0);
      await advanceTime(16);
    }
    expect(player).toMatchObject({ seekTargetsMs: [], speed: null });
    controller.finishScrub();
    expect(player.seekTargetsMs).toHaveLength(1);
    expect(player.speed).toBe(1);
  });

  test('a scrub shows the real frame once the finger is still', async () => {
    const { controller, player, getState } = await openClip(
      platform,
      MINUTE_CLIP,
    );
    controller.updateScrub(12_000, 0);
    await advanceTime(SCRUB_DEBOUNCE_MS + player.seekDurationMs);
    expect(player.shownFrame).toBe(getState().frame);
  });

  test.each([
    [0.9, 2],
    [0.5, 1],
    [0.1, 0],
  ])(
    'a scrub to %d of a three-frame clip shows frame %i',
    async (fraction, expectedFrame) => {
      const clip = createConstantClip(25, 1, 3);
      const { controller, player } = await openClip(platform, clip);
      controller.updateScrub(fraction * clip.durationMs, 0);
      await advanceTime(SCRUB_DEBOUNCE_MS + player.seekDurationMs);
      expect(player.shownFrame).toBe(expectedFrame);
    },
  );

  test('stops at the end, and then plays from the start', async () => {
    const { controller, getState } = await openClip(platform, MINUTE_CLIP);
    controller.skipTime(59_000);
    controller.play();
    await advanceTime(2000);
    expect(getState()).toMatchObject({ isPlaying: false, frame: 1439 });
    controller.play();
    expect(getState()).toMatchObject({ isPlaying: true, frame: 0 });
  });

  test.each([
    ['running to the end', { skipMs: 59_000, isLooping: false }, 1],
    ['a loop', { skipMs: 59_000, isLooping: true }, 0],
    ['a skip to the end', { skipMs: 61_000, isLooping: false }, 0],
  ])(
    'counts completions after %s',
    async (_name, { skipMs, isLooping }, expectedCount) => {
      const { controller, getState } = await openClip(platform, MINUTE_CLIP);
      controller.applySettings({ speed: 1, isLooping });
      controller.play();
      controller.skipTime(skipMs);
      await advanceTime(2000);
      expect(getState().completionCount).toBe(expectedCount);
    },
  );

  test('loops', async () => {
    const { controller, player } = await openClip(platform, MINUTE_CLIP);
    controller.applySettings({ speed: 1, isLooping: true });
    controller.skipTime(59_000);
    controller.play();
    await advanceTime(2000);
    expect(player.speed).toBe(1);
    expect(player.clockMs).toBeLessThan(1500);
  });

  test('repeats a range without showing a position outside it', async () => {
    const { controller, getState } = await openClip(platform, MINUTE_CLIP);
    controller.playRange({ startMs: 5000, endMs: 6000 });
    const frames = new Set<number>();
    controller.store.subscribe(({ frame }) => frames.add(frame));
    await advanceTime(3500);
    expect(Math.min(...frames)).toBe(119);
    expect(Math.max(...frames)).toBeLessThanOrEqual(143);
    expect(getState().isPlaying).toBe(true);
  });

  test('a sound is ready without a picture, and seeks by time', async () => {
    const { controller, player, getState } = await openClip(platform, SOUND);
    controller.showPosition({ positionMs: 12_345, frame: null });
    await advanceTime();
    expect(getState()).toMatchObject({ isSourceReady: true, frame: null });
    expect(player.clockMs).toBe(12_345);
  });

  test('seeks during playback are not stalls', async () => {
    const { controller, getState } = await openClip(platform, MINUTE_CLIP);
    controller.play();
    for (let skipCount = 0; skipCount < 5; skipCount += 1) {
      controller.skipTime(5000);
      await advanceTime();
    }
    expect(getState().stalledKeys).toEqual([]);
  });
});

test('marks a source as stalled after three stalls', async () => {
  const { controller, player, getState } = await openClip('ios', MINUTE_CLIP);
  controller.play();
  const stalledCounts = range(3).map(() => {
    player.emitEvent({ type: 'buffering', isBuffering: true });
    player.emitEvent({ type: 'buffering', isBuffering: false });
    return getState().stalledKeys.length;
  });
  expect(stalledCounts).toEqual([0, 0, 1]);
});

test('marks a source as stalled during one long stall', async () => {
  const { controller, player, getState } = await openClip('ios', MINUTE_CLIP);
  controller.play();
  player.emitEvent({ type: 'buffering', isBuffering: true });
  await advanceTime(2 * STALL_INTERVAL_MS);
  expect(getState().stalledKeys).toEqual(['720p.mp4']);
});

test('pauses when the system takes the audio focus', async () => {
  const { controller, player, getState } = await openClip('android', SOUND);
  controller.play();
  player.emitEvent({ type: 'systemRequest', shouldPlay: false });
  expect(getState().isPlaying).toBe(false);
});

test('the late report of an interrupted seek does not release the next one', async () => {
  const { controller, player } = await openClip('ios', MINUTE_CLIP);
  await controller.stepFrames(100);
  await controller.stepFrames(100);
  player.emitEvent({ type: 'seeked', targetMs: 50_000 });
  expect(player.seekTargetsMs).toHaveLength(1);
});

test('seeks that outlast their timeout still end on the last requested frame', async () => {
  const { controller, player, getState } = await openClip('ios', MINUTE_CLIP);
  player.seekDurationMs = 4 * SEEK_TIMEOUT_MS;
  await controller.stepFrames(100);
  await controller.stepFrames(100);
  await advanceTime(20 * SEEK_TIMEOUT_MS);
  expect([getState().frame, player.shownFrame]).toEqual([200, 200]);
  expect(player.seekTargetsMs).toHaveLength(2);
});

test('rewinding doubles its speed when asked again', async () => {
  const { controller, getState } = await openClip('web', MINUTE_CLIP);
  const rewinder = new Rewinder(controller);
  controller.skipTime(10_000);
  await rewinder.accelerate();
  await advanceTime(1000);
  await rewinder.accelerate();
  await advanceTime(1000);
  expect(getState().positionMs).toBe(7000);
});

test('rewinding ends when something else moves the playhead', async () => {
  const { controller, getState } = await openClip('web', MINUTE_CLIP);
  controller.skipTime(10_000);
  await new Rewinder(controller).accelerate();
  controller.showPosition({ positionMs: 20_000, frame: null });
  await advanceTime(1000);
  expect(getState().positionMs).toBe(20_000);
});

describe('where playback needs a user gesture', () => {
  test('Play requests permission at once, while the source still loads', async () => {
    const { controller, detachPlayer } = await openClip('web', MINUTE_CLIP);
    detachPlayer();
    const { player } = attachPlayer(controller, 'web');
    player.requestPlayPermission = vi.fn();
    controller.play();
    expect(player.speed).toBeNull();
    expect(player.requestPlayPermission).toHaveBeenCalledOnce();
  });

  test('after a refusal, one press of Play starts the player at once', async () => {
    const { controller, player } = await openClip('web', MINUTE_CLIP);
    controller.play();
    player.speed = null;
    player.emitEvent({ type: 'playRefused' });
    await advanceTime();
    controller.togglePlayback();
    expect(player.speed).toBe(1);
  });
});

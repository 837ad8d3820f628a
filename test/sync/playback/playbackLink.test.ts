import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { playChanges } from '../../../src/features/changes/playChanges';
import { SPEEDS } from '../../../src/features/playback/engine/playbackState';
import { openLinkedPlayers, RECUT } from './linkedPlayers';
import { advanceTime, createConstantClip, PLATFORMS } from './simulatedPlayer';

/** From 24 to 30 fps, with the third second cut out. */
const CONVERSION = {
  olderClip: createConstantClip(24, 1, 144),
  newerClip: createConstantClip(30, 1, 150),
  olderFrames: range(150).map(
    frame => Math.floor(frame * 0.8) + (frame < 60 ? 0 : 24),
  ),
  basis: {
    matches: [
      { fromFrame: 0, toFrame: 0, frameCount: 60, fromStep: 0.8 },
      { fromFrame: 72, toFrame: 60, frameCount: 90, fromStep: 0.8 },
    ],
    changes: [{ kind: 'removed', fromFrame: 48, frameCount: 24 }],
  },
};

/** The same frames, played at 25 fps instead of 24, without the last two seconds. */
const SPEED_UP = {
  olderClip: createConstantClip(24, 1, 198),
  newerClip: createConstantClip(25, 1, 150),
  olderFrames: range(150),
  basis: {
    matches: [{ fromFrame: 0, toFrame: 0, frameCount: 150 }],
    changes: [{ kind: 'removed', fromFrame: 150, frameCount: 48 }],
  },
};

/** A screen recording that holds frame 25 for two seconds, and its export at 25 fps. */
const VARIABLE_RATE = {
  olderClip: {
    durationMs: 6000,
    timeline: {
      ...createConstantClip(25, 1, 101).timeline,
      frameTimesKey: 'frames.json',
      frameTimesMs: range(101).map(
        frame => 40 * (frame > 25 ? frame + 49 : frame),
      ),
    },
  },
  newerClip: createConstantClip(25, 1, 150),
  olderFrames: [...range(25), ...Array(50).fill(25), ...range(26, 101)],
  basis: {
    matches: [
      { fromFrame: 0, toFrame: 0, frameCount: 26 },
      {
        fromFrame: 25,
        toFrame: 26,
        frameCount: 49,
        fromStep: 0,
        fromPhase: 0.5,
      },
      { fromFrame: 26, toFrame: 75, frameCount: 75 },
    ],
    changes: [],
  },
};

const UNMATCHED = {
  olderClip: createConstantClip(25, 1, 250, 80),
  newerClip: createConstantClip(25, 1, 300),
  olderFrames: [...range(250), ...Array(50).fill(null)],
  basis: { offsetMs: 0 },
};

const SOUND = {
  olderClip: { durationMs: 6000, timeline: null },
  newerClip: { durationMs: 4000, timeline: null },
  basis: {
    matches: [
      { fromFrame: 0, toFrame: 0, frameCount: 100 },
      { fromFrame: 300, toFrame: 100, frameCount: 300 },
    ],
    changes: [{ kind: 'removed', fromFrame: 100, frameCount: 200 }],
  },
};

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(Object.entries({ RECUT, CONVERSION, SPEED_UP, VARIABLE_RATE }))(
    '%s',
    (_name, pair) => {
      test('paused, both show their exact frame', async () => {
        const { newer, getShownFrames } = await openLinkedPlayers(
          platform,
          pair,
        );
        for (const frame of [0, 49, 75, 124, 125, 149]) {
          await newer.showFrame(frame);
          expect(getShownFrames()).toEqual([pair.olderFrames[frame], frame]);
        }
      });

      test.each(SPEEDS)(
        'at %s× both stay within two frames to the end',
        async speed => {
          const players = await openLinkedPlayers(platform, pair);
          players.setPlayback({ speed });
          players.newer.controller.play();
          expect(await players.measureMaxDistance()).toBeLessThanOrEqual(2);
          await advanceTime(500);
          expect(players.getShownFrames()).toEqual([
            pair.olderFrames.at(-1),
            pair.olderFrames.length - 1,
          ]);
        },
      );
    },
  );

  test('playback that starts within a held frame runs to the end', async () => {
    const { newer, getShownFrames, measureMaxDistance } =
      await openLinkedPlayers(platform, VARIABLE_RATE);
    await newer.showFrame(65);
    newer.controller.play();
    expect(await measureMaxDistance(5000)).toBeLessThanOrEqual(2);
    await advanceTime(500);
    expect(getShownFrames()).toEqual([100, 149]);
  });

  test('a pause during playback leaves both on matching frames', async () => {
    const { newer, getShownFrames } = await openLinkedPlayers(platform);
    newer.controller.play();
    await advanceTime(4321);
    const { frame } = await newer.controller.pauseAtExactFrame();
    await advanceTime(500);
    expect(frame).toBeGreaterThan(75);
    expect(getShownFrames()).toEqual([RECUT.olderFrames[frame], frame]);
  });

  test.each(SPEEDS)(
    'at %s× a clock that is 2% slow is corrected without a seek',
    async speed => {
      const players = await openLinkedPlayers(platform, UNMATCHED);
      const { older, newer } = players;
      older.player.clockRate = 0.98;
      older.player.seekTargetsMs.length = 0;
      players.setPlayback({ speed });
      newer.controller.play();
      expect(
        await players.measureMaxDistance(7000 / speed),
      ).toBeLessThanOrEqual(2);
      expect(older.player.seekTargetsMs).toEqual([]);
    },
  );

  test.each(['older', 'newer'])(
    'while the %s version buffers, the other waits',
    async name => {
      const players = await openLinkedPlayers(platform, UNMATCHED);
      players.newer.controller.play();
      setTimeout(() => players[name].player.setStalled(true), 500);
      setTimeout(() => players[name].player.setStalled(false), 1500);
      expect(await players.measureMaxDistance(3000)).toBeLessThanOrEqual(2);
      expect(players.newer.player.shownFrame).toBeGreaterThan(40);
    },
  );

  test('cut-out footage plays alone, and then both carry on', async () => {
    const { older, newer, getMissingSide, getShownFrames, measureMaxDistance } =
      await openLinkedPlayers(platform);
    await older.showFrame(0);
    newer.controller.play();
    await advanceTime(1070);
    expect([getMissingSide(), getShownFrames()]).toEqual(['to', [25, 0]]);
    await advanceTime(1500);
    expect(getMissingSide()).toBeNull();
    expect(await measureMaxDistance(1000)).toBeLessThanOrEqual(2);
  });

  test('a pause in cut-out footage stays there', async () => {
    const { older, newer, getMissingSide } = await openLinkedPlayers(platform);
    await older.showFrame(0);
    newer.controller.play();
    await advanceTime(1000);
    await newer.controller.pause();
    await advanceTime(500);
    expect([getMissingSide(), older.player.speed]).toEqual(['to', null]);
    expect(older.player.shownFrame).toBeGreaterThan(20);
  });

  test('two sounds follow the match across a cut', async () => {
    const { older, newer } = await openLinkedPlayers(platform, SOUND);
    newer.controller.play();
    await advanceTime(3000);
    expect(
      Math.abs(older.player.clockMs - newer.player.clockMs - 2000),
    ).toBeLessThan(20);
  });
});

test('a late start is caught up', async () => {
  const { older, newer, measureMaxDistance } = await openLinkedPlayers(
    'android',
    UNMATCHED,
  );
  older.player.startDelayMs = 200;
  newer.controller.play();
  await advanceTime(1500);
  expect(await measureMaxDistance(2000)).toBeLessThanOrEqual(2);
});

test.each([
  ['from', 'older'],
  ['to', 'newer'],
])(
  'the audible version (%s) keeps its speed during a correction',
  async (audibleSide, name) => {
    const players = await openLinkedPlayers('ios', UNMATCHED);
    players.updateSettings({ audibleSide });
    players.older.player.clockRate = 0.98;
    players.newer.controller.play();
    expect(await players.measureMaxDistance(8000)).toBeLessThanOrEqual(2);
    expect([...players[name].player.requestedSpeeds]).toEqual([1]);
  },
);

test('Play starts both players within the call, as Safari requires', async () => {
  const { older, newer } = await openLinkedPlayers('web');
  newer.controller.play();
  expect([older.player.speed, newer.player.speed]).toEqual([1, 1]);
});

test('a new shot marks the older version as missing', async () => {
  const { newer, getMissingSide } = await openLinkedPlayers('web');
  await newer.showFrame(50);
  expect(getMissingSide()).toBe('from');
});

test('playback enters a new shot without stopping', async () => {
  const { newer, getMissingSide } = await openLinkedPlayers('web');
  newer.controller.play();
  await advanceTime(2500);
  expect([getMissingSide(), newer.player.pauseCount]).toEqual(['from', 0]);
});

test('a trimmed ending plays, although the newer version has nothing after it', async () => {
  const { older, newer, getMissingSide } = await openLinkedPlayers(
    'ios',
    SPEED_UP,
  );
  await older.showFrame(150);
  newer.controller.play();
  await advanceTime(1500);
  expect([getMissingSide(), older.player.shownFrame]).toEqual(['to', 185]);
  await advanceTime(2000);
  expect(newer.getState()).toMatchObject({ isPlaying: false, frame: 149 });
});

test('a change that starts where cut-out footage was can be stepped to', async () => {
  const { older, newer, getShownFrames } = await openLinkedPlayers('web');
  await older.showFrame(0);
  await newer.showFrame(0);
  expect(getShownFrames()).toEqual([50, 0]);
});

test('flipping in a new shot and back keeps the frame', async () => {
  const { newer, updateSettings, getMissingSide } =
    await openLinkedPlayers('web');
  await newer.showFrame(60);
  updateSettings({ transportSide: 'from' });
  expect(getMissingSide()).toBe('from');
  updateSettings({ transportSide: 'to' });
  expect(newer.getState().frame).toBe(60);
});

test('flipping during playback stops neither player', async () => {
  const { older, newer, updateSettings } = await openLinkedPlayers('android');
  newer.controller.play();
  await advanceTime(500);
  updateSettings({ transportSide: 'from', audibleSide: 'from' });
  await advanceTime(500);
  expect([older.player.pauseCount, newer.player.pauseCount]).toEqual([0, 0]);
});

test("flipped to the older version, playback keeps that version's order", async () => {
  const { older, updateSettings, getShownFrames } =
    await openLinkedPlayers('ios');
  updateSettings({ transportSide: 'from' });
  await older.showFrame(90);
  older.controller.play();
  await advanceTime(1500);
  const { frame } = await older.controller.pauseAtExactFrame();
  await advanceTime(500);
  expect(getShownFrames()).toEqual([frame, frame + 72]);
});

test('an updated record with the same timing stops neither player', async () => {
  const { older, newer } = await openLinkedPlayers('web');
  newer.controller.play();
  await advanceTime(500);
  newer.controller.transfer.setClip({ ...RECUT.newerClip });
  expect([older.player.pauseCount, newer.player.pauseCount]).toEqual([0, 0]);
});

test('with Loop on, both start over together', async () => {
  const players = await openLinkedPlayers('android', CONVERSION);
  players.setPlayback({ isLooping: true });
  players.older.player.startDelayMs = 0;
  await players.newer.showFrame(140);
  players.newer.controller.play();
  await advanceTime(1200);
  expect(await players.measureMaxDistance(1000)).toBeLessThanOrEqual(2);
  expect(players.newer.getState().isPlaying).toBe(true);
  expect(players.newer.player.shownFrame).toBeLessThan(60);
});

test('a coarse scrub seeks the follower once', async () => {
  const { older, newer, getShownFrames } = await openLinkedPlayers('ios');
  older.player.seekTargetsMs.length = 0;
  for (const timeMs of range(100, 4001, 100)) {
    newer.controller.updateScrub(timeMs, 0);
    await advanceTime(16);
  }
  newer.controller.finishScrub();
  await advanceTime(500);
  expect([older.player.seekTargetsMs.length, getShownFrames()]).toEqual([
    1,
    [175, 100],
  ]);
});

test('a change of resolution keeps both together', async () => {
  const { older, newer, measureMaxDistance } = await openLinkedPlayers(
    'ios',
    UNMATCHED,
  );
  newer.controller.play();
  await advanceTime(1000);
  older.unloadSource();
  older.loadSource('1080p.mp4');
  Object.assign(older.player, { seekDurationMs: 400, startDelayMs: 60 });
  await advanceTime(450);
  expect(await measureMaxDistance(1000)).toBeLessThanOrEqual(2);
});

test('a version that cannot load does not hold the other', async () => {
  const { older, newer } = await openLinkedPlayers('android');
  older.unloadSource();
  newer.controller.play();
  await advanceTime(11_000);
  expect(newer.player.shownFrame).toBe(221);
});

test('a pause by the system on either player pauses both', async () => {
  const { older, newer } = await openLinkedPlayers('web');
  newer.controller.play();
  await advanceTime(500);
  older.player.emitEvent({ type: 'systemRequest', shouldPlay: false });
  await advanceTime(500);
  expect([newer.getState().isPlaying, newer.player.speed]).toEqual([
    false,
    null,
  ]);
});

test('the match takes over from equal times when it arrives', async () => {
  const { newer, updateSettings, getShownFrames } = await openLinkedPlayers(
    'ios',
    { ...RECUT, basis: { offsetMs: 0 } },
  );
  await newer.showFrame(10);
  expect(getShownFrames()).toEqual([10, 10]);
  updateSettings({ basis: RECUT.basis });
  await advanceTime(500);
  expect(getShownFrames()).toEqual([60, 10]);
});

test('a manual offset counts from the first frame of each version', async () => {
  const { newer, updateSettings, getShownFrames } = await openLinkedPlayers(
    'android',
    UNMATCHED,
  );
  await newer.showFrame(10);
  updateSettings({ basis: { offsetMs: 120 } });
  await advanceTime(500);
  expect(getShownFrames()).toEqual([13, 10]);
});

test('with a negative offset, the older version joins late and leaves early', async () => {
  const gap = Array(25).fill(null);
  const { newer, measureMaxDistance } = await openLinkedPlayers('ios', {
    ...UNMATCHED,
    olderFrames: [...gap, ...range(250), ...gap],
    basis: { offsetMs: -1000 },
  });
  newer.controller.play();
  expect(await measureMaxDistance()).toBeLessThanOrEqual(2);
  expect(newer.getState().frame).toBe(299);
});

test("ending the link during a cut leaves only the transport's version playing", async () => {
  const { link, older, newer } = await openLinkedPlayers('ios');
  newer.controller.play();
  newer.controller.skipTime(4000);
  link.dispose();
  await advanceTime(500);
  expect([older.player.speed, newer.player.speed]).toEqual([null, 1]);
});

test('"Play changes" skips both from a change that ends at a cut', async () => {
  const { older, newer, getShownFrames } = await openLinkedPlayers('web');
  const changes = [
    { startMs: 2000, endMs: 3000 },
    { startMs: 5880, endMs: 6880 },
  ];
  playChanges(newer.controller, changes, () => {});
  await advanceTime(8000);
  expect([older.player.speed, getShownFrames()]).toEqual([null, [249, 171]]);
});

test('"Play changes" requests permission for both players before their seeks end', async () => {
  const { older, newer } = await openLinkedPlayers('web');
  older.player.requestPlayPermission = vi.fn();
  newer.player.requestPlayPermission = vi.fn();
  playChanges(newer.controller, [{ startMs: 2000, endMs: 3000 }], vi.fn());
  expect(older.player.requestPlayPermission).toHaveBeenCalled();
  expect(newer.player.requestPlayPermission).toHaveBeenCalled();
});

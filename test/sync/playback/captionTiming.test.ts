import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { alignCues } from '../../../src/features/captions/alignCues';
import {
  createCueClock,
  isCueActive,
} from '../../../src/features/captions/cueClock';
import { PlaybackController } from '../../../src/features/playback/engine/playbackController';

const HOUR_MS = 3_600_000;
const DURATION_MS = 10_010;
const FRAME_MS = 1001 / 24;
const TIMING = {
  rateNumerator: 24_000,
  rateDenominator: 1001,
  frameCount: 240,
  firstFrameMs: 0,
  frameTimesKey: null,
  startTimecode: null,
  dropFrame: false,
};

const createCue = (startMs: number, endMs: number, text = 'Cue') => ({
  startMs,
  endMs,
  text,
});

function createPlayer(rawCues) {
  const controller = new PlaybackController('middle', {
    durationMs: DURATION_MS,
    timeline: { ...TIMING, frameTimesMs: null },
  });
  const cues = alignCues(rawCues, TIMING, DURATION_MS);
  const clock = createCueClock(controller, cues);
  onTestFinished(clock.subscribe(() => {}));
  return {
    controller,
    reportPosition: positionMs =>
      controller.handleEvent({ type: 'progress', positionMs, bufferedMs: 0 }),
    listTexts: () =>
      cues
        .filter(cue => isCueActive(cue, clock.getBoundaryMs()))
        .map(cue => cue.text),
  };
}

test.each(['floor', 'round', 'ceil'])(
  'one-frame cues whose times are rounded by %s show on their frames',
  rounding => {
    const toMs = (frame: number) => Math[rounding]((frame * 1001) / 24);
    const frames = range(TIMING.frameCount);
    const { controller, listTexts } = createPlayer(
      frames.map(frame =>
        createCue(toMs(frame), toMs(frame + 1), String(frame)),
      ),
    );
    const texts = frames.map(frame => {
      controller.showPosition({ positionMs: 0, frame });
      return listTexts().join();
    });
    expect(texts).toEqual(frames.map(String));
  },
);

test('a cue between two frames shows for one', () => {
  const [{ time, endTime }] = alignCues(
    [createCue(FRAME_MS + 5, FRAME_MS + 10)],
    TIMING,
    DURATION_MS,
  );
  expect([time.frame, endTime.frame]).toEqual([2, 2]);
});

test('overlapping cues show together', () => {
  const { controller, listTexts } = createPlayer([
    createCue(0, 5000, 'Long'),
    createCue(1000, 2000, 'Short'),
  ]);
  controller.skipTime(1500);
  expect(listTexts()).toEqual(['Long', 'Short']);
});

test.each([
  ['01:00:00:00', HOUR_MS + 1000],
  ['09:59:58:12', 10 * HOUR_MS - 500],
  ['01:00:00:00', 1000],
  ['00:00:00:12', 1000],
])(
  'with the start timecode %s, a cue at %i ms is on frame 24',
  (startTimecode, startMs) => {
    const [{ time }] = alignCues(
      [createCue(startMs, startMs + 500)],
      { ...TIMING, startTimecode },
      DURATION_MS,
    );
    expect(time.frame).toBe(24);
  },
);

test('cues from zero stay in a film that is longer than its start timecode', () => {
  const timing = {
    ...TIMING,
    startTimecode: '01:00:00:00',
    frameCount: 172_627,
  };
  const cues = [createCue(1000, 2000), createCue(HOUR_MS, HOUR_MS + 1000)];
  expect(alignCues(cues, timing, 2 * HOUR_MS)).toHaveLength(2);
});

test('cues on a variable-rate clip keep their times', () => {
  const cue = createCue(1010, 1990);
  expect(
    alignCues([cue], { ...TIMING, frameTimesKey: 'key' }, DURATION_MS),
  ).toMatchObject([cue]);
});

describe('between two progress events', () => {
  function playUpToCue() {
    vi.useFakeTimers();
    onTestFinished(() => {
      vi.useRealTimers();
    });
    const player = createPlayer([createCue(1001, 2002)]);
    player.controller.play();
    player.reportPosition(980);
    vi.advanceTimersByTime(25);
    return player;
  }

  test('a cue starts on time', () => {
    expect(playUpToCue().listTexts()).toEqual(['Cue']);
  });

  test('a late event does not hide the cue again', () => {
    const { reportPosition, listTexts } = playUpToCue();
    reportPosition(995);
    expect(listTexts()).toEqual(['Cue']);
  });

  test('a seek back hides the cue', () => {
    const { controller, listTexts } = playUpToCue();
    controller.skipTime(-500);
    expect(listTexts()).toEqual([]);
  });
});

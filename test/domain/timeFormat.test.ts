import { expect, test } from 'vitest';
import { buildNoteTimeline, locateNote } from '../../domain/noteTimeline';
import {
  formatClock,
  formatClockDuration,
  formatPositionSmpte,
  formatSmpte,
} from '../../domain/timeFormat';

test.each([
  [12_999, '00:12'],
  [3_723_000, '1:02:03'],
])('%d ms reads %s', (timeMs, expected) => {
  expect(formatClock(timeMs)).toBe(expected);
});

test.each([
  [
    "the file's start timecode",
    24_000,
    1001,
    '01:00:00:00',
    662,
    '01:00:27:14',
  ],
  [
    'non-drop counting after an hour',
    24_000,
    1001,
    null,
    86_400,
    '01:00:00:00',
  ],
  [
    'the dropped numbers of a minute',
    30_000,
    1001,
    '00:00:00;00',
    1800,
    '00:01:00;02',
  ],
  [
    'the tenth minute, which drops none',
    30_000,
    1001,
    '00:00:00;00',
    17_982,
    '00:10:00;00',
  ],
  [
    'four dropped numbers at 59.94',
    60_000,
    1001,
    '00:00:00;00',
    3600,
    '00:01:00;04',
  ],
  ['119.88 drop-frame', 120_000, 1001, '01:00:59;110', 15, '01:01:00;013'],
  [
    'a tenth minute at 119.88',
    120_000,
    1001,
    '00:09:59;119',
    1,
    '00:10:00;000',
  ],
  ['midnight', 25, 1, '23:59:59:24', 1, '00:00:00:00'],
  ['a low rate', 5, 1, null, 9, '00:00:01:04'],
])(
  'timecode handles %s',
  (_name, rateNumerator, rateDenominator, startTimecode, frame, expected) => {
    const dropFrame = startTimecode?.includes(';') ?? false;
    expect(
      formatSmpte(
        { rateNumerator, rateDenominator, startTimecode, dropFrame },
        frame,
      ),
    ).toBe(expected);
  },
);

test('a clip under a second is 00:01 long', () => {
  expect(formatClockDuration(480)).toBe('00:01');
});

test.each([
  [30, 3250, 43, '00:00:03:07'],
  [30, 4000, 49, '00:00:03:29'],
  [25, 3900, 48, '00:00:03:22'],
  [20, 3395, 33, '00:00:03:07'],
  [43, 3900, 48, '00:00:03:38'],
])(
  'at a variable rate of about %d, %d ms reads the same on the clock and in an export',
  (rateNumerator, positionMs, frame, expected) => {
    const frameTiming = {
      rateNumerator,
      rateDenominator: 1,
      frameCount: 50,
      firstFrameMs: 0,
      frameTimesKey: 'frames.json',
      startTimecode: null,
      dropFrame: false,
    };
    const timeline = buildNoteTimeline({ frameTiming, durationMs: 4000 });
    const { firstFrame } = locateNote(timeline, {
      timecodeMs: positionMs,
      frame,
      endTimecodeMs: null,
    });
    expect(formatSmpte(timeline, firstFrame)).toBe(expected);
    expect(formatPositionSmpte(frameTiming, 4000, { positionMs, frame })).toBe(
      expected,
    );
  },
);

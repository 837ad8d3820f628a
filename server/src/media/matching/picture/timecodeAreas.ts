/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { range } from 'es-toolkit';
import { listClusterBounds } from './clusters';
import type { FrameReader, Rectangle } from './planes';

// A timecode's last digit changes abruptly on every frame, and repeats each second. A frame
// counter's repeats every ten frames. Footage does neither throughout a clip.

const COUNTER_PERIOD = 10;
const MAX_SAMPLE_COUNT = 70;
const MIN_FLICKER_LEVEL = 16;
const MAX_REPEAT_ERROR = 0.3;
// Digits without a box repeat only while the picture behind them is dark and steady.
const MIN_REPEATING_SHARE = 0.2;
const MIN_REPEAT_COUNT = 8;
const MIN_DIGIT_HEIGHT = 2;
const MAX_DIGIT_SHARE_OF_HEIGHT = 0.16;

// In digit heights. The text is eleven characters, in a box.
const MAX_DIGITS_WIDTH = 4;
const TEXT_WIDTH = 9.5;
const BOX_PADDING = 0.6;

/** The second difference of luma over time, which smooth motion keeps small. */
function measureFlicker(reader: FrameReader, firstFrame: number): Int16Array {
  const flicker = new Int16Array(reader.size.width * reader.size.height);
  [1, -2, 1].forEach((weight, offset) => {
    const samples = reader.readFrame(firstFrame + offset);
    for (let index = 0; index < flicker.length; index += 1) {
      flicker[index]! += weight * samples[index]!;
    }
  });
  return flicker;
}

function listRepeatingPixels(reader: FrameReader, timebase: number): number[] {
  const usableCount =
    reader.frameCount - Math.max(timebase, COUNTER_PERIOD) - 2;
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, usableCount);
  const minRepeatCount = Math.max(
    MIN_REPEAT_COUNT,
    MIN_REPEATING_SHARE * sampleCount,
  );
  const repeatCounts = new Uint8Array(reader.size.width * reader.size.height);
  for (let sample = 0; sample < sampleCount; sample += 1) {
    // Irrational steps cover the clip evenly without falling in step with the digits.
    const frame = Math.floor(((sample * Math.SQRT2) % 1) * usableCount);
    const flicker = measureFlicker(reader, frame);
    const afterSecond = measureFlicker(reader, frame + timebase);
    const afterPeriod = measureFlicker(reader, frame + COUNTER_PERIOD);
    for (let index = 0; index < flicker.length; index += 1) {
      const level = flicker[index]!;
      if (Math.abs(level) < MIN_FLICKER_LEVEL) {
        continue;
      }
      const error = Math.min(
        Math.abs(afterSecond[index]! - level),
        Math.abs(afterPeriod[index]! - level),
      );
      if (error < MAX_REPEAT_ERROR * Math.abs(level)) {
        repeatCounts[index]! += 1;
      }
    }
  }
  return range(repeatCounts.length).filter(
    index => repeatCounts[index]! >= minRepeatCount,
  );
}

/** The areas of a clip that hold a burnt-in timecode or frame counter. */
export function findTimecodeAreas(
  reader: FrameReader,
  timebase: number,
): Rectangle[] {
  const { size } = reader;
  return listClusterBounds(listRepeatingPixels(reader, timebase), size.width, 2)
    .filter(
      ({ width, height }) =>
        height >= MIN_DIGIT_HEIGHT &&
        height <= MAX_DIGIT_SHARE_OF_HEIGHT * size.height &&
        width <= MAX_DIGITS_WIDTH * height,
    )
    .map(digits => {
      const padding = 1 + BOX_PADDING * digits.height;
      const textWidth = TEXT_WIDTH * digits.height;
      return {
        x: digits.x + digits.width - textWidth - padding,
        y: digits.y - padding,
        width: textWidth + 2 * padding,
        height: digits.height + 2 * padding,
      };
    });
}

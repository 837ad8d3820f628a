import {
  getFrameStartMs,
  type FrameTimeline,
} from '../../../../../domain/frames';
import type { CostModel, Run, Timelines } from '../alignment/alignment';
import { mapPair, type Pair } from '../pair';
import { alignVersions } from '../alignment/alignVersions';
import {
  createFrameIndex,
  hashFrames,
  type HashTables,
} from '../alignment/frameIndex';
import {
  BAND_COUNT,
  getLevel,
  LEVELS_PER_DECIBEL,
  SOUND_FRAME_MS,
  type Spectrogram,
} from './spectrogram';

const JUMP_COST = 10;
const SILENCE_LEVEL = 25 * LEVELS_PER_DECIBEL;
const MASKING_RANGE = 40 * LEVELS_PER_DECIBEL;
// How levels rise and fall identifies a moment whatever its gain or equalisation.
const SLOPE_FRAMES = 2;
const NOISE_SLOPE_ENERGY = BAND_COUNT * (1.5 * LEVELS_PER_DECIBEL) ** 2;
// The spectrum's shape tells apart steady sounds, which have no slopes.
const UNRELATED_SHAPE_VARIANCE = (10 * LEVELS_PER_DECIBEL) ** 2;
const HASHED_SLOPE_COUNT = 3;
const HASHED_SLOPE_FRAMES = 6;
// The analysis window blurs a cut over this many frames.
const MAX_BLURRED_FRAMES = 15;

/** Levels above silence, with those that louder bands mask raised to one floor, since codecs drop them. */
function maskLevels(spectrogram: Spectrogram): Spectrogram {
  const masked = new Uint8Array(spectrogram.length);
  for (let start = 0; start < masked.length; start += BAND_COUNT) {
    let floor = SILENCE_LEVEL;
    for (let index = start; index < start + BAND_COUNT; index += 1) {
      floor = Math.max(floor, (spectrogram[index] ?? 0) - MASKING_RANGE);
    }
    for (let index = start; index < start + BAND_COUNT; index += 1) {
      masked[index] = Math.max(floor, spectrogram[index] ?? 0) - SILENCE_LEVEL;
    }
  }
  return masked;
}

function getSlope(
  levels: Spectrogram,
  frame: number,
  band: number,
  reach: number,
): number {
  return (
    getLevel(levels, frame + reach, band) -
    getLevel(levels, frame - reach, band)
  );
}

function hashLevels(levels: Spectrogram, timeline: FrameTimeline): HashTables {
  return hashFrames(
    timeline.frameCount,
    HASHED_SLOPE_COUNT * BAND_COUNT,
    (frame, vector) => {
      const soundFrame = Math.round(
        getFrameStartMs(timeline, frame) / SOUND_FRAME_MS,
      );
      for (let index = 0; index < vector.length; index += 1) {
        const slopeFrame =
          soundFrame + Math.floor(index / BAND_COUNT) * HASHED_SLOPE_FRAMES;
        vector[index] = getSlope(
          levels,
          slopeFrame,
          index % BAND_COUNT,
          HASHED_SLOPE_FRAMES / 2,
        );
      }
    },
  );
}

/** The hashes of the sound under each frame of a video's `timeline`. */
export function hashSoundByFrame(
  spectrogram: Spectrogram,
  timeline: FrameTimeline,
): HashTables {
  return hashLevels(maskLevels(spectrogram), timeline);
}

function measureFrameCost(
  { from, to }: Pair<Spectrogram>,
  fromFrame: number,
  toFrame: number,
): number {
  let slopeError = 0;
  let slopeEnergy = NOISE_SLOPE_ENERGY;
  let sum = 0;
  let squares = 0;
  for (let band = 0; band < BAND_COUNT; band += 1) {
    const fromSlope = getSlope(from, fromFrame, band, SLOPE_FRAMES);
    const toSlope = getSlope(to, toFrame, band, SLOPE_FRAMES);
    slopeError += (fromSlope - toSlope) * (fromSlope - toSlope);
    slopeEnergy += fromSlope * fromSlope + toSlope * toSlope;
    const difference =
      getLevel(to, toFrame, band) - getLevel(from, fromFrame, band);
    sum += difference;
    squares += difference * difference;
  }
  const shapeVariance = squares / BAND_COUNT - (sum / BAND_COUNT) ** 2;
  return Math.min(
    1,
    slopeError / slopeEnergy + shapeVariance / UNRELATED_SHAPE_VARIANCE,
  );
}

/** Aligns two sounds on `timelines` of sound frames. */
export function alignSounds(
  timelines: Timelines,
  spectrograms: Pair<Spectrogram>,
): Run[] {
  const levels = mapPair(spectrograms, maskLevels);
  const model: CostModel = {
    timelines,
    jumpCost: JUMP_COST,
    isShotStart: () => false,
    measureFrameCost: (fromFrame, toFrame) =>
      measureFrameCost(levels, fromFrame, toFrame),
    measureStepCost: () => 0,
    // Other sound of the same length is a change of sound, not a cut.
    countAlteredPairs: ({ length }, fillsGap) =>
      fillsGap || length <= MAX_BLURRED_FRAMES ? length : 0,
    isBlankFrame: frame =>
      levels.to
        .subarray(frame * BAND_COUNT, (frame + 1) * BAND_COUNT)
        .every(level => level === 0),
  };
  const hashes = mapPair(levels, (sideLevels, side) =>
    hashLevels(sideLevels, timelines[side]),
  );
  return alignVersions(model, createFrameIndex(hashes));
}

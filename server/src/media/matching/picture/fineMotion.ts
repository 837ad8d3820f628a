/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { clamp, range, sum } from 'es-toolkit';
import type { ComparisonSide } from '../../../../../domain/frameMapping';
import type { Size } from '../../sizes';
import { mapPair, type Pair } from '../pair';
import { createFrameAverager } from './frameAverager';
import type { PictureInputs } from './pictureChanges';
import { BLOCK_SIDE } from './planes';

// A subject that only breathes or sways moves too little for signatures. Averaged frames show it.

const WINDOW_COUNT = 6;
const WINDOW_FRAMES = 6;
const MIN_FRAME_COUNT = 3 * WINDOW_FRAMES;
const NOISE_LEVEL = 2;
// Codec noise is spread over the picture. A subject's energy is nearly all in a few blocks.
const MIN_SPREAD_MOTION_ENERGY = 20_000;
const LOCAL_BLOCK_SHARE = 0.2;
const MIN_LOCAL_ENERGY_SHARE = 0.9;
// Motion this faint proves nothing under a much stronger fade or animated title.
const MAX_ENERGY_RATIO = 30;
// What noise may take from the product of the same motion.
const NOISE_PRODUCT = 100;
const MIN_SHARED_MOTION = 0.5;
// Higher, since one subject has few ways to move, and two takes often agree in part.
const MIN_SHARED_LOCAL_MOTION = 0.75;

/** How each of a few windows, spread over `frames`, differs from their mean by more than noise. */
function listDeviations(
  { readers, ignoredSamples }: PictureInputs,
  side: ComparisonSide,
  frames: number[],
): Float32Array[] {
  const { width, height } = readers[side].size;
  const averageFrames = createFrameAverager(readers[side]);
  const windows = range(WINDOW_COUNT).map(index => {
    const start = Math.round(
      (index * (frames.length - WINDOW_FRAMES)) / (WINDOW_COUNT - 1),
    );
    const samples = averageFrames(frames.slice(start, start + WINDOW_FRAMES));
    ignoredSamples.forEach(sample => (samples[sample] = 0));
    return samples.slice(0, width * height);
  });
  for (let index = 0; index < width * height; index += 1) {
    let total = 0;
    for (const samples of windows) {
      total += samples[index]!;
    }
    for (const samples of windows) {
      const deviation = samples[index]! - total / WINDOW_COUNT;
      samples[index] = deviation - clamp(deviation, -NOISE_LEVEL, NOISE_LEVEL);
    }
  }
  return windows;
}

/** The dot product of `first` and `second` within each block of the picture. */
function listBlockProducts(
  { width, height }: Size,
  first: Float32Array[],
  second: Float32Array[],
): number[] {
  const columnCount = width / BLOCK_SIDE;
  const products = Array<number>((columnCount * height) / BLOCK_SIDE).fill(0);
  for (const [windowIndex, samples] of first.entries()) {
    const others = second[windowIndex]!;
    for (let start = 0; start < samples.length; start += BLOCK_SIDE) {
      let product = 0;
      for (let index = start; index < start + BLOCK_SIDE; index += 1) {
        product += samples[index]! * others[index]!;
      }
      const row = Math.floor(start / width / BLOCK_SIDE);
      products[row * columnCount + (start % width) / BLOCK_SIDE]! += product;
    }
  }
  return products;
}

function isLocalMotion(blockEnergies: number[]): boolean {
  const highestEnergies = blockEnergies
    .toSorted((first, second) => second - first)
    .slice(0, Math.ceil(LOCAL_BLOCK_SHARE * blockEnergies.length));
  return sum(highestEnergies) >= MIN_LOCAL_ENERGY_SHARE * sum(blockEnergies);
}

/** Whether something moves in both versions over `pairs`, however slightly, but not in the same way. */
export function hasUnrelatedFineMotion(
  inputs: PictureInputs,
  pairs: Pair<number>[],
): boolean {
  if (pairs.length < MIN_FRAME_COUNT) {
    return false;
  }
  const deviations = mapPair(inputs.readers, (_, side) =>
    listDeviations(
      inputs,
      side,
      pairs.map(pair => pair[side]),
    ),
  );
  const { size } = inputs.readers.to;
  const { from, to } = mapPair(deviations, windows =>
    listBlockProducts(size, windows, windows),
  );
  const minEnergy = Math.min(sum(from), sum(to));
  if (Math.max(sum(from), sum(to)) > MAX_ENERGY_RATIO * minEnergy) {
    return false;
  }
  const product =
    NOISE_PRODUCT +
    sum(listBlockProducts(size, deviations.from, deviations.to));
  const isUnrelated = product < MIN_SHARED_MOTION * minEnergy;
  // The product if every block that moves in both versions moved alike.
  const maxProduct = sum(
    from.map((energy, block) => Math.sqrt(energy * to[block]!)),
  );
  return isLocalMotion(from) && isLocalMotion(to)
    ? isUnrelated || product < MIN_SHARED_LOCAL_MOTION * maxProduct
    : isUnrelated && minEnergy > MIN_SPREAD_MOTION_ENERGY;
}

/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { clamp, range } from 'es-toolkit';
import type { ComparisonSide } from '../../../../../domain/frameMapping';
import { mapPair, type Pair } from '../pair';
import { createFrameAverager } from './frameAverager';
import type { PictureInputs } from './pictureChanges';

// A subject that only breathes or sways moves too little for signatures. Averaged frames show it.

const WINDOW_COUNT = 6;
const WINDOW_FRAMES = 6;
const MIN_FRAME_COUNT = 3 * WINDOW_FRAMES;
const NOISE_LEVEL = 2;
const MIN_MOTION_ENERGY = 1500;
// Motion this faint proves nothing under a much stronger fade or animated title.
const MAX_ENERGY_RATIO = 30;
const MIN_SHARED_MOTION = 0.5;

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
    let sum = 0;
    for (const samples of windows) {
      sum += samples[index]!;
    }
    for (const samples of windows) {
      const deviation = samples[index]! - sum / WINDOW_COUNT;
      samples[index] = deviation - clamp(deviation, -NOISE_LEVEL, NOISE_LEVEL);
    }
  }
  return windows;
}

function sumProducts(first: Float32Array[], second: Float32Array[]): number {
  let sum = 0;
  for (const [windowIndex, samples] of first.entries()) {
    const others = second[windowIndex]!;
    for (let index = 0; index < samples.length; index += 1) {
      sum += samples[index]! * others[index]!;
    }
  }
  return sum;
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
  const energies = Object.values(deviations).map(windows =>
    sumProducts(windows, windows),
  );
  const minEnergy = Math.min(...energies);
  return (
    minEnergy > MIN_MOTION_ENERGY &&
    Math.max(...energies) <= MAX_ENERGY_RATIO * minEnergy &&
    sumProducts(deviations.from, deviations.to) < MIN_SHARED_MOTION * minEnergy
  );
}

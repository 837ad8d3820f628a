/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { clamp, meanBy, range } from 'es-toolkit';
import type { Pair } from '../pair';
import { hashFrames, type HashTables } from '../alignment/frameIndex';
import { getSignature, type Signatures } from './signatures';

const MAX_DIFFERENCE = 510;
const NOISE_LEVEL = 1;
const MAX_EDGE_LEVEL = 4;
const MAX_STILL_DRIFT_LEVEL = 4;
// The edge energy per cell below which a frame counts as flat.
const FLAT_EDGE_ENERGY = 0.1;
const BRIGHTNESS_WEIGHT = 0.05;
export const NOISE_MOTION_ENERGY = 60;
const MIN_CLEAR_MOTION_ENERGY = 2 * NOISE_MOTION_ENERGY;
const FAST_MOTION_FRAMES = 3;
const SLOW_MOTION_FRAMES = 10;
const NOISE_SLOW_MOTION_ENERGY = 85;
const MAX_SLOW_MOTION_ENERGY_RATIO = 30;
const MIN_CUT_EDGE_DISTANCE = 0.6;
const MIN_IDENTICAL_SHARE = 0.85;
const MIN_SHARED_FAST_MOTION = 0.3;
// Higher, since a slow drift has few independent steps and often agrees in part by chance.
const MIN_SHARED_SLOW_MOTION = 0.5;
const DRIFT_FRAMES = 24;
const MIN_DRIFT_ENERGY = 4 * NOISE_SLOW_MOTION_ENERGY;
const MIN_SHARED_DRIFT = 0.15;
const MIN_SHARED_LARGE_MOTION = 0.9;

// Lookup tables, indexed by a difference plus MAX_DIFFERENCE.
const DENOISED_LEVELS = Int16Array.from(
  range(-MAX_DIFFERENCE, MAX_DIFFERENCE + 1),
  level => level - clamp(level, -NOISE_LEVEL, NOISE_LEVEL),
);
// Limiting an edge's strength keeps a bright title from outweighing the picture under it.
const EDGE_LEVELS = DENOISED_LEVELS.map(level =>
  clamp(level, -MAX_EDGE_LEVEL, MAX_EDGE_LEVEL),
);

function getEdge(
  cells: Uint8Array,
  index: number,
  columnCount: number,
): number {
  const level =
    2 * cells[index]! - cells[index - 1]! - cells[index - columnCount]!;
  return EDGE_LEVELS[level + MAX_DIFFERENCE]!;
}

function getMotion(
  before: Uint8Array,
  after: Uint8Array,
  index: number,
): number {
  return DENOISED_LEVELS[after[index]! - before[index]! + MAX_DIFFERENCE]!;
}

function getEdgeDistance(
  energy: number,
  product: number,
  cellCount: number,
): number {
  return (energy - 2 * product) / (energy + FLAT_EDGE_ENERGY * cellCount);
}

/** From 0 for frames with the same edges, whatever their grade, to about 1 for unrelated frames. */
export function measureEdgeDistance(
  signatures: Pair<Signatures>,
  fromFrame: number,
  toFrame: number,
): number {
  const { columnCount, cellCount } = signatures.to;
  const from = getSignature(signatures.from, fromFrame);
  const to = getSignature(signatures.to, toFrame);
  let product = 0;
  let energy = 0;
  for (let index = columnCount; index < cellCount; index += 1) {
    const fromEdge = getEdge(from, index, columnCount);
    const toEdge = getEdge(to, index, columnCount);
    product += fromEdge * toEdge;
    energy += fromEdge * fromEdge + toEdge * toEdge;
  }
  return getEdgeDistance(energy, product, cellCount);
}

/** The mean squared difference of two frames, without that of contrast and most of brightness. */
export function measureResidual(from: Uint8Array, to: Uint8Array): number {
  let fromSum = 0;
  let toSum = 0;
  let fromSquares = 0;
  let toSquares = 0;
  let product = 0;
  for (let index = 0; index < to.length; index += 1) {
    const fromLevel = from[index]!;
    const toLevel = to[index]!;
    fromSum += fromLevel;
    toSum += toLevel;
    fromSquares += fromLevel * fromLevel;
    toSquares += toLevel * toLevel;
    product += fromLevel * toLevel;
  }
  const count = to.length;
  const spreadProduct = Math.sqrt(
    (count * fromSquares - fromSum ** 2) * (count * toSquares - toSum ** 2),
  );
  const covariance = count * product - fromSum * toSum;
  return (
    (2 * (spreadProduct - covariance) +
      BRIGHTNESS_WEIGHT * (fromSum - toSum) ** 2) /
    count ** 2
  );
}

interface Motion {
  fromEnergy: number;
  toEnergy: number;
  product: number;
}

/** The energies and the dot product of what moves in each version, from `before` to `after`. */
export function measureMotion(
  signatures: Pair<Signatures>,
  before: Pair<number>,
  after: Pair<number>,
): Motion {
  const fromBefore = getSignature(signatures.from, before.from);
  const fromAfter = getSignature(signatures.from, after.from);
  const toBefore = getSignature(signatures.to, before.to);
  const toAfter = getSignature(signatures.to, after.to);
  let fromEnergy = 0;
  let toEnergy = 0;
  let product = 0;
  for (let index = 0; index < toAfter.length; index += 1) {
    const fromMotion = getMotion(fromBefore, fromAfter, index);
    const toMotion = getMotion(toBefore, toAfter, index);
    fromEnergy += fromMotion * fromMotion;
    toEnergy += toMotion * toMotion;
    product += fromMotion * toMotion;
  }
  return { fromEnergy, toEnergy, product };
}

/** The mean motion over every `stepFrames` of `pairs`. Null if either version is still. */
function measureMeanMotion(
  signatures: Pair<Signatures>,
  pairs: Pair<number>[],
  stepFrames: number,
): { minEnergy: number; maxEnergy: number; product: number } | null {
  const steps = pairs
    .slice(stepFrames)
    .map((pair, index) => measureMotion(signatures, pairs[index]!, pair));
  const getMean = (key: keyof Motion): number =>
    meanBy(steps, step => step[key]);
  const energies = [getMean('fromEnergy'), getMean('toEnergy')];
  const minEnergy = Math.min(...energies);
  return steps.length > 0 && minEnergy > NOISE_MOTION_ENERGY
    ? {
        minEnergy,
        maxEnergy: Math.max(...energies),
        product: getMean('product'),
      }
    : null;
}

/** False if things move in both versions over `pairs`, but not the same things. */
export function sharesMotion(
  signatures: Pair<Signatures>,
  pairs: Pair<number>[],
): boolean {
  const fast = measureMeanMotion(signatures, pairs, FAST_MOTION_FRAMES);
  if (fast) {
    return (
      fast.product >=
      MIN_SHARED_FAST_MOTION * (fast.minEnergy - NOISE_MOTION_ENERGY)
    );
  }
  const slow = measureMeanMotion(signatures, pairs, SLOW_MOTION_FRAMES);
  // Motion this faint proves nothing under a much stronger fade or animated title.
  if (!slow || slow.maxEnergy > MAX_SLOW_MOTION_ENERGY_RATIO * slow.minEnergy) {
    return true;
  }
  return (
    slow.product >= MIN_SHARED_SLOW_MOTION * slow.minEnergy ||
    slow.product >= slow.minEnergy - NOISE_SLOW_MOTION_ENERGY
  );
}

/** About 1 for the same footage over `pairs`, whatever its grade, and 0 for unrelated motion. Null if too little moves. */
export function measureSharedMotion(
  signatures: Pair<Signatures>,
  pairs: Pair<number>[],
): number | null {
  const motion = measureMeanMotion(signatures, pairs, FAST_MOTION_FRAMES);
  return motion && motion.minEnergy > MIN_CLEAR_MOTION_ENERGY
    ? motion.product /
        (Math.sqrt(motion.minEnergy * motion.maxEnergy) - NOISE_MOTION_ENERGY)
    : null;
}

/** A quick proof of the same footage: much moves between the ends of `pairs`, alike in both versions. */
export function sharesLargeMotion(
  signatures: Pair<Signatures>,
  pairs: Pair<number>[],
): boolean {
  const motion = measureMeanMotion(signatures, pairs, pairs.length - 1);
  return (
    motion !== null &&
    motion.minEnergy > MIN_DRIFT_ENERGY &&
    motion.product >= MIN_SHARED_LARGE_MOTION * motion.maxEnergy
  );
}

/** Whether a nearly motionless subject drifts in both versions, over a second, in unrelated ways. */
export function hasUnrelatedDrift(
  signatures: Pair<Signatures>,
  pairs: Pair<number>[],
): boolean {
  const drift = measureMeanMotion(signatures, pairs, DRIFT_FRAMES);
  return (
    drift !== null &&
    drift.maxEnergy > MIN_DRIFT_ENERGY &&
    drift.maxEnergy <= MAX_SLOW_MOTION_ENERGY_RATIO * drift.minEnergy &&
    drift.product < MIN_SHARED_DRIFT * drift.minEnergy
  );
}

/** The frames whose edges are unlike those of the frame before. */
export function findShotStarts(signatures: Signatures): Set<number> {
  const { frameCount, columnCount, cellCount } = signatures;
  const shotStarts = new Set<number>();
  const previousEdges = new Int8Array(cellCount);
  let previousEnergy = 0;
  for (let frame = 0; frame < frameCount; frame += 1) {
    const cells = getSignature(signatures, frame);
    let product = 0;
    let energy = 0;
    for (let index = columnCount; index < cellCount; index += 1) {
      const edge = getEdge(cells, index, columnCount);
      product += edge * previousEdges[index]!;
      energy += edge * edge;
      previousEdges[index] = edge;
    }
    const distance = getEdgeDistance(
      previousEnergy + energy,
      product,
      cellCount,
    );
    if (frame > 0 && distance > MIN_CUT_EDGE_DISTANCE) {
      shotStarts.add(frame);
    }
    previousEnergy = energy;
  }
  return shotStarts;
}

/** Whether two frames differ only in a small part, as when a title is laid over black. */
export function isMostlyIdentical(
  signatures: Pair<Signatures>,
  fromFrame: number,
  toFrame: number,
): boolean {
  const from = getSignature(signatures.from, fromFrame);
  const identicalCells = getSignature(signatures.to, toFrame).filter(
    (level, index) => Math.abs(level - from[index]!) <= NOISE_LEVEL,
  );
  return identicalCells.length >= MIN_IDENTICAL_SHARE * from.length;
}

export function isFlatFrame(signatures: Signatures, frame: number): boolean {
  const { columnCount, cellCount } = signatures;
  const cells = getSignature(signatures, frame);
  let energy = 0;
  for (let index = columnCount; index < cellCount; index += 1) {
    energy += getEdge(cells, index, columnCount) ** 2;
  }
  return energy < FLAT_EDGE_ENERGY * cellCount;
}

/** Edges identify a shot. Motion over `motionFrames` identifies a moment, even in a locked-off shot. */
export function hashSignatures(
  signatures: Signatures,
  motionFrames: number,
): HashTables {
  const { frameCount, columnCount, cellCount } = signatures;
  const edgeTables = hashFrames(frameCount, cellCount, (frame, vector) => {
    const cells = getSignature(signatures, frame);
    for (let index = columnCount; index < cellCount; index += 1) {
      vector[index] = getEdge(cells, index, columnCount);
    }
  });
  const motionTables = hashFrames(frameCount, cellCount, (frame, vector) => {
    const before = getSignature(signatures, frame);
    const after = getSignature(
      signatures,
      Math.min(frameCount - 1, frame + motionFrames),
    );
    for (let index = 0; index < cellCount; index += 1) {
      vector[index] = getMotion(before, after, index);
    }
  });
  return [...edgeTables, ...motionTables];
}

/** Whether every frame of a clip shows what its first one does. */
export function isMotionless({ cells, cellCount }: Signatures): boolean {
  return cells.every(
    (level, index) =>
      Math.abs(level - cells[index % cellCount]!) <= MAX_STILL_DRIFT_LEVEL,
  );
}

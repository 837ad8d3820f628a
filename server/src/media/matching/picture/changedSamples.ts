/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { chunk } from 'es-toolkit';
import type { Size } from '../../sizes';
import type { Pair } from '../pair';
import { BLOCK_SIDE, listPlanes, type Plane } from './planes';

// Tolerances, in 8-bit levels, at three scales: a detail such as a word, a block, and a grade.
const LUMA_DETAIL_TOLERANCE = 6;
const CHROMA_DETAIL_TOLERANCE = 16;
const BLOCK_TOLERANCE = 3.5;
const GRADE_TOLERANCE = 1.6;
const TONAL_RANGE_COUNT = 3;
// Scaling and compression err most at edges, and in a picture that differs slightly everywhere.
const DETAIL_TOLERANCE_PER_CONTRAST = 0.15;
const DETAIL_TOLERANCE_PER_NOISE = 6;
const BLOCK_TOLERANCE_PER_NOISE = 2.5;
const NOISE_QUANTILE = 0.7;
const MAX_NOISE = 3;

export interface PicturePair extends Pair<Float32Array> {
  size: Size;
  /** A further tolerance for each sample. Infinity ignores the sample. */
  slack: Float32Array;
}

/** The range of levels around a sample. Infinity on the border, where scalers and black bars leave marks. */
function measureContrast(
  samples: Float32Array,
  plane: Plane,
  index: number,
): number {
  const { offset, width, height } = plane;
  const column = (index - offset) % width;
  const row = Math.floor((index - offset) / width);
  if (column === 0 || column === width - 1 || row === 0 || row === height - 1) {
    return Infinity;
  }
  let lowest = Infinity;
  let highest = -Infinity;
  for (let middle = index - width; middle <= index + width; middle += width) {
    lowest = Math.min(
      lowest,
      samples[middle - 1]!,
      samples[middle]!,
      samples[middle + 1]!,
    );
    highest = Math.max(
      highest,
      samples[middle - 1]!,
      samples[middle]!,
      samples[middle + 1]!,
    );
  }
  return highest - lowest;
}

interface Block {
  firstIndex: number;
  level: number;
  /** The mean difference, less the slack. */
  shift: number;
  /** The standard deviation of the differences. */
  spread: number;
  /** No sample differs by more. */
  differenceBound: number;
}

function measureBlock(
  { from, to, slack }: PicturePair,
  plane: Plane,
  firstIndex: number,
): Block {
  const side = BLOCK_SIDE / plane.subsampling;
  let levelSum = 0;
  let sum = 0;
  let squares = 0;
  let slackSum = 0;
  for (let line = 0; line < side; line += 1) {
    const start = firstIndex + line * plane.width;
    for (let index = start; index < start + side; index += 1) {
      const difference = to[index]! - from[index]!;
      levelSum += from[index]!;
      sum += difference;
      squares += difference * difference;
      slackSum += slack[index]!;
    }
  }
  const count = side * side;
  return {
    firstIndex,
    level: (levelSum + sum / 2) / count,
    shift: (Math.sign(sum) * Math.max(0, Math.abs(sum) - slackSum)) / count,
    spread: Math.sqrt(Math.max(0, squares / count - (sum / count) ** 2)),
    differenceBound: Math.sqrt(squares),
  };
}

function getQuantile(
  blocks: Block[],
  getValue: (block: Block) => number,
  quantile: number,
): number {
  return new Float32Array(blocks.map(getValue)).sort()[
    Math.floor(blocks.length * quantile)
  ]!;
}

/** A grade shifts the shadows, midtones or highlights as a whole, which noise does not. */
function isGraded(blocks: Block[]): boolean {
  return chunk(
    blocks.toSorted((first, second) => first.level - second.level),
    Math.ceil(blocks.length / TONAL_RANGE_COUNT),
  ).some(
    tonalRange =>
      Math.abs(getQuantile(tonalRange, block => block.shift, 0.5)) >
      GRADE_TOLERANCE,
  );
}

function listPlaneChanges(pictures: PicturePair, plane: Plane): number[] {
  const { from, to, slack } = pictures;
  const side = BLOCK_SIDE / plane.subsampling;
  const blocks: Block[] = [];
  for (let y = 0; y < plane.height; y += side) {
    for (let x = 0; x < plane.width; x += side) {
      blocks.push(
        measureBlock(pictures, plane, plane.offset + y * plane.width + x),
      );
    }
  }
  const blockNoise = getQuantile(
    blocks,
    block => Math.abs(block.shift),
    NOISE_QUANTILE,
  );
  const detailNoise = getQuantile(
    blocks,
    block => block.spread,
    NOISE_QUANTILE,
  );
  const blockTolerance = isGraded(blocks)
    ? GRADE_TOLERANCE
    : BLOCK_TOLERANCE +
      BLOCK_TOLERANCE_PER_NOISE * Math.min(MAX_NOISE, blockNoise);
  const detailTolerance =
    (plane.subsampling > 1 ? CHROMA_DETAIL_TOLERANCE : LUMA_DETAIL_TOLERANCE) +
    DETAIL_TOLERANCE_PER_NOISE * Math.min(MAX_NOISE, detailNoise);
  const isDetailChanged = (index: number): boolean => {
    const excess =
      Math.abs(to[index]! - from[index]!) - detailTolerance - slack[index]!;
    return (
      excess > 0 &&
      excess >
        DETAIL_TOLERANCE_PER_CONTRAST *
          Math.min(
            measureContrast(from, plane, index),
            measureContrast(to, plane, index),
          )
    );
  };

  const indexes: number[] = [];
  for (const { firstIndex, shift, differenceBound } of blocks) {
    const isShifted = Math.abs(shift) > blockTolerance;
    if (!isShifted && differenceBound <= detailTolerance) {
      continue;
    }
    for (let line = 0; line < side; line += 1) {
      const start = firstIndex + line * plane.width;
      for (let index = start; index < start + side; index += 1) {
        if (isShifted || isDetailChanged(index)) {
          indexes.push(index);
        }
      }
    }
  }
  return indexes;
}

/** The indexes of the samples that differ by more than another export would explain. */
export function listChangedSamples(pictures: PicturePair): number[] {
  const [luma = [], ...chroma] = listPlanes(pictures.size).map(plane =>
    listPlaneChanges(pictures, plane),
  );
  return luma.concat(...chroma);
}

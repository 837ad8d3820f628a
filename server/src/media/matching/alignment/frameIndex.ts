/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
/* eslint-disable no-bitwise -- Hashes are built from bits. */
import { range } from 'es-toolkit';
import type { Pair } from '../pair';

// Locality-sensitive hashing: similar vectors often share a hash, so no frame is compared with all others.

const HASHES_PER_VECTOR = 4;
const HASH_BITS = 16;
const PROJECTION_COUNT = HASHES_PER_VECTOR * HASH_BITS;
const FRAME_LIMIT = 2 ** 32;
const NEIGHBOR_COUNT = 2;

/** One hash per frame in each table. A hash of 0 says nothing about its frame. */
export type HashTables = Uint16Array[];

function getPseudoRandomSign(index: number): number {
  const mixed = Math.imul(index + 1, 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >> 31) | 1;
}

/** The Walsh-Hadamard transform, in place. It spreads each value over all of the outputs. */
function applyHadamardTransform(values: Float32Array): void {
  for (let span = 1; span < values.length; span *= 2) {
    for (let start = 0; start < values.length; start += 2 * span) {
      for (let index = start; index < start + span; index += 1) {
        const first = values[index]!;
        const second = values[index + span]!;
        values[index] = first + second;
        values[index + span] = first - second;
      }
    }
  }
}

function projectVector(
  vector: Float32Array,
  signs: Float32Array,
  projections: Float32Array,
): void {
  for (let output = 0; output < projections.length; output += 1) {
    let sum = 0;
    for (
      let index = output;
      index < vector.length;
      index += projections.length
    ) {
      sum += signs[index]! * vector[index]!;
    }
    projections[output] = sum;
  }
  applyHadamardTransform(projections);
}

function packSigns(values: Float32Array, start: number): number {
  let hash = 0;
  for (let index = start; index < start + HASH_BITS; index += 1) {
    hash = (hash << 1) | (values[index]! > 0 ? 1 : 0);
  }
  return hash;
}

/** Hashes the direction of each frame's vector, by the signs of random projections. */
export function hashFrames(
  frameCount: number,
  vectorLength: number,
  writeVector: (frame: number, vector: Float32Array) => void,
): HashTables {
  const tables = range(HASHES_PER_VECTOR).map(
    () => new Uint16Array(frameCount),
  );
  const signs = Float32Array.from(range(vectorLength), getPseudoRandomSign);
  const vector = new Float32Array(vectorLength);
  const projections = new Float32Array(PROJECTION_COUNT);
  for (let frame = 0; frame < frameCount; frame += 1) {
    writeVector(frame, vector);
    projectVector(vector, signs, projections);
    tables.forEach((table, index) => {
      table[frame] = packSigns(projections, index * HASH_BITS);
    });
  }
  return tables;
}

function findInsertionIndex(sortedKeys: Float64Array, key: number): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedKeys[middle]! < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Frames of `from` that resemble `toFrame`. Of many alike, it returns those around `nearFrame`. */
export type FindSimilarFrames = (
  toFrame: number,
  nearFrame: number,
) => number[];

export function createFrameIndex(tables: Pair<HashTables>): FindSimilarFrames {
  const sortedTables = tables.from.map(hashes =>
    new Float64Array(hashes)
      .map((hash, frame) => hash * FRAME_LIMIT + frame)
      .sort(),
  );
  return (toFrame, nearFrame) => {
    const frames: number[] = [];
    sortedTables.forEach((keys, tableIndex) => {
      const firstKey = tables.to[tableIndex]![toFrame]! * FRAME_LIMIT;
      const middle = findInsertionIndex(keys, firstKey + nearFrame);
      const end = Math.min(keys.length, middle + NEIGHBOR_COUNT);
      for (
        let index = Math.max(0, middle - NEIGHBOR_COUNT);
        index < end;
        index += 1
      ) {
        const frame = keys[index]! - firstKey;
        if (firstKey > 0 && frame >= 0 && frame < FRAME_LIMIT) {
          frames.push(frame);
        }
      }
    });
    return frames;
  };
}

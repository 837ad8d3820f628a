/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { uniq } from 'es-toolkit';
import type { FrameReader } from './planes';

const CELL_SIDE = 5;

/** Each frame of a clip as a coarse grid of mean luma, small enough to keep a film in memory. */
export interface Signatures {
  frameCount: number;
  columnCount: number;
  cellCount: number;
  /** `cellCount` values per frame. */
  cells: Uint8Array;
}

function sumCells(luma: Uint8Array, width: number, sums: Uint16Array): void {
  const columnCount = width / CELL_SIDE;
  sums.fill(0);
  let index = 0;
  for (let rowStart = 0; rowStart < sums.length; rowStart += columnCount) {
    for (let line = 0; line < CELL_SIDE; line += 1) {
      for (let cell = rowStart; cell < rowStart + columnCount; cell += 1) {
        sums[cell]! +=
          luma[index]! +
          luma[index + 1]! +
          luma[index + 2]! +
          luma[index + 3]! +
          luma[index + 4]!;
        index += CELL_SIDE;
      }
    }
  }
}

/** A cell with any of `ignoredSamples` repeats the cell before it. */
export function computeSignatures(
  reader: FrameReader,
  ignoredSamples: number[],
): Signatures {
  const { frameCount, size } = reader;
  const columnCount = size.width / CELL_SIDE;
  const cellCount = (columnCount * size.height) / CELL_SIDE;
  const getCell = (index: number): number =>
    Math.floor(index / size.width / CELL_SIDE) * columnCount +
    Math.floor((index % size.width) / CELL_SIDE);
  const ignoredCells = uniq(ignoredSamples.map(getCell))
    .filter(cell => cell < cellCount)
    .sort((first, second) => first - second);

  const cells = new Uint8Array(frameCount * cellCount);
  const sums = new Uint16Array(cellCount);
  for (let frame = 0; frame < frameCount; frame += 1) {
    sumCells(reader.readFrame(frame), size.width, sums);
    ignoredCells.forEach(cell => (sums[cell] = sums.at(cell - 1)!));
    for (let cell = 0; cell < cellCount; cell += 1) {
      cells[frame * cellCount + cell] = sums[cell]! / CELL_SIDE ** 2 + 0.5;
    }
  }
  return { frameCount, columnCount, cellCount, cells };
}

export function getSignature(
  { cells, cellCount }: Signatures,
  frame: number,
): Uint8Array {
  return cells.subarray(frame * cellCount, (frame + 1) * cellCount);
}

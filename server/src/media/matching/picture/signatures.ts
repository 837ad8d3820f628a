/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
/* eslint-disable no-bitwise -- Cells are summed four samples at a time. */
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

function averageCells(
  luma: Uint8Array,
  width: number,
  cells: Uint8Array,
): void {
  const view = new DataView(luma.buffer, luma.byteOffset);
  const side = CELL_SIDE;
  let cell = 0;
  for (let top = 0; cell < cells.length; top += side * width) {
    for (let left = top; left < top + width; left += side) {
      // Two 16-bit sums, of a line's first four samples as one word, and of its fifth.
      let sums = 0;
      for (let index = left; index < left + side * width; index += width) {
        const word = view.getInt32(index, true);
        sums +=
          (word & 0x00ff00ff) + ((word >> 8) & 0x00ff00ff) + luma[index + 4]!;
      }
      cells[cell] = ((sums & 0xffff) + (sums >> 16)) / (side * side) + 0.5;
      cell += 1;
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
  const signatures = { frameCount, columnCount, cellCount, cells };
  for (let frame = 0; frame < frameCount; frame += 1) {
    const signature = getSignature(signatures, frame);
    averageCells(reader.readFrame(frame), size.width, signature);
    ignoredCells.forEach(cell => (signature[cell] = signature.at(cell - 1)!));
  }
  return signatures;
}

export function getSignature(
  { cells, cellCount }: Signatures,
  frame: number,
): Uint8Array {
  return cells.subarray(frame * cellCount, (frame + 1) * cellCount);
}

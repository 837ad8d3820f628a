/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
/* eslint-disable no-bitwise -- Frames are summed four samples at a time. */
import { countSamples, type FrameReader } from './planes';

/** The mean of up to 128 frames. The result is valid until the next call. */
type AverageFrames = (frames: number[]) => Float32Array;

function addWords(
  words: Int32Array,
  evenSums: Int32Array,
  oddSums: Int32Array,
): void {
  for (let index = 0; index < words.length; index += 2) {
    const first = words[index]!;
    const second = words[index + 1]!;
    evenSums[index]! += first & 0x00ff00ff;
    oddSums[index]! += (first >> 8) & 0x00ff00ff;
    evenSums[index + 1]! += second & 0x00ff00ff;
    oddSums[index + 1]! += (second >> 8) & 0x00ff00ff;
  }
}

function writeMean(
  even: Uint16Array,
  odd: Uint16Array,
  weight: number,
  mean: Float32Array,
): void {
  for (let index = 0; index < even.length; index += 1) {
    mean[2 * index] = weight * even[index]!;
    mean[2 * index + 1] = weight * odd[index]!;
  }
}

export function createFrameAverager(reader: FrameReader): AverageFrames {
  const mean = new Float32Array(countSamples(reader.size));
  const wordCount = mean.length / 4;
  const evenSums = new Int32Array(wordCount);
  const oddSums = new Int32Array(wordCount);
  const even = new Uint16Array(evenSums.buffer);
  const odd = new Uint16Array(oddSums.buffer);
  return frames => {
    evenSums.fill(0);
    oddSums.fill(0);
    for (const frame of frames) {
      const { buffer, byteOffset } = reader.readFrame(frame);
      addWords(
        new Int32Array(buffer, byteOffset, wordCount),
        evenSums,
        oddSums,
      );
    }
    writeMean(even, odd, 1 / frames.length, mean);
    return mean;
  };
}

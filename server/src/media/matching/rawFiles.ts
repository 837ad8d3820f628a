import { fstatSync, openSync, readSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Size } from '../sizes';
import { countSamples, type FrameReader } from './picture/planes';
import type { SampleReader } from './sound/spectrogram';

/** Reads a short file into memory. */
export async function loadFrameFile(
  path: string,
  size: Size,
): Promise<FrameReader> {
  const samples = await readFile(path);
  const frameLength = countSamples(size);
  return {
    size,
    frameCount: samples.length / frameLength,
    readFrame: frame =>
      samples.subarray(frame * frameLength, (frame + 1) * frameLength),
  };
}

// Only the child process uses the following, so reads block and descriptors last until it exits.

export function openFrameFile(path: string, size: Size): FrameReader {
  const descriptor = openSync(path, 'r');
  const samples = new Uint8Array(countSamples(size));
  return {
    size,
    frameCount: fstatSync(descriptor).size / samples.length,
    readFrame: frame => {
      readSync(descriptor, samples, 0, samples.length, frame * samples.length);
      return samples;
    },
  };
}

export function openSampleFile(path: string): SampleReader {
  const descriptor = openSync(path, 'r');
  const sampleBytes = Int16Array.BYTES_PER_ELEMENT;
  return {
    sampleCount: fstatSync(descriptor).size / sampleBytes,
    readSamples: (start, target) => {
      readSync(descriptor, target, 0, target.byteLength, start * sampleBytes);
    },
  };
}

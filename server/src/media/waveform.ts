import { open } from 'node:fs/promises';
import { round } from 'es-toolkit';

const MAX_PEAK_COUNT = 1000;
const SAMPLE_BYTES = 2;
const FULL_SCALE = 32_768;

/** Evenly spaced peaks, from 0 to 1, of a file of signed 16-bit samples. */
export async function readPeaks(samplesPath: string): Promise<number[]> {
  const file = await open(samplesPath);
  try {
    const sampleCount = (await file.stat()).size / SAMPLE_BYTES;
    const peakCount = Math.min(MAX_PEAK_COUNT, sampleCount);
    const getBoundary = (index: number): number =>
      Math.floor((index * sampleCount) / peakCount);
    const peaks: number[] = [];
    for (let index = 0; index < peakCount; index += 1) {
      const samples = new Int16Array(
        getBoundary(index + 1) - getBoundary(index),
      );
      await file.read(samples, 0, samples.byteLength);
      const peak = samples.reduce(
        (highest, sample) => Math.max(highest, Math.abs(sample)),
        0,
      );
      peaks.push(round(peak / FULL_SCALE, 3));
    }
    return peaks;
  } finally {
    await file.close();
  }
}

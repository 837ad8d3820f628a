/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { clamp, range } from 'es-toolkit';
import FFT from 'fft.js';
import { SOUND_FRAME_RATE } from '../../../../../domain/schemas/comparisons';

export const SAMPLE_RATE = 12_800;
export const BAND_COUNT = 20;
export const LEVELS_PER_DECIBEL = 2;
export const SOUND_FRAME_MS = 1000 / SOUND_FRAME_RATE;

const HOP_SAMPLES = SAMPLE_RATE / SOUND_FRAME_RATE;
const WINDOW_SAMPLES = 512;
const CHUNK_FRAMES = 1000;
// Level 0 is this far below a full-scale tone.
const DYNAMIC_RANGE_DECIBELS = 100;
const FULL_SCALE_POWER = ((32_768 * WINDOW_SAMPLES) / 4) ** 2;

// Bands widen with frequency, as in hearing, from 50 Hz to 5.8 kHz.
const BAND_EDGES = range(BAND_COUNT + 1).map(band =>
  Math.round(26 * (256 / 26) ** (band / BAND_COUNT) - 24),
);
const HANN_WINDOW = Float64Array.from(
  range(WINDOW_SAMPLES),
  index => Math.sin((Math.PI * (index + 0.5)) / WINDOW_SAMPLES) ** 2,
);

/** Mono sound at SAMPLE_RATE. */
export interface SampleReader {
  sampleCount: number;
  /** Fills `target` from sample `start` on, as far as there are samples. */
  readSamples(start: number, target: Int16Array): void;
}

/** BAND_COUNT logarithmic levels for each sound frame. */
export type Spectrogram = Uint8Array;

function writeLevels(
  spectrum: Float64Array,
  levels: Spectrogram,
  frame: number,
): void {
  for (let band = 0; band < BAND_COUNT; band += 1) {
    let power = 0;
    for (
      let index = 2 * BAND_EDGES[band]!;
      index < 2 * BAND_EDGES[band + 1]!;
      index += 1
    ) {
      power += spectrum[index]! * spectrum[index]!;
    }
    const decibels =
      DYNAMIC_RANGE_DECIBELS + 10 * Math.log10(power / FULL_SCALE_POWER);
    levels[frame * BAND_COUNT + band] = clamp(
      Math.round(LEVELS_PER_DECIBEL * decibels),
      0,
      255,
    );
  }
}

export function computeSpectrogram(reader: SampleReader): Spectrogram {
  const frameCount = Math.ceil(reader.sampleCount / HOP_SAMPLES);
  const levels = new Uint8Array(frameCount * BAND_COUNT);
  const fft = new FFT(WINDOW_SAMPLES);
  const chunk = new Int16Array(CHUNK_FRAMES * HOP_SAMPLES + WINDOW_SAMPLES);
  const windowed = new Float64Array(WINDOW_SAMPLES);
  const spectrum = new Float64Array(2 * WINDOW_SAMPLES);
  for (let frame = 0; frame < frameCount; frame += 1) {
    const offset = (frame % CHUNK_FRAMES) * HOP_SAMPLES;
    if (offset === 0) {
      // Each window is centred on its frame, so the first ones start before the sound.
      const start = (frame + 0.5) * HOP_SAMPLES - WINDOW_SAMPLES / 2;
      reader.readSamples(
        Math.max(0, start),
        chunk.fill(0).subarray(Math.max(0, -start)),
      );
    }
    for (let index = 0; index < WINDOW_SAMPLES; index += 1) {
      windowed[index] = chunk[offset + index]! * HANN_WINDOW[index]!;
    }
    fft.realTransform(spectrum, windowed);
    writeLevels(spectrum, levels, frame);
  }
  return levels;
}

/** Outside the sound there is silence. */
export function getLevel(
  spectrogram: Spectrogram,
  frame: number,
  band: number,
): number {
  const index = frame * BAND_COUNT + band;
  return index >= 0 && index < spectrogram.length ? spectrogram[index]! : 0;
}

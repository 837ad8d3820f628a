/* eslint-disable no-bitwise -- An integer hash is the source of randomness. */
import { memoize, range } from 'es-toolkit';
import { createSoundTimeline } from '../../domain/frameMapping';
import type { VideoInputs } from '../../server/src/media/matching/compareVideos';
import { mapPair } from '../../server/src/media/matching/pair';
import {
  countSamples,
  type FrameReader,
} from '../../server/src/media/matching/picture/planes';
import {
  computeSpectrogram,
  SAMPLE_RATE,
  type SampleReader,
} from '../../server/src/media/matching/sound/spectrogram';

// Footage that is computed from frame ids, so a cut is a list of ids and its true matches are known.

export const CUT_SIZE = { width: 160, height: 90 };
export const CUT_RATE = 24;
export const BLACK_FRAME = -1;
const IDS_PER_SHOT = 1000;
const TEXTURE_SIDE = 1024;
const SUBJECT = { x: 60, y: 30, width: 30, height: 30 };

export interface Cut {
  frameIds: number[];
  /** Defaults to `frameIds`. */
  soundIds?: number[];
  rate?: number;
  /** Alters a frame's samples in place. */
  drawOverlay?(samples: Uint8Array, frame: number): void;
  getGain?(frame: number): number;
}

/** From 0 up to 1. */
export function hashNumbers(first: number, second: number): number {
  let value =
    Math.imul(first + 1, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca6b);
  value = Math.imul(value ^ (value >>> 15), 0xc2b2ae35);
  value = Math.imul(value ^ (value >>> 13), 0x27d4eb2f);
  return ((value ^ (value >>> 16)) >>> 0) / 2 ** 32;
}

/** Overlaid grids of random greys, with noise that differs by `exportSeed`. */
const getTexture = memoize((exportSeed: number) => {
  const texture = new Uint8Array(TEXTURE_SIDE ** 2);
  for (let index = 0; index < texture.length; index += 1) {
    const x = index % TEXTURE_SIDE;
    const y = index / TEXTURE_SIDE;
    texture[index] =
      40 +
      90 * hashNumbers(Math.floor(x / 23), Math.floor(y / 23)) +
      50 * hashNumbers(Math.floor(x / 7), Math.floor(y / 7)) +
      3 * hashNumbers(index, exportSeed);
  }
  return texture;
});

export function listShotFrames(
  shot: number,
  startFrame = 0,
  endFrame = 48,
): number[] {
  return range(
    shot * IDS_PER_SHOT + startFrame,
    shot * IDS_PER_SHOT + endFrame,
  );
}

export function parseFrameId(frameId: number): { shot: number; frame: number } {
  return {
    shot: Math.floor(frameId / IDS_PER_SHOT),
    frame: frameId % IDS_PER_SHOT,
  };
}

/** Odd shots pan. Even shots are locked off, and only their subject moves. */
function drawFrame(
  samples: Uint8Array,
  texture: Uint8Array,
  frameId: number,
): void {
  const { width, height } = CUT_SIZE;
  const { shot, frame } = parseFrameId(frameId);
  const copyArea = (
    area: typeof SUBJECT,
    seed: number,
    shift: number,
  ): void => {
    const origin =
      Math.floor(
        hashNumbers(shot, seed) * TEXTURE_SIDE * (TEXTURE_SIDE - height - 2),
      ) + shift;
    for (let y = 0; y < area.height; y += 1) {
      const start = origin + y * TEXTURE_SIDE;
      samples.set(
        texture.subarray(start, start + area.width),
        (area.y + y) * width + area.x,
      );
    }
  };
  samples.fill(16).fill(128, width * height);
  if (frameId !== BLACK_FRAME) {
    copyArea({ x: 0, y: 0, width, height }, 0, (shot % 2) * frame);
    copyArea(SUBJECT, 1, 2 * frame);
  }
}

export function createFrameReader(
  { frameIds, drawOverlay }: Cut,
  exportSeed = 0,
): FrameReader {
  const texture = getTexture(exportSeed);
  const samples = new Uint8Array(countSamples(CUT_SIZE));
  return {
    size: CUT_SIZE,
    frameCount: frameIds.length,
    readFrame: frame => {
      drawFrame(samples, texture, frameIds[frame]!);
      drawOverlay?.(samples, frame);
      return samples;
    },
  };
}

/** Each frame has a sawtooth wave of its own pitch and level. */
export function createSampleReader({
  frameIds,
  soundIds = frameIds,
  rate = CUT_RATE,
  getGain,
}: Cut): SampleReader {
  const samplesPerFrame = SAMPLE_RATE / rate;
  const sampleCount = Math.floor(soundIds.length * samplesPerFrame);
  return {
    sampleCount,
    readSamples: (start, target) => {
      const end = Math.min(sampleCount, start + target.length);
      for (
        let frame = Math.floor(start / samplesPerFrame);
        frame * samplesPerFrame < end;
        frame += 1
      ) {
        const id = soundIds[frame]!;
        const cyclesPerSample = (150 + 900 * hashNumbers(id, 2)) / SAMPLE_RATE;
        const level =
          id === BLACK_FRAME
            ? 0
            : (getGain?.(frame) ?? 1) * (2000 + 10_000 * hashNumbers(id, 3));
        const first = Math.ceil(frame * samplesPerFrame);
        const last = Math.min(end, (frame + 1) * samplesPerFrame);
        for (let index = Math.max(start, first); index < last; index += 1) {
          const phase = (index - first) * cyclesPerSample;
          target[index - start] = level * (phase - Math.floor(phase) - 0.5);
        }
      }
    },
  };
}

export function createVideoInputs(from: Cut, to: Cut): VideoInputs {
  const cuts = { from, to };
  return {
    timelines: mapPair(cuts, ({ frameIds, rate = CUT_RATE }) => ({
      ...createSoundTimeline(0),
      rateNumerator: rate,
      frameCount: frameIds.length,
    })),
    readers: { from: createFrameReader(from, 0), to: createFrameReader(to, 1) },
    spectrograms: mapPair(cuts, cut =>
      computeSpectrogram(createSampleReader(cut)),
    ),
    isReframed: false,
    highDefinitionSide: null,
  };
}

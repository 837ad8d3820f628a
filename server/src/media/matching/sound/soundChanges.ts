import { clamp, minBy, range, sumBy } from 'es-toolkit';
import type { FrameRange } from '../../../../../domain/frameMapping';
import {
  getFrameAt,
  getFrameDurationMs,
  getFrameStartMs,
} from '../../../../../domain/frames';
import type { Alignment, Run, Timelines } from '../alignment/alignment';
import type { Pair } from '../pair';
import { getRangeLength, groupFrames, mergeRanges } from '../frameRanges';
import {
  BAND_COUNT,
  getLevel,
  LEVELS_PER_DECIBEL,
  SOUND_FRAME_MS,
  type Spectrogram,
} from './spectrogram';

const CHANGED_DECIBELS = 2;
const UNRELATED_DECIBELS = 4;
const GAIN_WEIGHT = 0.05;
const MAX_POWER_GAIN = 10 ** 1.2;
const INAUDIBLE_POWER = 10 ** 3;
const MASKED_POWER_RATIO = 10 ** -2.5;
// Encoders delay sound by up to this much, and not every container says so.
export const MAX_LAG_MS = 60;
const LAG_STEP_MS = 4;
const LAG_SAMPLE_COUNT = 40;
const MAX_PAUSE_MS = 750;

// In sound frames.
const SMOOTHING_REACH = 2;
const BLUR_FRAMES = 2;
const CUT_MARGIN_FRAMES = 5;
const MIN_CHANGE_FRAMES = 10;

const BANDS = range(BAND_COUNT);
const POWER_BY_LEVEL = Float64Array.from(
  range(256),
  level => 10 ** (level / LEVELS_PER_DECIBEL / 10),
);

export interface SoundInputs {
  timelines: Timelines;
  spectrograms: Pair<Spectrogram>;
}

function getPower(
  spectrogram: Spectrogram,
  frame: number,
  band: number,
): number {
  return POWER_BY_LEVEL[getLevel(spectrogram, frame, band)] ?? 0;
}

/** The mean power of a band around `position`, which may lie between two sound frames. */
function measurePower(
  spectrogram: Spectrogram,
  position: number,
  band: number,
  reach: number,
): number {
  const first = Math.floor(position) - reach;
  const last = first + 2 * reach + 1;
  const fraction = position - Math.floor(position);
  let power =
    (1 - fraction) * getPower(spectrogram, first, band) +
    fraction * getPower(spectrogram, last, band);
  for (let frame = first + 1; frame < last; frame += 1) {
    power += getPower(spectrogram, frame, band);
  }
  return power / (last - first);
}

/** The power of each band at `timeMs` of `to`, and at its counterpart. */
function measureBands(
  { timelines, spectrograms }: SoundInputs,
  { offsetMs, speed }: Alignment,
  timeMs: number,
  reach = SMOOTHING_REACH,
): Pair<number>[] {
  // An alignment leads from the start of a frame to the middle of its counterpart.
  const fromMs =
    offsetMs + speed * timeMs - getFrameDurationMs(timelines.from) / 2;
  return BANDS.map(band => ({
    from: measurePower(spectrograms.from, fromMs / SOUND_FRAME_MS, band, reach),
    to: measurePower(spectrograms.to, timeMs / SOUND_FRAME_MS, band, reach),
  }));
}

/** The root mean square difference of the audible bands in decibels, with `from` amplified by `powerGain`. */
function measureDistance(
  bands: Pair<number>[],
  powerGain = 1,
): { total: number; withoutGain: number } {
  let floor = INAUDIBLE_POWER;
  for (const { from, to } of bands) {
    floor = Math.max(
      floor,
      MASKED_POWER_RATIO * Math.max(powerGain * from, to),
    );
  }
  let sum = 0;
  let squares = 0;
  let totalWeight = 0;
  for (const band of bands) {
    const from = powerGain * band.from;
    const weight = (from + band.to) / (from + band.to + 2 * floor);
    const decibels = 10 * Math.log10((band.to + floor) / (from + floor));
    sum += weight * decibels;
    squares += weight * decibels * decibels;
    totalWeight += weight;
  }
  const meanSquare = squares / totalWeight;
  return {
    total: Math.sqrt(meanSquare),
    withoutGain: Math.sqrt(Math.max(0, meanSquare - (sum / totalWeight) ** 2)),
  };
}

/** From 0 for the same sound at `timeMs` of `to`, to 1 for another, over `reach` sound frames each way. */
export function measureSoundMismatch(
  inputs: SoundInputs,
  alignment: Alignment,
  timeMs: number,
  reach = SMOOTHING_REACH,
): number {
  const bands = measureBands(inputs, alignment, timeMs, reach);
  // Both sides share one masking floor, so unequal levels would read as unequal spectra.
  const powerGain = clamp(
    sumBy(bands, band => band.to) / sumBy(bands, band => band.from),
    1 / MAX_POWER_GAIN,
    MAX_POWER_GAIN,
  );
  const { total, withoutGain } = measureDistance(bands, powerGain);
  return Math.min(1, (withoutGain + GAIN_WEIGHT * total) / UNRELATED_DECIBELS);
}

function compensateLag(
  inputs: SoundInputs,
  { offsetMs, speed }: Alignment,
  soundFrames: number[],
): Alignment {
  const stride = Math.ceil(soundFrames.length / LAG_SAMPLE_COUNT);
  const samples = soundFrames.filter((_, index) => index % stride === 0);
  const candidates = range(-MAX_LAG_MS, MAX_LAG_MS + 1, LAG_STEP_MS)
    .sort((first, second) => Math.abs(first) - Math.abs(second))
    .map(lagMs => ({ offsetMs: offsetMs + lagMs, speed }));
  return (
    minBy(candidates, alignment =>
      sumBy(samples, frame =>
        measureSoundMismatch(inputs, alignment, frame * SOUND_FRAME_MS),
      ),
    ) ?? { offsetMs, speed }
  );
}

function findRunChanges(inputs: SoundInputs, run: Run): FrameRange[] {
  const timeline = inputs.timelines.to;
  const frameMs = getFrameDurationMs(timeline);
  const startMs = getFrameStartMs(timeline, run.startFrame);
  const endMs = getFrameStartMs(timeline, run.endFrame - 1) + frameMs;
  const start = Math.round(startMs / SOUND_FRAME_MS) + CUT_MARGIN_FRAMES;
  const end = Math.round(endMs / SOUND_FRAME_MS) - CUT_MARGIN_FRAMES;
  const listChangedFrames = (alignment: Alignment): number[] =>
    range(start, end).filter(
      frame =>
        measureDistance(measureBands(inputs, alignment, frame * SOUND_FRAME_MS))
          .total > CHANGED_DECIBELS,
    );
  const getNearestFrame = (soundFrame: number): number =>
    getFrameAt(timeline, soundFrame * SOUND_FRAME_MS + frameMs / 2);

  const unshifted = listChangedFrames(run.alignment);
  if (unshifted.length < MIN_CHANGE_FRAMES) {
    return [];
  }
  const shifted = listChangedFrames(
    compensateLag(inputs, run.alignment, unshifted),
  );
  return groupFrames(shifted.length < unshifted.length ? shifted : unshifted)
    .filter(change => getRangeLength(change) >= MIN_CHANGE_FRAMES)
    .map(change => {
      const startFrame =
        change.startFrame === start
          ? run.startFrame
          : getNearestFrame(change.startFrame + BLUR_FRAMES);
      const endFrame =
        change.endFrame === end
          ? run.endFrame
          : getNearestFrame(change.endFrame - BLUR_FRAMES);
      return { startFrame, endFrame: Math.max(startFrame + 1, endFrame) };
    });
}

/** The frames of `to`, within `runs`, that sound different from the frames that they match. */
export function findSoundChanges(
  inputs: SoundInputs,
  runs: Run[],
): FrameRange[] {
  return runs.flatMap(run => findRunChanges(inputs, run));
}

/** Joins the `changes` that only a pause may separate, since any two sounds are alike in it. */
export function joinAcrossPauses(
  { to }: Timelines,
  changes: FrameRange[],
): FrameRange[] {
  return mergeRanges(changes, MAX_PAUSE_MS / getFrameDurationMs(to));
}

import { minBy, range, sumBy } from 'es-toolkit';
import { createSoundTimeline } from '../../../../../domain/frameMapping';
import {
  getFrameAt,
  getFrameDurationMs,
  getFrameMiddleMs,
} from '../../../../../domain/frames';
import {
  listFramePairs,
  shiftRun,
  type Alignment,
  type Run,
} from '../alignment/alignment';
import { getRangeLength, groupFrames, intersectRanges } from '../frameRanges';
import { mapPair } from '../pair';
import { alignSounds } from './alignSounds';
import { measureSoundMismatch, type SoundInputs } from './soundChanges';
import { BAND_COUNT, SOUND_FRAME_MS } from './spectrogram';

const CUT_TIE_COST = 0.1;
const REFINEMENT_STEPS_MS = [4, 2, 1, 0.5, 0.25, 0.125];
const REFINEMENT_SAMPLE_COUNT = 100;
const REFINEMENT_REACH = 1;

/** As `measureSoundMismatch`, in the middle of a video's frame. */
export function measureFrameMismatch(
  inputs: SoundInputs,
  alignment: Alignment,
  toFrame: number,
  reach?: number,
): number {
  return measureSoundMismatch(
    inputs,
    alignment,
    getFrameMiddleMs(inputs.timelines.to, toFrame) - SOUND_FRAME_MS / 2,
    reach,
  );
}

/** Places a cut that the picture doesn't show. */
export function measureCutTieCost(
  inputs: SoundInputs,
  alignment: Alignment,
  toFrame: number,
): number {
  return CUT_TIE_COST * measureFrameMismatch(inputs, alignment, toFrame, 0);
}

/** The runs of two videos by their sound alone, with offsets in whole sound frames. */
export function alignBySound({ timelines, spectrograms }: SoundInputs): Run[] {
  const soundTimelines = mapPair(spectrograms, ({ length }) =>
    createSoundTimeline((length / BAND_COUNT) * SOUND_FRAME_MS),
  );
  const countFramesBefore = (soundFrame: number): number => {
    const timeMs = soundFrame * SOUND_FRAME_MS;
    const frame = getFrameAt(timelines.to, timeMs);
    return getFrameMiddleMs(timelines.to, frame) < timeMs ? frame + 1 : frame;
  };
  const shiftMs = (getFrameDurationMs(timelines.from) - SOUND_FRAME_MS) / 2;
  return alignSounds(soundTimelines, spectrograms)
    .map(({ startFrame, endFrame, alignment }) => ({
      startFrame: countFramesBefore(startFrame),
      endFrame: countFramesBefore(endFrame),
      alignment: { offsetMs: alignment.offsetMs + shiftMs, speed: 1 },
    }))
    .flatMap(run =>
      intersectRanges(
        [run],
        groupFrames(listFramePairs(timelines, run).map(pair => pair.to)),
      ),
    );
}

/** Finds the offset within a sound frame. */
export function refineSoundOffset(inputs: SoundInputs, run: Run): Run {
  const frames = range(
    run.startFrame,
    run.endFrame,
    Math.ceil(getRangeLength(run) / REFINEMENT_SAMPLE_COUNT),
  );
  const measureShift = (shiftMs: number) => {
    const { alignment } = shiftRun(run, shiftMs);
    const mismatch = sumBy(frames, frame =>
      measureFrameMismatch(inputs, alignment, frame, REFINEMENT_REACH),
    );
    return { shiftMs, mismatch };
  };
  let best = measureShift(0);
  for (const stepMs of REFINEMENT_STEPS_MS) {
    best = minBy(
      [
        best,
        measureShift(best.shiftMs - stepMs),
        measureShift(best.shiftMs + stepMs),
      ],
      ({ mismatch }) => mismatch,
    );
  }
  return shiftRun(run, best.shiftMs);
}

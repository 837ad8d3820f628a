import { meanBy, minBy, range, uniqBy } from 'es-toolkit';
import { getFrameDurationMs } from '../../../../domain/frames';
import {
  createAlignment,
  getAlignmentKey,
  hasSameRate,
  type Alignment,
  type Run,
} from './alignment/alignment';
import { alignVersions, finishRuns } from './alignment/alignVersions';
import { cacheFrameCosts } from './alignment/cacheFrameCosts';
import { createFrameIndex } from './alignment/frameIndex';
import { correctConvertedRuns } from './correctConvertedRuns';
import { mapPair, type Pair } from './pair';
import type { PictureInputs } from './picture/pictureChanges';
import { createPictureCosts } from './picture/pictureCosts';
import type { ShotSignatures } from './picture/shots';
import { hashSignatures, isMotionless } from './picture/similarity';
import { hashSoundByFrame } from './sound/alignSounds';
import type { SoundInputs } from './sound/soundChanges';
import {
  alignBySound,
  measureCutTieCost,
  measureFrameMismatch,
} from './sound/soundRuns';

const HASHED_MOTION_MS = 167;
const SOUND_TIE_COST = 0.05;
const SYNC_SOUND_WEIGHT = 0.2;
const NOISE_SOUND_MISMATCH = 0.1;
const NEUTRAL_SOUND_MISMATCH = 0.7;
const MAX_SAME_SOUND_MISMATCH = 0.25;
const MIN_AGREEMENT = 0.4;
const SOUND_SAMPLE_INTERVAL_FRAMES = 4;
const CACHED_SYNC_COSTS = 5;
const SOUND_SEARCH_RADIUS_FRAMES = 16;

function measurePairMismatch(
  inputs: SoundInputs,
  fromFrame: number,
  toFrame: number,
): number {
  const alignment = createAlignment(inputs.timelines, fromFrame, toFrame, 1);
  return measureFrameMismatch(inputs, alignment, toFrame);
}

/** Logarithmic, since steady sound differs little between moments, yet several times more than between exports. */
function getSyncSoundCost(mismatch: number): number {
  return (
    SYNC_SOUND_WEIGHT *
    Math.log(Math.max(NOISE_SOUND_MISMATCH, mismatch) / NEUTRAL_SOUND_MISMATCH)
  );
}

/** The frame around `nearFrame` that sounds most like `toFrame`. Hashes miss it in quiet or steady sound. */
function findNearbySoundMatch(
  inputs: SoundInputs,
  toFrame: number,
  nearFrame: number,
): number {
  const { frameCount } = inputs.timelines.from;
  const measureMismatch = (fromFrame: number): number =>
    measurePairMismatch(inputs, fromFrame, toFrame);
  const candidates =
    measureMismatch(nearFrame) < MAX_SAME_SOUND_MISMATCH
      ? []
      : range(
          Math.max(0, nearFrame - SOUND_SEARCH_RADIUS_FRAMES),
          Math.min(frameCount, nearFrame + SOUND_SEARCH_RADIUS_FRAMES + 1),
        );
  return minBy(candidates, measureMismatch) ?? nearFrame;
}

interface SoundAgreement {
  /** The run's alignment. */
  key: number;
  /** The share of the run's frames that sound the same in both versions. */
  agreement: number;
}

function measureAgreements(inputs: SoundInputs, runs: Run[]): SoundAgreement[] {
  return runs.map(({ alignment, startFrame, endFrame }) => ({
    key: getAlignmentKey(inputs.timelines, alignment),
    agreement: meanBy(
      range(startFrame, endFrame, SOUND_SAMPLE_INTERVAL_FRAMES),
      frame =>
        Number(
          measureFrameMismatch(inputs, alignment, frame) <
            MAX_SAME_SOUND_MISMATCH,
        ),
    ),
  }));
}

/** Sound that was cut with the picture agrees with several. Music that runs on under a recut agrees with one at most. */
function countAgreeingAlignments(agreements: SoundAgreement[]): number {
  const agreeing = agreements.filter(
    ({ agreement }) => agreement > MIN_AGREEMENT,
  );
  return uniqBy(agreeing, ({ key }) => key).length;
}

function alignByPicture(
  inputs: SoundInputs & PictureInputs,
  signatures: Pair<ShotSignatures>,
): Run[] {
  const { timelines, spectrograms } = inputs;
  const model = createPictureCosts(timelines, signatures);
  const hashes = mapPair(timelines, (timeline, side) =>
    hashSignatures(
      signatures[side],
      Math.max(1, Math.round(HASHED_MOTION_MS / getFrameDurationMs(timeline))),
    ),
  );
  const measureTieCost = (alignment: Alignment, toFrame: number): number =>
    SOUND_TIE_COST * measureFrameMismatch(inputs, alignment, toFrame);
  const runs = alignVersions(model, createFrameIndex(hashes), measureTieCost);
  if (!hasSameRate(timelines)) {
    return correctConvertedRuns(
      inputs,
      model,
      signatures.from.shotStarts,
      runs,
    );
  }
  const isRecut =
    runs.length > 1 || timelines.from.frameCount !== timelines.to.frameCount;
  if (!isRecut) {
    return runs;
  }
  const agreements = measureAgreements(inputs, runs);
  const agreeingCount = countAgreeingAlignments(agreements);
  if (
    agreeingCount === 0 ||
    agreements.every(({ agreement }) => agreement === 1)
  ) {
    return runs;
  }

  // In a shot that hardly moves, only the sound tells one frame from the next.
  const measureFrameCost = cacheFrameCosts(
    timelines.to.frameCount,
    CACHED_SYNC_COSTS,
    (fromFrame, toFrame) =>
      model.measureFrameCost(fromFrame, toFrame) +
      getSyncSoundCost(measurePairMismatch(inputs, fromFrame, toFrame)),
  );
  const allHashes = mapPair(hashes, (tables, side) => [
    ...tables,
    ...hashSoundByFrame(spectrograms[side], timelines[side]),
  ]);
  const findSimilarFrames = createFrameIndex(allHashes);
  const correctedRuns = alignVersions(
    { ...model, measureFrameCost },
    (toFrame, nearFrame) => [
      ...findSimilarFrames(toFrame, nearFrame),
      findNearbySoundMatch(inputs, toFrame, nearFrame),
    ],
    // Unsmoothed, so that a loud frame after the cut does not claim the quiet one before it.
    (alignment, toFrame) => measureFrameMismatch(inputs, alignment, toFrame, 0),
  );
  // If the picture missed every cut, only the corrected runs show that the sound has them.
  const isSyncSound =
    agreeingCount > 1 ||
    countAgreeingAlignments(measureAgreements(inputs, correctedRuns)) > 1;
  // Where the picture shows the frame of a cut, it outweighs the sound, which is blurred across it.
  return isSyncSound
    ? finishRuns(model, correctedRuns, (alignment, toFrame) =>
        measureCutTieCost(inputs, alignment, toFrame),
      )
    : runs;
}

export function alignVideos(
  inputs: SoundInputs & PictureInputs,
  signatures: Pair<ShotSignatures>,
): { runs: Run[]; isFrameExact: boolean } {
  // Sound over one unchanging picture, such as a podcast.
  const soundRuns =
    isMotionless(signatures.from) && isMotionless(signatures.to)
      ? alignBySound(inputs)
      : [];
  return soundRuns.length > 0
    ? { runs: soundRuns, isFrameExact: false }
    : {
        runs: alignByPicture(inputs, signatures),
        isFrameExact: hasSameRate(inputs.timelines),
      };
}

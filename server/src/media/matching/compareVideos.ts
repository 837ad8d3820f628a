import { createSoundTimeline } from '../../../../domain/frameMapping';
import {
  getFrameAt,
  getFrameDurationMs,
  getFrameMiddleMs,
  getTimebase,
} from '../../../../domain/frames';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import {
  getRateRatio,
  hasSameRate,
  listFramePairs,
  type Run,
} from './alignment/alignment';
import { mapPair, type Pair } from './pair';
import { alignVersions } from './alignment/alignVersions';
import { describeRuns } from './alignment/describeRuns';
import { createFrameIndex } from './alignment/frameIndex';
import {
  groupFrames,
  intersectRanges,
  listGaps,
  mergeRanges,
} from './frameRanges';
import { findOtherTakes } from './picture/otherTakes';
import {
  findPictureChanges,
  type PictureInputs,
} from './picture/pictureChanges';
import { createPictureCosts } from './picture/pictureCosts';
import { listSampleIndexes } from './picture/planes';
import { computeSignatures, type Signatures } from './picture/signatures';
import { hashSignatures, isMotionless } from './picture/similarity';
import { findTimecodeAreas } from './picture/timecodeAreas';
import { alignSounds } from './sound/alignSounds';
import {
  findSoundChanges,
  measureSoundMismatch,
  type SoundInputs,
} from './sound/soundChanges';
import { BAND_COUNT, SOUND_FRAME_MS } from './sound/spectrogram';

const HASHED_MOTION_MS = 167;
const SOUND_TIE_COST = 0.05;

export interface VideoInputs
  extends SoundInputs, Omit<PictureInputs, 'ignoredSamples'> {
  /** Whether one version shows picture beyond the area that `readers` hold. */
  isReframed: boolean;
}

/** Music may run on under a recut, so sound only places the cuts that the picture leaves open. */
function alignByPicture(
  inputs: VideoInputs,
  signatures: Pair<Signatures>,
): Run[] {
  const { timelines } = inputs;
  const hashes = mapPair(timelines, (timeline, side) =>
    hashSignatures(
      signatures[side],
      Math.max(1, Math.round(HASHED_MOTION_MS / getFrameDurationMs(timeline))),
    ),
  );
  return alignVersions(
    createPictureCosts(timelines, signatures),
    createFrameIndex(hashes.from, hashes.to),
    (alignment, toFrame) =>
      SOUND_TIE_COST *
      measureSoundMismatch(
        inputs,
        alignment,
        getFrameMiddleMs(timelines.to, toFrame) - SOUND_FRAME_MS / 2,
      ),
  );
}

/** For sound over one unchanging picture, such as a podcast. */
function alignBySound({ timelines, spectrograms }: VideoInputs): Run[] {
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

export function compareVideos(inputs: VideoInputs): Comparison {
  const { timelines, readers } = inputs;
  const timecodeAreas = mapPair(readers, (reader, side) =>
    findTimecodeAreas(reader, getTimebase(timelines[side])),
  );
  const ignoredSamples = [...timecodeAreas.from, ...timecodeAreas.to].flatMap(
    area => listSampleIndexes(readers.to.size, area),
  );
  const signatures = mapPair(readers, reader =>
    computeSignatures(reader, ignoredSamples),
  );
  const soundRuns =
    isMotionless(signatures.from) && isMotionless(signatures.to)
      ? alignBySound(inputs)
      : [];
  const runs =
    soundRuns.length > 0 ? soundRuns : alignByPicture(inputs, signatures);

  const picture = findPictureChanges({ ...inputs, ignoredSamples }, runs);
  const sound = findSoundChanges(inputs, runs);
  const otherTakes = findOtherTakes(timelines, signatures, {
    runs,
    picture,
    sound,
  });
  const keptRuns = intersectRanges(
    runs,
    listGaps(otherTakes, timelines.to.frameCount),
  );
  const keptRanges = mergeRanges(keptRuns);

  const isFrameExact = soundRuns.length === 0 && hasSameRate(timelines);
  const ratio = getRateRatio(timelines);
  return describeRuns(timelines, {
    runs: keptRuns,
    picture: inputs.isReframed
      ? keptRanges
      : intersectRanges(picture, keptRanges),
    sound: intersectRanges(sound, keptRanges),
    maxIgnoredGap: isFrameExact
      ? { from: 0, to: 0 }
      : { from: Math.ceil(ratio), to: Math.ceil(1 / ratio) },
  });
}

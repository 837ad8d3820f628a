import { sortBy } from 'es-toolkit';
import { getTimebase } from '../../../../domain/frames';
import type {
  Comparison,
  PictureScale,
} from '../../../../domain/schemas/comparisons';
import { getRateRatio } from './alignment/alignment';
import { describeRuns } from './alignment/describeRuns';
import { alignVideos } from './alignVideos';
import { intersectRanges, listGaps, mergeRanges } from './frameRanges';
import { mapPair } from './pair';
import { findOtherTakes, findSubtleTakes } from './picture/otherTakes';
import {
  findPictureChanges,
  type PictureInputs,
} from './picture/pictureChanges';
import { listSampleIndexes } from './picture/planes';
import { computeShotSignatures } from './picture/shots';
import { findTimecodeAreas } from './picture/timecodeAreas';
import {
  findSoundChanges,
  joinAcrossPauses,
  type SoundInputs,
} from './sound/soundChanges';

export interface VideoInputs
  extends SoundInputs, Omit<PictureInputs, 'ignoredSamples' | 'isCropped'> {
  /** Whether one version shows picture beyond the area that `readers` hold. */
  isReframed: boolean;
  pictureScale?: PictureScale;
}

export function compareVideos(inputs: VideoInputs): Comparison {
  const { timelines, readers, pictureScale } = inputs;
  const timecodeAreas = mapPair(readers, (reader, side) =>
    findTimecodeAreas(reader, getTimebase(timelines[side])),
  );
  const ignoredSamples = [...timecodeAreas.from, ...timecodeAreas.to].flatMap(
    area => listSampleIndexes(readers.to.size, area),
  );
  const signatures = mapPair(readers, reader =>
    computeShotSignatures(reader, ignoredSamples),
  );
  const pictureInputs = {
    ...inputs,
    ignoredSamples,
    isCropped: pictureScale !== undefined,
  };
  const { runs, isFrameExact } = alignVideos(pictureInputs, signatures);

  const soundChanges = findSoundChanges(inputs, runs);
  const sound = joinAcrossPauses(timelines, soundChanges);
  const subtleTakes = findSubtleTakes(pictureInputs, signatures, {
    runs,
    sound,
  });
  const picture = mergeRanges(
    sortBy(
      [...findPictureChanges(pictureInputs, signatures, runs), ...subtleTakes],
      ['startFrame'],
    ),
  );
  const otherTakes = findOtherTakes(timelines, signatures, {
    runs,
    picture,
    sound,
    subtleTakes,
  });
  const keptRuns = intersectRanges(
    runs,
    listGaps(otherTakes, timelines.to.frameCount),
  );
  const keptRanges = mergeRanges(keptRuns);

  const ratio = getRateRatio(timelines);
  const comparison = describeRuns(timelines, {
    runs: keptRuns,
    picture: inputs.isReframed
      ? keptRanges
      : intersectRanges(picture, keptRanges),
    sound: intersectRanges(
      joinAcrossPauses(timelines, intersectRanges(soundChanges, keptRanges)),
      keptRanges,
    ),
    maxIgnoredGap: isFrameExact
      ? { from: 0, to: 0 }
      : { from: Math.ceil(ratio), to: Math.ceil(1 / ratio) },
  });
  return { ...comparison, pictureScale };
}

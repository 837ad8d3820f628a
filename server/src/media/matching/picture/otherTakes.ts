import { range, sortBy, sumBy } from 'es-toolkit';
import {
  hasOverlap,
  type FrameRange,
} from '../../../../../domain/frameMapping';
import {
  listFramePairs,
  type Run,
  type Timelines,
} from '../alignment/alignment';
import {
  getRangeLength,
  intersectRanges,
  listGaps,
  mergeRanges,
} from '../frameRanges';
import type { Pair } from '../pair';
import type { Signatures } from './signatures';
import { hasUnrelatedDrift, isShotStart, sharesMotion } from './similarity';

const MIN_COVERED_SHARE = 0.5;
const MAX_OVERSHOOT_FRAMES = 2;

function splitIntoShots(
  signatures: Signatures,
  ranges: FrameRange[],
): FrameRange[] {
  return ranges.flatMap(({ startFrame, endFrame }) => {
    const cutFrames = range(startFrame + 1, endFrame).filter(frame =>
      isShotStart(signatures, frame),
    );
    return [startFrame, ...cutFrames].map((frame, index) => ({
      startFrame: frame,
      endFrame: cutFrames[index] ?? endFrame,
    }));
  });
}

function isMostlyCovered(shot: FrameRange, ranges: FrameRange[]): boolean {
  return (
    sumBy(intersectRanges(ranges, [shot]), getRangeLength) >=
    MIN_COVERED_SHARE * getRangeLength(shot)
  );
}

/**
 * The changed ranges that are another take from the same camera position, which looks alike enough
 * to align: both its motion and its sound differ, or a run has only overshot into it.
 */
export function findOtherTakes(
  timelines: Timelines,
  signatures: Pair<Signatures>,
  {
    runs,
    picture,
    sound,
  }: { runs: Run[]; picture: FrameRange[]; sound: FrameRange[] },
): FrameRange[] {
  const gaps = listGaps(runs, timelines.to.frameCount);
  const gapEdges = new Set(gaps.flatMap(gap => [gap.startFrame, gap.endFrame]));
  const overshoots = picture.filter(
    change =>
      getRangeLength(change) <= MAX_OVERSHOOT_FRAMES &&
      (gapEdges.has(change.startFrame) || gapEdges.has(change.endFrame)),
  );
  const hasOtherMotion = (shot: FrameRange): boolean => {
    const pairs = intersectRanges(runs, [shot]).flatMap(run =>
      listFramePairs(timelines, run),
    );
    return (
      !sharesMotion(signatures, pairs) || hasUnrelatedDrift(signatures, pairs)
    );
  };
  // A cut that both versions have would count as shared motion.
  const takes = splitIntoShots(signatures.to, picture).filter(
    shot => isMostlyCovered(shot, sound) && hasOtherMotion(shot),
  );
  // Elsewhere in their shot, two takes can be still, or look the same for a moment.
  const differing = mergeRanges(
    sortBy([...gaps, ...picture, ...sound], ['startFrame']),
  );
  const containsTake = (frames: FrameRange): boolean =>
    takes.some(take => hasOverlap(frames, take));
  const replacedShots = splitIntoShots(
    signatures.to,
    differing.filter(containsTake),
  ).filter(
    shot => containsTake(shot) && isMostlyCovered(shot, [...takes, ...gaps]),
  );
  const wholeTakes = intersectRanges(runs, replacedShots).filter(
    run => isMostlyCovered(run, picture) && isMostlyCovered(run, sound),
  );
  return [...overshoots, ...takes, ...wholeTakes];
}

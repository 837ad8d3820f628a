import { difference, groupBy, sortBy, sumBy } from 'es-toolkit';
import {
  hasOverlap,
  type FrameRange,
} from '../../../../../domain/frameMapping';
import {
  listFramePairs,
  type Timelines,
  type Run,
} from '../alignment/alignment';
import {
  getRangeLength,
  intersectRanges,
  listGaps,
  mergeRanges,
} from '../frameRanges';
import { mapPair, type Pair } from '../pair';
import { hasUnrelatedFineMotion } from './fineMotion';
import type { PictureInputs } from './pictureChanges';
import { splitIntoShots, type ShotSignatures } from './shots';
import {
  hasUnrelatedDrift,
  measureSharedMotion,
  sharesLargeMotion,
  sharesMotion,
} from './similarity';

const MIN_COVERED_SHARE = 0.5;
const MAX_OVERSHOOT_FRAMES = 3;
const MAX_CHANCE_MATCH_FRAMES = 12;
const MIN_FRAGMENT_SHARED_MOTION = 0.85;

interface Findings {
  runs: Run[];
  picture: FrameRange[];
  sound: FrameRange[];
  /** The result of `findSubtleTakes`. */
  subtleTakes: FrameRange[];
}

function isMostlyCovered(shot: FrameRange, ranges: FrameRange[]): boolean {
  return (
    sumBy(intersectRanges(ranges, [shot]), getRangeLength) >=
    MIN_COVERED_SHARE * getRangeLength(shot)
  );
}

function listShotPairs(
  timelines: Timelines,
  runs: Run[],
  shot: FrameRange,
): Pair<number>[] {
  return intersectRanges(runs, [shot]).flatMap(run =>
    listFramePairs(timelines, run),
  );
}

/** The matched shots with another sound whose motion differs too, even if no frame by itself shows that. */
export function findSubtleTakes(
  inputs: PictureInputs,
  signatures: Pair<ShotSignatures>,
  { runs, sound }: Pick<Findings, 'runs' | 'sound'>,
): FrameRange[] {
  return splitIntoShots(mergeRanges(runs), frame =>
    signatures.to.shotStarts.has(frame),
  )
    .filter(shot => isMostlyCovered(shot, sound))
    .filter(shot => {
      const pairs = listShotPairs(inputs.timelines, runs, shot);
      return (
        !sharesLargeMotion(signatures, pairs) &&
        hasUnrelatedFineMotion(inputs, pairs)
      );
    });
}

/** Whether `pairs` reach from cut to cut in both versions, so that no other offset could explain them. */
function spansWholeShots(
  signatures: Pair<ShotSignatures>,
  pairs: Pair<number>[],
): boolean {
  const { from, to } = mapPair(signatures, ({ shotStarts, frameCount }, side) =>
    [pairs[0]?.[side] ?? 0, (pairs.at(-1)?.[side] ?? 0) + 1].every(
      frame => frame === 0 || frame === frameCount || shotStarts.has(frame),
    ),
  );
  return from && to;
}

/**
 * The runs in `shot`, if they only follow its subject from one similar pose to the next. They were
 * selected for their similar motion, so only nearly equal motion shows the same footage.
 */
function findTakeFragments(
  timelines: Timelines,
  signatures: Pair<ShotSignatures>,
  { runs, picture, sound }: Findings,
  shot: FrameRange,
): Run[] {
  const shotRuns = intersectRanges(runs, [shot]);
  const matchedCount = sumBy(shotRuns, getRangeLength);
  const isFragmented =
    shotRuns.length > 1 ||
    matchedCount < getRangeLength(shot) - MAX_OVERSHOOT_FRAMES;
  const isMostlyChanged = [picture, sound].every(
    changes =>
      sumBy(intersectRanges(changes, shotRuns), getRangeLength) >=
      MIN_COVERED_SHARE * matchedCount,
  );
  if (!isFragmented || !isMostlyChanged) {
    return [];
  }
  const { same = [], other = [] } = groupBy(shotRuns, run => {
    const share = measureSharedMotion(
      signatures,
      listFramePairs(timelines, run),
    );
    if (share === null) {
      return 'unknown';
    }
    return share < MIN_FRAGMENT_SHARED_MOTION ? 'other' : 'same';
  });
  return other.length > 0
    ? difference(
        shotRuns,
        same.filter(run => getRangeLength(run) > MAX_CHANCE_MATCH_FRAMES),
      )
    : [];
}

/** The brief runs in otherwise new `shots`, where a subject passes through a pose that it had before. */
function findChanceMatches(
  shots: FrameRange[],
  matched: Run[],
  picture: FrameRange[],
): FrameRange[] {
  return intersectRanges(
    matched,
    shots.filter(shot => !isMostlyCovered(shot, matched)),
  ).filter(
    match =>
      getRangeLength(match) <=
      (isMostlyCovered(match, picture)
        ? MAX_CHANCE_MATCH_FRAMES
        : MAX_OVERSHOOT_FRAMES),
  );
}

/**
 * The changed ranges that are another take from the same camera position, which looks alike enough
 * to align: both its motion and its sound differ, or a run has only overshot into it.
 */
export function findOtherTakes(
  timelines: Timelines,
  signatures: Pair<ShotSignatures>,
  findings: Findings,
): FrameRange[] {
  const { runs, picture, sound, subtleTakes } = findings;
  const isShotStart = (frame: number): boolean =>
    signatures.to.shotStarts.has(frame);
  const gaps = listGaps(runs, timelines.to.frameCount);
  const gapEdges = new Set(gaps.flatMap(gap => [gap.startFrame, gap.endFrame]));
  const overshoots = picture.filter(
    change =>
      getRangeLength(change) <= MAX_OVERSHOOT_FRAMES &&
      (gapEdges.has(change.startFrame) || gapEdges.has(change.endFrame)),
  );
  const hasOtherMotion = (shot: FrameRange): boolean => {
    const pairs = listShotPairs(timelines, runs, shot);
    return (
      !sharesMotion(signatures, pairs) || hasUnrelatedDrift(signatures, pairs)
    );
  };
  // A cut that both versions have would count as shared motion.
  const takes = splitIntoShots(picture, isShotStart).filter(
    shot => isMostlyCovered(shot, sound) && hasOtherMotion(shot),
  );
  // Elsewhere in their shot, two takes can be still, or look the same for a moment.
  const differing = mergeRanges(
    sortBy([...gaps, ...picture, ...sound], ['startFrame']),
  );
  const containsTake = (frames: FrameRange): boolean =>
    takes.some(take => hasOverlap(frames, take));
  const replacedShots = splitIntoShots(
    differing.filter(containsTake),
    isShotStart,
  ).filter(
    shot => containsTake(shot) && isMostlyCovered(shot, [...takes, ...gaps]),
  );
  const wholeTakes = intersectRanges(runs, replacedShots).filter(
    run => isMostlyCovered(run, picture) && isMostlyCovered(run, sound),
  );
  const shots = splitIntoShots(
    [{ startFrame: 0, endFrame: timelines.to.frameCount }],
    isShotStart,
  );
  const newRanges = [
    ...overshoots,
    ...takes,
    ...wholeTakes,
    ...shots.flatMap(shot =>
      findTakeFragments(timelines, signatures, findings, shot),
    ),
    ...subtleTakes.filter(shot =>
      spansWholeShots(signatures, listShotPairs(timelines, runs, shot)),
    ),
  ];
  const matched = intersectRanges(
    runs,
    listGaps(newRanges, timelines.to.frameCount),
  );
  return [...newRanges, ...findChanceMatches(shots, matched, picture)];
}

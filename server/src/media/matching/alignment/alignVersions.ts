import { difference, range, uniq } from 'es-toolkit';
import {
  createAlignment,
  hasSameRate,
  listSpeeds,
  projectFrame,
  UNMATCHED_COST,
  type Alignment,
  type CostModel,
  type Run,
} from './alignment';
import { findCheapestPath } from './cheapestPath';
import { claimFrames } from './claimFrames';
import { fillGaps } from './fillGaps';
import type { FindSimilarFrames } from './frameIndex';
import { placeCuts, type MeasureTieCost } from './placeCuts';
import { sharePhase, shareSpeed } from './rateConversion';
import { joinFragments, refineOffset } from './refineOffset';
import { listMovedRuns } from './runOrder';

const HYSTERESIS_COST = 0.005;
// The first pass jumps readily, since it only collects alignments for the second.
const DISCOVERY_JUMP_FACTOR = 0.2;
// While frames match at less than this cost, the index is consulted only at intervals.
const GOOD_MATCH_COST = 0.15;
const LOOKUP_INTERVAL_FRAMES = 7;
const RESELECTION_INTERVAL_FRAMES = 32;
const NEARBY_RUN_COUNT = 6;

/** The first pass tries the alignments that the index suggests, and those next to the best paths. */
function discoverRuns(
  model: CostModel,
  findSimilarFrames: FindSimilarFrames,
): Run[] {
  const speeds = listSpeeds(model.timelines);
  const jumpCost = DISCOVERY_JUMP_FACTOR * model.jumpCost;
  return findCheapestPath(
    { ...model, jumpCost },
    {
      hysteresisCost: HYSTERESIS_COST,
      proposeAlignments: (toFrame, { leader, matched }) => {
        if (
          leader.lastFrameCost < GOOD_MATCH_COST &&
          toFrame % LOOKUP_INTERVAL_FRAMES > 0
        ) {
          return [];
        }
        const fromFrames = [
          ...[leader, ...matched.slice(0, 2)].flatMap(({ fromFrame }) =>
            range(fromFrame, fromFrame + 3),
          ),
          ...findSimilarFrames(toFrame, leader.fromFrame + 1),
        ];
        return uniq(fromFrames).flatMap(fromFrame =>
          speeds.map(speed =>
            createAlignment(model.timelines, fromFrame, toFrame, speed),
          ),
        );
      },
    },
  );
}

function isPlausibleMatch(
  model: CostModel,
  alignment: Alignment,
  toFrame: number,
): boolean {
  const fromFrame = projectFrame(model.timelines, alignment, toFrame);
  return (
    fromFrame !== null &&
    model.measureFrameCost(fromFrame, toFrame) < UNMATCHED_COST
  );
}

/** An alignment may be discovered late, so this pass offers each one to the runs around it. */
export function reselectRuns(model: CostModel, runs: Run[]): Run[] {
  const alignments = runs.map(run => run.alignment);
  let runIndex = 0;
  let plausibleAlignments: Alignment[] = [];
  let nextLookupFrame = 0;
  return findCheapestPath(model, {
    hysteresisCost: 0,
    proposeAlignments: (toFrame, { leader }) => {
      if (toFrame === runs[runIndex]?.endFrame) {
        runIndex += 1;
        // The next run may start here, since it is discovered only after a frame has failed to match.
        nextLookupFrame = 0;
      }
      const nearbyAlignments = alignments.slice(
        Math.max(0, runIndex - NEARBY_RUN_COUNT),
        runIndex + NEARBY_RUN_COUNT + 1,
      );
      if (leader.lastFrameCost >= GOOD_MATCH_COST) {
        nextLookupFrame = 0;
        return nearbyAlignments;
      }
      // Within a shot that matches well, an alignment that shows another shot keeps doing so.
      if (
        toFrame >= nextLookupFrame ||
        toFrame === runs[runIndex]?.startFrame ||
        model.isShotStart(toFrame)
      ) {
        nextLookupFrame = toFrame + RESELECTION_INTERVAL_FRAMES;
        plausibleAlignments = nearbyAlignments.filter(alignment =>
          isPlausibleMatch(model, alignment, toFrame),
        );
      }
      return plausibleAlignments;
    },
  });
}

/** Each selection joins fragments, which gives the next fit longer runs. */
function selectConvertedRuns(model: CostModel, discovered: Run[]): Run[] {
  const refined = reselectRuns(
    model,
    discovered.map(run => refineOffset(model, run)),
  );
  const joined = joinFragments(
    model,
    reselectRuns(model, shareSpeed(model, refined)),
  );
  return reselectRuns(model, sharePhase(model, joined));
}

/** Black or silence is no evidence of a move, nor that two versions are related. */
function removeBlankRuns(model: CostModel, runs: Run[]): Run[] {
  const isBlankRun = (run: Run): boolean =>
    range(run.startFrame, run.endFrame).every(model.isBlankFrame);
  const hasContent = !range(model.timelines.to.frameCount).every(
    model.isBlankFrame,
  );
  return hasContent && runs.every(isBlankRun)
    ? []
    : difference(runs, listMovedRuns(model.timelines, runs).filter(isBlankRun));
}

/** Settles the edges of the `selected` runs, and the frames that two of them share. */
export function finishRuns(
  model: CostModel,
  selected: Run[],
  measureTieCost?: MeasureTieCost,
): Run[] {
  const placed = measureTieCost
    ? placeCuts(model, selected, measureTieCost)
    : selected;
  const claimed = claimFrames(model, placed);
  return removeBlankRuns(
    model,
    hasSameRate(model.timelines) ? fillGaps(model, claimed) : claimed,
  );
}

/** The runs of `to` that show frames of `from`, ascending. Empty for unrelated versions. */
export function alignVersions(
  model: CostModel,
  findSimilarFrames: FindSimilarFrames,
  measureTieCost?: MeasureTieCost,
): Run[] {
  const discovered = discoverRuns(model, findSimilarFrames);
  const selected = hasSameRate(model.timelines)
    ? reselectRuns(model, discovered)
    : selectConvertedRuns(model, discovered);
  return finishRuns(model, selected, measureTieCost);
}

import { groupBy, meanBy, minBy, sortBy } from 'es-toolkit';
import { getRangeLength, listGaps } from '../frameRanges';
import {
  createAlignment,
  getFromRange,
  listFramePairs,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment';

const MAX_CANDIDATES_PER_GAP = 8;
const MAX_MEAN_COST = 0.75 * UNMATCHED_COST;

function measureMeanCost(model: CostModel, run: Run): number {
  const pairs = listFramePairs(model.timelines, run);
  return meanBy([...pairs.entries()], ([index, { from, to }]) => {
    const previous = pairs[index - 1];
    return (
      model.measureFrameCost(from, to) +
      (previous ? model.measureStepCost(previous.from, from, to) : 0)
    );
  });
}

/** Finds moved shots too short for the index to suggest, by the equal gaps that they leave on both sides. */
export function fillGaps(model: CostModel, runs: Run[]): Run[] {
  const { timelines } = model;
  const fromGaps = listGaps(
    runs.map(run => getFromRange(timelines, run)),
    timelines.from.frameCount,
  );
  const fromGapsByLength = groupBy(fromGaps, getRangeLength);
  const addedRuns = listGaps(runs, timelines.to.frameCount).flatMap(gap => {
    const unused = fromGapsByLength[getRangeLength(gap)] ?? [];
    const candidates = unused
      .slice(0, MAX_CANDIDATES_PER_GAP)
      .map(({ startFrame }, index) => {
        const run = {
          ...gap,
          alignment: createAlignment(timelines, startFrame, gap.startFrame, 1),
        };
        return { index, run, cost: measureMeanCost(model, run) };
      });
    const best = minBy(candidates, ({ cost }) => cost);
    if (!best || best.cost > MAX_MEAN_COST) {
      return [];
    }
    unused.splice(best.index, 1);
    return best.run;
  });
  return sortBy([...runs, ...addedRuns], ['startFrame']);
}

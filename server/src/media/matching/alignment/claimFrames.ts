import { sortBy, sumBy } from 'es-toolkit';
import { groupFrames } from '../frameRanges';
import {
  getAlignmentKey,
  listFramePairs,
  projectFrame,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment';
import type { Pair } from '../pair';

const MIN_COST_ADVANTAGE = 0.05;

/** 1 for each frame of `from` that a run shows. */
type Claims = Uint8Array;

function claimPairs(claims: Claims, pairs: Pair<number>[]): void {
  pairs.forEach(({ from }) => (claims[from] = 1));
}

/**
 * Footage that matches twice stays with the run that explains more frames, unless the other matches
 * it clearly better. The other use is new.
 */
function removeRepeats(model: CostModel, claims: Claims, runs: Run[]): Run[] {
  const candidates = runs.map(run => {
    const pairs = listFramePairs(model.timelines, run).map(({ from, to }) => ({
      run,
      from,
      to,
      cost: model.measureFrameCost(from, to),
    }));
    return {
      run,
      pairs,
      cost: sumBy(pairs, ({ cost }) => cost - UNMATCHED_COST),
    };
  });
  const owners = new Map<number, { run: Run; cost: number }>();
  for (const { pairs } of sortBy(candidates, ['cost'])) {
    const advantage = sumBy(pairs, ({ from, cost }) => {
      const owner = owners.get(from);
      return owner ? owner.cost - cost - MIN_COST_ADVANTAGE : 0;
    });
    pairs
      .filter(({ from }) => advantage > 0 || !owners.has(from))
      .forEach(pair => owners.set(pair.from, pair));
  }
  return candidates.flatMap(({ run, pairs }) => {
    const ownedPairs = pairs.filter(
      ({ from }) => owners.get(from)?.run === run,
    );
    claimPairs(claims, ownedPairs);
    return groupFrames(ownedPairs.map(({ to }) => to)).map(range => ({
      ...run,
      ...range,
    }));
  });
}

/** Claims the altered frames beyond one end of `run`, up to `limitFrame`, and counts them. */
function claimAlteredFrames(
  model: CostModel,
  claims: Claims,
  run: Run,
  direction: 1 | -1,
  limitFrame: number,
): number {
  const findFreeFrame = (toFrame: number): number | null => {
    const fromFrame = projectFrame(model.timelines, run.alignment, toFrame);
    return fromFrame !== null && !claims[fromFrame] ? fromFrame : null;
  };
  const pairs: Pair<number>[] = [];
  let to = direction > 0 ? run.endFrame : run.startFrame - 1;
  let from = findFreeFrame(to);
  while (to !== limitFrame && from !== null) {
    pairs.push({ from, to });
    to += direction;
    from = findFreeFrame(to);
  }
  const count = model.countAlteredPairs(
    pairs,
    to === limitFrame && from === null,
  );
  claimPairs(claims, pairs.slice(0, count));
  return count;
}

/**
 * Gives each frame of `from` to one run at most. Then extends the runs over footage that a
 * dissolve, an animated title or a new mix has altered too much to match by itself.
 */
export function claimFrames(model: CostModel, runs: Run[]): Run[] {
  const { timelines } = model;
  const claims = new Uint8Array(timelines.from.frameCount);
  const uniqueRuns = removeRepeats(model, claims, runs);
  const extendedRuns: Run[] = [];
  uniqueRuns.forEach((run, index) => {
    const previous = extendedRuns.at(-1);
    const lowerLimit = (previous?.endFrame ?? 0) - 1;
    const upperLimit =
      uniqueRuns[index + 1]?.startFrame ?? timelines.to.frameCount;
    const startFrame =
      run.startFrame - claimAlteredFrames(model, claims, run, -1, lowerLimit);
    const endFrame =
      run.endFrame + claimAlteredFrames(model, claims, run, 1, upperLimit);
    if (
      previous?.endFrame === startFrame &&
      getAlignmentKey(timelines, previous.alignment) ===
        getAlignmentKey(timelines, run.alignment)
    ) {
      previous.endFrame = endFrame;
    } else {
      extendedRuns.push({ ...run, startFrame, endFrame });
    }
  });
  return extendedRuns;
}

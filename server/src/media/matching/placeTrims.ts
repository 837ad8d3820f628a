import { countBy, minBy, range, sortBy, sum, sumBy } from 'es-toolkit';
import { hasOverlap, type FrameRange } from '../../../../domain/frameMapping';
import {
  createAlignment,
  getFromRange,
  projectFrame,
  shiftRun,
  type CostModel,
  type Run,
} from './alignment/alignment';
import { findCheapestIndex } from './alignment/offsetCosts';
import {
  getRangeLength,
  intersectRanges,
  listGaps,
  mergeRanges,
} from './frameRanges';
import { mapPair, type Pair } from './pair';
import { splitIntoShots } from './picture/shots';

// The search finds how much a slow shot lost, but not where: a jump costs more than its frames can repay.

// Priors, on the scale of the detail costs. Without evidence, a shot loses its end.
const TAIL_TRIM_COST = 0.025;
const HEAD_TRIM_COST = 0.075;
const EDGE_JUMP_COST = 0.1;
const INNER_JUMP_COST = 0.225;
const MIN_TRIM_PERIODS = 1.5;
// A conversion leaves this many frames unmatched where it dropped their counterpart.
const MAX_ROUNDING_GAP_FRAMES = 2;

export interface TrimInputs {
  /** The result of `addDetailCosts`. */
  model: CostModel;
  fromShotStarts: ReadonlySet<number>;
  /** The result of `findEditPeriodMs`. */
  periodMs: number;
}

/** A whole shot of `to`, aligned with the first and with the last frame of its source. */
interface Anchors {
  head: Run;
  tail: Run;
}

function listFrameCosts(model: CostModel, run: Run): number[] {
  return range(run.startFrame, run.endFrame).map(toFrame => {
    const fromFrame = projectFrame(model.timelines, run.alignment, toFrame);
    return fromFrame === null
      ? model.jumpCost
      : model.measureFrameCost(fromFrame, toFrame);
  });
}

/** Shifts `run` by whole periods, which keeps its phase. */
function createAnchors(
  { model, periodMs }: TrimInputs,
  run: Run,
  source: FrameRange,
): Anchors {
  const { offsetMs, speed } = run.alignment;
  const alignFrames = (fromFrame: number, toFrame: number): Run => {
    const target = createAlignment(model.timelines, fromFrame, toFrame, speed);
    const periods = Math.round((target.offsetMs - offsetMs) / periodMs);
    return shiftRun(run, periods * periodMs);
  };
  return {
    head: alignFrames(source.startFrame, run.startFrame),
    tail: alignFrames(source.endFrame - 1, run.endFrame - 1),
  };
}

/** Cuts from `head` to `tail` at the cheapest frame. */
function createJumpCut(model: CostModel, { head, tail }: Anchors): Run[] {
  const tailCosts = listFrameCosts(model, tail);
  let total = 0;
  const cutCosts = listFrameCosts(model, head).map(
    (cost, index) => (total += cost - (tailCosts[index] ?? 0)),
  );
  const cutFrame = head.startFrame + findCheapestIndex(cutCosts) + 1;
  return [
    { ...head, endFrame: cutFrame },
    { ...tail, startFrame: cutFrame },
  ];
}

/** The prior cost of `candidate` as the runs of the anchors' shot, between its neighbours in `runs`. */
function measureEditCost(
  { periodMs }: TrimInputs,
  { head, tail }: Anchors,
  runs: Run[],
  candidate: Run[],
): number {
  const countJumps = (first?: Run, second?: Run): number =>
    first && second
      ? Number(
          Math.abs(first.alignment.offsetMs - second.alignment.offsetMs) >
            periodMs / 2,
        )
      : 0;
  const previous = runs.findLast(run => run.startFrame < head.startFrame);
  const next = runs.find(run => run.endFrame > tail.endFrame);
  return (
    HEAD_TRIM_COST * countJumps(head, candidate[0]) +
    TAIL_TRIM_COST * countJumps(tail, candidate.at(-1)) +
    EDGE_JUMP_COST * countJumps(previous, candidate[0]) +
    EDGE_JUMP_COST * countJumps(next, candidate.at(-1)) +
    INNER_JUMP_COST * (candidate.length - 1)
  );
}

/** `runs`, with the likeliest trim in `shot` if it is shorter than `source`. */
function placeTrim(
  inputs: TrimInputs,
  runs: Run[],
  { from: source, to: shot }: Pair<FrameRange>,
): Run[] {
  const { model, periodMs } = inputs;
  const shotRuns = intersectRanges(runs, [shot]);
  if (!shotRuns[0]) {
    return runs;
  }
  const anchors = createAnchors(inputs, { ...shotRuns[0], ...shot }, source);
  const { head, tail } = anchors;
  const trimMs = tail.alignment.offsetMs - head.alignment.offsetMs;
  if (trimMs < MIN_TRIM_PERIODS * periodMs) {
    return runs;
  }
  const otherRuns = intersectRanges(
    runs,
    listGaps([shot], model.timelines.to.frameCount),
  );
  const best = minBy(
    [shotRuns, [head], [tail], createJumpCut(model, anchors)],
    candidate =>
      measureEditCost(inputs, anchors, runs, candidate) +
      sumBy(candidate, run => sum(listFrameCosts(model, run))),
  );
  return sortBy([...otherRuns, ...best], ['startFrame']);
}

/** The matched shots of `to` that are the only use of one shot of `from`, each with that shot. */
function listUniqueShots(
  { model, fromShotStarts }: TrimInputs,
  runs: Run[],
): Pair<FrameRange>[] {
  const { timelines } = model;
  const fromShots = splitIntoShots(
    [{ startFrame: 0, endFrame: timelines.from.frameCount }],
    frame => fromShotStarts.has(frame),
  );
  const pairs = splitIntoShots(mergeRanges(runs), model.isShotStart).flatMap(
    to => {
      const usedRanges = intersectRanges(runs, [to]).map(run =>
        getFromRange(timelines, run),
      );
      return fromShots
        .filter(from => usedRanges.some(used => hasOverlap(used, from)))
        .map(from => ({ from, to }));
    },
  );
  const counts = mapPair(timelines, (_, side) =>
    countBy(pairs, pair => pair[side].startFrame),
  );
  return pairs.filter(
    ({ from, to }) =>
      counts.from[from.startFrame] === 1 && counts.to[to.startFrame] === 1,
  );
}

/**
 * Decides whether each shortened shot lost its head, its tail or its middle. Skips the shots that
 * overlap `syncRuns`, and those beside new footage, which may cover the missing part.
 */
export function placeTrims(
  inputs: TrimInputs,
  runs: Run[],
  syncRuns: Run[],
): Run[] {
  const gapEdges = new Set(
    listGaps(runs, inputs.model.timelines.to.frameCount)
      .filter(gap => getRangeLength(gap) > MAX_ROUNDING_GAP_FRAMES)
      .flatMap(gap => [gap.startFrame, gap.endFrame]),
  );
  return listUniqueShots(inputs, runs)
    .filter(
      ({ to }) =>
        !gapEdges.has(to.startFrame) &&
        !gapEdges.has(to.endFrame) &&
        !syncRuns.some(run => hasOverlap(run, to)),
    )
    .reduce((placed, shots) => placeTrim(inputs, placed, shots), runs);
}

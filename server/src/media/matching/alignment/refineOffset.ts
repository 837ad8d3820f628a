import { sumBy } from 'es-toolkit';
import { getFrameDurationMs } from '../../../../../domain/frames';
import {
  listFramePairs,
  projectFrame,
  shiftRun,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment';
import { findCheapestShiftMs } from './offsetCosts';

// What noise may add to the cost of a run, as a fraction of a jump's cost.
const RUN_NOISE_TOLERANCE = 0.2;
const FRAME_NOISE_COST = 0.015;

/** Finds the offset within a frame, which decides the frames that a rate conversion repeats or drops. */
export function refineOffset(model: CostModel, run: Run): Run {
  const frameMs = getFrameDurationMs(model.timelines.from);
  return shiftRun(run, findCheapestShiftMs(model, [run], frameMs));
}

/** As `refineOffset`, for an offset that other evidence gave. It changes only if frames match clearly better. */
export function correctOffset(model: CostModel, run: Run): Run {
  const biasedModel: CostModel = {
    ...model,
    measureFrameCost: (fromFrame, toFrame) =>
      model.measureFrameCost(fromFrame, toFrame) +
      (fromFrame === projectFrame(model.timelines, run.alignment, toFrame)
        ? 0
        : FRAME_NOISE_COST),
  };
  const refined = refineOffset(biasedModel, run);
  return measureRunCost(biasedModel, refined) < measureRunCost(model, run)
    ? refined
    : run;
}

export function measureRunCost(model: CostModel, run: Run): number {
  return sumBy(
    listFramePairs(model.timelines, run),
    ({ from, to }) => model.measureFrameCost(from, to) - UNMATCHED_COST,
  );
}

/** Whether `replacement` explains the frames of `runs` about as well as they do. */
export function isWithinNoise(
  model: CostModel,
  replacement: Run,
  runs: Run[],
): boolean {
  const addedCost =
    measureRunCost(model, replacement) -
    sumBy(runs, run => measureRunCost(model, run));
  return addedCost <= RUN_NOISE_TOLERANCE * model.jumpCost;
}

/** Groups the adjoining runs whose offsets differ by less than half a frame. */
function groupFragments(
  { timelines }: CostModel,
  runs: Run[],
): [Run, ...Run[]][] {
  const maxDistanceMs = getFrameDurationMs(timelines.from) / 2;
  const groups: [Run, ...Run[]][] = [];
  runs.forEach((run, index) => {
    const previous = runs[index - 1];
    if (
      previous?.endFrame === run.startFrame &&
      previous.alignment.speed === run.alignment.speed &&
      Math.abs(previous.alignment.offsetMs - run.alignment.offsetMs) <
        maxDistanceMs
    ) {
      groups.at(-1)?.push(run);
    } else {
      groups.push([run]);
    }
  });
  return groups;
}

/** Joins the runs that one offset explains, which then also fixes it within a motionless shot. */
export function joinFragments(model: CostModel, runs: Run[]): Run[] {
  return groupFragments(model, runs).flatMap(group => {
    const [first, ...others] = group;
    const last = others.at(-1);
    if (!last) {
      return first;
    }
    const joined = refineOffset(model, { ...first, endFrame: last.endFrame });
    return isWithinNoise(model, joined, group) ? joined : group;
  });
}

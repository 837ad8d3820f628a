/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { range } from 'es-toolkit';
import {
  getFrameDurationMs,
  getFrameStartMs,
  POSITION_TOLERANCE_MS,
} from '../../../../../domain/frames';
import {
  projectFrame,
  shiftRun,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment';

export const STEPS_PER_FRAME = 200;
const ROUNDING_COST = 1e-9;

/** The length of one step, by which offsets within a frame of `from` are searched. */
export function getStepMs({ timelines }: CostModel): number {
  return getFrameDurationMs(timelines.from) / STEPS_PER_FRAME;
}

/** The cost of `runs` under each shift of their offsets, from `-reach` to `reach` steps. */
export function measureShiftCosts(
  model: CostModel,
  runs: Run[],
  reach: number,
): number[] {
  const { timelines } = model;
  const stepMs = getStepMs(model);
  // A frame's cost changes only at the steps where it reaches the next frame of `from`.
  const increments = new Float64Array(2 * reach + 1);
  for (const run of runs) {
    const { offsetMs, speed } = shiftRun(run, -reach * stepMs).alignment;
    for (let toFrame = run.startFrame; toFrame < run.endFrame; toFrame += 1) {
      const firstMs =
        offsetMs +
        speed * getFrameStartMs(timelines.to, toFrame) +
        POSITION_TOLERANCE_MS;
      let previousCost = 0;
      let step = 0;
      while (step < increments.length) {
        const alignment = { offsetMs: offsetMs + step * stepMs, speed };
        const fromFrame = projectFrame(timelines, alignment, toFrame);
        const cost =
          fromFrame === null
            ? UNMATCHED_COST
            : model.measureFrameCost(fromFrame, toFrame);
        increments[step]! += cost - previousCost;
        previousCost = cost;
        const nextMs = getFrameStartMs(timelines.from, (fromFrame ?? -1) + 1);
        step = Math.max(step + 1, Math.ceil((nextMs - firstMs) / stepMs));
      }
    }
  }
  let total = 0;
  return Array.from(increments, increment => (total += increment));
}

/** The middle one of the indexes that have the lowest cost. */
export function findCheapestIndex(costs: number[]): number {
  const lowestCost = costs.reduce((lowest, cost) => Math.min(lowest, cost));
  const indexes = range(costs.length).filter(
    index => costs[index]! <= lowestCost + ROUNDING_COST,
  );
  return indexes[Math.floor(indexes.length / 2)]!;
}

/** The one shift, of up to `maxShiftMs` either way, under which `runs` cost least. */
export function findCheapestShiftMs(
  model: CostModel,
  runs: Run[],
  maxShiftMs: number,
): number {
  const stepMs = getStepMs(model);
  const reach = Math.round(maxShiftMs / stepMs);
  return (
    stepMs * (findCheapestIndex(measureShiftCosts(model, runs, reach)) - reach)
  );
}

import { minBy, range, sumBy } from 'es-toolkit';
import {
  getFrameDurationMs,
  getFrameStartMs,
} from '../../../../../domain/frames';
import { mapPair } from '../pair';
import { listSpeeds, shiftRun, type CostModel, type Run } from './alignment';
import {
  findCheapestIndex,
  getStepMs,
  measureShiftCosts,
  STEPS_PER_FRAME,
} from './offsetCosts';
import {
  correctOffset,
  isWithinNoise,
  measureRunCost,
  refineOffset,
} from './refineOffset';

// One conversion usually made every run, so the shots that move show how it treated those that don't.

const SEARCHED_PERIODS = [0, -1, 1];

interface Fit {
  runs: Run[];
  cost: number;
  periodMs: number;
}

/** Keeps the counterpart of the run's middle frame. */
function changeSpeed({ timelines }: CostModel, run: Run, speed: number): Run {
  const { startFrame, endFrame, alignment } = run;
  const middleMs = getFrameStartMs(
    timelines.to,
    Math.floor((startFrame + endFrame) / 2),
  );
  const offsetMs = alignment.offsetMs + (alignment.speed - speed) * middleMs;
  return { ...run, alignment: { offsetMs, speed } };
}

/** Gives the speed that fits all runs best to each run that doesn't contradict it. */
export function shareSpeed(model: CostModel, runs: Run[]): Run[] {
  const fits = listSpeeds(model.timelines).map(speed =>
    runs.map(run => refineOffset(model, changeSpeed(model, run, speed))),
  );
  const best = minBy(fits, fit =>
    sumBy(fit, run => measureRunCost(model, run)),
  );
  return runs.map((run, index) => {
    const changed = best?.[index] ?? run;
    return isWithinNoise(model, changed, [run]) ? changed : run;
  });
}

/** The cheapest offsets for `runs` that are whole numbers of `periodMs` apart. */
function fitPhase(model: CostModel, runs: Run[], periodMs: number): Fit {
  const stepMs = getStepMs(model);
  const reach = Math.ceil((SEARCHED_PERIODS.length * periodMs) / 2 / stepMs);
  const curves = runs.map(run => ({
    run,
    costs: measureShiftCosts(model, [run], reach),
  }));
  const applyPhase = (phaseStep: number): Fit => {
    const fit: Fit = { runs: [], cost: 0, periodMs };
    for (const { run, costs } of curves) {
      const periods =
        phaseStep / STEPS_PER_FRAME - run.alignment.offsetMs / periodMs;
      const getCost = (shiftMs: number): number =>
        costs[reach + Math.round(shiftMs / stepMs)] ?? Infinity;
      const shiftsMs = SEARCHED_PERIODS.map(
        period => (periods - Math.round(periods) + period) * periodMs,
      );
      const shiftMs = minBy(shiftsMs, getCost) ?? 0;
      fit.runs.push(shiftRun(run, shiftMs));
      fit.cost += getCost(shiftMs);
    }
    return fit;
  };
  return applyPhase(
    findCheapestIndex(
      range(STEPS_PER_FRAME).map(step => applyPhase(step).cost),
    ),
  );
}

function fitPeriod(model: CostModel, runs: Run[]): Fit {
  const { from, to } = mapPair(model.timelines, timeline =>
    fitPhase(model, runs, getFrameDurationMs(timeline)),
  );
  return to.cost < from.cost ? to : from;
}

/** The frame duration of the version that was edited. */
export function findEditPeriodMs(model: CostModel, runs: Run[]): number {
  return fitPeriod(model, runs).periodMs;
}

/** A cut moves footage by whole frames of the version that was edited, so all runs have one phase. */
export function sharePhase(model: CostModel, runs: Run[]): Run[] {
  if (runs.length < 2) {
    return runs;
  }
  return fitPeriod(model, runs).runs.map(run => correctOffset(model, run));
}

import { range, sumBy } from 'es-toolkit';
import { getFrameDurationMs } from '../../../../../domain/frames';
import {
  listFramePairs,
  projectFrame,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment';

const STEPS_PER_FRAME = 100;
// What noise may add to the cost of joined runs, as a fraction of a jump's cost.
const JOIN_TOLERANCE = 0.2;

/** Finds the offset within a frame, which decides the frames that a rate conversion repeats or drops. */
export function refineOffset(model: CostModel, run: Run): Run {
  const { offsetMs, speed } = run.alignment;
  const stepMs = getFrameDurationMs(model.timelines.from) / STEPS_PER_FRAME;
  const candidates = range(-STEPS_PER_FRAME, STEPS_PER_FRAME + 1).map(step => ({
    alignment: { offsetMs: offsetMs + step * stepMs, speed },
    cost: 0,
  }));
  for (let toFrame = run.startFrame; toFrame < run.endFrame; toFrame += 1) {
    let measuredFrame: number | null = null;
    let frameCost = UNMATCHED_COST;
    for (const candidate of candidates) {
      const fromFrame = projectFrame(
        model.timelines,
        candidate.alignment,
        toFrame,
      );
      if (fromFrame !== measuredFrame) {
        measuredFrame = fromFrame;
        frameCost =
          fromFrame === null
            ? UNMATCHED_COST
            : model.measureFrameCost(fromFrame, toFrame);
      }
      candidate.cost += frameCost;
    }
  }
  const lowestCost = Math.min(...candidates.map(({ cost }) => cost));
  const cheapest = candidates.filter(({ cost }) => cost === lowestCost);
  const { alignment } = cheapest[Math.floor(cheapest.length / 2)] ?? run;
  return { ...run, alignment };
}

function measureRunCost(model: CostModel, run: Run): number {
  return sumBy(
    listFramePairs(model.timelines, run),
    ({ from, to }) => model.measureFrameCost(from, to) - UNMATCHED_COST,
  );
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
    const addedCost =
      measureRunCost(model, joined) -
      sumBy(group, run => measureRunCost(model, run));
    return addedCost <= JOIN_TOLERANCE * model.jumpCost ? joined : group;
  });
}

import { range } from 'es-toolkit';
import { getFrameDurationMs } from '../../../../../domain/frames';
import {
  projectFrame,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment';

const STEPS_PER_FRAME = 100;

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

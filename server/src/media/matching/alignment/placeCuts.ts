import {
  projectFrame,
  type Alignment,
  type CostModel,
  type Run,
} from './alignment';

// A cut skips one step, so at full weight it would settle on the noisiest step near it.
const STEP_WEIGHT = 0.05;
// Sound is blurred across a cut, so one frame's worth of it must not move a cut off a shot's start.
const SHOT_START_BONUS = 0.06;

/** Evidence that may move a cut, but must not cause one. */
export type MeasureTieCost = (alignment: Alignment, toFrame: number) => number;

/** The cheapest first frame for `next`, searched outward until the cost exceeds that of a jump. */
function findCutFrame(
  model: CostModel,
  measureTieCost: MeasureTieCost,
  previous: Run,
  next: Run,
): number {
  const project = ({ alignment }: Run, toFrame: number): number | null =>
    projectFrame(model.timelines, alignment, toFrame);
  /** The cost of `toFrame` in `run`, with that of the step into `stepFrame`. */
  const measureCost = (
    run: Run,
    toFrame: number,
    stepFrame: number,
  ): number => {
    const stepStart = project(run, stepFrame - 1);
    const stepEnd = project(run, stepFrame);
    return stepStart === null || stepEnd === null
      ? Infinity
      : model.measureFrameCost(
          toFrame === stepFrame ? stepEnd : stepStart,
          toFrame,
        ) +
          STEP_WEIGHT * model.measureStepCost(stepStart, stepEnd, stepFrame) +
          measureTieCost(run.alignment, toFrame);
  };

  const getBonus = (frame: number): number =>
    model.isShotStart(frame) ? SHOT_START_BONUS : 0;

  let best = { frame: next.startFrame, cost: -getBonus(next.startFrame) };
  for (const direction of [1, -1]) {
    let cost = 0;
    let frame = next.startFrame + direction;
    while (
      frame > previous.startFrame &&
      frame < next.endFrame &&
      cost < model.jumpCost
    ) {
      const crossedFrame = direction > 0 ? frame - 1 : frame;
      cost +=
        direction *
        (measureCost(previous, crossedFrame, crossedFrame) -
          measureCost(next, crossedFrame, crossedFrame + 1));
      if (cost - getBonus(frame) < best.cost) {
        best = { frame, cost: cost - getBonus(frame) };
      }
      frame += direction;
    }
  }
  return best.frame;
}

/** Moves each cut between two adjoining runs to its cheapest frame, counting `measureTieCost` too. */
export function placeCuts(
  model: CostModel,
  runs: Run[],
  measureTieCost: MeasureTieCost,
): Run[] {
  const placed = runs.map(run => ({ ...run }));
  placed.forEach((next, index) => {
    const previous = placed[index - 1];
    if (previous?.endFrame === next.startFrame) {
      const cutFrame = findCutFrame(model, measureTieCost, previous, next);
      previous.endFrame = cutFrame;
      next.startFrame = cutFrame;
    }
  });
  return placed;
}

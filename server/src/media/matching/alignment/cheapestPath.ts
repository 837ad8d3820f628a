import {
  getAlignmentKey,
  projectFrame,
  UNMATCHED_COST,
  type Alignment,
  type CostModel,
  type Run,
} from './alignment';

// A Viterbi search with a beam. Each frame of `to` continues a run, jumps to another, or is unmatched.

const BEAM_WIDTH = 8;
// These four are fractions of a jump's cost.
const SHOT_START_JUMP_COST = 0.2;
const GAP_EDGE_COST = 0.75;
const BACKWARD_JUMP_COST = 0.4;
const BEAM_MARGIN = 1.1;
// Of identical copies of a shot, this selects the nearest.
const COST_PER_DISTANCE_DOUBLING = 0.005;

interface Segment {
  /** Null for unmatched frames. */
  alignment: Alignment | null;
  startFrame: number;
  orderCost: number;
  previous: Segment | null;
}

interface Path {
  segment: Segment;
  cost: number;
  /** The part of `cost` that the last frame added. */
  lastFrameCost: number;
  /** The last matched frame of `from`. */
  fromFrame: number;
}

interface MatchedPath extends Path {
  alignment: Alignment;
}

interface Beam {
  /** Paths whose last frame is matched, cheapest first. */
  matched: MatchedPath[];
  unmatched: Path;
  leader: Path;
}

interface PathSearch {
  proposeAlignments(toFrame: number, beam: Beam): Alignment[];
  /** Charged per frame to every path but the leader, so that noise cannot add up to a jump. */
  hysteresisCost: number;
}

function measureOrderCost(
  jumpCost: number,
  origin: Path,
  fromFrame: number,
): number {
  const distance = fromFrame - origin.fromFrame - 1;
  return (
    COST_PER_DISTANCE_DOUBLING * Math.log2(1 + Math.abs(distance)) +
    (distance < 0 ? BACKWARD_JUMP_COST * jumpCost : 0)
  );
}

/** The cheapest way to start a run at `toFrame`, without that frame's own cost. */
function startRun(
  jumpCost: number,
  { matched: [best], unmatched }: Beam,
  alignment: Alignment,
  fromFrame: number,
  toFrame: number,
): Pick<Path, 'segment' | 'cost'> {
  const costAfterGap = unmatched.cost + GAP_EDGE_COST * jumpCost;
  const costAfterRun = (best?.cost ?? Infinity) + jumpCost;
  const origin = best && costAfterRun <= costAfterGap ? best : unmatched;
  const orderCost = measureOrderCost(jumpCost, origin, fromFrame);
  return {
    segment: {
      alignment,
      startFrame: toFrame,
      orderCost,
      previous: origin.segment,
    },
    cost: Math.min(costAfterGap, costAfterRun) + orderCost,
  };
}

function advanceUnmatched(
  jumpCost: number,
  { matched: [best], unmatched }: Beam,
  toFrame: number,
): Path {
  const costAfterRun = (best?.cost ?? Infinity) + GAP_EDGE_COST * jumpCost;
  const startsGap = best && costAfterRun < unmatched.cost;
  return {
    segment: startsGap
      ? {
          alignment: null,
          startFrame: toFrame,
          orderCost: 0,
          previous: best.segment,
        }
      : unmatched.segment,
    cost: Math.min(costAfterRun, unmatched.cost) + UNMATCHED_COST,
    lastFrameCost: UNMATCHED_COST,
    fromFrame: (startsGap ? best : unmatched).fromFrame,
  };
}

function advanceMatched(
  model: CostModel,
  jumpCost: number,
  search: PathSearch,
  beam: Beam,
  toFrame: number,
): MatchedPath[] {
  const paths = new Map<number, MatchedPath>();
  const addPath = (alignment: Alignment, previous?: Path): void => {
    const key = getAlignmentKey(model.timelines, alignment);
    const fromFrame = projectFrame(model.timelines, alignment, toFrame);
    if (fromFrame === null || paths.has(key)) {
      return;
    }
    const started = startRun(jumpCost, beam, alignment, fromFrame, toFrame);
    const stepCost = previous
      ? model.measureStepCost(previous.fromFrame, fromFrame, toFrame)
      : 0;
    const continues = previous && previous.cost + stepCost <= started.cost;
    const frameCost =
      model.measureFrameCost(fromFrame, toFrame) +
      (previous === beam.leader ? 0 : search.hysteresisCost);
    paths.set(key, {
      alignment,
      segment: (continues ? previous : started).segment,
      cost: (continues ? previous.cost + stepCost : started.cost) + frameCost,
      lastFrameCost: stepCost + frameCost,
      fromFrame,
    });
  };
  beam.matched.forEach(path => addPath(path.alignment, path));
  search
    .proposeAlignments(toFrame, beam)
    .forEach(alignment => addPath(alignment));
  return [...paths.values()];
}

function pruneBeam(
  model: CostModel,
  paths: MatchedPath[],
  unmatched: Path,
): Beam {
  // A new path has had no time to earn back its order cost.
  const getRank = (path: Path): number => path.cost - path.segment.orderCost;
  const lowestCost = Math.min(unmatched.cost, ...paths.map(path => path.cost));
  const matched = paths
    .filter(path => getRank(path) < lowestCost + BEAM_MARGIN * model.jumpCost)
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, BEAM_WIDTH)
    .sort((first, second) => first.cost - second.cost);
  const [best] = matched;
  const leader = best && best.cost <= unmatched.cost ? best : unmatched;
  return { matched, unmatched, leader };
}

function listRuns(path: Path, frameCount: number): Run[] {
  const runs: Run[] = [];
  let endFrame = frameCount;
  for (
    let segment: Segment | null = path.segment;
    segment;
    segment = segment.previous
  ) {
    const { alignment, startFrame } = segment;
    if (alignment) {
      runs.push({ alignment, startFrame, endFrame });
    }
    endFrame = startFrame;
  }
  return runs.reverse();
}

/** The runs of the cheapest path through `to`. Two of them may show the same frames of `from`. */
export function findCheapestPath(model: CostModel, search: PathSearch): Run[] {
  const { frameCount } = model.timelines.to;
  const emptyPath: Path = {
    segment: { alignment: null, startFrame: 0, orderCost: 0, previous: null },
    cost: 0,
    lastFrameCost: UNMATCHED_COST,
    fromFrame: -1,
  };
  let beam: Beam = { matched: [], unmatched: emptyPath, leader: emptyPath };
  for (let toFrame = 0; toFrame < frameCount; toFrame += 1) {
    const jumpCost =
      model.jumpCost * (model.isShotStart(toFrame) ? SHOT_START_JUMP_COST : 1);
    beam = pruneBeam(
      model,
      advanceMatched(model, jumpCost, search, beam, toFrame),
      advanceUnmatched(jumpCost, beam, toFrame),
    );
  }
  return listRuns(beam.leader, frameCount);
}

import { range, takeWhile } from 'es-toolkit';
import type { CostModel, Timelines } from '../alignment/alignment';
import type { Pair } from '../pair';
import type { Signatures } from './signatures';
import {
  isFlatFrame,
  isMostlyIdentical,
  isShotStart,
  measureEdgeDistance,
  measureMotion,
  measureResidual,
  NOISE_MOTION_ENERGY,
  sharesMotion,
} from './similarity';

const JUMP_COST = 2;
const CACHED_COSTS_PER_FRAME = 13;

// Edges say whether two frames show the same shot.
const FREE_EDGE_DISTANCE = 0.25;
const EDGE_WEIGHT = 1.6;
// The residual and the motion say which of its frames. Both ignore what codecs cause.
const NOISE_RESIDUAL = 0.3;
const RESIDUAL_WEIGHT = 0.05;

// Under a dissolve or an overlay, footage keeps some of its edges and some of its motion.
const MAX_ALTERED_EDGE_DISTANCE = 0.7;
const MAX_FLASH_FRAMES = 3;

/** Every pass tries the same few frames of `from` for a frame of `to`, so their costs are kept. */
function cacheFrameCosts(
  frameCount: number,
  measureFrameCost: CostModel['measureFrameCost'],
): CostModel['measureFrameCost'] {
  const fromFrames = new Int32Array(frameCount * CACHED_COSTS_PER_FRAME).fill(
    -1,
  );
  const costs = new Float64Array(fromFrames.length);
  return (fromFrame, toFrame) => {
    const slot =
      toFrame * CACHED_COSTS_PER_FRAME + (fromFrame % CACHED_COSTS_PER_FRAME);
    if (fromFrames[slot] !== fromFrame) {
      fromFrames[slot] = fromFrame;
      costs[slot] = measureFrameCost(fromFrame, toFrame);
    }
    return costs[slot] ?? 0;
  };
}

export function createPictureCosts(
  timelines: Timelines,
  signatures: Pair<Signatures>,
): CostModel {
  const shotStarts = new Set(
    range(1, signatures.to.frameCount).filter(frame =>
      isShotStart(signatures.to, frame),
    ),
  );
  return {
    timelines,
    jumpCost: JUMP_COST,
    isShotStart: toFrame => shotStarts.has(toFrame),
    measureFrameCost: cacheFrameCosts(
      signatures.to.frameCount,
      (fromFrame, toFrame) => {
        const edgeDistance = measureEdgeDistance(
          signatures,
          fromFrame,
          toFrame,
        );
        const residual = measureResidual(signatures, fromFrame, toFrame);
        return (
          EDGE_WEIGHT * Math.max(0, edgeDistance - FREE_EDGE_DISTANCE) +
          RESIDUAL_WEIGHT * Math.log(Math.max(1, residual / NOISE_RESIDUAL))
        );
      },
    ),
    measureStepCost: (previousFromFrame, fromFrame, toFrame) => {
      const { fromEnergy, toEnergy, product } = measureMotion(
        signatures,
        { from: previousFromFrame, to: toFrame - 1 },
        { from: fromFrame, to: toFrame },
      );
      const energy = fromEnergy + toEnergy;
      return (energy - 2 * product) / (energy + NOISE_MOTION_ENERGY);
    },
    countAlteredPairs: (pairs, fillsGap) => {
      const similarPairs = takeWhile(
        pairs,
        ({ from, to }) =>
          measureEdgeDistance(signatures, from, to) <
            MAX_ALTERED_EDGE_DISTANCE ||
          isMostlyIdentical(signatures, from, to),
      );
      const count = sharesMotion(signatures, similarPairs)
        ? similarPairs.length
        : 0;
      return fillsGap && pairs.length - count <= MAX_FLASH_FRAMES
        ? pairs.length
        : count;
    },
    isBlankFrame: toFrame => isFlatFrame(signatures.to, toFrame),
  };
}

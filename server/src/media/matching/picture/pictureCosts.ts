import { takeWhile } from 'es-toolkit';
import type { CostModel, Timelines } from '../alignment/alignment';
import { cacheFrameCosts } from '../alignment/cacheFrameCosts';
import type { Pair } from '../pair';
import type { ShotSignatures } from './shots';
import { getSignature } from './signatures';
import {
  isFlatFrame,
  isMostlyIdentical,
  measureEdgeDistance,
  measureMotion,
  measureResidual,
  NOISE_MOTION_ENERGY,
  sharesMotion,
} from './similarity';

const JUMP_COST = 2;
const CACHED_FRAME_COSTS = 13;
const CACHED_STEP_COSTS = 5;

// Edges say whether two frames show the same shot.
const FREE_EDGE_DISTANCE = 0.25;
const EDGE_WEIGHT = 1.6;
// The residual and the motion say which of its frames. Both ignore what codecs cause.
const NOISE_RESIDUAL = 0.3;
const RESIDUAL_WEIGHT = 0.05;

// Under a dissolve or an overlay, footage keeps some of its edges and some of its motion.
const MAX_ALTERED_EDGE_DISTANCE = 0.7;
const MAX_FLASH_FRAMES = 3;

function measureMotionCost(
  signatures: Pair<ShotSignatures>,
  previousFromFrame: number,
  fromFrame: number,
  toFrame: number,
): number {
  const { fromEnergy, toEnergy, product } = measureMotion(
    signatures,
    { from: previousFromFrame, to: toFrame - 1 },
    { from: fromFrame, to: toFrame },
  );
  const energy = fromEnergy + toEnergy;
  return (energy - 2 * product) / (energy + NOISE_MOTION_ENERGY);
}

export function createPictureCosts(
  timelines: Timelines,
  signatures: Pair<ShotSignatures>,
): CostModel {
  const { frameCount } = signatures.to;
  const measureSingleStepCost = cacheFrameCosts(
    frameCount,
    CACHED_STEP_COSTS,
    (fromFrame, toFrame) =>
      measureMotionCost(signatures, fromFrame - 1, fromFrame, toFrame),
  );
  return {
    timelines,
    jumpCost: JUMP_COST,
    isShotStart: toFrame => signatures.to.shotStarts.has(toFrame),
    measureFrameCost: cacheFrameCosts(
      frameCount,
      CACHED_FRAME_COSTS,
      (fromFrame, toFrame) => {
        const edgeDistance = measureEdgeDistance(
          signatures,
          fromFrame,
          toFrame,
        );
        const residual = measureResidual(
          getSignature(signatures.from, fromFrame),
          getSignature(signatures.to, toFrame),
        );
        return (
          EDGE_WEIGHT * Math.max(0, edgeDistance - FREE_EDGE_DISTANCE) +
          RESIDUAL_WEIGHT * Math.log(Math.max(1, residual / NOISE_RESIDUAL))
        );
      },
    ),
    measureStepCost: (previousFromFrame, fromFrame, toFrame) =>
      previousFromFrame === fromFrame - 1
        ? measureSingleStepCost(fromFrame, toFrame)
        : measureMotionCost(signatures, previousFromFrame, fromFrame, toFrame),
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

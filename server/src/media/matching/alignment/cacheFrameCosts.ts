import type { CostModel } from './alignment';

/** Every pass tries the same few frames of `from` for a frame of `to`, so up to `slotCount` costs are kept for each. */
export function cacheFrameCosts(
  frameCount: number,
  slotCount: number,
  measureCost: CostModel['measureFrameCost'],
): CostModel['measureFrameCost'] {
  const fromFrames = new Int32Array(frameCount * slotCount).fill(-1);
  const costs = new Float64Array(fromFrames.length);
  return (fromFrame, toFrame) => {
    const slot = toFrame * slotCount + (fromFrame % slotCount);
    if (fromFrames[slot] !== fromFrame) {
      fromFrames[slot] = fromFrame;
      costs[slot] = measureCost(fromFrame, toFrame);
    }
    return costs[slot] ?? 0;
  };
}

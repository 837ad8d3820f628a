import type { CostModel } from '../alignment/alignment';
import { cacheFrameCosts } from '../alignment/cacheFrameCosts';
import { mapPair } from '../pair';
import type { PictureInputs } from './pictureChanges';
import { measureResidual } from './similarity';

const CACHED_FRAME_COSTS = 7;
const NOISE_RESIDUAL = 0.25;
const RESIDUAL_WEIGHT = 0.05;

/**
 * Adds the residual of every luma sample to the frame costs of `model`. That tells apart the frames
 * of a slow shot, whose signatures are equal, but is too slow for a search.
 */
export function addDetailCosts(
  { readers, ignoredSamples }: PictureInputs,
  model: CostModel,
): CostModel {
  const readLuma = mapPair(readers, reader => {
    const luma = new Uint8Array(reader.size.width * reader.size.height);
    return (frame: number): Uint8Array => {
      luma.set(reader.readFrame(frame).subarray(0, luma.length));
      ignoredSamples.forEach(index => (luma[index] = 0));
      return luma;
    };
  });
  return {
    ...model,
    measureFrameCost: cacheFrameCosts(
      readers.to.frameCount,
      CACHED_FRAME_COSTS,
      (fromFrame, toFrame) => {
        const residual = measureResidual(
          readLuma.from(fromFrame),
          readLuma.to(toFrame),
        );
        return (
          model.measureFrameCost(fromFrame, toFrame) +
          RESIDUAL_WEIGHT * Math.log1p(residual / NOISE_RESIDUAL)
        );
      },
    ),
  };
}

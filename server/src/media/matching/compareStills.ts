import { clamp, minBy, sortBy, uniq } from 'es-toolkit';
import sharp from 'sharp';
import type {
  ChangedRegion,
  Comparison,
  PictureScale,
} from '../../../../domain/schemas/comparisons';
import { fitLongSide, type Size } from '../sizes';
import { mapPair, mapPairAsync, type Pair } from './pair';
import { createReadyComparison, createUnavailableComparison } from './outcomes';
import { listChangedSamples } from './picture/changedSamples';
import { listClusterBounds } from './picture/clusters';
import { BT709, convertToYuv } from './picture/colorMatrices';
import { centerCrop } from './picture/cropPosition';
import { cropOneSide, hasSameShape } from './picture/framing';
import { BLOCK_SIDE, countSamples, listPlanes } from './picture/planes';
import { computeSignatures } from './picture/signatures';
import { measureEdgeDistance } from './picture/similarity';

const MAX_ANALYSIS_LONG_SIDE = 800;
const MIN_ANALYSIS_LONG_SIDE = 160;
const OVERVIEW_SIZE: Size = { width: 120, height: 120 };
const UNRELATED_EDGE_DISTANCE = 0.8;
const SAME_FRAMING_EDGE_DISTANCE = 0.3;
const MAX_REGION_COUNT = 20;
const WHOLE_PICTURE: ChangedRegion = { x: 0, y: 0, width: 1, height: 1 };

/** The centred `crop` of an image file of `size`. */
interface Still {
  path: string;
  size: Size;
  crop: Size;
}

async function readSamples(still: Still, size: Size): Promise<Float32Array> {
  const { x, y, width, height } = centerCrop(still.size, still.crop);
  const rgb = await sharp(still.path)
    .extract({ left: x, top: y, width, height })
    .flatten({ background: 'grey' })
    .resize({
      ...size,
      fit: 'fill',
      kernel: 'mitchell',
      fastShrinkOnLoad: false,
    })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return convertToYuv(size, rgb, BT709);
}

async function readSamplePair(
  stills: Pair<Still>,
  size: Size,
): Promise<Pair<Float32Array>> {
  return {
    from: await readSamples(stills.from, size),
    to: await readSamples(stills.to, size),
  };
}

async function measureDistance(stills: Pair<Still>): Promise<number> {
  const signatures = mapPair(
    await readSamplePair(stills, OVERVIEW_SIZE),
    samples =>
      computeSignatures(
        {
          size: OVERVIEW_SIZE,
          frameCount: 1,
          readFrame: () => new Uint8Array(samples),
        },
        [],
      ),
  );
  return measureEdgeDistance(signatures, 0, 0);
}

/** Defined if one still is the other with added borders, which makes the other its centre crop. */
async function findPictureScale(
  stills: Pair<Still>,
): Promise<PictureScale | undefined> {
  const sizes = mapPair(stills, still => still.size);
  if (hasSameShape(sizes)) {
    return undefined;
  }
  const candidates = await mapPairAsync(sizes, async (_, croppedSide) => {
    const { crops, pictureScale } = cropOneSide(sizes, croppedSide);
    const cropped = mapPair(stills, (still, side) => ({
      ...still,
      crop: crops[side],
    }));
    return { pictureScale, distance: await measureDistance(cropped) };
  });
  const best = minBy(
    [candidates.from, candidates.to],
    ({ distance }) => distance,
  );
  return best.distance < SAME_FRAMING_EDGE_DISTANCE
    ? best.pictureScale
    : undefined;
}

function outlineSamples(size: Size, sampleIndexes: number[]): ChangedRegion[] {
  const planes = listPlanes(size);
  const columnCount = size.width / BLOCK_SIDE;
  const rowCount = size.height / BLOCK_SIDE;
  const blocks = uniq(
    sampleIndexes.map(index => {
      const { offset, width, subsampling } =
        planes.findLast(plane => plane.offset <= index) ?? planes[0];
      const side = BLOCK_SIDE / subsampling;
      return (
        Math.floor((index - offset) / width / side) * columnCount +
        Math.floor(((index - offset) % width) / side)
      );
    }),
  );
  let reach = 2;
  let bounds = listClusterBounds(blocks, columnCount, reach);
  while (bounds.length > MAX_REGION_COUNT) {
    reach *= 2;
    bounds = listClusterBounds(blocks, columnCount, reach);
  }
  return sortBy(bounds, ['y', 'x']).map(({ x, y, width, height }) => ({
    x: x / columnCount,
    y: y / rowCount,
    width: width / columnCount,
    height: height / rowCount,
  }));
}

async function findChangedRegions(
  stills: Pair<Still>,
): Promise<ChangedRegion[]> {
  const sizes = mapPair(stills, still => still.size);
  if (!hasSameShape(sizes)) {
    return [WHOLE_PICTURE];
  }
  // At half of the smaller picture's size, differences of sharpness and compression are gone.
  const longSides = mapPair(sizes, ({ width, height }) =>
    Math.max(width, height),
  );
  const longSide = clamp(
    Math.min(longSides.from, longSides.to) / 2,
    MIN_ANALYSIS_LONG_SIDE,
    MAX_ANALYSIS_LONG_SIDE,
  );
  const size = fitLongSide(sizes.to, longSide, BLOCK_SIDE);
  const pictures = {
    ...(await readSamplePair(stills, size)),
    size,
    slack: new Float32Array(countSamples(size)),
  };
  return outlineSamples(size, listChangedSamples(pictures));
}

export async function compareStills(paths: Pair<string>): Promise<Comparison> {
  const stills = await mapPairAsync(paths, async path => {
    const size = await sharp(path).metadata();
    return { path, size, crop: size };
  });
  const pictureScale = await findPictureScale(stills);
  if (
    !pictureScale &&
    (await measureDistance(stills)) > UNRELATED_EDGE_DISTANCE
  ) {
    return createUnavailableComparison('unrelated');
  }
  const regions = await findChangedRegions(stills);
  return createReadyComparison({
    matches: [{ fromFrame: 0, toFrame: 0, frameCount: 1 }],
    changes: regions.map(region => ({
      kind: 'picture',
      toFrame: 0,
      frameCount: 1,
      region,
    })),
    pictureScale,
  });
}

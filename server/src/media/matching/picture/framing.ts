import { minBy, range } from 'es-toolkit';
import {
  OTHER_SIDES,
  type ComparisonSide,
} from '../../../../../domain/frameMapping';
import type { PictureScale } from '../../../../../domain/schemas/comparisons';
import type { Size } from '../../sizes';
import { mapPair, type Pair } from '../pair';
import { BLACK_LEVEL } from './colorMatrices';
import { listSampleIndexes, type FrameReader } from './planes';

const ANALYSIS_SIZES: [Size, ...Size[]] = [
  { width: 160, height: 90 },
  { width: 120, height: 120 },
  { width: 90, height: 160 },
];
const MASTER_SHAPE: Size = { width: 16, height: 9 };
// Sides are rounded to even numbers or to macroblocks.
const MAX_SHAPE_DISTANCE = 0.015;
const MAX_BAR_LEVEL = BLACK_LEVEL + 8;
// Bars may hold a timecode or a file name.
const MIN_BLACK_SHARE = 0.75;

export interface Framing {
  /** The centred part of each version that shows the same area. */
  crops: Pair<Size>;
  /** Whether a crop removes picture, not only black bars. */
  isReframed: boolean;
  /** Undefined for versions of one shape. */
  pictureScale?: PictureScale;
}

function measureShapeDistance(first: Size, second: Size): number {
  return Math.abs(
    Math.log((first.width * second.height) / (first.height * second.width)),
  );
}

export function hasSameShape({ from, to }: Pair<Size>): boolean {
  return measureShapeDistance(from, to) < MAX_SHAPE_DISTANCE;
}

export function selectAnalysisSize(shape: Size): Size {
  return minBy(ANALYSIS_SIZES, size => measureShapeDistance(size, shape));
}

function cropToShape(size: Size, shape: Size): Size {
  const scale = Math.min(size.width / shape.width, size.height / shape.height);
  return {
    width: Math.max(1, Math.round(scale * shape.width)),
    height: Math.max(1, Math.round(scale * shape.height)),
  };
}

/** Crops the centre of `croppedSide` to the shape of the other version. */
export function cropOneSide(
  sizes: Pair<Size>,
  croppedSide: ComparisonSide,
): { crops: Pair<Size>; pictureScale: PictureScale } {
  const crops: Pair<Size> = {
    ...sizes,
    [croppedSide]: cropToShape(
      sizes[croppedSide],
      sizes[OTHER_SIDES[croppedSide]],
    ),
  };
  const getScale = (side: keyof Size): number =>
    crops.to[side] / sizes.to[side] / (crops.from[side] / sizes.from[side]);
  return {
    crops,
    pictureScale: { x: getScale('width'), y: getScale('height') },
  };
}

/** The share of the pixels outside `crop` that are black in every frame of `reader`. */
function measureBlackShare(
  reader: FrameReader,
  size: Size,
  crop: Size,
): number {
  const width = (reader.size.width * crop.width) / size.width;
  const height = (reader.size.height * crop.height) / size.height;
  const x = (reader.size.width - width) / 2;
  const y = (reader.size.height - height) / 2;
  const inside = new Set(
    listSampleIndexes(reader.size, { x, y, width, height }),
  );
  const outside = range(reader.size.width * reader.size.height).filter(
    index => !inside.has(index),
  );
  let black = outside;
  for (let frame = 0; frame < reader.frameCount; frame += 1) {
    const samples = reader.readFrame(frame);
    black = black.filter(index => (samples[index] ?? 0) <= MAX_BAR_LEVEL);
  }
  return black.length / Math.max(1, outside.length);
}

/** Of two shapes, one is the other with black bars, or else a centre crop of a master. */
export function findFraming(
  sizes: Pair<Size>,
  samples: Pair<FrameReader>,
): Framing {
  const blackShares = mapPair(samples, (reader, side) =>
    measureBlackShare(
      reader,
      sizes[side],
      cropOneSide(sizes, side).crops[side],
    ),
  );
  const isReframed =
    Math.max(blackShares.from, blackShares.to) < MIN_BLACK_SHARE;
  const croppedSide = minBy<ComparisonSide>(['from', 'to'], side =>
    isReframed
      ? measureShapeDistance(sizes[side], MASTER_SHAPE)
      : -blackShares[side],
  );
  return { ...cropOneSide(sizes, croppedSide), isReframed };
}

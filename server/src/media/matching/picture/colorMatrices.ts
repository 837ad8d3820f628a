/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import type { Size } from '../../sizes';
import { countSamples, listPlanes } from './planes';

/** The weights of red and blue in luma. */
interface ColorMatrix {
  red: number;
  blue: number;
}

export const BT601: ColorMatrix = { red: 0.299, blue: 0.114 };
export const BT709: ColorMatrix = { red: 0.2126, blue: 0.0722 };

export const BLACK_LEVEL = 16;
const NEUTRAL_CHROMA = 128;
const LUMA_SCALE = 219 / 255;
const CHROMA_SCALE = 112 / 255;

function getChromaIndex(pixel: number, width: number): number {
  return (
    Math.floor(pixel / width / 2) * (width / 2) +
    Math.floor((pixel % width) / 2)
  );
}

/** From interleaved RGB to the planes of `listPlanes`. */
export function convertToYuv(
  size: Size,
  rgb: ArrayLike<number>,
  matrix: ColorMatrix,
): Float32Array {
  const [, bluePlane, redPlane] = listPlanes(size);
  const samples = new Float32Array(countSamples(size)).fill(NEUTRAL_CHROMA);
  for (let pixel = 0; pixel < bluePlane.offset; pixel += 1) {
    const red = rgb[3 * pixel]!;
    const green = rgb[3 * pixel + 1]!;
    const blue = rgb[3 * pixel + 2]!;
    const luma =
      green + matrix.red * (red - green) + matrix.blue * (blue - green);
    const index = getChromaIndex(pixel, size.width);
    samples[pixel] = BLACK_LEVEL + LUMA_SCALE * luma;
    samples[bluePlane.offset + index]! +=
      (CHROMA_SCALE * (blue - luma)) / (1 - matrix.blue) / 4;
    samples[redPlane.offset + index]! +=
      (CHROMA_SCALE * (red - luma)) / (1 - matrix.red) / 4;
  }
  return samples;
}

export function convertToRgb(
  size: Size,
  samples: Float32Array,
  matrix: ColorMatrix,
): Uint8ClampedArray {
  const [, bluePlane, redPlane] = listPlanes(size);
  const rgb = new Uint8ClampedArray(3 * bluePlane.offset);
  for (let pixel = 0; pixel < bluePlane.offset; pixel += 1) {
    const index = getChromaIndex(pixel, size.width);
    const luma = (samples[pixel]! - BLACK_LEVEL) / LUMA_SCALE;
    const blueExcess =
      ((samples[bluePlane.offset + index]! - NEUTRAL_CHROMA) *
        (1 - matrix.blue)) /
      CHROMA_SCALE;
    const redExcess =
      ((samples[redPlane.offset + index]! - NEUTRAL_CHROMA) *
        (1 - matrix.red)) /
      CHROMA_SCALE;
    rgb[3 * pixel] = luma + redExcess;
    rgb[3 * pixel + 1] =
      luma -
      (matrix.red * redExcess + matrix.blue * blueExcess) /
        (1 - matrix.red - matrix.blue);
    rgb[3 * pixel + 2] = luma + blueExcess;
  }
  return rgb;
}

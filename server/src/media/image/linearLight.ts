import sharp, { type Sharp } from 'sharp';
import type { Size } from '../sizes';
import { buildSrgbMatrix, type Chromaticities } from './chromaticities';

const MAX_LINEAR_INDEX = 0xffff;
// The primaries X, Y and Z with a D50 white, to which Photoshop's Lab is relative.
const XYZ_D50_CHROMATICITIES = [1, 0, 0, 1, 0, 0, 0.3457, 0.3585];

/** Red, green and blue. */
export type Planes = [Float32Array, Float32Array, Float32Array];

function applySrgbCurve(linear: number): number {
  return linear <= 0.0031308
    ? 12.92 * linear
    : 1.055 * linear ** (1 / 2.4) - 0.055;
}

/** Light above 1 is clipped. */
export function convertLinearToSrgb(
  [red, green, blue]: Planes,
  { width, height }: Size,
  chromaticities: Chromaticities,
): Sharp {
  const curve = Uint8ClampedArray.from(
    { length: MAX_LINEAR_INDEX + 1 },
    (_value, index) => 255 * applySrgbCurve(index / MAX_LINEAR_INDEX),
  );
  const pixels = new Uint8Array(3 * red.length);
  const matrix = buildSrgbMatrix(chromaticities);
  matrix.forEach(([redWeight, greenWeight, blueWeight], channel) => {
    for (let index = 0; index < red.length; index += 1) {
      const linear =
        redWeight * (red[index] ?? 0) +
        greenWeight * (green[index] ?? 0) +
        blueWeight * (blue[index] ?? 0);
      // The comparison also maps NaN to black.
      const clipped = linear > 0 ? Math.min(linear, 1) : 0;
      pixels[3 * index + channel] =
        curve[Math.floor(clipped * MAX_LINEAR_INDEX)] ?? 0;
    }
  });
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function invertLabCurve(value: number): number {
  return value > 6 / 29 ? value * value * value : (value - 4 / 29) / 7.787;
}

/** `samples` interleaves L from 0 to 255, and a and b offset by 128. sharp's own Lab assumes D65. */
export function convertLabToSrgb(samples: Buffer, size: Size): Sharp {
  const pixelCount = size.width * size.height;
  const x = new Float32Array(pixelCount);
  const y = new Float32Array(pixelCount);
  const z = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index += 1) {
    const lightness = (samples.readUInt8(3 * index) / 2.55 + 16) / 116;
    const a = samples.readUInt8(3 * index + 1) - 128;
    const b = samples.readUInt8(3 * index + 2) - 128;
    x[index] = invertLabCurve(lightness + a / 500);
    y[index] = invertLabCurve(lightness);
    z[index] = invertLabCurve(lightness - b / 200);
  }
  return convertLinearToSrgb([x, y, z], size, XYZ_D50_CHROMATICITIES);
}

/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { clamp } from 'es-toolkit';
import type { Size } from '../../sizes';
import type { Pair } from '../pair';
import { listPlanes, type Plane } from './planes';

// Bars and crops are rounded to whole pixels, which moves and stretches a picture by less than this.
const MAX_SHIFT_SAMPLES = 0.6;

/** Fits a shift and a stretch along one axis by least squares, and takes their effect out of `to`. */
function removeShift(
  { from, to }: Pair<Float32Array>,
  { offset, width, height }: Plane,
  axis: 'x' | 'y',
): void {
  const step = axis === 'x' ? 1 : width;
  const gradients = new Float32Array(to.length);
  /** `position` runs from -1 to 1 along the axis. */
  const visitSamples = (
    visit: (index: number, position: number) => void,
  ): void => {
    for (let y = 1; y < height - 1; y += 1) {
      for (let x = 1; x < width - 1; x += 1) {
        const fraction = axis === 'x' ? x / width : y / height;
        visit(offset + y * width + x, 2 * fraction - 1);
      }
    }
  };
  // The initial energies keep a flat picture's equations solvable.
  const sums = {
    shiftEnergy: 1,
    stretchEnergy: 1,
    cross: 0,
    shift: 0,
    stretch: 0,
  };
  visitSamples((index, position) => {
    const gradient =
      (from[index + step]! +
        to[index + step]! -
        from[index - step]! -
        to[index - step]!) /
      4;
    const product = gradient * (to[index]! - from[index]!);
    gradients[index] = gradient;
    sums.shiftEnergy += gradient * gradient;
    sums.cross += gradient * gradient * position;
    sums.stretchEnergy += gradient * gradient * position * position;
    sums.shift += product;
    sums.stretch += product * position;
  });
  const determinant = sums.shiftEnergy * sums.stretchEnergy - sums.cross ** 2;
  const shift =
    (sums.shift * sums.stretchEnergy - sums.stretch * sums.cross) / determinant;
  const stretch =
    (sums.stretch * sums.shiftEnergy - sums.shift * sums.cross) / determinant;
  visitSamples((index, position) => {
    to[index]! -=
      gradients[index]! *
      clamp(shift + stretch * position, -MAX_SHIFT_SAMPLES, MAX_SHIFT_SAMPLES);
  });
}

/** A cropped picture's outermost samples may hold part of a bar. */
function copyBorder(
  { from, to }: Pair<Float32Array>,
  { offset, width, height }: Plane,
): void {
  for (let y = 0; y < height; y += 1) {
    const step = y === 0 || y === height - 1 ? 1 : width - 1;
    for (let x = 0; x < width; x += step) {
      const index = offset + y * width + x;
      to[index] = from[index]!;
    }
  }
}

/** Alters `pictures.to` in place, so that an inexact crop leaves no difference from `pictures.from`. */
export function registerPictures(
  size: Size,
  pictures: Pair<Float32Array>,
): void {
  for (const plane of listPlanes(size)) {
    copyBorder(pictures, plane);
    removeShift(pictures, plane, 'y');
    removeShift(pictures, plane, 'x');
  }
}

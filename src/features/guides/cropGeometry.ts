import { clamp } from 'es-toolkit';
import type { Crop } from '../../../domain/schemas/crops';
import { fitPicture, type Size } from '../playback/zoomGeometry';

export const CENTER_POSITION = 0.5;
const POSITION_STEP_COUNT = 20;
/** A 2048×858 picture is 2.39 for every purpose, although the frame leaves a pixel free. */
const MIN_TRAVEL_FRACTION = 0.005;

export type Axis = 'x' | 'y';

export interface CropLayout extends Size {
  axis: Axis;
  /** How far the frame can move along `axis`. It is 0 for a frame of the picture's own shape. */
  travel: number;
}

/** The frame's size in the units of `picture`. With no crop, the frame is the whole picture. */
export function layOutCrop(
  crop: Pick<Crop, 'aspectRatio'> | null,
  picture: Size,
): CropLayout {
  const { width, height } = fitPicture(
    crop ? { width: crop.aspectRatio, height: 1 } : undefined,
    picture,
  );
  if (1 - width / picture.width > MIN_TRAVEL_FRACTION) {
    return { width, height, axis: 'x', travel: picture.width - width };
  }
  if (1 - height / picture.height > MIN_TRAVEL_FRACTION) {
    return { width, height, axis: 'y', travel: picture.height - height };
  }
  return { ...picture, axis: 'x', travel: 0 };
}

/** The position carries over only to a frame that moves along the same axis. */
export function changeAspectRatio(
  crop: Crop | null,
  aspectRatio: number,
  picture: Size,
): Crop {
  const keepsPosition =
    crop &&
    layOutCrop(crop, picture).axis ===
      layOutCrop({ aspectRatio }, picture).axis;
  return {
    aspectRatio,
    position: keepsPosition ? crop.position : CENTER_POSITION,
  };
}

export function stepCrop(crop: Crop, direction: 1 | -1): Crop {
  const stepIndex = Math.round(crop.position * POSITION_STEP_COUNT) + direction;
  return { ...crop, position: clamp(stepIndex / POSITION_STEP_COUNT, 0, 1) };
}

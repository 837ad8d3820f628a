import {
  clampViewport,
  getVisibleFraction,
  type StageGeometry,
  type Viewport,
} from '../playback/zoomGeometry';

// A wipe position runs from 0 to 1 across the visible part of the picture, so zoom never hides it.

/** The width on screen of the visible part of the picture. */
export function getWipeTrackWidth(
  scale: number,
  { stage, picture }: StageGeometry,
): number {
  'worklet';
  return Math.min(stage.width, picture.width * scale);
}

/** The part of the whole picture's width, from 0 to 1, that lies left of `wipePosition`. */
export function getWipedFraction(
  wipePosition: number,
  viewport: Viewport,
  geometry: StageGeometry,
): number {
  'worklet';
  const visibleFraction = getVisibleFraction(
    geometry.stage.width,
    geometry.picture.width * viewport.scale,
  );
  const centerX = clampViewport(viewport, geometry).x;
  return centerX + (wipePosition - 0.5) * visibleFraction;
}

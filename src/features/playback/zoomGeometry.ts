import type { Point, Size } from '../../shared/geometry';

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;

export type { Point, Size };

/** `picture` is the size at 100%, fitted inside `stage`. */
export interface StageGeometry {
  stage: Size;
  picture: Size;
}

export interface PictureGeometry extends StageGeometry {
  /** The fitted picture that the viewport refers to, if `picture` is another one with the same centre. */
  referencePicture?: Size;
}

/**
 * `x` and `y` name the point of the picture, from 0 to 1, that lies at the stage's centre.
 * So a viewport keeps its meaning through a resize, a rotation or a change of version.
 */
export interface Viewport extends Point {
  scale: number;
}

export const FITTED_VIEWPORT: Viewport = { scale: MIN_SCALE, x: 0.5, y: 0.5 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The part of the picture's length, from 0 to 1, that the stage shows. */
export function getVisibleFraction(
  stageLength: number,
  scaledPictureLength: number,
): number {
  'worklet';
  return stageLength < scaledPictureLength
    ? stageLength / scaledPictureLength
    : 1;
}

/** Moves `viewport` the least that keeps the picture's edges from coming inside the stage. */
export function clampViewport(
  { scale, x, y }: Viewport,
  { stage, picture }: StageGeometry,
): Viewport {
  'worklet';
  const marginX = getVisibleFraction(stage.width, picture.width * scale) / 2;
  const marginY = getVisibleFraction(stage.height, picture.height * scale) / 2;
  return {
    scale,
    x: clampValue(x, marginX, 1 - marginX),
    y: clampValue(y, marginY, 1 - marginY),
  };
}

/** How far the picture's centre lies from the stage's, in points. */
export function getPictureOffset(
  viewport: Viewport,
  { stage, picture, referencePicture }: PictureGeometry,
): Point {
  'worklet';
  const size = referencePicture ?? picture;
  const { scale, x, y } = clampViewport(viewport, { stage, picture: size });
  return {
    x: (0.5 - x) * size.width * scale,
    y: (0.5 - y) * size.height * scale,
  };
}

/** Drags the picture by `offset` points. */
export function panViewport(
  viewport: Viewport,
  offset: Point,
  geometry: StageGeometry,
): Viewport {
  'worklet';
  const { scale, x, y } = clampViewport(viewport, geometry);
  return clampViewport(
    {
      scale,
      x: x - offset.x / (geometry.picture.width * scale),
      y: y - offset.y / (geometry.picture.height * scale),
    },
    geometry,
  );
}

/** Changes the scale while the part of the picture under `focalPoint`, in stage points, stays there. */
export function zoomViewport(
  viewport: Viewport,
  requestedScale: number,
  focalPoint: Point,
  geometry: StageGeometry,
): Viewport {
  'worklet';
  const { stage, picture } = geometry;
  const { x, y } = clampViewport(viewport, geometry);
  const scale = clampValue(requestedScale, MIN_SCALE, MAX_SCALE);
  const shift = 1 / viewport.scale - 1 / scale;
  return clampViewport(
    {
      scale,
      x: x + ((focalPoint.x - stage.width / 2) / picture.width) * shift,
      y: y + ((focalPoint.y - stage.height / 2) / picture.height) * shift,
    },
    geometry,
  );
}

/** The largest size of the media's aspect ratio inside `bounds`. Media with no size fills them. */
export function fitPicture(
  media: { width: number | null; height: number | null } | undefined,
  bounds: Size,
): Size {
  if (!media?.width || !media.height) {
    return bounds;
  }
  const scale = Math.min(
    bounds.width / media.width,
    bounds.height / media.height,
  );
  return { width: media.width * scale, height: media.height * scale };
}

import type { DrawingTool, Point } from './schemas/annotations';

export interface PictureSize {
  width: number;
  height: number;
}

// Fractions of the picture's longer side, so that a drawing looks the same at every size.
const STROKE_WIDTH_FRACTION = 0.0075;
const ARROW_HEAD_FRACTION = 0.05;
const ARROW_HEAD_ANGLE = Math.PI / 4.5;

export function getStrokeWidth({ width, height }: PictureSize): number {
  return Math.max(width, height) * STROKE_WIDTH_FRACTION;
}

function formatPoint([x, y]: Point): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Smooths with quadratic curves between midpoints, each sample being a control point. */
function buildPenPath(start: Point, rest: Point[]): string {
  'worklet';
  let path = `M${formatPoint(start)}`;
  let previous = start;
  for (const point of rest) {
    const midpoint: Point = [
      (previous[0] + point[0]) / 2,
      (previous[1] + point[1]) / 2,
    ];
    path += `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
    previous = point;
  }
  return `${path}L${formatPoint(previous)}`;
}

function buildArrowPath(tail: Point, tip: Point, size: PictureSize): string {
  'worklet';
  const deltaX = tail[0] - tip[0];
  const deltaY = tail[1] - tip[1];
  const headLength = Math.min(
    Math.max(size.width, size.height) * ARROW_HEAD_FRACTION,
    Math.hypot(deltaX, deltaY) / 2,
  );
  const [leftCorner, rightCorner] = [-1, 1].map(side => {
    const angle = Math.atan2(deltaY, deltaX) + side * ARROW_HEAD_ANGLE;
    return formatPoint([
      tip[0] + headLength * Math.cos(angle),
      tip[1] + headLength * Math.sin(angle),
    ]);
  });
  const shaft = `M${formatPoint(tail)}L${formatPoint(tip)}`;
  return `${shaft}M${leftCorner}L${formatPoint(tip)}L${rightCorner}`;
}

function buildRectanglePath(start: Point, end: Point): string {
  'worklet';
  const corners: Point[] = [start, [end[0], start[1]], end, [start[0], end[1]]];
  return `M${corners.map(corner => formatPoint(corner)).join('L')}Z`;
}

/** SVG path data in the pixels of `size`. Skia and react-native-svg draw the same string. */
export function buildStrokePath(
  tool: DrawingTool,
  points: Point[],
  size: PictureSize,
): string {
  'worklet';
  const pixels = points.map((point): Point => [
    point[0] * size.width,
    point[1] * size.height,
  ]);
  const start = pixels[0];
  const end = pixels[pixels.length - 1];
  if (!start || !end) {
    return 'M0 0';
  }
  switch (tool) {
    case 'pen':
      return buildPenPath(start, pixels.slice(1));
    case 'arrow':
      return buildArrowPath(start, end, size);
    case 'rectangle':
      return buildRectanglePath(start, end);
  }
}

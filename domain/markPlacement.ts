import { clamp } from 'es-toolkit';
import type { Point } from './schemas/annotations';
import type { Anchor, Comment } from './schemas/comments';
import type { PictureScale } from './schemas/comparisons';

export type NoteMarks = Pick<Comment, 'anchor' | 'annotation'>;

function scalePoint([x, y]: Point, scale: PictureScale): Point {
  return [0.5 + (x - 0.5) * scale.x, 0.5 + (y - 0.5) * scale.y];
}

function clampPoint([x, y]: Point): Point {
  return [clamp(x, 0, 1), clamp(y, 0, 1)];
}

/** Null if a crop has removed all of it. */
function scaleAnchor(
  { x, y, w, h }: Anchor,
  scale: PictureScale,
): Anchor | null {
  const start = scalePoint([x, y], scale);
  const end = scalePoint([x + (w ?? 0), y + (h ?? 0)], scale);
  if (Math.max(...start) > 1 || Math.min(...end) < 0) {
    return null;
  }
  const [left, top] = clampPoint(start);
  const [right, bottom] = clampPoint(end);
  return w === undefined
    ? { x: left, y: top }
    : { x: left, y: top, w: right - left, h: bottom - top };
}

/** A note's pin and drawing on a version with added bars or a crop. Strokes may leave the picture. */
export function scaleMarks(
  { anchor, annotation }: NoteMarks,
  scale: PictureScale,
): NoteMarks {
  return {
    anchor: anchor && scaleAnchor(anchor, scale),
    annotation: annotation && {
      strokes: annotation.strokes.map(stroke => ({
        ...stroke,
        points: stroke.points.map(point => scalePoint(point, scale)),
      })),
    },
  };
}

import { clamp } from 'es-toolkit';
import type { Point, Rect, Size } from '../geometry';

const ANCHOR_GAP = 4;
/** With this much room above or below its anchor, a taller popover scrolls there. */
const MIN_SCROLLING_HEIGHT = 520;

function measureRoom(
  anchor: Rect,
  bounds: Rect,
): { above: number; below: number } {
  return {
    above: anchor.y - bounds.y - ANCHOR_GAP,
    below: bounds.y + bounds.height - anchor.y - anchor.height - ANCHOR_GAP,
  };
}

export function getMaxPopoverHeight(anchor: Rect | null, bounds: Rect): number {
  const room = anchor
    ? Math.max(...Object.values(measureRoom(anchor, bounds)))
    : 0;
  return Math.floor(
    room >= MIN_SCROLLING_HEIGHT
      ? Math.min(room, bounds.height)
      : bounds.height,
  );
}

function placeBesideAnchor(
  { width, height }: Size,
  anchor: Rect,
  bounds: Rect,
): Point {
  const room = measureRoom(anchor, bounds);
  const anchorRight = anchor.x + anchor.width;
  const fitsFrom = (left: number): boolean =>
    left + width <= bounds.x + bounds.width;
  // A row that is wider than the popover shows its value at the right.
  const x =
    fitsFrom(anchor.x) && anchor.width < width ? anchor.x : anchorRight - width;
  // Layout rounds a height up to whole pixels.
  if (Math.floor(height) <= room.below) {
    return { x, y: anchor.y + anchor.height + ANCHOR_GAP };
  }
  if (Math.floor(height) <= room.above) {
    return { x, y: anchor.y - ANCHOR_GAP - height };
  }
  return {
    x: fitsFrom(anchorRight + ANCHOR_GAP)
      ? anchorRight + ANCHOR_GAP
      : anchor.x - ANCHOR_GAP - width,
    y: anchor.y,
  };
}

/** The top left corner of a popover: below `anchor`, else above it, else at its side. With no anchor, centred. */
export function placePopover(
  size: Size,
  anchor: Rect | null,
  bounds: Rect,
): Point {
  const spareWidth = Math.max(0, bounds.width - size.width);
  const spareHeight = Math.max(0, bounds.height - size.height);
  const { x, y } = anchor
    ? placeBesideAnchor(size, anchor, bounds)
    : { x: bounds.x + spareWidth / 2, y: bounds.y + spareHeight / 2 };
  return {
    x: clamp(x, bounds.x, bounds.x + spareWidth),
    y: clamp(y, bounds.y, bounds.y + spareHeight),
  };
}

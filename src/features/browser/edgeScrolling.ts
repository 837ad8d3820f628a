import { clamp } from 'es-toolkit';
import type { Point } from '../../shared/geometry';
import type { ListLayout } from './tileHitTest';

const EDGE_HEIGHT = 64;
/** In points per millisecond, with the finger at the edge. */
const EDGE_SCROLL_SPEED = 0.9;
const MAX_EDGE_DEPTH = 2;
// After a stalled frame, a longer step would scroll past the rendered rows.
const MAX_FRAME_MS = 50;

/** In points per millisecond; negative near the top edge, and zero away from both edges. */
function getAutoScrollSpeed(y: number, viewportHeight: number): number {
  const getDepth = (distance: number): number =>
    clamp(1 - distance / EDGE_HEIGHT, 0, MAX_EDGE_DEPTH);
  return EDGE_SCROLL_SPEED * (getDepth(viewportHeight - y) - getDepth(y));
}

/** Scrolls while a drag is near the list's top or bottom. Returns the stop function. */
export function startEdgeScrolling(
  { list }: ListLayout,
  getPoint: () => Point | null,
  onFrame: (point: Point) => void,
): () => void {
  let lastFrameMs = Date.now();
  let frameId = requestAnimationFrame(scrollNearEdges);

  function scrollNearEdges(): void {
    const elapsedMs = Math.min(Date.now() - lastFrameMs, MAX_FRAME_MS);
    lastFrameMs = Date.now();
    frameId = requestAnimationFrame(scrollNearEdges);
    const point = getPoint();
    if (point) {
      const speed = getAutoScrollSpeed(point.y, list.getWindowSize().height);
      if (speed !== 0) {
        const offset = list.getAbsoluteLastScrollOffset() + speed * elapsedMs;
        list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
      }
      onFrame(point);
    }
  }

  return () => cancelAnimationFrame(frameId);
}

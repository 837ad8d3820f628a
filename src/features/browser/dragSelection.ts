import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import { SPACE } from '../../shared/theme/metrics';
import { changeSelection, type BrowserState } from './browserStore';
import { listMatchingIds, type FilterMatches } from './filterMatches';
import {
  getTileIndex,
  sliceTileRange,
  type BrowserRow,
  type ColumnCounts,
  type RowModel,
} from './rows';
import { GROUP_HEADER_HEIGHT } from './tileMetrics';

const EDGE_HEIGHT = 64;
/** In points per millisecond, with the finger at the edge. */
const EDGE_SCROLL_SPEED = 0.9;
const MAX_EDGE_DEPTH = 2;
/** Below this distance a touch is still only a long press. */
const DRAG_SLOP = 10;
// After a stalled frame, a longer step would scroll past the rendered rows.
const MAX_FRAME_MS = 50;

interface Point {
  x: number;
  y: number;
}

/** In points per millisecond; negative near the top edge, and zero away from both edges. */
function getAutoScrollSpeed(y: number, viewportHeight: number): number {
  const getDepth = (distance: number): number =>
    clamp(1 - distance / EDGE_HEIGHT, 0, MAX_EDGE_DEPTH);
  return EDGE_SCROLL_SPEED * (getDepth(viewportHeight - y) - getDepth(y));
}

interface DragTarget {
  list: FlashListRef<BrowserRow>;
  model: RowModel;
  columnCounts: ColumnCounts;
  store: StoreApi<BrowserState>;
  matches: FilterMatches;
}

/** The tile index at `point` of the list's viewport. */
function findTileIndex(
  { list, model, columnCounts }: DragTarget,
  point: Point,
): number {
  const { width, height } = list.getWindowSize();
  const contentY =
    clamp(point.y, 0, height) +
    list.getAbsoluteLastScrollOffset() -
    list.getFirstItemOffset();
  const xFraction = (point.x - SPACE.md) / (width - 2 * SPACE.md);
  for (let index = Math.max(0, list.getFirstVisibleIndex()); ; index += 1) {
    const row = model.rows[index];
    const layout = list.getLayout(index);
    if (!row || !layout) {
      return model.tileIds.length - 0.5;
    }
    if (contentY < layout.y + layout.height) {
      return getTileIndex(row, xFraction, columnCounts);
    }
  }
}

export interface DragSelection {
  moveTo(point: Point): void;
  stop(): void;
}

/**
 * Selects from the tile at `origin` to the tile under the finger, scrolling near the edges. A drag
 * from a selected tile deselects. Returns null when no tile is at `origin`.
 */
export function startDragSelection(
  target: DragTarget,
  origin: Point,
): DragSelection | null {
  const { list, model, store, matches } = target;
  const originIndex = findTileIndex(target, origin);
  const originId = model.tileIds[originIndex];
  const isOnStickyHeader =
    origin.y < GROUP_HEADER_HEIGHT &&
    model.headerIndices.some(index => index <= list.getFirstVisibleIndex());
  if (originId === undefined || isOnStickyHeader) {
    return null;
  }
  const { selectedIds: initialIds, setSelection } = store.getState();
  const isAdding = !initialIds?.has(originId);
  const baseIds = changeSelection(initialIds, [originId], isAdding);
  let finger: Point | null = null;
  let lastIndex: number | null = null;
  let lastFrameMs = Date.now();
  let frameId = requestAnimationFrame(scrollNearEdges);

  function extendTo(index: number): void {
    if (index !== lastIndex) {
      lastIndex = index;
      const ids = sliceTileRange(model.tileIds, originIndex, index);
      const changedIds = isAdding ? listMatchingIds(ids, matches) : ids;
      setSelection(changeSelection(baseIds, changedIds, isAdding));
    }
  }

  function scrollNearEdges(): void {
    const elapsedMs = Math.min(Date.now() - lastFrameMs, MAX_FRAME_MS);
    lastFrameMs = Date.now();
    frameId = requestAnimationFrame(scrollNearEdges);
    if (finger) {
      const speed = getAutoScrollSpeed(finger.y, list.getWindowSize().height);
      if (speed !== 0) {
        const offset = list.getAbsoluteLastScrollOffset() + speed * elapsedMs;
        list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
      }
      extendTo(findTileIndex(target, finger));
    }
  }

  extendTo(originIndex);
  return {
    moveTo({ x, y }) {
      if (finger || Math.hypot(x - origin.x, y - origin.y) > DRAG_SLOP) {
        finger = { x, y };
        extendTo(findTileIndex(target, finger));
      }
    },
    stop: () => cancelAnimationFrame(frameId),
  };
}

import type { StoreApi } from 'zustand/vanilla';
import type { Point } from '../../shared/geometry';
import { changeSelection, type BrowserState } from './browserStore';
import { startEdgeScrolling } from './edgeScrolling';
import { listMatchingIds, type FilterMatches } from './filterMatches';
import { sliceTileRange } from './rows';
import { findTile, findTileIndex, type ListLayout } from './tileHitTest';

/** Below this distance a touch is still only a long press. */
const DRAG_SLOP = 10;

interface DragTarget extends ListLayout {
  store: StoreApi<BrowserState>;
  matches: FilterMatches;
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
  const { model, store, matches } = target;
  const originTile = findTile(target, origin);
  if (!originTile) {
    return null;
  }
  const { id: originId, index: originIndex } = originTile;
  const { selectedIds: initialIds, setSelection } = store.getState();
  const isAdding = !initialIds?.has(originId);
  const baseIds = changeSelection(initialIds, [originId], isAdding);
  let finger: Point | null = null;
  let lastIndex: number | null = null;

  function extendTo(index: number): void {
    if (index !== lastIndex) {
      lastIndex = index;
      const ids = sliceTileRange(model.tiles, originIndex, index);
      const changedIds = isAdding ? listMatchingIds(ids, matches) : ids;
      setSelection(changeSelection(baseIds, changedIds, isAdding));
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
    stop: startEdgeScrolling(
      target,
      () => finger,
      point => extendTo(findTileIndex(target, point)),
    ),
  };
}

import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { containsPoint, type Point } from '../../shared/geometry';
import { SPACE } from '../../shared/theme/metrics';
import {
  getTileIndex,
  type BrowserRow,
  type ColumnCounts,
  type RowModel,
} from './rows';
import { GROUP_HEADER_HEIGHT } from './tileMetrics';

export interface ListLayout {
  list: FlashListRef<BrowserRow>;
  model: RowModel;
  columnCounts: ColumnCounts;
}

export interface TileHit {
  id: string;
  /** In the model's `tiles`. */
  index: number;
}

/** The tile index nearest to `point` of the list's viewport. Between two tiles it is a half index. */
export function findTileIndex(
  { list, model, columnCounts }: ListLayout,
  point: Point,
): number {
  const { width, height } = list.getWindowSize();
  const contentY =
    clamp(point.y, 0, height) +
    list.getAbsoluteLastScrollOffset() -
    list.getFirstItemOffset();
  if (contentY < 0) {
    return -0.5;
  }
  const xFraction = (point.x - SPACE.md) / (width - 2 * SPACE.md);
  for (let index = Math.max(0, list.getFirstVisibleIndex()); ; index += 1) {
    const row = model.rows[index];
    const layout = list.getLayout(index);
    if (!row || !layout) {
      return model.tiles.length - 0.5;
    }
    if (contentY < layout.y + layout.height) {
      return getTileIndex(row, xFraction, columnCounts);
    }
  }
}

export function isInViewport({ list }: ListLayout, point: Point): boolean {
  return containsPoint({ x: 0, y: 0, ...list.getWindowSize() }, point);
}

/** The tile that shows at `point` of the list's viewport. */
export function findTile(
  layout: ListLayout | null,
  point: Point,
): TileHit | null {
  if (!layout || !isInViewport(layout, point)) {
    return null;
  }
  const { list, model } = layout;
  const index = findTileIndex(layout, point);
  const id = model.tiles[index]?.id;
  const isOnStickyHeader =
    point.y < GROUP_HEADER_HEIGHT &&
    model.headerIndices.some(
      headerIndex => headerIndex <= list.getFirstVisibleIndex(),
    );
  return id === undefined || isOnStickyHeader ? null : { id, index };
}

import { chunk, clamp } from 'es-toolkit';
import type { ItemType } from '../../../domain/names';
import {
  listIds,
  type ArrangedGroup,
  type ArrangedItem,
  type Arrangement,
} from './arrangement';

export type ColumnCounts = Record<ItemType, number>;

/** One cell of the list. `startIndex` is the number of tiles in the rows above it. */
export type BrowserRow = { startIndex: number } & (
  | { type: ItemType; items: ArrangedItem[] }
  | { type: 'group'; group: ArrangedGroup; isCollapsed: boolean }
);

export interface RowModel {
  rows: BrowserRow[];
  /** The item of every tile, in reading order. An asset under two tags is listed twice. */
  tiles: ArrangedItem[];
  headerIndices: number[];
}

export function buildRows(
  { folders, assets, groups }: Arrangement,
  columnCounts: ColumnCounts,
  collapsedKeys: readonly string[],
): RowModel {
  const model: RowModel = { rows: [], tiles: [], headerIndices: [] };
  const appendTiles = (
    type: ItemType,
    tiles: readonly ArrangedItem[],
  ): void => {
    let startIndex = model.tiles.length;
    for (const items of chunk(tiles, columnCounts[type])) {
      model.rows.push({ type, items, startIndex });
      startIndex += items.length;
    }
    model.tiles = model.tiles.concat(tiles);
  };

  appendTiles('folder', folders);
  if (!groups) {
    appendTiles('asset', assets);
    return model;
  }
  for (const group of groups) {
    const isCollapsed = collapsedKeys.includes(group.key);
    const startIndex = model.tiles.length;
    model.headerIndices.push(model.rows.length);
    model.rows.push({ type: 'group', group, isCollapsed, startIndex });
    appendTiles('asset', isCollapsed ? [] : group.assets);
  }
  return model;
}

export function listRowIds(row: BrowserRow): string[] {
  return row.type === 'group' ? [] : listIds(row.items);
}

/** -1 when no row shows `itemId`. */
export function findRowIndex(rows: BrowserRow[], itemId: string): number {
  return rows.findIndex(
    row => row.type !== 'group' && row.items.some(item => item.id === itemId),
  );
}

/**
 * The index in `tiles` at `xFraction` of the row's width. A header or an empty column lies
 * between two tiles, so it gives a half index.
 */
export function getTileIndex(
  row: BrowserRow,
  xFraction: number,
  columnCounts: ColumnCounts,
): number {
  if (row.type === 'group') {
    return row.startIndex - 0.5;
  }
  const columnCount = columnCounts[row.type];
  const column = clamp(Math.floor(xFraction * columnCount), 0, columnCount - 1);
  return row.startIndex + Math.min(column, row.items.length - 0.5);
}

/** The ids from one tile index to another, inclusive, in either direction. */
export function sliceTileRange(
  tiles: ArrangedItem[],
  firstIndex: number,
  secondIndex: number,
): string[] {
  return listIds(
    tiles.slice(
      Math.ceil(Math.min(firstIndex, secondIndex)),
      Math.floor(Math.max(firstIndex, secondIndex)) + 1,
    ),
  );
}

import { chunk, clamp } from 'es-toolkit';
import type { ItemType } from '../../../domain/names';
import type { ArrangedGroup, Arrangement } from './arrangement';

export type ColumnCounts = Record<ItemType, number>;

/** One cell of the list. `startIndex` is the number of tiles in the rows above it. */
export type BrowserRow = { startIndex: number } & (
  | { type: ItemType; ids: string[] }
  | { type: 'group'; group: ArrangedGroup; isCollapsed: boolean }
);

export interface RowModel {
  rows: BrowserRow[];
  /** The id of every tile, in reading order. An asset under two tags is listed twice. */
  tileIds: string[];
  headerIndices: number[];
}

export function buildRows(
  { folderIds, assetIds, groups }: Arrangement,
  columnCounts: ColumnCounts,
  collapsedKeys: readonly string[],
): RowModel {
  const model: RowModel = { rows: [], tileIds: [], headerIndices: [] };
  const appendTiles = (type: ItemType, itemIds: string[]): void => {
    let startIndex = model.tileIds.length;
    for (const ids of chunk(itemIds, columnCounts[type])) {
      model.rows.push({ type, ids, startIndex });
      startIndex += ids.length;
    }
    model.tileIds = model.tileIds.concat(itemIds);
  };

  appendTiles('folder', folderIds);
  if (!groups) {
    appendTiles('asset', assetIds);
    return model;
  }
  for (const group of groups) {
    const isCollapsed = collapsedKeys.includes(group.key);
    const startIndex = model.tileIds.length;
    model.headerIndices.push(model.rows.length);
    model.rows.push({ type: 'group', group, isCollapsed, startIndex });
    appendTiles('asset', isCollapsed ? [] : group.assetIds);
  }
  return model;
}

export function listRowIds(row: BrowserRow): string[] {
  return row.type === 'group' ? [] : row.ids;
}

/** -1 when no row shows `itemId`. */
export function findRowIndex(rows: BrowserRow[], itemId: string): number {
  return rows.findIndex(row => listRowIds(row).includes(itemId));
}

/**
 * The index in `tileIds` at `xFraction` of the row's width. A header or an empty column lies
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
  return row.startIndex + Math.min(column, row.ids.length - 0.5);
}

/** The ids from one tile index to another, inclusive, in either direction. */
export function sliceTileRange(
  tileIds: string[],
  firstIndex: number,
  secondIndex: number,
): string[] {
  return tileIds.slice(
    Math.ceil(Math.min(firstIndex, secondIndex)),
    Math.floor(Math.max(firstIndex, secondIndex)) + 1,
  );
}

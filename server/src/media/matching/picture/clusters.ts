import type { Rectangle } from './planes';

/** The bounds of each group of grid cells that lie within `reach` cells of one another. */
export function listClusterBounds(
  cellIndexes: number[],
  columnCount: number,
  reach: number,
): Rectangle[] {
  const unvisited = new Set(cellIndexes);
  const bounds: Rectangle[] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const cluster = [seed];
    let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
    for (const index of cluster) {
      const column = index % columnCount;
      const row = Math.floor(index / columnCount);
      left = Math.min(left, column);
      top = Math.min(top, row);
      right = Math.max(right, column + 1);
      bottom = Math.max(bottom, row + 1);
      const lastColumn = Math.min(columnCount - 1, column + reach);
      for (let y = row - reach; y <= row + reach; y += 1) {
        for (let x = Math.max(0, column - reach); x <= lastColumn; x += 1) {
          if (unvisited.delete(y * columnCount + x)) {
            cluster.push(y * columnCount + x);
          }
        }
      }
    }
    bounds.push({ x: left, y: top, width: right - left, height: bottom - top });
  }
  return bounds;
}

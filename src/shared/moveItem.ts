import { without } from 'es-toolkit';

/** A copy of `items` with `item` at `targetIndex`. */
export function moveItem<Item>(
  items: readonly Item[],
  item: Item,
  targetIndex: number,
): Item[] {
  const result = without(items, item);
  result.splice(targetIndex, 0, item);
  return result;
}

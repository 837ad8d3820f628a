import type { Storage } from './storage';

export async function filterUnstoredIndexes(
  storage: Storage,
  indexes: number[],
  getKey: (index: number) => string,
): Promise<number[]> {
  const sizes = await Promise.all(
    indexes.map(index => storage.findObjectSize(getKey(index))),
  );
  return indexes.filter((_index, position) => sizes[position] === null);
}

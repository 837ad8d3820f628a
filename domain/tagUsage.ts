import type { Asset } from './schemas/assets';
import { sortByName } from './sorting';
import { toNameKey } from './text';

export type Tagged = Pick<Asset, 'tags'>;

interface TagUsage<Item> {
  /** The tag's name key. */
  id: string;
  name: string;
  assets: Item[];
}

/** Each distinct tag of `assets`, ignoring case, in natural order, and the assets with none. */
export function partitionByTag<Item extends Tagged>(
  assets: Iterable<Item>,
): { usages: TagUsage<Item>[]; untagged: Item[] } {
  const untagged: Item[] = [];
  const usages = new Map<string, TagUsage<Item>>();
  const usagesBySpelling = new Map<string, TagUsage<Item>>();
  const addSpelling = (name: string): TagUsage<Item> => {
    const id = toNameKey(name);
    const usage = usages.get(id) ?? { id, name, assets: [] };
    usages.set(id, usage);
    usagesBySpelling.set(name, usage);
    return usage;
  };
  for (const asset of assets) {
    const { tags } = asset;
    if (tags.length === 0) {
      untagged.push(asset);
    }
    tags.forEach(name =>
      (usagesBySpelling.get(name) ?? addSpelling(name)).assets.push(asset),
    );
  }
  return { usages: sortByName([...usages.values()]), untagged };
}

export function listTagUsages<Item extends Tagged>(
  assets: Iterable<Item>,
): TagUsage<Item>[] {
  return partitionByTag(assets).usages;
}

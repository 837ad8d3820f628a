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

/** Each distinct tag of `assets`, ignoring case, in natural order. */
export function listTagUsages<Item extends Tagged>(
  assets: Iterable<Item>,
): TagUsage<Item>[] {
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
    asset.tags.forEach(name =>
      (usagesBySpelling.get(name) ?? addSpelling(name)).assets.push(asset),
    );
  }
  return sortByName([...usages.values()]);
}

import { memoize } from 'es-toolkit';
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
  const getTagKey = memoize(toNameKey);
  const usages = new Map<string, TagUsage<Item>>();
  for (const asset of assets) {
    for (const name of asset.tags) {
      const id = getTagKey(name);
      const usage = usages.get(id);
      if (usage) {
        usage.assets.push(asset);
      } else {
        usages.set(id, { id, name, assets: [asset] });
      }
    }
  }
  return sortByName([...usages.values()]);
}

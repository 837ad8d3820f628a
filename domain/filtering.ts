import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { MAX_RATING } from './limits';
import { statusSchema } from './schemas/assets';
import { MEDIA_KINDS } from './schemas/media';
import type { ArrangeableAsset } from './sorting';
import { toNameKey } from './text';

/** An asset must meet every criterion, and any one value of each non-empty list. */
export const assetFilterSchema = z.object({
  kinds: z.array(z.enum(MEDIA_KINDS)),
  statuses: z.array(statusSchema),
  minRating: z.int().min(0).max(MAX_RATING),
  tags: z.array(z.string()),
  hasOpenComments: z.boolean(),
});
export type AssetFilter = z.infer<typeof assetFilterSchema>;

export const EMPTY_FILTER: AssetFilter = {
  kinds: [],
  statuses: [],
  minRating: 0,
  tags: [],
  hasOpenComments: false,
};

export function countActiveCriteria(filter: AssetFilter): number {
  return [
    filter.kinds.length > 0,
    filter.statuses.length > 0,
    filter.minRating > 0,
    filter.tags.length > 0,
    filter.hasOpenComments,
  ].filter(Boolean).length;
}

export function filterAssets<Item extends ArrangeableAsset>(
  assets: readonly Item[],
  filter: AssetFilter,
  countOpenThreads: (asset: Item) => number,
): readonly Item[] {
  if (countActiveCriteria(filter) === 0) {
    return assets;
  }
  const { kinds, statuses, minRating, tags, hasOpenComments } = filter;
  const tagKeys = new Set(tags.map(toNameKey));
  const matchesTag = memoize((tag: string) => tagKeys.has(toNameKey(tag)));
  return assets.filter(
    asset =>
      (kinds.length === 0 || kinds.includes(asset.kind)) &&
      (statuses.length === 0 || statuses.includes(asset.status)) &&
      asset.rating >= minRating &&
      (tags.length === 0 || asset.tags.some(tag => matchesTag(tag))) &&
      (!hasOpenComments || countOpenThreads(asset) > 0),
  );
}

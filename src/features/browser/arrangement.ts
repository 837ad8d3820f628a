import { uniq } from 'es-toolkit';
import type { AssetGroup } from '../../../domain/grouping';

/** A record, of which only the id may be read: an arrangement can be frozen while records change. */
export interface ArrangedItem {
  id: string;
}

export type ArrangedGroup = AssetGroup<ArrangedItem>;

/** What a folder shows, in order. Ids are listed on demand, so that a new order is drawn sooner. */
export interface Arrangement {
  folders: readonly ArrangedItem[];
  /** In sort order, whatever the grouping. */
  assets: readonly ArrangedItem[];
  groups: ArrangedGroup[] | null;
}

export function listIds(items: readonly ArrangedItem[]): string[] {
  return items.map(item => item.id);
}

/** Each asset once, at its first appearance on screen. */
export function listShownAssetIds({ assets, groups }: Arrangement): string[] {
  return listIds(groups ? uniq(groups.flatMap(group => group.assets)) : assets);
}

export function listShownIds(arrangement: Arrangement): string[] {
  return [...listIds(arrangement.folders), ...listShownAssetIds(arrangement)];
}

import { uniq } from 'es-toolkit';
import type { AssetGroup } from '../../../domain/grouping';
import type { Asset } from '../../../domain/schemas/assets';
import type { Folder } from '../../../domain/schemas/folders';

export interface ArrangedGroup extends Omit<AssetGroup, 'assets'> {
  assetIds: string[];
}

/** What a folder shows, in order. It holds only ids, so it can be frozen while records change. */
export interface Arrangement {
  folderIds: string[];
  /** In sort order, whatever the grouping. */
  assetIds: string[];
  groups: ArrangedGroup[] | null;
}

export function listIds(items: readonly { id: string }[]): string[] {
  return items.map(item => item.id);
}

/** Each asset once, at its first appearance on screen. */
export function listShownAssetIds({ assetIds, groups }: Arrangement): string[] {
  return groups ? uniq(groups.flatMap(group => group.assetIds)) : assetIds;
}

export function listShownIds(arrangement: Arrangement): string[] {
  return [...arrangement.folderIds, ...listShownAssetIds(arrangement)];
}

export function buildArrangement(
  folders: Folder[],
  assets: readonly Asset[],
  assetGroups: AssetGroup[] | null,
): Arrangement {
  return {
    folderIds: listIds(folders),
    assetIds: listIds(assets),
    groups:
      assetGroups?.map(group => ({
        key: group.key,
        value: group.value,
        assetIds: listIds(group.assets),
      })) ?? null,
  };
}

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
  /** Each asset once, at its first appearance. */
  assetIds: string[];
  groups: ArrangedGroup[] | null;
}

export function listIds(items: readonly { id: string }[]): string[] {
  return items.map(item => item.id);
}

export function listShownIds({ folderIds, assetIds }: Arrangement): string[] {
  return [...folderIds, ...assetIds];
}

export function buildArrangement(
  folders: Folder[],
  assets: readonly Asset[],
  assetGroups: AssetGroup[] | null,
): Arrangement {
  const groups =
    assetGroups?.map(group => ({
      key: group.key,
      value: group.value,
      assetIds: listIds(group.assets),
    })) ?? null;
  return {
    folderIds: listIds(folders),
    assetIds: groups
      ? uniq(groups.flatMap(group => group.assetIds))
      : listIds(assets),
    groups,
  };
}

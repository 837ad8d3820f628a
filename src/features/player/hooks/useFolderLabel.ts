import { useState } from 'react';
import {
  countCommonAncestors,
  formatFolderPath,
} from '../../../../domain/folderPaths';
import { useFolders } from '../../../sync/recordHooks';
import { selectAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import type { AssetSelection } from './useAssetSelection';

/** The current asset's folder, if the Player's list spans several folders of one project. */
export function useFolderLabel({
  projectId,
  assetIds,
  locations,
  asset,
}: AssetSelection): string | undefined {
  const sync = useSync();
  const folders = useFolders(projectId);
  // Read once: a subscription would scan the whole list after each edit.
  const [commonAncestorCount] = useState(() => {
    const assets = selectAssets(sync.store.getState(), projectId);
    const folderIds = new Set(assetIds.map(id => assets.get(id)?.folderId));
    const listedFolders = [...folderIds].flatMap(
      id => (id && folders.get(id)) || [],
    );
    return listedFolders.length > 1 && !locations
      ? countCommonAncestors(listedFolders)
      : undefined;
  });
  const folder = asset && folders.get(asset.folderId);
  return folder && commonAncestorCount !== undefined
    ? formatFolderPath(folder, commonAncestorCount, id => folders.get(id)?.name)
    : undefined;
}

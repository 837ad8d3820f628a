import { sumBy } from 'es-toolkit';
import { useShallow } from 'zustand/shallow';
import type { FolderPaths } from '../../../domain/folderPaths';
import type { FolderQuery } from '../../../domain/folderQuery';
import type { Asset } from '../../../domain/schemas/assets';
import { createRequiredContext } from '../../shared/createRequiredContext';
import { getFolderPaths } from '../../sync/queryRecords';
import { useFolders } from '../../sync/recordHooks';
import { selectAssets } from '../../sync/selectors';
import { useSyncState } from '../../sync/syncContext';

/** The folders whose assets the open folder or collection draws on. */
export const [FolderPathsContext, useFolderPaths] =
  createRequiredContext<FolderPaths>('FolderPathsContext');

export function useQueryFolderPaths(
  projectId: string,
  { folderId, filter: { includeSubfolders } }: FolderQuery,
): FolderPaths {
  return getFolderPaths(useFolders(projectId), folderId, includeSubfolders);
}

/** The assets of each folder in `folderPaths`, before any filter. */
function useAssetLists(projectId: string, folderPaths: FolderPaths): Asset[][] {
  return useSyncState(
    useShallow(state => {
      const assets = selectAssets(state, projectId);
      return [...folderPaths.keys()].map(id => assets.listByParent(id));
    }),
  );
}

/** Those assets as one list, which keeps its identity until one of them changes. */
export function useScopeAssets(
  projectId: string,
  folderPaths: FolderPaths,
): Asset[] {
  return useAssetLists(projectId, folderPaths).flat();
}

/** The number of assets that the open folder or collection would show with no criteria. */
export function useScopeAssetCount(projectId: string): number {
  const assetLists = useAssetLists(projectId, useFolderPaths());
  return sumBy(assetLists, assets => assets.length);
}

import type { FolderPaths } from '../../../domain/folderPaths';
import type { Asset } from '../../../domain/schemas/assets';
import type { Folder } from '../../../domain/schemas/folders';
import type { ItemRef } from '../../../domain/schemas/items';
import { listNestedAssets, type ChildSorter } from '../../sync/nestedAssets';
import { useFolders } from '../../sync/recordHooks';
import type { RecordTable } from '../../sync/recordTable';
import {
  selectAssets,
  selectChildFolders,
  selectFolderAssets,
  selectFolders,
} from '../../sync/selectors';
import type { SyncState } from '../../sync/state';
import { useSyncState } from '../../sync/syncContext';
import { useFolderPaths } from './queryScope';

export interface ItemSet {
  folders: Folder[];
  assets: Asset[];
}

/** The records of those `ids` that are still in the open folder or its included subfolders, in the order of `ids`. */
export function resolveItemSet(
  {
    folders,
    assets,
  }: { folders: RecordTable<Folder>; assets: RecordTable<Asset> },
  folderPaths: FolderPaths,
  ids: readonly string[],
): ItemSet {
  const items: ItemSet = { folders: [], assets: [] };
  ids.forEach(id => {
    const asset = assets.get(id);
    const folder = asset ? undefined : folders.get(id);
    if (asset && folderPaths.has(asset.folderId)) {
      items.assets.push(asset);
    } else if (folder && folderPaths.has(folder.parentId ?? '')) {
      items.folders.push(folder);
    }
  });
  return items;
}

export function useItemSet(
  { projectId }: Pick<Folder, 'projectId'>,
  ids: readonly string[],
): ItemSet {
  const folders = useFolders(projectId);
  const assets = useSyncState(state => selectAssets(state, projectId));
  return resolveItemSet({ folders, assets }, useFolderPaths(), ids);
}

export function countItems({ folders, assets }: ItemSet): number {
  return folders.length + assets.length;
}

export function listItemRefs({ folders, assets }: ItemSet): ItemRef[] {
  return [
    ...folders.map(({ id }) => ({ type: 'folder' as const, id })),
    ...assets.map(({ id }) => ({ type: 'asset' as const, id })),
  ];
}

/** The assets of the set, after those at any depth of its folders. */
export function listAssetsWithin(
  state: SyncState,
  { folders, assets }: ItemSet,
  sortChildren?: ChildSorter,
): Asset[] {
  const nestedAssets = folders.flatMap(({ id, projectId }) =>
    listNestedAssets(
      {
        folders: selectFolders(state, projectId),
        assets: selectAssets(state, projectId),
      },
      id,
      sortChildren,
    ),
  );
  return [...nestedAssets, ...assets];
}

export function selectChildCount(
  state: SyncState,
  projectId: string,
  folderId: string,
): number {
  return (
    selectChildFolders(state, projectId, folderId).length +
    selectFolderAssets(state, projectId, folderId).length
  );
}

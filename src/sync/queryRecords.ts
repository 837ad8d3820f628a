import { filterAssets } from '../../domain/filtering';
import { buildFolderPaths, type FolderPaths } from '../../domain/folderPaths';
import type { Asset } from '../../domain/schemas/assets';
import { findVersion } from '../../domain/versions';
import type { ProjectRecords } from './state';

export function getFolderPaths(
  folders: ProjectRecords['folders'],
  folderId: string,
  includeSubfolders: boolean,
): FolderPaths {
  return buildFolderPaths(folders.get(folderId), parentId =>
    includeSubfolders ? folders.listByParent(parentId) : [],
  );
}

/** The unresolved threads on all of the asset's versions, since the Player lists earlier ones too. */
export function countOpenThreads(
  comments: ProjectRecords['comments'],
  asset: Asset,
): number {
  return comments
    .listByParent(asset.id)
    .filter(
      comment =>
        !comment.parentId &&
        !comment.resolved &&
        findVersion(asset, comment.versionId),
    ).length;
}

/** The assets that match a collection as it is saved, unsorted. */
export function listCollectionAssets(
  { collections, folders, assets, comments }: ProjectRecords,
  collectionId: string,
): readonly Asset[] {
  const collection = collections.get(collectionId);
  if (!collection) {
    return [];
  }
  const { folderId, filter } = collection;
  const paths = getFolderPaths(folders, folderId, filter.includeSubfolders);
  return filterAssets(
    [...paths.keys()].flatMap(id => assets.listByParent(id)),
    filter,
    asset => countOpenThreads(comments, asset),
  );
}

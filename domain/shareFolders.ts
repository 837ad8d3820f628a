import type { Asset } from './schemas/assets';
import type { Folder } from './schemas/folders';
import type { ShareFolder } from './schemas/visits';
import { sortByName } from './sorting';

type TreeFolder = Pick<Folder, 'id' | 'parentId' | 'name'>;

/** The folders that lead from `topFolderId` to `assets`, which must all lie within it. */
export function buildShareFolders(
  topFolderId: string,
  folders: { get(id: string): TreeFolder | undefined },
  assets: Pick<Asset, 'id' | 'folderId'>[],
): ShareFolder[] {
  const shareFolders = new Map<string, ShareFolder>();
  const addFolder = (id: string): void => {
    const folder = folders.get(id);
    if (id !== topFolderId && folder?.parentId && !shareFolders.has(id)) {
      const parentId = folder.parentId === topFolderId ? null : folder.parentId;
      shareFolders.set(id, { id, parentId, name: folder.name, assetIds: [] });
      addFolder(folder.parentId);
    }
  };
  for (const { id, folderId } of assets) {
    addFolder(folderId);
    shareFolders.get(folderId)?.assetIds.push(id);
  }
  return sortByName([...shareFolders.values()]);
}

/** From the top down to `folderId`. Empty for null, and for a folder that has left the share. */
export function listFolderChain(
  foldersById: ReadonlyMap<string | null, ShareFolder>,
  folderId: string | null,
): ShareFolder[] {
  const folder = foldersById.get(folderId);
  return folder
    ? [...listFolderChain(foldersById, folder.parentId), folder]
    : [];
}

/** By asset id. An asset at the top has no entry. */
export function mapAssetFolderIds(folders: ShareFolder[]): Map<string, string> {
  return new Map(
    folders.flatMap(({ id, assetIds }) =>
      assetIds.map(assetId => [assetId, id] as const),
    ),
  );
}

import { groupToMap } from '../../../../domain/groupToMap';
import type { ShareFolder } from '../../../../domain/schemas/visits';
import {
  listFolderChain,
  mapAssetFolderIds,
} from '../../../../domain/shareFolders';
import type { GalleryItem } from './galleryItem';

export interface GallerySubfolder {
  folder: ShareFolder;
  /** At any depth. */
  items: GalleryItem[];
}

interface GalleryFolder {
  /** From the top down to the open folder. */
  chain: ShareFolder[];
  subfolders: GallerySubfolder[];
  directItems: GalleryItem[];
  /** At any depth. */
  nestedItems: GalleryItem[];
}

/** What the gallery shows of `folderId`. Null, or a folder that has left the share, opens the top. */
export function resolveGalleryFolder(
  folders: ShareFolder[],
  items: GalleryItem[],
  folderId: string | null,
): GalleryFolder {
  const foldersById = new Map(folders.map(folder => [folder.id, folder]));
  const assetFolderIds = mapAssetFolderIds(folders);
  const chain = listFolderChain(foldersById, folderId);
  const nestedEntries = items
    .map(item => ({
      item,
      path: listFolderChain(
        foldersById,
        assetFolderIds.get(item.asset.id) ?? null,
      ),
    }))
    .filter(({ path }) => path[chain.length - 1] === chain.at(-1));
  const entriesByChild = groupToMap(
    nestedEntries,
    ({ path }) => path[chain.length],
  );
  const listItems = (child?: ShareFolder): GalleryItem[] =>
    (entriesByChild.get(child) ?? []).map(({ item }) => item);
  return {
    chain,
    subfolders: folders
      .filter(folder => entriesByChild.has(folder))
      .map(folder => ({ folder, items: listItems(folder) })),
    directItems: listItems(),
    nestedItems: nestedEntries.map(({ item }) => item),
  };
}

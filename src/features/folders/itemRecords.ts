import type { Folder } from '../../../domain/schemas/folders';
import type { ItemRef, NamedItem } from '../../../domain/schemas/items';
import {
  selectAssets,
  selectChildFolders,
  selectFolderAssets,
  selectFolders,
} from '../../sync/selectors';
import type { SyncState } from '../../sync/state';

export interface LocatedItem extends NamedItem {
  parentId: string | null;
}

/** Omits items that no longer exist. */
export function selectItems(
  state: SyncState,
  projectId: string,
  refs: readonly ItemRef[],
): LocatedItem[] {
  const assets = selectAssets(state, projectId);
  const folders = selectFolders(state, projectId);
  return refs.flatMap(({ type, id }) => {
    const record = type === 'asset' ? assets.get(id) : folders.get(id);
    if (!record) {
      return [];
    }
    const parentId = 'folderId' in record ? record.folderId : record.parentId;
    return { type, id, name: record.name, parentId };
  });
}

/** Whether the user uploaded the asset, or created the folder and everything in it. */
export function isItemOwner(
  state: SyncState,
  projectId: string,
  item: ItemRef,
  userId: string | null,
): boolean {
  if (item.type === 'asset') {
    return selectAssets(state, projectId).get(item.id)?.uploaderId === userId;
  }
  return (
    selectFolders(state, projectId).get(item.id)?.creatorId === userId &&
    selectFolderAssets(state, projectId, item.id).every(
      asset => asset.uploaderId === userId,
    ) &&
    selectChildFolders(state, projectId, item.id).every(({ id }) =>
      isItemOwner(state, projectId, { type: 'folder', id }, userId),
    )
  );
}

/** The folder that holds all the items, if one does. */
export function findCommonParentId(
  items: readonly LocatedItem[],
): string | null {
  const parentId = items[0]?.parentId ?? null;
  return items.every(item => item.parentId === parentId) ? parentId : null;
}

/** False for the folder that already holds the items, and for one of the items or a descendant of one. */
export function canMoveInto(
  items: readonly LocatedItem[],
  { id, path }: Pick<Folder, 'id' | 'path'>,
): boolean {
  const branchIds = new Set([...path, id]);
  return (
    id !== findCommonParentId(items) &&
    !items.some(item => branchIds.has(item.id))
  );
}

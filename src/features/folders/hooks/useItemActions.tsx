import type { ReactNode } from 'react';
import { canDeleteItem } from '../../../../domain/permissions';
import type { Asset, FieldPatch } from '../../../../domain/schemas/assets';
import type { ItemRef } from '../../../../domain/schemas/items';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import { usePermissions } from '../../../sync/overviewHooks';
import { selectAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import { useLoadGuard, type LoadGuard } from '../../../sync/useLoadGuard';
import { useExport } from '../../transfers/hooks/useExport';
import { useExportAsset } from '../../transfers/hooks/useExportAsset';
import {
  requestArchiveLink,
  requestNewFolder,
  requestRename,
} from '../api/itemApi';
import { ListFormatSheet } from '../components/ListFormatSheet';
import { NameSheet } from '../components/NameSheet';
import { isItemOwner, selectItems } from '../itemRecords';
import type { Destination } from '../pickerTree';
import { useBulkFeedback, type BulkOutcome } from './useBulkFeedback';
import { useDeleteItems } from './useDeleteItems';
import { useEditItemFields } from './useEditItemFields';
import { usePlaceItems } from './usePlaceItems';
import { useRebuildPreviews } from './useRebuildPreviews';
import { useRenameItems } from './useRenameItems';

/** Each bulk action runs its whole flow, and resolves to null if it was cancelled. */
export interface ItemActions {
  /** Render this once, in the screen that calls the actions. */
  sheets: ReactNode;
  createFolder(parentId: string): void;
  renameItem(item: ItemRef): void;
  /** By pattern. The order of `items` numbers them. */
  renameItems(items: readonly ItemRef[]): Promise<BulkOutcome | null>;
  /** Without `destination`, the user picks one. */
  moveItems(
    items: readonly ItemRef[],
    destination?: Destination,
  ): Promise<BulkOutcome | null>;
  copyItems(items: readonly ItemRef[]): Promise<BulkOutcome | null>;
  deleteItems(items: readonly ItemRef[]): Promise<BulkOutcome | null>;
  editItemFields(
    assets: readonly Asset[],
    patch: FieldPatch,
  ): Promise<BulkOutcome | null>;
  rebuildPreviews(assets: readonly Asset[]): Promise<BulkOutcome | null>;
  exportItems(items: readonly ItemRef[]): void;
  /** As a CSV or a timeline, in the order of `items`. */
  exportList(items: ItemRef[], title?: string): void;
  canDelete(item: ItemRef): boolean;
  waitForLoad: LoadGuard['waitForLoad'];
}

export function useItemActions(
  projectId: string,
  onUndone: () => void,
): ItemActions {
  const { api, author } = useViewer();
  const sync = useSync();
  const permissions = usePermissions(projectId);
  const exportFile = useExport();
  const exportAsset = useExportAsset();
  const { open: askName, element: nameSheet } = useDialog(NameSheet);
  const { open: askListFormat, element: listSheet } =
    useDialog(ListFormatSheet);
  const loadGuard = useLoadGuard();
  const feedback = useBulkFeedback(projectId, onUndone);
  const { checkConnection } = feedback;
  const { placeItems, sheets: placeSheets } = usePlaceItems(
    projectId,
    feedback,
  );
  const { renameItems, sheet: renameSheet } = useRenameItems(
    projectId,
    feedback,
  );
  const deleteItems = useDeleteItems(projectId, feedback);
  const editItemFields = useEditItemFields(projectId, feedback);
  const { rebuildPreviews, sheet: rebuildSheet } = useRebuildPreviews(
    projectId,
    feedback,
  );

  const createFolder = (parentId: string): void => {
    if (checkConnection('create')) {
      askName({
        saveName: async name => {
          await requestNewFolder(api, { parentId, name });
          await sync.pullProject(projectId);
        },
      });
    }
  };

  const renameItem = (ref: ItemRef): void => {
    const [item] = selectItems(sync.store.getState(), projectId, [ref]);
    if (item && checkConnection('rename')) {
      askName({
        currentName: item.name,
        saveName: async name => {
          await requestRename(api, projectId, {
            type: item.type,
            id: item.id,
            name,
          });
          await sync.pullProject(projectId);
        },
      });
    }
  };

  const exportItems = (refs: readonly ItemRef[]): void => {
    const [firstRef] = refs;
    if (!firstRef || !checkConnection('export')) {
      return;
    }
    const asset = selectAssets(sync.store.getState(), projectId).get(
      firstRef.id,
    );
    if (asset && refs.length === 1) {
      exportAsset(asset);
    } else {
      exportFile(() => requestArchiveLink(api, projectId, refs));
    }
  };

  const exportList: ItemActions['exportList'] = (items, title) => {
    if (checkConnection('export')) {
      askListFormat({ projectId, items, title });
    }
  };

  const canDelete = (ref: ItemRef): boolean =>
    canDeleteItem(
      permissions,
      isItemOwner(sync.store.getState(), projectId, ref, author.authorId),
    );

  return {
    sheets: (
      <>
        {nameSheet}
        {renameSheet}
        {listSheet}
        {placeSheets}
        {rebuildSheet}
        {feedback.sheets}
        {loadGuard.sheet}
      </>
    ),
    createFolder,
    renameItem,
    renameItems,
    moveItems: (refs, destination) => placeItems('move', refs, destination),
    copyItems: refs => placeItems('copy', refs),
    deleteItems,
    editItemFields,
    rebuildPreviews,
    exportItems,
    exportList,
    canDelete,
    waitForLoad: loadGuard.waitForLoad,
  };
}

import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemResult } from '../../../../domain/schemas/common';
import {
  NAME_CONFLICT_CODE,
  type ItemRef,
} from '../../../../domain/schemas/items';
import { useApi } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useSync } from '../../../sync/syncContext';
import { requestPlacement, type PlaceAction } from '../api/itemApi';
import { formatSubject } from '../bulkReport';
import { ConflictSheet } from '../components/ConflictSheet';
import { FolderPicker } from '../components/FolderPicker';
import { selectItems, type LocatedItem } from '../itemRecords';
import type { Destination } from '../pickerTree';
import { useAudienceCheck } from './useAudienceCheck';
import type { BulkFeedback, BulkOutcome } from './useBulkFeedback';

interface PlaceItems {
  sheets: ReactNode;
  placeItems(
    action: PlaceAction,
    refs: readonly ItemRef[],
    destination?: Destination,
  ): Promise<BulkOutcome | null>;
}

/** The flow of a move or copy: pick a folder, send, settle name conflicts, report. */
export function usePlaceItems(
  projectId: string,
  { checkConnection, trackRequest, reportResults }: BulkFeedback,
): PlaceItems {
  const { t } = useTranslation('folders');
  const api = useApi();
  const sync = useSync();
  const { open: pickFolder, element: pickerSheet } = useDialog(FolderPicker);
  const { open: askKeepBoth, element: conflictSheet } =
    useDialog(ConflictSheet);
  const { confirmAudience, sheet: audienceSheet } = useAudienceCheck(projectId);

  /** Null if every name was taken and the user cancelled. */
  const sendItems = async (
    action: PlaceAction,
    items: LocatedItem[],
    destination: Destination,
  ): Promise<ItemResult[] | null> => {
    const send = (batch: ItemRef[], keepBoth: boolean): Promise<ItemResult[]> =>
      trackRequest(
        action,
        requestPlacement(api, projectId, action, {
          items: batch,
          folderId: destination.id,
          keepBoth,
        }),
      );

    const results = await send(items, false);
    const [conflicts, settledResults] = partition(
      results,
      result => result.error?.code === NAME_CONFLICT_CODE,
    );
    if (conflicts.length === 0) {
      return results;
    }
    const conflictIds = new Set(conflicts.map(result => result.id));
    const conflictingItems = items.filter(item => conflictIds.has(item.id));
    const answer = await askKeepBoth({
      items: conflictingItems,
      folderName: destination.name,
      doneCount: settledResults.filter(result => !result.error).length,
    });
    if (!answer) {
      return settledResults.length > 0 ? results : null;
    }
    return [...settledResults, ...(await send(conflictingItems, true))];
  };

  const placeItems: PlaceItems['placeItems'] = async (
    action,
    refs,
    givenDestination,
  ) => {
    const items = selectItems(sync.store.getState(), projectId, refs);
    if (items.length === 0 || !checkConnection(action)) {
      return null;
    }
    const parentIds = items.flatMap(item => item.parentId ?? []);
    if (
      givenDestination &&
      !(await confirmAudience([givenDestination.id], parentIds))
    ) {
      return null;
    }
    const destination =
      givenDestination ?? (await pickFolder({ projectId, action, items }));
    if (!destination) {
      return null;
    }
    const results = await sendItems(action, items, destination);
    const successMessage = t(`done.${action}`, {
      subject: formatSubject(items),
      folderName: destination.name,
    });
    return results && reportResults({ items, results, successMessage });
  };

  const sheets = (
    <>
      {pickerSheet}
      {audienceSheet}
      {conflictSheet}
    </>
  );
  return { sheets, placeItems };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemRef } from '../../../../domain/schemas/items';
import { useApi } from '../../../shared/api/viewerContext';
import { describeShareImpact } from '../../../shared/describeShareImpact';
import { useSync } from '../../../sync/syncContext';
import { requestDeletion } from '../api/trashApi';
import { formatNameList, formatSubject, omitFailedItems } from '../bulkReport';
import { selectItems } from '../itemRecords';
import type { BulkFeedback, BulkOutcome } from './useBulkFeedback';
import { useRestoreItems } from './useRestoreItems';

export function useDeleteItems(
  projectId: string,
  { checkConnection, trackRequest, reportResults }: BulkFeedback,
): (refs: readonly ItemRef[]) => Promise<BulkOutcome | null> {
  const { t } = useTranslation('folders');
  const api = useApi();
  const sync = useSync();
  const restoreItems = useRestoreItems(projectId);
  // A second tap on Delete must not send the same items again.
  const [pendingIds] = useState(() => new Set<string>());

  return async refs => {
    const items = selectItems(sync.store.getState(), projectId, refs).filter(
      item => !pendingIds.has(item.id),
    );
    if (items.length === 0 || !checkConnection('delete')) {
      return null;
    }
    items.forEach(item => pendingIds.add(item.id));
    const { results, deletionIds, shareImpact } = await trackRequest(
      'delete',
      requestDeletion(api, projectId, items),
    );
    items.forEach(item => pendingIds.delete(item.id));

    const subject = formatSubject(omitFailedItems(items, results));
    return reportResults({
      items,
      results,
      successMessage: t('done.delete', { subject }),
      successDetail: items.length > 1 ? formatNameList(items, 1) : null,
      notice: describeShareImpact('delete', shareImpact),
      undo: () => restoreItems(deletionIds, subject),
    });
  };
}

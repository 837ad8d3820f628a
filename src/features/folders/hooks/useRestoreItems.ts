import { useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import { requestRestore } from '../api/trashApi';
import { listFailedIds } from '../bulkReport';
import { describeRestore } from '../describeRestore';
import type { BulkOutcome } from './useBulkFeedback';

/** The returned function reports by toast alone, since an Undo can outlive the screen that offered it. */
export function useRestoreItems(
  projectId: string,
): (deletionIds: string[], subject: string) => Promise<BulkOutcome> {
  const api = useApi();
  const sync = useSync();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return async (deletionIds, subject) => {
    const result = await requestRestore(api, projectId, deletionIds);
    showToast(describeRestore(result, subject));
    if (api.connectivity.getState().isOnline) {
      await Promise.all([
        sync.pullProject(projectId),
        queryClient.invalidateQueries({
          queryKey: [...cacheKeys.trash, projectId],
        }),
      ]);
    }
    return { failedIds: listFailedIds(result.results) };
  };
}

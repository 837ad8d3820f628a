import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import { requestRestore } from '../api/itemApi';

/** The returned function reports by toast alone, since an Undo can outlive the screen that offered it. */
export function useRestoreItems(
  projectId: string,
): (deletionIds: string[], subject: string) => Promise<void> {
  const { t } = useTranslation('folders');
  const api = useApi();
  const sync = useSync();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return async (deletionIds, subject) => {
    const results = await requestRestore(api, projectId, deletionIds);
    const reasons = results.flatMap(result => result.error?.message ?? []);
    const totalCount = results.length;
    showToast({
      message:
        reasons[0] === undefined
          ? t('done.restore', { subject })
          : t('report.withReason', {
              doneCount: totalCount - reasons.length,
              totalCount,
              reason: reasons[0],
            }),
    });
    await Promise.all([
      sync.pullProject(projectId),
      queryClient.invalidateQueries({
        queryKey: [...cacheKeys.trash, projectId],
      }),
    ]);
  };
}

import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../shared/ui/Toast';
import { useKeepScreenAwake } from '../hooks/useKeepScreenAwake';
import { useQueueSummary } from '../hooks/useQueueSummary';
import { useOfflineState } from '../transfersContext';

/** Tells the device of a running download, and the user of a failed download or skipped files, on every screen. */
export function TransferReporter(): ReactNode {
  const { t } = useTranslation('transfers');
  const showToast = useShowToast();
  const summary = useQueueSummary();
  const downloadError = useOfflineState(
    state => Object.values(state.errors)[0],
  );

  useKeepScreenAwake(useOfflineState(state => state.activeDownload !== null));

  const reportDownloadError = useEffectEvent((reason: string) =>
    showToast({ message: t('offline.keepFailed', { reason }) }),
  );
  useEffect(() => {
    if (downloadError) {
      reportDownloadError(downloadError);
    }
  }, [downloadError]);

  const skippedCount = summary.activeCount > 0 ? 0 : summary.batchSkippedCount;
  const reportSkippedFiles = useEffectEvent((count: number) =>
    showToast({ message: t('uploads.skippedFiles', { count }) }),
  );
  useEffect(() => {
    if (skippedCount > 0) {
      reportSkippedFiles(skippedCount);
    }
  }, [skippedCount]);

  return null;
}

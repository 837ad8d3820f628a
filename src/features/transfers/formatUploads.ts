import { i18n } from '../../i18n';
import { formatBytes, formatProcessing } from '../../shared/format';
import {
  formatByteProgress,
  formatTimeLeft,
  joinDetails,
} from './formatProgress';
import type { QueueSummary } from './queue/queueSummary';
import { isCancelling, type Upload } from './queue/upload';

const t = i18n.getFixedT(null, 'transfers');

/** The one line of the upload bar and of Android's notification. */
export function formatQueueHeadline(summary: QueueSummary): string {
  const { activeCount, batchSentCount, failedCount, missingFileCount } =
    summary;
  if (activeCount > 0) {
    return summary.isPaused
      ? t('bar.paused', { count: activeCount })
      : t('bar.uploading', {
          position: batchSentCount + Math.max(1, summary.uploadingCount),
          total: batchSentCount + activeCount,
        });
  }
  if (failedCount > 0) {
    return t(
      failedCount === missingFileCount ? 'bar.interrupted' : 'bar.failed',
      { count: failedCount },
    );
  }
  if (summary.batchNoPreviewCount > 0) {
    return t('bar.noPreview', { count: summary.batchNoPreviewCount });
  }
  const count = batchSentCount - summary.batchSkippedCount;
  return count > 0 ? t('bar.done', { count }) : t('bar.nothingNew');
}

/** `3 uploading · 2 queued`. Finished uploads are counted once nothing is active. */
export function formatQueueCounts(summary: QueueSummary): string {
  const { isPaused, activeCount, missingFileCount, noPreviewCount } = summary;
  const counts = [
    ['uploading', isPaused ? 0 : summary.uploadingCount],
    ['queued', isPaused ? 0 : summary.queuedCount],
    ['paused', missingFileCount + (isPaused ? activeCount : 0)],
    ['processing', activeCount > 0 ? 0 : summary.processingCount],
    ['done', activeCount > 0 ? 0 : summary.doneCount - noPreviewCount],
    ['skipped', summary.skippedCount],
    ['noPreview', noPreviewCount],
    ['failed', summary.failedCount - missingFileCount],
  ] as const;
  return joinDetails(
    counts.map(
      ([state, count]) => count > 0 && t(`uploads.count.${state}`, { count }),
    ),
  );
}

interface StatusDetails {
  isPaused: boolean;
  secondsLeft: number | null;
  destination: string;
  /** The uploaded version's `progress`. */
  encodeProgress: number | null;
}

export function formatUploadStatus(
  upload: Upload,
  { isPaused, secondsLeft, destination, encodeProgress }: StatusDetails,
): string {
  const { state, bytesSent, file } = upload;
  const label = t(`uploads.state.${state}`);
  if (upload.isSkipped) {
    return t('uploads.skipped', { destination });
  }
  switch (state) {
    case 'queued':
      return joinDetails([
        isPaused ? t('uploads.state.paused') : label,
        formatBytes(file.sizeBytes),
      ]);
    case 'uploading': {
      const progress = formatByteProgress(bytesSent, file.sizeBytes);
      if (isPaused || upload.isRetrying) {
        return joinDetails([
          t(isPaused ? 'uploads.state.paused' : 'uploads.state.retrying'),
          progress,
          !isPaused && upload.waitReason,
        ]);
      }
      if (upload.isComparing) {
        return joinDetails([t('uploads.state.comparing'), progress]);
      }
      return bytesSent < file.sizeBytes
        ? joinDetails([label, progress, formatTimeLeft(secondsLeft)])
        : t('uploads.state.verifying');
    }
    case 'done':
      return (
        upload.previewError ??
        joinDetails([
          upload.isCancelledTooLate ? t('uploads.cancelledTooLate') : label,
          encodeProgress !== null && formatProcessing(encodeProgress),
          upload.assetId && t('uploads.newVersion'),
          destination,
        ])
      );
    case 'processing':
      return joinDetails([
        upload.isCancelledTooLate && t('uploads.cancelledTooLate'),
        formatProcessing(encodeProgress, label),
      ]);
    case 'cancelled':
      return isCancelling(upload)
        ? joinDetails([
            t('uploads.state.cancelling'),
            isPaused && t('bar.waitingForConnection'),
          ])
        : label;
    case 'failed':
      return upload.error?.message ?? label;
  }
}

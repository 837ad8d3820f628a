import {
  isActive,
  isMissingFile,
  type Upload,
  type UploadState,
} from './upload';
import type { UploadQueueState } from './uploadStore';

/** The number of uploads in each state, and the progress of the current batch. */
export interface QueueSummary extends Record<`${UploadState}Count`, number> {
  activeCount: number;
  /** Of the `failed` uploads. */
  missingFileCount: number;
  /** The `done` uploads that have a `previewError`. */
  noPreviewCount: number;
  /** The uploads that were skipped as duplicates. No state counts them. */
  skippedCount: number;
  /** Includes `batchSkippedCount`. */
  batchSentCount: number;
  batchSkippedCount: number;
  batchNoPreviewCount: number;
  percent: number;
  secondsLeft: number | null;
  isPaused: boolean;
}

function estimateSecondsLeft(
  remainingBytes: number,
  bytesPerSecond: number | null,
): number | null {
  return bytesPerSecond && remainingBytes > 0
    ? Math.ceil(remainingBytes / bytesPerSecond)
    : null;
}

function summarizeQueue({
  uploads,
  batchIds,
  isPaused,
  bytesPerSecond,
}: UploadQueueState): QueueSummary {
  const counts = {
    queuedCount: 0,
    uploadingCount: 0,
    processingCount: 0,
    doneCount: 0,
    failedCount: 0,
    cancelledCount: 0,
    missingFileCount: 0,
    noPreviewCount: 0,
    skippedCount: 0,
    batchSentCount: 0,
    batchSkippedCount: 0,
    batchNoPreviewCount: 0,
  };
  let totalBytes = 0;
  let sentBytes = 0;
  for (const upload of uploads.values()) {
    const isSentInBatch =
      upload.resultAssetId !== undefined && batchIds.has(upload.localId);
    counts[`${upload.isSkipped ? 'skipped' : upload.state}Count`] += 1;
    counts.missingFileCount += Number(
      upload.state === 'failed' && isMissingFile(upload),
    );
    counts.batchSentCount += Number(isSentInBatch);
    if (upload.isSkipped) {
      counts.batchSkippedCount += Number(isSentInBatch);
    } else if (upload.previewError) {
      counts.noPreviewCount += 1;
      counts.batchNoPreviewCount += Number(isSentInBatch);
    }
    if (isActive(upload) || isSentInBatch) {
      totalBytes += upload.file.sizeBytes;
      sentBytes += upload.bytesSent;
    }
  }
  return {
    ...counts,
    activeCount: counts.queuedCount + counts.uploadingCount,
    percent: totalBytes > 0 ? Math.floor((sentBytes / totalBytes) * 100) : 0,
    secondsLeft: estimateSecondsLeft(totalBytes - sentBytes, bytesPerSecond),
    isPaused,
  };
}

// Several components select from each state, and a summary reads the whole queue.
const summaryCache = new WeakMap<UploadQueueState, QueueSummary>();

export function selectQueueSummary(state: UploadQueueState): QueueSummary {
  const summary = summaryCache.get(state) ?? summarizeQueue(state);
  summaryCache.set(state, summary);
  return summary;
}

/** Running uploads share the connection equally. */
export function selectUploadSecondsLeft(
  state: UploadQueueState,
  upload: Upload,
): number | null {
  if (upload.state !== 'uploading' || state.bytesPerSecond === null) {
    return null;
  }
  const { uploadingCount } = selectQueueSummary(state);
  return estimateSecondsLeft(
    upload.file.sizeBytes - upload.bytesSent,
    state.bytesPerSecond / uploadingCount,
  );
}

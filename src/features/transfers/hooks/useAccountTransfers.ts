import { selectUsedBytes } from '../offline/keptAsset';
import { selectQueueSummary } from '../queue/queueSummary';
import {
  useOfflineState,
  useTransfers,
  useUploadQueueState,
} from '../transfersContext';

interface AccountTransfers {
  /** Queued, running and failed uploads: what signing out would discard. */
  unfinishedUploadCount: number;
  offlineBytes: number;
  /** For sign-out: stops all transfers for good, and deletes the account's files from the device. */
  wipeTransfers(): Promise<void>;
}

export function useAccountTransfers(): AccountTransfers {
  const { uploadQueue, offlineLibrary } = useTransfers();
  const unfinishedUploadCount = useUploadQueueState(state => {
    const { activeCount, failedCount } = selectQueueSummary(state);
    return activeCount + failedCount;
  });
  const offlineBytes = useOfflineState(selectUsedBytes);
  return {
    unfinishedUploadCount,
    offlineBytes,
    wipeTransfers: async () => {
      await Promise.all([
        uploadQueue.wipeUploads(),
        offlineLibrary.wipeMedia(),
      ]);
    },
  };
}

import { selectUsedBytes } from '../offline/keepStatus';
import { holdsOnlyCopy, isUnfinished } from '../queue/upload';
import {
  useOfflineLibrary,
  useOfflineState,
  useUploadQueue,
  useUploadQueueState,
} from '../transfersContext';

interface AccountTransfers {
  /** The uploads that would be lost by signing out. */
  unfinishedUploadCount: number;
  offlineBytes: number;
  /** For sign-out: stops all transfers for good, and deletes the account's files from the device. */
  wipeTransfers(): Promise<void>;
}

export function useAccountTransfers(): AccountTransfers {
  const uploadQueue = useUploadQueue();
  const offlineLibrary = useOfflineLibrary();
  const unfinishedUploadCount = useUploadQueueState(
    ({ uploads }) =>
      [...uploads.values()].filter(
        upload => isUnfinished(upload) || holdsOnlyCopy(upload),
      ).length,
  );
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

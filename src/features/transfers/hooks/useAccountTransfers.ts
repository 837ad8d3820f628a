import { usePreferenceStore } from '../../../shared/preferences/preferenceStore';
import { selectUsedBytes } from '../offline/keepStatus';
import { holdsOnlyCopy, isUnfinished } from '../queue/upload';
import { UploadQueue } from '../queue/uploadQueue';
import {
  useOfflineLibrary,
  useOfflineState,
  useUploadQueue,
  useUploadQueueState,
} from '../transfersContext';
import { listVisitQueueScopes } from '../visitQueues';
import { useTransferDependencies } from './useTransferDependencies';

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
  const dependencies = useTransferDependencies();
  const preferences = usePreferenceStore();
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
      const visitQueues = listVisitQueueScopes(
        preferences,
        dependencies.storageScope,
      ).map(storageScope => new UploadQueue({ ...dependencies, storageScope }));
      await Promise.all([
        ...[uploadQueue, ...visitQueues].map(queue => queue.wipeUploads()),
        offlineLibrary.wipeMedia(),
      ]);
    },
  };
}

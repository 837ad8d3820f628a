import { usePreferenceStore } from '../../../shared/preferences/preferenceStore';
import { selectUsedBytes } from '../offline/keepStatus';
import { countUnsentUploads } from '../queue/upload';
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
  /** `unfinishedUploadCount` for share links, each of which has its own queue. */
  countVisitUploads(): Promise<number>;
  /** For sign-out: stops all transfers for good, and deletes the account's files from the device. */
  wipeTransfers(): Promise<void>;
}

export function useAccountTransfers(): AccountTransfers {
  const uploadQueue = useUploadQueue();
  const offlineLibrary = useOfflineLibrary();
  const dependencies = useTransferDependencies();
  const preferences = usePreferenceStore();
  const unfinishedUploadCount = useUploadQueueState(({ uploads }) =>
    countUnsentUploads(uploads.values()),
  );
  const offlineBytes = useOfflineState(selectUsedBytes);
  const createVisitQueues = (): UploadQueue[] =>
    listVisitQueueScopes(preferences, dependencies.storageScope).map(
      storageScope => new UploadQueue({ ...dependencies, storageScope }),
    );
  return {
    unfinishedUploadCount,
    offlineBytes,
    countVisitUploads: async () => {
      const uploadLists = await Promise.all(
        createVisitQueues().map(queue => queue.readStoredUploads()),
      );
      return countUnsentUploads(uploadLists.flat());
    },
    wipeTransfers: async () => {
      await Promise.all([
        ...[uploadQueue, ...createVisitQueues()].map(queue =>
          queue.wipeUploads(),
        ),
        offlineLibrary.wipeMedia(),
      ]);
    },
  };
}

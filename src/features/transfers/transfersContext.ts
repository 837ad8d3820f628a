import { useStore } from 'zustand';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { OfflineLibrary } from './offline/offlineLibrary';
import type { OfflineState } from './offline/offlineStore';
import type { UploadQueue } from './queue/uploadQueue';
import type { UploadQueueState } from './queue/uploadStore';

export interface Transfers {
  uploadQueue: UploadQueue;
  offlineLibrary: OfflineLibrary;
}

export const [TransfersContext, useTransfers] =
  createRequiredContext<Transfers>('TransfersContext');

export function useUploadQueueState<Value>(
  selector: (state: UploadQueueState) => Value,
): Value {
  return useStore(useTransfers().uploadQueue.state, selector);
}

export function useOfflineState<Value>(
  selector: (state: OfflineState) => Value,
): Value {
  return useStore(useTransfers().offlineLibrary.state, selector);
}

import { useStore } from 'zustand';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { OfflineLibrary } from './offline/offlineLibrary';
import type { OfflineState } from './offline/offlineStore';
import type { UploadQueue } from './queue/uploadQueue';
import type { UploadQueueState } from './queue/uploadStore';

export const [UploadQueueContext, useUploadQueue] =
  createRequiredContext<UploadQueue>('UploadQueueContext');

export const [OfflineLibraryContext, useOfflineLibrary] =
  createRequiredContext<OfflineLibrary>('OfflineLibraryContext');

export function useUploadQueueState<Value>(
  selector: (state: UploadQueueState) => Value,
): Value {
  return useStore(useUploadQueue().state, selector);
}

export function useOfflineState<Value>(
  selector: (state: OfflineState) => Value,
): Value {
  return useStore(useOfflineLibrary().state, selector);
}

import type { UploadRequest } from '../queue/upload';
import { useUploadQueue } from '../transfersContext';

/** The queue takes over the files, and releases each once it is uploaded or its row is cleared. */
export function useEnqueueUploads(): (
  requests: UploadRequest[],
) => Promise<void> {
  const uploadQueue = useUploadQueue();
  return requests => uploadQueue.enqueueUploads(requests);
}

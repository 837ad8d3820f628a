import type { UploadRequest } from '../queue/upload';
import { useTransfers } from '../transfersContext';

/** The queue takes over the files, and releases each once it is uploaded or its row is cleared. */
export function useEnqueueUploads(): (
  requests: UploadRequest[],
) => Promise<void> {
  const { uploadQueue } = useTransfers();
  return requests => uploadQueue.enqueueUploads(requests);
}

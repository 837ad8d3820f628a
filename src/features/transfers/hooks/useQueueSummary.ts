import { useShallow } from 'zustand/shallow';
import { selectQueueSummary, type QueueSummary } from '../queue/queueSummary';
import { useUploadQueueState } from '../transfersContext';

export function useQueueSummary(): QueueSummary {
  return useUploadQueueState(useShallow(selectQueueSummary));
}

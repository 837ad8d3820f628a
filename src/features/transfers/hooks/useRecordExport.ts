import { useApi } from '../../../shared/api/viewerContext';
import { requestRecordLink } from '../api/downloads';
import { useExport } from './useExport';

/** Returns a function that saves or shares the PDF record of an approval request. */
export function useRecordExport(requestId: string): () => void {
  const api = useApi();
  const startExport = useExport();
  return () => startExport(() => requestRecordLink(api, requestId));
}

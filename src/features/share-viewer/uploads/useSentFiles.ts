import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SentFiles } from '../../../../domain/schemas/receivedFiles';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useViewer } from '../../../shared/api/viewerContext';
import { useLiveInvalidation } from '../../../sync/useLiveInvalidation';
import {
  isAccepted,
  isActive,
  listLocalIds,
  type Upload,
} from '../../transfers/queue/upload';
import { fetchSentFiles } from '../api/visitApi';

const SENT_FILES_KEY = [...cacheKeys.sharedLink, 'sentFiles'];
const SHARE_EVENTS = ['project.updated'] as const;

/** Refetches as each of `uploads` ends. `listedUploadIds` are those that `items` includes. */
export function useSentFiles(
  uploads: Upload[],
): UseQueryResult<SentFiles & { listedUploadIds: string[] }> {
  const { api, author } = useViewer();
  const listedUploadIds = listLocalIds(uploads.filter(isAccepted));
  const endedCount = uploads.filter(upload => !isActive(upload)).length;
  useLiveInvalidation(SENT_FILES_KEY, SHARE_EVENTS);
  return useQuery({
    queryKey: [
      ...SENT_FILES_KEY,
      author.authorId,
      listedUploadIds.length,
      endedCount,
    ],
    queryFn: async () => ({ ...(await fetchSentFiles(api)), listedUploadIds }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

import { useQuery } from '@tanstack/react-query';
import type { Attachment } from '../../../../domain/schemas/comments';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { fetchAttachmentPreview } from '../api/commentRequests';

// Links last six hours.
const LINK_STALE_MS = 3_600_000;
const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 120;

/** The URL of an image attachment's preview, or null while there is none. */
export function useAttachmentPreview(
  { key, mime }: Attachment,
  size: 'thumbnail' | 'screen',
): string | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...cacheKeys.comments, 'attachmentPreview', key],
    queryFn: () => fetchAttachmentPreview(api, key),
    enabled: mime.startsWith('image/'),
    staleTime: ({ state }) => (state.data?.processing ? 0 : LINK_STALE_MS),
    refetchInterval: ({ state }) =>
      state.data?.processing && state.dataUpdateCount < MAX_POLL_COUNT
        ? POLL_INTERVAL_MS
        : false,
  });
  return data?.urls ? api.serverUrl + data.urls[size] : null;
}

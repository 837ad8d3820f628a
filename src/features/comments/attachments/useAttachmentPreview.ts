import { useQuery } from '@tanstack/react-query';
import { getAttachmentPreviewKey } from '../../../../domain/mediaUrl';
import type { Attachment } from '../../../../domain/schemas/comments';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import {
  useApi,
  useIsOnline,
  useMediaUrlResolver,
} from '../../../shared/api/viewerContext';
import { fetchAttachmentPreview } from '../api/commentRequests';

const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 120;

/** The URL of an image attachment's preview, or null while there is none. */
export function useAttachmentPreview(
  { key, mime }: Attachment,
  size: 'thumbnail' | 'screen',
): string | null {
  const api = useApi();
  const isOnline = useIsOnline();
  const resolveMediaUrl = useMediaUrlResolver();
  const isImage = mime.startsWith('image/');
  const { data, isError } = useQuery({
    queryKey: [...cacheKeys.comments, 'attachmentPreview', key],
    queryFn: () => fetchAttachmentPreview(api, key),
    enabled: isImage,
    staleTime: ({ state }) => (state.data?.processing ? 0 : Infinity),
    refetchInterval: ({ state }) =>
      state.data?.processing && state.dataUpdateCount < MAX_POLL_COUNT
        ? POLL_INTERVAL_MS
        : false,
  });
  // Without the server's answer, the image cache may still hold the preview under its stable URL.
  const mayExist = data
    ? data.urls !== null
    : isImage && (isError || !isOnline);
  return mayExist ? resolveMediaUrl(getAttachmentPreviewKey(key, size)) : null;
}

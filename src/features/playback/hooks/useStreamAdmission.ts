import { skipToken, useQuery } from '@tanstack/react-query';
import type { Rendition } from '../../../../domain/schemas/media';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useMediaUrlResolver } from '../../../shared/api/viewerContext';

const RETRY_INTERVAL_MS = 2000;
const BUSY_STATUS = 503;

/** Any other failure is left to the player, which reports it. */
async function requestAdmission(playlistUrl: string): Promise<boolean> {
  const response = await fetch(playlistUrl).catch(() => null);
  return response?.status !== BUSY_STATUS;
}

/**
 * Whether `rendition` may load. A busy server refuses a new viewer of a watermarked video, and a
 * native player would report that only as a failure.
 */
export function useStreamAdmission(
  rendition: Rendition | undefined,
): 'admitted' | 'pending' | 'refused' {
  const resolveMediaUrl = useMediaUrlResolver();
  const url = rendition?.isWatermarked && resolveMediaUrl(rendition.key);
  const { data: isAdmitted } = useQuery({
    // One admission serves all of the viewer's videos.
    queryKey: cacheKeys.streamAdmission,
    queryFn: url ? () => requestAdmission(url) : skipToken,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => !state.data && RETRY_INTERVAL_MS,
  });
  if (!url || isAdmitted) {
    return 'admitted';
  }
  return isAdmitted === undefined ? 'pending' : 'refused';
}

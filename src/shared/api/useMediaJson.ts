import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { cacheKeys } from './cacheKeys';
import { useMediaUrlResolver } from './viewerContext';

/** Loads an immutable JSON media file, such as frame times or waveform peaks. */
export function useMediaJson<Schema extends z.ZodType>(
  mediaKey: string | null,
  schema: Schema,
  retryCount = 0,
): UseQueryResult<z.infer<Schema>> {
  const resolveMediaUrl = useMediaUrlResolver();
  const url = mediaKey && resolveMediaUrl(mediaKey);
  return useQuery({
    queryKey: [...cacheKeys.mediaJson, mediaKey],
    // `fetch` also reads the file: and blob: URIs of media kept offline.
    queryFn: url
      ? async () => schema.parse(await (await fetch(url)).json())
      : skipToken,
    retry: retryCount,
    staleTime: Infinity,
    structuralSharing: false,
  });
}

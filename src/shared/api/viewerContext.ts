import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import { buildMediaUrl, SIGNING_PERIOD_MS } from '../../../domain/mediaUrl';
import type { Author } from '../../../domain/schemas/assets';
import type { Visit } from '../../../domain/schemas/visits';
import { createRequiredContext } from '../createRequiredContext';
import type { ApiClient } from './apiClient';

/** Whoever is looking: the signed-in user, or the visitor of a share. */
export interface Viewer {
  api: ApiClient;
  author: Author;
  mediaGrant: string;
  watermark?: Visit['watermark'];
  /** The prefix of this viewer's scopes in the record store. */
  storageScope: string;
}

export const [ViewerContext, useViewer] =
  createRequiredContext<Viewer>('ViewerContext');

/** Local URIs of media kept on the device, by media key. */
export const LocalMediaContext = createContext<ReadonlyMap<string, string>>(
  new Map(),
);

/** The start of the current signing period of media URLs, on the server's clock. */
export const SigningPeriodContext = createContext(0);

export function useApi(): ApiClient {
  return useViewer().api;
}

export function useIsOnline(): boolean {
  return useStore(useApi().connectivity, state => state.isOnline);
}

/**
 * A changed URL reloads its picture or video, so a mounted component keeps its signing period until
 * its URLs have 8 h left, or 2 h while playing. A corrected clock replaces the period at once.
 */
function useRetainedPeriodStartMs(isPlaying: boolean): number {
  const currentStartMs = useContext(SigningPeriodContext);
  const [retainedStartMs, setRetainedStartMs] = useState(currentStartMs);
  const periodCount = (currentStartMs - retainedStartMs) / SIGNING_PERIOD_MS;
  if (periodCount < 0 || periodCount >= (isPlaying ? 3 : 2)) {
    setRetainedStartMs(currentStartMs);
  }
  return retainedStartMs;
}

/** Returns a function from a media key to its local URI if it is kept, and its server URL if not. */
export function useMediaUrlResolver({
  isPlaying = false,
}: { isPlaying?: boolean } = {}): (mediaKey: string) => string {
  const { api, mediaGrant } = useViewer();
  const localUris = useContext(LocalMediaContext);
  const periodStartMs = useRetainedPeriodStartMs(isPlaying);
  return mediaKey =>
    localUris.get(mediaKey) ??
    buildMediaUrl(api.serverUrl, mediaGrant, mediaKey, periodStartMs);
}

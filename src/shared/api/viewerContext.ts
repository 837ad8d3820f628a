import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { buildMediaUrl } from '../../../domain/mediaUrl';
import type { Author } from '../../../domain/schemas/assets';
import { createRequiredContext } from '../createRequiredContext';
import type { ApiClient } from './apiClient';

/** Whoever is looking: the signed-in user, or the visitor of a share. */
export interface Viewer {
  api: ApiClient;
  author: Author;
  mediaGrant: string;
  /** The prefix of this viewer's scopes in the record store. */
  storageScope: string;
}

export const [ViewerContext, useViewer] =
  createRequiredContext<Viewer>('ViewerContext');

/** Local URIs of media kept on the device, by media key. */
export const LocalMediaContext = createContext<ReadonlyMap<string, string>>(
  new Map(),
);

export function useApi(): ApiClient {
  return useViewer().api;
}

export function useIsOnline(): boolean {
  return useStore(useApi().connectivity, state => state.isOnline);
}

/** Returns a function from a media key to its local URI if it is kept, and its server URL if not. */
export function useMediaUrlResolver(): (mediaKey: string) => string {
  const { api, mediaGrant } = useViewer();
  const localUris = useContext(LocalMediaContext);
  return mediaKey =>
    localUris.get(mediaKey) ??
    buildMediaUrl(api.serverUrl, mediaGrant, mediaKey);
}

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { createQueryClient } from '../shared/api/createQueryClient';
import {
  SigningPeriodContext,
  ViewerContext,
  type Viewer,
} from '../shared/api/viewerContext';
import { useDevice } from '../shared/device/device';
import { Sync } from './sync';
import { SyncContext } from './syncContext';
import { useSigningPeriodStartMs } from './useSigningPeriodStartMs';

interface Props {
  /** `api` and `storageScope` must not change: key this component by `storageScope`. */
  viewer: Viewer;
  children: ReactNode;
}

/** Gives an account or a share visit its own API client, Sync instance and query cache. */
export function ViewerProvider({ viewer, children }: Props): ReactNode {
  const device = useDevice();
  const { records, watchNetwork } = device;
  const { showBoundary } = useErrorBoundary();
  const { api, storageScope, mediaGrant, author } = viewer;
  const [sync] = useState(
    () =>
      new Sync({
        api,
        records,
        files: device,
        storageScope,
        author,
        socketClass: WebSocket,
      }),
  );
  const [queryClient] = useState(createQueryClient);
  const signingPeriodStartMs = useSigningPeriodStartMs(sync, api);

  useLayoutEffect(() => sync.setAuthor(author), [sync, author]);

  // A new grant means a new session, which needs a new socket.
  useEffect(() => {
    sync.start().catch(showBoundary);
    return () => sync.stop();
  }, [sync, mediaGrant, showBoundary]);

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          sync.reconnect();
        }
      },
    );
    const stopWatchingNetwork = watchNetwork(isConnected => {
      api.bandwidth.clearEstimate();
      if (!isConnected) {
        api.setOnline(false);
      }
      // Also when the link is lost: a reply already in flight would mark the server as reachable.
      sync.reconnect();
    });
    const stopListening = sync.addMessageListener(({ type }) => {
      if (type === 'ready') {
        queryClient.refetchQueries(
          { type: 'active', stale: true },
          { cancelRefetch: false },
        );
      }
    });
    return () => {
      appStateSubscription.remove();
      stopWatchingNetwork();
      stopListening();
    };
  }, [api, queryClient, sync, watchNetwork]);

  return (
    <ViewerContext value={viewer}>
      <SyncContext value={sync}>
        <QueryClientProvider client={queryClient}>
          <SigningPeriodContext value={signingPeriodStartMs}>
            {children}
          </SigningPeriodContext>
        </QueryClientProvider>
      </SyncContext>
    </ViewerContext>
  );
}

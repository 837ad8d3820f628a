import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import {
  LocalMediaContext,
  useIsOnline,
  useViewer,
} from '../../shared/api/viewerContext';
import { useDevice } from '../../shared/device/device';
import { TransferReporter } from './components/TransferReporter';
import { FileActionsProvider } from './FileActionsProvider';
import { useRunningUploadQueue } from './hooks/useRunningUploadQueue';
import { useTransferDependencies } from './hooks/useTransferDependencies';
import { OfflineLibrary } from './offline/offlineLibrary';
import { selectSupersededUris } from './offline/supersededUris';
import { OfflineLibraryContext, UploadQueueContext } from './transfersContext';

/** Runs the signed-in account's upload queue and offline library. */
export function TransfersProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const device = useDevice();
  const dependencies = useTransferDependencies();
  const { mediaGrant } = useViewer();
  const { showBoundary } = useErrorBoundary();
  const uploadQueue = useRunningUploadQueue();
  const [offlineLibrary] = useState(() => new OfflineLibrary(dependencies));
  const media = useStore(offlineLibrary.state, state => state.media);
  const isOnline = useIsOnline();
  const supersededUris = useStore(
    offlineLibrary.state,
    useShallow(state => (isOnline ? null : selectSupersededUris(state))),
  );
  const localUris = new Map([
    ...[...media.values()].map(({ key, uri }) => [key, uri] as const),
    ...(supersededUris ?? []),
  ]);

  useEffect(
    () =>
      device.watchSuspension?.(isSuspended => {
        if (!isSuspended) {
          offlineLibrary.retryDownloads();
        }
      }),
    [device, offlineLibrary],
  );

  useEffect(() => {
    offlineLibrary.start(mediaGrant).catch(showBoundary);
    return () => offlineLibrary.stop();
  }, [offlineLibrary, mediaGrant, showBoundary]);

  return (
    <UploadQueueContext value={uploadQueue}>
      <OfflineLibraryContext value={offlineLibrary}>
        <LocalMediaContext value={localUris}>
          <TransferReporter />
          <FileActionsProvider>{children}</FileActionsProvider>
        </LocalMediaContext>
      </OfflineLibraryContext>
    </UploadQueueContext>
  );
}

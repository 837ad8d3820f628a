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
import { useSync } from '../../sync/syncContext';
import { TransferReporter } from './components/TransferReporter';
import { FileActionsProvider } from './FileActionsProvider';
import { OfflineLibrary } from './offline/offlineLibrary';
import { selectSupersededUris } from './offline/supersededUris';
import { UploadQueue } from './queue/uploadQueue';
import { TransfersContext, type Transfers } from './transfersContext';

/** Runs the signed-in account's upload queue and offline library. */
export function TransfersProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const device = useDevice();
  const sync = useSync();
  const { api, storageScope, mediaGrant } = useViewer();
  const { showBoundary } = useErrorBoundary();
  const [transfers] = useState((): Transfers => {
    const dependencies = {
      api,
      sync,
      storageScope,
      files: device,
      records: device.records,
    };
    return {
      uploadQueue: new UploadQueue(dependencies),
      offlineLibrary: new OfflineLibrary(dependencies),
    };
  });
  const { uploadQueue, offlineLibrary } = transfers;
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

  useEffect(() => {
    uploadQueue.start().catch(showBoundary);
    return () => uploadQueue.stop();
  }, [uploadQueue, showBoundary]);

  useEffect(
    () =>
      device.watchSuspension?.(isSuspended => {
        uploadQueue.setSuspended(isSuspended);
        if (!isSuspended) {
          offlineLibrary.retryDownloads();
        }
      }),
    [device, uploadQueue, offlineLibrary],
  );

  useEffect(() => {
    offlineLibrary.start(mediaGrant).catch(showBoundary);
    return () => offlineLibrary.stop();
  }, [offlineLibrary, mediaGrant, showBoundary]);

  return (
    <TransfersContext value={transfers}>
      <LocalMediaContext value={localUris}>
        <TransferReporter />
        <FileActionsProvider>{children}</FileActionsProvider>
      </LocalMediaContext>
    </TransfersContext>
  );
}

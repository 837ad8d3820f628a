import { useViewer } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { useSync } from '../../../sync/syncContext';
import type { TransferDependencies } from '../transferDependencies';

export function useTransferDependencies(): TransferDependencies {
  const device = useDevice();
  const sync = useSync();
  const { api, storageScope } = useViewer();
  return { api, sync, storageScope, files: device, records: device.records };
}

import { useEffect, useState } from 'react';
import type { SyncState } from '../../../sync/state';
import { useSync } from '../../../sync/syncContext';

/**
 * The records of every cached project as they were when `isEnabled` last became true, or undefined
 * until they are loaded. It outlasts `isEnabled`, so results keep their position under the Player.
 */
export function useCacheSnapshot(isEnabled: boolean): SyncState | undefined {
  const sync = useSync();
  const [snapshot, setSnapshot] = useState<SyncState>();

  useEffect(() => {
    if (isEnabled) {
      sync
        .loadCachedProjects()
        .finally(() => setSnapshot(sync.store.getState()));
    }
  }, [isEnabled, sync]);

  return snapshot;
}

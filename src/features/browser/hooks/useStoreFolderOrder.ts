import { useEffect } from 'react';
import type { FolderQuery } from '../../../../domain/folderQuery';
import { selectProjectState } from '../../../sync/selectors';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { listShownAssetIds, type Arrangement } from '../arrangement';

// Keeps the write out of the frames that draw a change.
const WRITE_DELAY_MS = 300;

/** Keeps the stored first screen of a large folder current. */
export function useStoreFolderOrder(
  projectId: string,
  query: FolderQuery,
  arrangement: Arrangement,
): void {
  const sync = useSync();
  const isComplete = useSyncState(
    state => selectProjectState(state, projectId).isComplete,
  );
  useEffect(() => {
    const timer = setTimeout(
      () =>
        sync.storeFolderOrder(projectId, query, listShownAssetIds(arrangement)),
      WRITE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [sync, projectId, query, arrangement, isComplete]);
}

import type { ReactNode } from 'react';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { useSync, useSyncState } from '../../../sync/syncContext';

/** The loading and error states of a device that has no project list yet. */
export function OverviewPlaceholder({
  skeleton,
}: {
  skeleton: ReactNode;
}): ReactNode {
  const sync = useSync();
  const error = useSyncState(state => state.overviewError);
  return error ? (
    <LoadFailure error={error} onRetry={() => sync.refreshOverview()} />
  ) : (
    skeleton
  );
}

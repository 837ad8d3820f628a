import type { ReactNode } from 'react';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { ROW_THUMBNAIL_SIZE } from './ProjectItem';

/** The loading and error states of a device that has no project list yet. */
export function OverviewPlaceholder(): ReactNode {
  const sync = useSync();
  const error = useSyncState(state => state.overviewError);
  return error ? (
    <LoadFailure error={error} onRetry={() => sync.refreshOverview()} />
  ) : (
    <SkeletonList thumbnailSize={ROW_THUMBNAIL_SIZE} />
  );
}

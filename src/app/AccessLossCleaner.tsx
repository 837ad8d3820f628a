import { useQueryClient } from '@tanstack/react-query';
import { useDraftStore } from '../features/comments/drafts/draftContext';
import { useRecentSearches } from '../features/search/hooks/useRecentSearches';
import { useUploadQueue } from '../features/transfers/transfersContext';
import { cacheKeys } from '../shared/api/cacheKeys';
import { useViewer } from '../shared/api/viewerContext';
import { useDevice } from '../shared/device/device';
import { usePreferenceStore } from '../shared/preferences/preferenceStore';
import { useAccessLoss } from '../sync/useAccessLoss';
import { clearLostProjects } from './clearLostProjects';

/** Deletes what else the device holds of a lost project. Records, kept media and the Inbox drop it themselves. */
export function AccessLossCleaner(): null {
  const device = useDevice();
  const { storageScope } = useViewer();
  const preferences = usePreferenceStore();
  const queryClient = useQueryClient();
  const drafts = useDraftStore();
  const uploadQueue = useUploadQueue();
  const recentSearches = useRecentSearches();

  useAccessLoss(projectIds => {
    // These caches have no index by project, so they are cleared whole.
    device.clearImageCache();
    queryClient.resetQueries({ queryKey: cacheKeys.search });
    // A tab that is not on screen keeps its data, and does not refetch.
    queryClient.resetQueries({ queryKey: cacheKeys.shares, type: 'inactive' });
    queryClient.removeQueries({
      predicate: query => query.getObserversCount() === 0,
    });
    if (projectIds.length === 0) {
      return;
    }
    recentSearches.clearQueries();
    clearLostProjects(
      { device, storageScope, preferences, drafts, uploadQueue },
      projectIds,
    );
  });
  return null;
}

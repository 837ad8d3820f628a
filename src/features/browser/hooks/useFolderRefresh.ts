import { useState } from 'react';
import { useShowToast } from '../../../shared/ui/Toast';
import { selectProjectState } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';

export interface FolderRefresh {
  isRefreshing: boolean;
  refreshFolder: () => Promise<void>;
}

export function useFolderRefresh(projectId: string): FolderRefresh {
  const sync = useSync();
  const showToast = useShowToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshFolder = async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.all([sync.refreshOverview(), sync.pullProject(projectId)]);
    setIsRefreshing(false);
    const { error } = selectProjectState(sync.store.getState(), projectId);
    if (error) {
      showToast({ message: error.message });
    }
  };
  return { isRefreshing, refreshFolder };
}

import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import type { AssetFilter } from '../../../../domain/filtering';
import {
  encodeFolderQuery,
  type FolderQuery,
} from '../../../../domain/folderQuery';
import { isLoaded, isSettled } from '../../../sync/loadProgress';
import { useProjectLoad, type ProjectLoad } from '../../../sync/recordHooks';
import { selectProjectState } from '../../../sync/selectors';
import { useSync, useSyncState } from '../../../sync/syncContext';
import type { ViewPrefs } from '../viewPrefs';
import { useFolderFilter } from './useFolderFilter';
import { useViewPrefs } from './useViewPrefs';

export function buildFolderQuery(
  folderId: string,
  { sortField, sortDir, groupBy }: ViewPrefs,
  filter: AssetFilter,
): FolderQuery {
  return { folderId, sortField, sortDir, groupBy, filter };
}

/** A `ProjectLoad` of one folder. `hasRecords` means that its first screen is in its final order. */
export function useFolderProgress(
  projectId: string,
  query: FolderQuery,
): ProjectLoad {
  const encodedQuery = encodeFolderQuery(query);
  // Comments are known to be complete only with the whole project.
  const folderId = query.filter.hasOpenComments ? undefined : query.folderId;
  return useSyncState(
    useShallow(state => {
      const project = selectProjectState(state, projectId);
      const isComplete = isLoaded(project, folderId);
      return {
        hasRecords: isComplete || encodedQuery in project.prefixLengths,
        isComplete,
        isSettled: isSettled(project, folderId),
        error: project.error,
      };
    }),
  );
}

/** Opens the project, and has the folder load ahead of the rest. */
export function useFolderLoad(
  projectId: string,
  folderId: string,
): ProjectLoad {
  const sync = useSync();
  const { view } = useViewPrefs(projectId, folderId);
  const [filter] = useFolderFilter(folderId);
  const query = buildFolderQuery(folderId, view, filter);
  useEffect(
    () => sync.prioritizeFolder(projectId, query),
    [sync, projectId, query],
  );
  useProjectLoad(projectId);
  return useFolderProgress(projectId, query);
}

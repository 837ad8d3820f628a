import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import {
  encodeFolderQuery,
  type FolderQuery,
} from '../../../../domain/folderQuery';
import { isLoaded, isSettled } from '../../../sync/loadProgress';
import { useProjectLoad, type ProjectLoad } from '../../../sync/recordHooks';
import { selectProjectState } from '../../../sync/selectors';
import { useSync, useSyncState } from '../../../sync/syncContext';

/** A `ProjectLoad` of one query. `hasRecords` means that its first screen is in its final order. */
export function useFolderProgress(
  projectId: string,
  query: FolderQuery,
): ProjectLoad {
  const encodedQuery = encodeFolderQuery(query);
  // Comments and subfolders are known to be complete only with the whole project.
  const { hasOpenComments, includeSubfolders } = query.filter;
  const folderId =
    hasOpenComments || includeSubfolders ? undefined : query.folderId;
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

/** Opens the project, and has the query's assets load ahead of the rest. */
export function useFolderLoad(
  projectId: string,
  query: FolderQuery,
): ProjectLoad {
  const sync = useSync();
  useEffect(
    () => sync.prioritizeFolder(projectId, query),
    [sync, projectId, query],
  );
  useProjectLoad(projectId);
  return useFolderProgress(projectId, query);
}

import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import type { Asset } from '../../domain/schemas/assets';
import type { Collection } from '../../domain/schemas/collections';
import type { Folder } from '../../domain/schemas/folders';
import { sortByName } from '../../domain/sorting';
import type { RequestError } from '../shared/api/requestError';
import type { DecisionView } from './assetOverlay';
import type { CommentView } from './commentEdits';
import { isSettled } from './loadProgress';
import type { RecordTable } from './recordTable';
import {
  selectAssetComments,
  selectAssetDecisions,
  selectAssets,
  selectChildFolders,
  selectFolderAssets,
  selectFolders,
  selectProjectState,
} from './selectors';
import { useSync, useSyncState } from './syncContext';

export interface ProjectLoad {
  /** Some records are in memory, from the device's store or the server. */
  hasRecords: boolean;
  /** Every record is in memory, so a missing id means deleted. */
  isComplete: boolean;
  /** Complete, and caught up unless that failed. Whatever acts on "all" records waits for this. */
  isSettled: boolean;
  /** The failure of the latest pull. Cached records stay usable. */
  error: RequestError | null;
}

/** Loads a project, and keeps it in memory and live. The other hooks in this file only read. */
export function useProjectLoad(projectId: string): ProjectLoad {
  const sync = useSync();
  // Losing access closes the project, so regaining it must open the project again.
  const hasAccess = useSyncState(
    ({ overview }) =>
      overview?.projects.some(({ id }) => id === projectId) ?? true,
  );
  useEffect(() => {
    sync.pullProject(projectId);
    return sync.retainProjects(() => [projectId]);
  }, [sync, projectId, hasAccess]);
  return useSyncState(
    useShallow(state => {
      const project = selectProjectState(state, projectId);
      const { cursor, isComplete, error } = project;
      return {
        hasRecords: cursor !== null,
        isComplete,
        isSettled: isSettled(project),
        error,
      };
    }),
  );
}

export function useFolders(projectId: string): RecordTable<Folder> {
  return useSyncState(state => selectFolders(state, projectId));
}

export function useChildFolders(projectId: string, folderId: string): Folder[] {
  return useSyncState(state => selectChildFolders(state, projectId, folderId));
}

export function useFolderAssets(projectId: string, folderId: string): Asset[] {
  return useSyncState(state => selectFolderAssets(state, projectId, folderId));
}

/** In name order. Only the team has any. */
export function useCollections(projectId: string): Collection[] {
  const collections = useSyncState(state =>
    selectProjectState(state, projectId).collections.listByParent(projectId),
  );
  return sortByName(collections);
}

export function useAsset(
  projectId: string,
  assetId: string | undefined,
): Asset | undefined {
  return useSyncState(state =>
    assetId ? selectAssets(state, projectId).get(assetId) : undefined,
  );
}

/** The comments of all versions, in no particular order. */
export function useAssetComments(
  projectId: string,
  assetId: string,
): CommentView[] {
  return useSyncState(
    useShallow(state => selectAssetComments(state, projectId, assetId)),
  );
}

/** The decisions on all versions, in no particular order. */
export function useAssetDecisions(
  projectId: string,
  assetId: string,
): DecisionView[] {
  return useSyncState(
    useShallow(state => selectAssetDecisions(state, projectId, assetId)),
  );
}

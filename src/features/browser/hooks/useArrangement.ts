import { countActiveCriteria } from '../../../../domain/filtering';
import type { FolderPaths } from '../../../../domain/folderPaths';
import {
  runFolderQuery,
  type FolderQuery,
} from '../../../../domain/folderQuery';
import { sortFolders } from '../../../../domain/sorting';
import { useFrozenValue } from '../../../shared/hooks/useFrozenValue';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { useChildFolders } from '../../../sync/recordHooks';
import { selectOpenThreadCount } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { listIds, type Arrangement } from '../arrangement';
import { useBrowserState, useIsSelecting } from '../browserStore';
import type { FilterMatches } from '../filterMatches';
import { useScopeAssets } from '../queryScope';
import { useFolderProgress } from './useFolderLoad';
import { useStoreFolderOrder } from './useStoreFolderOrder';

interface ArrangedItems {
  arrangement: Arrangement;
  matches: FilterMatches;
}

const EMPTY_ARRANGEMENT: Arrangement = {
  folders: [],
  assets: [],
  groups: null,
};

/** A hook of its own, so that React Compiler memoizes the query apart from the selection. */
function useLiveArrangement(
  projectId: string,
  query: FolderQuery,
  folderPaths: FolderPaths,
): ArrangedItems {
  const { folderId, filter } = query;
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const childFolders = useChildFolders(projectId, folderId);
  const assets = useScopeAssets(projectId, folderPaths);
  // Only this criterion reads comments, so without it a new comment renders nothing here.
  const syncState = useSyncState(state =>
    filter.hasOpenComments ? state : null,
  );
  const retainedIds = useBrowserState(state => state.retainedIds);

  const { matchingAssets, shownAssets, groups } = runFolderQuery(query, {
    folderPaths,
    assets,
    fields,
    people,
    retainedIds,
    countOpenThreads: asset =>
      syncState ? selectOpenThreadCount(syncState, asset) : 0,
  });
  const folders = filter.includeSubfolders
    ? []
    : sortFolders(childFolders, query);
  return {
    arrangement: { folders, assets: shownAssets, groups },
    matches:
      countActiveCriteria(filter) > 0 ? new Set(listIds(matchingAssets)) : null,
  };
}

/** The items that `query` shows. In multi-select, live updates leave `arrangement` unchanged. */
export function useArrangement(
  projectId: string,
  query: FolderQuery,
  folderPaths: FolderPaths,
): ArrangedItems {
  const { sortField, sortDir, groupBy } = query;
  const { hasRecords, isSettled, error } = useFolderProgress(projectId, query);
  const isSelecting = useIsSelecting();
  const version = useBrowserState(state => state.arrangementVersion);
  const live = useLiveArrangement(projectId, query, folderPaths);
  useStoreFolderOrder(projectId, query, live.arrangement);
  const arrangement = useFrozenValue(
    // Tiles wait for their final order, unless loading has failed.
    hasRecords || error ? live.arrangement : EMPTY_ARRANGEMENT,
    isSelecting
      ? `${sortField} ${sortDir} ${groupBy} ${hasRecords} ${isSettled} ${version}`
      : null,
  );
  return { arrangement, matches: live.matches };
}

import { useState } from 'react';
import {
  countActiveCriteria,
  filterAssets,
  type AssetFilter,
} from '../../../../domain/filtering';
import { groupAssets } from '../../../../domain/grouping';
import type { Folder } from '../../../../domain/schemas/folders';
import { sortFolders } from '../../../../domain/sorting';
import { useProjectFields } from '../../../sync/overviewHooks';
import { useChildFolders } from '../../../sync/recordHooks';
import { selectOpenThreadCount } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { buildArrangement, listIds, type Arrangement } from '../arrangement';
import { useBrowserState, useIsSelecting } from '../browserStore';
import type { FilterMatches } from '../filterMatches';
import type { ViewPrefs } from '../viewPrefs';
import { buildFolderQuery, useFolderProgress } from './useFolderLoad';
import { useSortedAssets } from './useSortedAssets';
import { useStoreFolderOrder } from './useStoreFolderOrder';

const EMPTY_ARRANGEMENT = buildArrangement([], [], null);

/** Returns `value` as it was when `freezeKey` last changed, or the current one while that is null. */
function useFrozenValue<Value>(value: Value, freezeKey: string | null): Value {
  const [frozen, setFrozen] = useState({ freezeKey, value });
  if (frozen.freezeKey !== freezeKey) {
    setFrozen({ freezeKey, value });
  }
  return freezeKey === null ? value : frozen.value;
}

/** Filters, sorts and groups a folder. In multi-select, live updates leave `arrangement` unchanged. */
export function useArrangement(
  { id: folderId, projectId }: Folder,
  view: ViewPrefs,
  filter: AssetFilter,
): { arrangement: Arrangement; matches: FilterMatches } {
  const { sortField, sortDir, groupBy } = view;
  const query = buildFolderQuery(folderId, view, filter);
  const { hasRecords, isSettled, error } = useFolderProgress(projectId, query);
  const fields = useProjectFields(projectId);
  const folders = useChildFolders(projectId, folderId);
  const order = { sortField, sortDir };
  const sortedAssets = useSortedAssets(projectId, folderId, order);
  // Only this criterion reads comments, so without it a new comment renders nothing here.
  const syncState = useSyncState(state =>
    filter.hasOpenComments ? state : null,
  );
  const isSelecting = useIsSelecting();
  const version = useBrowserState(state => state.arrangementVersion);
  const retainedIds = useBrowserState(state => state.retainedIds);

  const matchingAssets = filterAssets(sortedAssets, filter, asset =>
    syncState ? selectOpenThreadCount(syncState, asset) : 0,
  );
  const matches =
    countActiveCriteria(filter) > 0 ? new Set(listIds(matchingAssets)) : null;
  const assets =
    matches && retainedIds
      ? sortedAssets.filter(({ id }) => matches.has(id) || retainedIds.has(id))
      : matchingAssets;
  const liveArrangement = buildArrangement(
    sortFolders(folders, order),
    assets,
    groupAssets(assets, groupBy, fields),
  );
  useStoreFolderOrder(projectId, query, liveArrangement);
  const arrangement = useFrozenValue(
    // Tiles wait for their final order, unless loading has failed.
    hasRecords || error ? liveArrangement : EMPTY_ARRANGEMENT,
    isSelecting
      ? `${sortField} ${sortDir} ${groupBy} ${hasRecords} ${isSettled} ${version}`
      : null,
  );
  return { arrangement, matches };
}

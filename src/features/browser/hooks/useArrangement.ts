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
import {
  selectOpenThreadCount,
  selectProjectState,
} from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { buildArrangement, listIds, type Arrangement } from '../arrangement';
import { useBrowserState, useIsSelecting } from '../browserStore';
import type { FilterMatches } from '../filterMatches';
import type { ViewPrefs } from '../viewPrefs';
import { useSortedAssets } from './useSortedAssets';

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
  { sortField, sortDir, groupBy }: ViewPrefs,
  filter: AssetFilter,
): { arrangement: Arrangement; matches: FilterMatches } {
  const fields = useProjectFields(projectId);
  const folders = useChildFolders(projectId, folderId);
  const order = { sortField, sortDir };
  const sortedAssets = useSortedAssets(projectId, folderId, order);
  // Only this criterion reads comments, so without it a new comment renders nothing here.
  const syncState = useSyncState(state =>
    filter.hasOpenComments ? state : null,
  );
  const isComplete = useSyncState(
    state => selectProjectState(state, projectId).isComplete,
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
  const arrangement = useFrozenValue(
    liveArrangement,
    isSelecting
      ? `${sortField} ${sortDir} ${groupBy} ${isComplete} ${version}`
      : null,
  );
  return { arrangement, matches };
}

import { useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { filterAssets, type AssetFilter } from '../../../../domain/filtering';
import { groupAssets } from '../../../../domain/grouping';
import type { Folder } from '../../../../domain/schemas/folders';
import { sortAssets, sortFolders } from '../../../../domain/sorting';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { useChildFolders } from '../../../sync/recordHooks';
import {
  selectFolderAssets,
  selectOpenThreadCount,
  selectProjectState,
} from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { buildArrangement, type Arrangement } from '../arrangement';
import { useBrowserState, useIsSelecting } from '../browserStore';
import type { ViewPrefs } from '../viewPrefs';

/** Returns `value` as it was when `freezeKey` last changed, or the current one while that is null. */
function useFrozenValue<Value>(value: Value, freezeKey: string | null): Value {
  const [frozen, setFrozen] = useState({ freezeKey, value });
  if (frozen.freezeKey !== freezeKey) {
    setFrozen({ freezeKey, value });
  }
  return freezeKey === null ? value : frozen.value;
}

/** Filters, sorts and groups a folder. In multi-select, live updates leave the result unchanged. */
export function useArrangement(
  { id: folderId, projectId }: Folder,
  { sortField, sortDir, groupBy }: ViewPrefs,
  filter: AssetFilter,
): Arrangement {
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const folders = useChildFolders(projectId, folderId);
  const assets = useSyncState(
    useShallow(state =>
      filterAssets(
        selectFolderAssets(state, projectId, folderId),
        filter,
        asset => selectOpenThreadCount(state, asset),
      ),
    ),
  );
  const isComplete = useSyncState(
    state => selectProjectState(state, projectId).isComplete,
  );
  const isSelecting = useIsSelecting();
  const bulkActionCount = useBrowserState(state => state.bulkActionCount);

  const order = { sortField, sortDir };
  const sortedAssets = sortAssets(assets, order, fields, people);
  const arrangement = buildArrangement(
    sortFolders(folders, order),
    sortedAssets,
    groupAssets(sortedAssets, groupBy, fields),
  );
  return useFrozenValue(
    arrangement,
    isSelecting
      ? `${sortField} ${sortDir} ${groupBy} ${isComplete} ${bulkActionCount}`
      : null,
  );
}

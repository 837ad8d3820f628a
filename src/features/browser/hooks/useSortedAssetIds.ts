import { useShallow } from 'zustand/shallow';
import { sortAssets } from '../../../../domain/sorting';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { selectFolderAssets } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { useViewPrefs } from './useViewPrefs';

/** The ids of a folder's assets, by its saved sort. Empty while `folderId` is unknown. */
export function useSortedAssetIds(
  projectId: string,
  folderId: string | undefined = '',
): string[] {
  const { view } = useViewPrefs(projectId, folderId);
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const assets = useSyncState(
    useShallow(state => selectFolderAssets(state, projectId, folderId)),
  );
  return sortAssets(assets, view, fields, people).map(asset => asset.id);
}

import { sortAssets } from '../../../../domain/sorting';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { useFolderAssets } from '../../../sync/recordHooks';
import { listIds } from '../arrangement';
import { useViewPrefs } from './useViewPrefs';

/** The ids of a folder's assets, by its saved sort. Empty while `folderId` is unknown. */
export function useSortedAssetIds(
  projectId: string,
  folderId: string | undefined = '',
): string[] {
  const { view } = useViewPrefs(projectId, folderId);
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const assets = useFolderAssets(projectId, folderId);
  return listIds(sortAssets(assets, view, fields, people));
}

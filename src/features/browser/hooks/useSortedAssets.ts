import type { Asset } from '../../../../domain/schemas/assets';
import { sortAssets, type SortOrder } from '../../../../domain/sorting';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { useFolderAssets } from '../../../sync/recordHooks';

/** A hook of its own, so that React Compiler memoizes the sort apart from what follows it. */
export function useSortedAssets(
  projectId: string,
  folderId: string,
  { sortField, sortDir }: SortOrder,
): Asset[] {
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const assets = useFolderAssets(projectId, folderId);
  return sortAssets(assets, { sortField, sortDir }, fields, people);
}

import { listIds } from '../arrangement';
import { useSortedAssets } from './useSortedAssets';
import { useViewPrefs } from './useViewPrefs';

/** The ids of a folder's assets, by its saved sort. Empty while `folderId` is unknown. */
export function useSortedAssetIds(
  projectId: string,
  folderId: string | undefined = '',
): string[] {
  const { view } = useViewPrefs(projectId, folderId);
  return listIds(useSortedAssets(projectId, folderId, view));
}

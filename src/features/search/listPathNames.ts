import { selectFolders } from '../../sync/selectors';
import type { SyncState } from '../../sync/state';

/** The names from the project down to `folderId`. */
export function listPathNames(
  state: SyncState,
  projectId: string,
  folderId: string,
): string[] {
  const folders = selectFolders(state, projectId);
  const folderIds = [...(folders.get(folderId)?.path ?? []), folderId];
  return folderIds.flatMap(id => folders.get(id)?.name ?? []);
}

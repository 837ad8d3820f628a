import { EMPTY_FILTER } from '../../domain/filtering';
import type { FolderQuery } from '../../domain/folderQuery';

export function buildFolderQuery(
  folderId: string,
  changes: Partial<FolderQuery> = {},
): FolderQuery {
  return {
    folderId,
    sortField: 'name',
    sortDir: 'asc',
    groupBy: null,
    filter: EMPTY_FILTER,
    ...changes,
  };
}

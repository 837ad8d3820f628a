import type { ChangePage, RecordType } from '../../domain/schemas/sync';
import { createEmptyProject, mapTables, type ProjectState } from './state';

export function listRemovedIds(page: ChangePage, type: RecordType): string[] {
  return page.removed.filter(row => row.type === type).map(row => row.id);
}

function updateFolderProgress(
  { loadedFolderIds, prefixLengths }: ProjectState,
  { hasMore, folderPrefix }: ChangePage,
): Pick<ProjectState, 'loadedFolderIds' | 'prefixLengths'> {
  if (!hasMore) {
    return { loadedFolderIds: new Set(), prefixLengths: {} };
  }
  if (!folderPrefix) {
    return { loadedFolderIds, prefixLengths };
  }
  const { folderId, query, limit, isComplete } = folderPrefix;
  return {
    loadedFolderIds: isComplete
      ? new Set([...loadedFolderIds, folderId])
      : loadedFolderIds,
    prefixLengths: { ...prefixLengths, [query]: limit },
  };
}

export function applyPage(
  project: ProjectState,
  page: ChangePage,
): ProjectState {
  const base = page.reset ? createEmptyProject() : project;
  return {
    ...mapTables(base, (table, type) =>
      table.withChanges(page[type], listRemovedIds(page, type)),
    ),
    ...updateFolderProgress(base, page),
    cursor: page.cursor,
    revision: page.hasMore ? base.revision : page.revision,
    isComplete: base.isComplete || !page.hasMore,
    isStale: base.isComplete && page.hasMore,
    error: null,
  };
}

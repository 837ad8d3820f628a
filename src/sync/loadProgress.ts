import type { ProjectState } from './state';

// Each rule is about one folder's own items or, without `folderId`, about every record.

/** The items are in memory, as of the project's cursor. */
export function isLoaded(project: ProjectState, folderId?: string): boolean {
  return (
    project.isComplete ||
    (folderId !== undefined && project.loadedFolderIds.has(folderId))
  );
}

/** The items are loaded, and have caught up with the server. */
export function isCurrent(project: ProjectState, folderId?: string): boolean {
  return isLoaded(project, folderId) && !project.isStale;
}

/** Like `isCurrent`, but cached items suffice once catching up has failed. */
export function isSettled(project: ProjectState, folderId?: string): boolean {
  return project.error
    ? isLoaded(project, folderId)
    : isCurrent(project, folderId);
}

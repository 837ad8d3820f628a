import { useShallow } from 'zustand/shallow';
import type { Folder } from '../../domain/schemas/folders';
import type { FollowedFolder } from '../../domain/schemas/shares';
import { i18n } from '../i18n';
import { selectFolders, selectProject } from './selectors';
import type { SyncState } from './state';
import { useSyncState } from './syncContext';

export type FolderRef = Pick<Folder, 'id' | 'projectId'>;

const t = i18n.getFixedT(null, 'shares', 'audience');

/** The live shares that follow the folder, or one above it. */
export function selectFollowingShares(
  state: SyncState,
  { id, projectId }: FolderRef,
): FollowedFolder[] {
  const path = selectFolders(state, projectId).get(id)?.path ?? [];
  return (state.overview?.followedFolders ?? []).filter(
    ({ folderId }) => folderId === id || path.includes(folderId),
  );
}

export function useFollowingShares(folder: FolderRef): FollowedFolder[] {
  return useSyncState(
    useShallow(state => selectFollowingShares(state, folder)),
  );
}

/** Who will see what the viewer adds to the folders of `shares`, which are of one project. Null for no share. */
export function describeAudience(
  state: SyncState,
  shares: FollowedFolder[],
): string | null {
  const [share, ...otherShares] = shares;
  if (!share) {
    return null;
  }
  const { title, visibility, inviteeCount, projectId } = share;
  const links = t('links', { title, count: otherShares.length });
  if (!selectProject(state, projectId)?.permissions.includes('manageShares')) {
    return t('waits', { links });
  }
  return visibility === 'invite' && otherShares.length === 0
    ? t('invitees', { title, count: inviteeCount })
    : t('visitors', { links });
}

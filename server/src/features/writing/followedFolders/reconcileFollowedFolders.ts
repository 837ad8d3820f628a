import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { ProjectEvent } from '../../../../../domain/schemas/sync';
import { matchAnyId, type Executor } from '../../../platform/database';
import {
  isFollowingShare,
  matchUnshownAssets,
  selectUnshownReason,
  type FollowingShare,
} from '../../access/followedAssets';
import { hasExpired } from '../../access/shareState';
import type { Viewer } from '../../access/viewer';
import { recordActivity } from '../../activity/recordActivity';
import { assets } from '../../assets/tables';
import { folders } from '../../folders/tables';
import { followedVersions, shareAssets, shares } from '../../shares/tables';
import type { ProjectWrite } from '../writeProject';
import { admitVersions, recordArrivals } from './admitVersions';
import { listFolderVersions, type FolderVersion } from './folderVersions';

/** What these add is stamped and has no discussion yet, so it reaches visitors with no reload. */
const CREATION_EVENTS: ProjectEvent[] = ['asset.created', 'version.created'];
const FOLDER_EVENTS: ProjectEvent[] = [
  ...CREATION_EVENTS,
  'version.deleted',
  'version.moved',
  'item.renamed',
  'item.moved',
  'item.deleted',
  'item.restored',
];

interface FolderChange {
  event: ProjectEvent;
  writer: Viewer;
  canShare: boolean;
}

interface Departures {
  hasDepartures: boolean;
  /** Those that the share had not hidden. */
  removedVersionIds: string[];
}

export function countWaitingAssets(
  executor: Executor,
  share: FollowingShare,
): Promise<number> {
  return executor.$count(
    assets,
    and(
      matchUnshownAssets(share),
      eq(selectUnshownReason(share.id), 'waiting'),
    ),
  );
}

/** Takes versions that lie outside the followed folder off the share. */
export async function removeDepartures(
  tx: Executor,
  shareId: string,
  rows: FolderVersion[],
): Promise<Departures> {
  if (rows.length === 0) {
    return { hasDepartures: false, removedVersionIds: [] };
  }
  const versionIds = rows.map(row => row.versionId);
  const matchDepartures = (
    table: typeof followedVersions | typeof shareAssets,
  ) => and(eq(table.shareId, shareId), matchAnyId(table.versionId, versionIds));
  const { rowCount } = await tx
    .delete(followedVersions)
    .where(matchDepartures(followedVersions));
  const entries = await tx
    .delete(shareAssets)
    .where(matchDepartures(shareAssets))
    .returning();
  return {
    hasDepartures: Boolean(rowCount) || entries.length > 0,
    removedVersionIds: entries
      .filter(entry => !entry.hidden)
      .map(entry => entry.versionId),
  };
}

async function reconcileShare(
  write: ProjectWrite,
  share: FollowingShare,
  changedRows: FolderVersion[],
  change: FolderChange & { hasChangedSubfolder: boolean },
): Promise<void> {
  const { tx, revision } = write;
  const isCreation = CREATION_EVENTS.includes(change.event);
  const [insideRows, outsideRows] = partition(changedRows, row =>
    row.folderIds.includes(share.folderId),
  );
  const { hasDepartures, removedVersionIds } = await removeDepartures(
    tx,
    share.id,
    isCreation ? [] : outsideRows,
  );
  const isRestructured = hasDepartures || change.hasChangedSubfolder;
  if (insideRows.length === 0 && !isRestructured) {
    return;
  }
  const arrivedIds = await recordArrivals(tx, share.id, insideRows);
  // No writer is warned of an expired share, so its extension must not show what they add.
  const addedVersionIds =
    change.canShare && !hasExpired(share, write.now)
      ? await admitVersions(write, share, insideRows, arrivedIds)
      : [];
  if (addedVersionIds.length + removedVersionIds.length > 0) {
    await recordActivity(write, change.writer, {
      type: 'share',
      change: 'changed',
      shareId: share.id,
      settings: {},
      addedVersionIds,
      removedVersionIds,
      addedInvitees: [],
      removedInvitees: [],
    });
  }
  const needsReload =
    isRestructured || (addedVersionIds.length > 0 && !isCreation);
  await tx
    .update(shares)
    .set({
      waitingCount: await countWaitingAssets(tx, share),
      revision: needsReload ? revision : undefined,
    })
    .where(eq(shares.id, share.id));
}

/** Brings the shares that follow a folder up to date with the assets and folders that `write` has stamped. */
export async function reconcileFollowedFolders(
  write: ProjectWrite,
  change: FolderChange,
): Promise<void> {
  const { tx, projectId, revision } = write;
  if (!FOLDER_EVENTS.includes(change.event)) {
    return;
  }
  // An expired share counts, because its expiry can be extended.
  const shareRows = await tx
    .select()
    .from(shares)
    .where(
      and(
        eq(shares.projectId, projectId),
        isNotNull(shares.folderId),
        isNull(shares.revokedAt),
      ),
    );
  if (shareRows.length === 0) {
    return;
  }
  const changedFolders = await tx
    .select({ id: folders.id, path: folders.path })
    .from(folders)
    .where(
      and(eq(folders.projectId, projectId), eq(folders.revision, revision)),
    );
  const changedRows = await listFolderVersions(
    tx,
    or(
      and(eq(assets.projectId, projectId), eq(assets.revision, revision)),
      matchAnyId(
        assets.folderId,
        changedFolders.map(folder => folder.id),
      ),
    ),
  );
  for (const share of shareRows.filter(isFollowingShare)) {
    await reconcileShare(write, share, changedRows, {
      ...change,
      hasChangedSubfolder: changedFolders.some(({ path }) =>
        path.includes(share.folderId),
      ),
    });
  }
}

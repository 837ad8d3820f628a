import { and, eq, exists, inArray, not, or, type SQL } from 'drizzle-orm';
import { compact, difference, partition } from 'es-toolkit';
import { MAX_SHARE_ASSETS } from '../../../../domain/limits';
import type { UpdateShareRequest } from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import {
  assertCountLimit,
  createInvalidInputError,
  HttpError,
} from '../../platform/http/errors';
import {
  isFollowingShare,
  matchFollowedAssets,
  type FollowingShare,
} from '../access/followedAssets';
import { assets, versions } from '../assets/tables';
import { folders } from '../folders/tables';
import { announceToWorkspaces } from '../writing/announcements';
import {
  admitVersions,
  recordArrivals,
} from '../writing/followedFolders/admitVersions';
import { listFolderVersions } from '../writing/followedFolders/folderVersions';
import {
  countWaitingAssets,
  removeDepartures,
} from '../writing/followedFolders/reconcileFollowedFolders';
import type { AuthorizedWrite, ProjectWrite } from '../writing/writeProject';
import { followedVersions, shareAssets, type ShareRow } from './tables';
import { applyAssetChanges } from './writeSharedAssets';

/** A folder that the share already uses may be in the Trash. */
export async function assertFoldersExist(
  { tx, projectId }: ProjectWrite,
  request: UpdateShareRequest,
  previous?: ShareRow,
): Promise<void> {
  const changedIds = (['folderId', 'uploadFolderId'] as const).map(
    name => request[name] !== previous?.[name] && request[name],
  );
  for (const id of compact(changedIds)) {
    const isLiveFolder = and(
      eq(folders.id, id),
      eq(folders.projectId, projectId),
      not(folders.deleted),
    );
    if ((await tx.$count(folders, isLiveFolder)) === 0) {
      throw new HttpError(
        404,
        'folder_not_found',
        "The folder was deleted, or isn't in this project.",
      );
    }
  }
}

/** Shows what the folder holds now. An asset that the share already has keeps its versions. */
async function startFollowing(
  write: ProjectWrite,
  share: FollowingShare,
): Promise<void> {
  const { tx } = write;
  const entries = tx
    .select()
    .from(shareAssets)
    .where(
      and(
        eq(shareAssets.shareId, share.id),
        eq(shareAssets.assetId, assets.id),
      ),
    );
  const exclusions = tx
    .select()
    .from(followedVersions)
    .where(
      and(
        eq(followedVersions.shareId, share.id),
        eq(followedVersions.versionId, versions.id),
      ),
    );
  const [insideRows, outsideRows] = partition(
    await listFolderVersions(
      tx,
      and(
        eq(assets.projectId, share.projectId),
        or(matchFollowedAssets(share), exists(entries), exists(exclusions)),
      ),
    ),
    row => row.folderIds.includes(share.folderId),
  );
  assertCountLimit(
    insideRows.filter(row => row.isAdmissible).length,
    MAX_SHARE_ASSETS,
    'A share',
    'assets',
  );
  await removeDepartures(tx, share.id, outsideRows);
  const arrivedIds = await recordArrivals(tx, share.id, insideRows);
  await admitVersions(write, share, insideRows, arrivedIds);
}

async function assertWithinFolder(
  tx: Executor,
  share: FollowingShare,
  { assetIds = [], addedAssetIds = [] }: UpdateShareRequest,
): Promise<void> {
  const outsideCount = await tx.$count(
    assets,
    and(
      eq(assets.projectId, share.projectId),
      matchAnyId(assets.id, addedAssetIds),
      not(matchFollowedAssets(share)),
    ),
  );
  if (assetIds.length + outsideCount > 0) {
    throw createInvalidInputError(
      'A share that follows a folder shows only what is in that folder.',
    );
  }
}

/** A live asset keeps its entries, so that showing it again returns exactly its versions. Returns the ids of the others. */
async function hideLiveAssets(
  tx: Executor,
  shareId: string,
  assetIds: string[] = [],
): Promise<string[]> {
  const rows = await tx
    .update(shareAssets)
    .set({ hidden: true })
    .from(assets)
    .where(
      and(
        eq(shareAssets.shareId, shareId),
        eq(assets.id, shareAssets.assetId),
        matchAnyId(assets.id, assetIds),
        not(assets.deleted),
      ),
    )
    .returning({ id: shareAssets.assetId });
  return difference(
    assetIds,
    rows.map(row => row.id),
  );
}

/** What the team takes off the share stays off, and does not count as waiting. */
async function saveExclusions(
  tx: Executor,
  shareId: string,
  {
    addedAssetIds = [],
    removedAssetIds = [],
    withdrawnVersionIds = [],
  }: UpdateShareRequest,
): Promise<void> {
  const setExcluded = (excluded: boolean, condition: SQL | undefined) =>
    tx
      .update(followedVersions)
      .set({ excluded })
      .where(
        and(
          eq(followedVersions.shareId, shareId),
          inArray(
            followedVersions.versionId,
            tx.select({ id: versions.id }).from(versions).where(condition),
          ),
        ),
      );
  await setExcluded(
    true,
    or(
      matchAnyId(versions.assetId, removedAssetIds),
      matchAnyId(versions.id, withdrawnVersionIds),
    ),
  );
  await setExcluded(false, matchAnyId(versions.assetId, addedAssetIds));
}

/** Members who may not share also see which folders are followed. */
export function announceFollowedFolders({
  tx,
  access,
}: AuthorizedWrite): Promise<void> {
  return announceToWorkspaces(tx, [access.project.workspaceId]);
}

/** Applies the folder and asset changes of `request` to `share`, which has its new settings. Returns its `waitingCount`. */
export async function applyContentChanges(
  write: AuthorizedWrite,
  share: ShareRow,
  previousFolderId: string | null,
  request: UpdateShareRequest,
): Promise<number> {
  const { tx } = write;
  const hasOtherFolder = share.folderId !== previousFolderId;
  if (previousFolderId && hasOtherFolder) {
    // Exclusions stay, since the next folder may hold the same assets.
    await tx
      .delete(followedVersions)
      .where(
        and(
          eq(followedVersions.shareId, share.id),
          not(followedVersions.excluded),
        ),
      );
    await announceFollowedFolders(write);
  }
  if (!isFollowingShare(share)) {
    await applyAssetChanges(write, share.id, request);
    return 0;
  }
  await assertWithinFolder(tx, share, request);
  if (hasOtherFolder) {
    await startFollowing(write, share);
  }
  await applyAssetChanges(write, share.id, {
    ...request,
    assetIds: undefined,
    removedAssetIds: await hideLiveAssets(
      tx,
      share.id,
      request.removedAssetIds,
    ),
  });
  await saveExclusions(tx, share.id, request);
  return countWaitingAssets(tx, share);
}

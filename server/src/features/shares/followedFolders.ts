import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { MAX_SHARE_ASSETS } from '../../../../domain/limits';
import { isTeamRole } from '../../../../domain/permissions';
import type {
  FollowedFolder,
  HiddenAsset,
} from '../../../../domain/schemas/shares';
import type { ShareFolder } from '../../../../domain/schemas/visits';
import { buildShareFolders } from '../../../../domain/shareFolders';
import { sortByName } from '../../../../domain/sorting';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import {
  isFollowingShare,
  matchFollowedFolders,
  matchUnshownAssets,
  selectUnshownReason,
} from '../access/followedAssets';
import type { Membership } from '../access/projectAccess';
import { matchLiveOrPausedShares } from '../access/shareState';
import { assets, versions } from '../assets/tables';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import { ASSET_FACT_COLUMNS, type SharedVersionRow } from './sharedAssets';
import { shares, type ShareRow } from './tables';

/** Oldest first. */
export async function listFollowedFolders(
  { db, clock }: Services,
  memberships: Membership[],
): Promise<FollowedFolder[]> {
  const projectIds = memberships
    .filter(({ role }) => isTeamRole(role))
    .map(({ project }) => project.id);
  const rows = await db
    .select()
    .from(shares)
    .where(
      and(
        matchAnyId(shares.projectId, projectIds),
        isNotNull(shares.folderId),
        matchLiveOrPausedShares(clock.now()),
      ),
    )
    .orderBy(shares.createdAt);
  return rows.filter(isFollowingShare).map(row => ({
    ...pick(row, [
      'projectId',
      'folderId',
      'title',
      'visibility',
      'autoUpdate',
      'waitingCount',
    ]),
    shareId: row.id,
    inviteeCount: row.invitees.length,
  }));
}

/** The followed folder's assets that visitors do not see. Past the limit, the waiting ones are kept. */
export async function listUnshownAssets(
  executor: Executor,
  share: ShareRow,
): Promise<HiddenAsset[]> {
  if (!isFollowingShare(share)) {
    return [];
  }
  const reason = selectUnshownReason(share.id);
  return sortByName(
    await executor
      .select({ ...ASSET_FACT_COLUMNS, reason })
      .from(assets)
      .innerJoin(versions, eq(versions.id, assets.versionId))
      .innerJoin(media, eq(media.id, versions.mediaId))
      .where(matchUnshownAssets(share))
      .orderBy(desc(eq(reason, 'waiting')), assets.nameKey)
      .limit(MAX_SHARE_ASSETS),
  );
}

/** What a visitor learns of folders: nothing of the followed one, of those above it, or of one with no shown asset. */
export async function listShareFolders(
  executor: Executor,
  share: ShareRow,
  sharedAssets: SharedVersionRow[],
): Promise<ShareFolder[]> {
  if (!isFollowingShare(share)) {
    return [];
  }
  const rows = await executor
    .select({ id: folders.id, parentId: folders.parentId, name: folders.name })
    .from(folders)
    .where(matchFollowedFolders(share));
  return buildShareFolders(
    share.folderId,
    new Map(rows.map(row => [row.id, row])),
    sharedAssets,
  );
}

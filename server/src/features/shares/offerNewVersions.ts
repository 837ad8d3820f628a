import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Executor } from '../../platform/database';
import type { ActivityRow } from '../activity/tables';
import { assets } from '../assets/tables';
import { announceToUsers } from '../writing/announcements';
import { listShareManagerIds } from './announceShareChange';
import { shares, versionOffers } from './tables';
import { matchOutdatedShares } from './versionOffers';

/** The offer goes to whoever added the version or, if they may not share, to the shares' creators. A followed folder that has lost its creator asks all who may share. */
async function offerNewestVersion(
  tx: Executor,
  { projectId, authorUserId, createdAt }: ActivityRow,
  assetId: string,
): Promise<void> {
  const rows = await tx
    .selectDistinct({
      versionId: assets.versionId,
      creatorId: shares.createdBy,
      folderId: shares.folderId,
    })
    .from(assets)
    .innerJoin(shares, matchOutdatedShares(createdAt))
    .where(eq(assets.id, assetId));
  const versionId = rows[0]?.versionId;
  if (!versionId) {
    return;
  }
  const managerIds = await listShareManagerIds(tx, projectId);
  const listOwnerIds = ({
    creatorId,
    folderId,
  }: (typeof rows)[number]): string[] => {
    const creatorIds = managerIds.filter(id => id === creatorId);
    return folderId && creatorIds.length === 0 ? managerIds : creatorIds;
  };
  const userIds =
    authorUserId && managerIds.includes(authorUserId)
      ? [authorUserId]
      : uniq(rows.flatMap(listOwnerIds));
  if (userIds.length > 0) {
    await tx
      .insert(versionOffers)
      .values(userIds.map(userId => ({ userId, versionId })))
      .onConflictDoNothing();
    await announceToUsers(tx, userIds, 'overview.changed');
  }
}

/** The activity consumer that creates version offers. */
export async function offerNewVersions(
  tx: Executor,
  _projectId: string,
  rows: ActivityRow[],
): Promise<void> {
  for (const row of rows) {
    const { activity } = row;
    if (
      activity.type === 'version_move' ||
      (activity.type === 'upload' && activity.versionNumber > 1)
    ) {
      await offerNewestVersion(tx, row, activity.assetId);
    }
  }
}

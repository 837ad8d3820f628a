import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type {
  ShareImpact,
  VersionRestoreResult,
} from '../../../../domain/schemas/items';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { versions, type VersionRow } from '../assets/tables';
import { refreshNewestVersions } from '../versions/refreshNewestVersions';
import { countLiveVersions, writeVersion } from '../versions/writeVersion';
import { stampDiscussions } from '../writing/stampDiscussions';
import type { AuthorizedWrite } from '../writing/writeProject';
import { listTrashRows } from './records';
import { recordDeletions } from './recordTrashChange';
import { restoreRows } from './restoreItems';
import { measureShareImpact } from './shareImpact';
import { deletions } from './tables';

async function applyRemoval(
  write: AuthorizedWrite,
  version: VersionRow,
): Promise<ShareImpact> {
  const { tx, projectId, access, revision, now } = write;
  if (version.deletedAt) {
    return { shares: [], assetCount: 0 };
  }
  if ((await countLiveVersions(tx, version.assetId)) === 1) {
    throw new HttpError(
      409,
      'only_version',
      'This is the only version. Delete the file instead.',
    );
  }

  const deletionId = randomUUID();
  await tx.insert(deletions).values({
    id: deletionId,
    projectId,
    itemType: 'version',
    itemId: version.id,
    descendantCount: 0,
    folderLevelCount: 0,
    ownerId: version.uploaderId,
    deletedBy: access.viewer.userId,
    revision,
    createdAt: now,
  });
  await tx
    .update(versions)
    .set({ deletedAt: now })
    .where(eq(versions.id, version.id));
  await refreshNewestVersions(write, [version.assetId]);
  await stampDiscussions(write);
  await recordDeletions(write, [deletionId]);
  return measureShareImpact(write, [deletionId]);
}

async function applyRestore(
  write: AuthorizedWrite,
  version: VersionRow,
): Promise<VersionRestoreResult> {
  const isItsDeletion = eq(deletions.itemId, version.id);
  const rows = await listTrashRows(write.tx, write.projectId, isItsDeletion, 1);
  const { shareImpact, hiddenInShares } = await restoreRows(write, rows);
  return { shareImpact, hiddenInShares };
}

/** Moves a version to the Trash, with its comments and decisions. Idempotent. */
export function removeVersion(
  services: Services,
  viewer: UserViewer,
  id: string,
): Promise<ShareImpact> {
  return writeVersion(services, viewer, id, 'version.deleted', applyRemoval);
}

/** Idempotent. */
export function restoreVersion(
  services: Services,
  viewer: UserViewer,
  id: string,
): Promise<VersionRestoreResult> {
  return writeVersion(services, viewer, id, 'item.restored', applyRestore);
}

import { randomUUID } from 'node:crypto';
import { and, eq, isNull, not } from 'drizzle-orm';
import type {
  ShareImpact,
  VersionRestoreResult,
} from '../../../../domain/schemas/items';
import { canRemoveVersion } from '../../../../domain/versions';
import type { Executor } from '../../platform/database';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { createRefusalError } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import {
  assets,
  versions,
  type AssetRow,
  type VersionRow,
} from '../assets/tables';
import { refreshNewestVersions } from '../versions/refreshNewestVersions';
import { stampDiscussions } from '../writing/stampDiscussions';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { listTrashRows } from './records';
import { restoreRows } from './restoreItems';
import { measureShareImpact } from './shareImpact';
import { deletions } from './tables';

/** A version of a live asset, removed or not. It does not check access. */
async function getVersionRows(
  executor: Executor,
  versionId: string,
): Promise<{ asset: AssetRow; version: VersionRow }> {
  const [rows] = await executor
    .select({ asset: assets, version: versions })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(and(eq(versions.id, versionId), not(assets.deleted)));
  if (!rows) {
    throw createNotFoundError('item');
  }
  return rows;
}

/** Runs `apply` under the project's lock, if the viewer may remove the version. */
async function writeVersion<Result>(
  services: Services,
  viewer: UserViewer,
  versionId: string,
  event: 'version.deleted' | 'item.restored',
  apply: (write: AuthorizedWrite, version: VersionRow) => Promise<Result>,
): Promise<Result> {
  const { projectId } = (await getVersionRows(services.db, versionId)).asset;
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event },
    async write => {
      const { tx, access } = write;
      const { asset, version } = await getVersionRows(tx, versionId);
      const actor = { userId: viewer.userId, permissions: access.permissions };
      if (!canRemoveVersion(actor, asset.uploaderId, version.uploaderId)) {
        throw createRefusalError(access, 'deleteAny');
      }
      return apply(write, version);
    },
  );
}

async function applyRemoval(
  write: AuthorizedWrite,
  version: VersionRow,
): Promise<ShareImpact> {
  const { tx, projectId, access, revision, now } = write;
  if (version.deletedAt) {
    return { shares: [], assetCount: 0 };
  }
  const liveCount = await tx.$count(
    versions,
    and(eq(versions.assetId, version.assetId), isNull(versions.deletedAt)),
  );
  if (liveCount === 1) {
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

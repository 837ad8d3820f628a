import { and, desc, eq, isNull, not } from 'drizzle-orm';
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
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { stampDiscussions } from '../writing/stampDiscussions';
import { setNewestVersion } from './setNewestVersion';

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

async function applyRemoval(
  write: AuthorizedWrite,
  userId: string,
  versionId: string,
  isRemoved: boolean,
): Promise<void> {
  const { tx, access, revision, now } = write;
  const { asset, version } = await getVersionRows(tx, versionId);
  const actor = { userId, permissions: access.permissions };
  if (!canRemoveVersion(actor, asset.uploaderId, version.uploaderId)) {
    throw createRefusalError(access, 'deleteAny');
  }
  await tx
    .update(versions)
    .set({ deletedAt: isRemoved ? (version.deletedAt ?? now) : null })
    .where(eq(versions.id, versionId));

  const [newest] = await tx
    .select({ id: versions.id })
    .from(versions)
    .where(and(eq(versions.assetId, asset.id), isNull(versions.deletedAt)))
    .orderBy(desc(versions.number))
    .limit(1);
  if (!newest) {
    throw new HttpError(
      409,
      'only_version',
      'This is the only version. Delete the file instead.',
    );
  }
  if (newest.id === asset.versionId) {
    await tx.update(assets).set({ revision }).where(eq(assets.id, asset.id));
  } else {
    await setNewestVersion(write, asset.id, newest.id);
  }
  await stampDiscussions(write);
}

/** Removes or restores a version, with its comments and decisions. Idempotent. */
export async function setVersionRemoved(
  services: Services,
  viewer: UserViewer,
  versionId: string,
  isRemoved: boolean,
): Promise<void> {
  const { asset } = await getVersionRows(services.db, versionId);
  await writeProjectAs(
    services,
    viewer,
    {
      projectId: asset.projectId,
      permission: 'organize',
      event: isRemoved ? 'version.deleted' : 'item.restored',
    },
    write => applyRemoval(write, viewer.userId, versionId, isRemoved),
  );
}

import { and, eq, isNull, not } from 'drizzle-orm';
import type { ProjectEvent } from '../../../../domain/schemas/sync';
import { canRemoveVersion } from '../../../../domain/versions';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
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
export async function writeVersion<Result>(
  services: Services,
  viewer: UserViewer,
  versionId: string,
  event: ProjectEvent,
  apply: (
    write: AuthorizedWrite,
    version: VersionRow,
    asset: AssetRow,
  ) => Promise<Result>,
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
      return apply(write, version, asset);
    },
  );
}

export function countLiveVersions(
  executor: Executor,
  assetId: string,
): Promise<number> {
  return executor.$count(
    versions,
    and(eq(versions.assetId, assetId), isNull(versions.deletedAt)),
  );
}

import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { findAvailableName } from '../../../../domain/names';
import type { Asset } from '../../../../domain/schemas/assets';
import { matchAnyId } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { recordActivity } from '../activity/recordActivity';
import { getAssetRecord } from '../assets/records';
import { assets, type AssetRow, type VersionRow } from '../assets/tables';
import { buildNameColumns, listTakenNameKeys } from '../folders/siblingNames';
import { refreshNewestVersions } from '../versions/refreshNewestVersions';
import { countLiveVersions, writeVersion } from '../versions/writeVersion';
import type { AuthorizedWrite } from '../writing/writeProject';
import { moveVersions } from './moveVersions';

/** Revives an asset that stacking the version emptied, with its id and fields, or else copies the stack's fields. */
async function createTargetAsset(
  { tx, revision, now }: AuthorizedWrite,
  version: VersionRow,
  stack: AssetRow,
): Promise<string> {
  const [emptiedAsset] = await tx
    .select()
    .from(assets)
    .where(
      and(
        matchAnyId(assets.id, version.formerAssetIds),
        eq(assets.deleted, true),
        isNull(assets.deletionId),
      ),
    )
    .orderBy(assets.revision);
  const template = emptiedAsset ?? {
    ...stack,
    id: randomUUID(),
    uploaderId: version.uploaderId,
    createdAt: version.createdAt,
  };
  const name = findAvailableName(
    version.name ?? stack.name,
    'asset',
    await listTakenNameKeys(tx, stack.folderId),
  );
  const row: AssetRow = {
    ...template,
    ...buildNameColumns(name),
    folderId: stack.folderId,
    versionId: version.id,
    status: stack.versionId === version.id ? stack.status : version.savedStatus,
    statusFollowsVerdict: false,
    fieldTimes: { ...template.fieldTimes, status: now.getTime() },
    deleted: false,
    revision,
    updatedAt: now,
  };
  await tx
    .insert(assets)
    .values(row)
    .onConflictDoUpdate({ target: assets.id, set: row });
  return row.id;
}

async function applyUnstack(
  write: AuthorizedWrite,
  version: VersionRow,
  stack: AssetRow,
): Promise<Asset> {
  const { tx, access } = write;
  if (version.deletedAt) {
    throw createNotFoundError('version');
  }
  if ((await countLiveVersions(tx, stack.id)) === 1) {
    return getAssetRecord(tx, access, stack.id);
  }
  const assetId = await createTargetAsset(write, version, stack);
  const versionIds = [version.id];
  await moveVersions(write, versionIds, assetId);
  await refreshNewestVersions(write, [stack.id, assetId]);
  await recordActivity(write, access.viewer, {
    type: 'version_move',
    assetId,
    versionIds,
    emptiedAssetIds: [],
  });
  return getAssetRecord(tx, access, assetId);
}

/** Makes a version an asset of its own, in the same folder. Idempotent. */
export function unstackVersion(
  services: Services,
  viewer: UserViewer,
  versionId: string,
): Promise<Asset> {
  return writeVersion(
    services,
    viewer,
    versionId,
    'version.moved',
    applyUnstack,
  );
}

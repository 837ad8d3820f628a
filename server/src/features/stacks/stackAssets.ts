import { and, eq, not } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import { MAX_TAGS_PER_ASSET } from '../../../../domain/limits';
import { canDeleteItem } from '../../../../domain/permissions';
import type { Asset } from '../../../../domain/schemas/assets';
import { toNameKey } from '../../../../domain/text';
import { matchAnyId } from '../../platform/database';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { recordActivity } from '../activity/recordActivity';
import { getAssetRecord } from '../assets/records';
import { assets, versions, type AssetRow } from '../assets/tables';
import { attachments } from '../attachments/tables';
import { buildFieldSearchKey } from '../fields/customValues';
import { listFieldRows } from '../fields/records';
import { uploads } from '../uploads/tables';
import { refreshNewestVersions } from '../versions/refreshNewestVersions';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { moveVersions } from './moveVersions';

/** In the order of `assetIds`. Throws unless the viewer may delete every one. */
async function loadStackedAssets(
  { tx, projectId, access }: AuthorizedWrite,
  assetIds: string[],
): Promise<[AssetRow, ...AssetRow[]]> {
  const rows = await tx
    .select()
    .from(assets)
    .where(
      and(
        matchAnyId(assets.id, assetIds),
        eq(assets.projectId, projectId),
        not(assets.deleted),
      ),
    );
  const [first, ...others] = sortBy(rows, [row => assetIds.indexOf(row.id)]);
  if (!first || rows.length < assetIds.length) {
    throw createNotFoundError('item');
  }
  const isOwner = rows.every(row => row.uploaderId === access.viewer.userId);
  if (!canDeleteItem(access.permissions, isOwner)) {
    throw new HttpError(
      403,
      'forbidden',
      'Only admins and the uploader can stack these files.',
    );
  }
  return [first, ...others];
}

/** Tags are united. For any other field, the newest asset that has a value gives it. */
async function mergeFields(
  { tx, access }: AuthorizedWrite,
  stackId: string,
  rows: AssetRow[],
): Promise<void> {
  const values = {
    rating: rows.findLast(row => row.rating > 0)?.rating ?? 0,
    tags: uniqBy(
      rows.flatMap(row => row.tags),
      toNameKey,
    ).slice(0, MAX_TAGS_PER_ASSET),
    custom: Object.fromEntries(rows.flatMap(row => Object.entries(row.custom))),
  };
  const fields = await listFieldRows(tx, [access.project.workspaceId]);
  await tx
    .update(assets)
    .set({ ...values, fieldSearchKey: buildFieldSearchKey(values, fields) })
    .where(eq(assets.id, stackId));
}

/**
 * An emptied asset stays as a tombstone outside the Trash, and keeps its fields for when a version
 * is taken out again. It waits in the root folder, which is never purged.
 */
async function retireAssets(
  { tx, revision, access }: AuthorizedWrite,
  assetIds: string[],
  stackId: string,
): Promise<void> {
  await tx
    .update(assets)
    .set({ deleted: true, folderId: access.project.rootFolderId, revision })
    .where(matchAnyId(assets.id, assetIds));
  await tx
    .update(attachments)
    .set({ assetId: stackId })
    .where(matchAnyId(attachments.assetId, assetIds));
  // An unfinished upload finds its asset on completion, since the stacking may be undone by then.
  await tx
    .update(uploads)
    .set({ assetId: stackId })
    .where(
      and(matchAnyId(uploads.assetId, assetIds), eq(uploads.state, 'done')),
    );
}

async function applyStack(
  write: AuthorizedWrite,
  assetIds: string[],
): Promise<Asset> {
  const { tx, access } = write;
  const rows = await loadStackedAssets(write, assetIds);
  const [{ id: assetId }] = rows;
  const emptiedAssetIds = assetIds.slice(1);
  const versionRows = await tx
    .select()
    .from(versions)
    .where(matchAnyId(versions.assetId, emptiedAssetIds));
  const versionIds = sortBy(versionRows, [
    row => assetIds.indexOf(row.assetId),
    'number',
  ]).map(row => row.id);

  await moveVersions(write, versionIds, assetId);
  await retireAssets(write, emptiedAssetIds, assetId);
  await mergeFields(write, assetId, rows);
  await refreshNewestVersions(write, [assetId]);
  await recordActivity(write, access.viewer, {
    type: 'version_move',
    assetId,
    versionIds,
    emptiedAssetIds,
  });
  return getAssetRecord(tx, access, assetId);
}

/** Makes the other assets' versions the newest versions of the first. */
export function stackAssets(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  assetIds: string[],
): Promise<Asset> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'version.moved' },
    write => applyStack(write, assetIds),
  );
}

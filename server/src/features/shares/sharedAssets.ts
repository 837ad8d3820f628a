import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { intersection, union } from 'es-toolkit';
import { MAX_SHARE_ASSETS } from '../../../../domain/limits';
import type {
  HiddenAsset,
  SharedAsset,
  UpdateShareRequest,
} from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { assertCountLimit, HttpError } from '../../platform/http/errors';
import { assets, versions } from '../assets/tables';
import { media } from '../media/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { shareAssets } from './tables';

interface SharedAssetRow extends Omit<SharedAsset, 'verdict'> {
  shareId: string;
  mediaId: string;
}

const IS_TRASHED = sql`(${assets.deleted} or ${versions.deletedAt} is not null)`;
const IS_RESTORED = and(not(IS_TRASHED), eq(shareAssets.hidden, true));
const IS_VISIBLE = and(not(IS_TRASHED), eq(shareAssets.hidden, false));

function listAssetRows(
  executor: Executor,
  shareIds: string[],
  condition: SQL | undefined,
): Promise<SharedAssetRow[]> {
  return executor
    .select({
      shareId: shareAssets.shareId,
      mediaId: media.id,
      id: assets.id,
      name: assets.name,
      kind: media.kind,
      thumbKey: media.thumbKey,
      versionId: versions.id,
      versionNumber: versions.number,
      isLatest: sql<boolean>`${versions.id} = ${assets.versionId}`,
    })
    .from(shareAssets)
    .innerJoin(assets, eq(assets.id, shareAssets.assetId))
    .innerJoin(versions, eq(versions.id, shareAssets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(and(matchAnyId(shareAssets.shareId, shareIds), condition))
    .orderBy(shareAssets.position, shareAssets.assetId);
}

/** The versions that visitors see, in display order. */
export function listSharedAssets(
  executor: Executor,
  shareIds: string[],
): Promise<SharedAssetRow[]> {
  return listAssetRows(executor, shareIds, IS_VISIBLE);
}

export async function listHiddenAssets(
  executor: Executor,
  shareId: string,
): Promise<(SharedAssetRow & HiddenAsset)[]> {
  const restoredRows = await listAssetRows(executor, [shareId], IS_RESTORED);
  const trashedRows = await listAssetRows(executor, [shareId], IS_TRASHED);
  return [
    ...restoredRows.map(row => ({ ...row, reason: 'restored' as const })),
    ...trashedRows.map(row => ({ ...row, reason: 'trashed' as const })),
  ];
}

async function removeSharedAssets(
  tx: Executor,
  shareId: string,
  assetIds: string[],
): Promise<void> {
  await tx
    .delete(shareAssets)
    .where(
      and(
        eq(shareAssets.shareId, shareId),
        matchAnyId(shareAssets.assetId, assetIds),
      ),
    );
}

/** An asset that is already shared keeps its version, and an added one gets its newest. */
export async function replaceSharedAssets(
  { tx, projectId }: ProjectWrite,
  shareId: string,
  assetIds: string[],
): Promise<void> {
  const newestVersions = await tx
    .select({ id: assets.id, versionId: assets.versionId })
    .from(assets)
    .where(
      and(
        matchAnyId(assets.id, assetIds),
        eq(assets.projectId, projectId),
        not(assets.deleted),
      ),
    );
  const sharedVersions = await listSharedAssets(tx, [shareId]);
  const restoredVersions = await listAssetRows(tx, [shareId], IS_RESTORED);
  const versionIds = new Map(
    [...newestVersions, ...restoredVersions, ...sharedVersions].map(row => [
      row.id,
      row.versionId,
    ]),
  );
  const rows = assetIds.map((assetId, position) => {
    const versionId = versionIds.get(assetId);
    if (!versionId) {
      throw new HttpError(
        404,
        'asset_not_found',
        "One of the assets was deleted, or isn't in this project.",
      );
    }
    return { shareId, assetId, versionId, position };
  });
  // A hidden asset keeps its row, so that Undo returns it to the share.
  await removeSharedAssets(tx, shareId, [
    ...assetIds,
    ...sharedVersions.map(row => row.id),
  ]);
  await tx.insert(shareAssets).values(rows);
}

async function updateSharedVersions(
  { tx }: ProjectWrite,
  shareId: string,
  assetIds: string[],
): Promise<void> {
  await tx
    .update(shareAssets)
    .set({ versionId: sql`${assets.versionId}` })
    .from(assets)
    .where(
      and(
        eq(assets.id, shareAssets.assetId),
        eq(shareAssets.shareId, shareId),
        matchAnyId(assets.id, assetIds),
      ),
    );
}

export async function applyAssetChanges(
  write: ProjectWrite,
  shareId: string,
  {
    assetIds,
    addedAssetIds = [],
    removedAssetIds = [],
    assetOrder = [],
    updateToLatest = [],
  }: UpdateShareRequest,
): Promise<void> {
  await removeSharedAssets(write.tx, shareId, removedAssetIds);
  if (assetIds || addedAssetIds.length > 0 || assetOrder.length > 0) {
    const keptIds =
      assetIds ??
      (await listSharedAssets(write.tx, [shareId])).map(asset => asset.id);
    const nextIds = union(keptIds, addedAssetIds);
    assertCountLimit(nextIds.length, MAX_SHARE_ASSETS, 'A share', 'assets');
    const orderedIds = union(intersection(assetOrder, nextIds), nextIds);
    await replaceSharedAssets(write, shareId, orderedIds);
  }
  await updateSharedVersions(write, shareId, updateToLatest);
}

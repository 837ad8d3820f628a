import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { SharedAsset } from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { assets, versions } from '../assets/tables';
import { media } from '../media/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { shareAssets } from './tables';

interface SharedAssetRow extends Omit<SharedAsset, 'verdict'> {
  shareId: string;
  mediaId: string;
}

/** The shared versions that are not deleted, in display order. */
export function listSharedAssets(
  executor: Executor,
  shareIds: string[],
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
    .where(
      and(
        matchAnyId(shareAssets.shareId, shareIds),
        not(assets.deleted),
        isNull(versions.deletedAt),
      ),
    )
    .orderBy(shareAssets.position, shareAssets.assetId);
}

export async function removeSharedAssets(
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
  const versionIds = new Map(
    [...newestVersions, ...sharedVersions].map(row => [row.id, row.versionId]),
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
  // An asset in the Trash keeps its row, so that restoring it returns it to the share.
  await removeSharedAssets(tx, shareId, [...versionIds.keys()]);
  await tx.insert(shareAssets).values(rows);
}

export async function updateSharedVersions(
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

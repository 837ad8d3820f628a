import { and, eq, inArray, sql } from 'drizzle-orm';
import { matchAnyId } from '../../platform/database';
import { assets, undoEntries, versions } from '../assets/tables';
import { attachments } from '../attachments/tables';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import { announceShareChange } from '../shares/announceShareChange';
import { shareAssets, shares } from '../shares/tables';
import type { ProjectWrite } from '../writing/writeProject';

/** A share keeps exactly its versions, under the name that it showed. */
async function moveShareEntries(
  { tx, projectId, revision }: ProjectWrite,
  versionIds: string[],
  assetId: string,
): Promise<void> {
  const rows = await tx
    .update(shareAssets)
    .set({
      assetId,
      formerAssetName: sql`coalesce(${shareAssets.formerAssetName}, ${assets.name})`,
    })
    .from(assets)
    .where(
      and(
        eq(assets.id, shareAssets.assetId),
        matchAnyId(shareAssets.versionId, versionIds),
      ),
    )
    .returning({ shareId: shareAssets.shareId });
  await tx
    .update(shares)
    .set({ revision })
    .where(
      matchAnyId(
        shares.id,
        rows.map(row => row.shareId),
      ),
    );
  await announceShareChange(tx, projectId);
}

async function moveDiscussions(
  { tx, revision }: ProjectWrite,
  versionIds: string[],
  assetId: string,
): Promise<void> {
  for (const table of [comments, decisions]) {
    await tx
      .update(table)
      .set({ assetId, revision })
      .where(matchAnyId(table.versionId, versionIds));
  }
  const commentIds = tx
    .select({ id: comments.id })
    .from(comments)
    .where(matchAnyId(comments.versionId, versionIds));
  await tx
    .update(attachments)
    .set({ assetId })
    .where(inArray(attachments.commentId, commentIds));
}

/**
 * Appends the versions to the asset, in order. Every table that has both an asset id and a version
 * id must follow here.
 */
export async function moveVersions(
  write: ProjectWrite,
  versionIds: string[],
  assetId: string,
): Promise<void> {
  const { tx } = write;
  await moveShareEntries(write, versionIds, assetId);
  await moveDiscussions(write, versionIds, assetId);
  // An entry restores the fields of the asset that the version leaves.
  await tx
    .delete(undoEntries)
    .where(matchAnyId(undoEntries.versionId, versionIds));
  await tx.execute(sql`
    update ${versions}
    set asset_id = ${assetId},
        number = moved.ordinal + (select coalesce(max(number), 0) from ${versions} where asset_id = ${assetId}),
        name = coalesce(versions.name, source.name),
        saved_status = case when source.version_id = versions.id then source.status else versions.saved_status end,
        former_asset_ids = array_remove(versions.former_asset_ids, ${assetId}::uuid) || source.id
    from unnest(${sql.param(versionIds)}::uuid[]) with ordinality as moved(id, ordinal), ${assets} as source
    where versions.id = moved.id and source.id = versions.asset_id`);
}

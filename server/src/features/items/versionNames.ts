import { and, isNotNull, sql } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { versions } from '../assets/tables';
import { shareAssets } from '../shares/tables';
import { refreshTitleSearchKeys } from '../versions/refreshTitleSearchKeys';
import type { VersionName } from './tables';

/** A new name also holds for an asset's existing versions, in downloads and shares. Returns their former names. */
export async function clearVersionNames(
  tx: Executor,
  assetIds: string[],
): Promise<VersionName[]> {
  const hasOwnName = and(
    matchAnyId(versions.assetId, assetIds),
    isNotNull(versions.name),
  );
  const hasSharedName = and(
    matchAnyId(shareAssets.assetId, assetIds),
    isNotNull(shareAssets.formerAssetName),
  );
  const names = await tx
    .select({
      assetId: versions.assetId,
      versionId: versions.id,
      shareId: sql<string | null>`null::uuid`,
      name: versions.name,
    })
    .from(versions)
    .where(hasOwnName)
    .unionAll(
      tx
        .select({
          assetId: shareAssets.assetId,
          versionId: shareAssets.versionId,
          shareId: shareAssets.shareId,
          name: shareAssets.formerAssetName,
        })
        .from(shareAssets)
        .where(hasSharedName),
    );
  await tx.update(versions).set({ name: null }).where(hasOwnName);
  await tx
    .update(shareAssets)
    .set({ formerAssetName: null })
    .where(hasSharedName);
  await refreshTitleSearchKeys(tx, assetIds);
  return names;
}

export async function restoreVersionNames(
  tx: Executor,
  names: VersionName[],
): Promise<void> {
  const saved = sql`json_to_recordset(${JSON.stringify(names)}::json)
    as saved("versionId" uuid, "shareId" uuid, name text)`;
  await tx.execute(sql`
    update versions set name = saved.name from ${saved}
    where versions.id = saved."versionId" and saved."shareId" is null`);
  await tx.execute(sql`
    update share_assets set former_asset_name = saved.name from ${saved}
    where version_id = saved."versionId" and share_id = saved."shareId"`);
  await refreshTitleSearchKeys(
    tx,
    names.map(({ assetId }) => assetId),
  );
}

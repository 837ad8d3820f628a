import { and, eq, sql } from 'drizzle-orm';
import type { AssetFields, FieldTimes } from '../../../../domain/fieldPatch';
import type { EditTarget, Status } from '../../../../domain/schemas/assets';
import { matchAnyId } from '../../platform/database';
import { buildFieldSearchKey } from '../fields/customValues';
import type { FieldDefinitionRow } from '../fields/tables';
import type { AuthorizedWrite } from '../writing/writeProject';
import { matchLiveVisibleVersions } from './records';
import { assets, versions } from './tables';

export interface EditableAsset extends AssetFields {
  assetId: string;
  /** The version that the edit names. */
  versionId: string;
  versionNumber: number;
  isNewestVersion: boolean;
  /** The Status before the edit. */
  previousStatus: Status;
  fieldTimes: FieldTimes;
}

export async function loadTargets(
  { tx, access }: AuthorizedWrite,
  targets: EditTarget[],
): Promise<EditableAsset[]> {
  const versionIds = new Map(
    targets.map(target => [target.assetId, target.versionId]),
  );
  const rows = await tx
    .select({
      assetId: assets.id,
      versionId: versions.id,
      versionNumber: versions.number,
      isNewestVersion: sql<boolean>`${versions.id} = ${assets.versionId}`,
      status: assets.status,
      previousStatus: assets.status,
      rating: assets.rating,
      tags: assets.tags,
      custom: assets.custom,
      fieldTimes: assets.fieldTimes,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .where(
      and(
        matchAnyId(assets.id, [...versionIds.keys()]),
        matchLiveVisibleVersions(access),
      ),
    );
  return rows.filter(row => {
    const versionId = versionIds.get(row.assetId);
    // A visitor sees one version, which need not be the newest.
    const isDefault = row.isNewestVersion || access.role === 'visitor';
    return versionId ? row.versionId === versionId : isDefault;
  });
}

export async function saveAssets(
  { tx, revision, now }: AuthorizedWrite,
  editedAssets: EditableAsset[],
  fields: FieldDefinitionRow[],
): Promise<void> {
  const rows = editedAssets.map(asset => ({
    ...asset,
    fieldSearchKey: buildFieldSearchKey(asset, fields),
  }));
  await tx.execute(sql`
    update assets
    set status = edited.status, rating = edited.rating, tags = edited.tags, custom = edited.custom,
        field_times = edited."fieldTimes", field_search_key = edited."fieldSearchKey",
        revision = ${revision}, updated_at = ${now.toISOString()}
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as edited(
      "assetId" uuid, status text, rating int, tags jsonb, custom jsonb,
      "fieldTimes" jsonb, "fieldSearchKey" text)
    where assets.id = edited."assetId"`);
}

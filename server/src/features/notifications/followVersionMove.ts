import { sql } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import type { ActivityOf } from '../activity/events';

/** Points the notifications about moved versions and emptied assets at the asset that now holds them. */
export async function followVersionMove(
  tx: Executor,
  projectId: string,
  { assetId, versionIds, emptiedAssetIds }: ActivityOf<'version_move'>,
): Promise<void> {
  const emptiedIds = sql`${sql.param(emptiedAssetIds)}::uuid[]`;
  await tx.execute(sql`
    update notifications
    set asset_ids = array(
      select case when id = any(${emptiedIds}) then ${assetId}::uuid else id end from unnest(asset_ids) as listed(id))
    where project_id = ${projectId} and asset_ids && ${emptiedIds}`);
  await tx.execute(sql`
    update notifications
    set asset_ids = array[versions.asset_id],
        version_number = case when notifications.version_id is not null then versions.number end
    from versions
    where notifications.project_id = ${projectId} and notifications.count = 1
      and versions.id = any(${sql.param(versionIds)}::uuid[])
      and versions.id = coalesce(
        notifications.version_id, (select version_id from comments where id = notifications.comment_id))`);
}

import { sql, type SQL } from 'drizzle-orm';
import type { PurgeImpact } from '../../../../domain/schemas/storage';
import { getOnlyRow, type Executor } from '../../platform/database';
import { approvalVersions } from '../approvals/tables';

/** `scope` is a WITH clause that defines the ids in `purged_folders`, `purged_assets` and `purged_versions`. */
export async function measurePurgeImpact(
  executor: Executor,
  scope: SQL,
): Promise<PurgeImpact> {
  // Sizes are float8, which the driver reads as a number, and which is exact up to 9 PB.
  const { rows } = await executor.execute<PurgeImpact>(sql`
    ${scope}, affected_media as (
      select media.size_bytes + coalesce(media.preview_bytes, 0) as bytes,
        count(*) < (select count(*) from versions as uses where uses.media_id = media.id) as is_retained
      from purged_versions
      join versions using (id)
      join media on media.id = versions.media_id
      group by media.id
    )
    select
      (select count(*)::int from purged_folders) as "folderCount",
      (select count(distinct asset_id)::int from versions
        where asset_id in (select id from purged_assets)) as "assetCount",
      (select count(*)::int from purged_versions) as "versionCount",
      (select count(*)::int from comments
        where version_id in (select id from purged_versions) and not deleted) as "commentCount",
      (select count(distinct request_id)::int from ${approvalVersions}
        where version_id in (select id from purged_versions)) as "approvalRequestCount",
      ((select coalesce(sum(bytes), 0) from affected_media where not is_retained)
        + (select coalesce(sum(attachments.size_bytes), 0)
          from attachments join comments on comments.id = attachments.comment_id
          where comments.version_id in (select id from purged_versions)))::float8 as "freedBytes",
      (select coalesce(sum(bytes), 0)::float8 from affected_media where is_retained) as "retainedBytes"`);
  return getOnlyRow(rows);
}

import { sql } from 'drizzle-orm';
import { MAX_UNDO_OFFER_MS } from '../../../../domain/limits';
import type { ProjectWrite } from '../writing/writeProject';

/** The time for which the app offers Undo, with a margin for slow requests. */
const UNDO_WINDOW_MS = MAX_UNDO_OFFER_MS + 10_000;

/**
 * Call before restoring an asset or version. A restore within the Undo window is exact. After a
 * later one, the shares keep the asset hidden until someone who may share adds it again, and a caption
 * file waits for their consent.
 */
export async function hideTrashedShareAssets({
  tx,
  projectId,
  revision,
  now,
}: ProjectWrite): Promise<void> {
  const windowStart = new Date(now.getTime() - UNDO_WINDOW_MS).toISOString();
  await tx.execute(sql`
    with hidden_rows as (
      update share_assets set hidden = true
      from shares, versions
      join assets on assets.id = versions.asset_id
      left join deletions on deletions.id = assets.deletion_id
      where shares.id = share_assets.share_id and shares.project_id = ${projectId}
        and versions.id = share_assets.version_id and not share_assets.hidden
        and least(versions.deleted_at, deletions.created_at) < ${windowStart}::timestamptz
      returning share_assets.share_id
    )
    update shares set revision = ${revision} where id in (select share_id from hidden_rows)`);
  await tx.execute(sql`
    update caption_links set state = 'pending'
    from versions
    join assets on assets.id = versions.asset_id
    left join deletions on deletions.id = assets.deletion_id
    where versions.id = caption_links.file_version_id and assets.project_id = ${projectId}
      and caption_links.state = 'shared'
      and least(versions.deleted_at, deletions.created_at) < ${windowStart}::timestamptz`);
}

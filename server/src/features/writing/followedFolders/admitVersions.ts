import { and, eq, sql } from 'drizzle-orm';
import { MAX_SHARE_ASSETS } from '../../../../../domain/limits';
import { sortByName } from '../../../../../domain/sorting';
import { matchAnyId, type Executor } from '../../../platform/database';
import {
  matchFollowedAssets,
  matchShownAsset,
  type FollowingShare,
} from '../../access/followedAssets';
import { matchCoveredVersion } from '../../access/shareCoverage';
import { assets } from '../../assets/tables';
import { shareAssets } from '../../shares/tables';
import type { ProjectWrite } from '../writeProject';
import type { FolderVersion } from './folderVersions';

/** Records that the followed folder holds `rows`. Returns the ids of the versions that have just arrived. */
export async function recordArrivals(
  tx: Executor,
  shareId: string,
  rows: FolderVersion[],
): Promise<Set<string>> {
  const { rows: insertedRows } = await tx.execute<{ id: string }>(sql`
    insert into followed_versions (share_id, version_id)
    select ${shareId}, unnest(${sql.param(rows.map(row => row.versionId))}::uuid[])
    on conflict do nothing returning version_id as id`);
  return new Set(insertedRows.map(row => row.id));
}

/** A caption file that the share does not show must not reach visitors through its video. */
async function holdUnshownCaptions(
  { tx, revision }: ProjectWrite,
  shareId: string,
  videoVersionIds: string[],
): Promise<void> {
  await tx.execute(sql`
    with held as (
      update caption_links as link set state = 'pending'
      from followed_versions as file
      where link.video_version_id = any(${sql.param(videoVersionIds)}::uuid[]) and link.state = 'shared'
        and file.share_id = ${shareId} and file.version_id = link.file_version_id
        and not ${matchCoveredVersion(shareId, sql`file.version_id`)}
      returning link.video_version_id
    )
    update assets set revision = ${revision}
    from held join versions on versions.id = held.video_version_id where assets.id = versions.asset_id`);
}

/**
 * Shows the arrivals among `rows`: new assets by name while the share has room, and new versions of
 * shown assets under `autoUpdate`. Returns their ids.
 */
export async function admitVersions(
  write: ProjectWrite,
  share: FollowingShare,
  rows: FolderVersion[],
  arrivedIds: Set<string>,
): Promise<string[]> {
  const { tx } = write;
  const candidates = rows.filter(
    row => row.isAdmissible && arrivedIds.has(row.versionId),
  );
  if (candidates.length === 0) {
    return [];
  }
  const entries = await tx
    .select({ id: shareAssets.assetId, hidden: shareAssets.hidden })
    .from(shareAssets)
    .where(
      and(
        eq(shareAssets.shareId, share.id),
        matchAnyId(
          shareAssets.assetId,
          candidates.map(row => row.id),
        ),
      ),
    );
  const earlierRows = rows.filter(row => !arrivedIds.has(row.versionId));
  const knownIds = new Set([...entries, ...earlierRows].map(row => row.id));
  const coveredIds = new Set(
    entries.filter(entry => !entry.hidden).map(entry => entry.id),
  );
  const shownCount = await tx.$count(
    assets,
    and(matchFollowedAssets(share), matchShownAsset(share.id)),
  );
  const newAssets = sortByName(candidates.filter(row => !knownIds.has(row.id)));
  const versionIds = [
    ...newAssets.slice(0, Math.max(0, MAX_SHARE_ASSETS - shownCount)),
    ...candidates.filter(row => share.autoUpdate && coveredIds.has(row.id)),
  ].map(row => row.versionId);

  await tx.execute(sql`
    insert into share_assets (share_id, asset_id, version_id, position)
    select ${share.id}, asset_id, id, 0 from versions where id = any(${sql.param(versionIds)}::uuid[])
    on conflict do nothing`);
  await holdUnshownCaptions(write, share.id, versionIds);
  return versionIds;
}

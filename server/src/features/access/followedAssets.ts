import { and, eq, not, sql, type Column, type SQL } from 'drizzle-orm';
import { assets } from '../assets/tables';
import { folders } from '../folders/tables';
import type { ShareRow } from '../shares/tables';
import { matchCoveredVersion } from './shareCoverage';

export type FollowingShare = ShareRow & { folderId: string };

export function isFollowingShare(share: ShareRow): share is FollowingShare {
  return share.folderId !== null;
}

/** The followed folder and its descendants, deleted or not. */
export function matchFollowedFolders({
  projectId,
  folderId,
}: FollowingShare): SQL | undefined {
  return and(
    eq(folders.projectId, projectId),
    sql`${folderId} = any(${folders.path} || ${folders.id})`,
  );
}

/** The assets at any depth of the followed folder, deleted or not. */
export function matchFollowedAssets(share: FollowingShare): SQL {
  return sql`${assets.folderId} = any(array(select ${folders.id} from ${folders} where ${matchFollowedFolders(share)}))`;
}

/** Whether a visitor of any share uploaded the version, or the file that it is a copy of. */
export function matchReceivedVersion(versionId: Column): SQL<boolean> {
  return sql`exists (
    select from versions as sent join received_files on received_files.media_id = sent.media_id
    where sent.id = ${versionId})`;
}

/** Whether visitors see any version of the selected asset. */
export function matchShownAsset(shareId: string): SQL {
  return sql`(not ${assets.deleted} and exists (
    select from versions as shown
    where shown.asset_id = ${assets.id} and shown.deleted_at is null
      and ${matchCoveredVersion(shareId, sql`shown.id`)}))`;
}

/** The live assets in the followed folder that visitors do not see. */
export function matchUnshownAssets(share: FollowingShare): SQL | undefined {
  return and(
    matchFollowedAssets(share),
    not(assets.deleted),
    not(matchShownAsset(share.id)),
  );
}

/** Why an asset matches `matchUnshownAssets`. */
export function selectUnshownReason(
  shareId: string,
): SQL<'received' | 'excluded' | 'waiting'> {
  return sql`(case
    when ${matchReceivedVersion(assets.versionId)} then 'received'
    when exists (
      select from versions as held join followed_versions on followed_versions.version_id = held.id
      where held.asset_id = ${assets.id} and followed_versions.share_id = ${shareId} and followed_versions.excluded
    ) then 'excluded'
    else 'waiting' end)`;
}

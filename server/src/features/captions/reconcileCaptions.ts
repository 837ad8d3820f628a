import { and, eq, inArray, isNull, not, notExists, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { CAPTION_EXTENSIONS } from '../../../../domain/captionFiles';
import { matchAnyId } from '../../platform/database';
import { matchReceivedVersion } from '../access/followedAssets';
import { matchCoveredVersion } from '../access/shareCoverage';
import { assets, versions } from '../assets/tables';
import { media } from '../media/tables';
import { shares } from '../shares/tables';
import type { ProjectWrite } from '../writing/writeProject';
import {
  listLinkedPairs,
  listNamedPairs,
  type CaptionPair,
} from './captionPairs';
import { captionLinks } from './tables';

export const IS_CAPTION_MEDIA = and(
  eq(media.kind, 'file'),
  inArray(sql`lower(${media.fileExtension})`, CAPTION_EXTENSIONS),
);

/** Links each pair's newest versions, unless the file's already has a link to any version of the video. */
async function insertLinks(
  { tx }: ProjectWrite,
  pairs: CaptionPair[],
): Promise<void> {
  await tx.execute(sql`
    insert into ${captionLinks} (video_version_id, file_version_id)
    select distinct video.version_id, file.version_id
    from json_to_recordset(${JSON.stringify(pairs)}::json) as pair("fileId" uuid, "videoId" uuid)
    join assets video on video.id = pair."videoId" and not video.deleted
    join assets file on file.id = pair."fileId" and not file.deleted
    join versions on versions.id = file.version_id
    join media on media.id = versions.media_id
    where ${IS_CAPTION_MEDIA} and not exists (
      select from ${captionLinks} link join versions linked on linked.id = link.video_version_id
      where link.file_version_id = file.version_id and linked.asset_id = video.id
    )`);
}

/** Updates the share state of the videos' links after a change to them, and stamps the videos. */
export async function refreshCaptionedVideos(
  { tx, projectId, revision }: ProjectWrite,
  videoIds: string[],
): Promise<void> {
  const isVideoLink = inArray(
    captionLinks.videoVersionId,
    tx
      .select({ id: versions.id })
      .from(versions)
      .where(matchAnyId(versions.assetId, videoIds)),
  );
  // An expired share counts, because its expiry can be extended.
  const coveringShares = tx
    .select({ id: shares.id })
    .from(shares)
    .where(
      and(
        eq(shares.projectId, projectId),
        isNull(shares.revokedAt),
        matchCoveredVersion(shares.id, captionLinks.videoVersionId),
      ),
    );
  await tx
    .update(captionLinks)
    .set({ state: 'shared' })
    .where(
      and(
        isVideoLink,
        eq(captionLinks.state, 'pending'),
        notExists(coveringShares),
        not(matchReceivedVersion(captionLinks.fileVersionId)),
      ),
    );

  // A superseded version must not reach visitors when its successor is removed.
  const isSuperseded = sql`exists (
    select from versions linked
    join versions newer on newer.asset_id = linked.asset_id and newer.number > linked.number
    join ${captionLinks} successor on successor.file_version_id = newer.id
    where linked.id = ${captionLinks.fileVersionId} and newer.deleted_at is null
      and successor.video_version_id = ${captionLinks.videoVersionId} and successor.state = 'shared'
  )`;
  await tx
    .update(captionLinks)
    .set({ state: 'pending' })
    .where(and(isVideoLink, eq(captionLinks.state, 'shared'), isSuperseded));

  await tx
    .update(assets)
    .set({ revision })
    .where(and(matchAnyId(assets.id, videoIds), not(assets.deleted)));
}

/** Call after adding, renaming, moving, deleting or restoring assets or versions. Idempotent. */
export async function reconcileCaptions(write: ProjectWrite): Promise<void> {
  const namedPairs = await listNamedPairs(write);
  const linkedPairs = await listLinkedPairs(write);
  const videoIds = uniq(
    [...namedPairs, ...linkedPairs].map(pair => pair.videoId),
  );
  if (videoIds.length > 0) {
    await insertLinks(write, [
      ...namedPairs,
      ...linkedPairs.filter(pair => pair.isActive),
    ]);
    await refreshCaptionedVideos(write, videoIds);
  }
}

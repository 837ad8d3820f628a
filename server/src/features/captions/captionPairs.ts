import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { compact, uniq } from 'es-toolkit';
import { groupToMap } from '../../../../domain/groupToMap';
import { matchAnyId } from '../../platform/database';
import { assets, HAS_CAPTION_FILE_NAME, versions } from '../assets/tables';
import { media } from '../media/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { listVideoKeys, parseCaptionName } from './captionNames';
import { captionLinks } from './tables';

/** The asset ids of a caption file and of a video. */
export interface CaptionPair {
  fileId: string;
  videoId: string;
}

function matchStampedAssets({
  projectId,
  revision,
}: ProjectWrite): SQL | undefined {
  return and(eq(assets.projectId, projectId), eq(assets.revision, revision));
}

/** The pairs that have one folder and one name, where `write` has stamped either asset. */
export async function listNamedPairs(
  write: ProjectWrite,
): Promise<CaptionPair[]> {
  const { tx } = write;
  const { id, folderId, name, revision } = assets;
  const stampedFolderIds = tx
    .selectDistinct({ folderId })
    .from(assets)
    .where(matchStampedAssets(write));
  const files = await tx
    .select({ id, folderId, name, revision })
    .from(assets)
    .where(
      and(
        sql`${folderId} = any(array${stampedFolderIds})`,
        HAS_CAPTION_FILE_NAME,
        not(assets.deleted),
      ),
    );
  if (files.length === 0) {
    return [];
  }
  const videos = await tx
    .select({ id, folderId, name, revision, versionName: versions.name })
    .from(assets)
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        matchAnyId(folderId, uniq(files.map(file => file.folderId))),
        eq(media.kind, 'video'),
        not(assets.deleted),
      ),
    );
  const entriesByPath = groupToMap(
    videos.flatMap(video =>
      compact([video.name, video.versionName])
        .flatMap(listVideoKeys)
        .map(key => ({ video, path: `${video.folderId}/${key}` })),
    ),
    entry => entry.path,
  );
  return files.flatMap(file => {
    const entries = parseCaptionName(file.name)
      .videoKeys.map(key => entriesByPath.get(`${file.folderId}/${key}`))
      .find(Boolean);
    return (entries ?? [])
      .filter(({ video }) =>
        [file.revision, video.revision].includes(write.revision),
      )
      .map(({ video }) => ({ fileId: file.id, videoId: video.id }));
  });
}

/** The links of the caption files that `write` has stamped. A file's next version inherits the active ones. */
export function listLinkedPairs(
  write: ProjectWrite,
): Promise<(CaptionPair & { isActive: boolean })[]> {
  const videoVersions = alias(versions, 'video_versions');
  return write.tx
    .selectDistinct({
      fileId: assets.id,
      videoId: videoVersions.assetId,
      isActive: sql<boolean>`${captionLinks.state} <> 'removed' and ${isNull(versions.deletedAt)}`,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .innerJoin(captionLinks, eq(captionLinks.fileVersionId, versions.id))
    .innerJoin(videoVersions, eq(videoVersions.id, captionLinks.videoVersionId))
    .where(matchStampedAssets(write));
}

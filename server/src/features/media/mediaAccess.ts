import { and, eq, sql } from 'drizzle-orm';
import type { MediaPreviews } from '../../../../domain/schemas/media';
import type { Executor } from '../../platform/database';
import { listProjectAccess, type ProjectAccess } from '../access/projectAccess';
import { matchVisibleAssets, matchVisibleVersions } from '../access/rowFilters';
import type { Viewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
import { media } from './tables';

/** The projects with an asset that uses the media, trashed assets included. */
export async function listMediaProjectIds(
  executor: Executor,
  mediaId: string,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ projectId: assets.projectId })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(eq(versions.mediaId, mediaId));
  return rows.map(row => row.projectId);
}

function isPlaybackKey(
  access: ProjectAccess,
  previews: MediaPreviews,
  key: string,
): boolean {
  const rendition = previews.renditions.find(entry => entry.key === key);
  if (rendition) {
    return (
      rendition.label !== 'original' ||
      access.permissions.includes('downloadOriginal')
    );
  }
  return [
    previews.scrubSheet?.key,
    previews.waveformKey,
    previews.frameTiming?.frameTimesKey,
  ].includes(key);
}

async function canReadInProject(
  executor: Executor,
  access: ProjectAccess,
  mediaId: string,
  key: string,
): Promise<boolean> {
  const isTrashed = sql<boolean>`(${assets.deleted} or ${versions.deletedAt} is not null)`;
  const [row] = await executor
    .select({ previews: media.previews, isTrashed })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        eq(versions.mediaId, mediaId),
        matchVisibleAssets(access),
        matchVisibleVersions(access),
      ),
    )
    .orderBy(isTrashed)
    .limit(1);
  if (!row) {
    return false;
  }
  const isThumbnail = row.previews.thumbnails.some(entry => entry.key === key);
  if (row.isTrashed) {
    // Unlike `organize`, this permission identifies the team in an archived project too.
    return isThumbnail && access.permissions.includes('viewTeamThreads');
  }
  return isThumbnail || isPlaybackKey(access, row.previews, key);
}

/** Copies share their media, so access through any one asset is enough. */
export async function canReadMediaKey(
  executor: Executor,
  viewer: Viewer,
  mediaId: string,
  key: string,
): Promise<boolean> {
  for (const projectId of await listMediaProjectIds(executor, mediaId)) {
    const [access] = await listProjectAccess(executor, [viewer], projectId);
    if (access && (await canReadInProject(executor, access, mediaId, key))) {
      return true;
    }
  }
  return false;
}

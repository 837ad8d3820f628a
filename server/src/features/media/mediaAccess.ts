import { and, eq, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { getSignatureScope } from '../../../../domain/mediaUrl';
import { isTeamRole } from '../../../../domain/permissions';
import type { MediaPreviews } from '../../../../domain/schemas/media';
import type { Executor } from '../../platform/database';
import type { LoadCached } from '../access/accessCache';
import { listViewerAccess, type ProjectAccess } from '../access/projectAccess';
import { matchPlayableVersions } from '../access/rowFilters';
import { getCredential, type Viewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
import { listSupportKeys } from './keys';
import { media } from './tables';
import { getOfferedPreviews } from './watermark/markedPreviews';

function isPlaybackKey(
  access: ProjectAccess,
  { previews, retiredKeys }: MediaUsage,
  key: string,
): boolean {
  const scope = getSignatureScope(key);
  const rendition = previews.renditions.find(
    entry => getSignatureScope(entry.key) === scope,
  );
  if (rendition) {
    return (
      rendition.label !== 'original' ||
      access.permissions.includes('downloadOriginal')
    );
  }
  return [...listSupportKeys(previews), ...retiredKeys].some(
    entry => getSignatureScope(entry) === scope,
  );
}

interface MediaUsage {
  projectId: string;
  previews: MediaPreviews;
  retiredKeys: string[];
  chosenThumbnailKeys: string[];
  /** Every version that uses the media in this project is deleted. */
  isTrashed: boolean;
}

function listMediaUsages(
  executor: Executor,
  viewer: Viewer,
  mediaId: string,
): Promise<MediaUsage[]> {
  return executor
    .select({
      projectId: assets.projectId,
      previews: media.previews,
      retiredKeys: media.retiredKeys,
      chosenThumbnailKeys: sql<
        string[]
      >`jsonb_path_query_array(jsonb_agg(distinct ${versions.thumbnails}), '$[*][*].key')`,
      isTrashed: sql<boolean>`bool_and(${assets.deleted} or ${versions.deletedAt} is not null)`,
    })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(eq(versions.mediaId, mediaId), matchPlayableVersions({ viewer })),
    )
    .groupBy(assets.projectId, media.id);
}

function canReadInProject(
  access: ProjectAccess,
  usage: MediaUsage,
  key: string,
): boolean {
  const { previews, chosenThumbnailKeys, isTrashed } = usage;
  const isThumbnail =
    previews.thumbnails.some(entry => entry.key === key) ||
    chosenThumbnailKeys.includes(key);
  if (isTrashed) {
    return isThumbnail && isTeamRole(access.role);
  }
  return isThumbnail || isPlaybackKey(access, usage, key);
}

/** Null unless `viewer` may read `key`. Copies share their media, so access through any one asset is enough. */
export async function findReadablePreviews(
  executor: Executor,
  loadCached: LoadCached,
  viewer: Viewer,
  mediaId: string,
  key: string,
): Promise<MediaPreviews | null> {
  // All visitors of a share may read the same media. A user's API keys may read less than the user.
  const audienceId = viewer.share?.id ?? getCredential(viewer).id;
  const usages = await loadCached(`mediaUsages ${audienceId} ${mediaId}`, () =>
    listMediaUsages(executor, viewer, mediaId),
  );
  const usagesByProjectId = keyBy(usages, usage => usage.projectId);
  const projectIds = Object.keys(usagesByProjectId);
  const accessList = await loadCached(
    `projectAccess ${audienceId} ${projectIds.join()}`,
    () => listViewerAccess(executor, viewer, projectIds),
  );
  for (const access of accessList) {
    const usage = usagesByProjectId[access.project.id];
    if (
      usage &&
      canReadInProject(
        access,
        { ...usage, previews: getOfferedPreviews(viewer, usage.previews) },
        key,
      )
    ) {
      return usage.previews;
    }
  }
  return null;
}

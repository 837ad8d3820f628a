import { and, eq, inArray, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ProjectEvent } from '../../../../domain/schemas/sync';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { assets, versions } from '../assets/tables';
import { captionLinks } from '../captions/tables';
import { writeProject, type ProjectWrite } from '../writing/writeProject';

/** The projects with an asset that uses any of the media, trashed assets included. */
async function listMediaProjectIds(
  executor: Executor,
  mediaIds: string[],
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ projectId: assets.projectId })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(matchAnyId(versions.mediaId, mediaIds));
  return rows.map(row => row.projectId);
}

/** Stamps the assets that use the media, and the videos that have it as captions. */
export async function stampAssets(
  { tx, projectId, revision }: ProjectWrite,
  mediaIds: string[],
): Promise<void> {
  const videoVersions = alias(versions, 'video_versions');
  const captionedAssetIds = tx
    .select({ id: videoVersions.assetId })
    .from(versions)
    .innerJoin(captionLinks, eq(captionLinks.fileVersionId, versions.id))
    .innerJoin(videoVersions, eq(videoVersions.id, captionLinks.videoVersionId))
    .where(matchAnyId(versions.mediaId, mediaIds));
  const assetIds = tx
    .select({ id: versions.assetId })
    .from(versions)
    .where(matchAnyId(versions.mediaId, mediaIds))
    .unionAll(captionedAssetIds);
  await tx
    .update(assets)
    .set({ revision })
    .where(
      and(
        eq(assets.projectId, projectId),
        inArray(assets.id, assetIds),
        not(assets.deleted),
      ),
    );
}

/** Announces a change that was committed in one project on the media's copies in all others. */
export async function announceOnCopies(
  services: Services,
  mediaIds: string[],
  committed: { projectId: string; event: ProjectEvent },
): Promise<void> {
  for (const projectId of await listMediaProjectIds(services.db, mediaIds)) {
    if (projectId !== committed.projectId) {
      await writeProject(
        services,
        { projectId, event: committed.event },
        write => stampAssets(write, mediaIds),
      );
    }
  }
}

/** Runs `save`, and announces its change on every live asset that uses the media. */
export async function writeMedia(
  services: Services,
  { mediaId, event }: { mediaId: string; event: ProjectEvent },
  save: (write: ProjectWrite) => Promise<void>,
): Promise<void> {
  const [projectId] = await listMediaProjectIds(services.db, [mediaId]);
  if (projectId) {
    await writeProject(services, { projectId, event }, async write => {
      await save(write);
      await stampAssets(write, [mediaId]);
    });
    await announceOnCopies(services, [mediaId], { projectId, event });
  }
}

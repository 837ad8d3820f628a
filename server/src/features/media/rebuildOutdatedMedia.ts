import { and, desc, eq, isNull, not } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { PDF_MIME } from '../../../../domain/documentPages';
import { detectFfmpeg } from '../../media/ffmpeg';
import type { Services } from '../../platform/services';
import { assets, versions } from '../assets/tables';
import { projects } from '../projects/tables';
import { writeMedia } from './announceMedia';
import { matchLiveBuilds } from './buildRows';
import { rebuildMedia } from './builds';
import { media, mediaBuilds } from './tables';

const MAX_ACTIVE_BUILDS = 8;

/** Starts only a few rebuilds at a time, newest first, so that a library never shows as all processing. */
export async function rebuildOutdatedMedia(services: Services): Promise<void> {
  const { isInstalled: hasFfmpeg } = await detectFfmpeg();
  const { db } = services;
  const activeBuilds = await db
    .select({ id: media.id })
    .from(mediaBuilds)
    .innerJoin(media, eq(media.id, mediaBuilds.mediaId))
    .where(and(eq(media.processing, true), matchLiveBuilds()))
    .limit(MAX_ACTIVE_BUILDS);
  const rows = await db
    .select({ mediaId: media.id })
    .from(media)
    .innerJoin(versions, eq(versions.mediaId, media.id))
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(projects, eq(projects.id, assets.projectId))
    .where(
      and(
        eq(media.isOutdated, true),
        hasFfmpeg ? undefined : eq(media.mime, PDF_MIME),
        isNull(versions.deletedAt),
        not(assets.deleted),
        isNull(projects.deletedAt),
      ),
    )
    .orderBy(desc(media.createdAt))
    .limit(MAX_ACTIVE_BUILDS - activeBuilds.length);
  for (const mediaId of uniq(rows.map(row => row.mediaId))) {
    const event = 'upload.processed';
    await writeMedia(services, { mediaId, event }, async write => {
      await rebuildMedia(write, [mediaId]);
    });
  }
}

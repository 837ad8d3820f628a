import { and, eq, ne, not, notExists } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { z } from 'zod';
import { matchAnyId, type Executor } from '../../platform/database';
import { defineJob, enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { versions } from '../assets/tables';
import { writeMedia } from './announceMedia';
import { matchBuild, matchLiveBuilds } from './buildRows';
import { resumeBuilds } from './builds';
import { listChosenPosterKeys } from './chosenPoster';
import { listPreviewKeys } from './keys';
import { measurePreviews } from './measurePreviews';
import { publishFailure } from './publishMedia';
import { matchPendingStage } from './stageQueue';
import { SERVER_FAILURE } from './stages/runStage';
import { media, mediaBuilds, type BuildRef } from './tables';

const MIN_RETRY_DELAY_MS = 5 * 60_000;
const MAX_RETRY_DELAY_MS = 6 * 3_600_000;
const DELETION_BATCH_SIZE = 200;
const SECOND_DELETION_DELAY_MS = 5 * 60_000;

/** Resumes the builds whose jobs have used all their attempts. It never gives up, but backs off. */
export async function retryStalledBuilds(services: Services): Promise<void> {
  const { mediaId, generation, retryCount, startedAt } = mediaBuilds;
  const builds = await services.db
    .select({
      ...{ mediaId, generation, retryCount, startedAt },
      processing: media.processing,
    })
    .from(mediaBuilds)
    .innerJoin(media, eq(media.id, mediaId))
    .where(
      and(
        ne(mediaBuilds.state, 'ended'),
        matchLiveBuilds(),
        not(matchPendingStage()),
      ),
    );
  for (const build of builds) {
    const delayMs = Math.min(
      MAX_RETRY_DELAY_MS,
      MIN_RETRY_DELAY_MS * 2 ** build.retryCount,
    );
    if (services.clock.now().getTime() >= build.startedAt.getTime() + delayMs) {
      const event = 'upload.processed';
      await writeMedia(services, { ...build, event }, async ({ tx, now }) => {
        await resumeBuilds(tx, [build.mediaId]);
        await tx
          .update(mediaBuilds)
          .set({ retryCount: build.retryCount + 1, startedAt: now })
          .where(matchBuild(build));
      });
    } else if (build.processing) {
      // Its worker died during the last attempt.
      await publishFailure(services, build, SERVER_FAILURE);
    }
  }
}

/** `MEDIA_ID/file`, or `MEDIA_ID/directory/` for any key in that directory. */
function getTopLevelEntry(key: string): string {
  return /^[^/]+\/[^/]+\/?/.exec(key)?.[0] ?? key;
}

/**
 * Deletes all files of the media but its original and its current previews: the stream, the parts,
 * replaced previews, and whatever interrupted stages left.
 */
export async function cleanUpBuild(
  { db, storage }: Services,
  buildRef: BuildRef,
): Promise<void> {
  const { mediaId } = buildRef;
  // Listed first, so that it holds nothing of a build that starts after the check below.
  const storedKeys = await storage.listKeys(mediaId);
  await db
    .delete(mediaBuilds)
    .where(and(matchBuild(buildRef), eq(mediaBuilds.state, 'ended')));
  const laterBuild = db
    .select()
    .from(mediaBuilds)
    .where(eq(mediaBuilds.mediaId, mediaId));
  const [row] = await db
    .update(media)
    .set({ retiredKeys: [] })
    .where(and(eq(media.id, mediaId), notExists(laterBuild)))
    .returning();
  if (!row) {
    return;
  }
  const unusedEntries = difference(
    uniq(storedKeys.map(getTopLevelEntry)),
    [
      row.storageKey,
      ...(await listChosenPosterKeys(db, row)),
      ...listPreviewKeys(row.previews),
    ].map(getTopLevelEntry),
  );
  for (const entry of unusedEntries) {
    await (entry.endsWith('/')
      ? storage.deletePrefix(entry.slice(0, -1))
      : storage.deleteObject(entry));
  }
  await measurePreviews({ db, storage }, row);
}

export const deleteMediaFilesJob = defineJob({
  name: 'delete_media_files',
  pool: 'general',
  deletesFiles: true,
  payloadSchema: z.object({ mediaIds: z.array(z.guid()) }),
  run: (services, { mediaIds }) => deleteMediaFiles(services, mediaIds),
});

async function deleteMediaFiles(
  { storage }: Services,
  mediaIds: string[],
): Promise<void> {
  for (const mediaId of mediaIds) {
    await storage.deletePrefix(mediaId);
  }
}

/** Skips the media that an uncommitted copy has locked. Resolves to the deleted ids. */
async function deleteUnusedRows(tx: Executor): Promise<string[]> {
  const isUnused = notExists(
    tx.select().from(versions).where(eq(versions.mediaId, media.id)),
  );
  const lockedRows = await tx
    .select({ id: media.id })
    .from(media)
    .where(isUnused)
    .limit(DELETION_BATCH_SIZE)
    .for('update', { skipLocked: true });
  // Checked again, since a copy may have committed between that query's snapshot and its lock.
  const deletedRows = await tx
    .delete(media)
    .where(
      and(
        matchAnyId(
          media.id,
          lockedRows.map(({ id }) => id),
        ),
        isUnused,
      ),
    )
    .returning({ id: media.id });
  const mediaIds = deletedRows.map(({ id }) => id);
  if (mediaIds.length > 0) {
    // Covers a crash before the files are deleted, and whatever a running encode writes afterwards.
    await enqueueJob(
      tx,
      deleteMediaFilesJob,
      { mediaIds },
      { runAt: new Date(Date.now() + SECOND_DELETION_DELAY_MS) },
    );
  }
  return mediaIds;
}

/** Deletes the media that no version refers to. Rows go before files, so no copy can refer to deleted files. */
export async function deleteUnusedMedia(services: Services): Promise<void> {
  let mediaIds: string[];
  do {
    mediaIds = await services.db.transaction(deleteUnusedRows);
    await deleteMediaFiles(services, mediaIds);
  } while (mediaIds.length > 0);
}

export const deleteUnusedMediaJob = defineJob({
  name: 'delete_unused_media',
  pool: 'general',
  deletesFiles: true,
  schedule: '47 * * * *',
  payloadSchema: z.unknown(),
  run: deleteUnusedMedia,
});

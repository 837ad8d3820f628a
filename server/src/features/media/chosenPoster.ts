import { createHash } from 'node:crypto';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import type { Rendition, Thumbnail } from '../../../../domain/schemas/media';
import { extractChosenPoster } from '../../media/poster';
import type { Executor } from '../../platform/database';
import { enqueueJob, type JobSignature } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { versions } from '../assets/tables';
import { writeMedia } from './announceMedia';
import { getPreviewPrefix } from './keys';
import { enqueueCleanup } from './stageQueue';
import { runInStageContext } from './stages/stageContext';
import { storeThumbnails } from './stages/storeOutputs';
import { loadTimeline } from './stages/storeTimeline';
import { media, type MediaRow } from './tables';

const POSTER_LIMITS = { timeoutMs: 2 * 60_000, niceness: 0 };

export const REPLACE_POSTER_JOB: JobSignature<{ mediaId: string }> = {
  name: 'replace_poster',
  maxAttempts: 6,
  payloadSchema: z.object({ mediaId: idSchema }),
};

/** The largest encoded rendition. */
export function findPosterSource({
  previews,
}: MediaRow): Rendition | undefined {
  return previews.renditions.findLast(
    ({ label }) => label !== 'original' && label !== 'stream',
  );
}

/** Known before the files are stored, so that a cleanup can spare them. A rebuild changes it. */
function getPosterKeyToken(row: MediaRow, frame: number): string {
  const sourceHash = createHash('sha256')
    .update(findPosterSource(row)?.key ?? '')
    .digest('hex');
  return `frame${frame}-${sourceHash.slice(0, 10)}`;
}

/** Of the versions that use the media. `thumbnails` may still be those of an earlier choice. */
function listPosterChoices(
  executor: Executor,
  mediaId: string,
): Promise<{ frame: number; thumbnails: Thumbnail[] | null }[]> {
  const { posterFrame, thumbnails } = versions;
  return executor
    .selectDistinct({ frame: sql<number>`${posterFrame}`, thumbnails })
    .from(versions)
    .where(and(eq(versions.mediaId, mediaId), isNotNull(posterFrame)));
}

/** The keys of the chosen thumbnails, and the directories of those that a job is yet to make. */
export async function listChosenPosterKeys(
  executor: Executor,
  row: MediaRow,
): Promise<string[]> {
  const choices = await listPosterChoices(executor, row.id);
  return choices.flatMap(({ frame, thumbnails }) => [
    getPreviewPrefix(row.id, getPosterKeyToken(row, frame)),
    ...(thumbnails ?? []).map(({ key }) => key),
  ]);
}

/** Does nothing if no frame of the media has been chosen. */
export async function enqueuePosterJob(
  tx: Executor,
  mediaId: string,
): Promise<void> {
  if ((await listPosterChoices(tx, mediaId)).length > 0) {
    await enqueueJob(tx, REPLACE_POSTER_JOB, { mediaId });
  }
}

/** Makes the thumbnails of each chosen frame that has none from the media's current renditions. */
export async function replacePoster(
  services: Services,
  { mediaId }: { mediaId: string },
  { signal }: { signal: AbortSignal },
): Promise<void> {
  const { db, storage } = services;
  const [row] = await db.select().from(media).where(eq(media.id, mediaId));
  const rendition = row && findPosterSource(row);
  const timing = row?.previews.frameTiming;
  const timeline = timing && (await loadTimeline(storage, timing));
  if (!rendition || !timeline) {
    return;
  }
  const outdatedFrames = (await listPosterChoices(db, mediaId))
    .filter(
      ({ frame, thumbnails }) =>
        !thumbnails?.[0]?.key.includes(getPosterKeyToken(row, frame)),
    )
    .map(({ frame }) => frame);
  const { key: storageKey, sizeBytes } = rendition;
  const input = { ...row, storageKey, sizeBytes };
  for (const frame of uniq(outdatedFrames)) {
    const keyToken = getPosterKeyToken(row, frame);
    const thumbnails = await runInStageContext(
      { ...POSTER_LIMITS, services, signal, row: input },
      async context =>
        storeThumbnails(
          { ...context, keyToken },
          await extractChosenPoster(
            context,
            context.inputLocation,
            timeline,
            frame,
          ),
        ),
    );
    const event = 'upload.processed';
    await writeMedia(services, { mediaId, event }, async ({ tx }) => {
      await tx
        .update(versions)
        .set({ thumbnails })
        .where(
          and(eq(versions.mediaId, mediaId), eq(versions.posterFrame, frame)),
        );
      await enqueueCleanup(tx, { mediaId, generation: keyToken });
    });
  }
}

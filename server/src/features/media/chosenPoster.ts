import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import type { Rendition } from '../../../../domain/schemas/media';
import type { JobSignature } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { writeMedia } from './announceMedia';
import { getPosterKeyToken } from './keys';
import { derivePreviewColumns } from './publishMedia';
import { enqueueCleanup } from './stageQueue';
import { runInStageContext } from './stages/stageContext';
import { storeChosenPoster } from './stages/storeChosenPoster';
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

/** Makes the thumbnails from the media's `posterFrame`. */
export async function replacePoster(
  services: Services,
  { mediaId }: { mediaId: string },
  { signal }: { signal: AbortSignal },
): Promise<void> {
  const isMedia = eq(media.id, mediaId);
  const [row] = await services.db.select().from(media).where(isMedia);
  const rendition = row && findPosterSource(row);
  const timing = row?.previews.frameTiming;
  if (!rendition || !timing || row.posterFrame === null) {
    return;
  }
  const { posterFrame } = row;
  const { key: storageKey, sizeBytes } = rendition;
  const input = { ...row, storageKey, sizeBytes };
  const keyToken = getPosterKeyToken(posterFrame);
  const thumbnails = await runInStageContext(
    { ...POSTER_LIMITS, services, signal, row: input },
    context =>
      storeChosenPoster(
        { ...context, keyToken },
        context.inputLocation,
        timing,
      ),
  );
  const event = 'upload.processed';
  await writeMedia(services, { mediaId, event }, async ({ tx }) => {
    // Another frame may have been chosen meanwhile.
    const [current] = await tx
      .select()
      .from(media)
      .where(and(isMedia, eq(media.posterFrame, posterFrame)))
      .for('no key update');
    if (current && thumbnails) {
      const previews = { ...current.previews, thumbnails };
      await tx
        .update(media)
        .set({ previews, ...derivePreviewColumns(current, previews) })
        .where(isMedia);
    }
    await enqueueCleanup(tx, { mediaId, generation: keyToken });
  });
}

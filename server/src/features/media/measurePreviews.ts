import { and, eq, isNull, not } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { media, type MediaRow } from './tables';

const MAX_MEDIA_PER_RUN = 1000;

export async function measurePreviews(
  { db, storage }: Pick<Services, 'db' | 'storage'>,
  { id, sizeBytes }: Pick<MediaRow, 'id' | 'sizeBytes'>,
): Promise<void> {
  const storedBytes = await storage.measurePrefix(id);
  await db
    .update(media)
    .set({ previewBytes: Math.max(0, storedBytes - sizeBytes) })
    .where(eq(media.id, id));
}

/** Measures new media and that of earlier releases. `cleanUpBuild` measures again, without the working files. */
export const measurePreviewsJob = defineJob({
  name: 'measure_previews',
  pool: 'general',
  schedule: '* * * * *',
  payloadSchema: z.unknown(),
  run: async services => {
    const rows = await services.db
      .select({ id: media.id, sizeBytes: media.sizeBytes })
      .from(media)
      .where(and(isNull(media.previewBytes), not(media.processing)))
      .orderBy(media.createdAt)
      .limit(MAX_MEDIA_PER_RUN);
    for (const row of rows) {
      await measurePreviews(services, row);
    }
  },
});

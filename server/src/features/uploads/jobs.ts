import { and, eq, gte, lt, notExists } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { storeChecksumJob } from '../media/checksum';
import { discardUpload } from './discardUpload';
import { uploadChunks, uploads } from './tables';

const MAX_IDLE_MS = 7 * 24 * 3_600_000;

/** Deletes uploads that received nothing for MAX_IDLE_MS, with the bytes of the unfinished ones. */
export async function deleteIdleUploads(services: Services): Promise<void> {
  const { db, clock } = services;
  const cutoff = new Date(clock.now().getTime() - MAX_IDLE_MS);
  const recentChunks = db
    .select()
    .from(uploadChunks)
    .where(
      and(
        eq(uploadChunks.uploadId, uploads.id),
        gte(uploadChunks.receivedAt, cutoff),
      ),
    );
  const idleUploads = await db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(lt(uploads.createdAt, cutoff), notExists(recentChunks)));
  for (const { id } of idleUploads) {
    await discardUpload(services, id);
    await db.delete(uploads).where(eq(uploads.id, id));
  }
}

export const uploadJobs: JobDefinition[] = [
  storeChecksumJob,
  defineJob({
    name: 'delete_idle_uploads',
    pool: 'general',
    deletesFiles: true,
    schedule: '17 * * * *',
    payloadSchema: z.unknown(),
    run: deleteIdleUploads,
  }),
];

import { and, eq, ne } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { getMultipart } from './records';
import { uploads } from './tables';

/** Deletes the upload's bytes, unless it has become an asset. Idempotent. */
export async function discardUpload(
  { db, storage }: Services,
  uploadId: string,
): Promise<void> {
  const [upload] = await db
    .update(uploads)
    .set({ state: 'discarded' })
    .where(and(eq(uploads.id, uploadId), ne(uploads.state, 'done')))
    .returning();
  if (upload) {
    await storage.abortMultipart(getMultipart(upload));
    await storage.deletePrefix(upload.mediaId);
  }
}

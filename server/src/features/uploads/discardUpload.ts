import { and, eq, ne } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import type { Storage } from '../../platform/storage/storage';
import { getMultipart } from './records';
import { uploads, type UploadRow } from './tables';

export async function deleteUploadBytes(
  storage: Storage,
  upload: Pick<UploadRow, 'mediaId' | 'multipartId'>,
): Promise<void> {
  await storage.abortMultipart(getMultipart(upload));
  await storage.deletePrefix(upload.mediaId);
}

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
    await deleteUploadBytes(storage, upload);
  }
}

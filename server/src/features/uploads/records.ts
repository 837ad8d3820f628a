import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  isStorageFullError,
  type Multipart,
} from '../../platform/storage/storage';
import type { UserViewer } from '../access/viewer';
import { getOriginalKey } from '../media/keys';
import { uploadChunks, uploads, type UploadRow } from './tables';

export interface StoredChunk {
  chunkIndex: number;
  digest: string;
  partTag: string;
}

export function createUploadGoneError(): HttpError {
  return new HttpError(
    404,
    'upload_not_found',
    'This upload was cancelled or has expired. Retry to send it again.',
  );
}

export function translateStorageError(error: unknown): never {
  throw isStorageFullError(error)
    ? new HttpError(
        507,
        'storage_full',
        "The server's storage is full. Ask an admin to free some space.",
      )
    : error;
}

export function getMultipart(upload: UploadRow): Multipart {
  return {
    key: getOriginalKey(upload.mediaId),
    multipartId: upload.multipartId,
  };
}

export async function findOwnUpload(
  executor: Executor,
  viewer: UserViewer,
  uploadId: string,
): Promise<UploadRow | undefined> {
  const [upload] = await executor
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, uploadId), eq(uploads.userId, viewer.userId)));
  return upload;
}

/** Throws 404 for an upload that is missing, discarded or another user's. */
export async function getLiveUpload(
  executor: Executor,
  viewer: UserViewer,
  uploadId: string,
): Promise<UploadRow> {
  const upload = await findOwnUpload(executor, viewer, uploadId);
  if (!upload || upload.state === 'discarded') {
    throw createUploadGoneError();
  }
  return upload;
}

export async function listStoredChunks(
  executor: Executor,
  uploadId: string,
): Promise<StoredChunk[]> {
  const rows = await executor
    .select()
    .from(uploadChunks)
    .where(eq(uploadChunks.uploadId, uploadId))
    .orderBy(uploadChunks.chunkIndex);
  return rows.flatMap(({ chunkIndex, digest, partTag }) =>
    partTag === null ? [] : { chunkIndex, digest, partTag },
  );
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
    await storage.abortMultipart(getMultipart(upload));
    await storage.deletePrefix(upload.mediaId);
  }
}

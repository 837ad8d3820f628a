import { and, eq, type SQL } from 'drizzle-orm';
import type { UploadResult } from '../../../../domain/schemas/uploads';
import { getOnlyRow, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Multipart } from '../../platform/storage/storage';
import { isUserViewer, type Viewer } from '../access/viewer';
import { versions } from '../assets/tables';
import { getOriginalKey } from '../media/keys';
import { uploadChunks, uploads, type UploadRow } from './tables';

interface StoredChunk {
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

export function getMultipart(
  upload: Pick<UploadRow, 'mediaId' | 'multipartId'>,
): Multipart {
  return {
    key: getOriginalKey(upload.mediaId),
    multipartId: upload.multipartId,
  };
}

export function matchOwnUpload(
  viewer: Viewer,
  uploadId: string,
): SQL | undefined {
  if (!isUserViewer(viewer)) {
    return and(eq(uploads.id, uploadId), eq(uploads.visitId, viewer.visitId));
  }
  return and(
    eq(uploads.id, uploadId),
    eq(uploads.userId, viewer.userId),
    viewer.apiKey && eq(uploads.apiKeyId, viewer.apiKey.id),
  );
}

export async function findOwnUpload(
  executor: Executor,
  viewer: Viewer,
  uploadId: string,
): Promise<UploadRow | undefined> {
  const [upload] = await executor
    .select()
    .from(uploads)
    .where(matchOwnUpload(viewer, uploadId));
  return upload;
}

/** Throws 404 for an upload that is missing, discarded or another viewer's. */
export async function getLiveUpload(
  executor: Executor,
  viewer: Viewer,
  uploadId: string,
): Promise<UploadRow> {
  const upload = await findOwnUpload(executor, viewer, uploadId);
  if (!upload || upload.state === 'discarded') {
    throw createUploadGoneError();
  }
  return upload;
}

export async function getUploadResult(
  executor: Executor,
  assetId: string,
  mediaId: string,
): Promise<UploadResult> {
  const [version] = await executor
    .select({ id: versions.id })
    .from(versions)
    .where(and(eq(versions.assetId, assetId), eq(versions.mediaId, mediaId)));
  return { assetId, versionId: version?.id ?? null };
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

export async function lockUpload(
  tx: Executor,
  uploadId: string,
): Promise<UploadRow> {
  return getOnlyRow(
    await tx
      .select()
      .from(uploads)
      .where(eq(uploads.id, uploadId))
      .for('update'),
  );
}

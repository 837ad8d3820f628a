import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { GIGABYTE, MAX_ASSET_VERSIONS } from '../../../../domain/limits';
import { sanitizeUploadName } from '../../../../domain/names';
import type {
  CreateUploadRequest,
  UploadProgress,
} from '../../../../domain/schemas/uploads';
import type { Executor } from '../../platform/database';
import { assertCountLimit, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { versions } from '../assets/tables';
import { getOriginalKey } from '../media/keys';
import { assertCanUpload } from './destination';
import { discardUpload } from './discardUpload';
import {
  findOwnUpload,
  getLiveUpload,
  getUploadResult,
  listStoredChunks,
  matchOwnUpload,
} from './records';
import { uploads } from './tables';

function assertAcceptableSize(sizeBytes: number, maxFileGb: number): void {
  if (sizeBytes === 0) {
    throw new HttpError(400, 'empty_file', 'This file is empty.');
  }
  if (sizeBytes > maxFileGb * GIGABYTE) {
    throw new HttpError(
      413,
      'too_large',
      `A file can be up to ${maxFileGb} GB.`,
    );
  }
}

export async function assertVersionFits(
  executor: Executor,
  assetId: string,
): Promise<void> {
  const versionCount = await executor.$count(
    versions,
    and(eq(versions.assetId, assetId), isNull(versions.deletedAt)),
  );
  assertCountLimit(versionCount + 1, MAX_ASSET_VERSIONS, 'A file', 'versions');
}

/** Returns the upload's id. */
export async function createUpload(
  { db, storage, settings, clock }: Services,
  viewer: UserViewer,
  request: CreateUploadRequest,
): Promise<string> {
  await assertCanUpload(db, viewer, request);
  assertAcceptableSize(request.sizeBytes, settings.MAX_FILE_GB);
  if (request.assetId) {
    await assertVersionFits(db, request.assetId);
  }

  const [id, mediaId] = [randomUUID(), randomUUID()];
  const multipartId = await storage.beginMultipart(
    getOriginalKey(mediaId),
    request.sizeBytes,
  );
  await db.insert(uploads).values({
    ...request,
    id,
    mediaId,
    multipartId,
    name: sanitizeUploadName(request.name),
    userId: viewer.userId,
    apiKeyId: viewer.apiKey?.id,
    createdAt: clock.now(),
  });
  return id;
}

export async function getUploadProgress(
  { db }: Services,
  viewer: UserViewer,
  uploadId: string,
): Promise<UploadProgress> {
  const { id, state, assetId, mediaId } = await getLiveUpload(
    db,
    viewer,
    uploadId,
  );
  const chunks = await listStoredChunks(db, id);
  return {
    id,
    receivedChunks: chunks.map(chunk => chunk.chunkIndex),
    result:
      state === 'done' && assetId
        ? await getUploadResult(db, assetId, mediaId)
        : null,
  };
}

/** The update waits for a completion that holds the row's lock, so the reply's `result` is final. */
export async function setUploadPaused(
  services: Services,
  viewer: UserViewer,
  uploadId: string,
  paused: boolean,
): Promise<UploadProgress> {
  await services.db
    .update(uploads)
    .set({ paused })
    .where(matchOwnUpload(viewer, uploadId));
  return getUploadProgress(services, viewer, uploadId);
}

export async function cancelUpload(
  services: Services,
  viewer: UserViewer,
  uploadId: string,
): Promise<void> {
  if (await findOwnUpload(services.db, viewer, uploadId)) {
    await discardUpload(services, uploadId);
  }
}

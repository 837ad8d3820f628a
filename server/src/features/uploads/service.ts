import { and, eq, isNull } from 'drizzle-orm';
import { MAX_ASSET_VERSIONS } from '../../../../domain/limits';
import type {
  CreateUploadRequest,
  UploadProgress,
} from '../../../../domain/schemas/uploads';
import type { Executor } from '../../platform/database';
import { assertCountLimit } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { isUserViewer, type Viewer } from '../access/viewer';
import { versions } from '../assets/tables';
import { beginUpload } from './beginUpload';
import { assertCanUpload, getDestinationAsset } from './destination';
import { discardUpload } from './discardUpload';
import {
  findOwnUpload,
  getLiveUpload,
  getUploadResult,
  listStoredChunks,
  matchOwnUpload,
} from './records';
import { uploads } from './tables';
import { createVisitorUpload } from './visitorUploads';

export async function assertVersionFits(
  executor: Executor,
  assetId: string,
): Promise<void> {
  const { id } = await getDestinationAsset(executor, assetId);
  const versionCount = await executor.$count(
    versions,
    and(eq(versions.assetId, id), isNull(versions.deletedAt)),
  );
  assertCountLimit(versionCount + 1, MAX_ASSET_VERSIONS, 'A file', 'versions');
}

/** Returns the upload's id. */
export async function createUpload(
  services: Services,
  viewer: Viewer,
  request: CreateUploadRequest,
): Promise<string> {
  if (!isUserViewer(viewer)) {
    return createVisitorUpload(services, viewer, request);
  }
  const { db } = services;
  await assertCanUpload(db, viewer, request);
  if (request.assetId) {
    await assertVersionFits(db, request.assetId);
  }

  const upload = await beginUpload(services, request);
  await db
    .insert(uploads)
    .values({ ...upload, userId: viewer.userId, apiKeyId: viewer.apiKey?.id });
  return upload.id;
}

export async function getUploadProgress(
  { db }: Services,
  viewer: Viewer,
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
  viewer: Viewer,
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
  viewer: Viewer,
  uploadId: string,
): Promise<void> {
  if (await findOwnUpload(services.db, viewer, uploadId)) {
    await discardUpload(services, uploadId);
  }
}

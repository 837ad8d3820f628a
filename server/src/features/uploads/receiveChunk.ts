import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { countChunks, getChunkLength } from '../../../../domain/chunks';
import { createBusyError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  isStorageUnavailableError,
  MultipartNotFoundError,
} from '../../platform/storage/storage';
import { isUserViewer, type Viewer } from '../access/viewer';
import { assertProjectVisible } from './assertProjectVisible';
import { withChunkBuffer } from './chunkBuffers';
import { discardUpload } from './discardUpload';
import { createUploadGoneError, getLiveUpload, getMultipart } from './records';
import { uploadChunks, type UploadRow } from './tables';
import { requireUploadFolderId } from './visitorUploads';

/** Far longer than a write to storage takes, so an older claim's writer is stalled or dead. */
export const CLAIM_TIMEOUT_MS = 5 * 60_000;

function createInvalidChunkError(message: string): HttpError {
  return new HttpError(400, 'invalid_chunk', message);
}

function matchChunk(uploadId: string, chunkIndex: number): SQL | undefined {
  return and(
    eq(uploadChunks.uploadId, uploadId),
    eq(uploadChunks.chunkIndex, chunkIndex),
  );
}

/** Fills `bytes` from the request, so an interrupted chunk never reaches storage. Returns its digest. */
async function readChunk(
  request: IncomingMessage,
  bytes: Buffer,
): Promise<string> {
  const hash = createHash('sha256');
  let receivedBytes = 0;
  for await (const buffer of request.iterator({ destroyOnReturn: false })) {
    hash.update(buffer);
    buffer.copy(bytes, receivedBytes);
    receivedBytes += buffer.length;
    if (receivedBytes > bytes.length) {
      break;
    }
  }
  if (receivedBytes !== bytes.length) {
    throw createInvalidChunkError(
      `This chunk must have exactly ${bytes.length} bytes.`,
    );
  }
  return hash.digest('hex');
}

/**
 * Registers a writer of the chunk. It fails once the upload is not open, and while another request
 * writes different bytes. Concurrent writers therefore agree, and need no lock around storage.
 */
async function claimChunk(
  { db, clock }: Services,
  uploadId: string,
  chunkIndex: number,
  digest: string,
): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    insert into upload_chunks as chunk (upload_id, chunk_index, digest, writer_count, received_at)
    select id, ${chunkIndex}, ${digest}, 1, ${clock.now().toISOString()}
    from uploads where id = ${uploadId} and state = 'open' for share
    on conflict (upload_id, chunk_index) do update set
      digest = excluded.digest,
      part_tag = case when chunk.digest = excluded.digest then chunk.part_tag end,
      writer_count = chunk.writer_count + 1,
      received_at = excluded.received_at
    where chunk.digest = excluded.digest or chunk.writer_count = 0`);
  return rowCount === 1;
}

/** `partTag` is null after a failed write. */
async function releaseChunk(
  { db }: Services,
  uploadId: string,
  chunkIndex: number,
  partTag: string | null,
): Promise<void> {
  await db
    .update(uploadChunks)
    .set({
      partTag: partTag ?? undefined,
      writerCount: sql`${uploadChunks.writerCount} - 1`,
    })
    .where(matchChunk(uploadId, chunkIndex));
}

async function hasStalledWriter(
  { db, clock }: Services,
  uploadId: string,
  chunkIndex: number,
): Promise<boolean> {
  const cutoff = new Date(clock.now().getTime() - CLAIM_TIMEOUT_MS);
  const isStalled = and(
    matchChunk(uploadId, chunkIndex),
    gt(uploadChunks.writerCount, 0),
    lt(uploadChunks.receivedAt, cutoff),
  );
  return (await db.$count(uploadChunks, isStalled)) > 0;
}

export async function storeChunk(
  services: Services,
  viewer: Viewer,
  upload: UploadRow,
  {
    chunkIndex,
    bytes,
    digest,
  }: { chunkIndex: number; bytes: Buffer; digest: string },
): Promise<void> {
  const { db, storage } = services;
  const uploadId = upload.id;
  if (!(await claimChunk(services, uploadId, chunkIndex, digest))) {
    if ((await getLiveUpload(db, viewer, uploadId)).state !== 'open') {
      // A late repeat: the file is verified, and never changes again.
      return;
    }
    if (!(await hasStalledWriter(services, uploadId, chunkIndex))) {
      throw createBusyError();
    }
    // The stalled write could overwrite these bytes at any time, even after completion.
    await discardUpload(services, uploadId);
    throw createUploadGoneError();
  }

  let partTag: string;
  try {
    partTag = await storage.writePart(getMultipart(upload), chunkIndex, bytes);
  } catch (error) {
    // A write that timed out may still take effect, so it keeps its claim.
    if (!isStorageUnavailableError(error)) {
      await releaseChunk(services, uploadId, chunkIndex, null);
    }
    // Answers 404 if the write failed because the upload was cancelled meanwhile.
    const { state } = await getLiveUpload(db, viewer, uploadId);
    // Only a rejection keeps the caller from reusing `bytes`.
    const mayStillReadBytes =
      isStorageUnavailableError(error) &&
      !(error instanceof MultipartNotFoundError);
    if (state !== 'open' && !mayStillReadBytes) {
      return;
    }
    if (error instanceof MultipartNotFoundError) {
      await discardUpload(services, uploadId);
      throw createUploadGoneError();
    }
    throw error;
  }
  await releaseChunk(services, uploadId, chunkIndex, partTag);
}

export async function receiveChunk(
  services: Services,
  viewer: Viewer,
  { uploadId, chunkIndex }: { uploadId: string; chunkIndex: number },
  request: IncomingMessage,
): Promise<void> {
  const upload = await getLiveUpload(services.db, viewer, uploadId);
  if (isUserViewer(viewer)) {
    await assertProjectVisible(services.db, viewer, upload);
  } else {
    await requireUploadFolderId(services.db, viewer, services.clock.now());
  }
  const chunkCount = countChunks(upload.sizeBytes);
  if (chunkIndex >= chunkCount) {
    throw createInvalidChunkError(
      `This upload has chunks 0 to ${chunkCount - 1}.`,
    );
  }
  await withChunkBuffer(async buffer => {
    const bytes = buffer.subarray(
      0,
      getChunkLength(upload.sizeBytes, chunkIndex),
    );
    const digest = await readChunk(request, bytes);
    await storeChunk(services, viewer, upload, { chunkIndex, bytes, digest });
  });
}

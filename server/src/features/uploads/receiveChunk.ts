import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { sql } from 'drizzle-orm';
import { countChunks, getChunkLength } from '../../../../domain/chunks';
import { createBusyError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { withChunkBuffer } from './chunkBuffers';
import { getLiveUpload, getMultipart, translateStorageError } from './records';
import type { UploadRow } from './tables';

/** Far longer than a write to storage takes, so an older claim was left by a killed server. */
export const CLAIM_TIMEOUT_MS = 5 * 60_000;

function createInvalidChunkError(message: string): HttpError {
  return new HttpError(400, 'invalid_chunk', message);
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
 * Claims older than CLAIM_TIMEOUT_MS are dropped.
 */
async function claimChunk(
  { db, clock }: Services,
  uploadId: string,
  chunkIndex: number,
  digest: string,
): Promise<boolean> {
  const now = clock.now();
  const cutoff = new Date(now.getTime() - CLAIM_TIMEOUT_MS);
  const isExpired = sql`chunk.received_at < ${cutoff.toISOString()}`;
  const { rowCount } = await db.execute(sql`
    insert into upload_chunks as chunk (upload_id, chunk_index, digest, writer_count, received_at)
    select id, ${chunkIndex}, ${digest}, 1, ${now.toISOString()}
    from uploads where id = ${uploadId} and state = 'open' for share
    on conflict (upload_id, chunk_index) do update
    set digest = excluded.digest,
        part_tag = case when chunk.digest = excluded.digest then chunk.part_tag end,
        writer_count = case when ${isExpired} then 1 else chunk.writer_count + 1 end,
        received_at = excluded.received_at
    where chunk.digest = excluded.digest or chunk.writer_count = 0 or ${isExpired}`);
  return rowCount === 1;
}

/**
 * `partTag` is null after a failed write. A writer that outlived its claim may have overwritten
 * its successor's bytes, so it marks the chunk as missing.
 */
async function releaseChunk(
  { db }: Services,
  uploadId: string,
  chunkIndex: number,
  { digest, partTag }: { digest: string; partTag: string | null },
): Promise<void> {
  await db.execute(sql`
    update upload_chunks
    set part_tag = case when digest = ${digest} then coalesce(${partTag}, part_tag) end,
        writer_count = case when digest = ${digest} then greatest(writer_count - 1, 0) else writer_count end
    where upload_id = ${uploadId} and chunk_index = ${chunkIndex}`);
}

async function storeChunk(
  services: Services,
  viewer: UserViewer,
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
    if ((await getLiveUpload(db, viewer, uploadId)).state === 'open') {
      throw createBusyError();
    }
    // A late repeat: the file is verified, and never changes again.
    return;
  }

  let partTag: string | null = null;
  try {
    partTag = await storage.writePart(getMultipart(upload), chunkIndex, bytes);
  } catch (error) {
    // Answers 404 if the write failed because the upload was cancelled meanwhile.
    await getLiveUpload(db, viewer, uploadId);
    translateStorageError(error);
  } finally {
    await releaseChunk(services, uploadId, chunkIndex, { digest, partTag });
  }
}

export async function receiveChunk(
  services: Services,
  viewer: UserViewer,
  { uploadId, chunkIndex }: { uploadId: string; chunkIndex: number },
  request: IncomingMessage,
): Promise<void> {
  const upload = await getLiveUpload(services.db, viewer, uploadId);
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

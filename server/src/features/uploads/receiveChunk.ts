import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { and, eq, sql } from 'drizzle-orm';
import { countChunks, getChunkLength } from '../../../../domain/chunks';
import { createBusyError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { withChunkBuffer } from './chunkBuffers';
import { getLiveUpload, getMultipart, translateStorageError } from './records';
import { uploadChunks, type UploadRow } from './tables';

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
    on conflict (upload_id, chunk_index) do update
    set digest = excluded.digest,
        part_tag = case when chunk.digest = excluded.digest then chunk.part_tag end,
        writer_count = chunk.writer_count + 1,
        received_at = excluded.received_at
    where chunk.digest = excluded.digest or chunk.writer_count = 0`);
  return rowCount === 1;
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

  let partTag: string | undefined;
  try {
    partTag = await storage.writePart(getMultipart(upload), chunkIndex, bytes);
  } catch (error) {
    // Answers 404 if the write failed because the upload was cancelled meanwhile.
    await getLiveUpload(db, viewer, uploadId);
    translateStorageError(error);
  } finally {
    await db
      .update(uploadChunks)
      .set({ partTag, writerCount: sql`${uploadChunks.writerCount} - 1` })
      .where(
        and(
          eq(uploadChunks.uploadId, uploadId),
          eq(uploadChunks.chunkIndex, chunkIndex),
        ),
      );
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

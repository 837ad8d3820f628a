import { and, eq } from 'drizzle-orm';
import { countChunks } from '../../../../domain/chunks';
import type { Services } from '../../platform/services';
import { MultipartNotFoundError } from '../../platform/storage/storage';
import { combineChunkDigests } from '../media/checksum';
import { discardUpload } from './discardUpload';
import {
  createUploadGoneError,
  getMultipart,
  listStoredChunks,
  lockUpload,
} from './records';
import { uploads, type UploadRow } from './tables';

/** S3 can take minutes to join the parts of a large file. */
export const ASSEMBLY_TIMEOUT_MS = 15 * 60_000;

interface Assembly {
  partTags: string[];
  startedAt: Date;
  previousStartedAt: Date | null;
}

/** Closes the upload to further chunks if they match `checksum`. Otherwise resolves to null. */
function beginAssembly(
  { db, clock }: Services,
  uploadId: string,
  checksum: string,
): Promise<Assembly | null> {
  return db.transaction(async tx => {
    const upload = await lockUpload(tx, uploadId);
    const chunks = await listStoredChunks(tx, uploadId);
    if (
      upload.state === 'discarded' ||
      chunks.length !== countChunks(upload.sizeBytes) ||
      combineChunkDigests(chunks.map(chunk => chunk.digest)) !== checksum
    ) {
      return null;
    }
    const startedAt = clock.now();
    await tx
      .update(uploads)
      .set({
        state: upload.state === 'open' ? 'verified' : upload.state,
        assemblyStartedAt: startedAt,
      })
      .where(eq(uploads.id, uploadId));
    return {
      partTags: chunks.map(chunk => chunk.partTag),
      startedAt,
      previousStartedAt: upload.assemblyStartedAt,
    };
  });
}

/** Takes back an assembly that storage never began. Resolves to whether another may be running. */
async function revertAssembly(
  { db }: Services,
  uploadId: string,
  { startedAt, previousStartedAt }: Assembly,
): Promise<boolean> {
  const { rowCount } = await db
    .update(uploads)
    .set({ assemblyStartedAt: previousStartedAt })
    .where(
      and(eq(uploads.id, uploadId), eq(uploads.assemblyStartedAt, startedAt)),
    );
  const hasLaterAssembly = rowCount === 0;
  const hasRecentAssembly =
    previousStartedAt !== null &&
    startedAt.getTime() - previousStartedAt.getTime() < ASSEMBLY_TIMEOUT_MS;
  return hasLaterAssembly || hasRecentAssembly;
}

/** Resolves to whether storage now holds the whole file that `checksum` describes. */
export async function assembleOriginal(
  services: Services,
  upload: UploadRow,
  checksum: string,
): Promise<boolean> {
  const { storage } = services;
  const assembly = await beginAssembly(services, upload.id, checksum);
  if (!assembly) {
    return false;
  }
  const multipart = getMultipart(upload);
  try {
    await storage.finishMultipart(multipart, assembly.partTags);
  } catch (error) {
    if (error instanceof MultipartNotFoundError) {
      const mayBeAssembling = await revertAssembly(
        services,
        upload.id,
        assembly,
      );
      if (!mayBeAssembling) {
        // The store has aborted it, as a bucket's lifecycle rule does.
        await discardUpload(services, upload.id);
        throw createUploadGoneError();
      }
    }
    throw error;
  }
  return (await storage.findObjectSize(multipart.key)) === upload.sizeBytes;
}

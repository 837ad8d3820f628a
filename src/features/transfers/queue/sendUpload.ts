import { difference, range, sumBy } from 'es-toolkit';
import { countChunks, getChunkLength } from '../../../../domain/chunks';
import { emptySchema } from '../../../../domain/schemas/common';
import type { UploadResult } from '../../../../domain/schemas/uploads';
import { RequestError, toRequestError } from '../../../shared/api/requestError';
import type {
  LocalFile,
  LocalFileServices,
} from '../../../shared/device/files';
import { putFile } from '../../../shared/api/putFile';
import { completeUpload, createUpload, setUploadPaused } from '../api/uploads';
import { combineDigests, processChunk } from './fileDigests';
import { runWithRetries, type RetryContext } from './retryPolicy';
import { FILE_CORRUPTED_CODE, type Upload } from './upload';

export interface SendContext extends RetryContext {
  files: LocalFileServices;
  /** Awaited before the first chunk, so that a restart can resume. */
  onOpened(uploadId: string): Promise<void>;
  /** Awaited before the request that may create the asset. */
  onCompleting(): Promise<void>;
  /** `addedBytes` is what the network has carried since the previous call. */
  onProgress(bytesSent: number, addedBytes: number): void;
}

async function sendChunk(
  context: SendContext,
  chunk: LocalFile,
  path: string,
  confirmedBytes: number,
): Promise<void> {
  let previousBytes = 0;
  const onProgress = (chunkBytes: number): void => {
    context.onProgress(
      confirmedBytes + chunkBytes,
      Math.max(0, chunkBytes - previousBytes),
    );
    previousBytes = chunkBytes;
  };
  await runWithRetries(context, () =>
    putFile(context, chunk, path, emptySchema, {
      signal: context.signal,
      onProgress,
    }),
  );
  onProgress(chunk.sizeBytes);
}

async function finishUpload(
  context: SendContext,
  file: LocalFile,
  uploadId: string,
  receivedChunks: number[],
): Promise<UploadResult> {
  const { api, files, signal } = context;
  const digests: string[] = [];
  let confirmedBytes = sumBy(receivedChunks, index =>
    getChunkLength(file.sizeBytes, index),
  );
  context.onProgress(confirmedBytes, 0);

  for (const index of difference(
    range(countChunks(file.sizeBytes)),
    receivedChunks,
  )) {
    digests[index] = await processChunk(files, file, index, chunk =>
      sendChunk(
        context,
        chunk,
        `/uploads/${uploadId}/chunks/${index}`,
        confirmedBytes,
      ),
    );
    confirmedBytes += getChunkLength(file.sizeBytes, index);
  }
  // Digests are not stored: if the file changed between two runs, the checksum must disagree.
  for (const index of receivedChunks) {
    if (!signal.aborted) {
      digests[index] = await processChunk(files, file, index);
    }
  }

  const checksum = await combineDigests(files, digests);
  await context.onCompleting();
  const outcome = await runWithRetries(context, () =>
    completeUpload(api, uploadId, checksum),
  );
  if (outcome.state === 'failed') {
    throw new RequestError(null, FILE_CORRUPTED_CODE, outcome.error);
  }
  return outcome;
}

/**
 * Sends the chunks that the server lacks. An abort never interrupts
 * the requests that open and complete the upload, so the caller always learns their result.
 */
export async function sendUpload(
  context: SendContext,
  upload: Upload,
): Promise<UploadResult> {
  const { api } = context;
  const {
    file,
    folderId,
    assetId,
    captionedVersionId,
    uploadId: storedId,
  } = upload;
  if (storedId) {
    try {
      const { receivedChunks } = await runWithRetries(context, () =>
        setUploadPaused(api, storedId, false),
      );
      return await finishUpload(context, file, storedId, receivedChunks);
    } catch (error) {
      // Start afresh if the server has deleted the chunks, or they are those of another file.
      const { code } = toRequestError(error);
      const isOtherFile = upload.isFileReplaced && code === FILE_CORRUPTED_CODE;
      if (code !== 'upload_not_found' && !isOtherFile) {
        throw error;
      }
    }
  }
  const { name, sizeBytes } = file;
  const uploadId = await runWithRetries(context, () =>
    createUpload(api, {
      folderId,
      assetId,
      captionedVersionId,
      name,
      sizeBytes,
    }),
  );
  await context.onOpened(uploadId);
  return finishUpload(context, file, uploadId, []);
}

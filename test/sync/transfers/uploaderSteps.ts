import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';
import { CHUNK_BYTES } from '../../../domain/limits';
import { createStudio } from '../../support/studio';
import { hangUntilAborted } from '../support/memoryFiles';
import { isDone, startTransferDevice } from '../support/transferDevice';

export const SMALL_FILE = Buffer.from('Shot list');
export const THREE_CHUNKS = Buffer.concat([
  SMALL_FILE,
  randomBytes(2 * CHUNK_BYTES),
]);

export async function startUploader(server) {
  const studio = await createStudio(server);
  return {
    studio,
    app: await startTransferDevice(studio.member, studio.project),
  };
}

/** The server holds chunk 0, and chunk 1 hangs until `releaseChunk` or an abort. */
export async function startInterruptedUpload(server) {
  const { studio, app } = await startUploader(server);
  const releaseChunk = await new Promise<() => void>(resolveHeld => {
    app.files.interceptSend = request => {
      if (request.chunkIndex === 1) {
        app.files.interceptSend = null;
        return Promise.race([
          hangUntilAborted(request),
          new Promise<void>(release => resolveHeld(release)),
        ]);
      }
    };
    app.enqueueFiles([THREE_CHUNKS]);
  });
  return { studio, app, releaseChunk };
}

export async function expectIdenticalDownload({ studio, app }) {
  const { resultAssetId } = await app.waitForUpload(isDone);
  const link = await studio.admin.post(
    `/assets/${resultAssetId}/download-link`,
    {},
  );
  expect(THREE_CHUNKS.equals(await studio.admin.get(link.url))).toBe(true);
}

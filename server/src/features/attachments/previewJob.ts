import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import { runImageProcess } from '../../media/image/runImageProcess';
import { PreviewError } from '../../media/previewErrors';
import { defineJob } from '../../platform/jobs';
import type { Storage } from '../../platform/storage/storage';
import { getAttachmentPrefix, getAttachmentStorageKey } from './records';
import { attachments, type PreviewFiles } from './tables';

const RENDER_LIMITS = { timeoutMs: 2 * 60_000, niceness: 5 };

async function renderPreviews(
  storage: Storage,
  key: string,
  signal: AbortSignal,
): Promise<PreviewFiles> {
  const scratchDirectory = await mkdtemp(join(tmpdir(), 'circletake-stage-'));
  try {
    const inputPath = join(scratchDirectory, 'original');
    const original = await storage.readObject(getAttachmentStorageKey(key));
    await pipeline(original, createWriteStream(inputPath), { signal });
    const { thumbnails, screen } = await runImageProcess(
      { ...RENDER_LIMITS, scratchDirectory, signal },
      inputPath,
    );
    const files = {
      thumbnail: (thumbnails[0] ?? screen).fileName,
      screen: screen.fileName,
    };
    for (const fileName of Object.values(files)) {
      await storage.writeObject(
        getAttachmentStorageKey(key, fileName),
        createReadStream(join(scratchDirectory, fileName)),
      );
    }
    return files;
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true });
  }
}

/** Makes small, upright pictures of an image attachment, in formats that every device shows. */
export const previewAttachmentJob = defineJob({
  name: 'preview_attachment',
  pool: 'preview',
  maxAttempts: 3,
  payloadSchema: z.object({ key: idSchema }),
  run: async ({ db, storage, logger }, { key }, { isLastAttempt, signal }) => {
    const matchesKey = eq(attachments.key, key);
    const isPending = and(matchesKey, eq(attachments.processing, true));
    if ((await db.$count(attachments, isPending)) === 0) {
      return;
    }
    const previewFiles = await renderPreviews(storage, key, signal).catch(
      err => {
        if (!(err instanceof PreviewError) && !isLastAttempt) {
          throw err;
        }
        logger.warn({ err, key }, 'attachment has no preview');
        return null;
      },
    );
    const { rowCount } = await db
      .update(attachments)
      .set({ previewFiles, processing: false })
      .where(matchesKey);
    // The cleanup deleted the attachment while the job ran.
    if (rowCount === 0) {
      await storage.deletePrefix(getAttachmentPrefix(key));
    }
  },
});

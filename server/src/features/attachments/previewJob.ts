import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import { PreviewError } from '../../media/previewErrors';
import { defineJob } from '../../platform/jobs';
import type { Storage } from '../../platform/storage/storage';
import { getAttachmentPrefix, getAttachmentStorageKey } from './records';
import { renderStoredImage } from './renderStoredImage';
import { attachments, type PreviewFiles } from './tables';

function renderPreviews(
  storage: Storage,
  key: string,
  signal: AbortSignal,
): Promise<PreviewFiles> {
  return renderStoredImage(storage, {
    sourceKey: getAttachmentStorageKey(key),
    mapOutputKeys: ({ thumbnail, screen }) => ({
      [thumbnail]: getAttachmentStorageKey(key, thumbnail),
      [screen]: getAttachmentStorageKey(key, screen),
    }),
    signal,
  });
}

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

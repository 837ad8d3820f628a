import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import type { UploadedAttachment } from '../../../../domain/schemas/comments';
import {
  detectFileType,
  isRenderableImage,
  SIGNATURE_BYTES,
} from '../../media/fileType';
import { enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { comments } from '../comments/tables';
import { writeProject } from '../writing/writeProject';
import { previewAttachmentJob } from './previewJob';
import { getAttachmentStorageKey } from './records';
import { attachments } from './tables';

/** Records the size and type of a stored attachment, and queues the previews of an image. */
export async function inspectAttachment(
  { db, storage }: Services,
  key: string,
): Promise<UploadedAttachment> {
  const storageKey = getAttachmentStorageKey(key);
  const size = await storage.findObjectSize(storageKey);
  if (size === null) {
    throw new Error(`Object ${storageKey} is missing`);
  }
  const header = await storage.readObject(storageKey, {
    start: 0,
    end: Math.min(size, SIGNATURE_BYTES) - 1,
  });
  const { mime } = await detectFileType(await buffer(header));
  const isImage = isRenderableImage(mime);
  await db.transaction(async tx => {
    await tx
      .update(attachments)
      .set({ sizeBytes: size, mime, processing: isImage })
      .where(eq(attachments.key, key));
    if (isImage) {
      await enqueueJob(tx, previewAttachmentJob, { key });
    }
  });
  return { key, size, mime };
}

/** For a posted attachment whose format an earlier release did not know. */
export async function reinspectAttachment(
  services: Services,
  { key }: { key: string },
): Promise<void> {
  const [owner] = await services.db
    .select({ commentId: comments.id, projectId: comments.projectId })
    .from(attachments)
    .innerJoin(comments, eq(comments.id, attachments.commentId))
    .where(eq(attachments.key, key));
  if (!owner) {
    return;
  }
  const { mime } = await inspectAttachment(services, key);
  await writeProject(
    services,
    { projectId: owner.projectId, event: 'comment.updated' },
    async ({ tx, revision }) => {
      const isOwner = eq(comments.id, owner.commentId);
      const [comment] = await tx.select().from(comments).where(isOwner);
      const entries = comment?.attachments.map(entry =>
        entry.key === key ? { ...entry, mime } : entry,
      );
      await tx
        .update(comments)
        .set({ attachments: entries, revision })
        .where(isOwner);
    },
  );
}

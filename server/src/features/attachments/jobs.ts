import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { comments } from '../comments/tables';
import { reinspectAttachment } from './inspectAttachment';
import { previewAttachmentJob } from './previewJob';
import { getAttachmentPrefix } from './records';
import { attachments } from './tables';

// A device can go offline between an upload and its comment.
const MAX_UNCLAIMED_AGE_MS = 30 * 24 * 3_600_000;

/** Deletes the attachments of deleted comments and purged assets, and old unclaimed uploads. */
export async function deleteUnusedAttachments({
  db,
  storage,
  clock,
}: Services): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - MAX_UNCLAIMED_AGE_MS);
  const rows = await db
    .select({ key: attachments.key })
    .from(attachments)
    .leftJoin(comments, eq(comments.id, attachments.commentId))
    .where(
      or(
        sql`jsonb_array_length(${comments.attachments}) = 0`,
        isNull(attachments.assetId),
        and(isNull(attachments.commentId), lt(attachments.createdAt, cutoff)),
      ),
    );
  for (const { key } of rows) {
    await storage.deletePrefix(getAttachmentPrefix(key));
    await db.delete(attachments).where(eq(attachments.key, key));
  }
}

export const deleteUnusedAttachmentsJob = defineJob({
  name: 'delete_unused_attachments',
  pool: 'general',
  deletesFiles: true,
  schedule: '37 * * * *',
  payloadSchema: z.unknown(),
  run: deleteUnusedAttachments,
});

export const attachmentJobs: JobDefinition[] = [
  previewAttachmentJob,
  defineJob({
    name: 'reinspect_attachment',
    pool: 'general',
    payloadSchema: previewAttachmentJob.payloadSchema,
    run: reinspectAttachment,
  }),
  deleteUnusedAttachmentsJob,
];

import { and, eq, isNull } from 'drizzle-orm';
import type {
  Attachment,
  UploadedAttachment,
} from '../../../../domain/schemas/comments';
import { matchAnyId, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { attachments, type AttachmentRow } from './tables';

export function getAttachmentPrefix(key: string): string {
  return `attachments/${key}`;
}

export function getAttachmentStorageKey(
  key: string,
  fileName = 'original',
): string {
  return `${getAttachmentPrefix(key)}/${fileName}`;
}

/** Null while the upload is incomplete. */
export function toUploadedAttachment({
  key,
  sizeBytes,
  mime,
}: AttachmentRow): UploadedAttachment | null {
  return sizeBytes === null || mime === null
    ? null
    : { key, size: sizeBytes, mime };
}

/** Binds uploads to a comment. Throws unless each is complete, unclaimed and the author's own. */
export async function claimAttachments(
  tx: Executor,
  comment: { id: string; assetId: string; authorId: string },
  requested: Pick<Attachment, 'key' | 'name'>[],
): Promise<Attachment[]> {
  const rows = await tx
    .update(attachments)
    .set({ commentId: comment.id, assetId: comment.assetId })
    .where(
      and(
        matchAnyId(
          attachments.key,
          requested.map(({ key }) => key),
        ),
        eq(attachments.uploaderId, comment.authorId),
        isNull(attachments.commentId),
      ),
    )
    .returning();
  return requested.map(({ key, name }) => {
    const row = rows.find(candidate => candidate.key === key);
    const uploaded = row && toUploadedAttachment(row);
    if (!uploaded) {
      throw new HttpError(
        400,
        'attachment_missing',
        `"${name}" didn't upload. Attach it again.`,
      );
    }
    return { ...uploaded, name };
  });
}

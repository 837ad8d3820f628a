import { and, eq, not } from 'drizzle-orm';
import { shortenFileName } from '../../../../domain/fileNames';
import { getAttachmentPreviewKey } from '../../../../domain/mediaUrl';
import type {
  Attachment,
  AttachmentPreview,
} from '../../../../domain/schemas/comments';
import type { DownloadLink } from '../../../../domain/schemas/downloads';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type {
  SendObjectOptions,
  StoredFile,
} from '../../platform/storage/sendObject';
import { listProjectAccess } from '../access/projectAccess';
import { matchLiveVersionId, matchVisibleComments } from '../access/rowFilters';
import { buildMediaPath } from '../access/tokens';
import type { Viewer } from '../access/viewer';
import { comments } from '../comments/tables';
import {
  createDownloadToken,
  readDownloadToken,
} from '../downloads/downloadTokens';
import { getKeyMime } from '../media/keys';
import { getAttachmentStorageKey } from './records';
import { attachments, type AttachmentRow, type PreviewFiles } from './tables';

const TOKEN_PURPOSE = 'attachment';

/** An attachment is readable exactly while its comment is. */
async function getReadableAttachment(
  { db }: Services,
  viewer: Viewer,
  key: string,
): Promise<{ row: AttachmentRow; attachment: Attachment }> {
  const [found] = await db
    .select({
      row: attachments,
      commentId: comments.id,
      projectId: comments.projectId,
    })
    .from(attachments)
    .innerJoin(comments, eq(comments.id, attachments.commentId))
    .where(
      and(
        eq(attachments.key, key),
        not(comments.deleted),
        matchLiveVersionId(comments.versionId),
      ),
    );
  const [access] = found
    ? await listProjectAccess(db, [viewer], found.projectId)
    : [];
  if (!found || !access) {
    throw createNotFoundError('attachment');
  }
  const [comment] = await db
    .select({ attachments: comments.attachments })
    .from(comments)
    .where(and(eq(comments.id, found.commentId), matchVisibleComments(access)));
  const attachment = comment?.attachments.find(entry => entry.key === key);
  if (!attachment) {
    throw createNotFoundError('attachment');
  }
  return { row: found.row, attachment };
}

export async function createAttachmentLink(
  services: Services,
  viewer: Viewer,
  key: string,
): Promise<DownloadLink> {
  const { attachment } = await getReadableAttachment(services, viewer, key);
  return {
    url: `/attachment-files/${createDownloadToken(services, viewer, TOKEN_PURPOSE, key)}`,
    fileName: shortenFileName(attachment.name),
    sizeBytes: attachment.size,
    mime: attachment.mime,
  };
}

export async function getAttachmentPreview(
  services: Services,
  viewer: Viewer,
  key: string,
): Promise<AttachmentPreview> {
  const { row } = await getReadableAttachment(services, viewer, key);
  const buildUrl = (size: keyof PreviewFiles): string =>
    buildMediaPath(services, viewer, getAttachmentPreviewKey(key, size));
  return {
    processing: row.processing,
    urls: row.previewFiles && {
      thumbnail: buildUrl('thumbnail'),
      screen: buildUrl('screen'),
    },
  };
}

export async function resolvePreviewFile(
  services: Services,
  viewer: Viewer,
  key: string,
  size: keyof PreviewFiles,
): Promise<StoredFile> {
  const { row } = await getReadableAttachment(services, viewer, key);
  const fileName = row.previewFiles?.[size];
  if (!fileName) {
    throw createNotFoundError('attachment');
  }
  return {
    key: getAttachmentStorageKey(key, fileName),
    mime: getKeyMime(fileName),
  };
}

/** Checks the viewer's access again, so a link ends with it. */
export async function resolveFileToken(
  services: Services,
  token: string,
): Promise<SendObjectOptions> {
  const { viewer, subject: key } = await readDownloadToken(
    services,
    TOKEN_PURPOSE,
    token,
  );
  const { attachment } = await getReadableAttachment(services, viewer, key);
  return {
    key: getAttachmentStorageKey(key),
    mime: attachment.mime,
    fileName: shortenFileName(attachment.name),
    forceDownload: true,
  };
}

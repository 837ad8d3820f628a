import { and, eq, not } from 'drizzle-orm';
import type { Context } from 'hono';
import { shortenFileName } from '../../../../domain/fileNames';
import { getAttachmentPreviewKey } from '../../../../domain/mediaUrl';
import type {
  Attachment,
  AttachmentPreview,
} from '../../../../domain/schemas/comments';
import type { DownloadLink } from '../../../../domain/schemas/downloads';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import type { HttpEnvironment } from '../../platform/http/router';
import type { Services } from '../../platform/services';
import { sendObject, type StoredFile } from '../../platform/storage/sendObject';
import { abortOnAccessLoss } from '../access/abortOnAccessLoss';
import { getAuthorId, selectAuthor } from '../access/authors';
import { listProjectAccess } from '../access/projectAccess';
import { matchLiveVersionId, matchVisibleComments } from '../access/rowFilters';
import { buildMediaPath } from '../access/tokens';
import type { Viewer } from '../access/viewer';
import { canSeeCleanPictures } from '../access/watermark';
import { comments } from '../comments/tables';
import {
  createDownloadToken,
  readDownloadToken,
} from '../downloads/downloadTokens';
import { getKeyMime } from '../media/keys';
import type { FileRequest } from '../media/stream/onDemandFiles';
import { requestMarkedPreview } from '../media/watermark/requestMarkedFile';
import { getAttachmentStorageKey } from './records';
import { attachments, type AttachmentRow, type PreviewFiles } from './tables';

const TOKEN_PURPOSE = 'attachment';

/** An attachment is readable exactly while its comment is. */
async function getReadableAttachment(
  { db }: Services,
  viewer: Viewer,
  key: string,
): Promise<{
  row: AttachmentRow;
  attachment: Attachment;
  authorId: string | null;
}> {
  const [found] = await db
    .select({
      row: attachments,
      commentId: comments.id,
      projectId: comments.projectId,
      authorId: selectAuthor(comments).authorId,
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
  return { row: found.row, attachment, authorId: found.authorId };
}

/** Any file may hold a clean picture, so a watermarked share returns only a visitor's own. */
async function getDownloadableAttachment(
  services: Services,
  viewer: Viewer,
  key: string,
): Promise<Attachment> {
  const { attachment, authorId } = await getReadableAttachment(
    services,
    viewer,
    key,
  );
  if (!canSeeCleanPictures(viewer) && authorId !== getAuthorId(viewer)) {
    throw new HttpError(
      403,
      'forbidden',
      "Files can't be downloaded from a watermarked link.",
    );
  }
  return attachment;
}

export async function createAttachmentLink(
  services: Services,
  viewer: Viewer,
  key: string,
): Promise<DownloadLink> {
  const attachment = await getDownloadableAttachment(services, viewer, key);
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
  request: FileRequest,
  viewer: Viewer,
  key: string,
  size: keyof PreviewFiles,
): Promise<StoredFile | null> {
  const { row } = await getReadableAttachment(request.services, viewer, key);
  const fileName = row.previewFiles?.[size];
  if (!fileName) {
    throw createNotFoundError('attachment');
  }
  const storageKey = getAttachmentStorageKey(key, fileName);
  return canSeeCleanPictures(viewer)
    ? { key: storageKey, mime: getKeyMime(fileName) }
    : requestMarkedPreview(request, viewer, storageKey);
}

/** Checks the viewer's access again, so a link ends with it. */
export async function sendAttachment(
  context: Context<HttpEnvironment>,
  token: string,
): Promise<Response> {
  const { services } = context.var;
  const { viewer, subject: key } = await readDownloadToken(
    services,
    TOKEN_PURPOSE,
    token,
  );
  const attachment = await getDownloadableAttachment(services, viewer, key);
  abortOnAccessLoss(context, viewer, currentViewer =>
    getDownloadableAttachment(services, currentViewer, key),
  );
  return sendObject(context, {
    key: getAttachmentStorageKey(key),
    mime: attachment.mime,
    fileName: shortenFileName(attachment.name),
    forceDownload: true,
  });
}

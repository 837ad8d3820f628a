import { eq } from 'drizzle-orm';
import { getMimeType } from 'hono/utils/mime';
import type {
  Attachment,
  AttachmentPreview,
} from '../../../../domain/schemas/comments';
import type { DownloadLink } from '../../../../domain/schemas/downloads';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { SendObjectOptions } from '../../platform/storage/sendObject';
import type { Viewer } from '../access/viewer';
import { findReadableComment } from '../comments/readComments';
import {
  createDownloadToken,
  readDownloadToken,
} from '../downloads/downloadTokens';
import { getAttachmentStorageKey, ORIGINAL_FILE_NAME } from './records';
import { attachments, type AttachmentRow } from './tables';

const TOKEN_PURPOSE = 'attachment';
const PREVIEW_CACHE_SECONDS = 3600;

/** An attachment is readable exactly while its comment is. */
async function getReadableAttachment(
  services: Services,
  viewer: Viewer,
  key: string,
): Promise<{ row: AttachmentRow; attachment: Attachment }> {
  const [row] = await services.db
    .select()
    .from(attachments)
    .where(eq(attachments.key, key));
  const comment = row?.commentId
    ? await findReadableComment(services, viewer, row.commentId)
    : undefined;
  const attachment = comment?.attachments.find(entry => entry.key === key);
  if (!row || !attachment) {
    throw createNotFoundError('attachment');
  }
  return { row, attachment };
}

function createFileUrl(
  services: Services,
  viewer: Viewer,
  key: string,
  fileName: string,
): string {
  const subject = `${key}/${fileName}`;
  const token = createDownloadToken(services, viewer, TOKEN_PURPOSE, subject);
  return `/attachment-files/${token}`;
}

export async function createAttachmentLink(
  services: Services,
  viewer: Viewer,
  key: string,
): Promise<DownloadLink> {
  const { attachment } = await getReadableAttachment(services, viewer, key);
  return {
    url: createFileUrl(services, viewer, key, ORIGINAL_FILE_NAME),
    fileName: attachment.name,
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
  const { processing, previewFiles } = row;
  return {
    processing,
    urls: previewFiles && {
      thumbnail: createFileUrl(services, viewer, key, previewFiles.thumbnail),
      screen: createFileUrl(services, viewer, key, previewFiles.screen),
    },
  };
}

/** Checks the viewer's access again, so a link ends with it. */
export async function resolveFileToken(
  services: Services,
  token: string,
): Promise<SendObjectOptions> {
  const { viewer, subject } = await readDownloadToken(
    services,
    TOKEN_PURPOSE,
    token,
  );
  const [key = '', fileName = ''] = subject.split('/');
  const { attachment } = await getReadableAttachment(services, viewer, key);
  const storageKey = getAttachmentStorageKey(key, fileName);
  if (fileName === ORIGINAL_FILE_NAME) {
    const { mime, name } = attachment;
    return { key: storageKey, mime, fileName: name, forceDownload: true };
  }
  return {
    key: storageKey,
    mime: getMimeType(fileName) ?? attachment.mime,
    maxAgeSeconds: PREVIEW_CACHE_SECONDS,
  };
}

import { eq } from 'drizzle-orm';
import {
  buildMediaUrl,
  getAttachmentPreviewKey,
} from '../../../../domain/mediaUrl';
import type {
  Attachment,
  AttachmentPreview,
} from '../../../../domain/schemas/comments';
import type { DownloadLink } from '../../../../domain/schemas/downloads';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { SendObjectOptions } from '../../platform/storage/sendObject';
import { createMediaGrant } from '../access/tokens';
import { getCredential, type Viewer } from '../access/viewer';
import { findReadableComment } from '../comments/readComments';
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

export async function createAttachmentLink(
  services: Services,
  viewer: Viewer,
  key: string,
): Promise<DownloadLink> {
  const { attachment } = await getReadableAttachment(services, viewer, key);
  return {
    url: `/attachment-files/${createDownloadToken(services, viewer, TOKEN_PURPOSE, key)}`,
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
  const grant = createMediaGrant(services, getCredential(viewer));
  const buildUrl = (size: keyof PreviewFiles): string =>
    buildMediaUrl('', grant, getAttachmentPreviewKey(key, size));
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
): Promise<SendObjectOptions> {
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
    fileName: attachment.name,
    forceDownload: true,
  };
}

import {
  attachmentPreviewSchema,
  shareAudienceSchema,
  type AttachmentPreview,
  type ShareAudience,
} from '../../../../domain/schemas/comments';
import { createListSchema } from '../../../../domain/schemas/common';
import {
  downloadLinkSchema,
  type DownloadLink,
} from '../../../../domain/schemas/downloads';
import type { ApiClient } from '../../../shared/api/apiClient';

const shareAudienceListSchema = createListSchema(shareAudienceSchema);

export async function fetchShareAudiences(
  api: ApiClient,
  assetId: string,
): Promise<ShareAudience[]> {
  const path = `/assets/${assetId}/share-audiences`;
  return (await api.request('GET', path, shareAudienceListSchema)).items;
}

export function requestAttachmentLink(
  api: ApiClient,
  key: string,
): Promise<DownloadLink> {
  const path = `/attachments/${key}/download-link`;
  return api.request('POST', path, downloadLinkSchema);
}

export function fetchAttachmentPreview(
  api: ApiClient,
  key: string,
): Promise<AttachmentPreview> {
  const path = `/attachments/${key}/preview`;
  return api.request('GET', path, attachmentPreviewSchema);
}

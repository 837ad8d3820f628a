import {
  downloadLinkSchema,
  generatedFileLinkSchema,
  type DownloadLink,
  type GeneratedFileLink,
} from '../../../../domain/schemas/downloads';
import type { ApiClient } from '../../../shared/api/apiClient';

export function createDownloadLink(
  api: ApiClient,
  assetId: string,
  versionId: string | undefined,
): Promise<DownloadLink> {
  return api.request(
    'POST',
    `/assets/${assetId}/download-link`,
    downloadLinkSchema,
    { body: { versionId } },
  );
}

export function requestRecordLink(
  api: ApiClient,
  requestId: string,
): Promise<GeneratedFileLink> {
  return api.request(
    'POST',
    `/approval-requests/${requestId}/record-link`,
    generatedFileLinkSchema,
  );
}

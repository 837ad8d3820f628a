import {
  downloadLinkSchema,
  type DownloadLink,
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

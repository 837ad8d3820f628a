import type { EditTarget } from '../../../../domain/schemas/assets';
import {
  bulkResultSchema,
  emptySchema,
  type BulkResult,
} from '../../../../domain/schemas/common';
import type { ApiClient } from '../../../shared/api/apiClient';

export function requestPreviewRebuild(
  api: ApiClient,
  projectId: string,
  targets: EditTarget[],
): Promise<BulkResult> {
  return api.request(
    'POST',
    `/projects/${projectId}/preview-rebuilds`,
    bulkResultSchema,
    { body: { targets } },
  );
}

export async function chooseThumbnailFrame(
  api: ApiClient,
  { assetId, versionId }: EditTarget,
  frame: number,
): Promise<void> {
  await api.request('PUT', `/assets/${assetId}/thumbnail`, emptySchema, {
    body: { versionId, frame },
  });
}

import { emptySchema } from '../../../../domain/schemas/common';
import type { ApiClient } from '../../../shared/api/apiClient';

export async function addCaptionTrack(
  api: ApiClient,
  versionId: string,
  assetId: string,
): Promise<void> {
  await api.request(
    'POST',
    `/versions/${versionId}/caption-tracks`,
    emptySchema,
    { body: { assetId } },
  );
}

export async function setCaptionTrackShared(
  api: ApiClient,
  trackId: string,
  isShared: boolean,
): Promise<void> {
  await api.request('PATCH', `/caption-tracks/${trackId}`, emptySchema, {
    body: { isShared },
  });
}

export async function removeCaptionTrack(
  api: ApiClient,
  trackId: string,
): Promise<void> {
  await api.request('DELETE', `/caption-tracks/${trackId}`, emptySchema);
}

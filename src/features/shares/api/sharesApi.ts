import { createListSchema } from '../../../../domain/schemas/common';
import {
  receivedShareSchema,
  shareDetailsSchema,
  shareSchema,
  type CreateShareRequest,
  type ReceivedShare,
  type Share,
  type ShareDetails,
  type UpdateShareRequest,
} from '../../../../domain/schemas/shares';
import type { ApiClient } from '../../../shared/api/apiClient';

export async function fetchShares(api: ApiClient): Promise<Share[]> {
  return (await api.request('GET', '/shares', createListSchema(shareSchema)))
    .items;
}

export async function fetchReceivedShares(
  api: ApiClient,
): Promise<ReceivedShare[]> {
  const replySchema = createListSchema(receivedShareSchema);
  return (await api.request('GET', '/received-shares', replySchema)).items;
}

export function fetchShareDetails(
  api: ApiClient,
  shareId: string,
): Promise<ShareDetails> {
  return api.request(
    'GET',
    `/shares/${encodeURIComponent(shareId)}`,
    shareDetailsSchema,
  );
}

export function createShare(
  api: ApiClient,
  body: CreateShareRequest,
): Promise<Share> {
  return api.request('POST', '/shares', shareSchema, { body });
}

export function updateShare(
  api: ApiClient,
  shareId: string,
  body: UpdateShareRequest,
): Promise<Share> {
  return api.request('PATCH', `/shares/${shareId}`, shareSchema, { body });
}

export function revokeShare(api: ApiClient, shareId: string): Promise<Share> {
  return api.request('POST', `/shares/${shareId}/revoke`, shareSchema);
}

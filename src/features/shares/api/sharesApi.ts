import {
  createListSchema,
  createPageSchema,
  type Page,
} from '../../../../domain/schemas/common';
import {
  versionEngagementSchema,
  type VersionEngagement,
} from '../../../../domain/schemas/engagement';
import {
  receivedShareSchema,
  shareDetailsSchema,
  shareSchema,
  type CreateShareRequest,
  type ReceivedShare,
  type Share,
  type ShareDetails,
  type SharesQuery,
  type UpdateShareRequest,
} from '../../../../domain/schemas/shares';
import {
  offerResultSchema,
  versionOfferSchema,
  type OfferAnswer,
  type OfferResult,
  type VersionOffer,
} from '../../../../domain/schemas/versionOffers';
import type { ApiClient } from '../../../shared/api/apiClient';

const engagementListSchema = createListSchema(versionEngagementSchema);
const sentSharePageSchema = createPageSchema(shareSchema);
const receivedSharePageSchema = createPageSchema(receivedShareSchema);

export function fetchShares(
  api: ApiClient,
  params: SharesQuery,
): Promise<Page<Share>> {
  return api.request('GET', '/shares', sentSharePageSchema, { params });
}

export function fetchReceivedShares(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Page<ReceivedShare>> {
  return api.request('GET', '/received-shares', receivedSharePageSchema, {
    params: { cursor },
  });
}

export async function fetchEngagement(
  api: ApiClient,
  shareId: string,
  authorId: string | undefined,
): Promise<VersionEngagement[]> {
  const { items } = await api.request(
    'GET',
    `/shares/${shareId}/engagement`,
    engagementListSchema,
    { params: { authorId } },
  );
  return items;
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

export function fetchVersionOffer(api: ApiClient): Promise<VersionOffer> {
  return api.request('GET', '/version-offer', versionOfferSchema);
}

export function answerVersionOffer(
  api: ApiClient,
  body: OfferAnswer,
): Promise<OfferResult> {
  return api.request('POST', '/version-offer/answer', offerResultSchema, {
    body,
  });
}

import type { z } from 'zod';
import { createPageSchema } from '../../../../domain/schemas/common';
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

async function fetchAllPages<Item>(
  api: ApiClient,
  path: string,
  itemSchema: z.ZodType<Item>,
): Promise<Item[]> {
  const pageSchema = createPageSchema(itemSchema);
  let page = await api.request('GET', path, pageSchema);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await api.request(
      'GET',
      `${path}?cursor=${page.nextCursor}`,
      pageSchema,
    );
    items.push(...page.items);
  }
  return items;
}

export function fetchShares(api: ApiClient): Promise<Share[]> {
  return fetchAllPages(api, '/shares', shareSchema);
}

export function fetchReceivedShares(api: ApiClient): Promise<ReceivedShare[]> {
  return fetchAllPages(api, '/received-shares', receivedShareSchema);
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

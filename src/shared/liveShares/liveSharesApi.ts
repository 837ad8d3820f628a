import {
  liveShareSummarySchema,
  type LiveShareSummary,
} from '../../../domain/schemas/members';
import type { ApiClient } from '../api/apiClient';

/** A member, or the viewer in one workspace or in all. */
export type ShareCreator = { memberId: string } | { workspaceId?: string };

export function fetchLiveShareSummary(
  api: ApiClient,
  creator: ShareCreator,
): Promise<LiveShareSummary> {
  return 'memberId' in creator
    ? api.request(
        'GET',
        `/members/${creator.memberId}/live-shares`,
        liveShareSummarySchema,
      )
    : api.request('GET', '/me/live-shares', liveShareSummarySchema, {
        params: creator,
      });
}

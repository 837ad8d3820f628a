import {
  liveShareSummarySchema,
  type LiveShareSummary,
  type Member,
} from '../../../domain/schemas/members';
import type { ApiClient } from '../api/apiClient';

/** A member in one project or in all, or the viewer in one workspace or in all. */
export type ShareCreator =
  { memberId: string; projectId?: string } | { workspaceId?: string };

export function fetchLiveShareSummary(
  api: ApiClient,
  creator: ShareCreator,
): Promise<LiveShareSummary> {
  return 'memberId' in creator
    ? api.request(
        'GET',
        `/members/${creator.memberId}/live-shares`,
        liveShareSummarySchema,
        { params: { projectId: creator.projectId } },
      )
    : api.request('GET', '/me/live-shares', liveShareSummarySchema, {
        params: creator,
      });
}

/** Whether taking `member` off the project would leave shares of theirs live. Reviewers cannot share. */
export async function hasLiveShares(
  api: ApiClient,
  member: Member,
  projectId: string,
): Promise<boolean> {
  return (
    member.role !== 'reviewer' &&
    (await fetchLiveShareSummary(api, { memberId: member.id, projectId }))
      .count > 0
  );
}

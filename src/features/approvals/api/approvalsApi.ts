import { queryOptions } from '@tanstack/react-query';
import {
  approvalRequestSchema,
  candidateListSchema,
  waitingListSchema,
  type ApprovalRequest,
  type ApprovalUpdate,
  type CandidateList,
  type NewApproval,
} from '../../../../domain/schemas/approvals';
import type { ApiClient } from '../../../shared/api/apiClient';
import { cacheKeys } from '../../../shared/api/cacheKeys';

export type RequestAction = 'cancel' | 'remind' | 'ask-again';

export function fetchRequest(
  api: ApiClient,
  requestId: string,
): Promise<ApprovalRequest> {
  return api.request(
    'GET',
    `/approval-requests/${requestId}`,
    approvalRequestSchema,
  );
}

export function createRequest(
  api: ApiClient,
  body: NewApproval,
): Promise<ApprovalRequest> {
  return api.request('POST', '/approval-requests', approvalRequestSchema, {
    body,
  });
}

export function updateRequest(
  api: ApiClient,
  requestId: string,
  body: ApprovalUpdate,
): Promise<ApprovalRequest> {
  return api.request(
    'PATCH',
    `/approval-requests/${requestId}`,
    approvalRequestSchema,
    { body },
  );
}

/** `ask-again` resolves to the new request. */
export function runRequestAction(
  api: ApiClient,
  requestId: string,
  action: RequestAction,
): Promise<ApprovalRequest> {
  return api.request(
    'POST',
    `/approval-requests/${requestId}/${action}`,
    approvalRequestSchema,
  );
}

export function fetchCandidates(
  api: ApiClient,
  projectId: string,
): Promise<CandidateList> {
  const path = `/projects/${projectId}/approver-candidates`;
  return api.request('GET', path, candidateListSchema);
}

/** Its key is under the Inbox's, which keeps it live. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- React Query infers the data type of the key.
export const buildWaitingListQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: [...cacheKeys.inbox, 'waiting'],
    queryFn: () => api.request('GET', '/waiting-approvals', waitingListSchema),
  });

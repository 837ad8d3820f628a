import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ApprovalRequest,
  CandidateList,
} from '../../../../domain/schemas/approvals';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useLiveInvalidation } from '../../../sync/useLiveInvalidation';
import {
  buildWaitingListQuery,
  fetchCandidates,
  fetchRequest,
} from '../api/approvalsApi';

const REQUEST_KEY = [...cacheKeys.approvals, 'request'];
// Decisions, versions, deletions and edits of a request all announce `overview.changed`.
const REQUEST_EVENTS = ['overview.changed', 'ready'] as const;

export function useApprovalRequest(
  requestId: string | undefined,
): UseQueryResult<ApprovalRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  useLiveInvalidation(REQUEST_KEY, REQUEST_EVENTS);
  return useQuery({
    queryKey: [...REQUEST_KEY, requestId],
    queryFn: requestId ? () => fetchRequest(api, requestId) : skipToken,
    // The Waiting list holds a request of one file whole, so that one opens offline too.
    initialData: () => {
      const list = queryClient.getQueryData(
        buildWaitingListQuery(api).queryKey,
      );
      return (list ? [...list.forOthers, ...list.signedOff] : []).find(
        ({ id, versionCount }) => id === requestId && versionCount === 1,
      );
    },
  });
}

export function useCandidates(
  projectId: string,
): UseQueryResult<CandidateList> {
  const api = useApi();
  return useQuery({
    queryKey: [...cacheKeys.approvals, 'candidates', projectId],
    queryFn: () => fetchCandidates(api, projectId),
    // The form reads its defaults once, so it must not start from a stale reply.
    gcTime: 0,
  });
}

/** The function shows a request as the server returned it, and refetches the Waiting list. */
export function useStoreRequest(): (request: ApprovalRequest) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return request => {
    queryClient.setQueryData([...REQUEST_KEY, request.id], request);
    return queryClient.prefetchQuery(buildWaitingListQuery(api));
  };
}

import {
  queryOptions,
  useQueries,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Version } from '../../domain/schemas/assets';
import type {
  Comparison,
  ComparisonResult,
  UnavailableReason,
} from '../../domain/schemas/comparisons';
import { cacheKeys } from '../shared/api/cacheKeys';
import { toRequestError } from '../shared/api/requestError';
import { useApi } from '../shared/api/viewerContext';
import {
  describeVersionPair,
  loadComparison,
  type VersionPair,
} from './comparisons';
import { useSync } from './syncContext';

const POLL_INTERVAL_MS = 2000;
const RETRY_INTERVAL_MS = 10_000;
const RATE_LIMIT_STATUS = 429;

export type ComparisonStatus =
  | { state: 'pending'; result: null }
  | { state: 'ready'; result: ComparisonResult }
  | {
      state: 'unavailable';
      result: null;
      reason: UnavailableReason | 'offline';
    };

export const PENDING_STATUS: ComparisonStatus = {
  state: 'pending',
  result: null,
};

/** The pair of two versions in either order. Null if one is missing, or both are the same. */
export function createVersionPair(
  projectId: string,
  first: Version | undefined,
  second: Version | undefined,
): VersionPair | null {
  if (!first || !second || first.versionId === second.versionId) {
    return null;
  }
  return first.versionNumber < second.versionNumber
    ? describeVersionPair(projectId, first, second)
    : describeVersionPair(projectId, second, first);
}

function describeComparison(comparison: Comparison): ComparisonStatus {
  const { state, reason } = comparison;
  if (state === 'unavailable') {
    return { state, result: null, reason: reason ?? 'failed' };
  }
  return state === 'ready' ? { state, result: comparison } : PENDING_STATUS;
}

function describeFailure(error: unknown): ComparisonStatus {
  const { status, isUnreachable } = toRequestError(error);
  const reason = isUnreachable ? 'offline' : 'failed';
  return status === RATE_LIMIT_STATUS
    ? PENDING_STATUS
    : { state: 'unavailable', result: null, reason };
}

function getRefetchIntervalMs(
  status: ComparisonStatus | undefined,
): number | false {
  if (status?.state === 'unavailable') {
    return ['offline', 'failed'].includes(status.reason) && RETRY_INTERVAL_MS;
  }
  return status?.state === 'pending' && POLL_INTERVAL_MS;
}

function listStatuses(
  queries: UseQueryResult<ComparisonStatus>[],
): ComparisonStatus[] {
  return queries.map(({ data }) => data ?? PENDING_STATUS);
}

/** In the order of `pairs`. The list keeps its identity until a status changes. */
export function useVersionComparisons(
  pairs: VersionPair[],
): ComparisonStatus[] {
  const api = useApi();
  const { records } = useSync();
  return useQueries({
    queries: pairs.map(pair =>
      queryOptions({
        queryKey: [...cacheKeys.comparisons, pair],
        queryFn: () =>
          loadComparison({ api, records }, pair).then(
            describeComparison,
            describeFailure,
          ),
        staleTime: ({ state }) => (state.data?.result ? Infinity : 0),
        refetchInterval: ({ state }) => getRefetchIntervalMs(state.data),
      }),
    ),
    combine: listStatuses,
  });
}

/** Polls while the server is matching. A null `pair` stays pending, and requests nothing. */
export function useVersionComparison(
  pair: VersionPair | null,
): ComparisonStatus {
  const [status = PENDING_STATUS] = useVersionComparisons(pair ? [pair] : []);
  return status;
}

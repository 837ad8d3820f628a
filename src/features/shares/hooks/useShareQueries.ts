import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import {
  SHARE_STATES,
  type ReceivedShare,
  type Share,
  type ShareDetails,
} from '../../../../domain/schemas/shares';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useLiveInvalidation } from '../../../sync/useLiveInvalidation';
import {
  fetchReceivedShares,
  fetchShareDetails,
  fetchShares,
} from '../api/sharesApi';

const SENT_KEY = [...cacheKeys.shares, 'sent'];
const RECEIVED_KEY = [...cacheKeys.shares, 'received'];
const DETAILS_KEY = [...cacheKeys.shares, 'details'];

// Views, decisions and edits of a share all announce `overview.changed`.
const LIST_EVENTS = ['overview.changed'] as const;
// A deleted asset or version leaves its shares, and a restored one rejoins them.
const SENT_EVENTS = [
  ...LIST_EVENTS,
  'item.deleted',
  'item.restored',
  'version.deleted',
] as const;
const DETAILS_EVENTS = [
  ...SENT_EVENTS,
  'item.renamed',
  'version.created',
  'notification.created',
  'comment.created',
] as const;

function sortByState(shares: Share[]): Share[] {
  return sortBy(shares, [share => SHARE_STATES.indexOf(share.state)]);
}

export function useSentShares(): UseQueryResult<Share[]> {
  const api = useApi();
  useLiveInvalidation(SENT_KEY, SENT_EVENTS);
  return useQuery({
    queryKey: SENT_KEY,
    queryFn: () => fetchShares(api),
    select: sortByState,
  });
}

export function useReceivedShares(): UseQueryResult<ReceivedShare[]> {
  const api = useApi();
  useLiveInvalidation(RECEIVED_KEY, LIST_EVENTS);
  return useQuery({
    queryKey: RECEIVED_KEY,
    queryFn: () => fetchReceivedShares(api),
  });
}

export function useShareDetails(
  shareId: string | undefined,
): UseQueryResult<ShareDetails> {
  const api = useApi();
  useLiveInvalidation(DETAILS_KEY, DETAILS_EVENTS);
  return useQuery({
    queryKey: [...DETAILS_KEY, shareId],
    queryFn: shareId ? () => fetchShareDetails(api, shareId) : skipToken,
  });
}

export function useRefreshShares(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: cacheKeys.shares });
}

import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type { Page } from '../../../../domain/schemas/common';
import type {
  ReceivedShare,
  Share,
  ShareDetails,
  SharesQuery,
} from '../../../../domain/schemas/shares';
import type { VersionOffer } from '../../../../domain/schemas/versionOffers';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { flattenPages } from '../../../shared/api/flattenPages';
import { useApi } from '../../../shared/api/viewerContext';
import { useLiveInvalidation } from '../../../sync/useLiveInvalidation';
import {
  fetchReceivedShares,
  fetchShareDetails,
  fetchShares,
  fetchVersionOffer,
} from '../api/sharesApi';

const SENT_KEY = [...cacheKeys.shares, 'sent'];
const RECEIVED_KEY = [...cacheKeys.shares, 'received'];
const DETAILS_KEY = [...cacheKeys.shares, 'details'];
const OFFER_KEY = [...cacheKeys.shares, 'offer'];

// Views, decisions and edits of a share all announce `overview.changed`.
const LIST_EVENTS = ['overview.changed'] as const;
// Deleting or restoring an asset or version changes what its shares show.
const SENT_EVENTS = [
  ...LIST_EVENTS,
  'item.deleted',
  'item.restored',
  'version.deleted',
] as const;
const OFFER_EVENTS = [...SENT_EVENTS, 'ready'] as const;
const DETAILS_EVENTS = [
  ...SENT_EVENTS,
  'item.renamed',
  'version.created',
  'notification.created',
  'comment.created',
] as const;

const FIRST_SENT_PAGE: SharesQuery = { fromState: 'live', limit: 30 };

/** A share that expires between two requests is in both pages. */
function flattenSentPages(data: InfiniteData<Page<Share>>): Share[] {
  return uniqBy(flattenPages(data), share => share.id);
}

/** Live shares first. Refetches only while the screen is focused, and on each return to it. */
export function useSentShares(): UseInfiniteQueryResult<Share[]> {
  const api = useApi();
  useLiveInvalidation(SENT_KEY, SENT_EVENTS);
  return useInfiniteQuery({
    queryKey: SENT_KEY,
    queryFn: ({ pageParam }) => fetchShares(api, pageParam),
    initialPageParam: FIRST_SENT_PAGE,
    getNextPageParam: ({ items, nextCursor }) =>
      nextCursor
        ? {
            ...FIRST_SENT_PAGE,
            cursor: nextCursor,
            fromState: items.at(-1)?.state,
          }
        : null,
    select: flattenSentPages,
    enabled: useIsFocused(),
  });
}

export function useReceivedShares(): UseInfiniteQueryResult<ReceivedShare[]> {
  const api = useApi();
  useLiveInvalidation(RECEIVED_KEY, LIST_EVENTS);
  return useInfiniteQuery({
    queryKey: RECEIVED_KEY,
    queryFn: ({ pageParam }) => fetchReceivedShares(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<ReceivedShare>,
    enabled: useIsFocused(),
  });
}

export function useShareDetails(
  shareId: string | undefined,
  refetchInterval: number | false = false,
): UseQueryResult<ShareDetails> {
  const api = useApi();
  useLiveInvalidation(DETAILS_KEY, DETAILS_EVENTS);
  return useQuery({
    queryKey: [...DETAILS_KEY, shareId],
    queryFn: shareId ? () => fetchShareDetails(api, shareId) : skipToken,
    refetchInterval,
  });
}

export function useVersionOffer(): VersionOffer | undefined {
  const api = useApi();
  useLiveInvalidation(OFFER_KEY, OFFER_EVENTS);
  return useQuery({
    queryKey: OFFER_KEY,
    queryFn: () => fetchVersionOffer(api),
    staleTime: Infinity,
  }).data;
}

export function useRefreshShares(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: cacheKeys.shares });
}

import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type {
  SearchFilter,
  SearchResult,
} from '../../../../domain/schemas/search';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi, useIsOnline } from '../../../shared/api/viewerContext';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useEndReached } from '../../../shared/hooks/useEndReached';
import { useLiveInvalidation } from '../../../sync/useLiveInvalidation';
import { fetchSearchPage } from '../api/search';
import { searchCachedItems } from '../searchCachedItems';
import { useCacheSnapshot } from './useCacheSnapshot';

// Every upload, edit, move and deletion announces `overview.changed`.
const SEARCH_MESSAGE_TYPES = ['overview.changed', 'ready'] as const;
// Until then the previous results stay, so that the list does not flicker with each key.
const SLOW_REPLY_MS = 250;

interface Search {
  /** Undefined while there is no answer to show. */
  results: SearchResult[] | undefined;
  error: Error | null;
  isTruncated: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** Searches the server, or the cached records while offline. It does no work unless `isVisible`. */
export function useSearch(filter: SearchFilter, isVisible: boolean): Search {
  const api = useApi();
  const isOnline = useIsOnline();
  const cachedState = useCacheSnapshot(isVisible && !isOnline);
  useLiveInvalidation(cacheKeys.search, SEARCH_MESSAGE_TYPES);

  const {
    data,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isPlaceholderData,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [...cacheKeys.search, filter],
    queryFn: ({ pageParam, signal }) =>
      fetchSearchPage(api, { ...filter, offset: pageParam }, signal),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepPreviousData,
    enabled: isVisible && isOnline,
  });
  const loadMore = useEndReached(
    { hasNextPage: isOnline && hasNextPage, isFetching, error, fetchNextPage },
    hashKey([filter, isPlaceholderData, data?.pages.length]),
  );

  const isSlow = useDebouncedValue(isFetching, SLOW_REPLY_MS) && isFetching;
  const items = uniqBy(
    data?.pages.flatMap(page => page.items) ?? [],
    item => item.id,
  );
  // Another query's results, or a cached "No matches", would pass for the answer.
  const isMisleading = isSlow && (isPlaceholderData || items.length === 0);
  const fetchedResults = data && !isMisleading ? items : undefined;
  return {
    results: isOnline
      ? fetchedResults
      : cachedState && searchCachedItems(cachedState, filter),
    error: isOnline ? error : null,
    isTruncated:
      isOnline && !hasNextPage && (data?.pages[0]?.isTruncated ?? false),
    isLoadingMore: isOnline && (isFetchingNextPage || isSlow),
    loadMore,
    retry: () => refetch(),
  };
}

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import type {
  SearchFilter,
  SearchResult,
} from '../../../../domain/schemas/search';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi, useIsOnline } from '../../../shared/api/viewerContext';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { fetchSearchPage } from '../api/search';
import { searchCachedItems } from '../searchCachedItems';

export interface Search {
  /** Undefined until the first results arrive. */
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
  const sync = useSync();
  const isOnline = useIsOnline();
  const isEnabled = isVisible && isOnline;
  const cachedState = useSyncState(state =>
    isVisible && !isOnline ? state : null,
  );
  const projects = useSyncState(state => state.overview?.projects);

  const {
    data,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [...cacheKeys.search, filter],
    queryFn: ({ pageParam, signal }) =>
      fetchSearchPage(api, { ...filter, offset: pageParam }, signal),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });

  // Every upload, edit, move and deletion changes its project's `updatedAt`.
  useEffect(() => {
    if (isEnabled && projects) {
      refetch({ cancelRefetch: false });
    }
  }, [projects, isEnabled, refetch]);

  useEffect(() => {
    if (isVisible && !isOnline) {
      sync.loadCachedProjects();
    }
  }, [isVisible, isOnline, sync]);

  const fetchedResults =
    data &&
    uniqBy(
      data.pages.flatMap(page => page.items),
      item => item.id,
    );
  return {
    results: cachedState
      ? searchCachedItems(cachedState, filter)
      : fetchedResults,
    error: isOnline ? error : null,
    isTruncated:
      isOnline && !hasNextPage && (data?.pages[0]?.isTruncated ?? false),
    isLoadingMore: isFetchingNextPage,
    loadMore: () => {
      if (isOnline && hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
    retry: () => refetch(),
  };
}

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'error'
> & { fetchNextPage: () => unknown };

/**
 * Returns a list's `onEndReached`, which loads the next page. A list reports its end once, when a
 * refetch may be running or about to cancel the page's request. So the request stands until `endKey`
 * changes, which must identify the loaded pages.
 */
export function useEndReached(
  { hasNextPage, isFetching, error, fetchNextPage }: PagedQuery,
  endKey: string | number | undefined,
): () => void {
  const [reachedKey, setReachedKey] = useState<typeof endKey | null>(null);
  const canFetch = hasNextPage && !isFetching;
  const needsNextPage = reachedKey === endKey && canFetch && !error;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);
  return () => {
    setReachedKey(endKey);
    // After a failure, only reaching the end again retries.
    if (canFetch && error) {
      fetchNextPage();
    }
  };
}

import {
  QueryClient,
  QueryClientProvider,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useEndReached } from '../../../src/shared/hooks/useEndReached';

/** An endless list whose first page has loaded. Each page is its own number. */
async function renderPagedQuery() {
  const fetchPage = jest.fn(async ({ pageParam }) => pageParam);
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const { result } = renderHook(
    () => {
      const query = useInfiniteQuery({
        queryKey: ['pages'],
        queryFn: fetchPage,
        initialPageParam: 1,
        getNextPageParam: page => page + 1,
      });
      const pages = query.data?.pages;
      return { query, pages, reachEnd: useEndReached(query, pages?.length) };
    },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );
  await waitFor(() => expect(result.current.pages).toEqual([1]));
  return { result, fetchPage };
}

test('an end reached during a refetch loads the next page afterwards', async () => {
  const { result, fetchPage } = await renderPagedQuery();
  let finishRefetch;
  fetchPage.mockReturnValueOnce(
    new Promise(resolve => (finishRefetch = resolve)),
  );
  result.current.query.refetch();
  await waitFor(() => expect(result.current.query.isFetching).toBe(true));

  act(() => result.current.reachEnd());
  finishRefetch(1);

  await waitFor(() => expect(result.current.pages).toEqual([1, 2]));
});

test('reaching the end again retries a failed page', async () => {
  const { result, fetchPage } = await renderPagedQuery();
  fetchPage.mockRejectedValueOnce(new Error('Network error'));
  act(() => result.current.reachEnd());
  await waitFor(() => expect(result.current.query.error).not.toBeNull());

  act(() => result.current.reachEnd());

  await waitFor(() => expect(result.current.pages).toEqual([1, 2]));
});

import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndReached } from '../hooks/useEndReached';
import { Button } from './Button';
import { LoadFailure } from './LoadFailure';
import { Spinner } from './Skeleton';
import { VirtualList } from './VirtualList';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'numColumns'
  | 'contentContainerStyle'
  | 'refreshing'
  | 'onRefresh'
> {
  query: UseInfiniteQueryResult<Item[]>;
  keyExtractor: (item: Item) => string;
  loadingState: ReactNode;
  emptyState: ReactNode;
  /** Follows the last page. */
  footer?: ReactElement;
}

/** The four states of a list that the server sends in pages. */
export function PagedList<Item>({
  query,
  loadingState,
  emptyState,
  footer,
  ...listProps
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const {
    data,
    error,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = query;
  const handleEndReached = useEndReached(query, data?.length);

  if (!data) {
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      loadingState
    );
  }
  if (data.length === 0) {
    return emptyState;
  }

  const nextPageControl = isFetching ? (
    <Spinner />
  ) : (
    <Button
      variant="plain"
      label={t(isFetchNextPageError ? 'retry' : 'showOlder')}
      onPress={() => fetchNextPage()}
    />
  );
  return (
    <VirtualList
      {...listProps}
      data={data}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={handleEndReached}
      ListFooterComponent={hasNextPage ? nextPageControl : footer}
    />
  );
}

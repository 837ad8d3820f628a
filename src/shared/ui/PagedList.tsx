import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { LoadFailure } from './LoadFailure';
import { SkeletonList, Spinner } from './Skeleton';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'contentContainerStyle' | 'refreshing' | 'onRefresh'
> {
  query: UseInfiniteQueryResult<Item[]>;
  /** The size of a row's picture, for the skeleton. */
  thumbnailSize?: ComponentProps<typeof SkeletonList>['thumbnailSize'];
  emptyState: ReactNode;
  /** Follows the last page. */
  footer?: ReactElement;
}

/** The four states of a list that the server sends in pages, newest first. */
export function PagedList<Item extends { id: string }>({
  query,
  thumbnailSize,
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

  if (!data) {
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <SkeletonList thumbnailSize={thumbnailSize} />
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
    <FlashList
      {...listProps}
      data={data}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListFooterComponent={hasNextPage ? nextPageControl : footer}
    />
  );
}

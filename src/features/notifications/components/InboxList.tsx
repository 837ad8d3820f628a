import { FlashList } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { TABLET_MIN_WIDTH } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { SkeletonList, Spinner } from '../../../shared/ui/Skeleton';
import { useInboxPages } from '../hooks/useInboxPages';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { InboxRow } from './InboxRow';

export function InboxList(): ReactNode {
  const { t } = useTranslation('notifications');
  const queryClient = useQueryClient();
  const { width } = useWindowDimensions();
  const paddingHorizontal = useIsTablet() ? (width - TABLET_MIN_WIDTH) / 2 : 0;
  const { openNotification } = useOpenNotification();
  const {
    data,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  } = useInboxPages();
  const refresh = useMutation({
    mutationFn: () =>
      queryClient.invalidateQueries({ queryKey: cacheKeys.inbox }),
  });

  if (!data) {
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }
  if (data.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }

  const loadNextPage = (): void => {
    if (hasNextPage && !isFetchingNextPage) {
      fetchNextPage();
    }
  };
  // The button remains when an automatic load has failed.
  const footer = isFetchingNextPage ? (
    <Spinner />
  ) : (
    <Button variant="plain" label={t('loadOlder')} onPress={loadNextPage} />
  );
  return (
    <FlashList
      data={data}
      keyExtractor={notification => notification.id}
      renderItem={({ item }) => (
        <InboxRow notification={item} onOpen={openNotification} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal }}
      ListFooterComponent={hasNextPage ? footer : null}
      onEndReached={loadNextPage}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
    />
  );
}

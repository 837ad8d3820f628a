import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { LIST_WIDTH } from '../../../shared/theme/metrics';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { PagedList } from '../../../shared/ui/PagedList';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { useInboxPages } from '../hooks/useInboxPages';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { InboxRow } from './InboxRow';

export function InboxList(): ReactNode {
  const { t } = useTranslation('notifications');
  const queryClient = useQueryClient();
  const { width } = useWindowDimensions();
  const paddingHorizontal = useIsTablet() ? (width - LIST_WIDTH) / 2 : 0;
  const { openNotification } = useOpenNotification();
  const query = useInboxPages();
  const refresh = useMutation({
    mutationFn: () =>
      queryClient.invalidateQueries({ queryKey: cacheKeys.inbox }),
  });

  return (
    <PagedList
      query={query}
      keyExtractor={notification => notification.id}
      loadingState={<SkeletonList />}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
      renderItem={({ item }) => (
        <InboxRow notification={item} onOpen={openNotification} />
      )}
      contentContainerStyle={{ paddingHorizontal }}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
    />
  );
}

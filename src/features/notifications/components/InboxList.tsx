import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxFilter } from '../../../../domain/schemas/notifications';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useListPadding } from '../../../shared/hooks/useListPadding';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { PagedList } from '../../../shared/ui/PagedList';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { useInboxPages } from '../hooks/useInboxPages';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { isFilterSet } from '../inboxFilter';
import { InboxRow } from './InboxRow';

interface Props {
  filter: InboxFilter;
  onClearFilter: () => void;
}

export function InboxList({ filter, onClearFilter }: Props): ReactNode {
  const { t } = useTranslation('notifications');
  const queryClient = useQueryClient();
  const listPadding = useListPadding();
  const { openNotification } = useOpenNotification();
  const query = useInboxPages(filter);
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
        isFilterSet(filter) ? (
          <EmptyState
            icon="filter-list-off"
            title={t('filters.emptyTitle')}
            action={{ label: t('filters.clear'), onPress: onClearFilter }}
          />
        ) : (
          <EmptyState
            icon="notifications-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )
      }
      renderItem={({ item }) => (
        <InboxRow notification={item} onOpen={openNotification} />
      )}
      contentContainerStyle={listPadding}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
    />
  );
}

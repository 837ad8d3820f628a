import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InboxFilter } from '../../../../domain/schemas/notifications';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useListPadding } from '../../../shared/hooks/useListPadding';
import type { TabParams } from '../../../shared/navigation/routes';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { useShowToast } from '../../../shared/ui/Toast';
import { WaitingTab } from '../../approvals/components/waiting/WaitingTab';
import { useWaitingList } from '../../approvals/hooks/useWaitingList';
import { markAllRead } from '../api/notificationsApi';
import { InboxFilterBar } from '../components/InboxFilterBar';
import { InboxList } from '../components/InboxList';
import { useUnreadCount } from '../hooks/useUnreadCount';

export function InboxScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParams, 'Inbox'>): ReactNode {
  const { t } = useTranslation('notifications');
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const unreadCount = useUnreadCount();
  const waiting = useWaitingList();
  const listPadding = useListPadding();
  const [filter, setFilter] = useState<InboxFilter>({});
  const isWaitingTab = route.params?.tab === 'waiting';
  const markAll = useMutation({
    mutationFn: () => markAllRead(api, filter),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: cacheKeys.inbox }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });

  return (
    <Screen>
      <Header
        title={t('title')}
        trailing={
          <>
            {!isWaitingTab && (
              <IconButton
                icon="done-all"
                color="tint"
                label={t('markAllRead')}
                disabled={unreadCount === 0 || markAll.isPending}
                onPress={() => markAll.mutate()}
              />
            )}
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </>
        }
      />
      <View style={listPadding}>
        <TabStrip
          tabs={[
            {
              value: 'activity',
              label: t('tabs.activity'),
              count: unreadCount,
            },
            {
              value: 'waiting',
              label: t('tabs.waiting'),
              count: waiting.list?.forYou.length,
            },
          ]}
          value={isWaitingTab ? 'waiting' : 'activity'}
          onChange={tab =>
            tabNavigation.setParams({
              tab: tab === 'waiting' ? tab : undefined,
            })
          }
        />
        {!isWaitingTab && (
          <InboxFilterBar filter={filter} onChange={setFilter} />
        )}
      </View>
      {isWaitingTab ? (
        <WaitingTab {...waiting} />
      ) : (
        <InboxList filter={filter} onClearFilter={() => setFilter({})} />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { useShowToast } from '../../../shared/ui/Toast';
import { markAllRead } from '../api/notificationsApi';
import { InboxList } from '../components/InboxList';
import { useUnreadCount } from '../hooks/useUnreadCount';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const unreadCount = useUnreadCount();
  const markAll = useMutation({
    mutationFn: () => markAllRead(api),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: cacheKeys.inbox }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });

  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={
          unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined
        }
        trailing={
          <>
            <IconButton
              icon="done-all"
              color="tint"
              label={t('markAllRead')}
              disabled={unreadCount === 0 || markAll.isPending}
              onPress={() => markAll.mutate()}
            />
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </>
        }
      />
      <InboxList />
    </Screen>
  );
}

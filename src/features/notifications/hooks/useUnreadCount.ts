import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { fetchUnreadCount } from '../api/notificationsApi';

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...cacheKeys.inbox, 'unreadCount'],
    queryFn: () => fetchUnreadCount(api),
  });
  return data ?? 0;
}

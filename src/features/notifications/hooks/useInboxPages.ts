import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Notification } from '../../../../domain/schemas/notifications';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { flattenPages } from '../../../shared/api/flattenPages';
import { useApi } from '../../../shared/api/viewerContext';
import { fetchNotifications } from '../api/notificationsApi';

/** Refetches only while the Inbox is on screen, and on each return to it. */
export function useInboxPages(): UseInfiniteQueryResult<Notification[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...cacheKeys.inbox, 'pages'],
    queryFn: ({ pageParam }) =>
      fetchNotifications(api, { channel: 'inApp', cursor: pageParam }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Notification>,
    enabled: useIsFocused(),
  });
}

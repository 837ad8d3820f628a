import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { InboxFilter } from '../../../../domain/schemas/notifications';
import type { ApiClient } from '../../../shared/api/apiClient';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { fetchNotifications, fetchUnreadCount } from './notificationsApi';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- React Query infers the data type of each key. */

export const buildInboxPagesQuery = (
  api: ApiClient,
  filter: InboxFilter = {},
) =>
  infiniteQueryOptions({
    queryKey: [...cacheKeys.inbox, 'pages', filter],
    queryFn: ({ pageParam }) =>
      fetchNotifications(api, {
        ...filter,
        channel: 'inApp',
        cursor: pageParam,
      }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.nextCursor,
  });

export const buildUnreadCountQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: [...cacheKeys.inbox, 'unreadCount'],
    queryFn: () => fetchUnreadCount(api),
  });

import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {
  InboxFilter,
  Notification,
} from '../../../../domain/schemas/notifications';
import { flattenPages } from '../../../shared/api/flattenPages';
import { useApi, useIsOnline } from '../../../shared/api/viewerContext';
import { buildInboxPagesQuery } from '../api/inboxQueries';
import { isFilterSet, matchesFilter } from '../inboxFilter';

/** Refetches only while the Inbox is on screen, and on each return to it. */
export function useInboxPages(
  filter: InboxFilter,
): UseInfiniteQueryResult<Notification[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...buildInboxPagesQuery(api, filter),
    // A filter starts from the items that the device has, which is all there is offline.
    initialData: () => {
      const allPages = queryClient.getQueryData(
        buildInboxPagesQuery(api).queryKey,
      );
      const items =
        allPages &&
        flattenPages<Notification>(allPages).filter(item =>
          matchesFilter(item, filter),
        );
      return items && (items.length > 0 || !isOnline)
        ? { pages: [{ items, nextCursor: null }], pageParams: [undefined] }
        : undefined;
    },
    ...(isFilterSet(filter) && { gcTime: 0 }),
    select: flattenPages<Notification>,
    enabled: useIsFocused(),
  });
}

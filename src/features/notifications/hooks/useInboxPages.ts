import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Notification } from '../../../../domain/schemas/notifications';
import { flattenPages } from '../../../shared/api/flattenPages';
import { useApi } from '../../../shared/api/viewerContext';
import { buildInboxPagesQuery } from '../api/inboxQueries';

/** Refetches only while the Inbox is on screen, and on each return to it. */
export function useInboxPages(): UseInfiniteQueryResult<Notification[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...buildInboxPagesQuery(api),
    select: flattenPages<Notification>,
    enabled: useIsFocused(),
  });
}

import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import type { WaitingList } from '../../../../domain/schemas/approvals';
import type { NotificationPage } from '../../../../domain/schemas/notifications';
import type { ApiClient } from '../../../shared/api/apiClient';
import { useApi } from '../../../shared/api/viewerContext';
import { defineStoredFormat } from '../../../shared/device/storedFormat';
import { CACHE_PREFIX } from '../../../sync/dependencies';
import { useSync } from '../../../sync/syncContext';
import { useAccessLoss } from '../../../sync/useAccessLoss';
import { buildWaitingListQuery } from '../../approvals/api/approvalsApi';
import {
  buildInboxPagesQuery,
  buildUnreadCountQuery,
} from '../api/inboxQueries';

const INBOX_SCOPE = `${CACHE_PREFIX}inbox`;
const INBOX_FORMAT = defineStoredFormat<{
  firstPage: NotificationPage;
  unreadCount: number;
  waitingList?: WaitingList;
}>([]);

function prefetchInbox(api: ApiClient, queryClient: QueryClient): void {
  queryClient.prefetchInfiniteQuery(buildInboxPagesQuery(api));
  queryClient.prefetchQuery(buildWaitingListQuery(api));
}

/**
 * Keeps the Inbox's first page, unread count and Waiting list on the device, and restores them at
 * start. It ignores storage errors, since the server has the same data.
 */
export function useSavedInbox(): void {
  const api = useApi();
  const { records } = useSync();
  const queryClient = useQueryClient();
  const unreadCount = useQuery(buildUnreadCountQuery(api)).data;
  const firstPage = useInfiniteQuery({
    ...buildInboxPagesQuery(api),
    enabled: false,
  }).data?.pages[0];
  const waitingList = useQuery({
    ...buildWaitingListQuery(api),
    enabled: false,
  }).data;

  useEffect(() => {
    const restoreInbox = async (): Promise<void> => {
      const [record] = await records.readScope(INBOX_SCOPE);
      if (!record) {
        return;
      }
      const saved = INBOX_FORMAT.deserializeValue(record.value);
      queryClient.setQueryData(
        buildInboxPagesQuery(api).queryKey,
        fetched =>
          fetched ?? { pages: [saved.firstPage], pageParams: [undefined] },
      );
      queryClient.setQueryData(
        buildUnreadCountQuery(api).queryKey,
        fetched => fetched ?? saved.unreadCount,
      );
      queryClient.setQueryData(
        buildWaitingListQuery(api).queryKey,
        fetched => fetched ?? saved.waitingList,
      );
    };
    restoreInbox().catch(noop);
  }, [api, records, queryClient]);

  // The count is always live, so it tells when an Inbox that is not on screen has changed.
  useEffect(() => {
    if (unreadCount !== undefined) {
      prefetchInbox(api, queryClient);
    }
  }, [api, queryClient, unreadCount]);

  // Items that were read leave the Inbox without changing the count.
  useAccessLoss(() => prefetchInbox(api, queryClient));

  useEffect(() => {
    if (firstPage && unreadCount !== undefined) {
      const value = INBOX_FORMAT.serializeValue({
        firstPage,
        unreadCount,
        waitingList,
      });
      records
        .writeBatch(INBOX_SCOPE, { put: [{ key: 'inbox', value }] })
        .catch(noop);
    }
  }, [records, firstPage, unreadCount, waitingList]);
}

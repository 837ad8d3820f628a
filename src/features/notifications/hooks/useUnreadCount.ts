import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../shared/api/viewerContext';
import { buildUnreadCountQuery } from '../api/inboxQueries';

export function useUnreadCount(): number {
  return useQuery(buildUnreadCountQuery(useApi())).data ?? 0;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Webhook } from '../../../../domain/schemas/webhooks';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { fetchWebhooks } from '../api/webhooksApi';

export function useWebhooks(workspaceId: string): UseQueryResult<Webhook[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...cacheKeys.webhooks, workspaceId],
    queryFn: () => fetchWebhooks(api, workspaceId),
  });
}

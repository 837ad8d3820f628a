import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Deletion } from '../../../../domain/schemas/items';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useProjectLoad } from '../../../sync/recordHooks';
import { useServerMessages } from '../../../sync/syncContext';
import { fetchTrashPage } from '../api/itemApi';

/** The project's Trash, refreshed when anything is deleted, restored or purged. */
export function useTrash(
  projectId: string,
): UseInfiniteQueryResult<Deletion[]> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [...cacheKeys.trash, projectId],
    queryFn: ({ pageParam }) => fetchTrashPage(api, projectId, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
  // Only an open project gets socket messages.
  useProjectLoad(projectId);
  useServerMessages(message => {
    if (
      (message.type === 'item.deleted' ||
        message.type === 'item.restored' ||
        message.type === 'trash.purged') &&
      message.projectId === projectId
    ) {
      query.refetch();
    }
  });
  return query;
}

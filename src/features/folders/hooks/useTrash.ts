import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Deletion } from '../../../../domain/schemas/items';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { flattenPages } from '../../../shared/api/flattenPages';
import { useApi } from '../../../shared/api/viewerContext';
import { useProjectLoad } from '../../../sync/recordHooks';
import { selectProjectState } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { fetchTrashPage } from '../api/trashApi';

/** The project's Trash, refreshed whenever the project changes. */
export function useTrash(
  projectId: string,
): UseInfiniteQueryResult<Deletion[]> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [...cacheKeys.trash, projectId],
    queryFn: ({ pageParam }) => fetchTrashPage(api, projectId, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Deletion>,
  });

  // The revision follows every change; socket messages miss those that arrive by a pull.
  useProjectLoad(projectId);
  const revision = useSyncState(
    state => selectProjectState(state, projectId).revision,
  );
  const { refetch } = query;
  useEffect(() => {
    refetch();
  }, [refetch, revision]);
  return query;
}

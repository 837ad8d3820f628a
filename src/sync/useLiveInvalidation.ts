import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect } from 'react';
import { coalesceByKey } from '../../domain/coalesce';
import type { ServerMessage } from '../../domain/schemas/sync';
import { useSync } from './syncContext';

const MIN_INTERVAL_MS = 500;

/** Refetches the queries under `queryKey` after each of `messageTypes`. Both must be constants. */
export function useLiveInvalidation(
  queryKey: QueryKey,
  messageTypes: readonly ServerMessage['type'][],
): void {
  const sync = useSync();
  const queryClient = useQueryClient();
  useEffect(() => {
    const invalidateQueries = coalesceByKey<void>(async () => {
      // A request in flight may predate the change, and a first load is never restarted.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      await queryClient.invalidateQueries({ queryKey });
      await delay(MIN_INTERVAL_MS);
    });
    return sync.addMessageListener(({ type }) => {
      if (messageTypes.includes(type)) {
        invalidateQueries();
      }
    });
  }, [sync, queryClient, queryKey, messageTypes]);
}

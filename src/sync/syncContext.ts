import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { ServerMessage } from '../../domain/schemas/sync';
import { createRequiredContext } from '../shared/createRequiredContext';
import type { SyncState } from './state';
import type { Sync } from './sync';

export const [SyncContext, useSync] =
  createRequiredContext<Sync>('SyncContext');

/** `selector` must return a stable value; wrap it in `useShallow` if it builds an array or object. */
export function useSyncState<Value>(
  selector: (state: SyncState) => Value,
): Value {
  return useStore(useSync().store, selector);
}

/** Calls `listener` for each socket message. `ready` follows every reconnection. */
export function useServerMessages(
  listener: (message: ServerMessage) => void,
): void {
  const sync = useSync();
  const handleMessage = useEffectEvent(listener);
  useEffect(
    () => sync.addMessageListener(message => handleMessage(message)),
    [sync],
  );
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getSigningPeriodStartMs } from '../../domain/mediaUrl';
import type { ApiClient } from '../shared/api/apiClient';
import type { Sync } from './sync';

const CHECK_INTERVAL_MS = 60_000;

/** Follows the server's clock, but not while offline, when only the cached URLs can load. */
export function useSigningPeriodStartMs(sync: Sync, api: ApiClient): number {
  const [startMs, setStartMs] = useState(() =>
    getSigningPeriodStartMs(sync.getServerTimeMs()),
  );
  useEffect(() => {
    const updatePeriod = (): void => {
      if (api.connectivity.getState().isOnline) {
        setStartMs(getSigningPeriodStartMs(sync.getServerTimeMs()));
      }
    };
    const timer = setInterval(updatePeriod, CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener(
      'change',
      updatePeriod,
    );
    // Each overview brings a new offset from the server's clock.
    const unsubscribe = sync.store.subscribe((next, previous) => {
      if (next.overview !== previous.overview) {
        updatePeriod();
      }
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [sync, api]);
  return startMs;
}

import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PlaybackController } from '../engine/playbackController';

/** Mirrors a time of the controller to the UI thread, so that following it renders nothing. */
export function usePlaybackValue(
  { store }: PlaybackController,
  key: 'positionMs' | 'bufferedMs',
): SharedValue<number> {
  const value = useSharedValue(0);
  useLayoutEffect(() => {
    value.set(store.getState()[key]);
    return store.subscribe((state, previous) => {
      if (state[key] !== previous[key]) {
        value.set(state[key]);
      }
    });
  }, [store, key, value]);
  return value;
}

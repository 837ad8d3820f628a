import type { StoreApi } from 'zustand/vanilla';
import type { PlaybackState } from './playbackState';

export const PROBE_INTERVAL_MS = 30_000;

/**
 * Raises the store's `bitsPerSecond` to what `measure` finds: once, and then at intervals during
 * playback, but only while the player can spare the bandwidth. Returns the stop function.
 */
export function startBandwidthProbes(
  store: StoreApi<PlaybackState>,
  measure: (signal: AbortSignal) => Promise<number>,
): () => void {
  const subscription = new AbortController();
  let lastProbeAtMs: number | null = null;

  const probeIfDue = async ({
    isPlaying,
    hasSpareBandwidth,
  }: PlaybackState): Promise<void> => {
    const isDue =
      lastProbeAtMs === null ||
      (isPlaying && Date.now() - lastProbeAtMs >= PROBE_INTERVAL_MS);
    if (isDue && hasSpareBandwidth) {
      lastProbeAtMs = Date.now();
      const measured = await measure(subscription.signal);
      // A probe shares the connection with the player, so a low result is no reason to move down.
      store.setState(({ bitsPerSecond }) => ({
        bitsPerSecond: Math.max(bitsPerSecond, measured),
      }));
    }
  };

  probeIfDue(store.getState());
  const unsubscribe = store.subscribe(probeIfDue);
  return () => {
    unsubscribe();
    subscription.abort();
  };
}

import { useEffect } from 'react';
import { useApi, useMediaUrlResolver } from '../../../shared/api/viewerContext';
import { startBandwidthProbes } from '../engine/bandwidthProbes';
import { findBandwidthLimitedRendition } from '../renditionChoice';
import type { Playback } from './usePlayback';
import { useRendition } from './useRendition';

/** Measures the connection for as long as it keeps Auto from a sharper rendition. */
export function useBandwidthProbe(playback: Playback): void {
  const { bandwidth } = useApi();
  const { store } = playback.controller;
  const resolveMediaUrl = useMediaUrlResolver();
  const { conditions } = useRendition(playback);
  const target = findBandwidthLimitedRendition(
    playback.version?.renditions ?? [],
    conditions,
  );
  const url = target && resolveMediaUrl(target.key);
  const stallCount = conditions.stalledKeys.length;

  useEffect(() => {
    if (url) {
      return startBandwidthProbes(store, signal =>
        bandwidth.measureBitsPerSecond(url, signal),
      );
    }
  }, [store, bandwidth, url]);

  // The next clip must not start on the estimate that let this one stall.
  useEffect(() => {
    if (stallCount > 0) {
      bandwidth.clearEstimate();
    }
  }, [bandwidth, stallCount]);
}

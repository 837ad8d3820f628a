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
  // A watermarked video has no stored file, and a segment's time would include its encode.
  const probeKey = target?.isWatermarked
    ? playback.version?.scrubSheet?.key
    : target?.key;
  const url = probeKey && resolveMediaUrl(probeKey);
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

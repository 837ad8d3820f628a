import { useEffect, useState } from 'react';
import type { PlaybackController } from '../engine/playbackController';

export const SKIP_MS = 10_000;
const FEEDBACK_DURATION_MS = 1200;

export type SkipDirection = 1 | -1;

export interface SkipTotal {
  direction: SkipDirection;
  distanceMs: number;
}

/** Skips 10 s, and totals the skips that follow each other in one direction. */
export function useSkip(controller: PlaybackController): {
  skipTotal: SkipTotal | null;
  skip: (direction: SkipDirection) => void;
} {
  const [skipTotal, setSkipTotal] = useState<SkipTotal | null>(null);

  useEffect(() => {
    if (skipTotal) {
      const timer = setTimeout(() => setSkipTotal(null), FEEDBACK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [skipTotal]);

  const skip = (direction: SkipDirection): void => {
    const distanceMs = Math.abs(controller.skipTime(direction * SKIP_MS));
    setSkipTotal(previous => ({
      direction,
      distanceMs:
        previous?.direction === direction
          ? previous.distanceMs + distanceMs
          : distanceMs,
    }));
  };

  return { skipTotal, skip };
}

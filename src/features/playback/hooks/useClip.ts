import { useMemo } from 'react';
import { z } from 'zod';
import type { Media } from '../../../../domain/schemas/media';
import { useMediaJson } from '../../../shared/api/useMediaJson';
import type { Clip } from '../engine/clip';

const frameTimesSchema = z.array(z.number());

/** A variable-rate video is `pending` until its table of frame times has loaded. */
export type ClipStatus = 'pending' | 'error' | 'success';

export function useClip(media: Media | undefined): {
  clip: Clip;
  clipStatus: ClipStatus;
  reloadClip: () => void;
} {
  const timing = media?.frameTiming ?? null;
  const durationMs = media?.durationMs ?? 0;
  const soundStart = media?.soundStart;
  const frameTimesKey = timing?.frameTimesKey ?? null;
  const { data, status, refetch } = useMediaJson(
    frameTimesKey,
    frameTimesSchema,
  );
  const clip = useMemo(
    () => ({
      durationMs,
      soundStart,
      timeline: timing && { ...timing, frameTimesMs: data ?? null },
    }),
    [durationMs, soundStart, timing, data],
  );
  return {
    clip,
    clipStatus: frameTimesKey ? status : 'success',
    reloadClip: () => {
      if (status === 'error') {
        refetch();
      }
    },
  };
}

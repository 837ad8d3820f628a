import { z } from 'zod';

export const LOOP_PREFERENCE = {
  key: 'playback.loop',
  schema: z.boolean().catch(false),
};

export const MUTE_PREFERENCE = {
  key: 'playback.mute',
  schema: z.boolean().catch(false),
};

/** In percent. It is never 0: the slider's lowest position turns Mute on. */
export const VOLUME_PREFERENCE = {
  key: 'playback.volume',
  schema: z.int().min(1).max(100).catch(100),
};

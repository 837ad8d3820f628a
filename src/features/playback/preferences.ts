import { z } from 'zod';

export const LOOP_PREFERENCE = {
  key: 'playback.loop',
  schema: z.boolean().catch(false),
};

export const MUTE_PREFERENCE = {
  key: 'playback.mute',
  schema: z.boolean().catch(false),
};

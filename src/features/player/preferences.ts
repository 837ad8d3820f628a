import { z } from 'zod';

export const AUTO_ADVANCE_PREFERENCE = {
  key: 'player.autoAdvance',
  schema: z.boolean().catch(false),
};

export const AUTOPLAY_PREFERENCE = {
  key: 'player.autoplay',
  schema: z.boolean().catch(false),
};

import { z } from 'zod';

export const AUTO_ADVANCE_PREFERENCE = {
  key: 'player.autoAdvance',
  schema: z.boolean().catch(false),
};

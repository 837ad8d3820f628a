import { z } from 'zod';
import { THREAD_SORTS } from './session/threads';

export const THREAD_SORT_PREFERENCE = {
  key: 'commentSort',
  schema: z.enum(THREAD_SORTS).catch('timecode'),
};

/** Most recent first. */
export const RECENT_EMOJI_PREFERENCE = {
  key: 'recentEmoji',
  schema: z.array(z.object({ emoji: z.string(), name: z.string() })).catch([]),
};

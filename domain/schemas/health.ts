import { z } from 'zod';

export const healthSchema = z.object({
  service: z.literal('circletake'),
  /** A server of protocol 1 does not state it. */
  protocol: z.int().default(1),
});

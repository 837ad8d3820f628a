import { z } from 'zod';

export const healthSchema = z.object({ service: z.literal('circletake') });

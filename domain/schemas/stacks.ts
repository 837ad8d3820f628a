import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { MAX_STACKED_ASSETS } from '../limits';
import { idSchema } from './common';

export const TOO_MANY_STACKED_MESSAGE = `Stack up to ${MAX_STACKED_ASSETS} files at a time.`;

export const stackRequestSchema = z.object({
  /** Oldest first. The first asset receives the versions of the others. */
  assetIds: z
    .array(idSchema)
    .overwrite(uniq)
    .min(2, 'Choose at least two files.')
    .max(MAX_STACKED_ASSETS, TOO_MANY_STACKED_MESSAGE),
});

import { z } from 'zod';
import { watermarkIdentitySchema } from '../../../../domain/schemas/visits';

export const watermarkSchema = watermarkIdentitySchema.extend({
  /** In UTC. */
  date: z.iso.date(),
});
export type Watermark = z.infer<typeof watermarkSchema>;

/** Only a worker that marks something loads sharp and the fonts. */
export function importWatermarkRenderer(): Promise<
  typeof import('./renderWatermark')
> {
  return import('./renderWatermark');
}

import { z } from 'zod';
import { idSchema } from './common';

/** A PNG of `width` by `height` pixels, which has its own background. */
export const logoSchema = z.object({
  id: idSchema,
  width: z.int(),
  height: z.int(),
});
export type Logo = z.infer<typeof logoSchema>;

/** A workspace as people outside it know it. */
export const studioSchema = z.object({
  name: z.string(),
  logo: logoSchema.nullable(),
});
export type Studio = z.infer<typeof studioSchema>;

export function buildLogoPath({ id }: Logo): string {
  return `/logos/${id}/logo.png`;
}

export const GALLERY_LOGO_SIZE = 36;
const MAX_LOGO_ASPECT_RATIO = 4;

/** A logo is shown `size` high, or lower if it is very wide. */
export function fitLogo(
  { width, height }: Omit<Logo, 'id'>,
  size: number,
): Omit<Logo, 'id'> {
  const scale = size / Math.max(height, width / MAX_LOGO_ASPECT_RATIO);
  return {
    width: Math.ceil(width * scale),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A wide logo spells the studio's name, which then need not stand beside it. */
export function isWordmark(logo: Omit<Logo, 'id'> | null): boolean {
  return logo !== null && logo.width > 2 * logo.height;
}

import sharp from 'sharp';
import { createScene, drawLandscape, type Scene } from './landscape';

/** A landscape as JPEG bytes. The same arguments give the same picture. */
export function renderStill(
  seed: number,
  overrides: Partial<Scene> = {},
): Promise<Buffer> {
  return sharp(Buffer.from(drawLandscape(createScene(seed, overrides))))
    .jpeg({ quality: 90 })
    .toBuffer();
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { convertImage } from '../../../server/src/media/image/convertImage';
import type { Color } from './inspection';

export const GREEN: Color = [64, 192, 96];
export const LINEAR_GREEN = { B: 0.117, G: 0.5271, R: 0.0513 };

export async function convertBytes(bytes: Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'circletake-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'original');
  await writeFile(path, bytes);
  return (await convertImage(path, null)).input;
}

/** The top left pixel, in sRGB. */
export async function readPixel(bytes: Buffer) {
  const [red, green, blue, alpha] = await sharp(await convertBytes(bytes))
    .autoOrient()
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { color: [red, green, blue] as Color, alpha };
}

export function nameLayer(name: string, channels: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(channels).map(([key, value]) => [`${name}.${key}`, value]),
  );
}

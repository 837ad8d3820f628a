import { brotliCompressSync } from 'node:zlib';
import { ImageMagick, MagickFormat } from '@imagemagick/magick-wasm';
import type { Sharp } from 'sharp';
import { loadMagick } from '../../../server/src/media/image/decodeWithMagick';

/** A `quality` of 100 is lossless. */
export async function createJxl(source: Sharp, quality = 100) {
  const [png] = await Promise.all([source.png().toBuffer(), loadMagick()]);
  return ImageMagick.read(png, MagickFormat.Png, image => {
    image.quality = quality;
    return image.write(MagickFormat.Jxl, data => Buffer.from(data));
  });
}

function createBox(type: string, content: Buffer) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content]);
  box.writeUInt32BE(box.length);
  return box;
}

/** Wraps a bare codestream in a container, as `cjxl` does for a photo with metadata. */
export function addCompressedXmp(codestream: Buffer) {
  return Buffer.concat([
    createBox('JXL ', Buffer.from('0d0a870a', 'hex')),
    createBox('ftyp', Buffer.from('jxl \0\0\0\0jxl ')),
    createBox('brobxml ', brotliCompressSync(' '.repeat(20_000))),
    createBox('jxlc', codestream),
  ]);
}

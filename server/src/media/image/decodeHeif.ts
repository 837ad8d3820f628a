import { crc32, deflateSync } from 'node:zlib';
import decodeHeic from 'heic-decode';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { isHdr, parseColorBox, type ColorTags } from '../colorTags';
import type { Size } from '../sizes';
import { createToneMapper, decodeHdrSignal } from '../toneMapping';
import { GAMUTS } from './chromaticities';
import { convertLinearToSrgb } from './linearLight';

// The PNG signature and the IHDR chunk.
const PNG_HEADER_BYTES = 33;

interface RgbaPixels extends Size {
  data: Uint8Array;
}

/** Both decoders apply the container's rotation. sharp's build has no HEVC decoder. */
async function decodePixels(
  file: Buffer,
  metadata: Metadata,
): Promise<RgbaPixels> {
  if (metadata.compression === 'hevc') {
    const { width, height, data } = await decodeHeic({ buffer: file });
    return { width, height, data: new Uint8Array(data.buffer) };
  }
  const { data, info } = await sharp(file)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

function toneMapPixels({ data, ...size }: RgbaPixels, color: ColorTags): Sharp {
  const levels = Float32Array.from({ length: 256 }, (_value, code) =>
    decodeHdrSignal(code / 255, color),
  );
  const readLight = (offset: number): number => levels[data[offset] ?? 0] ?? 0;
  const mapTone = createToneMapper(color);
  const pixelCount = size.width * size.height;
  const red = new Float32Array(pixelCount);
  const green = new Float32Array(pixelCount);
  const blue = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index += 1) {
    [red[index], green[index], blue[index]] = mapTone([
      readLight(4 * index),
      readLight(4 * index + 1),
      readLight(4 * index + 2),
    ]);
  }
  return convertLinearToSrgb([red, green, blue], size, GAMUTS.rec709);
}

function encodePng({ width, height, data }: RgbaPixels): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** Inserts an iCCP chunk. sharp can convert pixels to a profile, but cannot assign one. */
function assignProfile(png: Buffer, profile: Buffer): Buffer {
  const content = Buffer.concat([
    Buffer.from('iCCPicc\0\0'),
    deflateSync(profile),
  ]);
  const chunk = Buffer.alloc(content.length + 8);
  chunk.writeUInt32BE(content.length - 4);
  content.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(content), content.length + 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    chunk,
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

async function loadDisplayP3Profile(): Promise<Buffer | undefined> {
  const sample = await sharp({
    create: { width: 1, height: 1, channels: 3, background: 'black' },
  })
    .withIccProfile('p3')
    .png()
    .toBuffer();
  return (await sharp(sample).metadata()).icc;
}

/** Converts a HEIC or AVIF file to an input that sharp shows in its true colours. */
export async function decodeHeif(
  file: Buffer,
  metadata: Metadata,
): Promise<{ input: Buffer; hdr: boolean }> {
  // With a profile, any colour box belongs to an auxiliary image such as a gain map.
  const color = metadata.icc ? {} : parseColorBox(file);
  const hdr = isHdr(color);
  if (hdr) {
    const image = toneMapPixels(await decodePixels(file, metadata), color);
    return { input: await image.png({ compressionLevel: 0 }).toBuffer(), hdr };
  }
  const isUnprofiledP3 = color.primaries === 'smpte432';
  if (metadata.compression !== 'hevc' && !isUnprofiledP3) {
    return { input: file, hdr };
  }
  const png = await encodePng(await decodePixels(file, metadata));
  const profile = isUnprofiledP3 ? await loadDisplayP3Profile() : metadata.icc;
  return { input: profile ? assignProfile(png, profile) : png, hdr };
}

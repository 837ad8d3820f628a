import { crc32, deflateSync } from 'node:zlib';
import { execa } from 'execa';
import decodeHeic from 'heic-decode';
import sharp, { type Metadata } from 'sharp';
import { detectFfmpeg, toArguments } from '../ffmpeg';
import { buildToneMapFilters } from '../plans/filters';
import type { Size } from '../sizes';
import type { ColorTags } from '../source';

// Code points of ITU-T H.273, under FFmpeg's names.
const HDR_TRANSFERS: Record<number, string> = {
  16: 'smpte2084',
  18: 'arib-std-b67',
};
const PRIMARIES: Record<number, string> = {
  1: 'bt709',
  9: 'bt2020',
  12: 'smpte432',
};

// The PNG signature and the IHDR chunk.
const PNG_HEADER_BYTES = 33;

interface RgbaPixels extends Size {
  data: Uint8Array;
}

/** Reads the `nclx` colour box, which sharp does not report. `transfer` is set only for HDR. */
function readColorTags(file: Buffer): ColorTags {
  const offset = file.indexOf('colrnclx');
  return offset === -1
    ? {}
    : {
        primaries: PRIMARIES[file.readUInt16BE(offset + 8)],
        transfer: HDR_TRANSFERS[file.readUInt16BE(offset + 10)],
      };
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

async function toneMapPixels(
  { width, height, data }: RgbaPixels,
  color: ColorTags,
): Promise<RgbaPixels> {
  const rawFormat = toArguments({ f: 'rawvideo', pix_fmt: 'rgba' });
  const filters = [
    'format=gbrp',
    ...buildToneMapFilters({ ...color, matrix: 'gbr' }),
    'zscale=t=iec61966-2-1',
    'format=gbrp',
  ];
  const { stdout } = await execa(
    'ffmpeg',
    [
      ...rawFormat,
      ...toArguments({
        v: 'error',
        s: `${width}x${height}`,
        i: 'pipe:0',
        vf: filters.join(','),
      }),
      ...rawFormat,
      'pipe:1',
    ],
    {
      input: data,
      encoding: 'buffer',
      maxBuffer: 2 * data.length,
      stripFinalNewline: false,
    },
  );
  return { width, height, data: stdout };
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
  const color = metadata.icc ? {} : readColorTags(file);
  const hdr = color.transfer !== undefined;
  if (hdr && (await detectFfmpeg()).hasZscale) {
    const pixels = await toneMapPixels(
      await decodePixels(file, metadata),
      color,
    );
    return { input: await encodePng(pixels), hdr };
  }
  const isUnprofiledP3 = color.primaries === 'smpte432';
  if (metadata.compression !== 'hevc' && !isUnprofiledP3) {
    return { input: file, hdr };
  }
  const png = await encodePng(await decodePixels(file, metadata));
  const profile = isUnprofiledP3 ? await loadDisplayP3Profile() : metadata.icc;
  return { input: profile ? assignProfile(png, profile) : png, hdr };
}

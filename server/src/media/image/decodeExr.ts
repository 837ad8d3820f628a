import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import { toArguments } from '../ffmpeg';
import { PreviewError } from '../previewErrors';
import type { Size } from '../sizes';
import {
  listChannels,
  readChromaticities,
  readDisplaySize,
  selectMainLayer,
  type ExrLayer,
} from './exrLayers';
import { extractExrPart, getAttribute, listExrParts } from './exrParts';
import { convertLinearToSrgb, type Planes } from './linearLight';
import { assertPixelLimit } from './pixelLimit';

// magick-wasm holds 8 bits a channel, which turns the shadows of linear light into a few bands.
// FFmpeg's decoder gives floats. Its conversions differ by version, so none of them is used.

const DWA_COMPRESSIONS = [8, 9];
const PIXEL_FORMAT_PATTERN = /^(gbra?p|gray|ya)f(16|32)le/;

function decodeHalfFloat(bits: number): number {
  const sign = bits < 0x8000 ? 1 : -1;
  const exponent = Math.floor(bits / 1024) % 32;
  const fraction = (bits % 1024) / 1024;
  return exponent === 0
    ? sign * fraction * 2 ** -14
    : sign * (1 + fraction) * 2 ** (exponent - 15);
}

function readSamples(bytes: Uint8Array, isHalfFloat: boolean): Float32Array {
  const { buffer, byteOffset, length } = bytes;
  if (!isHalfFloat) {
    return new Float32Array(buffer, byteOffset, length / 4);
  }
  const table = Float32Array.from({ length: 0x10000 }, (_value, bits) =>
    decodeHalfFloat(bits),
  );
  const halfFloats = new Uint16Array(buffer, byteOffset, length / 2);
  const samples = new Float32Array(halfFloats.length);
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = table[halfFloats[index] ?? 0] ?? 0;
  }
  return samples;
}

/** FFmpeg decodes any other DWA part to wrong pixels, without an error. */
function assertDecodable({ part, channels }: ExrLayer): void {
  const compression = getAttribute(part, 'compression').readUInt8();
  const isHalfFloatColor =
    channels.length === listChannels(part).length &&
    channels.every(({ isHalfFloat }) => isHalfFloat) &&
    /^A?BGR$/.test(channels.map(({ name }) => name).join(''));
  if (DWA_COMPRESSIONS.includes(compression) && !isHalfFloatColor) {
    throw new PreviewError(
      'unsupported',
      'DWA part is not half-float RGB or RGBA',
    );
  }
}

async function decodePlanes(
  file: Buffer,
  layerName: string,
  { width, height }: Size,
): Promise<Planes> {
  const inputArguments = toArguments({
    v: 'error',
    f: 'exr_pipe',
    frame_size: file.length,
    layer: layerName,
    i: 'pipe:0',
  });
  const [{ stdout: pixelFormat }, { stdout: bytes }] = await Promise.all([
    execa(
      'ffprobe',
      [
        ...inputArguments,
        ...toArguments({ show_entries: 'stream=pix_fmt', of: 'csv=p=0' }),
      ],
      { input: file },
    ),
    execa(
      'ffmpeg',
      [
        ...inputArguments,
        ...toArguments({ 'frames:v': 1, f: 'rawvideo' }),
        'pipe:1',
      ],
      {
        input: file,
        encoding: 'buffer',
        maxBuffer: Infinity,
        stripFinalNewline: false,
      },
    ),
  ]);
  const [, layout, bitDepth] = PIXEL_FORMAT_PATTERN.exec(pixelFormat) ?? [];
  if (!layout) {
    throw new PreviewError('unsupported', `pix_fmt is ${pixelFormat}`);
  }
  const samples = readSamples(bytes, bitDepth === '16');
  const pixelCount = width * height;
  if (samples.length < pixelCount) {
    throw new PreviewError('unreadable', `Decoded ${samples.length} samples`);
  }
  if (layout.startsWith('gbr')) {
    const getPlane = (index: number): Float32Array =>
      samples.subarray(index * pixelCount, (index + 1) * pixelCount);
    return [getPlane(2), getPlane(0), getPlane(1)];
  }
  const luminance =
    layout === 'ya'
      ? samples.filter((_sample, index) => index % 2 === 0)
      : samples;
  return [luminance, luminance, luminance];
}

/** Returns an sRGB TIFF. EXR colour is premultiplied, so dropping alpha composites it over black. */
export async function decodeExr(path: string): Promise<Buffer> {
  const file = await readFile(path);
  const parts = listExrParts(file);
  const layer = selectMainLayer(parts);
  const size = readDisplaySize(layer.part);
  assertPixelLimit(size);
  assertDecodable(layer);
  const partFile = extractExrPart(file, parts, layer.part);
  const planes = await decodePlanes(partFile, layer.name, size);
  const chromaticities = readChromaticities([layer.part, ...parts]);
  return convertLinearToSrgb(planes, size, chromaticities)
    .tiff({ compression: 'none' })
    .toBuffer();
}

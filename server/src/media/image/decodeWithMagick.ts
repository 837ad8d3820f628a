import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import {
  ColorSpace,
  CompressionMethod,
  ImageMagick,
  initializeImageMagick,
  MagickFormat,
  MagickImageInfo,
  MagickReadSettings,
  type IMagickImage,
} from '@imagemagick/magick-wasm';
import { listTopLevelBoxes, readFileRanges } from '../containers';
import { convertLabToSrgb } from './linearLight';
import { assertPixelLimit } from './pixelLimit';
import { readPsdComposite } from './psdComposite';

const JXL_IMAGE_BOX_TYPES = ['JXL ', 'ftyp', 'jxll', 'jxlc', 'jxlp'];

interface Format {
  name: MagickFormat;
  readInput(path: string): Promise<Buffer>;
  correctImage?(image: IMagickImage): void;
}

const FORMATS: Record<'psd' | 'tga' | 'jxl', Format> = {
  // The PSD decoder also reads PSB.
  psd: { name: MagickFormat.Psd, readInput: readPsdComposite },
  tga: {
    name: MagickFormat.Tga,
    readInput: readFile,
    correctImage: removeEmptyAlpha,
  },
  jxl: {
    name: MagickFormat.Jxl,
    readInput: readJxlWithoutMetadata,
    correctImage: removeStaleProfile,
  },
};

export async function loadMagick(): Promise<void> {
  const wasmPath = createRequire(import.meta.url).resolve(
    '@imagemagick/magick-wasm/magick.wasm',
  );
  await initializeImageMagick(await readFile(wasmPath));
}

function readChannels(image: IMagickImage, channels: 'RGB' | 'A'): Buffer {
  const { width, height } = image;
  return image.getPixels(pixels =>
    Buffer.from(pixels.toByteArray(0, 0, width, height, channels) ?? []),
  );
}

/** Many programs leave the fourth byte of an opaque TGA's pixels at 0. */
function removeEmptyAlpha(image: IMagickImage): void {
  if (image.hasAlpha && !readChannels(image, 'A').some(Boolean)) {
    image.hasAlpha = false;
  }
}

/** ImageMagick fails on compressed Exif and XMP boxes. */
async function readJxlWithoutMetadata(path: string): Promise<Buffer> {
  const file = await readFile(path);
  if (file.toString('latin1', 4, 8) !== 'JXL ') {
    return file;
  }
  const boxes = await readFileRanges(path, listTopLevelBoxes);
  return Buffer.concat(
    boxes
      .filter(({ type }) => JXL_IMAGE_BOX_TYPES.includes(type))
      .map(({ position, size }) =>
        file.subarray(position, position + (size || Infinity)),
      ),
  );
}

/**
 * libjxl decodes a lossy file with an embedded profile to linear sRGB, but ImageMagick still
 * attaches that profile. A profile that libjxl generated does describe the pixels.
 */
function removeStaleProfile(image: IMagickImage): void {
  const isLinear =
    image.colorSpace === ColorSpace.RGB ||
    image.colorSpace === ColorSpace.LinearGray;
  const profile = Buffer.from(image.getProfile('icc')?.data ?? []);
  if (isLinear && profile.toString('latin1', 4, 8) !== 'jxl ') {
    image.removeProfile('icc');
    image.colorSpace = ColorSpace.sRGB;
  }
}

function encodeLabAsSrgb(image: IMagickImage): Promise<Buffer> {
  const { width, height } = image;
  const srgbImage = convertLabToSrgb(readChannels(image, 'RGB'), image);
  if (image.hasAlpha) {
    srgbImage.joinChannel(readChannels(image, 'A'), {
      raw: { width, height, channels: 1 },
    });
  }
  return srgbImage.tiff({ compression: 'none' }).toBuffer();
}

function encodeTiff(image: IMagickImage): Buffer {
  // sharp would take a saved selection or a spot channel for transparency.
  image.metaChannelCount = 0;
  image.depth = 8;
  image.settings.compression = CompressionMethod.NoCompression;
  return image.write(MagickFormat.Tiff, data => Buffer.from(data));
}

/** Returns the first picture as a TIFF with the file's colour profile, which sharp then applies. */
export async function decodeWithMagick(
  path: string,
  codec: keyof typeof FORMATS,
): Promise<Buffer> {
  const format = FORMATS[codec];
  const [file] = await Promise.all([format.readInput(path), loadMagick()]);
  // With `format` set, the content cannot select another of ImageMagick's decoders.
  const settings = new MagickReadSettings({
    format: format.name,
    frameIndex: 0,
    frameCount: 1,
  });
  assertPixelLimit(MagickImageInfo.create(file, settings));
  return ImageMagick.read(file, settings, async image => {
    format.correctImage?.(image);
    return image.colorSpace === ColorSpace.Lab
      ? encodeLabAsSrgb(image)
      : encodeTiff(image);
  });
}

import { readFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { MAX_IMAGE_PIXELS } from '../../../../domain/limits';
import {
  fitLongSide,
  listThumbnailFiles,
  shrinkSize,
  type PictureFile,
  type Size,
} from '../sizes';
import { assertPixelLimit } from './pixelLimit';

const SCREEN_LONG_SIDE = 2048;
const ZOOM_LONG_SIDE = 8192;
// Android refuses to draw a bitmap of more than 100 MiB, at four bytes a pixel.
const MAX_ZOOM_PIXELS = 25_000_000;
const VECTOR_LONG_SIDE = 4096;
// Both black and white artwork stay visible on this grey.
const TRANSPARENCY_BACKGROUND = '#b8b8b8';

// Cameras and editors write files with harmless faults, which sharp refuses by default.
export const INPUT_OPTIONS = {
  failOn: 'truncated',
  limitInputPixels: false,
  autoOrient: true,
} as const;

/** `width` and `height` are those of the upright original. */
export interface RenderedImage extends Size {
  codec: string;
  hdr: boolean;
  thumbnails: PictureFile[];
  screen: PictureFile;
  /** Null when `screen` is the largest rendition. */
  zoom: PictureFile | null;
}

interface OpenedImage {
  /** A path or buffer that sharp shows in its true colours. */
  input: string | Buffer;
  metadata: Metadata;
  codec: string;
  hdr: boolean;
}

function getZoomSize({ format, autoOrient: size }: Metadata): Size {
  const longSide = Math.max(size.width, size.height);
  if (format === 'svg') {
    const scale = VECTOR_LONG_SIDE / longSide;
    return {
      width: Math.ceil(size.width * scale),
      height: Math.ceil(size.height * scale),
    };
  }
  const areaScale = Math.sqrt(MAX_ZOOM_PIXELS / (size.width * size.height));
  return shrinkSize(size, Math.min(ZOOM_LONG_SIDE / longSide, areaScale));
}

function resizeOpaque(image: Sharp, { width, height }: Size): Sharp {
  return image
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: TRANSPARENCY_BACKGROUND });
}

/** A longer animation is shown as its first frame. */
function isPlayableAnimation({
  format,
  pages = 1,
  width,
  height,
}: Metadata): boolean {
  return (
    (format === 'gif' || format === 'webp') &&
    pages > 1 &&
    pages * width * height <= 4 * MAX_IMAGE_PIXELS
  );
}

async function openNativeImage(
  path: string,
  metadata: Metadata,
): Promise<OpenedImage> {
  assertPixelLimit(metadata);
  const facts = { metadata, codec: metadata.compression ?? metadata.format };
  if (metadata.format === 'heif') {
    // Loading the HEVC decoder takes longer than rendering a typical JPEG.
    const { decodeHeif } = await import('./decodeHeif');
    return { ...facts, ...(await decodeHeif(await readFile(path), metadata)) };
  }
  // An SVG in a buffer has no base address, so librsvg loads none of the files that it names.
  return {
    ...facts,
    input: metadata.format === 'svg' ? await readFile(path) : path,
    hdr: false,
  };
}

async function openConvertedImage(
  path: string,
  sharpError: unknown,
): Promise<OpenedImage> {
  const { convertImage } = await import('./convertImage');
  const { input, codec } = await convertImage(path, sharpError);
  const metadata = await sharp(input, INPUT_OPTIONS).metadata();
  return { input, metadata, codec, hdr: false };
}

export function openImage(path: string): Promise<OpenedImage> {
  return sharp(path, INPUT_OPTIONS)
    .metadata()
    .then(
      metadata => openNativeImage(path, metadata),
      error => openConvertedImage(path, error),
    );
}

/** Writes upright sRGB previews, without metadata, to the working directory. */
export async function renderImage(path: string): Promise<RenderedImage> {
  const { input, metadata, codec, hdr } = await openImage(path);

  // The original is decoded once; every size is made from these pixels.
  const zoomSize = getZoomSize(metadata);
  const { data, info } = await resizeOpaque(
    sharp(input, INPUT_OPTIONS),
    zoomSize,
  )
    .raw()
    .toBuffer({ resolveWithObject: true });
  const writeJpeg = async (
    file: PictureFile,
    quality: number,
  ): Promise<PictureFile> => {
    await resizeOpaque(
      sharp(data, { raw: { ...zoomSize, channels: info.channels } }),
      file,
    )
      .jpeg({ quality, chromaSubsampling: quality >= 90 ? '4:4:4' : '4:2:0' })
      .toFile(file.fileName);
    return file;
  };

  const thumbnails = await Promise.all(
    listThumbnailFiles(zoomSize).map(file => writeJpeg(file, 80)),
  );
  const facts = { ...metadata.autoOrient, hdr, thumbnails, codec };
  const screenSize = fitLongSide(zoomSize, SCREEN_LONG_SIDE);
  if (isPlayableAnimation(metadata)) {
    const screen = { ...screenSize, fileName: `screen.${metadata.format}` };
    await resizeOpaque(
      sharp(path, { ...INPUT_OPTIONS, animated: true }),
      screen,
    )
      .toFormat(metadata.format, { effort: 1, quality: 90 })
      .toFile(screen.fileName);
    return { ...facts, screen, zoom: null };
  }
  const needsZoom =
    Math.max(zoomSize.width, zoomSize.height) > SCREEN_LONG_SIDE;
  const [screen, zoom] = await Promise.all([
    writeJpeg({ ...screenSize, fileName: 'screen.jpg' }, 90),
    needsZoom ? writeJpeg({ ...zoomSize, fileName: 'zoom.jpg' }, 90) : null,
  ]);
  return { ...facts, screen, zoom };
}

import { fileTypeFromBuffer } from 'file-type';
import { PDF_MIME } from '../../../domain/documentPages';
import type { MediaKind } from '../../../domain/schemas/media';

export const SIGNATURE_BYTES = 64 * 1024;
const SVG_MIME = 'image/svg+xml';

const UNKNOWN_MIME = 'application/octet-stream';
const EXR_MIME = 'image/x-exr';
const TGA_MIME = 'image/x-tga';

/** The stills that the image process converts for sharp, by media type. */
export const CONVERTED_CODECS: Record<string, 'psd' | 'jxl' | 'tga' | 'exr'> = {
  'image/vnd.adobe.photoshop': 'psd',
  'image/jxl': 'jxl',
  [TGA_MIME]: 'tga',
  [EXR_MIME]: 'exr',
};

const EXR_SIGNATURE = '762f3101';
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
// Tab, line feed, vertical tab, form feed, carriage return, end of file and escape.
const TEXT_CONTROL_BYTES = [9, 10, 11, 12, 13, 26, 27];
const TGA_HEADER_BYTES = 18;
const TGA_BIT_DEPTHS = [8, 15, 16, 24, 32];
const SHARP_MIME_PATTERN =
  /^image\/(jpeg|png|gif|webp|tiff|avif|hei[cf](-sequence)?|svg\+xml)$/;
const FFMPEG_MIME_PATTERN =
  /^(video\/.+|audio\/(?!midi).+|image\/(apng|bmp|jp2|j2c|x-exr)|application\/(mxf|ogg|vnd\.ms-asf|octet-stream))$/;

/** Whether the first XML element is `svg`, after any declaration, doctype and comments. */
function isSvg(header: Buffer): boolean {
  const text = header.toString().trimStart();
  const markup = text.replace(/<!--.*?(-->|$)/gs, '');
  return text.startsWith('<') && /<([a-z][\w:]*)/i.exec(markup)?.[1] === 'svg';
}

function isText(header: Buffer): boolean {
  return (
    UTF16_BYTE_ORDER_MARKS.includes(header.toString('hex', 0, 2)) ||
    header.every(byte => byte >= 32 || TEXT_CONTROL_BYTES.includes(byte))
  );
}

/** TGA has no signature, so every field of its header must hold a valid value. */
function isTga(header: Buffer): boolean {
  if (header.length <= TGA_HEADER_BYTES) {
    return false;
  }
  const paletteType = header.readUInt8(1);
  const imageType = header.readUInt8(2);
  const paletteLength = header.readUInt16LE(5);
  const isDirectColor =
    paletteType === 0 &&
    [2, 3, 10, 11].includes(imageType) &&
    header.readUInt32LE(3) === 0;
  const isIndexedColor =
    paletteType === 1 &&
    [1, 9].includes(imageType) &&
    paletteLength > 0 &&
    TGA_BIT_DEPTHS.includes(header.readUInt8(7));
  const pixelCount = header.readUInt16LE(12) * header.readUInt16LE(14);
  return (
    (isDirectColor || isIndexedColor) &&
    pixelCount > 0 &&
    TGA_BIT_DEPTHS.includes(header.readUInt8(16))
  );
}

function getKind(mime: string): MediaKind {
  const type = mime === 'application/mxf' ? 'video' : mime.split('/')[0];
  return type === 'video' || type === 'image' || type === 'audio'
    ? type
    : 'file';
}

async function detectMime(header: Buffer): Promise<string> {
  if (isSvg(header)) {
    return SVG_MIME;
  }
  if (header.toString('hex', 0, 4) === EXR_SIGNATURE) {
    return EXR_MIME;
  }
  // file-type throws on a structure that continues past the end of `header`.
  const signature = await fileTypeFromBuffer(header).catch(() => undefined);
  // An uncompressed TGA starts with the same four bytes as a Windows cursor.
  if ((!signature || signature.ext === 'cur') && isTga(header)) {
    return TGA_MIME;
  }
  const mime = signature?.mime.split(';')[0] ?? UNKNOWN_MIME;
  // Text matches short signatures: UTF-16's byte order mark is an MPEG frame sync, "BMW" a bitmap.
  return getKind(mime) !== 'file' && isText(header) ? UNKNOWN_MIME : mime;
}

/** Identifies a file by its first SIGNATURE_BYTES. It decodes no media. */
export async function detectFileType(
  header: Buffer,
): Promise<{ kind: MediaKind; mime: string }> {
  const mime = await detectMime(header);
  return { kind: getKind(mime), mime };
}

/** FFmpeg also gets the files with no known signature, since it knows more formats. */
export function selectDecoder(
  mime: string,
): 'sharp' | 'ffmpeg' | 'pdfium' | null {
  if (mime === PDF_MIME) {
    return 'pdfium';
  }
  if (FFMPEG_MIME_PATTERN.test(mime)) {
    return 'ffmpeg';
  }
  return isRenderableImage(mime) ? 'sharp' : null;
}

/** Whether the image process renders the original file. For EXR it runs FFmpeg. */
export function isRenderableImage(mime: string): boolean {
  return SHARP_MIME_PATTERN.test(mime) || mime in CONVERTED_CODECS;
}

/** A container's signature does not say whether it holds video or only sound. */
export function correctMime(mime: string, kind: 'video' | 'audio'): string {
  return mime.replace(/^(video|audio)(?=\/)/, kind);
}

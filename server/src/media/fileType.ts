import { fileTypeFromBuffer } from 'file-type';
import type { MediaKind } from '../../../domain/schemas/media';

export const SIGNATURE_BYTES = 64 * 1024;
export const SVG_MIME = 'image/svg+xml';

const UNKNOWN_MIME = 'application/octet-stream';
const SHARP_MIME_PATTERN =
  /^image\/(jpeg|png|gif|webp|tiff|avif|hei[cf](-sequence)?|svg\+xml)$/;
const FFMPEG_MIME_PATTERN =
  /^(video\/.+|audio\/(?!midi).+|image\/(apng|bmp|jp2|j2c|vnd\.adobe\.photoshop)|application\/(mxf|ogg|vnd\.ms-asf|octet-stream))$/;

/** Whether the first XML element is `svg`, after any declaration, doctype and comments. */
function isSvg(header: Buffer): boolean {
  const text = header.toString().trimStart();
  const markup = text.replace(/<!--.*?(-->|$)/gs, '');
  return text.startsWith('<') && /<([a-z][\w:]*)/i.exec(markup)?.[1] === 'svg';
}

function getKind(mime: string): MediaKind {
  const type = mime === 'application/mxf' ? 'video' : mime.split('/')[0];
  return type === 'video' || type === 'image' || type === 'audio'
    ? type
    : 'file';
}

/** Identifies a file by its first SIGNATURE_BYTES. It decodes no media. */
export async function detectFileType(
  header: Buffer,
): Promise<{ kind: MediaKind; mime: string }> {
  // file-type throws on a structure that continues past the end of `header`.
  const signature = await fileTypeFromBuffer(header).catch(() => undefined);
  const mime = isSvg(header)
    ? SVG_MIME
    : (signature?.mime.split(';')[0] ?? UNKNOWN_MIME);
  return { kind: getKind(mime), mime };
}

/** FFmpeg also gets the files with no known signature, since it knows more formats. */
export function selectDecoder(mime: string): 'sharp' | 'ffmpeg' | null {
  if (SHARP_MIME_PATTERN.test(mime)) {
    return 'sharp';
  }
  return FFMPEG_MIME_PATTERN.test(mime) ? 'ffmpeg' : null;
}

/** A container's signature does not say whether it holds video or only sound. */
export function correctMime(mime: string, kind: 'video' | 'audio'): string {
  return mime.replace(/^(video|audio)(?=\/)/, kind);
}

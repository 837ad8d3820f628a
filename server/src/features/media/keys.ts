import { extname } from 'node:path';

const MIME_BY_EXTENSION: Record<string, string> = {
  '.gif': 'image/gif',
  '.jpg': 'image/jpeg',
  '.json': 'application/json',
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.m4a': 'audio/mp4',
  '.m4s': 'video/iso.segment',
  '.mp3': 'audio/mpeg',
  '.mp4': 'video/mp4',
  '.webp': 'image/webp',
};

export function getOriginalKey(mediaId: string): string {
  return `${mediaId}/original`;
}

/** A media key for the original's own bytes. Players need the URL to end in an extension. */
export function getOriginalAlias(mediaId: string, extension: string): string {
  return `${getOriginalKey(mediaId)}.${extension}`;
}

export function toStorageKey(mediaKey: string): string {
  return mediaKey.replace(/(?<=\/original)\.\w+$/, '');
}

export function getKeyMime(mediaKey: string): string {
  return MIME_BY_EXTENSION[extname(mediaKey)] ?? 'application/octet-stream';
}

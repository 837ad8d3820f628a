import { randomBytes } from 'node:crypto';
import { extname } from 'node:path';
import { compact } from 'es-toolkit';
import type { MediaPreviews } from '../../../../domain/schemas/media';
import type { BuildRef } from './tables';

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

/** Clients cache by key, so every build and every run of a stage writes under a new token. */
export function createKeyToken(): string {
  return randomBytes(5).toString('hex');
}

export function getPreviewPrefix(mediaId: string, keyToken: string): string {
  return `${mediaId}/previews-${keyToken}/`;
}

export interface StreamFile extends BuildRef {
  fileName: string;
}

export function getStreamKey(file: StreamFile): string {
  return `${file.mediaId}/stream-${file.generation}/${file.fileName}`;
}

/** The inverse of `getStreamKey`. Null for any other key. */
export function parseStreamKey(mediaKey: string): StreamFile | null {
  const [, mediaId, generation, fileName] =
    /^([^/]+)\/stream-([\da-f]+)\/([^/]+)$/.exec(mediaKey) ?? [];
  return mediaId && generation && fileName
    ? { mediaId, generation, fileName }
    : null;
}

export function getPartKey(
  build: BuildRef,
  part: number,
  fileName: string,
): string {
  return `${build.mediaId}/parts-${build.generation}/part${part}-${fileName}`;
}

/** The keys that a player reads besides the media's own renditions. */
export function listSupportKeys({
  scrubSheet,
  waveformKey,
  frameTiming,
  programmes = [],
  cuesKey,
  textTracks = [],
}: MediaPreviews): string[] {
  return compact([
    scrubSheet?.key,
    ...(scrubSheet?.detail?.keys ?? []),
    waveformKey,
    frameTiming?.frameTimesKey,
    cuesKey,
    ...textTracks.map(track => track.cuesKey),
    ...programmes.flatMap(({ renditions }) => renditions.map(({ key }) => key)),
  ]);
}

export function listPreviewKeys(previews: MediaPreviews): string[] {
  return [
    ...[...previews.thumbnails, ...previews.renditions].map(({ key }) => key),
    ...listSupportKeys(previews),
  ];
}

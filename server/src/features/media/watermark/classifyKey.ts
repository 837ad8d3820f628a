import { basename } from 'node:path/posix';
import type { MediaPreviews } from '../../../../../domain/schemas/media';
import { parseStreamKey } from '../keys';
import { isRenditionStreamKey } from './markedPreviews';

type KeyClass = 'clean' | 'marked' | 'refused';

const STREAM_FILE_PATTERNS = {
  clean: /\.m3u8$|-init\.mp4$|^audio[\w-]+\.m4[as]$/,
  marked: /\.m4s$/,
};
const STORED_FILE_PATTERNS = {
  clean: /\.(json|m4a)$/,
  marked: /^(thumb|screen|zoom)[\w-]*\.(jpg|gif|webp)$/,
};

export function isOnDemandKey(mediaKey: string): boolean {
  return parseStreamKey(mediaKey) !== null || isRenditionStreamKey(mediaKey);
}

/** Scrub tiles, and the playlists of long sounds. */
function listCleanKeys({
  scrubSheet,
  renditions,
  programmes = [],
}: MediaPreviews): (string | undefined)[] {
  return [
    scrubSheet?.key,
    ...(scrubSheet?.detail?.keys ?? []),
    ...[...renditions, ...programmes.flatMap(entry => entry.renditions)]
      .filter(({ label }) => label === 'audio')
      .map(({ playlistKey }) => playlistKey),
  ];
}

/** The one rule for what a watermarked share serves of a key. What it does not know is refused. */
export function classifyKey(
  previews: MediaPreviews,
  mediaKey: string,
): KeyClass {
  const fileName = basename(mediaKey);
  const patterns = isOnDemandKey(mediaKey)
    ? STREAM_FILE_PATTERNS
    : STORED_FILE_PATTERNS;
  if (fileName.startsWith('original')) {
    return 'refused';
  }
  if (
    patterns.clean.test(fileName) ||
    listCleanKeys(previews).includes(mediaKey)
  ) {
    return 'clean';
  }
  return patterns.marked.test(fileName) ? 'marked' : 'refused';
}

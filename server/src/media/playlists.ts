import { formatSeconds } from './ffmpeg';
import type { Size } from './sizes';

// AVPlayer's patience with a segment request grows with this value.
const MIN_TARGET_DURATION_SECONDS = 6;
// H.264 High at level 4, and AAC-LC.
const VIDEO_CODEC = 'avc1.640028';
const AUDIO_CODEC = 'mp4a.40.2';
const HEADER_LINES = [
  '#EXTM3U',
  '#EXT-X-VERSION:7',
  '#EXT-X-INDEPENDENT-SEGMENTS',
];

export interface PlaylistFile {
  uri: string;
  byteRange?: { offset: number; length: number };
}

export interface PlaylistEntry extends PlaylistFile {
  durationMs: number;
}

export interface Variant {
  uri: string;
  kilobitRate: number;
}

function formatPlaylist(lines: string[]): string {
  return [...HEADER_LINES, ...lines, ''].join('\n');
}

export function formatMediaPlaylist(
  header: PlaylistFile,
  entries: PlaylistEntry[],
): string {
  const formatRange = ({ byteRange }: PlaylistFile): string =>
    `${byteRange?.length}@${byteRange?.offset}`;
  const targetSeconds = entries.reduce(
    (seconds, entry) => Math.max(seconds, Math.ceil(entry.durationMs / 1000)),
    MIN_TARGET_DURATION_SECONDS,
  );
  return formatPlaylist([
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-TARGETDURATION:${targetSeconds}`,
    `#EXT-X-MAP:URI="${header.uri}"` +
      (header.byteRange ? `,BYTERANGE="${formatRange(header)}"` : ''),
    ...entries.flatMap(entry => [
      `#EXTINF:${formatSeconds(entry.durationMs)},`,
      ...(entry.byteRange ? [`#EXT-X-BYTERANGE:${formatRange(entry)}`] : []),
      entry.uri,
    ]),
    '#EXT-X-ENDLIST',
  ]);
}

/** Players start with the first of `pictures`. With none, `sound` is the only variant. */
export function formatMultivariantPlaylist(
  pictures: (Variant & Size)[],
  sound: Variant | undefined,
): string {
  const formatBandwidth = (kilobitRate = 0): string =>
    `#EXT-X-STREAM-INF:BANDWIDTH=${1000 * (kilobitRate + (sound?.kilobitRate ?? 0))}`;
  if (sound && pictures.length === 0) {
    return formatPlaylist([
      `${formatBandwidth()},CODECS="${AUDIO_CODEC}"`,
      sound.uri,
    ]);
  }
  const codecs = sound
    ? `CODECS="${VIDEO_CODEC},${AUDIO_CODEC}",AUDIO="sound"`
    : `CODECS="${VIDEO_CODEC}"`;
  return formatPlaylist([
    ...(sound
      ? [
          `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Sound",DEFAULT=YES,AUTOSELECT=YES,CHANNELS="2",URI="${sound.uri}"`,
        ]
      : []),
    ...pictures.flatMap(({ uri, kilobitRate, width, height }) => [
      `${formatBandwidth(kilobitRate)},RESOLUTION=${width}x${height},${codecs},CLOSED-CAPTIONS=NONE`,
      uri,
    ]),
  ]);
}

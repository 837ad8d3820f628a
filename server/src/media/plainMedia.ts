import {
  getAvcConfiguration,
  getBox,
  getSampleEntry,
  ignoreShortBox,
  listTracks,
  readMovieBox,
  type ReadBytes,
} from './containers';
import type { Size } from './sizes';

// Recognizes, without FFmpeg, the files that every device plays: H.264/AAC MP4, M4A and MP3.

// Profiles above High have more than 8 bits or more than 4:2:0.
const H264_HIGH_PROFILE = 100;

interface PlainMedia {
  kind: 'video' | 'audio';
  extension: string;
  hasAudio: boolean;
  durationMs: number | null;
  width: number | null;
  height: number | null;
}

function isPlainH264(track: Buffer): boolean {
  return (getAvcConfiguration(track)[1] ?? Infinity) <= H264_HIGH_PROFILE;
}

/** A track header ends with a 36-byte matrix, then the width and height in 16.16 fixed point. */
function readUprightSize(track: Buffer): Size {
  const fields = getBox(track, 'tkhd').subarray(-44);
  const [width, height] = [fields.readUInt16BE(36), fields.readUInt16BE(40)];
  const isSideways = fields.readInt32BE(0) === 0;
  return isSideways ? { width: height, height: width } : { width, height };
}

function readDurationMs(movie: Buffer): number | null {
  const header = getBox(movie, 'mvhd');
  const seconds =
    header[0] === 1
      ? Number(header.readBigUInt64BE(24)) / header.readUInt32BE(20)
      : header.readUInt32BE(16) / header.readUInt32BE(12);
  return Math.round(seconds * 1000) || null;
}

function describeMovie(movie: Buffer): PlainMedia | null {
  const [video] = listTracks(movie, 'vide');
  const [audio] = listTracks(movie, 'soun');
  if (
    (!video && !audio) ||
    (video && !isPlainH264(video)) ||
    (audio && getSampleEntry(audio, 'mp4a').length === 0)
  ) {
    return null;
  }
  const facts = {
    hasAudio: audio !== undefined,
    durationMs: readDurationMs(movie),
  };
  return video
    ? { ...facts, ...readUprightSize(video), kind: 'video', extension: 'mp4' }
    : { ...facts, width: null, height: null, kind: 'audio', extension: 'm4a' };
}

export async function findPlainMedia(
  readBytes: ReadBytes,
  mime: string,
): Promise<PlainMedia | null> {
  if (mime === 'audio/mpeg') {
    return {
      kind: 'audio',
      extension: 'mp3',
      hasAudio: true,
      durationMs: null,
      width: null,
      height: null,
    };
  }
  return readMovieBox(readBytes)
    .then(movie => movie && describeMovie(movie))
    .catch(ignoreShortBox);
}

import {
  BOX_HEADER_BYTES,
  listTopLevelBoxes,
  readFileRanges,
  type ReadBytes,
} from './containers';
import type { Size } from './sizes';

// Recognizes, without FFmpeg, the files that every device plays: H.264/AAC MP4, M4A and MP3.

const MAX_MOVIE_BOX_BYTES = 64 * 1024 * 1024;
// Profiles above High have more than 8 bits or more than 4:2:0.
const H264_HIGH_PROFILE = 100;

export interface PlainMedia {
  kind: 'video' | 'audio';
  extension: string;
  hasAudio: boolean;
  durationMs: number | null;
  width: number | null;
  height: number | null;
}

async function readMovieBox(readBytes: ReadBytes): Promise<Buffer | null> {
  const boxes = await listTopLevelBoxes(readBytes);
  const box = boxes.find(({ type }) => type === 'moov');
  return box && box.size <= MAX_MOVIE_BOX_BYTES
    ? (await readBytes(box.position, box.size)).subarray(BOX_HEADER_BYTES)
    : null;
}

/** The contents of the boxes that the path of `types` leads to. */
function listBoxes(parent: Buffer, [type, ...childTypes]: string[]): Buffer[] {
  const boxes: Buffer[] = [];
  for (let offset = 0; offset + BOX_HEADER_BYTES <= parent.length;) {
    const end =
      offset + Math.max(BOX_HEADER_BYTES, parent.readUInt32BE(offset));
    if (parent.toString('latin1', offset + 4, offset + 8) === type) {
      boxes.push(parent.subarray(offset + BOX_HEADER_BYTES, end));
    }
    offset = end;
  }
  return childTypes.length > 0
    ? boxes.flatMap(box => listBoxes(box, childTypes))
    : boxes;
}

/** An empty buffer when the box is missing. */
function getBox(parent: Buffer, path: string): Buffer {
  return listBoxes(parent, path.split('/'))[0] ?? Buffer.alloc(0);
}

function getSampleEntry(track: Buffer, codecType: string): Buffer {
  const entries = getBox(track, 'mdia/minf/stbl/stsd').subarray(8);
  return getBox(entries, codecType);
}

function isPlainH264(track: Buffer): boolean {
  const extensions = getSampleEntry(track, 'avc1').subarray(78);
  return (getBox(extensions, 'avcC')[1] ?? Infinity) <= H264_HIGH_PROFILE;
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
  const listTracks = (handler: string): Buffer[] =>
    listBoxes(movie, ['trak']).filter(
      track => getBox(track, 'mdia/hdlr').toString('latin1', 8, 12) === handler,
    );
  const [video] = listTracks('vide');
  const [audio] = listTracks('soun');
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
  path: string,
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
  const movie = await readFileRanges(path, readMovieBox);
  try {
    return movie && describeMovie(movie);
  } catch (error) {
    // A box is shorter than its fields.
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

import { merge } from 'es-toolkit';
import { supportsDropFrame } from '../../../domain/frames';
import { hasAllColorTags, parseColorBox } from './colorTags';
import {
  getBox,
  ignoreShortBox,
  listTracks,
  readMovieBox,
  type ReadBytes,
} from './containers';
import { parseRatio } from './probeReport';
import type { Source } from './source';

const MXF_HEADER_BYTES = 256 * 1024;
const MXF_TIMECODE_SET_KEY = '060e2b34025301010d01010101011400';
// The local tag of Rounded Timecode Base, and its length.
const MXF_TIMECODE_BASE_TAG = '15020002';
const MAX_WAV_CHUNKS = 64;
const MAX_IXML_BYTES = 64 * 1024;

type TagReader = (source: Source, readBytes: ReadBytes) => Promise<Source>;

/** Before FFmpeg 7, the "unspecified" in a ProRes frame overrides the container's tags. */
const addMovieColor: TagReader = async (source, readBytes) => {
  const { video } = source;
  if (!video || hasAllColorTags(video.color)) {
    return source;
  }
  const movie = await readMovieBox(readBytes);
  const [track] = movie ? listTracks(movie, 'vide') : [];
  const tags = track ? parseColorBox(getBox(track, 'mdia/minf/stbl/stsd')) : {};
  return { ...source, video: { ...video, color: merge(tags, video.color) } };
};

const addMxfTimecodeBase: TagReader = async (source, readBytes) => {
  const header = await readBytes(0, MXF_HEADER_BYTES);
  const setOffset = header.indexOf(MXF_TIMECODE_SET_KEY, 0, 'hex');
  const tagOffset = header.indexOf(MXF_TIMECODE_BASE_TAG, setOffset, 'hex');
  return setOffset === -1 || tagOffset === -1
    ? source
    : { ...source, timecodeBase: header.readUInt16BE(tagOffset + 4) };
};

async function readIxmlChunk(readBytes: ReadBytes): Promise<string> {
  for (let count = 0, position = 12; count < MAX_WAV_CHUNKS; count += 1) {
    const header = await readBytes(position, 8);
    const size = header.readUInt32LE(4);
    if (header.toString('latin1', 0, 4) === 'iXML') {
      return String(
        await readBytes(position + 8, Math.min(size, MAX_IXML_BYTES)),
      );
    }
    position += 8 + size + (size % 2);
  }
  return '';
}

/** Field recorders state their timecode's rate in iXML. */
const addWavTimecodeRate: TagReader = async (source, readBytes) => {
  if (!source.soundStart) {
    return source;
  }
  const xml = await readIxmlChunk(readBytes);
  const ratio = parseRatio(/<TIMECODE_RATE>(\d{1,6}\/\d{1,4})</.exec(xml)?.[1]);
  if (!ratio) {
    return source;
  }
  const rate = { rateNumerator: ratio[0], rateDenominator: ratio[1] };
  const dropFrame =
    xml.includes('<TIMECODE_FLAG>DF<') && supportsDropFrame(rate);
  return {
    ...source,
    soundStart: { ...source.soundStart, ...rate, dropFrame },
  };
};

const TAG_READERS: Record<string, TagReader> = {
  mov: addMovieColor,
  mxf: addMxfTimecodeBase,
  wav: addWavTimecodeRate,
};

/** Adds what the container states and ffprobe omits. */
export async function addContainerTags(
  source: Source,
  readBytes: ReadBytes,
): Promise<Source> {
  const readTags = TAG_READERS[source.format];
  return (await readTags?.(source, readBytes).catch(ignoreShortBox)) ?? source;
}

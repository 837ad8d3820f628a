import { range, sumBy } from 'es-toolkit';
import { getBox, listTracks } from './containers';
import { MAX_INDEXED_PACKETS, type Packet } from './packets';
import type { VideoTrack } from './source';

const EMPTY_EDIT = -1;

/** The rows of a box that holds a version, a row count, and rows of 32-bit fields. */
function readTable(box: Buffer, columnCount: number): number[][] {
  const rowBytes = 4 * columnCount;
  const rowCount = box.length === 0 ? 0 : box.readUInt32BE(4);
  if (rowCount > MAX_INDEXED_PACKETS) {
    throw new RangeError(`Table has ${rowCount} rows`);
  }
  const offsets = range(8, 8 + rowBytes, 4);
  return range(rowCount).map(row =>
    offsets.map(offset => box.readInt32BE(row * rowBytes + offset)),
  );
}

/** One value a sample, from rows of a sample count and a value. */
function expandRuns(box: Buffer): number[] {
  const runs = readTable(box, 2);
  const sampleCount = sumBy(runs, ([count = 0]) => Math.abs(count));
  if (sampleCount > MAX_INDEXED_PACKETS) {
    throw new RangeError(`Table has ${sampleCount} samples`);
  }
  return runs.flatMap(([count = 0, value = 0]) =>
    new Array<number>(count).fill(value),
  );
}

/** From an `mvhd` or `mdhd` box. */
function readTimescale(header: Buffer): number {
  return header.readUInt32BE(header[0] === 1 ? 20 : 12);
}

/** The edits that show media. `duration` is in the movie's timescale, and `start` in the track's. */
function listEdits(track: Buffer): { duration: number; start: number }[] {
  const box = getBox(track, 'edts/elst');
  const fieldBytes = box[0] === 1 ? 8 : 4;
  const readField = (offset: number): number =>
    fieldBytes === 8
      ? Number(box.readBigInt64BE(offset))
      : box.readInt32BE(offset);
  return range(8, box.length, 2 * fieldBytes + 4)
    .map(offset => ({
      duration: readField(offset),
      start: readField(offset + fieldBytes),
    }))
    .filter(edit => edit.start !== EMPTY_EDIT);
}

export function isFragmentedMovie(movie: Buffer): boolean {
  return getBox(movie, 'mvex').length > 0;
}

/** The packets of `video` as FFmpeg times them. Null if the sample tables alone do not tell. */
export function listIndexedPackets(
  movie: Buffer,
  video: VideoTrack,
): Packet[] | null {
  const [track] = listTracks(movie, 'vide');
  if (!track || isFragmentedMovie(movie)) {
    return null;
  }
  const timescale = readTimescale(getBox(track, 'mdia/mdhd'));
  const [edit, ...laterEdits] = listEdits(track);
  if (laterEdits.length > 0 || timescale !== video.timescale) {
    return null;
  }
  const movieTimescale = readTimescale(getBox(movie, 'mvhd'));
  const editStart = edit?.start ?? -Infinity;
  const editEnd =
    edit && edit.duration > 0
      ? editStart + Math.round((edit.duration * timescale) / movieTimescale)
      : Infinity;

  const tables = getBox(track, 'mdia/minf/stbl');
  const compositionOffsets = expandRuns(getBox(tables, 'ctts'));
  const syncBox = getBox(tables, 'stss');
  const keyframeNumbers = new Set(readTable(syncBox, 1).flat());
  const toMs = (ticks: number): number => (1000 * ticks) / timescale;
  let nextDecodeTime = 0;
  let firstTime = Infinity;
  const packets = expandRuns(getBox(tables, 'stts')).map((duration, index) => {
    const decodeTime = nextDecodeTime;
    const time = decodeTime + (compositionOffsets[index] ?? 0);
    const isHidden = time < editStart || time >= editEnd;
    nextDecodeTime += duration;
    firstTime = isHidden ? firstTime : Math.min(firstTime, time);
    return {
      timeMs: toMs(time),
      decodeTimeMs: toMs(decodeTime),
      durationMs: toMs(duration),
      isHidden,
      isKeyframe: syncBox.length === 0 || keyframeNumbers.has(index + 1),
    };
  });
  for (const packet of packets) {
    packet.timeMs += video.startMs - toMs(firstTime);
  }
  return Number.isFinite(firstTime) ? packets : null;
}

/** The start of each packet of the sound. Null if the sample tables alone do not tell. */
export function listIndexedSoundTimesMs(movie: Buffer): number[] | null {
  const [track] = listTracks(movie, 'soun');
  if (!track || isFragmentedMovie(movie) || listEdits(track).length > 1) {
    return null;
  }
  const tickMs = 1000 / readTimescale(getBox(track, 'mdia/mdhd'));
  let endTime = 0;
  return expandRuns(getBox(track, 'mdia/minf/stbl/stts')).map(duration => {
    endTime += duration;
    return (endTime - duration) * tickMs;
  });
}

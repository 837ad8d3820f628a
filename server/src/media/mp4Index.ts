import { range, sumBy } from 'es-toolkit';
import { getBox, listTracks } from './containers';
import { MAX_INDEXED_PACKETS, type Packet } from './packets';
import type { VideoTrack } from './source';

const EMPTY_EDIT = -1;

/** The rows of a box that holds a version, a row count, and rows of 32-bit fields. */
function readTable(
  box: Buffer,
  columnCount: number,
  maxCount: number,
): number[][] {
  const rowBytes = 4 * columnCount;
  const rowCount = box.length === 0 ? 0 : box.readUInt32BE(4);
  if (rowCount > maxCount) {
    throw new RangeError(`Table has ${rowCount} rows`);
  }
  const offsets = range(8, 8 + rowBytes, 4);
  return range(rowCount).map(row =>
    offsets.map(offset => box.readInt32BE(row * rowBytes + offset)),
  );
}

/** One value a sample, from rows of a sample count and a value. */
function expandRuns(box: Buffer, maxCount = MAX_INDEXED_PACKETS): number[] {
  const runs = readTable(box, 2, maxCount);
  const sampleCount = sumBy(runs, ([count = 0]) => Math.abs(count));
  if (sampleCount > maxCount) {
    throw new RangeError(`Table has ${sampleCount} samples`);
  }
  return runs.flatMap(([count = 0, value = 0]) =>
    new Array<number>(count).fill(value),
  );
}

/** From an `mvhd` or `mdhd` box. */
export function readTimescale(header: Buffer): number {
  return header.readUInt32BE(header[0] === 1 ? 20 : 12);
}

/** `duration` is in the movie's timescale, and `start` in the track's. */
function listEdits(track: Buffer): { duration: number; start: number }[] {
  const box = getBox(track, 'edts/elst');
  const fieldBytes = box[0] === 1 ? 8 : 4;
  const readField = (offset: number): number =>
    fieldBytes === 8
      ? Number(box.readBigInt64BE(offset))
      : box.readInt32BE(offset);
  return range(8, box.length, 2 * fieldBytes + 4).map(offset => ({
    duration: readField(offset),
    start: readField(offset + fieldBytes),
  }));
}

function listMediaEdits(track: Buffer): ReturnType<typeof listEdits> {
  return listEdits(track).filter(edit => edit.start !== EMPTY_EDIT);
}

/** How long the track's empty edits delay it, in whole ticks of the track, as FFmpeg counts it. */
export function getTrackDelayMs(movie: Buffer, track: Buffer): number {
  const timescale = readTimescale(getBox(track, 'mdia/mdhd'));
  const delaySeconds =
    sumBy(listEdits(track), edit =>
      edit.start === EMPTY_EDIT ? edit.duration : 0,
    ) / readTimescale(getBox(movie, 'mvhd'));
  return (1000 * Math.round(delaySeconds * timescale)) / timescale;
}

export function isFragmentedMovie(movie: Buffer): boolean {
  return getBox(movie, 'mvex').length > 0;
}

/** The packets of a track with at most one edit that shows media. The first one shown is at `startMs`. */
export function listTrackPackets(
  movie: Buffer,
  track: Buffer,
  { startMs, maxCount }: { startMs: number; maxCount: number },
): Packet[] {
  const timescale = readTimescale(getBox(track, 'mdia/mdhd'));
  const [edit] = listMediaEdits(track);
  const movieTimescale = readTimescale(getBox(movie, 'mvhd'));
  const editStart = edit?.start ?? -Infinity;
  const editEnd =
    edit && edit.duration > 0
      ? editStart + Math.round((edit.duration * timescale) / movieTimescale)
      : Infinity;

  const tables = getBox(track, 'mdia/minf/stbl');
  const compositionOffsets = expandRuns(getBox(tables, 'ctts'), maxCount);
  const syncBox = getBox(tables, 'stss');
  const keyframeNumbers = new Set(readTable(syncBox, 1, maxCount).flat());
  const toMs = (ticks: number): number => (1000 * ticks) / timescale;
  let nextDecodeTime = 0;
  let firstTime = Infinity;
  const durations = expandRuns(getBox(tables, 'stts'), maxCount);
  const packets = durations.map((duration, index) => {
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
    packet.timeMs += startMs - toMs(firstTime);
  }
  return Number.isFinite(firstTime) ? packets : [];
}

/** The packets of `video` as FFmpeg times them. Null if the sample tables alone do not tell. */
export function listIndexedPackets(
  movie: Buffer,
  { startMs, timescale }: VideoTrack,
): Packet[] | null {
  const [track] = listTracks(movie, 'vide');
  if (
    !track ||
    isFragmentedMovie(movie) ||
    listMediaEdits(track).length > 1 ||
    readTimescale(getBox(track, 'mdia/mdhd')) !== timescale
  ) {
    return null;
  }
  const maxCount = MAX_INDEXED_PACKETS;
  const packets = listTrackPackets(movie, track, { startMs, maxCount });
  return packets.length > 0 ? packets : null;
}

/** The start of each packet of the sound. Null if the sample tables alone do not tell. */
export function listIndexedSoundTimesMs(movie: Buffer): number[] | null {
  const [track] = listTracks(movie, 'soun');
  if (!track || isFragmentedMovie(movie) || listMediaEdits(track).length > 1) {
    return null;
  }
  const tickMs = 1000 / readTimescale(getBox(track, 'mdia/mdhd'));
  let endTime = 0;
  return expandRuns(getBox(track, 'mdia/minf/stbl/stts')).map(duration => {
    endTime += duration;
    return (endTime - duration) * tickMs;
  });
}

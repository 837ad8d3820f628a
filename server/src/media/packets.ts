import { uniq } from 'es-toolkit';
import { buildInputArguments, toArguments } from './ffmpeg';
import { PreviewError } from './previewErrors';
import { runTool, type ToolContext } from './runTool';
import { isSpliceableFormat, type Source, type VideoTrack } from './source';

// Covers encoder padding and the undecodable frames that open a cut transport stream.
export const LENGTH_TOLERANCE_MS = 1000;
const SINGLE_TRACK_FORMATS = ['flac', 'ape', 'wv'];

// FFmpeg's own thresholds for a discontinuity.
const MAX_GAP_MS = 10_000;
const MAX_OVERLAP_MS = 100;

// "V" excludes cover art.
const STREAM_SELECTORS = { video: 'V:0', audio: 'a:0' };
type TrackType = keyof typeof STREAM_SELECTORS;

/** Bounds the memory that a file's own index can claim. It is over nine hours at 60 fps. */
export const MAX_INDEXED_PACKETS = 2_000_000;

// Interlaced video has at most 30 frames a second.
const MAX_FIELD_DURATION_MS = 25;

export interface PacketScan {
  /** The distinct start times of the presented packets, ascending. */
  timesMs: number[];
  /** Those of `timesMs` that FFmpeg can seek to and decode from. */
  keyframeTimesMs: ReadonlySet<number>;
  /** From the first of `timesMs` to the last, in whole milliseconds. */
  spanMs: number;
  endMs: number;
  /** Whether an edit list trims packets, which not every player honours. */
  hasHiddenPackets: boolean;
  /** Whether `timesMs` differ from the stored timestamps, which jump at a splice. */
  hasDiscontinuities: boolean;
  hasReadErrors: boolean;
}

/** Either time may be NaN. */
export interface Packet {
  timeMs: number;
  decodeTimeMs: number;
  durationMs: number;
  isHidden: boolean;
  isKeyframe: boolean;
}

export interface PacketList {
  /** In decoding order. */
  packets: Packet[];
  hasReadErrors: boolean;
}

/** `csv` has a `pts_time,dts_time,duration_time,flags` line per packet. */
export function parsePackets(csv: string): Packet[] {
  return csv
    .split('\n')
    .map(line => {
      const [pts = '', dts = '', duration, flags = ''] = line.split(',');
      return {
        timeMs: parseFloat(pts) * 1000,
        decodeTimeMs: parseFloat(dts) * 1000,
        durationMs: Number(duration) * 1000 || 0,
        isHidden: flags.includes('D'),
        isKeyframe: flags.includes('K'),
      };
    })
    .filter(packet => !isNaN(packet.timeMs) || !isNaN(packet.decodeTimeMs));
}

/**
 * AVI, MPEG program streams and unindexed MXF omit presentation times. FFmpeg then times a frame by
 * the packet that pushes it out of the decoder, which is reliable only from the start of the file.
 */
function fillPresentationTimes(
  packets: Packet[],
  { reorderDelay }: VideoTrack,
): Packet[] {
  return packets.some(packet => isNaN(packet.timeMs))
    ? packets
        .filter(packet => !isNaN(packet.decodeTimeMs))
        .map(packet => ({
          ...packet,
          timeMs: packet.decodeTimeMs + reorderDelay * packet.durationMs,
          isKeyframe: false,
        }))
    : packets;
}

/** AVCHD stores each field as a packet. */
function mergeFields(packets: Packet[], video: VideoTrack): Packet[] {
  if (!video.isInterlaced || video.codec !== 'h264') {
    return packets;
  }
  let fieldCount = 0;
  return packets.flatMap(packet => {
    if (!packet.durationMs || packet.durationMs > MAX_FIELD_DURATION_MS) {
      return packet;
    }
    fieldCount += 1;
    return fieldCount % 2 === 1
      ? { ...packet, durationMs: 2 * packet.durationMs }
      : [];
  });
}

/** Closes the timestamp jumps at splices, as FFmpeg does when it transcodes. */
function removeDiscontinuities(packets: Packet[]): Packet[] {
  let offsetMs = 0;
  return packets.map((packet, index) => {
    const previous = packets[index - 1];
    const gapMs = previous
      ? packet.decodeTimeMs - previous.decodeTimeMs - previous.durationMs
      : 0;
    if (gapMs < -MAX_OVERLAP_MS || gapMs > MAX_GAP_MS) {
      offsetMs -= gapMs;
    }
    return { ...packet, timeMs: packet.timeMs + offsetMs };
  });
}

/** Predicts from a track's packets what its decoder will output. */
export function summarizePackets(
  { packets: storedPackets, hasReadErrors }: PacketList,
  { format, video }: Partial<Source> = {},
): PacketScan {
  const frames = video
    ? mergeFields(fillPresentationTimes(storedPackets, video), video)
    : storedPackets.filter(packet => !isNaN(packet.timeMs));
  const packets = isSpliceableFormat(format)
    ? removeDiscontinuities(frames)
    : frames;
  const presented = packets.filter(packet => !packet.isHidden);
  const timesMs = uniq(presented.map(packet => packet.timeMs)).sort(
    (first, second) => first - second,
  );
  return {
    timesMs,
    keyframeTimesMs: new Set(
      presented.filter(packet => packet.isKeyframe).map(({ timeMs }) => timeMs),
    ),
    spanMs: Math.round((timesMs.at(-1) ?? 0) - (timesMs[0] ?? 0)),
    endMs: presented.reduce(
      (endMs, packet) => Math.max(endMs, packet.timeMs + packet.durationMs),
      0,
    ),
    hasHiddenPackets: presented.length < packets.length,
    hasDiscontinuities: packets.some(
      (packet, index) => packet.timeMs !== frames[index]?.timeMs,
    ),
    hasReadErrors,
  };
}

/** Reads the timestamps of a track without decoding it: all of them, or the first `maxCount`. */
export async function readPackets(
  context: ToolContext,
  location: string,
  trackType: TrackType,
  maxCount?: number,
): Promise<PacketList> {
  const { stdout, stderr } = await runTool(context, 'ffprobe', [
    ...toArguments({
      v: 'error',
      select_streams: STREAM_SELECTORS[trackType],
      show_entries: 'packet=pts_time,dts_time,duration_time,flags',
      of: 'csv=p=0',
    }),
    ...(maxCount ? ['-read_intervals', `%+#${maxCount}`] : []),
    ...buildInputArguments(location),
  ]);
  return { packets: parsePackets(stdout), hasReadErrors: stderr !== '' };
}

export async function scanSound(
  context: ToolContext,
  source: Source,
): Promise<PacketScan> {
  const list = await readPackets(context, source.location, 'audio');
  return summarizePackets(list, { format: source.format });
}

/** The header's duration, unless that is missing or an estimate. */
export function getDeclaredDurationMs(source: Source): number | null {
  return source.isDurationEstimated ? null : source.durationMs;
}

/** The declared duration, or else the longer of `scan` and `soundScan`. Throws for a file that is cut short. */
export function measureDurationMs(
  source: Source,
  scan: PacketScan,
  soundScan?: PacketScan,
): number {
  const scannedMs =
    Math.max(scan.endMs, soundScan?.endMs ?? 0) - source.startMs;
  const durationMs = getDeclaredDurationMs(source) ?? scannedMs;
  // With several tracks a shortfall alone proves nothing: another may be the longer one.
  const isTruncated =
    (scan.hasReadErrors || SINGLE_TRACK_FORMATS.includes(source.format)) &&
    scannedMs < durationMs - LENGTH_TOLERANCE_MS;
  if (scan.timesMs.length === 0 || isTruncated) {
    throw new PreviewError(
      'incomplete',
      `Packets end at ${scannedMs} ms of ${durationMs} ms`,
    );
  }
  return Math.max(1, Math.round(durationMs));
}

import { uniq } from 'es-toolkit';
import { buildInputArguments, toArguments } from './ffmpeg';
import { PreviewError } from './previewErrors';
import { runTool, type ToolContext } from './runTool';
import { isSpliceableFormat, type Source } from './source';

// Covers encoder padding and the undecodable frames that open a cut transport stream.
const LENGTH_TOLERANCE_MS = 1000;
const SINGLE_TRACK_FORMATS = ['flac', 'ape', 'wv'];

// FFmpeg's own thresholds for a discontinuity.
const MAX_GAP_MS = 10_000;
const MAX_OVERLAP_MS = 100;

// "V" excludes cover art.
const STREAM_SELECTORS = { video: 'V:0', audio: 'a:0' };
type TrackType = keyof typeof STREAM_SELECTORS;

export interface PacketScan {
  /** The distinct start times of the presented packets, ascending. */
  timesMs: number[];
  /** From the first of `timesMs` to the last, in whole milliseconds. */
  spanMs: number;
  endMs: number;
  /** Whether an edit list trims packets, which not every player honours. */
  hasHiddenPackets: boolean;
  hasReadErrors: boolean;
}

interface Packet {
  timeMs: number;
  decodeTimeMs: number;
  durationMs: number;
  isHidden: boolean;
}

function parsePacket(line: string): Packet {
  const [pts, dts, duration, flags = ''] = line.split(',');
  return {
    // AVI and MPEG program streams omit presentation times.
    timeMs: parseFloat((pts === 'N/A' ? dts : pts) ?? '') * 1000,
    decodeTimeMs: Number(dts) * 1000,
    durationMs: Number(duration) * 1000 || 0,
    isHidden: flags.includes('D'),
  };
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

/** `csv` has a `pts_time,dts_time,duration_time,flags` line per packet, then the format's name. */
export function parsePackets(csv: string): Omit<PacketScan, 'hasReadErrors'> {
  const lines = csv.split('\n');
  const storedPackets = lines
    .map(parsePacket)
    .filter(packet => Number.isFinite(packet.timeMs));
  const packets = isSpliceableFormat(lines.at(-1))
    ? removeDiscontinuities(storedPackets)
    : storedPackets;
  const presented = packets.filter(packet => !packet.isHidden);
  const timesMs = uniq(presented.map(packet => packet.timeMs)).sort(
    (first, second) => first - second,
  );
  return {
    timesMs,
    spanMs: Math.round((timesMs.at(-1) ?? 0) - (timesMs[0] ?? 0)),
    endMs: presented.reduce(
      (endMs, packet) => Math.max(endMs, packet.timeMs + packet.durationMs),
      0,
    ),
    hasHiddenPackets: presented.length < packets.length,
  };
}

/** Reads the timestamps of a whole track without decoding it. */
export async function scanPackets(
  context: ToolContext,
  path: string,
  trackType: TrackType,
): Promise<PacketScan> {
  const { stdout, stderr } = await runTool(context, 'ffprobe', [
    ...toArguments({
      v: 'error',
      select_streams: STREAM_SELECTORS[trackType],
      show_entries:
        'packet=pts_time,dts_time,duration_time,flags:format=format_name',
      of: 'csv=p=0',
    }),
    ...buildInputArguments(path),
  ]);
  return { ...parsePackets(stdout), hasReadErrors: stderr !== '' };
}

/** Scans an output and checks its length, since FFmpeg exits with 0 after a read that ends early. */
export async function scanOutput(
  context: ToolContext,
  fileName: string,
  trackType: TrackType,
  expectedSpanMs: number,
): Promise<PacketScan> {
  const scan = await scanPackets(context, fileName, trackType);
  if (
    scan.timesMs.length === 0 ||
    scan.endMs < expectedSpanMs - LENGTH_TOLERANCE_MS
  ) {
    throw new PreviewError(
      'incomplete',
      `${fileName} ends at ${scan.endMs} ms, expected ${expectedSpanMs} ms`,
    );
  }
  return scan;
}

/** The header's duration, or else the scanned one. Throws for a file that is cut short. */
export function measureDurationMs(source: Source, scan: PacketScan): number {
  const scannedMs = scan.endMs - source.startMs;
  const durationMs = source.isDurationEstimated
    ? scannedMs
    : (source.durationMs ?? scannedMs);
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

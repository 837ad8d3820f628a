import { buildInputArguments, toArguments } from './ffmpeg';
import { PreviewError } from './previewErrors';
import { runTool, type ToolContext } from './runTool';
import type { Source } from './source';

// Covers encoder padding and the undecodable frames that open a cut transport stream.
const LENGTH_TOLERANCE_MS = 1000;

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

/** `csv` has a `pts_time,dts_time,duration_time,flags` line per packet. */
export function parsePackets(csv: string): Omit<PacketScan, 'hasReadErrors'> {
  const distinctTimesMs = new Set<number>();
  let endMs = 0;
  let hasHiddenPackets = false;
  for (const line of csv.split('\n')) {
    const [pts, dts, duration, flags] = line.split(',');
    // AVI and MPEG program streams omit presentation times.
    const timeMs = Number(pts === 'N/A' ? dts : pts) * 1000;
    if (flags?.includes('D')) {
      hasHiddenPackets = true;
    } else if (flags && Number.isFinite(timeMs)) {
      distinctTimesMs.add(timeMs);
      endMs = Math.max(endMs, timeMs + (Number(duration) * 1000 || 0));
    }
  }
  const timesMs = [...distinctTimesMs].sort((first, second) => first - second);
  const spanMs = Math.round((timesMs.at(-1) ?? 0) - (timesMs[0] ?? 0));
  return { timesMs, spanMs, endMs, hasHiddenPackets };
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
      show_entries: 'packet=pts_time,dts_time,duration_time,flags',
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
  const durationMs = source.durationMs ?? scannedMs;
  // A shortfall alone proves nothing: another track may be the longer one.
  const isTruncated =
    scan.hasReadErrors && scannedMs < durationMs - LENGTH_TOLERANCE_MS;
  if (scan.timesMs.length === 0 || isTruncated) {
    throw new PreviewError(
      'incomplete',
      `Packets end at ${scannedMs} ms of ${durationMs} ms`,
    );
  }
  return Math.max(1, Math.round(durationMs));
}

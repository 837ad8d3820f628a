import { minBy, range, round } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import type { PacketScan } from '../packets';
import { isSpliceableFormat, type Source, type VideoSource } from '../source';

const SEGMENT_DURATION_MS = 2000;
const MIN_PIECE_DURATION_MS = 20_000;
const MAX_PIECE_COUNT = 500;
// A viewer would wait too long for a segment that needs more video decoded.
const MAX_DECODED_MS = 20_000;
// Covers a group of pictures, for formats that FFmpeg seeks by decoding time.
const SEEK_MARGIN_MS = 500;

/** Consecutive frames that one FFmpeg run encodes. Times are on the renditions' timeline. */
export interface FrameRange {
  /** The time of the first frame, except that the first range starts at 0. */
  startMs: number;
  /** The start of the next range, or the end of the media. */
  endMs: number;
  frameCount: number;
  /** Where decoding must begin. From 0 down, that is the start of the file. */
  seekMs: number;
}

/** What inspection found, and all that later stages need to build their FFmpeg arguments. */
export interface EncodePlan<PlannedSource extends Source = Source> {
  source: PlannedSource;
  durationMs: number;
  /** The source's timestamp that is time 0 in the stream and in the renditions. */
  originMs: number;
  frameCount: number;
  /** From the first frame to the last. No rendition may be shorter. */
  spanMs: number;
  /** Whether parts of the file can be encoded apart, exactly. */
  isSeekable: boolean;
  /** Of the stream's picture. */
  segments: FrameRange[];
  /** Of the renditions' picture. */
  pieces: FrameRange[];
  /** Overlays WATERMARK_FILE_NAME on the picture. Never set in a stored plan. */
  hasWatermark?: boolean;
}
export type VideoPlan = EncodePlan<VideoSource>;

export function isVideoPlan(plan: EncodePlan): plan is VideoPlan {
  return plan.source.video !== null;
}

export function isEncodedInPieces(plan: EncodePlan): plan is VideoPlan {
  return plan.isSeekable && plan.pieces.length > 1;
}

interface FrameTable {
  timesMs: number[];
  /** For each frame, the index of the last keyframe that is not after it. */
  keyframes: number[];
  endMs: number;
  seekMarginMs: number;
}

/** Cuts about every `targetMs`, at a keyframe if one is near, so that no frame is decoded twice. */
function cutFrameRanges(
  { timesMs, keyframes, endMs, seekMarginMs }: FrameTable,
  targetMs: number,
): FrameRange[] {
  const getStartMs = (frame: number): number =>
    frame === 0 ? 0 : (timesMs[frame] ?? endMs);
  const findCut = (firstFrame: number): number => {
    const findFrameAfter = (targetCount: number): number =>
      sortedIndex(timesMs, (timesMs[firstFrame] ?? 0) + targetCount * targetMs);
    const idealCut = findFrameAfter(1);
    const latestCut = findFrameAfter(1.5);
    if (latestCut === timesMs.length) {
      return latestCut;
    }
    const nearKeyframes = range(findFrameAfter(0.5), latestCut).filter(
      frame => keyframes[frame] === frame,
    );
    return (
      minBy(nearKeyframes, frame => Math.abs(frame - idealCut)) ?? idealCut
    );
  };

  const ranges: FrameRange[] = [];
  for (let firstFrame = 0; firstFrame < timesMs.length;) {
    const cut = findCut(firstFrame);
    ranges.push({
      startMs: getStartMs(firstFrame),
      endMs: getStartMs(cut),
      frameCount: cut - firstFrame,
      seekMs: getStartMs(keyframes[firstFrame] ?? 0) - seekMarginMs,
    });
    firstFrame = cut;
  }
  return ranges;
}

/** With no sound to start at time 0, the picture must. */
function getOriginMs(source: VideoSource, scan: PacketScan): number {
  const { tickMs } = source.video;
  const startMs =
    source.audioTracks.length > 0 ? source.startMs : (scan.timesMs[0] ?? 0);
  return Math.round(startMs / tickMs) * tickMs;
}

export function createVideoPlan(
  source: VideoSource,
  scan: PacketScan,
  durationMs: number,
): VideoPlan {
  const { format, video } = source;
  const originMs = getOriginMs(source, scan);
  const timesMs = scan.timesMs.map(timeMs => round(timeMs - originMs, 3));
  let keyframe = 0;
  const table = {
    timesMs,
    keyframes: scan.timesMs.map((timeMs, frame) => {
      keyframe = scan.keyframeTimesMs.has(timeMs) ? frame : keyframe;
      return keyframe;
    }),
    // A recorder may give the last frame no duration.
    endMs: Math.max(durationMs, (timesMs.at(-1) ?? 0) + video.tickMs + 1),
    seekMarginMs:
      isSpliceableFormat(format) || (format === 'mxf' && video.reorderDelay > 0)
        ? SEEK_MARGIN_MS
        : 0,
  };
  const segments = cutFrameRanges(table, SEGMENT_DURATION_MS);
  return {
    source,
    durationMs,
    originMs,
    frameCount: timesMs.length,
    spanMs: scan.spanMs,
    isSeekable:
      !scan.hasDiscontinuities &&
      segments.every(
        ({ startMs, seekMs }) => startMs - seekMs < MAX_DECODED_MS,
      ),
    segments,
    pieces: cutFrameRanges(
      table,
      Math.max(MIN_PIECE_DURATION_MS, durationMs / MAX_PIECE_COUNT),
    ),
  };
}

export function createAudioPlan(
  source: Source,
  durationMs: number,
): EncodePlan {
  return {
    source,
    durationMs,
    originMs: source.startMs,
    frameCount: 0,
    spanMs: 0,
    // Their timestamps may jump, and only a scan of the whole file would tell.
    isSeekable: !isSpliceableFormat(source.format),
    segments: [],
    pieces: [],
  };
}

import { findTag, parseRatio, type ProbedStream } from './probeReport';
import type { Size } from './sizes';
import type { FrameRate, VideoTrack } from './source';

const ALPHA_FORMAT_PATTERN = /^(yuva|gbrap|ya\d|rgba|bgra|argb|abgr)/;
const MAX_RATE_DENOMINATOR = 1001;
const SD_WIDTH = 720;
// IMX and other broadcast SD formats store 32 lines of vertical blanking above the picture.
const ACTIVE_LINES_BY_HEIGHT: Record<number, number> = { 512: 480, 608: 576 };
const MIN_WIDESCREEN_ASPECT = 1.55;

function listDeclaredRates(stream: ProbedStream): FrameRate[] {
  return [stream.r_frame_rate, stream.avg_frame_rate].flatMap(text => {
    const ratio = parseRatio(text);
    // A larger denominator is the measured average of a jittery clip, not a rate that was chosen.
    return ratio && ratio[1] <= MAX_RATE_DENOMINATOR
      ? { rateNumerator: ratio[0], rateDenominator: ratio[1] }
      : [];
  });
}

function toColorTag(value: string | undefined): string | undefined {
  return value === 'unknown' || value === 'reserved' ? undefined : value;
}

function findActiveLineCount(
  { width, height = 0, codec_name: codec }: ProbedStream,
  format: string,
): number | null {
  const isBroadcastSd =
    width === SD_WIDTH && (codec === 'mpeg2video' || format === 'mxf');
  return (isBroadcastSd && ACTIVE_LINES_BY_HEIGHT[height]) || null;
}

/** Files disagree on whether their aspect ratio includes the blanking, but SD has only two. */
function removeBlanking({ width, height }: Size, lineCount: number): Size {
  const aspect = width / height < MIN_WIDESCREEN_ASPECT ? 4 / 3 : 16 / 9;
  return { width: Math.round(lineCount * aspect), height: lineCount };
}

export function toVideoTrack(
  stream: ProbedStream | undefined,
  format: string,
): VideoTrack | null {
  if (!stream?.codec_name || !stream.width || !stream.height) {
    return null;
  }
  const { side_data_list: sideData = [], field_order: fieldOrder = '' } =
    stream;
  const [pixelWidth, pixelHeight] = parseRatio(stream.sample_aspect_ratio) ?? [
    1, 1,
  ];
  const frameSize = {
    width: Math.round((stream.width * pixelWidth) / pixelHeight),
    height: stream.height,
  };
  const activeLineCount = findActiveLineCount(stream, format);
  const { width, height } = activeLineCount
    ? removeBlanking(frameSize, activeLineCount)
    : frameSize;
  const rotation = sideData.find(data => data.rotation)?.rotation ?? 0;
  const isSideways = Math.abs(Math.round(rotation)) % 180 === 90;
  const [tickNumerator, timescale] = parseRatio(stream.time_base) ?? [1, 1000];
  const pixelFormat = stream.pix_fmt ?? '';
  return {
    streamIndex: stream.index,
    codec: stream.codec_name,
    profile: stream.profile ?? '',
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    activeLineCount,
    pixelFormat,
    timescale,
    tickMs: (1000 * tickNumerator) / timescale,
    tickCount: stream.duration_ts ?? null,
    startMs: Number(stream.start_time ?? 0) * 1000,
    reorderDelay: stream.has_b_frames ?? 0,
    declaredRates: listDeclaredRates(stream),
    color: {
      matrix: toColorTag(stream.color_space),
      primaries: toColorTag(stream.color_primaries),
      transfer: toColorTag(stream.color_transfer),
    },
    isFullRange: stream.color_range === 'pc',
    needsDolbyVision: sideData.some(
      data => data.dv_bl_signal_compatibility_id === 0 && !data.el_present_flag,
    ),
    // DV flags its frames, and most containers state no field order for it.
    isInterlaced:
      stream.codec_name === 'dvvideo'
        ? fieldOrder !== 'progressive'
        : /^(tt|bb|tb|bt)$/.test(fieldOrder),
    hasAlpha:
      ALPHA_FORMAT_PATTERN.test(pixelFormat) ||
      findTag(stream.tags, 'alpha_mode') === '1',
    hasSquarePixels: frameSize.width === stream.width,
  };
}

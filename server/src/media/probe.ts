import { partition, sortBy } from 'es-toolkit';
import { buildInputArguments } from './ffmpeg';
import { PreviewError } from './previewErrors';
import { runTool, type ToolContext } from './runTool';
import {
  isSpliceableFormat,
  type AudioTrack,
  type FrameRate,
  type Source,
  type VideoTrack,
} from './source';

// ffprobe estimates the duration of these formats from the bit rate of their first frames.
const ESTIMATED_FORMATS = [
  'mp3',
  'aac',
  'ac3',
  'eac3',
  'dts',
  'amr',
  'mpegvideo',
];
// Logged for a file that is shorter than its Xing header declares.
const TRUNCATED_MP3_WARNING = 'filesize and duration do not match';
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const ALPHA_FORMAT_PATTERN = /^(yuva|gbrap|ya\d|rgba|bgra|argb|abgr)/;
const MAX_GUESS_SCORE = 25;
const MAX_RATE_DENOMINATOR = 1001;

type Tags = Record<string, string>;

interface ProbedStream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  profile?: string;
  width?: number;
  height?: number;
  pix_fmt?: string;
  sample_aspect_ratio?: string;
  field_order?: string;
  color_space?: string;
  color_primaries?: string;
  color_transfer?: string;
  r_frame_rate?: string;
  avg_frame_rate?: string;
  time_base: string;
  start_time?: string;
  duration_ts?: number;
  has_b_frames?: number;
  channels?: number;
  disposition?: { default?: number; attached_pic?: number };
  side_data_list?: { rotation?: number }[];
  tags?: Tags;
}

/** The part of ffprobe's JSON that is used. */
export interface ProbeReport {
  streams: ProbedStream[];
  format: {
    format_name: string;
    probe_score: number;
    start_time?: string;
    duration?: string;
    tags?: Tags;
  };
}

/** Matroska writes tag names in upper case. */
function findTag(tags: Tags | undefined, name: string): string | undefined {
  return tags?.[name] ?? tags?.[name.toUpperCase()];
}

function parseRatio(text = ''): [number, number] | null {
  const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
  return numerator > 0 && denominator > 0 ? [numerator, denominator] : null;
}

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

function toVideoTrack(stream: ProbedStream | undefined): VideoTrack | null {
  if (!stream?.codec_name || !stream.width || !stream.height) {
    return null;
  }
  const [pixelWidth, pixelHeight] = parseRatio(stream.sample_aspect_ratio) ?? [
    1, 1,
  ];
  const displayWidth = Math.round((stream.width * pixelWidth) / pixelHeight);
  const rotation =
    stream.side_data_list?.find(data => data.rotation)?.rotation ?? 0;
  const isSideways = Math.abs(Math.round(rotation)) % 180 === 90;
  const [tickNumerator, timescale] = parseRatio(stream.time_base) ?? [1, 1000];
  const pixelFormat = stream.pix_fmt ?? '';
  return {
    streamIndex: stream.index,
    codec: stream.codec_name,
    profile: stream.profile ?? '',
    width: isSideways ? stream.height : displayWidth,
    height: isSideways ? displayWidth : stream.height,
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
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
    isInterlaced: /^(tt|bb|tb|bt)$/.test(stream.field_order ?? ''),
    hasAlpha:
      ALPHA_FORMAT_PATTERN.test(pixelFormat) ||
      findTag(stream.tags, 'alpha_mode') === '1',
    hasSquarePixels: displayWidth === stream.width,
  };
}

function listAudioTracks(streams: ProbedStream[]): AudioTrack[] {
  return sortBy(streams, [
    stream => (stream.disposition?.default ? 0 : 1),
  ]).flatMap(stream =>
    stream.codec_type === 'audio' && stream.codec_name && stream.channels
      ? {
          streamIndex: stream.index,
          codec: stream.codec_name,
          channelCount: stream.channels,
        }
      : [],
  );
}

export function toSource(
  location: string,
  { streams, format }: ProbeReport,
): Source {
  const [formatName = ''] = format.format_name.split(',');
  const [[coverStream], [videoStream]] = partition(
    streams.filter(stream => stream.codec_type === 'video'),
    stream => stream.disposition?.attached_pic === 1,
  );
  const video = toVideoTrack(videoStream);
  const durationMs = Number(format.duration) * 1000;
  return {
    location,
    format: formatName,
    isFormatCertain: format.probe_score > MAX_GUESS_SCORE,
    isStill: formatName.endsWith('_pipe'),
    startMs: Number(format.start_time ?? 0) * 1000,
    durationMs: durationMs > 0 ? durationMs : null,
    isDurationEstimated:
      ESTIMATED_FORMATS.includes(formatName) || isSpliceableFormat(formatName),
    timecode:
      [videoStream, format, ...streams]
        .map(owner => findTag(owner?.tags, 'timecode'))
        .find(Boolean) ?? null,
    video,
    hasUndecodableVideo: videoStream !== undefined && video === null,
    coverArt: toVideoTrack(coverStream),
    audioTracks: listAudioTracks(streams),
  };
}

export async function probeFile(
  context: ToolContext,
  location: string,
): Promise<Source> {
  const { stdout, stderr } = await runTool(context, 'ffprobe', [
    ...['-v', 'warning', '-of', 'json', '-show_format', '-show_streams'],
    ...buildInputArguments(location),
  ]);
  if (stderr.includes(TRUNCATED_MP3_WARNING)) {
    throw new PreviewError('incomplete', TRUNCATED_MP3_WARNING);
  }
  return toSource(location, JSON.parse(stdout));
}

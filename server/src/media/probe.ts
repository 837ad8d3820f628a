import { partition } from 'es-toolkit';
import { DEFAULT_SOUND_RATE } from '../../../domain/frames';
import type { SoundStart } from '../../../domain/schemas/media';
import { listTextTracks } from './captions/textTracks';
import {
  buildInputArguments,
  detectFfmpeg,
  type ChannelLayouts,
} from './ffmpeg';
import { PreviewError } from './previewErrors';
import { findTag, parseRatio, type ProbeReport } from './probeReport';
import { runTool, type ToolContext } from './runTool';
import { listAudioTracks } from './sound/audioTracks';
import { isSpliceableFormat, type Source } from './source';
import { toVideoTrack } from './videoTrack';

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
const BIT_RATE_WARNING = 'Estimating duration from bitrate';
const MAX_GUESS_SCORE = 25;
const NTSC_FILM_RATE = { rateNumerator: 24_000, rateDenominator: 1001 };

/** The start of a Broadcast WAV, which counts samples since midnight and states no frame rate. */
function readSoundStart({ streams, format }: ProbeReport): SoundStart | null {
  const sampleCount = Number(findTag(format.tags, 'time_reference'));
  const timeMs = (1000 * sampleCount) / Number(streams[0]?.sample_rate);
  if (format.format_name !== 'wav' || !timeMs || !Number.isFinite(timeMs)) {
    return null;
  }
  // A mix starts on a whole second of timecode, which at 23.976 fps lasts 1001 ms.
  const isMultipleOf = (stepMs: number): boolean =>
    Math.round(timeMs) % stepMs === 0;
  const isNtsc = isMultipleOf(1001) && !isMultipleOf(1000);
  return {
    timeMs,
    ...(isNtsc ? NTSC_FILM_RATE : DEFAULT_SOUND_RATE),
    dropFrame: false,
  };
}

export function toSource(
  location: string,
  report: ProbeReport,
  channelLayouts: ChannelLayouts,
  warnings = '',
): Source {
  const { streams, format } = report;
  const [formatName = ''] = format.format_name.split(',');
  const [[coverStream], [videoStream]] = partition(
    streams.filter(stream => stream.codec_type === 'video'),
    stream => stream.disposition?.attached_pic === 1,
  );
  const video = toVideoTrack(videoStream, formatName);
  const durationMs = Number(format.duration) * 1000;
  const timecodeRate = parseRatio(
    streams.find(stream => stream.codec_tag_string === 'tmcd')?.avg_frame_rate,
  );
  return {
    location,
    format: formatName,
    isFormatCertain: format.probe_score > MAX_GUESS_SCORE,
    isStill: formatName.endsWith('_pipe'),
    startMs: Number(format.start_time ?? 0) * 1000,
    durationMs: durationMs > 0 ? durationMs : null,
    isDurationEstimated:
      ESTIMATED_FORMATS.includes(formatName) || isSpliceableFormat(formatName),
    hasXingHeader: formatName === 'mp3' && !warnings.includes(BIT_RATE_WARNING),
    timecode:
      [videoStream, format, ...streams]
        .map(owner => findTag(owner?.tags, 'timecode'))
        .find(Boolean) ?? null,
    timecodeBase: timecodeRate && Math.round(timecodeRate[0] / timecodeRate[1]),
    soundStart: readSoundStart(report),
    video,
    hasUndecodableVideo: videoStream !== undefined && video === null,
    coverArt: toVideoTrack(coverStream, formatName),
    audioTracks: listAudioTracks(streams, channelLayouts),
    textTracks: listTextTracks(streams),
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
  const { channelLayouts } = await detectFfmpeg();
  return toSource(location, JSON.parse(stdout), channelLayouts, stderr);
}

import {
  getColorCode,
  hasAllColorTags,
  isHdr,
  resolveMatrix,
} from '../colorTags';
import { buildInputArguments } from '../ffmpeg';
import { listMixes } from '../sound/mixes';
import type { AudioTrack, VideoSource, VideoTrack } from '../source';
import { buildAudioChains } from './audioFilters';
import { AUDIO_KILOBIT_RATE, buildAacArguments } from './audioPlans';
import { MP4_OUTPUT_ARGUMENTS } from './muxing';

export const REMUX_FILE_NAME = 'remux.mp4';

// H.264 level 5.2, the most that phones decode.
const MAX_PIXEL_COUNT = 4096 * 2304;

function isUniversalVideo(video: VideoTrack): boolean {
  return (
    video.codec === 'h264' &&
    /^(Constrained )?(Baseline|Main|High)$/.test(video.profile) &&
    /^yuvj?420p$/.test(video.pixelFormat) &&
    video.width * video.height <= MAX_PIXEL_COUNT &&
    video.hasSquarePixels &&
    !video.activeLineCount &&
    !video.isInterlaced &&
    !isHdr(video.color)
  );
}

/** Players pick one of several tracks, and would drop the rest. */
function isUniversalAudio(tracks: AudioTrack[]): boolean {
  return (
    tracks.length <= 1 &&
    tracks.every(track => track.codec === 'aac' && track.labels.length <= 2)
  );
}

/** Null where players disagree: Chromium takes BT.601 below 720 lines, and Android BT.2020 for 4K. */
function findGuessedMatrix({ width, height }: VideoTrack): string | null {
  const [longSide, shortSide] = [
    Math.max(width, height),
    Math.min(width, height),
  ];
  if (longSide < 720 && shortSide <= 576) {
    return 'smpte170m';
  }
  return shortSide >= 720 && longSide < 3840 ? 'bt709' : null;
}

/** A player may ignore incomplete tags altogether, and guess from the size. */
function showsSameColors(video: VideoTrack): boolean {
  const { color, isFullRange } = video;
  const matrix = resolveMatrix(video);
  return (
    hasAllColorTags(color) ||
    (!isFullRange &&
      matrix === findGuessedMatrix(video) &&
      matrix === (color.primaries ?? matrix))
  );
}

/** How the source's own streams play on every device as its renditions do; null when they do not. */
export function selectOriginalPlayback(
  source: VideoSource,
): 'direct' | 'remux' | null {
  const { format, video, audioTracks, startMs } = source;
  if (!isUniversalVideo(video) || !isUniversalAudio(audioTracks)) {
    return null;
  }
  if (format === 'mov' && startMs === 0 && showsSameColors(video)) {
    return 'direct';
  }
  // AVI has no presentation times to copy.
  return format === 'avi' ? null : 'remux';
}

/** States the colours that the renditions assumed. */
function buildTaggingFilter(video: VideoTrack): string {
  const options = [
    `colour_primaries=${getColorCode('primaries', video.color.primaries)}`,
    `transfer_characteristics=${getColorCode('transfer', 'bt709')}`,
    `matrix_coefficients=${getColorCode('matrix', resolveMatrix(video))}`,
  ];
  return `h264_metadata=${options.join(':')}`;
}

function buildSoundArguments(source: VideoSource, hasGaps: boolean): string[] {
  const [mix] = listMixes(source.audioTracks);
  if (!mix) {
    return [];
  }
  return hasGaps
    ? [
        '-filter_complex',
        buildAudioChains(source, mix, ['sound']).join(';'),
        ...buildAacArguments('sound', AUDIO_KILOBIT_RATE),
      ]
    : ['-map', `0:${mix[0].track.streamIndex}`, '-c:a', 'copy'];
}

/** Copies the streams into a tagged MP4 that starts at time 0. Sound with gaps is encoded, to fill them. */
export function planRemux(
  source: VideoSource,
  hasSoundGaps: boolean,
): string[] {
  const { location, video } = source;
  return [
    ...buildInputArguments(location),
    ...['-map', `0:${video.streamIndex}`, '-c:v', 'copy'],
    ...(showsSameColors(video) ? [] : ['-bsf:v', buildTaggingFilter(video)]),
    ...buildSoundArguments(source, hasSoundGaps),
    ...MP4_OUTPUT_ARGUMENTS,
    REMUX_FILE_NAME,
  ];
}

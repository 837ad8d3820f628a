import { buildInputArguments } from '../ffmpeg';
import type { AudioTrack, VideoSource, VideoTrack } from '../source';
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
    !video.isInterlaced &&
    !video.isHdr
  );
}

/** Players pick one of several tracks, and would drop the rest. */
function isUniversalAudio(tracks: AudioTrack[]): boolean {
  return (
    tracks.length <= 1 &&
    tracks.every(track => track.codec === 'aac' && track.channelCount <= 2)
  );
}

/** How the source's own streams play on every device; null when they do not. */
export function selectOriginalPlayback(
  source: VideoSource,
): 'direct' | 'remux' | null {
  if (
    !isUniversalVideo(source.video) ||
    !isUniversalAudio(source.audioTracks)
  ) {
    return null;
  }
  if (source.format === 'mov' && source.startMs === 0) {
    return 'direct';
  }
  // AVI has no presentation times to copy.
  return source.format === 'avi' ? null : 'remux';
}

/** Copies the streams into an MP4 that starts at time 0. */
export function planRemux({
  location,
  video,
  audioTracks,
}: VideoSource): string[] {
  return [
    ...buildInputArguments(location),
    ...[video, ...audioTracks].flatMap(track => [
      '-map',
      `0:${track.streamIndex}`,
    ]),
    ...['-c', 'copy', ...MP4_OUTPUT_ARGUMENTS, REMUX_FILE_NAME],
  ];
}

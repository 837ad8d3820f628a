import { toArguments } from '../ffmpeg';
import type { VideoSource, VideoTrack } from '../source';
import {
  buildPictureFilters,
  buildResizeFilters,
  buildVideoInputArguments,
  formatChain,
  type FilterFeatures,
  type GraphBranch,
} from './filters';
import type { VideoFormat } from './videoFormats';
import { buildWatermarkChains } from './watermarkFilters';

// MP4 cannot hold two frames with one timestamp, which browsers' recorders produce.
const DROP_REPEATED_TIMES =
  "select='isnan(prev_selected_pts)+gt(pts,prev_selected_pts)'";

export interface Transcode {
  formats: VideoFormat[];
  /** Select the frames to encode. */
  trimFilters: string[];
  /** With these, the graph has a `tiles` pad. */
  tileFilters?: string[];
  /** Only for a single format. */
  hasWatermark?: boolean;
  otherBranches: GraphBranch[];
  /** A further input, with a graph of its own. */
  otherInputArguments?: string[];
  buildOutputArguments(format: VideoFormat): string[];
}

/**
 * The one chain for all pictures. It converts to the largest of `formats`, and scales each smaller
 * one from the one above. The output pads have the formats' labels.
 */
function buildPictureChains(
  video: VideoTrack,
  { formats, trimFilters, tileFilters, hasWatermark }: Transcode,
  features: FilterFeatures,
): string[] {
  const chains = formats.map((format, index) => {
    const pad = hasWatermark ? 'clean' : format.label;
    const outputs = index > 0 || tileFilters ? [pad, `copy${index}`] : [pad];
    const split = `split=${outputs.length}`;
    return index < formats.length - 1
      ? formatChain(
          [`copy${index + 1}`],
          [...buildResizeFilters(format, features), split],
          outputs,
        )
      : formatChain(
          [`0:${video.streamIndex}`],
          [
            ...trimFilters,
            DROP_REPEATED_TIMES,
            ...buildPictureFilters(video, format, 'bicubic', features),
            split,
          ],
          outputs,
        );
  });
  return [
    ...chains.toReversed(),
    ...formats.flatMap(({ label }) =>
      hasWatermark ? buildWatermarkChains('clean', label) : [],
    ),
    ...(tileFilters ? [formatChain(['copy0'], tileFilters, ['tiles'])] : []),
  ];
}

function buildEncoderArguments(
  { timescale }: VideoTrack,
  { label, crf, maxKilobitRate }: VideoFormat,
): string[] {
  return toArguments({
    map: `[${label}]`,
    'c:v': 'libx264',
    // With the macroblock tree, `superfast` matches `veryfast` in size for a quarter less CPU.
    preset: 'superfast',
    mbtree: 1,
    'rc-lookahead': 10,
    crf,
    'maxrate:v': `${maxKilobitRate}k`,
    'bufsize:v': `${maxKilobitRate}k`,
    // Gives separate runs the same parameter sets, so that their outputs join by copy.
    'x264-params': 'stitchable=1',
    // A keyframe each half second and no B-frames make seeks fast and exact.
    force_key_frames: 'expr:isnan(prev_forced_t)+gte(t,prev_forced_t+0.499)',
    bf: 0,
    // Every frame keeps its timestamp, so all renditions share one timeline.
    fps_mode: 'passthrough',
    // Which of these two time bases a bitstream filter sees depends on FFmpeg's version.
    'enc_time_base:v': `1/${timescale}`,
    video_track_timescale: timescale,
  });
}

export function buildTranscodeArguments(
  source: VideoSource,
  transcode: Transcode,
  features: FilterFeatures,
): string[] {
  const { video } = source;
  const { formats, otherBranches, buildOutputArguments } = transcode;
  const chains = [
    ...buildPictureChains(video, transcode, features),
    ...otherBranches.flatMap(branch => branch.chains),
  ];
  // Deblocking is a fifth of the decoding time, and a strong reduction hides its absence.
  const canSkipDeblocking = formats.every(
    format => video.width >= 3 * format.width,
  );
  return [
    ...(canSkipDeblocking ? ['-skip_loop_filter', 'all'] : []),
    // A change of picture size would restart the filters. Only the deinterlacer needs that.
    ...(video.isInterlaced ? [] : ['-reinit_filter:v', '0']),
    ...buildVideoInputArguments(source),
    ...(transcode.otherInputArguments ?? []),
    ...['-filter_complex', chains.join(';')],
    ...formats.flatMap(format => [
      ...buildEncoderArguments(video, format),
      ...buildOutputArguments(format),
      format.fileName,
    ]),
    ...otherBranches.flatMap(branch => branch.outputArguments),
  ];
}

import { buildInputArguments, toArguments } from '../ffmpeg';
import type { VideoSource, VideoTrack } from '../source';
import {
  buildGraphArguments,
  buildPictureFilters,
  buildResizeFilters,
  buildVideoInputArguments,
  formatChain,
  type FilterFeatures,
  type FilterGraph,
} from './filters';
import type { VideoFormat } from './videoFormats';
import { buildWatermarkChains } from './watermarkFilters';

// MP4 cannot hold two frames with one timestamp, which browsers' recorders produce.
const DROP_REPEATED_TIMES =
  "select='isnan(prev_selected_pts)+gt(pts,prev_selected_pts)'";

/** A copy of the smallest picture. */
export const TILE_INPUT_PAD = 'copy0';

export interface Transcode {
  formats: VideoFormat[];
  /** Select the frames to encode. */
  trimFilters: string[];
  /** Continues the pictures' graph from TILE_INPUT_PAD. */
  tileBranch?: FilterGraph;
  /** Only for a single format. */
  hasWatermark?: boolean;
  /** FFmpeg's inputs from index 1. */
  otherLocations?: string[];
  otherGraphs?: FilterGraph[];
  buildOutputArguments(format: VideoFormat): string[];
}

/**
 * The one chain for all pictures. It converts to the largest of `formats`, and scales each smaller
 * one from the one above. The output pads have the formats' labels.
 */
function buildPictureChains(
  video: VideoTrack,
  { formats, trimFilters, tileBranch, hasWatermark }: Transcode,
  features: FilterFeatures,
): string[] {
  const chains = formats.map((format, index) => {
    const pad = hasWatermark ? 'clean' : format.label;
    const outputs = index > 0 || tileBranch ? [pad, `copy${index}`] : [pad];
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
    ...(tileBranch?.chains ?? []),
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
  const { formats, otherLocations = [], otherGraphs = [] } = transcode;
  const pictureGraph = {
    chains: buildPictureChains(video, transcode, features),
    outputArguments: [
      ...formats.flatMap(format => [
        ...buildEncoderArguments(video, format),
        ...transcode.buildOutputArguments(format),
        format.fileName,
      ]),
      ...(transcode.tileBranch?.outputArguments ?? []),
    ],
  };
  // Deblocking is a fifth of the decoding time, and a strong reduction hides its absence.
  const canSkipDeblocking = formats.every(
    format => video.width >= 3 * format.width,
  );
  return [
    ...(canSkipDeblocking ? ['-skip_loop_filter', 'all'] : []),
    // A change of picture size would restart the filters. Only the deinterlacer needs that.
    ...(video.isInterlaced ? [] : ['-reinit_filter:v', '0']),
    ...buildVideoInputArguments(source),
    ...otherLocations.flatMap(buildInputArguments),
    ...buildGraphArguments([pictureGraph, ...otherGraphs]),
  ];
}

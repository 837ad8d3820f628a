import {
  buildInputArguments,
  toArguments,
  type FfmpegFeatures,
} from '../ffmpeg';
import { isHighDefinition, type Size } from '../sizes';
import type { ColorTags, VideoSource, VideoTrack } from '../source';

export type FilterFeatures = Pick<FfmpegFeatures, 'hasZscale'>;

// The scale filter's names for ffprobe's matrices.
const SCALE_MATRICES: Record<string, string> = {
  bt709: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  smpte240m: 'smpte240m',
  bt2020nc: 'bt2020',
  bt2020c: 'bt2020',
};
const WIDE_PRIMARIES = ['bt2020', 'smpte431', 'smpte432'];
// FFmpeg's own VP8 and VP9 decoders drop the alpha plane.
const ALPHA_DECODERS: Record<string, string> = {
  vp8: 'libvpx',
  vp9: 'libvpx-vp9',
};

export const JPEG_OUTPUT_ARGUMENTS = toArguments({
  'frames:v': 1,
  fps_mode: 'passthrough',
  'q:v': 4,
  update: 1,
});

export function buildVideoInputArguments({
  location,
  video,
}: VideoSource): string[] {
  const decoder = video.hasAlpha ? ALPHA_DECODERS[video.codec] : undefined;
  return [
    ...(decoder ? ['-c:v', decoder] : []),
    ...buildInputArguments(location),
  ];
}

/** Players take untagged HD for BT.709, and untagged SD for BT.601. */
function getScaleMatrix(video: VideoTrack): string {
  return (
    SCALE_MATRICES[video.color.matrix ?? ''] ??
    (isHighDefinition(video) ? 'bt709' : 'bt601')
  );
}

/** From PQ or HLG to linear BT.709 light, with HDR reference white (203 nits) as SDR white. */
export function buildToneMapFilters({
  transfer,
  primaries = 'bt2020',
  matrix = 'bt2020nc',
}: ColorTags): string[] {
  return [
    `setparams=color_trc=${transfer}:color_primaries=${primaries}:colorspace=${matrix}`,
    'zscale=t=linear:npl=203',
    'format=gbrpf32le',
    'zscale=p=bt709',
    'tonemap=mobius:param=0.7:desat=0',
  ];
}

function buildColorFilters(
  video: VideoTrack,
  scale: string,
  { hasZscale }: FilterFeatures,
): string[] {
  if (video.isHdr && hasZscale) {
    return [
      scale,
      ...buildToneMapFilters(video.color),
      'zscale=t=bt709:m=bt709:r=tv',
    ];
  }
  const inputScale = `${scale}:in_color_matrix=${getScaleMatrix(video)}`;
  const outputOptions = 'out_color_matrix=bt709:out_range=tv';
  const filters = video.hasAlpha
    ? [
        inputScale,
        'format=gbrap',
        'premultiply=inplace=1',
        `scale=${outputOptions}`,
      ]
    : [`${inputScale}:${outputOptions}`];
  const { primaries = '' } = video.color;
  return WIDE_PRIMARIES.includes(primaries)
    ? [
        ...filters,
        'format=yuv420p',
        `colorspace=all=bt709:iall=bt709:iprimaries=${primaries}`,
      ]
    : filters;
}

/** From any picture to progressive 8-bit BT.709 in square pixels. FFmpeg applies rotation itself. */
export function buildPictureFilters(
  video: VideoTrack,
  { width, height }: Size,
  scaler: 'area' | 'bicubic',
  features: FilterFeatures,
): string[] {
  return [
    ...(video.isInterlaced ? ['bwdif=mode=send_frame:deint=interlaced'] : []),
    ...buildColorFilters(
      video,
      `scale=${width}:${height}:flags=${scaler}`,
      features,
    ),
    'format=yuv420p',
    'setsar=1',
    'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    // HDR metadata, ICC profiles and rotation describe the source, not this picture.
    'sidedata=delete',
  ];
}

/** Resizes the output of `buildPictureFilters`. zscale takes a fifth of scale's time for it. */
export function buildResizeFilters(
  { width, height }: Size,
  { hasZscale }: FilterFeatures,
): string[] {
  return [
    hasZscale
      ? `zscale=${width}:${height}:filter=bicubic`
      : `scale=${width}:${height}:flags=bicubic`,
    'setsar=1',
  ];
}

/** From the output of `buildPictureFilters` to JPEG's full-range BT.601. */
export function buildJpegFilters({ width, height }: Size): string[] {
  return [
    `scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int:in_color_matrix=bt709`,
    'format=gbrp',
    'scale=flags=accurate_rnd:out_color_matrix=bt601:out_range=pc',
    'format=yuvj420p',
    'setsar=1',
  ];
}

/** One chain of a filter graph, such as `[a]split=2[b][c]`. */
export function formatChain(
  inputs: string[],
  filters: string[],
  outputs: string[],
): string {
  const formatPads = (pads: string[]): string =>
    pads.map(pad => `[${pad}]`).join('');
  return formatPads(inputs) + filters.join(',') + formatPads(outputs);
}

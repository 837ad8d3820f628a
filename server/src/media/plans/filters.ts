import { isHdr, resolveMatrix, type ColorTags } from '../colorTags';
import { buildInputArguments, type FfmpegFeatures } from '../ffmpeg';
import type { Size } from '../sizes';
import type { VideoSource, VideoTrack } from '../source';
import { KNEE_LEVEL, REFERENCE_WHITE } from '../toneMapping';

export type FilterFeatures = Pick<FfmpegFeatures, 'hasZscale'>;

/** A filter graph, and the output files that it feeds. */
export interface FilterGraph {
  chains: string[];
  outputArguments: string[];
}

export const TONE_MAP_FILE_NAME = 'tone-map.cube';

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

/** From PQ or HLG to BT.709. `toneMapping.ts` has the same curves, for a build without zscale. */
function buildZscaleToneMap({
  transfer,
  primaries = 'bt2020',
  matrix = 'bt2020nc',
}: ColorTags): string[] {
  return [
    `setparams=color_trc=${transfer}:color_primaries=${primaries}:colorspace=${matrix}`,
    `zscale=t=linear:npl=${REFERENCE_WHITE}`,
    'format=gbrpf32le',
    'zscale=p=bt709',
    `tonemap=mobius:param=${KNEE_LEVEL}:desat=0`,
    'zscale=t=bt709:m=bt709:r=tv',
  ];
}

function buildColorFilters(
  video: VideoTrack,
  scale: string,
  { hasZscale }: FilterFeatures,
): string[] {
  const matrix = SCALE_MATRICES[resolveMatrix(video)] ?? 'auto';
  const inputScale = `${scale}:in_color_matrix=${matrix}`;
  const outputOptions = 'out_color_matrix=bt709:out_range=tv';
  if (isHdr(video.color)) {
    return hasZscale
      ? [scale, ...buildZscaleToneMap(video.color)]
      : [
          inputScale,
          'format=gbrp12le',
          `lut3d=${TONE_MAP_FILE_NAME}`,
          `scale=${outputOptions}`,
        ];
  }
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
  const { activeLineCount: lineCount } = video;
  return [
    ...(lineCount ? [`crop=iw:${lineCount}:0:ih-oh`] : []),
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

/** A change of format in a track restarts only the graphs that read it, and drops what they hold. */
export function buildGraphArguments(graphs: FilterGraph[]): string[] {
  return [
    ...graphs.flatMap(({ chains }) => ['-filter_complex', chains.join(';')]),
    ...graphs.flatMap(graph => graph.outputArguments),
  ];
}

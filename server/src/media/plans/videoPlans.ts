import { uniq } from 'es-toolkit';
import {
  getRenditionScale,
  isResolutionEncoded,
  type VideoResolution,
} from '../../../../domain/renditionSizes';
import { buildInputArguments, formatSeconds, toArguments } from '../ffmpeg';
import { shrinkSize, type PictureFile, type Size } from '../sizes';
import type { Mix } from '../sound/mixes';
import {
  isSpliceableFormat,
  type VideoSource,
  type VideoTrack,
} from '../source';
import { buildAacArguments, buildSoundBranch } from './audioPlans';
import type { FrameRange, VideoPlan } from './encodePlan';
import {
  buildPictureFilters,
  buildResizeFilters,
  buildVideoInputArguments,
  formatChain,
  type FilterFeatures,
  type GraphBranch,
} from './filters';
import {
  buildFragmentArguments,
  formatBitstreamFilters,
  MP4_OUTPUT_ARGUMENTS,
} from './muxing';
import {
  buildSheetBranch,
  buildTileFilters,
  getTileRange,
  planScrubSheet,
  TILES_FILE_NAME,
} from './scrubSheets';

// MP4 cannot hold two frames with one timestamp, which browsers' recorders produce.
const DROP_REPEATED_TIMES =
  "select='isnan(prev_selected_pts)+gt(pts,prev_selected_pts)'";
// Frame times are known to the microsecond, and a time base may be finer.
const TIME_TOLERANCE_MS = 0.004;

interface FormatSettings {
  label: VideoResolution;
  crf: number;
  maxKilobitRate: number;
  audioKilobitRate: number;
}

/** How one resolution is encoded, in the stream and in its rendition alike. */
export type VideoFormat = FormatSettings & PictureFile;

// At 192 kbit/s, FFmpeg's AAC encoder distorts loud sustained sound more than at 128.
const FORMAT_SETTINGS: [FormatSettings, ...FormatSettings[]] = [
  { label: '360p', crf: 26, maxKilobitRate: 600, audioKilobitRate: 128 },
  { label: '720p', crf: 23, maxKilobitRate: 3000, audioKilobitRate: 256 },
  { label: '1080p', crf: 23, maxKilobitRate: 6000, audioKilobitRate: 256 },
];

/** Ascending. */
export function listVideoFormats(size: Size): [VideoFormat, ...VideoFormat[]] {
  const toFormat = (settings: FormatSettings): VideoFormat => ({
    ...settings,
    ...shrinkSize(size, getRenditionScale(size, settings.label), 2),
    fileName: `${settings.label}.mp4`,
  });
  const [lowest, ...higher] = FORMAT_SETTINGS;
  const addsDetail = ({ label }: FormatSettings): boolean =>
    isResolutionEncoded(size, label);
  return [toFormat(lowest), ...higher.filter(addsDetail).map(toFormat)];
}

/** The distinct bit rates of the renditions' sound. */
export function listSoundRates({ video, audioTracks }: VideoSource): number[] {
  return audioTracks.length > 0
    ? uniq(listVideoFormats(video).map(format => format.audioKilobitRate))
    : [];
}

interface Transcode {
  formats: VideoFormat[];
  /** Select the frames to encode. */
  trimFilters: string[];
  /** With these, the graph has a `tiles` pad. */
  tileFilters?: string[];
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
  { formats, trimFilters, tileFilters }: Transcode,
  features: FilterFeatures,
): string[] {
  const chains = formats.map((format, index) => {
    const outputs =
      index > 0 || tileFilters
        ? [format.label, `copy${index}`]
        : [format.label];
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

function buildTranscodeArguments(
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

function toTicks({ video }: VideoSource, timeMs: number): number {
  return Math.round((timeMs * video.timescale) / 1000);
}

interface SoundInput {
  branch: GraphBranch;
  inputArguments?: string[];
  /** The time of the first frame, where no sound in the same input sets the origin. */
  firstFrameMs?: number;
}

/**
 * At a splice, FFmpeg's correction of one track's timestamps shifts the other tracks of that input,
 * and a change of channel layout restarts the whole graph. So the sound gets its own of both.
 */
function planSplicedSound(
  plan: VideoPlan,
  mixes: Mix[],
  pads: string[],
): SoundInput {
  const { location, startMs, video } = plan.source;
  // FFmpeg starts each input at its earliest track in use.
  const soundStartMs = Math.min(
    ...mixes.flat().map(({ track }) => track.startMs),
  );
  const { chains, outputArguments } = buildSoundBranch(plan, mixes, pads, {
    inputIndex: 1,
    originMs: startMs - soundStartMs,
  });
  return {
    branch: { chains: [], outputArguments },
    inputArguments: [
      ...buildInputArguments(location),
      ...['-filter_complex', chains.join(';')],
    ],
    firstFrameMs: video.startMs - startMs,
  };
}

function planSoundInput(
  plan: VideoPlan,
  mixes: Mix[],
  pads: string[],
): SoundInput {
  const { format, audioTracks } = plan.source;
  if (audioTracks.length === 0) {
    return { branch: { chains: [], outputArguments: [] }, firstFrameMs: 0 };
  }
  return isSpliceableFormat(format) && !plan.isSeekable
    ? planSplicedSound(plan, mixes, pads)
    : { branch: buildSoundBranch(plan, mixes, pads) };
}

/** Every rendition and the scrub sheets, from one decode of the whole file. */
export function planRenditions(
  plan: VideoPlan,
  mixes: Mix[],
  features: FilterFeatures,
): string[] {
  const { source } = plan;
  const formats = listVideoFormats(source.video);
  const sheet = planScrubSheet(plan);
  const hasAudio = source.audioTracks.length > 0;
  const soundPads = formats.map(({ label }) => `sound${label}`);
  const { branch, inputArguments, firstFrameMs } = planSoundInput(
    plan,
    mixes,
    soundPads,
  );
  const startArguments =
    firstFrameMs === undefined
      ? []
      : ['-bsf:v', `setts=ts=PTS-STARTPTS+${toTicks(source, firstFrameMs)}`];
  const transcode: Transcode = {
    formats,
    trimFilters: [],
    tileFilters: buildTileFilters(sheet),
    otherBranches: [buildSheetBranch(sheet, 'tiles'), branch],
    otherInputArguments: inputArguments,
    buildOutputArguments: ({ label, audioKilobitRate }) => [
      ...startArguments,
      ...(hasAudio ? buildAacArguments(`sound${label}`, audioKilobitRate) : []),
      ...MP4_OUTPUT_ARGUMENTS,
    ],
  };
  return buildTranscodeArguments(source, transcode, features);
}

/** Moves the packets to the renditions' timeline, where they then fill `range` with no gap. */
function buildRetimingFilter(
  { source, originMs }: VideoPlan,
  { startMs, endMs, frameCount }: FrameRange,
): string {
  const origin = `(${toTicks(source, originMs)})`;
  const start = `if(eq(N,0),${toTicks(source, startMs)},PTS-${origin})`;
  const end = `if(gte(N,${frameCount - 1}),${toTicks(source, endMs)},NEXT_PTS-${origin})`;
  return formatBitstreamFilters([
    `setts=ts=${start}:duration=max(1,${end}-${start})`,
  ]);
}

/** The picture of `range`, as fragment `index` of each of `formats`. */
export function planFragments(
  plan: VideoPlan,
  range: FrameRange,
  index: number,
  outputs: Pick<Transcode, 'formats'> & Partial<Transcode>,
  features: FilterFeatures,
): string[] {
  const formatSourceTime = (timeMs: number): string =>
    formatSeconds(plan.originMs + timeMs);
  const start = formatSourceTime(range.startMs - TIME_TOLERANCE_MS);
  const end = formatSourceTime(range.endMs - TIME_TOLERANCE_MS);
  const seekTime = formatSourceTime(range.seekMs + TIME_TOLERANCE_MS);
  const transcode: Transcode = {
    trimFilters: [`trim=start=${start}:end=${end}`],
    otherBranches: [],
    buildOutputArguments: () => [
      ...['-bsf:v', buildRetimingFilter(plan, range)],
      ...buildFragmentArguments(index),
    ],
    ...outputs,
  };
  return [
    '-copyts',
    ...(range.seekMs > 0
      ? ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', seekTime]
      : []),
    ...buildTranscodeArguments(plan.source, transcode, features),
  ];
}

export function hasTiles(plan: VideoPlan, piece: FrameRange): boolean {
  const { first, end } = getTileRange(planScrubSheet(plan), piece);
  return end > first;
}

/** One piece of every rendition's picture, and its scrub tiles, from one decode. */
export function planPiece(
  plan: VideoPlan,
  piece: FrameRange,
  index: number,
  features: FilterFeatures,
): string[] {
  const sheet = planScrubSheet(plan);
  const tileOutput = toArguments({
    map: '[tiles]',
    fps_mode: 'passthrough',
    'q:v': 2,
    f: 'mjpeg',
  });
  const outputs = {
    formats: listVideoFormats(plan.source.video),
    ...(hasTiles(plan, piece) && {
      tileFilters: buildTileFilters(
        sheet,
        getTileRange(sheet, piece),
        plan.originMs,
      ),
      otherBranches: [
        { chains: [], outputArguments: [...tileOutput, TILES_FILE_NAME] },
      ],
    }),
  };
  return planFragments(plan, piece, index, outputs, features);
}

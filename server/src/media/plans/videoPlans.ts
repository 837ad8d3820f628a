import { clamp } from 'es-toolkit';
import {
  getRenditionScale,
  isResolutionEncoded,
  type VideoResolution,
} from '../../../../domain/renditionSizes';
import type { ScrubSheet } from '../../../../domain/schemas/media';
import { toArguments } from '../ffmpeg';
import { fitLongSide, shrinkSize, type PictureFile, type Size } from '../sizes';
import type { VideoSource } from '../source';
import {
  buildAacArguments,
  buildAudioChain,
  MP4_OUTPUT_ARGUMENTS,
} from './audioPlans';
import {
  buildJpegFilters,
  buildPictureFilters,
  buildResizeFilters,
  buildVideoInputArguments,
  formatChain,
  JPEG_OUTPUT_ARGUMENTS,
  type FilterFeatures,
} from './filters';

export const SCRUB_SHEET_FILE_NAME = 'scrub.jpg';

const TILE_LONG_SIDE = 192;
const MIN_TILE_COUNT = 100;
const MAX_TILE_COUNT = 400;

// MP4 cannot hold two frames with one timestamp, which browsers' recorders produce.
const DROP_REPEATED_TIMES =
  "select='isnan(prev_selected_pts)+gt(pts,prev_selected_pts)'";

interface RungSettings {
  label: VideoResolution;
  crf: number;
  audioKilobitRate: number;
}

export type Rung = RungSettings & PictureFile;
export type SheetLayout = Omit<ScrubSheet, 'key'>;

const LADDER: [RungSettings, ...RungSettings[]] = [
  { label: '360p', crf: 26, audioKilobitRate: 128 },
  { label: '720p', crf: 23, audioKilobitRate: 192 },
  { label: '1080p', crf: 23, audioKilobitRate: 192 },
];

/** Ascending. */
export function listRungs(size: Size): [Rung, ...Rung[]] {
  const toRung = (settings: RungSettings): Rung => ({
    ...settings,
    ...shrinkSize(size, getRenditionScale(size, settings.label), 2),
    fileName: `${settings.label}.mp4`,
  });
  const [lowest, ...higher] = LADDER;
  const addsDetail = ({ label }: RungSettings): boolean =>
    isResolutionEncoded(size, label);
  return [toRung(lowest), ...higher.filter(addsDetail).map(toRung)];
}

/** About a tile a second, and at most one a frame. */
export function planScrubSheet(
  size: Size,
  durationMs: number,
  frameCount: number,
): SheetLayout {
  const tileCount = Math.min(
    frameCount,
    clamp(Math.round(durationMs / 1000), MIN_TILE_COUNT, MAX_TILE_COUNT),
  );
  const columnCount = Math.ceil(Math.sqrt(tileCount));
  const tile = fitLongSide(size, TILE_LONG_SIDE, 2);
  return {
    tileCount,
    columnCount,
    rowCount: Math.ceil(tileCount / columnCount),
    tileWidth: tile.width,
    tileHeight: tile.height,
    intervalMs: durationMs / tileCount,
  };
}

function buildSheetFilters(sheet: SheetLayout): string[] {
  return [
    // Rounding up selects the frame that is on screen at each tile's time.
    `fps=1000/${sheet.intervalMs}:start_time=0:round=up:eof_action=pass`,
    ...buildJpegFilters({ width: sheet.tileWidth, height: sheet.tileHeight }),
    // The sound may outlast the picture.
    `tpad=stop_mode=clone:stop=${sheet.tileCount}`,
    `trim=end_frame=${sheet.tileCount}`,
    `tile=${sheet.columnCount}x${sheet.rowCount}`,
  ];
}

/** Encodes the pads `video<label>` and `audio<label>`. */
function buildRungArguments(
  { video, audioTracks }: VideoSource,
  rung: Rung,
): string[] {
  return [
    ...toArguments({
      map: `[video${rung.label}]`,
      'c:v': 'libx264',
      // With the macroblock tree, `superfast` matches `veryfast` in size for a quarter less CPU.
      preset: 'superfast',
      mbtree: 1,
      'rc-lookahead': 10,
      crf: rung.crf,
      // A keyframe each half second and no B-frames make seeks fast and exact.
      force_key_frames: 'expr:isnan(prev_forced_t)+gte(t,prev_forced_t+0.499)',
      bf: 0,
      // Every frame keeps its timestamp, so all renditions share one timeline.
      fps_mode: 'passthrough',
      'enc_time_base:v': video.timeBase,
    }),
    ...(audioTracks.length > 0
      ? buildAacArguments(`audio${rung.label}`, rung.audioKilobitRate)
      : []),
    ...MP4_OUTPUT_ARGUMENTS,
    rung.fileName,
  ];
}

function buildTranscodeArguments(
  source: VideoSource,
  rungs: Rung[],
  videoChains: string[],
): string[] {
  const audioPads = rungs.map(rung => `audio${rung.label}`);
  const audioChains =
    source.audioTracks.length > 0 ? [buildAudioChain(source, audioPads)] : [];
  return [
    // A change of picture size would restart the filters. Only the deinterlacer needs that.
    ...(source.video.isInterlaced ? [] : ['-reinit_filter:v', '0']),
    ...buildVideoInputArguments(source),
    ...['-filter_complex', [...videoChains, ...audioChains].join(';')],
    ...rungs.flatMap(rung => buildRungArguments(source, rung)),
  ];
}

function buildDecodeChain(
  { video, audioTracks }: VideoSource,
  pictureFilters: string[],
  outputs: string[],
): string {
  return formatChain(
    [`0:${video.streamIndex}`],
    [
      DROP_REPEATED_TIMES,
      // With no sound to start at time 0, the picture must.
      ...(audioTracks.length === 0 ? ['setpts=PTS-STARTPTS'] : []),
      ...pictureFilters,
      `split=${outputs.length}`,
    ],
    outputs,
  );
}

/** The lowest rung and the scrub sheet, from one decode. */
export function planFirstRung(
  source: VideoSource,
  rung: Rung,
  sheet: SheetLayout,
  features: FilterFeatures,
): string[] {
  const { video } = source;
  const pictureFilters = buildPictureFilters(video, rung, 'area', features);
  // Deblocking is a fifth of the decoding time, and a strong reduction hides its absence.
  const canSkipDeblocking = video.width >= 2 * rung.width;
  return [
    ...(canSkipDeblocking ? ['-skip_loop_filter', 'all'] : []),
    ...buildTranscodeArguments(
      source,
      [rung],
      [
        buildDecodeChain(source, pictureFilters, [
          `video${rung.label}`,
          'tiles',
        ]),
        formatChain(['tiles'], buildSheetFilters(sheet), ['sheet']),
      ],
    ),
    ...['-map', '[sheet]', ...JPEG_OUTPUT_ARGUMENTS, SCRUB_SHEET_FILE_NAME],
  ];
}

/** `rungs`, in ascending order, from one decode and one colour conversion. */
export function planHigherRungs(
  source: VideoSource,
  rungs: Rung[],
  features: FilterFeatures,
): string[] {
  const largestSize = rungs.at(-1) ?? source.video;
  return buildTranscodeArguments(source, rungs, [
    buildDecodeChain(
      source,
      buildPictureFilters(source.video, largestSize, 'bicubic', features),
      rungs.map(rung => `picture${rung.label}`),
    ),
    ...rungs.map(rung =>
      formatChain(
        [`picture${rung.label}`],
        buildResizeFilters(rung, features),
        [`video${rung.label}`],
      ),
    ),
  ]);
}

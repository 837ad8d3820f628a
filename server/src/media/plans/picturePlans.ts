import { toArguments } from '../ffmpeg';
import { SAMPLE_SIZE } from '../frameContent';
import type { PictureFile } from '../sizes';
import type { VideoSource } from '../source';
import {
  buildJpegFilters,
  buildPictureFilters,
  buildVideoInputArguments,
  formatChain,
  type FilterFeatures,
} from './filters';

export const STILL_FILE_NAME = 'still.png';
/** The poster as the input of `classifyFrame`. */
export const SAMPLE_FILE_NAME = 'sample.rgb';

export const JPEG_OUTPUT_ARGUMENTS = toArguments({
  'frames:v': 1,
  fps_mode: 'passthrough',
  'q:v': 4,
  update: 1,
});

export interface PosterPosition {
  timeMs: number;
  /** Takes the keyframe before `timeMs`, which needs no other frame decoded. */
  snapsToKeyframe: boolean;
}

/** One frame as each of `files`, which ascend in size. */
export function planPoster(
  source: VideoSource,
  files: PictureFile[],
  { timeMs, snapsToKeyframe }: PosterPosition,
  features: FilterFeatures,
): string[] {
  const { video } = source;
  const pads = ['sample', ...files.map((_file, index) => `picture${index}`)];
  const chains = [
    formatChain(
      [`0:${video.streamIndex}`],
      [
        ...buildPictureFilters(video, files.at(-1) ?? video, 'area', features),
        `split=${pads.length}`,
      ],
      pads,
    ),
    formatChain(
      ['sample'],
      [
        `scale=${SAMPLE_SIZE.width}:${SAMPLE_SIZE.height}:flags=area`,
        'format=rgb24',
      ],
      ['rgb'],
    ),
    ...files.map((file, index) =>
      formatChain([`picture${index}`], buildJpegFilters(file), [
        `jpeg${index}`,
      ]),
    ),
  ];
  return [
    // Frame threads would decode several frames before returning the first.
    ...(snapsToKeyframe ? ['-noaccurate_seek', '-thread_type', 'slice'] : []),
    ...(timeMs > 0 ? ['-ss', (timeMs / 1000).toFixed(3)] : []),
    ...buildVideoInputArguments(source),
    ...['-filter_complex', chains.join(';')],
    ...toArguments({
      map: '[rgb]',
      'frames:v': 1,
      fps_mode: 'passthrough',
      f: 'rawvideo',
    }),
    SAMPLE_FILE_NAME,
    ...files.flatMap((file, index) => [
      '-map',
      `[jpeg${index}]`,
      ...JPEG_OUTPUT_ARGUMENTS,
      file.fileName,
    ]),
  ];
}

/** Converts a still that only FFmpeg reads, such as BMP, DPX or JPEG 2000, to a PNG. */
export function planStill(source: VideoSource): string[] {
  return [
    ...buildVideoInputArguments(source),
    ...toArguments({
      'frames:v': 1,
      pix_fmt: 'rgba',
      compression_level: 1,
      update: 1,
    }),
    STILL_FILE_NAME,
  ];
}

import { availableParallelism } from 'node:os';
import { buildInputArguments, toArguments } from '../ffmpeg';
import type { Size } from '../sizes';
import type { Rectangle } from './picture/planes';
import { SAMPLE_RATE } from './sound/spectrogram';

const SAMPLED_SECONDS = 60;
// Both versions decode at once. Threads beyond the cores only add switching.
const DECODER_THREADS = availableParallelism() < 4 ? 1 : 2;

function buildFrameOutputArguments(crop: Rectangle, size: Size): string[] {
  return toArguments({
    map: '0:v:0',
    vf: `crop=${crop.width}:${crop.height}:${crop.x}:${crop.y}:exact=1,scale=${size.width}:${size.height}:flags=area`,
    pix_fmt: 'yuv420p',
    fps_mode: 'passthrough',
    threads: 1,
    f: 'rawvideo',
  });
}

/** Every frame's `crop`, reduced to `size`. */
export function planFrameDecode(
  path: string,
  crop: Rectangle,
  size: Size,
  outputPath: string,
): string[] {
  return [
    ...toArguments({ threads: DECODER_THREADS, filter_threads: 1 }),
    ...buildInputArguments(path),
    ...buildFrameOutputArguments(crop, size),
    outputPath,
  ];
}

/** As `planFrameDecode`, for only the keyframes of the clip's beginning. */
export function planKeyframeDecode(
  ...plan: Parameters<typeof planFrameDecode>
): string[] {
  return [
    ...toArguments({ skip_frame: 'nokey', t: SAMPLED_SECONDS }),
    ...planFrameDecode(...plan),
  ];
}

/** Mono samples from time 0. */
export function planSoundDecode(path: string, outputPath: string): string[] {
  return [
    ...buildInputArguments(path),
    ...toArguments({
      map: '0:a:0',
      af: `aresample=${SAMPLE_RATE}:first_pts=0:async=1:filter_size=16`,
      ac: 1,
      f: 's16le',
    }),
    outputPath,
  ];
}

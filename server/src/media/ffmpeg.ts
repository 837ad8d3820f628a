import { execa } from 'execa';
import { once } from 'es-toolkit';
import { runTool, type ToolContext } from './runTool';

// Self-contained formats only. Playlists and scripts (hls, dash, concat, imf…) name other files.
const ALLOWED_FORMATS = [
  'mov,matroska,avi,mxf,mpegts,mpeg,mpegvideo,flv,asf,ogg,dv,gxf,ivf,nut,rm,yuv4mpegpipe,apng',
  'wav,w64,aiff,caf,flac,mp3,aac,ac3,eac3,dts,amr,ape,wv,au,dsf',
  'bmp_pipe,dpx_pipe,exr_pipe,j2k_pipe,psd_pipe,ppm_pipe,pgm_pipe,sgi_pipe',
].join(',');

export interface FfmpegFeatures {
  isInstalled: boolean;
  /** Tone mapping needs the zscale filter, which some builds omit. */
  hasZscale: boolean;
}

export const detectFfmpeg = once(async (): Promise<FfmpegFeatures> => {
  const [filters, ffprobe] = await Promise.all([
    execa('ffmpeg', ['-hide_banner', '-filters'], { reject: false }),
    execa('ffprobe', ['-version'], { reject: false }),
  ]);
  const isInstalled = !filters.failed && !ffprobe.failed;
  return {
    isInstalled,
    hasZscale: isInstalled && filters.stdout.includes(' zscale '),
  };
});

/** Opens `path` so that its content cannot make FFmpeg read another file or address. */
export function buildInputArguments(path: string): string[] {
  return [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    ALLOWED_FORMATS,
    '-i',
    `file:${path}`,
  ];
}

/** `{ crf: 23 }` becomes `['-crf', '23']`. */
export function toArguments(
  options: Record<string, string | number>,
): string[] {
  return Object.entries(options).flatMap(([name, value]) => [
    `-${name}`,
    String(value),
  ]);
}

export async function runFfmpeg(
  context: ToolContext,
  args: string[],
): Promise<void> {
  await runTool(context, 'ffmpeg', ['-nostdin', '-y', '-v', 'error', ...args]);
}

import { execa } from 'execa';
import { once } from 'es-toolkit';
import { runTool, type ToolContext } from './runTool';

// Self-contained formats only. Playlists and scripts (hls, dash, concat, imf…) name other files.
const ALLOWED_FORMATS = [
  'mov,matroska,avi,mxf,mpegts,mpeg,mpegvideo,flv,asf,ogg,dv,gxf,ivf,nut,rm,yuv4mpegpipe,apng',
  'wav,w64,aiff,caf,flac,mp3,aac,ac3,eac3,dts,amr,ape,wv,au,dsf',
  'bmp_pipe,dpx_pipe,j2k_pipe,ppm_pipe,pgm_pipe,sgi_pipe',
].join(',');

// Up to this length, reading past another track's bytes is faster than a new request.
const MAX_SKIPPED_BYTES = 4 * 1024 * 1024;

/** The channels of each layout that FFmpeg has a name for. */
export type ChannelLayouts = ReadonlyMap<string, string[]>;

export interface FfmpegFeatures {
  isInstalled: boolean;
  /** Some builds omit the zscale filter, which resizes and tone-maps faster. */
  hasZscale: boolean;
  channelLayouts: ChannelLayouts;
}

/** `text` has lines such as `2.1  FL+FR+LFE`. */
function parseChannelLayouts(text = ''): ChannelLayouts {
  return new Map(
    [...text.matchAll(/^(\S+) +([A-Z\d+]+)$/gm)].map(
      ([, name = '', channels = '']) => [name, channels.split('+')],
    ),
  );
}

export const detectFfmpeg = once(async (): Promise<FfmpegFeatures> => {
  const [filters, layouts] = await Promise.all([
    execa('ffmpeg', ['-hide_banner', '-filters'], { reject: false }),
    execa('ffprobe', ['-hide_banner', '-layouts'], { reject: false }),
  ]);
  const isInstalled = !filters.failed && !layouts.failed;
  return {
    isInstalled,
    hasZscale: isInstalled && filters.stdout.includes(' zscale '),
    channelLayouts: parseChannelLayouts(layouts.stdout),
  };
});

export function isRemoteLocation(location: string): boolean {
  return location.startsWith('http://');
}

/** Opens `location` so that its content cannot make FFmpeg read another file or address. */
export function buildInputArguments(location: string): string[] {
  return toArguments({
    format_whitelist: ALLOWED_FORMATS,
    ...(isRemoteLocation(location)
      ? {
          protocol_whitelist: 'http,tcp',
          // Any value but an http URL overrides the environment's proxy.
          http_proxy: 'none',
          short_seek_size: MAX_SKIPPED_BYTES,
          i: location,
        }
      : { protocol_whitelist: 'file', i: `file:${location}` }),
  });
}

export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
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

export interface FfmpegProgress {
  frameCount: number;
  timeMs: number;
}

function parseProgress(report: string): FfmpegProgress {
  return {
    frameCount: Number(/^frame=(\d+)/m.exec(report)?.[1] ?? 0),
    timeMs: Number(/^out_time_us=(\d+)/m.exec(report)?.[1] ?? 0) / 1000,
  };
}

export async function runFfmpeg(
  context: ToolContext,
  args: string[],
  onProgress?: (progress: FfmpegProgress) => void,
): Promise<void> {
  await runTool(
    context,
    'ffmpeg',
    [
      ...['-nostdin', '-y', '-v', 'error'],
      ...(onProgress ? ['-progress', 'pipe:1'] : []),
      ...args,
    ],
    report => onProgress?.(parseProgress(report)),
  );
}

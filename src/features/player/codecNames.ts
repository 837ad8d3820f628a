/** FFmpeg's names that are not just the usual name in lower case. */
const CODEC_NAMES: Record<string, string> = {
  ac3: 'AC-3',
  eac3: 'E-AC-3',
  h264: 'H.264',
  prores: 'ProRes',
  dnxhd: 'DNxHD',
  jxl: 'JPEG XL',
  mjpeg: 'Motion JPEG',
  mpeg2video: 'MPEG-2',
  mpeg4: 'MPEG-4',
  opus: 'Opus',
  vorbis: 'Vorbis',
  webp: 'WebP',
};

export function formatCodec(codec: string): string {
  const pcmBitDepth = /^pcm_[suf](\d+)/.exec(codec)?.[1];
  return pcmBitDepth
    ? `PCM ${pcmBitDepth}-bit`
    : (CODEC_NAMES[codec] ?? codec.toUpperCase());
}

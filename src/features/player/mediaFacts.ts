import { compact, round } from 'es-toolkit';
import type { Media } from '../../../domain/schemas/media';
import { formatClockDuration } from '../../../domain/timeFormat';
import { i18n } from '../../i18n';
import { formatBytes } from '../../shared/format';

/** FFmpeg's names that are not just the usual name in lower case. */
const CODEC_NAMES: Record<string, string> = {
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

interface Fact {
  label: string;
  value: string;
}

function formatCodec(codec: string): string {
  const pcmBitDepth = /^pcm_[suf](\d+)/.exec(codec)?.[1];
  return pcmBitDepth
    ? `PCM ${pcmBitDepth}-bit`
    : (CODEC_NAMES[codec] ?? codec.toUpperCase());
}

/** The technical details that apply to this kind of media. */
export function listMediaFacts(media: Media): Fact[] {
  const t = i18n.getFixedT(null, 'player', 'info');
  const { kind, width, height, durationMs, frameTiming: timing, codec } = media;
  return compact([
    { label: t('size'), value: formatBytes(media.sizeBytes) },
    width &&
      height && {
        label: t('dimensions'),
        value: t('dimensionsValue', { width, height }),
      },
    durationMs !== null && {
      label: t('duration'),
      value: timing
        ? t('durationWithFrames', {
            duration: formatClockDuration(durationMs),
            count: timing.frameCount,
          })
        : formatClockDuration(durationMs),
    },
    timing && {
      label: t('frameRate'),
      value: t(timing.frameTimesKey ? 'variableRate' : 'constantRate', {
        rate: round(timing.rateNumerator / timing.rateDenominator, 3),
      }),
    },
    timing?.startTimecode && {
      label: t('startTimecode'),
      value: timing.startTimecode,
    },
    codec
      ? { label: t('codec'), value: formatCodec(codec) }
      : { label: t('format'), value: media.mime },
    media.hdr && { label: t('dynamicRange'), value: t('hdr') },
    kind === 'video' &&
      codec &&
      !media.hasAudio && { label: t('sound'), value: t('noSound') },
  ]);
}

import { compact, round } from 'es-toolkit';
import type { FrameRate } from '../../../domain/frames';
import type { Media } from '../../../domain/schemas/media';
import {
  buildSoundTiming,
  formatClockDuration,
  formatSmpte,
} from '../../../domain/timeFormat';
import { i18n } from '../../i18n';
import { formatBytes } from '../../shared/format';
import { formatCodec } from './codecNames';
import { listSoundFacts } from './soundFacts';

export interface Fact {
  label: string;
  value: string;
}

function getFramesPerSecond(rate: FrameRate): number {
  return round(rate.rateNumerator / rate.rateDenominator, 3);
}

/** The technical details that apply to this kind of media. */
export function listMediaFacts(media: Media): Fact[] {
  const t = i18n.getFixedT(null, 'player', 'info');
  const { kind, width, height, durationMs, frameTiming: timing, codec } = media;
  return compact([
    { label: t('size'), value: formatBytes(media.sizeBytes) },
    media.pageCount && { label: t('pages'), value: String(media.pageCount) },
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
        rate: getFramesPerSecond(timing),
      }),
    },
    timing?.startTimecode && {
      label: t('startTimecode'),
      value: timing.startTimecode,
    },
    media.soundStart && {
      label: t('startTimecode'),
      value: t('timecodeAtRate', {
        timecode: formatSmpte(buildSoundTiming(media.soundStart), 0),
        rate: getFramesPerSecond(media.soundStart),
      }),
    },
    codec
      ? { label: t('codec'), value: formatCodec(codec) }
      : { label: t('format'), value: media.mime },
    media.hdr && { label: t('dynamicRange'), value: t('hdr') },
    kind === 'video' &&
      codec &&
      !media.hasAudio && { label: t('sound'), value: t('noSound') },
    ...listSoundFacts(media),
  ]);
}

import { compact } from 'es-toolkit';
import type { Programme } from '../../../domain/schemas/media';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'playback', 'sound');

export function joinDetails(
  details: (string | false | null | undefined)[],
): string {
  return compact(details).join(' · ');
}

export function formatLayout(layout: string): string {
  return layout === 'mono' || layout === 'stereo' ? t(layout) : layout;
}

/** `Channel 3`, or `Channels 1–2, 7–8`. */
export function formatChannels({ channelNumbers: numbers }: Programme): string {
  const starts = numbers.filter(number => !numbers.includes(number - 1));
  const ends = numbers.filter(number => !numbers.includes(number + 1));
  const ranges = starts.map((start, index) =>
    start === ends[index] ? start : `${start}–${ends[index]}`,
  );
  return t('channels', { count: numbers.length, ranges: ranges.join(', ') });
}

/** As much as tells `programme` from the others of its file. */
export function formatProgrammeName(
  programme: Programme,
  programmes: Programme[],
): string {
  const formatLabels = ({ title, language, layout }: Programme): string =>
    joinDetails([
      programmes.some(other => other.language !== language) &&
        !title?.includes(language ?? '') &&
        language,
      title ?? (layout && formatLayout(layout)),
    ]);
  const name = formatLabels(programme);
  const [firstChannel = 0] = programme.channelNumbers;
  // Unlabelled channels are offered together and in pairs, and only their numbers are known.
  const lookalikes = programmes.filter(
    other =>
      formatLabels(other) === name ||
      (!programme.title && other.channelNumbers.includes(firstChannel)),
  );
  return name && lookalikes.length === 1 ? name : formatChannels(programme);
}

export function formatLevel(
  level: number | null,
  unit: 'loudness' | 'truePeak',
): string | null {
  return level === null
    ? null
    : t(unit, { level: level.toFixed(1).replace('-', '−') });
}

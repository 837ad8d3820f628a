import { compact, uniq } from 'es-toolkit';
import type {
  Media,
  Programme,
  SoundTrack,
} from '../../../domain/schemas/media';
import { i18n } from '../../i18n';
import {
  formatLayout,
  formatLevel,
  formatProgrammeName,
  joinDetails,
} from '../playback/soundNames';
import { formatCodec } from './codecNames';
import type { Fact } from './mediaFacts';

const t = i18n.getFixedT(null, 'player', 'info');

function formatTrackLayout({ layout, channelCount }: SoundTrack): string {
  return layout ? formatLayout(layout) : t('channelCount', { channelCount });
}

function formatEncoding({ codec, sampleRate }: SoundTrack): string {
  return joinDetails([
    formatCodec(codec),
    t('sampleRate', { kilohertz: sampleRate / 1000 }),
  ]);
}

/** One row for a single track. Several get a row each, under one with what they have in common. */
function listTrackFacts(tracks: SoundTrack[]): Fact[] {
  const [first, second] = tracks;
  if (!first) {
    return [];
  }
  const hasOneEncoding = uniq(tracks.map(formatEncoding)).length === 1;
  const summary = joinDetails([
    second
      ? t('trackCount', { trackCount: tracks.length })
      : formatTrackLayout(first),
    hasOneEncoding && formatEncoding(first),
  ]);
  const rows = tracks.map((track, index) => ({
    label: t('track', { number: index + 1 }),
    value: joinDetails([
      track.title,
      formatTrackLayout(track),
      track.language,
      !hasOneEncoding && formatEncoding(track),
      track.isSilent && t('silent'),
    ]),
  }));
  return [{ label: t('sound'), value: summary }, ...(second ? rows : [])];
}

/** A line for each programme that has been measured. */
function findLevelFact(
  programmes: Programme[],
  unit: 'loudness' | 'truePeak',
): Fact | null {
  const lines = programmes.map(programme => {
    const { loudnessLufs, truePeakDb } = programme;
    const level = formatLevel(
      unit === 'loudness' ? loudnessLufs : truePeakDb,
      unit,
    );
    return level && programmes.length > 1
      ? joinDetails([formatProgrammeName(programme, programmes), level])
      : level;
  });
  const value = compact(lines).join('\n');
  return value ? { label: t(unit), value } : null;
}

export function listSoundFacts({
  soundTracks = [],
  programmes = [],
}: Media): Fact[] {
  const [summary, ...trackRows] = listTrackFacts(soundTracks);
  return compact([
    summary,
    findLevelFact(programmes, 'loudness'),
    findLevelFact(programmes, 'truePeak'),
    ...trackRows,
  ]);
}

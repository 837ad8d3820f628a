import { useTranslation } from 'react-i18next';
import type { Choice } from '../components/transport/ChoiceButtons';
import {
  canPlayProgramme,
  getProgrammeId,
  listPlayableProgrammes,
} from '../programmeChoice';
import {
  formatChannels,
  formatLevel,
  formatProgrammeName,
  joinDetails,
} from '../soundNames';
import type { Playback } from './usePlayback';
import { useRendition } from './useRendition';

/** Undefined unless the file has several programmes. */
export function useProgrammeChoice(playback: Playback): Choice | undefined {
  const { t } = useTranslation('playback');
  const { programme: current, conditions } = useRendition(playback);
  const { version, setProgrammeId } = playback;
  const programmes = version ? listPlayableProgrammes(version) : [];
  if (!current || programmes.length < 2) {
    return undefined;
  }
  const obstacle = conditions.isOnline ? 'failed' : 'offline';
  const items = programmes.map(programme => {
    const id = getProgrammeId(programme);
    const label = formatProgrammeName(programme, programmes);
    const channels = formatChannels(programme);
    const canPlay = canPlayProgramme(programme, conditions);
    const details = joinDetails([
      label !== channels && channels,
      formatLevel(programme.loudnessLufs, 'loudness'),
      programme.channelNumbers.length > 2 && t('sound.foldedDown'),
    ]);
    return {
      label,
      description: canPlay ? details : t(`resolution.unavailable.${obstacle}`),
      disabled: !canPlay,
      selected: id === getProgrammeId(current),
      onSelect: () => setProgrammeId(id),
    };
  });
  const name = formatProgrammeName(current, programmes);
  return {
    title: t('sound.title'),
    label: t('sound.label', { name }),
    text: name,
    items,
  };
}

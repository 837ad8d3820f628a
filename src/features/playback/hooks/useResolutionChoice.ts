import { maxBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Version } from '../../../../domain/schemas/assets';
import type { Rendition } from '../../../../domain/schemas/media';
import { i18n } from '../../../i18n';
import { formatBytes, formatProcessing } from '../../../shared/format';
import type { Playback } from './usePlayback';
import { useRendition } from './useRendition';
import { findUnavailableReason, RESOLUTIONS } from '../renditionChoice';
import type { Choice } from '../components/transport/ChoiceButtons';

function getRenditionName({ label }: Rendition): string {
  return label === 'original' || label === 'stream'
    ? i18n.t(`resolution.names.${label}`, { ns: 'playback' })
    : label;
}

function describeRendition(version: Version, label: string): string {
  const rendition = version.renditions.find(item => item.label === label);
  if (!rendition?.width || !rendition.height) {
    return '';
  }
  const details = i18n.t('resolution.details', {
    ns: 'playback',
    width: rendition.width,
    height: rendition.height,
    size: formatBytes(rendition.sizeBytes),
  });
  const substitute = maxBy(
    version.renditions.filter(({ frameExact }) => frameExact),
    ({ width }) => width ?? 0,
  );
  return rendition.frameExact || !substitute
    ? details
    : i18n.t('resolution.inexact', {
        ns: 'playback',
        details,
        name: getRenditionName(substitute),
      });
}

/** Undefined for anything but a video. */
export function useResolutionChoice(playback: Playback): Choice | undefined {
  const { t } = useTranslation('playback');
  const { programme, rendition, conditions } = useRendition(playback);
  const { version, resolution: requested, setResolution } = playback;
  if (version?.kind !== 'video') {
    return undefined;
  }
  const { renditions } = programme ?? version;
  // A choice made on another asset may not exist for this one.
  const resolution =
    requested === 'auto' ||
    findUnavailableReason(version, requested, conditions, renditions)
      ? 'auto'
      : requested;
  const name = t(`resolution.names.${resolution}`);
  const choice =
    rendition && rendition.label !== resolution
      ? getRenditionName(rendition)
      : undefined;
  const autoChoiceKey =
    rendition?.label === 'stream' ? 'autoStream' : 'autoChoice';
  const autoDescription =
    resolution === 'auto' && choice
      ? t(`resolution.${autoChoiceKey}`, { name: choice })
      : t('resolution.autoHint');

  const items = RESOLUTIONS.map(option => {
    const reason =
      option === 'auto'
        ? null
        : findUnavailableReason(version, option, conditions, renditions);
    const description =
      option === 'auto' ? autoDescription : describeRendition(version, option);
    return {
      label: t(`resolution.names.${option}`),
      description: reason
        ? formatProcessing(
            reason === 'processing' ? version.progress : null,
            t(`resolution.unavailable.${reason}`),
          )
        : description,
      disabled: reason !== null,
      selected: option === resolution,
      onSelect: () => setResolution(option),
    };
  });

  return {
    title: t('resolution.title'),
    label: choice
      ? t('resolution.labelWithChoice', { name, choice })
      : t('resolution.label', { name }),
    text: name,
    caption: choice,
    items,
  };
}

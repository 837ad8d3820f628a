import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Version } from '../../../domain/schemas/assets';
import type { CaptionTrack } from '../../../domain/schemas/captions';
import { i18n } from '../../i18n';
import { CAPTION_KEY } from '../../shared/preferences/preferences';

export const CAPTION_PREFERENCE = {
  key: CAPTION_KEY,
  schema: z
    .object({
      isShown: z.boolean(),
      label: z.string().optional(),
      sourceName: z.string().optional(),
    })
    .catch({ isShown: true }),
};

export interface TrackChoice {
  label: string;
  description: string;
  /** Tells two tracks with one label apart. */
  sourceName: string;
  /** Null while the file is being parsed, or if it cannot be. */
  cuesKey: string | null;
  /** Undefined for a track inside the video. */
  file?: CaptionTrack;
}

/** Caption files first, then the video's own tracks. */
export function listTrackChoices(
  version: Pick<Version, 'captionTracks' | 'textTracks'> | undefined,
): TrackChoice[] {
  const t = i18n.getFixedT(null, 'captions');
  const { captionTracks = [], textTracks = [] } = version ?? {};
  const fileChoices = captionTracks.map(file => {
    const { name, language, cuesKey, error, shareState } = file;
    const state = cuesKey
      ? shareState !== 'shared' && t('track.notShared')
      : (error ?? t('track.parsing'));
    const description = compact([language && name, state]).join(' · ');
    return {
      label: language ?? name,
      description,
      sourceName: name,
      cuesKey,
      file,
    };
  });
  const embeddedChoices = textTracks.map(
    ({ title, language, cuesKey }, index) => {
      const sourceName = t('track.numbered', { number: index + 1 });
      const description = compact([
        language && title,
        t('track.embedded'),
      ]).join(' · ');
      return {
        label: language ?? title ?? sourceName,
        description,
        sourceName,
        cuesKey,
      };
    },
  );
  return [...fileChoices, ...embeddedChoices];
}

/** The track that was last chosen, or one with its label, or the first that has cues. */
export function findPreferredTrack(
  choices: TrackChoice[],
  { label, sourceName }: Partial<Pick<TrackChoice, 'label' | 'sourceName'>>,
): TrackChoice | undefined {
  const readable = choices.filter(choice => choice.cuesKey);
  const matching = readable.filter(choice => choice.label === label);
  return (
    matching.find(choice => choice.sourceName === sourceName) ??
    matching[0] ??
    readable[0]
  );
}

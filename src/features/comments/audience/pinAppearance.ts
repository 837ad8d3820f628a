import type { Audience, Comment } from '../../../../domain/schemas/comments';
import { MEDIA_COLORS } from '../../../shared/theme/palette';

export const PIN_COLORS: Record<Audience, string> = {
  project: MEDIA_COLORS.pin,
  team: MEDIA_COLORS.teamPin,
  share: MEDIA_COLORS.sharePin,
};

interface PinAppearance {
  series: Audience;
  /** The pin's entry under `pins` in the catalogue. A queued pin has no number yet. */
  textKey: Audience | 'unnumbered';
}

/** Only the team reads several series. Anyone else's one series looks like the project's. */
export function getPinAppearance(
  { audience, pinNumber }: Pick<Comment, 'audience' | 'pinNumber'>,
  isTeam: boolean,
): PinAppearance {
  const series = isTeam ? audience : 'project';
  return { series, textKey: pinNumber === null ? 'unnumbered' : series };
}

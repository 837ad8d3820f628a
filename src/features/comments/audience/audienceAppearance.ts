import type {
  Audience,
  ShareAudience,
} from '../../../../domain/schemas/comments';
import { i18n } from '../../../i18n';
import type { IconName } from '../../../shared/ui/Icon';
import type { ThreadAudience } from '../drafts/drafts';

const AUDIENCE_ICONS: Record<Audience, IconName> = {
  project: 'group-outline',
  team: 'lock-outline',
  share: 'link',
};

interface AudienceAppearance {
  icon: IconName;
  label: string;
  /** A sentence that says who reads the thread. */
  description: string;
}

export function getAudienceAppearance(
  { audience, shareId }: ThreadAudience,
  shares: ShareAudience[],
): AudienceAppearance {
  const title = shares.find(share => share.shareId === shareId)?.title;
  return {
    icon: AUDIENCE_ICONS[audience],
    label: title ?? i18n.t(`comments:audience.${audience}`),
    description: title
      ? i18n.t('comments:audience.readers.namedShare', { title })
      : i18n.t(`comments:audience.readers.${audience}`),
  };
}

import { format } from 'date-fns/format';
import type {
  Audience,
  ShareAudience,
} from '../../../../domain/schemas/comments';
import { findTitleNumber } from '../../../../domain/shareTitles';
import { truncateCharacters } from '../../../../domain/text';
import { i18n } from '../../../i18n';
import { formatDate } from '../../../shared/format';
import type { IconName } from '../../../shared/ui/Icon';
import type { ThreadAudience } from '../drafts/drafts';

// A label is cut at its end, where the number stands.
const MAX_NUMBERED_TITLE_LENGTH = 16;

export const AUDIENCE_ICONS: Record<Audience, IconName> = {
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

/** The share's title, numbered if another share has it too. Undefined if `shares` lacks it. */
export function formatShareName(
  shareId: string | null,
  shares: ShareAudience[] = [],
): string | undefined {
  const share = shares.find(candidate => candidate.shareId === shareId);
  const number = share && findTitleNumber(share, shares);
  if (!number) {
    return share?.title;
  }
  const head = truncateCharacters(share.title, MAX_NUMBERED_TITLE_LENGTH);
  return `${head}${head === share.title ? '' : '…'} (${number})`;
}

/** Who made the share and when, if its title does not identify it. */
export function describeShareOrigin(
  share: ShareAudience,
  shares: ShareAudience[],
): string | undefined {
  if (findTitleNumber(share, shares) === null) {
    return undefined;
  }
  return i18n.t('comments:audience.shareOrigin', {
    name: share.creatorName ?? i18n.t('deletedUser'),
    date: formatDate(share.createdAt),
    time: format(share.createdAt, 'p'),
  });
}

function getShareReach(
  entries: ShareAudience[],
  versionId: string,
): 'live' | 'ended' | 'otherVersion' | 'removed' {
  if (entries.length === 0) {
    return 'removed';
  }
  if (!entries.some(({ isLive }) => isLive)) {
    return 'ended';
  }
  return entries.some(entry => entry.versionId === versionId)
    ? 'live'
    : 'otherVersion';
}

/**
 * Describes a thread on `versionId`. `shares` is undefined while they are unknown, as offline.
 * A share audience without `shareId` is the visitor's own share.
 */
export function getAudienceAppearance(
  { audience, shareId }: ThreadAudience,
  versionId: string,
  shares: ShareAudience[] | undefined,
): AudienceAppearance {
  if (!shareId || !shares) {
    const readers = shareId ? 'unknownShare' : audience;
    return {
      icon: AUDIENCE_ICONS[audience],
      label: i18n.t(`comments:audience.${audience}`),
      description: i18n.t(`comments:audience.readers.${readers}`),
    };
  }
  const entries = shares.filter(share => share.shareId === shareId);
  const reach = getShareReach(entries, versionId);
  const title = formatShareName(shareId, shares) ?? '';
  return {
    icon: reach === 'live' ? AUDIENCE_ICONS.share : 'link-off',
    label: i18n.t(`comments:audience.shareLabels.${reach}`, { title }),
    description: i18n.t(`comments:audience.shareReaders.${reach}`, { title }),
  };
}

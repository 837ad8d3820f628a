import { sortBy, uniqBy } from 'es-toolkit';
import type { ShareAudience } from './schemas/comments';
import { toNameKey } from './text';

type TitledShare = Pick<ShareAudience, 'shareId' | 'title' | 'createdAt'>;

/** Numbers the `shares` of one title from 1, oldest first. Null if the title is unique, or `shares` lacks `share`. */
export function findTitleNumber(
  share: Omit<TitledShare, 'createdAt'>,
  shares: TitledShare[],
): number | null {
  const duplicates = sortBy(
    uniqBy(shares, ({ shareId }) => shareId).filter(
      ({ title }) => toNameKey(title) === toNameKey(share.title),
    ),
    ['createdAt', 'shareId'],
  );
  const index = duplicates.findIndex(
    ({ shareId }) => shareId === share.shareId,
  );
  return duplicates.length > 1 && index >= 0 ? index + 1 : null;
}

import { memoize } from 'es-toolkit';
import type { Asset, Status, Verdict } from '../../../domain/schemas/assets';
import { findConflictingVerdict } from '../../../domain/verdict';
import { i18n } from '../../i18n';
import type { ColorName } from '../../shared/theme/palette';
import type { IconName } from '../../shared/ui/Icon';

export interface StatusAppearance {
  icon: IconName;
  color: ColorName;
  label: string;
}

const STATUS_STYLES: Record<Status, Omit<StatusAppearance, 'label'>> = {
  none: { icon: 'radio-button-unchecked', color: 'inkSoft' },
  in_progress: { icon: 'timelapse', color: 'inProgress' },
  needs_review: { icon: 'visibility', color: 'needsReview' },
  approved: { icon: 'check-circle', color: 'approved' },
  rejected: { icon: 'cancel', color: 'rejected' },
};

/** Memoized, since every tile asks. The language is fixed at startup. */
export const getStatusAppearance = memoize(
  (status: Status): StatusAppearance => ({
    ...STATUS_STYLES[status],
    label: i18n.t(`statuses.${status}`, { ns: 'fields' }),
  }),
);

const describeConflict = memoize((verdict: Exclude<Verdict, 'approved'>) =>
  i18n.t(`conflicts.${verdict}`, { ns: 'fields' }),
);

/** Like `getStatusAppearance`, with a warning where Status says Approved and the verdict does not. */
export function getAssetStatusAppearance(
  asset: Pick<Asset, 'status' | 'verdict'>,
): StatusAppearance & { description: string } {
  const appearance = getStatusAppearance(asset.status);
  const verdict = findConflictingVerdict(asset);
  return verdict
    ? {
        icon: 'error-outline',
        color: 'needsReview',
        label: appearance.label,
        description: describeConflict(verdict),
      }
    : { description: appearance.label, ...appearance };
}

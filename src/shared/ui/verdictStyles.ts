import type { Verdict } from '../../../domain/schemas/assets';
import type { ColorName } from '../theme/palette';
import type { IconName } from './Icon';

export const VERDICT_STYLES: Record<
  Verdict,
  { icon: IconName; color: ColorName }
> = {
  approved: { icon: 'check-circle', color: 'approved' },
  rejected: { icon: 'cancel', color: 'rejected' },
  waiting: { icon: 'schedule-outline', color: 'needsReview' },
};

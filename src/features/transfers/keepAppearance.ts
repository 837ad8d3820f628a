import { i18n } from '../../i18n';
import type { ColorName } from '../../shared/theme/palette';
import type { IconName } from '../../shared/ui/Icon';
import type { KeepStatus } from './offline/keepStatus';

interface KeepAppearance {
  icon: IconName;
  color: ColorName;
  label: string;
}

const APPEARANCES: Record<KeepStatus, Omit<KeepAppearance, 'label'>> = {
  kept: { icon: 'offline-pin', color: 'approved' },
  downloading: { icon: 'downloading', color: 'needsReview' },
  failed: { icon: 'error-outline', color: 'rejected' },
};

export function getKeepAppearance(status: KeepStatus): KeepAppearance {
  return {
    ...APPEARANCES[status],
    label: i18n.t(`transfers:offline.status.${status}`),
  };
}

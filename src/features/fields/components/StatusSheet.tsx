import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canSetStatus,
  type ProjectPermission,
} from '../../../../domain/permissions';
import { STATUSES, type Status } from '../../../../domain/schemas/assets';
import { Icon } from '../../../shared/ui/Icon';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { getStatusAppearance } from '../statusAppearance';

interface Props {
  visible: boolean;
  value: Status | 'mixed';
  permissions: readonly ProjectPermission[];
  onSelect: (status: Status) => void;
  onClose: () => void;
}

/** Offers the statuses that `permissions` allow. */
export function StatusSheet({
  visible,
  value,
  permissions,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('fields');
  const items = STATUSES.filter(status =>
    canSetStatus(permissions, status),
  ).map(status => {
    const { icon, color, label } = getStatusAppearance(status);
    return {
      label,
      leading: <Icon name={icon} color={color} />,
      selected: status === value,
      onSelect: () => onSelect(status),
    };
  });
  return (
    <MenuSheet
      visible={visible}
      title={
        value === 'mixed' ? t('mixedTitle', { name: t('status') }) : t('status')
      }
      items={items}
      onClose={onClose}
    />
  );
}

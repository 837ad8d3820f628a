import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';

export function RebuildSheet({
  visible,
  input: { count },
  onAnswer,
}: DialogProps<{ count: number }, true>): ReactNode {
  const { t } = useTranslation('folders');
  return (
    <ConfirmSheet
      visible={visible}
      title={t('rebuild.title', { count })}
      message={t('rebuild.message')}
      confirmLabel={t('rebuild.confirm')}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(null)}
    />
  );
}

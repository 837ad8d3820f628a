import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { formatNameList, type ReportedItem } from '../bulkReport';

interface ConflictInput {
  items: ReportedItem[];
  folderName: string;
  /** How many other items of the same action have already arrived. */
  doneCount: number;
}

export function ConflictSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<ConflictInput, 'keepBoth'>): ReactNode {
  const { t } = useTranslation('folders');
  const { items, folderName, doneCount } = input;
  const message = t('conflict.message', {
    count: items.length,
    folderName,
    names: formatNameList(items),
  });
  return (
    <ConfirmSheet
      visible={visible}
      title={t('conflict.title', { count: items.length })}
      message={
        doneCount > 0
          ? `${message} ${t('conflict.othersDone', { count: doneCount })}`
          : message
      }
      confirmLabel={t('conflict.keepBoth')}
      onConfirm={() => onAnswer('keepBoth')}
      onClose={() => onAnswer(null)}
    />
  );
}

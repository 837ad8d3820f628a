import type { ReactNode } from 'react';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';

interface Warning {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
}

export function WarningSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<Warning>): ReactNode {
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      {...input}
      onClose={() => onAnswer(null)}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { itemNameSchema } from '../../../../domain/names';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { PromptSheet } from '../../../shared/ui/PromptSheet';

interface NameInput {
  /** Absent for a new folder. */
  currentName?: string;
  /** If it rejects, the sheet stays open and shows why. */
  saveName: (name: string) => Promise<void>;
}

export function NameSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<NameInput>): ReactNode {
  const { t } = useTranslation(['common', 'folders']);
  const isNew = input.currentName === undefined;
  return (
    <PromptSheet
      visible={visible}
      title={t(isNew ? 'folders:newFolder' : 'rename')}
      label={t('name')}
      submitLabel={t(isNew ? 'create' : 'save')}
      initialText={input.currentName}
      schema={itemNameSchema}
      onSubmit={input.saveName}
      onClose={() => onAnswer(null)}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { displayNameSchema } from '../../../../domain/schemas/account';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { PromptSheet } from '../../../shared/ui/PromptSheet';

export function GuestNameSheet({
  visible,
  input: currentName,
  onAnswer,
}: DialogProps<string | null, string>): ReactNode {
  const { t } = useTranslation(['shareViewer', 'common']);
  return (
    <PromptSheet
      visible={visible}
      title={t(currentName ? 'identity.changeName' : 'name.title')}
      label={t('name.label')}
      submitLabel={t(currentName ? 'common:save' : 'name.submit')}
      initialText={currentName ?? ''}
      schema={displayNameSchema}
      inputProps={{
        hint: t('name.hint'),
        autoComplete: 'name',
        autoCapitalize: 'words',
      }}
      onSubmit={onAnswer}
      onClose={() => onAnswer(null)}
    />
  );
}

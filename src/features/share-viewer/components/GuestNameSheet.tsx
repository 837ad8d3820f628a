import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { displayNameSchema } from '../../../../domain/schemas/account';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { Button } from '../../../shared/ui/Button';
import { PromptSheet } from '../../../shared/ui/PromptSheet';

interface NameQuestion {
  currentName: string | null;
  suggestedName?: string;
  /** Offers a returning guest their address instead, which answers `useEmail`. */
  canUseEmail?: boolean;
}

export function GuestNameSheet({
  visible,
  input: { currentName, suggestedName, canUseEmail },
  onAnswer,
}: DialogProps<NameQuestion, { name: string } | 'useEmail'>): ReactNode {
  const { t } = useTranslation(['shareViewer', 'common']);
  return (
    <PromptSheet
      visible={visible}
      title={t(currentName ? 'identity.changeName' : 'name.title')}
      label={t('name.label')}
      submitLabel={t(currentName ? 'common:save' : 'name.submit')}
      initialText={currentName ?? suggestedName ?? ''}
      schema={displayNameSchema}
      inputProps={{
        hint: t('name.hint'),
        autoComplete: 'name',
        autoCapitalize: 'words',
      }}
      onSubmit={name => onAnswer({ name })}
      onClose={() => onAnswer(null)}
    >
      {canUseEmail && (
        <Button
          variant="plain"
          label={t('name.useEmail')}
          onPress={() => onAnswer('useEmail')}
        />
      )}
    </PromptSheet>
  );
}

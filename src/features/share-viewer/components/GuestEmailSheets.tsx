import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../domain/emailDomain';
import { signInCodeSchema } from '../../../../domain/schemas/auth';
import { emailSchema } from '../../../../domain/schemas/common';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { Button } from '../../../shared/ui/Button';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { requestEmailCode } from '../api/visitApi';
import { useLink } from '../linkContext';

/** The answer is the address that a code was sent to. */
export function GuestEmailSheet({
  visible,
  input: initialEmail,
  onAnswer,
}: DialogProps<string, string>): ReactNode {
  const { t } = useTranslation(['shareViewer', 'auth']);
  const { session } = useLink();
  return (
    <PromptSheet
      visible={visible}
      title={t('email.title')}
      message={t('email.message')}
      label={t('auth:email')}
      submitLabel={t('email.submit')}
      initialText={initialEmail}
      schema={emailSchema}
      inputProps={{
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      onSubmit={async email => {
        await requestEmailCode(session.api, email);
        onAnswer(formatEmail(email));
      }}
      onClose={() => onAnswer(null)}
    />
  );
}

export function GuestCodeSheet({
  visible,
  input: email,
  onAnswer,
}: DialogProps<string, 'proven' | 'retry'>): ReactNode {
  const { t } = useTranslation(['shareViewer', 'auth']);
  const { session } = useLink();
  return (
    <PromptSheet
      visible={visible}
      title={t('auth:code.title')}
      message={t('email.codeMessage', { email })}
      label={t('auth:code.label')}
      submitLabel={t('email.confirm')}
      schema={signInCodeSchema}
      inputProps={{
        isCode: true,
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
      }}
      onSubmit={async code => {
        await session.proveEmail(code);
        onAnswer('proven');
      }}
      onClose={() => onAnswer(null)}
    >
      <Button
        variant="plain"
        label={t('email.retry')}
        onPress={() => onAnswer('retry')}
      />
    </PromptSheet>
  );
}

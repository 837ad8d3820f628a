import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatEmail } from '../../../../domain/emailDomain';
import { signInCodeSchema } from '../../../../domain/schemas/auth';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Text } from '../../../shared/ui/Text';
import { useShowToast } from '../../../shared/ui/Toast';
import { AuthPage } from './AuthPage';
import { CodeField } from './CredentialFields';

const codeFormSchema = z.object({ code: signInCodeSchema });

interface Props {
  email: string;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({
  email,
  onVerify,
  onResend,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation('auth');
  const showToast = useShowToast();
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    codeFormSchema,
    { code: '' },
    ({ code }) => onVerify(code),
  );
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast({ message: t('code.resent') }),
  });
  return (
    <AuthPage
      title={t('code.title')}
      message={t('code.message', { email: formatEmail(email) })}
    >
      <CodeField
        autoFocus
        control={form.control}
        name="code"
        error={submitError}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('code.submit')}
        busy={isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="outlined"
        label={t('code.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <InlineError message={resend.error && getErrorMessage(resend.error)} />
      <Text size={12} color="inkSoft" centered>
        {t('code.help')}
      </Text>
      <Button variant="quiet" label={t('backToSignIn')} onPress={onBack} />
    </AuthPage>
  );
}

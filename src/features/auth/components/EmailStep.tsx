import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { emailLinkRequestSchema } from '../../../../domain/schemas/auth';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { AuthPage } from './AuthPage';
import { EmailField } from './CredentialFields';

interface Props {
  purpose: 'signUp' | 'resetPassword';
  initialEmail: string;
  onRequestMail: (email: string) => Promise<void>;
  onBack: () => void;
}

export function EmailStep({
  purpose,
  initialEmail,
  onRequestMail,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation('auth');
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    emailLinkRequestSchema,
    { email: initialEmail },
    ({ email }) => onRequestMail(email),
  );
  return (
    <AuthPage title={t(`${purpose}.title`)} message={t(`${purpose}.message`)}>
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        error={submitError}
        onSubmitEditing={submitForm}
      />
      <Button label={t('sendCode')} busy={isSubmitting} onPress={submitForm} />
      <Button variant="quiet" label={t('backToSignIn')} onPress={onBack} />
    </AuthPage>
  );
}

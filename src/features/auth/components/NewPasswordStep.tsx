import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setPasswordRequestSchema } from '../../../../domain/schemas/account';
import type { Session } from '../../../../domain/schemas/auth';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { createDetachedClient, savePassword } from '../api/authApi';
import { AuthPage } from './AuthPage';
import { PasswordField } from './CredentialFields';
import { UsernameField } from './UsernameField';

interface Props {
  serverUrl: string;
  /** Just verified by mail, and not yet stored. */
  session: Session;
  onDone: (session: Session) => Promise<void>;
}

export function NewPasswordStep({
  serverUrl,
  session,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation('auth');
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    setPasswordRequestSchema,
    { password: '' },
    async request => {
      const user = await savePassword(
        createDetachedClient(serverUrl, session),
        request,
      );
      await onDone({ ...session, user });
    },
  );
  return (
    <AuthPage title={t('newPassword.title')} message={t('newPassword.message')}>
      <UsernameField email={session.user.email} />
      <PasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('newPassword.label')}
        autoComplete="new-password"
        error={submitError}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('newPassword.submit')}
        busy={isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="quiet"
        label={t('newPassword.skip')}
        disabled={isSubmitting}
        onPress={() => onDone(session)}
      />
    </AuthPage>
  );
}

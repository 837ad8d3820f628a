import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  displayNameSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../../../domain/schemas/account';
import { ApiClient } from '../../../shared/api/apiClient';
import { useSessionManager } from '../../../shared/api/sessionContext';
import {
  getAccountScope,
  type Account,
} from '../../../shared/api/sessionManager';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { FormField } from '../../../shared/ui/FormField';
import { InlineError } from '../../../shared/ui/InlineError';
import { revokeSession, saveDisplayName, savePassword } from '../api/authApi';
import { AuthPage } from './AuthPage';
import { PasswordField } from './CredentialFields';
import { UsernameField } from './UsernameField';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  password: z
    .string()
    .transform(password => password || undefined)
    .pipe(newPasswordSchema.optional()),
});

/** The last step of sign-up, for an account that has no name yet. */
export function ProfileStep({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('auth');
  const sessionManager = useSessionManager();
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    profileFormSchema,
    { displayName: '', password: '' },
    async ({ displayName, password }) => {
      const api = new ApiClient(
        account.serverUrl,
        sessionManager.createCredentials(getAccountScope(account)),
      );
      if (password) {
        await savePassword(api, { password });
      }
      await sessionManager.updateUser(await saveDisplayName(api, displayName));
    },
  );
  const cancelSignUp = async (): Promise<void> => {
    await sessionManager.clearSession();
    revokeSession(account.serverUrl, account);
  };

  return (
    <AuthPage title={t('profile.title')} message={t('profile.message')}>
      <FormField
        autoFocus
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <UsernameField email={account.user.email} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('profile.password')}
        hint={t('profile.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <InlineError message={submitError} />
      <Button
        label={t('profile.submit')}
        busy={isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="quiet"
        label={t('profile.useAnotherAddress')}
        onPress={cancelSignUp}
      />
    </AuthPage>
  );
}

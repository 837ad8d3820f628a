import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { newPasswordSchema } from '../../../../domain/schemas/account';
import {
  loginRequestSchema,
  signInCodeSchema,
  type User,
} from '../../../../domain/schemas/auth';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Text } from '../../../shared/ui/Text';
import {
  requestSignInMail,
  savePassword,
  verifySignIn,
} from '../../auth/api/authApi';
import {
  CodeField,
  PasswordField,
} from '../../auth/components/CredentialFields';
import { UsernameField } from '../../auth/components/UsernameField';
import { useStartSession } from '../../auth/hooks/useStartSession';
import { useStoreProfile } from '../hooks/useProfile';

/** How the user shows that the account is theirs. */
type Proof = 'none' | 'currentPassword' | 'code';

function createFormSchema(proof: Proof) {
  return z.object({
    currentPassword:
      proof === 'currentPassword'
        ? loginRequestSchema.shape.password
        : z.string(),
    code: proof === 'code' ? signInCodeSchema : z.string(),
    password: newPasswordSchema,
  });
}

export function ChangePasswordForm({
  user,
  onSaved,
}: {
  user: User;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const api = useApi();
  const storeProfile = useStoreProfile();
  const startSession = useStartSession(api.serverUrl);
  const { email } = user;
  const [proof, setProof] = useState<Proof>(
    user.hasPassword ? 'currentPassword' : 'none',
  );
  const [isResent, setIsResent] = useState(false);

  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    createFormSchema(proof),
    { currentPassword: '', code: '', password: '' },
    async ({ currentPassword, code, password }) => {
      if (proof === 'code') {
        await startSession(await verifySignIn(api.serverUrl, { email, code }));
        setProof('none');
      }
      const request =
        proof === 'currentPassword'
          ? { password, currentPassword }
          : { password };
      await storeProfile(await savePassword(api, request));
      onSaved();
    },
  );
  const codeRequest = useMutation({
    mutationFn: () =>
      requestSignInMail(api.serverUrl, { email, next: 'password' }),
    onSuccess: () => {
      setIsResent(proof === 'code');
      setProof('code');
    },
  });
  const proofFieldProps = {
    control: form.control,
    returnKeyType: 'next',
    onSubmitEditing: () => form.setFocus('password'),
  } as const;

  return (
    <View role="form" style={styles.form}>
      <Text color="inkSoft">{t('auth:newPassword.message')}</Text>
      <UsernameField email={email} />
      {proof === 'currentPassword' && (
        <PasswordField
          {...proofFieldProps}
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
        />
      )}
      {proof === 'code' && (
        <CodeField
          {...proofFieldProps}
          name="code"
          hint={
            isResent ? t('auth:code.resent') : t('password.codeHint', { email })
          }
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth:newPassword.label')}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <InlineError message={submitError} />
      <Button
        label={t('auth:newPassword.submit')}
        busy={isSubmitting}
        onPress={submitForm}
      />
      {proof !== 'none' && (
        <Button
          variant="plain"
          label={t(proof === 'code' ? 'auth:code.resend' : 'password.forgot')}
          busy={codeRequest.isPending}
          onPress={() => codeRequest.mutate()}
        />
      )}
      <InlineError
        message={codeRequest.error && getErrorMessage(codeRequest.error)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});

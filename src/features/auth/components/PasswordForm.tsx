import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  loginRequestSchema,
  type LoginRequest,
} from '../../../../domain/schemas/auth';
import { emailSchema } from '../../../../domain/schemas/common';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Text } from '../../../shared/ui/Text';
import { EmailField, PasswordField } from './CredentialFields';

interface Props {
  initialEmail: string;
  onSignIn: (request: LoginRequest) => Promise<void>;
  onRequestMail: (email: string) => Promise<void>;
  onForgotPassword: (typedEmail: string) => void;
  onCreateAccount: (typedEmail: string) => void;
}

export function PasswordForm({
  initialEmail,
  onSignIn,
  onRequestMail,
  onForgotPassword,
  onCreateAccount,
}: Props): ReactNode {
  const { t } = useTranslation('auth');
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    loginRequestSchema,
    { email: initialEmail, password: '' },
    onSignIn,
  );
  const mailRequest = useMutation({ mutationFn: onRequestMail });

  const requestMail = async (): Promise<void> => {
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      mailRequest.mutate(emailSchema.parse(form.getValues('email')));
    }
  };

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          autoComplete="current-password"
          error={submitError}
          onSubmitEditing={submitForm}
        />
        <Button
          compact
          variant="plain"
          label={t('forgotPassword')}
          onPress={() => onForgotPassword(form.getValues('email'))}
          style={styles.forgotPassword}
        />
      </View>
      <Button label={t('signIn')} busy={isSubmitting} onPress={submitForm} />
      <Button
        variant="outlined"
        label={t('emailLink')}
        busy={mailRequest.isPending}
        onPress={requestMail}
      />
      <InlineError
        message={mailRequest.error && getErrorMessage(mailRequest.error)}
      />
      <View style={styles.signUp}>
        <Text weight="medium" color="inkSoft">
          {t('newHere')}
        </Text>
        <Button
          variant="plain"
          label={t('createAccount')}
          onPress={() => onCreateAccount(form.getValues('email'))}
          style={styles.signUpButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    paddingHorizontal: 0,
    marginBottom: -4,
  },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  signUpButton: { paddingHorizontal: 4 },
});

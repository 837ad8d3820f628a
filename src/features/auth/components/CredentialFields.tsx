import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../../domain/schemas/account';
import { useSecretInput } from '../../../shared/hooks/useSecretInput';
import { FormField, type FormFieldProps } from '../../../shared/ui/FormField';
import type { TextFieldProps } from '../../../shared/ui/TextField';

// React Native maps `autoComplete` to iOS content types and Android autofill hints.

const CREDENTIAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...CREDENTIAL_INPUT_PROPS}
      label={t('email')}
      inputMode="email"
      autoComplete="username"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...CREDENTIAL_INPUT_PROPS}
      isCode
      label={t('code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & {
    autoComplete: 'current-password' | 'new-password';
  },
): ReactNode {
  const { t } = useTranslation('auth');
  const secretProps = useSecretInput(t('showPassword'), t('hidePassword'));
  return (
    <FormField
      {...CREDENTIAL_INPUT_PROPS}
      {...secretProps}
      hint={
        props.autoComplete === 'new-password'
          ? t('passwordHint', { count: MIN_PASSWORD_LENGTH })
          : undefined
      }
      {...props}
    />
  );
}

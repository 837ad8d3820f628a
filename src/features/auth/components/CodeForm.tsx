import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signInCodeSchema } from '../../../../domain/schemas/auth';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useLatestCallback } from '../../../shared/hooks/useLatestCallback';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Text } from '../../../shared/ui/Text';
import { useShowToast } from '../../../shared/ui/Toast';
import { CodeField } from './CredentialFields';

const codeFormSchema = z.object({ code: signInCodeSchema });

interface Props {
  /** What to do if no mail arrives. */
  help: string;
  submitsWhenComplete?: boolean;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
}

export function CodeForm({
  help,
  submitsWhenComplete,
  onVerify,
  onResend,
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
  const typedCode = useWatch({ control: form.control, name: 'code' });
  const completeCode = signInCodeSchema.safeParse(typedCode).data;
  const submitCode = useLatestCallback(submitForm);
  useEffect(() => {
    if (submitsWhenComplete && completeCode) {
      submitCode();
    }
  }, [submitsWhenComplete, completeCode, submitCode]);

  return (
    <>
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
        {help}
      </Text>
    </>
  );
}

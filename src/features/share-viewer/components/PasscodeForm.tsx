import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useSecretInput } from '../../../shared/hooks/useSecretInput';
import { Button } from '../../../shared/ui/Button';
import { TextField } from '../../../shared/ui/TextField';
import { useLink } from '../linkContext';

export function PasscodeForm(): ReactNode {
  const { t } = useTranslation('shareViewer');
  const { session } = useLink();
  const [passcode, setPasscode] = useState('');
  const secretProps = useSecretInput(t('passcode.show'), t('passcode.hide'));
  const submission = useMutation({
    mutationFn: (text: string) => session.submitPasscode(text),
    gcTime: 0,
  });
  const submitPasscode = (): void => {
    if (!submission.isPending) {
      submission.mutate(passcode);
    }
  };
  return (
    <>
      <TextField
        autoFocus
        {...secretProps}
        label={t('passcode.label')}
        value={passcode}
        error={submission.error && getErrorMessage(submission.error)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={setPasscode}
        onSubmitEditing={submitPasscode}
      />
      <Button
        label={t('passcode.submit')}
        busy={submission.isPending}
        onPress={submitPasscode}
      />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../domain/emailDomain';
import { emailLinkRequestSchema } from '../../../../domain/schemas/auth';
import { useSessionState } from '../../../shared/api/sessionContext';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Text } from '../../../shared/ui/Text';
import { requestSignInMail, verifySignIn } from '../../auth/api/authApi';
import { AuthPage } from '../../auth/components/AuthPage';
import { CodeForm } from '../../auth/components/CodeForm';
import { EmailField } from '../../auth/components/CredentialFields';
import { useStartSession } from '../../auth/hooks/useStartSession';
import { SignInFlow } from '../../auth/screens/SignInFlow';
import { formatServerName } from '../../auth/serverUrl';
import type { GateStudio } from '../hooks/useGateStudio';
import { useLink } from '../linkContext';

type Step = { name: 'start' | 'password' } | { name: 'code'; email: string };

/** The gate of an invite-only share. It mails nothing until the button is pressed, since mail scanners open links. */
export function InviteeSignIn({ studio }: { studio?: GateStudio }): ReactNode {
  const { t } = useTranslation(['shareViewer', 'auth', 'common']);
  const { serverUrl, token, inviteeEmail, onClose } = useLink();
  const { account, isExpired } = useSessionState();
  const startSession = useStartSession(serverUrl);
  const [step, setStep] = useState<Step>({ name: 'start' });
  const [isEditingEmail, setIsEditingEmail] = useState(!inviteeEmail);
  const linkedEmail = formatEmail(inviteeEmail ?? '');

  const requestCode = (email: string): Promise<void> =>
    requestSignInMail(serverUrl, { email, share: token });
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    emailLinkRequestSchema,
    { email: linkedEmail },
    async ({ email }) => {
      await requestCode(email);
      setStep({ name: 'code', email });
    },
  );
  const returnToStart = (): void => setStep({ name: 'start' });
  useHardwareBack(step.name !== 'start', returnToStart);

  if (step.name === 'password') {
    return (
      <SignInFlow
        serverUrl={serverUrl}
        shareToken={token}
        message={t('signIn.passwordMessage', {
          server: formatServerName(serverUrl),
        })}
        onCancel={returnToStart}
      />
    );
  }
  if (step.name === 'code') {
    const { email } = step;
    return (
      <AuthPage
        logo={studio?.logo}
        title={t('auth:code.title')}
        message={t('signIn.codeMessage', { email: formatEmail(email) })}
      >
        <CodeForm
          submitsWhenComplete
          help={t('signIn.codeHelp')}
          onVerify={async code =>
            startSession(await verifySignIn(serverUrl, { email, code }))
          }
          onResend={() => requestCode(email)}
        />
        <Button
          variant="quiet"
          label={t('common:back')}
          onPress={returnToStart}
        />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      logo={studio?.logo}
      title={
        studio
          ? t('signIn.title', { studio: studio.name })
          : t('signIn.unknownStudioTitle')
      }
      message={
        isEditingEmail
          ? t('signIn.enterEmail')
          : t('signIn.linkedEmail', { email: linkedEmail })
      }
    >
      {isEditingEmail ? (
        <EmailField
          autoFocus
          control={form.control}
          name="email"
          error={submitError}
          onSubmitEditing={submitForm}
        />
      ) : (
        <InlineError message={submitError} />
      )}
      {account && !isExpired && (
        <Text size={13} color="inkSoft">
          {t('signIn.replacesAccount', {
            email: formatEmail(account.user.email),
          })}
        </Text>
      )}
      <Button
        label={t('auth:sendCode')}
        busy={isSubmitting}
        onPress={submitForm}
      />
      {isEditingEmail ? (
        <Button
          variant="quiet"
          label={t('signIn.usePassword')}
          onPress={() => setStep({ name: 'password' })}
        />
      ) : (
        <Button
          variant="quiet"
          label={t('signIn.switchAccount')}
          onPress={() => setIsEditingEmail(true)}
        />
      )}
      {onClose && (
        <Button variant="quiet" label={t('common:close')} onPress={onClose} />
      )}
    </AuthPage>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../domain/emailDomain';
import type {
  EmailLinkRequest,
  Session,
} from '../../../../domain/schemas/auth';
import { useSessionState } from '../../../shared/api/sessionContext';
import { useDevice } from '../../../shared/device/device';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { Button } from '../../../shared/ui/Button';
import {
  requestSignInMail,
  signInWithPassword,
  verifySignIn,
} from '../api/authApi';
import { AuthPage } from '../components/AuthPage';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { NewPasswordStep } from '../components/NewPasswordStep';
import { PasswordForm } from '../components/PasswordForm';
import { ProfileStep } from '../components/ProfileStep';
import { ServerRow } from '../components/ServerRow';
import { needsNewPasswordStep } from '../followUp';
import { useStartSession } from '../hooks/useStartSession';
import { SERVER_PREFERENCE } from '../serverUrl';

type Step =
  | { name: 'password' | 'signUp' | 'resetPassword' }
  | { name: 'code'; request: EmailLinkRequest }
  | { name: 'newPassword'; session: Session };

interface Props {
  /** Fixes the server, and hides the Server row. */
  serverUrl?: string;
  /** Says why sign-in is needed, in place of the tagline. */
  message?: string;
  /** A mailed link leads back to this share. */
  shareToken?: string;
  /** Adds a Cancel button to the first step. */
  onCancel?: () => void;
  /** Adds a Sign out button, for an expired account whose data is still on the device. */
  onSignOut?: () => void;
}

/** Keep it mounted until the session store holds an unexpired account that has a name. */
export function SignInFlow({
  serverUrl: fixedServerUrl,
  message,
  shareToken,
  onCancel,
  onSignOut,
}: Props): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { defaultServerUrl, canChangeServer } = useDevice();
  const { account, isExpired } = useSessionState();
  const [savedServerUrl, saveServerUrl] = usePreference(SERVER_PREFERENCE);
  const [chosenServerUrl, setChosenServerUrl] = useState(
    account?.serverUrl ?? savedServerUrl ?? defaultServerUrl,
  );
  const serverUrl = fixedServerUrl ?? chosenServerUrl;
  const startSession = useStartSession(serverUrl);
  const [email, setEmail] = useState(
    isExpired && account ? formatEmail(account.user.email) : '',
  );
  const [step, setStep] = useState<Step>({ name: 'password' });

  const openStep = (nextStep: Step, typedEmail: string): void => {
    setEmail(typedEmail);
    setStep(nextStep);
  };
  const returnToStart = (): void => setStep({ name: 'password' });
  useHardwareBack(step.name !== 'password', returnToStart);

  const finishSignIn = async (session: Session): Promise<void> => {
    await startSession(session);
    returnToStart();
  };
  const requestMail = async (
    details: Omit<EmailLinkRequest, 'share'>,
  ): Promise<void> => {
    const request = { ...details, share: shareToken };
    await requestSignInMail(serverUrl, request);
    openStep({ name: 'code', request }, formatEmail(request.email));
  };
  const verifyCode = async (
    request: EmailLinkRequest,
    code: string,
  ): Promise<void> => {
    const session = await verifySignIn(serverUrl, {
      email: request.email,
      code,
    });
    if (needsNewPasswordStep(request, session)) {
      setStep({ name: 'newPassword', session });
    } else {
      await finishSignIn(session);
    }
  };
  const changeServer = (url: string): void => {
    setChosenServerUrl(url);
    saveServerUrl(url);
  };

  if (account?.user.displayName === '' && !isExpired) {
    return <ProfileStep account={account} />;
  }
  switch (step.name) {
    case 'signUp':
    case 'resetPassword':
      return (
        <EmailStep
          purpose={step.name}
          initialEmail={email}
          onRequestMail={address =>
            requestMail({
              email: address,
              next: step.name === 'resetPassword' ? 'password' : undefined,
            })
          }
          onBack={returnToStart}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={email}
          onVerify={code => verifyCode(step.request, code)}
          onResend={() => requestSignInMail(serverUrl, step.request)}
          onBack={returnToStart}
        />
      );
    case 'newPassword':
      return (
        <NewPasswordStep
          serverUrl={serverUrl}
          session={step.session}
          onDone={finishSignIn}
        />
      );
    case 'password': {
      const defaultMessage = t(isExpired ? 'sessionEnded' : 'tagline');
      return (
        <AuthPage
          title={t('common:appName')}
          message={
            serverUrl ? (message ?? defaultMessage) : t('server.firstMessage')
          }
        >
          {serverUrl !== '' && (
            <PasswordForm
              initialEmail={email}
              onSignIn={async request =>
                finishSignIn(await signInWithPassword(serverUrl, request))
              }
              onRequestMail={address => requestMail({ email: address })}
              onForgotPassword={typedEmail =>
                openStep({ name: 'resetPassword' }, typedEmail)
              }
              onCreateAccount={typedEmail =>
                openStep({ name: 'signUp' }, typedEmail)
              }
            />
          )}
          {canChangeServer && !fixedServerUrl && (
            <ServerRow serverUrl={serverUrl} onChange={changeServer} />
          )}
          {onCancel && (
            <Button
              variant="quiet"
              label={t('common:cancel')}
              onPress={onCancel}
            />
          )}
          {onSignOut && (
            <Button variant="quiet" label={t('signOut')} onPress={onSignOut} />
          )}
        </AuthPage>
      );
    }
  }
}

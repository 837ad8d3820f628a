import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatEmail } from '../../../../domain/emailDomain';
import type { Session, SignInFollowUp } from '../../../../domain/schemas/auth';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useSessionState } from '../../../shared/api/sessionContext';
import { useDevice } from '../../../shared/device/device';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Text } from '../../../shared/ui/Text';
import { verifySignIn } from '../api/authApi';
import { needsNewPasswordStep } from '../followUp';
import { useStartSession } from '../hooks/useStartSession';
import { formatServerName, SERVER_PREFERENCE } from '../serverUrl';
import { AuthPage } from './AuthPage';
import { NewPasswordStep } from './NewPasswordStep';

interface Props {
  serverUrl: string;
  token: string;
  followUp: SignInFollowUp;
  onSignedIn: () => void;
  onCancel: () => void;
}

/** Sends nothing until the button is pressed: mail scanners open links, and any app can name a server. */
export function LinkConfirmation({
  serverUrl,
  token,
  followUp,
  onSignedIn,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { canChangeServer, defaultServerUrl } = useDevice();
  const { account, isExpired } = useSessionState();
  const startSession = useStartSession(serverUrl);
  const [savedServerUrl] = usePreference(SERVER_PREFERENCE);
  const isKnownServer = [defaultServerUrl, savedServerUrl].includes(serverUrl);

  const finishSignIn = async (session: Session): Promise<void> => {
    await startSession(session);
    onSignedIn();
  };
  const verification = useMutation({
    mutationFn: async () => {
      const session = await verifySignIn(serverUrl, { token });
      if (!needsNewPasswordStep(followUp, session)) {
        await finishSignIn(session);
      }
      return session;
    },
  });
  const openApp = (): void => {
    const query = new URLSearchParams({
      ...followUp,
      server: serverUrl,
      token,
    });
    Linking.openURL(`circletake://app/verify?${query}`);
  };

  if (verification.data && needsNewPasswordStep(followUp, verification.data)) {
    return (
      <NewPasswordStep
        serverUrl={serverUrl}
        session={verification.data}
        onDone={finishSignIn}
      />
    );
  }
  const server = formatServerName(serverUrl);
  const isSignedIn = account !== null && !isExpired;
  return (
    <AuthPage title={t('link.title')} message={t('link.message', { server })}>
      {!isKnownServer && (
        <Text weight="medium" color="needsReview">
          {t('link.foreignServer')}
        </Text>
      )}
      {isSignedIn && verification.isIdle && (
        <Text color="inkSoft">
          {t('link.replacesAccount', {
            email: formatEmail(account.user.email),
          })}
        </Text>
      )}
      <InlineError
        message={verification.error && getErrorMessage(verification.error)}
      />
      <Button
        label={
          canChangeServer
            ? t('link.continueToServer', { server })
            : t('link.continueHere')
        }
        busy={verification.isPending}
        onPress={() => verification.mutate()}
      />
      {!canChangeServer && (
        <Button
          variant="outlined"
          label={t('link.openApp')}
          onPress={openApp}
        />
      )}
      <Button
        variant="quiet"
        label={t(isSignedIn ? 'common:cancel' : 'backToSignIn')}
        onPress={onCancel}
      />
    </AuthPage>
  );
}

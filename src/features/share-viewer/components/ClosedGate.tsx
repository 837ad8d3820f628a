import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../domain/emailDomain';
import type { RequestError } from '../../../shared/api/requestError';
import { useSessionState } from '../../../shared/api/sessionContext';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { formatServerName } from '../../auth/serverUrl';
import { useLink } from '../linkContext';
import { SIGNED_OUT_CODE } from '../visitSession';
import { LoadingView } from './LoadingView';
import { NoticePage } from './NoticePage';
import { PasscodeForm } from './PasscodeForm';

const SignInFlow = lazy(async () => ({
  default: (await import('../../auth/screens/SignInFlow')).SignInFlow,
}));

const ENDINGS: Record<string, 'expired' | 'revoked' | 'unknown'> = {
  share_expired: 'expired',
  share_revoked: 'revoked',
  share_not_found: 'unknown',
};

/** Everything before the gate. Nothing of the share is known here, not even its theme. */
export function ClosedGate({
  error,
  unsentCount,
}: {
  error: RequestError;
  unsentCount: number;
}): ReactNode {
  const { t } = useTranslation(['shareViewer', 'common']);
  const { session, serverUrl, token, onClose } = useLink();
  const { account } = useSessionState();
  const [isSwitchingAccount, setIsSwitchingAccount] = useState(false);
  const ending = ENDINGS[error.code];

  if (error.code === 'sign_in_required' || isSwitchingAccount) {
    return (
      <Suspense fallback={<LoadingView />}>
        <SignInFlow
          serverUrl={serverUrl}
          shareToken={token}
          message={t('signIn.message', { server: formatServerName(serverUrl) })}
          onCancel={
            isSwitchingAccount ? () => setIsSwitchingAccount(false) : onClose
          }
        />
      </Suspense>
    );
  }
  if (error.code === 'not_invited') {
    return (
      <NoticePage
        title={t('signIn.notInvitedTitle')}
        message={t('signIn.notInvitedMessage', {
          email: formatEmail(account?.user.email ?? ''),
        })}
      >
        <Button
          label={t('signIn.switchAccount')}
          onPress={() => setIsSwitchingAccount(true)}
        />
      </NoticePage>
    );
  }
  if (error.code === SIGNED_OUT_CODE) {
    return (
      <NoticePage title={t('signedOut.title')} message={t('signedOut.message')}>
        <Button
          label={t('signedOut.reopen')}
          onPress={() => session.openLink()}
        />
      </NoticePage>
    );
  }
  if (ending || error.code === 'passcode_required') {
    const pageName = ending ?? 'passcode';
    return (
      <NoticePage
        title={t(`${pageName}.title`)}
        message={t(`${pageName}.message`)}
      >
        {unsentCount > 0 && (
          <Text weight="medium" color="needsReview">
            {t('unsent', { count: unsentCount })}
          </Text>
        )}
        {!ending && <PasscodeForm />}
      </NoticePage>
    );
  }
  return (
    <NoticePage title={t('common:errors.loadFailed')} message={error.message}>
      <Button
        icon="refresh"
        label={t('common:retry')}
        onPress={() => session.openLink()}
      />
    </NoticePage>
  );
}

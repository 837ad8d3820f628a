import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../domain/emailDomain';
import type { RequestError } from '../../../shared/api/requestError';
import { useSessionState } from '../../../shared/api/sessionContext';
import { Button } from '../../../shared/ui/Button';
import { useGateStudio } from '../hooks/useGateStudio';
import { useLink } from '../linkContext';
import { SIGNED_OUT_CODE } from '../visitSession';
import { LoadingView } from './LoadingView';
import { NoticePage } from './NoticePage';
import { PasscodeForm } from './PasscodeForm';
import { UnsentWork } from './UnsentWork';

const InviteeSignIn = lazy(async () => ({
  default: (await import('./InviteeSignIn')).InviteeSignIn,
}));

const PASSABLE_CODES = ['sign_in_required', 'not_invited', 'passcode_required'];

const ENDINGS: Record<string, 'paused' | 'expired' | 'revoked' | 'unknown'> = {
  share_paused: 'paused',
  share_expired: 'expired',
  share_revoked: 'revoked',
  share_not_found: 'unknown',
};

/** Everything before the gate. Only the studio is known here, not even the share's theme. */
export function ClosedGate({ error }: { error: RequestError }): ReactNode {
  const { t } = useTranslation(['shareViewer', 'common']);
  const { session, inviteeEmail } = useLink();
  const { account } = useSessionState();
  const [isSwitchingAccount, setIsSwitchingAccount] = useState(false);
  const ending = ENDINGS[error.code];
  const { studio, isLoading } = useGateStudio(
    PASSABLE_CODES.includes(error.code),
  );
  const isForAnotherAddress =
    inviteeEmail !== undefined && inviteeEmail !== account?.user.email;

  if (isLoading) {
    return <LoadingView />;
  }
  if (
    error.code === 'sign_in_required' ||
    (error.code === 'not_invited' &&
      (isForAnotherAddress || isSwitchingAccount))
  ) {
    return (
      <Suspense fallback={<LoadingView />}>
        <InviteeSignIn studio={studio} />
      </Suspense>
    );
  }
  if (error.code === 'not_invited') {
    return (
      <NoticePage
        logo={studio?.logo}
        title={t('signIn.notInvitedTitle')}
        message={t('signIn.notInvitedMessage', {
          email: formatEmail(account?.user.email ?? ''),
        })}
      >
        <Button
          label={t('signIn.switchAccount')}
          onPress={() => setIsSwitchingAccount(true)}
        />
        <UnsentWork />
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
        logo={studio?.logo}
        title={t(`${pageName}.title`)}
        message={
          studio && !ending
            ? t('passcode.studioMessage', { studio: studio.name })
            : t(`${pageName}.message`)
        }
      >
        {!ending && <PasscodeForm />}
        <UnsentWork />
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

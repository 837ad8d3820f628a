import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ApiClient } from '../../shared/api/apiClient';
import {
  useSessionManager,
  useSessionState,
} from '../../shared/api/sessionContext';
import { getAccountScope, type Account } from '../../shared/api/sessionManager';
import { useDevice } from '../../shared/device/device';
import { usePreferenceStore } from '../../shared/preferences/preferenceStore';
import { ClosedGate } from './components/ClosedGate';
import { LoadingView } from './components/LoadingView';
import { OpenShare } from './components/OpenShare';
import { VisitorProvider } from './components/VisitorProvider';
import { LinkContext, type LinkHost } from './linkContext';
import { VisitSession } from './visitSession';

function LinkVisit({
  host,
  account,
}: {
  host: LinkHost;
  account: Account | null;
}): ReactNode {
  const { records, clearImageCache } = useDevice();
  const preferences = usePreferenceStore();
  const sessionManager = useSessionManager();
  const [session] = useState(() => {
    const { serverUrl, token } = host;
    // Signing out wipes everything under the account's scope.
    const ownerScope = account
      ? getAccountScope(account)
      : `${encodeURIComponent(serverUrl)}/guest`;
    return new VisitSession({
      token,
      preferences,
      records,
      clearImageCache,
      storageScope: `${ownerScope}/shares/${encodeURIComponent(token)}`,
      gateApi: new ApiClient(
        serverUrl,
        account ? sessionManager.createCredentials(ownerScope) : undefined,
      ),
    });
  });
  const { visit, error, unsentCount } = useStore(session.store);
  useEffect(() => {
    session.openLink();
  }, [session]);

  return (
    <LinkContext value={{ ...host, session }}>
      {visit && (
        <VisitorProvider visit={visit}>
          <OpenShare page={visit.page} />
        </VisitorProvider>
      )}
      {error && <ClosedGate error={error} unsentCount={unsentCount} />}
      {!visit && !error && <LoadingView />}
    </LinkContext>
  );
}

/** A share link, from its gate to its Player. It needs no navigator and no account. */
export function SharedLink(host: LinkHost): ReactNode {
  const { account, isExpired } = useSessionState();
  // An account's token goes to its own server only.
  const isSignedIn =
    account?.serverUrl === host.serverUrl &&
    !isExpired &&
    account.user.displayName !== '';
  const visitingAccount = isSignedIn ? account : null;
  // The media grant identifies the session, with which a signed-in visit ends.
  return (
    <LinkVisit
      key={`${host.serverUrl} ${host.token} ${visitingAccount?.mediaGrant}`}
      host={host}
      account={visitingAccount}
    />
  );
}

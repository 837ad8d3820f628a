import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ApiClient } from '../../shared/api/apiClient';
import {
  useSessionManager,
  useSessionState,
} from '../../shared/api/sessionContext';
import { getAccountScope, type Account } from '../../shared/api/sessionManager';
import { useDevice } from '../../shared/device/device';
import {
  usePreference,
  usePreferenceStore,
} from '../../shared/preferences/preferenceStore';
import { saveDisplayName } from '../auth/api/authApi';
import { ClosedGate } from './components/ClosedGate';
import { LoadingView } from './components/LoadingView';
import { OpenShare } from './components/OpenShare';
import { VisitorProvider } from './components/VisitorProvider';
import { WatermarkGate } from './components/WatermarkGate';
import { LinkContext, type LinkHost } from './linkContext';
import { getVisitPreference, getVisitScope } from './storedVisit';
import { VisitSession } from './visitSession';

function LinkVisit({
  host,
  account,
  onSignInRequired,
}: {
  host: LinkHost;
  account: Account | null;
  onSignInRequired: () => void;
}): ReactNode {
  const { records, clearImageCache } = useDevice();
  const preferences = usePreferenceStore();
  const sessionManager = useSessionManager();
  const [session] = useState(() => {
    const { serverUrl, token } = host;
    const gateApi = new ApiClient(
      serverUrl,
      account
        ? sessionManager.createCredentials(getAccountScope(account))
        : undefined,
    );
    return new VisitSession({
      token,
      preferences,
      records,
      clearImageCache,
      storageScope: getVisitScope(host, account),
      gateApi,
      saveAccountName: account
        ? async name =>
            sessionManager.updateUser(await saveDisplayName(gateApi, name))
        : undefined,
    });
  });
  const { visit, error } = useStore(session.store);
  useEffect(() => {
    session.openLink();
  }, [session]);
  useEffect(() => {
    if (error?.code === 'sign_in_required') {
      onSignInRequired();
    }
  }, [error, onSignInRequired]);

  return (
    <LinkContext value={{ ...host, session }}>
      {visit && (
        <VisitorProvider visit={visit}>
          <WatermarkGate visit={visit}>
            <OpenShare page={visit.page} />
          </WatermarkGate>
        </VisitorProvider>
      )}
      {error && <ClosedGate error={error} />}
      {!visit && !error && <LoadingView />}
    </LinkContext>
  );
}

/** A share link, from its gate to its Player. It needs no navigator and no account. */
export function SharedLink(host: LinkHost): ReactNode {
  const { account, isExpired } = useSessionState();
  const [{ guestName }] = usePreference(
    getVisitPreference(getVisitScope(host, null)),
  );
  const [admitsGuests, setAdmitsGuests] = useState(true);
  // An account's token goes to its own server only.
  const isSignedIn = account?.serverUrl === host.serverUrl && !isExpired;
  // A named guest stays the author of their comments here after signing in for another link.
  const isReturningGuest = guestName !== undefined && admitsGuests;
  const visitingAccount = isSignedIn && !isReturningGuest ? account : null;
  // The media grant identifies the session, with which a signed-in visit ends.
  return (
    <LinkVisit
      key={`${host.serverUrl} ${host.token} ${visitingAccount?.mediaGrant}`}
      host={host}
      account={visitingAccount}
      onSignInRequired={() => setAdmitsGuests(false)}
    />
  );
}

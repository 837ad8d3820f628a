import { useState, type ReactNode } from 'react';
import { DraftProvider } from '../features/comments/drafts/DraftProvider';
import { ConnectionBanner } from '../features/connection/components/ConnectionBanner';
import { NotificationListener } from '../features/notifications/components/NotificationListener';
import { TransfersProvider } from '../features/transfers/TransfersProvider';
import { ApiClient } from '../shared/api/apiClient';
import { useSessionManager } from '../shared/api/sessionContext';
import { getAccountScope, type Account } from '../shared/api/sessionManager';
import type { Viewer } from '../shared/api/viewerContext';
import { HeaderNoticeContext } from '../shared/ui/Header';
import { ViewerProvider } from '../sync/ViewerProvider';
import { AccessLossCleaner } from './AccessLossCleaner';

/** Everything that lives as long as one account is signed in. */
export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  const sessionManager = useSessionManager();
  const storageScope = getAccountScope(account);
  const [api] = useState(
    () =>
      new ApiClient(
        account.serverUrl,
        sessionManager.createCredentials(storageScope),
      ),
  );
  const { id, displayName } = account.user;
  const viewer: Viewer = {
    api,
    storageScope,
    mediaGrant: account.mediaGrant,
    author: { authorId: id, authorName: displayName, authorIsGuest: false },
  };
  return (
    <ViewerProvider viewer={viewer}>
      <TransfersProvider>
        <DraftProvider>
          <NotificationListener />
          <AccessLossCleaner />
          <HeaderNoticeContext value={<ConnectionBanner />}>
            {children}
          </HeaderNoticeContext>
        </DraftProvider>
      </TransfersProvider>
    </ViewerProvider>
  );
}

import type { Session } from '../../../../domain/schemas/auth';
import { useSessionManager } from '../../../shared/api/sessionContext';
import { getAccountScope } from '../../../shared/api/sessionManager';
import { revokeSession } from '../api/authApi';
import { useClearUnscopedData } from './useClearUnscopedData';

/** The returned function stores a session. A replaced account keeps its unsent work for its next sign-in. */
export function useStartSession(
  serverUrl: string,
): (session: Session) => Promise<void> {
  const sessionManager = useSessionManager();
  const clearUnscopedData = useClearUnscopedData();
  return async session => {
    const { account: replacedAccount, isExpired } =
      sessionManager.store.getState();
    const accountScope = getAccountScope({ ...session, serverUrl });
    if (replacedAccount && getAccountScope(replacedAccount) !== accountScope) {
      await clearUnscopedData();
    }
    await sessionManager.startSession(serverUrl, session);
    if (replacedAccount && !isExpired) {
      revokeSession(replacedAccount.serverUrl, replacedAccount);
    }
  };
}

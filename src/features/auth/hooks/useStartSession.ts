import type { Session } from '../../../../domain/schemas/auth';
import { useSessionManager } from '../../../shared/api/sessionContext';
import { revokeSession } from '../api/authApi';

/** The returned function stores a session. A replaced account keeps its unsent work for its next sign-in. */
export function useStartSession(
  serverUrl: string,
): (session: Session) => Promise<void> {
  const sessionManager = useSessionManager();
  return async session => {
    const { account: replacedAccount, isExpired } =
      sessionManager.store.getState();
    await sessionManager.startSession(serverUrl, session);
    if (replacedAccount && !isExpired) {
      revokeSession(replacedAccount.serverUrl, replacedAccount);
    }
  };
}

import { useStore } from 'zustand';
import { createRequiredContext } from '../createRequiredContext';
import type { SessionManager, SessionState } from './sessionManager';

export const [SessionContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionContext');

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

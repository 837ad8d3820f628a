import { useSessionState, type RevealRequest } from './sessionContext';

/** Changes whenever the selected comment, and its pin, must be brought on screen. */
export function useRevealRequest(): RevealRequest | null {
  return useSessionState(state => state.revealRequest);
}

import { isDraftEmpty, startsThread } from '../../drafts/drafts';
import { useDraftState } from '../../drafts/useDraft';
import { useSessionState } from '../../session/sessionContext';

/** Whether the user has started a comment, a reply or an edit on the version on screen. */
export function useIsComposing(): boolean {
  const isComposing = useSessionState(state => state.isComposing);
  const hasDraft = useDraftState(
    draft => !isDraftEmpty(draft) || !startsThread(draft),
  );
  return isComposing || hasDraft;
}

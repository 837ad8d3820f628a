import type { Quote } from '../../drafts/draftReducer';
import { useDraftAccess } from '../../drafts/useDraft';
import { useUnsavedEditCheck } from '../../list/hooks/useUnsavedEditCheck';
import { useCommentSession } from '../../session/sessionContext';

/** The function puts a quote and its range into the draft of a new thread, and focuses the composer. */
export function useStartQuote(): (quote: Quote) => void {
  const { store } = useCommentSession();
  const { dispatchDraft } = useDraftAccess();
  const checkNoUnsavedEdit = useUnsavedEditCheck();
  return quote => {
    if (checkNoUnsavedEdit()) {
      dispatchDraft({ type: 'addQuote', quote });
      store.setState({ isFocusRequested: true });
    }
  };
}

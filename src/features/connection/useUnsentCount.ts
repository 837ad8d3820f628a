import { selectUnsentEditCount } from '../../sync/selectors';
import { useSyncState } from '../../sync/syncContext';
import { useAccountDrafts } from '../comments/drafts/useAccountDrafts';

/** The viewer's queued edits, refused edits and drafts: what signing out would discard. */
export function useUnsentCount(): number {
  const editCount = useSyncState(
    state => selectUnsentEditCount(state) + state.refusedEdits.length,
  );
  return editCount + useAccountDrafts().draftCount;
}

import { useStore } from 'zustand';
import { useDraftStore } from './draftContext';
import { EMPTY_DRAFT, type Draft } from './drafts';
import { useCommentSession } from '../session/sessionContext';

/** Selects from the draft of the version on screen. */
export function useDraftState<Value>(selector: (draft: Draft) => Value): Value {
  const { versionId = '' } = useCommentSession();
  return useStore(useDraftStore().store, drafts =>
    selector(drafts[versionId] ?? EMPTY_DRAFT),
  );
}

interface DraftAccess {
  getDraft(): Draft;
  updateDraft(changes: Partial<Draft>): void;
}

/** Reads and writes the draft without rendering when it changes. */
export function useDraftAccess(): DraftAccess {
  const { assetId, versionId = '' } = useCommentSession();
  const drafts = useDraftStore();
  return {
    getDraft: () => drafts.getDraft(versionId),
    updateDraft: changes =>
      drafts.updateDraft(versionId, { ...changes, assetId }),
  };
}

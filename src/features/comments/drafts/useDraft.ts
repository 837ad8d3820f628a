import { useStore } from 'zustand';
import { useDraftStore } from './draftContext';
import { reduceDraft, type DraftAction } from './draftReducer';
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
  dispatchDraft(action: DraftAction): void;
}

/** Reads and writes the draft without rendering when it changes. */
export function useDraftAccess(): DraftAccess {
  const { projectId, assetId, versionId = '' } = useCommentSession();
  const drafts = useDraftStore();
  return {
    getDraft: () => drafts.getDraft(versionId),
    dispatchDraft: action =>
      drafts.saveDraft(versionId, {
        ...reduceDraft(drafts.getDraft(versionId), action),
        assetId,
        projectId,
      }),
  };
}

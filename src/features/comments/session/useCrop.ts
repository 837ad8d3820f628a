import { canHaveCrop } from '../../../../domain/commentRules';
import type { Version } from '../../../../domain/schemas/assets';
import type { Crop } from '../../../../domain/schemas/crops';
import { useDraftAccess, useDraftState } from '../drafts/useDraft';
import {
  useCommentSession,
  useSessionState,
  useThreads,
} from './sessionContext';
import { findShownCrop } from './shownCrop';

interface CropControl {
  crop: Crop | null;
  setCrop: (crop: Crop | null) => void;
}

/** The frame guide that shows on `version`. An unsent draft brings its own back. */
export function useCrop(version: Version | undefined): CropControl {
  const { store } = useCommentSession();
  const threads = useThreads();
  const { dispatchDraft } = useDraftAccess();
  const draftCrop = useDraftState(draft => draft.crop);
  const crop = useSessionState(state =>
    findShownCrop(threads, {
      ...state,
      chosenCrop: draftCrop ?? state.chosenCrop,
    }),
  );
  return {
    crop: version && canHaveCrop(version) ? crop : null,
    setCrop: chosenCrop => {
      store.setState({ chosenCrop, cropThreadId: null });
      dispatchDraft({ type: 'setCrop', crop: chosenCrop });
    },
  };
}

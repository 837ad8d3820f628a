import { canHaveCrop } from '../../../../domain/commentRules';
import type { Version } from '../../../../domain/schemas/assets';
import type { Crop } from '../../../../domain/schemas/crops';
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

/** The frame guide that shows on `version`, and that a new comment remembers. */
export function useCrop(version: Version | undefined): CropControl {
  const { store } = useCommentSession();
  const threads = useThreads();
  const crop = useSessionState(state => findShownCrop(threads, state));
  return {
    crop: version && canHaveCrop(version) ? crop : null,
    setCrop: chosenCrop => store.setState({ chosenCrop, cropThreadId: null }),
  };
}

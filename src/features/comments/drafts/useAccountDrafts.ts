import { useStore } from 'zustand';
import { useDevice } from '../../../shared/device/device';
import { useDraftStore } from './draftContext';
import { isComposerInUse } from './drafts';

interface AccountDrafts {
  /** Drafts that hold text, marks, files or an edit. */
  draftCount: number;
  /** Deletes the device's copies of the drafts' files. */
  releaseFiles(): Promise<void>;
}

/** What signing out needs to know about the drafts of every version. */
export function useAccountDrafts(): AccountDrafts {
  const { releaseFile } = useDevice();
  const { store } = useDraftStore();
  return {
    draftCount: useStore(
      store,
      state => Object.values(state).filter(isComposerInUse).length,
    ),
    releaseFiles: async () => {
      const files = Object.values(store.getState()).flatMap(
        draft => draft.files,
      );
      await Promise.all(files.map(file => releaseFile(file)));
    },
  };
}

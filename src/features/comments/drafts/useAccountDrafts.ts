import { useStore } from 'zustand';
import { useDevice } from '../../../shared/device/device';
import { useDraftStore } from './draftContext';
import { isDraftEmpty } from './drafts';

interface AccountDrafts {
  /** Drafts that hold text, marks or files. */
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
      state =>
        Object.values(state).filter(draft => !isDraftEmpty(draft)).length,
    ),
    releaseFiles: async () => {
      const files = Object.values(store.getState()).flatMap(
        draft => draft.files,
      );
      await Promise.all(files.map(file => releaseFile(file)));
    },
  };
}

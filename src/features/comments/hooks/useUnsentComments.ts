import { useStore } from 'zustand';
import { useDevice } from '../../../shared/device/device';
import { isDraftEmpty } from '../drafts';
import { useAttachmentOutbox, useDraftStore } from '../outboxContext';

interface UnsentComments {
  /** Comments that wait for their attachments. The edit queue does not count them yet. */
  count: number;
  /** Drafts that hold text, marks or files. */
  draftCount: number;
  /** For sign-out: stops uploading, and deletes the device's copies of attached files. */
  releaseFiles(): Promise<void>;
}

export function useUnsentComments(): UnsentComments {
  const { releaseFile } = useDevice();
  const outbox = useAttachmentOutbox();
  const drafts = useDraftStore();
  return {
    count: useStore(outbox.store, state => state.entries.length),
    draftCount: useStore(
      drafts.store,
      state =>
        Object.values(state).filter(draft => !isDraftEmpty(draft)).length,
    ),
    releaseFiles: async () => {
      outbox.stop();
      const uploads = outbox.store
        .getState()
        .entries.flatMap(entry => entry.uploads);
      const files = [
        ...uploads.map(upload => upload.file),
        ...Object.values(drafts.store.getState()).flatMap(draft => draft.files),
      ];
      await Promise.all(files.map(file => releaseFile(file)));
    },
  };
}

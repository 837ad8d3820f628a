import { useStore } from 'zustand';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { AttachmentOutbox, OutboxEntry } from './attachmentOutbox';
import type { DraftStore } from './drafts';

export const [DraftStoreContext, useDraftStore] =
  createRequiredContext<DraftStore>('DraftStoreContext');

export const [AttachmentOutboxContext, useAttachmentOutbox] =
  createRequiredContext<AttachmentOutbox>('AttachmentOutboxContext');

/** The entry of a comment whose attachments are still on the device. */
export function useOutboxEntry(
  commentId: string | undefined,
): OutboxEntry | undefined {
  return useStore(useAttachmentOutbox().store, ({ entries }) =>
    entries.find(({ edit }) => edit.request.id === commentId),
  );
}

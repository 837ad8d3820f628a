import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { uploadedAttachmentSchema } from '../../../domain/schemas/comments';
import { useIsOnline, useViewer } from '../../shared/api/viewerContext';
import { useDevice } from '../../shared/device/device';
import { useSync } from '../../sync/syncContext';
import { useSendFile } from '../transfers/hooks/useSendFile';
import { AttachmentOutbox } from './attachmentOutbox';
import { DraftStore } from './drafts';
import { AttachmentOutboxContext, DraftStoreContext } from './outboxContext';

const RETRY_INTERVAL_MS = 15_000;

/** Holds a viewer's drafts and uploads their attachments, also while no Player is open. */
export function CommentOutboxProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { records, hasFile, releaseFile } = useDevice();
  const { storageScope } = useViewer();
  const sync = useSync();
  const sendFile = useSendFile();
  const isOnline = useIsOnline();
  const { showBoundary } = useErrorBoundary();
  const [drafts] = useState(() => new DraftStore(records, storageScope));
  const [outbox] = useState(
    () =>
      new AttachmentOutbox({
        records,
        storageScope,
        hasFile,
        releaseFile,
        uploadFile: (file, path, options) =>
          sendFile(file, path, uploadedAttachmentSchema, options),
        enqueueEdit: (projectId, edit) => sync.enqueueEdit(projectId, edit),
      }),
  );

  useEffect(() => {
    Promise.all([drafts.loadDrafts(), outbox.start()]).catch(showBoundary);
    return () => outbox.stop();
  }, [drafts, outbox, showBoundary]);

  useEffect(() => {
    if (isOnline) {
      outbox.flushEntries();
      const timer = setInterval(() => outbox.flushEntries(), RETRY_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isOnline, outbox]);

  return (
    <DraftStoreContext value={drafts}>
      <AttachmentOutboxContext value={outbox}>
        {children}
      </AttachmentOutboxContext>
    </DraftStoreContext>
  );
}

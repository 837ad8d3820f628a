import { uniqBy } from 'es-toolkit';
import { useStore } from 'zustand';
import type { Asset } from '../../../../domain/schemas/assets';
import { useViewer } from '../../../shared/api/viewerContext';
import { createPendingComment } from '../../../sync/commentEdits';
import { useAssetComments } from '../../../sync/recordHooks';
import { useAttachmentOutbox } from '../outboxContext';
import { buildThreads, type Thread } from '../threads';

/** The version's threads, including comments that wait for their attachments. */
export function useVersionThreads(
  asset: Asset | undefined,
  versionId: string | undefined,
): Thread[] {
  const { author } = useViewer();
  const comments = useAssetComments(asset?.projectId ?? '', asset?.id ?? '');
  const entries = useStore(useAttachmentOutbox().store, state => state.entries);
  const uploadingComments = entries.map(({ edit, createdAt }) =>
    createPendingComment({ ...edit, author, createdAt }),
  );
  return buildThreads(
    // A comment is in both lists while it moves from the outbox to the queue.
    uniqBy([...comments, ...uploadingComments], comment => comment.id).filter(
      comment => comment.versionId === versionId,
    ),
  );
}

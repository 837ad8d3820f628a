import type { CommentEdit } from '../../../../sync/commentEdits';
import { isCommentEdit, type QueuedEdit } from '../../../../sync/state';
import { useSyncState } from '../../../../sync/syncContext';
import { useCommentSession } from '../../session/sessionContext';

/** The oldest comment edit on the version on screen that the server refused. */
export function useRefusedEdit(): Extract<QueuedEdit, CommentEdit> | undefined {
  const { assetId, versionId } = useCommentSession();
  return useSyncState(({ refusedEdits }) =>
    refusedEdits
      .filter(isCommentEdit)
      .find(edit =>
        edit.type === 'createComment' && !edit.request.parentId
          ? edit.request.versionId === versionId
          : edit.assetId === assetId,
      ),
  );
}

import type { Comment } from '../../../../../domain/schemas/comments';
import { useEnqueueEdit } from '../../../../sync/editHooks';
import {
  useCommentSession,
  useCommentTarget,
} from '../../session/sessionContext';
import { useDraftAccess } from '../../drafts/useDraft';
import { useUnsavedEditCheck } from './useUnsavedEditCheck';

interface CommentActions {
  startEdit(comment: Comment): void;
  toggleResolved(root: Comment): void;
  deleteComment(comment: Comment): Promise<unknown>;
}

export function useCommentActions(): CommentActions {
  const checkNoUnsavedEdit = useUnsavedEditCheck();
  const { store } = useCommentSession();
  const { projectId } = useCommentTarget().asset;
  const enqueueEdit = useEnqueueEdit(projectId);
  const { dispatchDraft } = useDraftAccess();

  return {
    startEdit: comment => {
      if (checkNoUnsavedEdit()) {
        dispatchDraft({ type: 'startEdit', comment });
        store.setState({ isFocusRequested: true });
      }
    },
    toggleResolved: ({ id, assetId, resolved }) =>
      enqueueEdit({
        type: 'resolveComment',
        assetId,
        commentId: id,
        resolved: !resolved,
      }),
    deleteComment: ({ id, assetId }) =>
      enqueueEdit({ type: 'deleteComment', assetId, commentId: id }),
  };
}

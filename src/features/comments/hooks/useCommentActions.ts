import { union } from 'es-toolkit';
import type { Comment } from '../../../../domain/schemas/comments';
import { formatAuthorName } from '../../../shared/format';
import { useEnqueueEdit } from '../../../sync/editHooks';
import { useCommentSession, useCommentTarget } from '../sessionContext';
import { useDraftAccess } from './useDraft';

interface CommentActions {
  startReply(comment: Comment): void;
  startEdit(comment: Comment): void;
  toggleResolved(root: Comment): void;
  deleteComment(comment: Comment): Promise<unknown>;
}

export function useCommentActions(): CommentActions {
  const { store } = useCommentSession();
  const enqueueEdit = useEnqueueEdit(useCommentTarget().asset.projectId);
  const { getDraft, updateDraft } = useDraftAccess();

  return {
    startReply: comment => {
      const { audience, shareId } = comment;
      const threadId = comment.parentId ?? comment.id;
      const authorName = formatAuthorName(comment);
      updateDraft({
        replyTo: { threadId, authorName, audience, shareId },
        edit: null,
      });
      store.setState(({ expandedThreadIds }) => ({
        isFocusRequested: true,
        expandedThreadIds: union(expandedThreadIds, [threadId]),
      }));
    },
    startEdit: ({ id, text, audience, shareId, mentionedUserIds }) => {
      updateDraft({
        edit: { commentId: id, text, audience, shareId },
        pickedUserIds: union(getDraft().pickedUserIds, mentionedUserIds),
      });
      store.setState({ isFocusRequested: true });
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

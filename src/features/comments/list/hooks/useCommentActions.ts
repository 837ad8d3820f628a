import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Comment } from '../../../../../domain/schemas/comments';
import { formatAuthorName } from '../../../../shared/format';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useEnqueueEdit } from '../../../../sync/editHooks';
import { selectComments } from '../../../../sync/selectors';
import { useSync } from '../../../../sync/syncContext';
import {
  useCommentSession,
  useCommentTarget,
} from '../../session/sessionContext';
import { useDraftAccess } from '../../drafts/useDraft';

interface CommentActions {
  startReply(comment: Comment): void;
  startEdit(comment: Comment): void;
  toggleResolved(root: Comment): void;
  deleteComment(comment: Comment): Promise<unknown>;
}

export function useCommentActions(): CommentActions {
  const { t } = useTranslation('comments');
  const sync = useSync();
  const showToast = useShowToast();
  const { store } = useCommentSession();
  const { projectId } = useCommentTarget().asset;
  const enqueueEdit = useEnqueueEdit(projectId);
  const { getDraft, updateDraft } = useDraftAccess();

  /** False, after saying why, while the composer holds an edit with changes. */
  const checkNoUnsavedEdit = (): boolean => {
    const { edit } = getDraft();
    const comment =
      edit &&
      selectComments(sync.store.getState(), projectId).get(edit.commentId);
    const hasChanges = edit !== null && edit.text !== comment?.text;
    if (hasChanges) {
      showToast({ message: t('composer.editBlocked') });
    }
    return !hasChanges;
  };

  return {
    startReply: comment => {
      if (!checkNoUnsavedEdit()) {
        return;
      }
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
      if (!checkNoUnsavedEdit()) {
        return;
      }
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

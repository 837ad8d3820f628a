import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Comment } from '../../../../../domain/schemas/comments';
import { formatAuthorName } from '../../../../shared/format';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { useIsVisitor } from '../../audience/useAudience';
import { widensAudience } from '../../drafts/drafts';
import { useDraftAccess } from '../../drafts/useDraft';
import { useCommentSession } from '../../session/sessionContext';
import { WiderReplySheet } from '../components/WiderReplySheet';
import { useUnsavedEditCheck } from './useUnsavedEditCheck';

interface ReplyStart {
  /** Asks first if the thread has readers that the draft was not written for. */
  startReply(comment: Comment): Promise<void>;
  confirmationSheet: ReactNode;
}

export function useStartReply(): ReplyStart {
  const { store } = useCommentSession();
  const isVisitor = useIsVisitor();
  const { getDraft, dispatchDraft } = useDraftAccess();
  const checkNoUnsavedEdit = useUnsavedEditCheck();
  const { element, open: confirmWidening } = useDialog(WiderReplySheet);

  const startReply = async (comment: Comment): Promise<void> => {
    if (!checkNoUnsavedEdit()) {
      return;
    }
    const { audience, shareId } = comment;
    const threadId = comment.parentId ?? comment.id;
    const authorName = formatAuthorName(comment);
    const replyTo = { threadId, authorName, audience, shareId };
    const mustAsk = !isVisitor && widensAudience(getDraft(), replyTo);
    if (mustAsk && !(await confirmWidening(replyTo))) {
      return;
    }
    dispatchDraft({ type: 'startReply', replyTo });
    store.setState(({ expandedThreadIds }) => ({
      isFocusRequested: true,
      expandedThreadIds: union(expandedThreadIds, [threadId]),
    }));
  };

  return { startReply, confirmationSheet: element };
}

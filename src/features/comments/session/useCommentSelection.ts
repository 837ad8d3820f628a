import { union, xor } from 'es-toolkit';
import type { Comment } from '../../../../domain/schemas/comments';
import { useViewer } from '../../../shared/api/viewerContext';
import { useCommentSession, useThreads } from './sessionContext';
import { filterThreads, flattenThreads } from './threads';

interface CommentSelection {
  /** Goes to the comment's frame or page and shows its marks. A plain reply uses those of its thread. */
  selectComment(commentId: string, options?: { keepsPage?: boolean }): void;
  toggleLoop(comment: Comment): void;
  toggleReplies(threadId: string): void;
  setSectionExpanded(versionId: string, isExpanded: boolean): void;
}

export function useCommentSelection(): CommentSelection {
  const { playhead, paging, store } = useCommentSession();
  const threads = useThreads();
  const { authorId } = useViewer().author;

  const selectComment = (
    commentId: string,
    { keepsPage = false } = {},
  ): void => {
    const entry = flattenThreads(threads).find(
      ({ comment }) => comment.id === commentId,
    );
    if (!entry) {
      return;
    }
    const { comment, thread } = entry;
    const hasOwnPosition =
      comment.timecodeMs !== null ||
      comment.page ||
      comment.anchor ||
      comment.annotation;
    const { timecodeMs, frame, page, anchor } = hasOwnPosition
      ? comment
      : thread.root;
    if (timecodeMs !== null) {
      playhead?.seekTo({ timecodeMs, frame });
    }
    if (page && !keepsPage) {
      paging?.selectPage(page);
    }
    store.setState(({ expandedThreadIds, filter }) => ({
      selectedCommentId: commentId,
      openThreadId: thread.root.id,
      cropThreadId: thread.root.id,
      revealRequest: { anchor },
      filter:
        filterThreads([thread], filter, authorId).length > 0 ? filter : 'all',
      isComposing: false,
      expandedThreadIds: comment.parentId
        ? union(expandedThreadIds, [comment.parentId])
        : expandedThreadIds,
    }));
  };

  const toggleLoop = ({
    id,
    parentId,
    timecodeMs,
    endTimecodeMs,
  }: Comment): void => {
    if (store.getState().loopingCommentId === id) {
      selectComment(id);
    } else if (timecodeMs !== null && endTimecodeMs !== null) {
      playhead?.playRange({ startMs: timecodeMs, endMs: endTimecodeMs });
      store.setState({
        selectedCommentId: id,
        loopingCommentId: id,
        cropThreadId: parentId ?? id,
      });
    }
  };

  const toggleReplies = (threadId: string): void =>
    store.setState(({ expandedThreadIds }) => ({
      expandedThreadIds: xor(expandedThreadIds, [threadId]),
    }));

  const setSectionExpanded = (versionId: string, isExpanded: boolean): void =>
    store.setState(({ sectionExpansion }) => ({
      sectionExpansion: { ...sectionExpansion, [versionId]: isExpanded },
    }));

  return { selectComment, toggleLoop, toggleReplies, setSectionExpanded };
}

import {
  ERASED_CONTENT,
  listRemovedCommentIds,
} from '../../domain/commentRules';
import type { Author } from '../../domain/schemas/assets';
import type {
  Comment,
  Reaction,
  ReactionChange,
} from '../../domain/schemas/comments';
import {
  listEditFiles,
  type ChangeCommentEdit,
  type CommentEdit,
  type CommentView,
  type CreateCommentEdit,
} from './commentEdits';
import { isCommentEdit, type QueuedEdit, type RecordMap } from './state';

function createPendingComment(
  edit: QueuedEdit<CreateCommentEdit>,
): CommentView {
  const { request, assetId, author, createdAt, uploads = [] } = edit;
  return {
    ...author,
    id: request.id,
    assetId,
    versionId: request.versionId,
    parentId: request.parentId ?? null,
    audience: request.audience ?? 'project',
    shareId: request.shareId ?? null,
    text: request.text,
    timecodeMs: request.timecodeMs ?? null,
    frame: request.frame ?? null,
    endTimecodeMs: request.endTimecodeMs ?? null,
    endFrame: request.endFrame ?? null,
    page: request.page ?? null,
    anchor: request.anchor ?? null,
    // Another device can take the next number before this comment arrives.
    pinNumber: null,
    crop: request.crop ?? null,
    attachments: uploads.map(({ key, file }) => ({
      key,
      name: file.name,
      size: file.sizeBytes,
      mime: file.mime,
    })),
    annotationKey: request.annotation ? request.id : null,
    annotation: request.annotation ?? null,
    mentionedUserIds: request.mentionedUserIds ?? [],
    reactions: [],
    resolved: false,
    createdAt,
    editedAt: null,
    isPending: true,
    localFiles: listEditFiles(edit),
  };
}

function applyDeletion(
  comments: Map<string, CommentView>,
  target: CommentView,
): void {
  const rootId = target.parentId ?? target.id;
  const thread = [...comments.values()].filter(
    ({ id, parentId }) => (parentId ?? id) === rootId,
  );
  comments.set(target.id, {
    ...target,
    ...ERASED_CONTENT,
    reactions: [],
    isPending: true,
  });
  listRemovedCommentIds(thread, target).forEach(id => comments.delete(id));
}

function applyReaction(
  reactions: Reaction[],
  author: Author,
  { emoji, active }: ReactionChange,
): Reaction[] {
  const otherReactions = reactions.filter(
    reaction =>
      reaction.emoji !== emoji || reaction.authorId !== author.authorId,
  );
  return active ? [...otherReactions, { ...author, emoji }] : otherReactions;
}

function applyChange(
  comments: Map<string, CommentView>,
  edit: QueuedEdit<ChangeCommentEdit>,
): void {
  const comment = comments.get(edit.commentId);
  if (!comment) {
    return;
  }
  if (edit.type === 'deleteComment') {
    applyDeletion(comments, comment);
    return;
  }
  if (edit.type === 'reactToComment') {
    // The comment, often someone else's, is not what is pending.
    const reactions = applyReaction(
      comment.reactions,
      edit.author,
      edit.reaction,
    );
    comments.set(comment.id, { ...comment, reactions });
    return;
  }
  const changes =
    edit.type === 'editComment'
      ? {
          text: edit.text,
          mentionedUserIds: edit.mentionedUserIds,
          editedAt: edit.createdAt,
        }
      : { resolved: edit.resolved };
  comments.set(comment.id, { ...comment, ...changes, isPending: true });
}

export function overlayComments(
  comments: RecordMap<Comment>,
  edits: QueuedEdit<CommentEdit>[],
): RecordMap<CommentView> {
  const result = new Map<string, CommentView>(comments);
  for (const edit of edits) {
    if (edit.type !== 'createComment') {
      applyChange(result, edit);
    } else if (!result.has(edit.request.id)) {
      result.set(edit.request.id, createPendingComment(edit));
    }
  }
  return result;
}

export function isCommentQueued(
  queue: QueuedEdit[],
  commentId: string,
): boolean {
  return queue.some(
    edit => edit.type === 'createComment' && edit.request.id === commentId,
  );
}

/**
 * The edits of comments that `queue` both creates and deletes, which need not be sent. The
 * deletions are not among them, since an earlier attempt may have reached the server.
 */
export function listObsoleteEdits(queue: QueuedEdit[]): QueuedEdit[] {
  const edits = queue.filter(isCommentEdit);
  const remainingComments = overlayComments(new Map(), edits);
  return edits.filter(edit => {
    const id = edit.type === 'createComment' ? edit.request.id : edit.commentId;
    return (
      edit.type !== 'deleteComment' &&
      !remainingComments.has(id) &&
      isCommentQueued(edits, id)
    );
  });
}

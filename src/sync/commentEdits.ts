import {
  ERASED_CONTENT,
  listRemovedCommentIds,
} from '../../domain/commentRules';
import type { Author } from '../../domain/schemas/assets';
import {
  commentSchema,
  type Attachment,
  type Comment,
  type CreateCommentRequest,
} from '../../domain/schemas/comments';
import { emptySchema } from '../../domain/schemas/common';
import { i18n } from '../i18n';
import type { ApiClient } from '../shared/api/apiClient';
import type { QueuedEdit, RecordMap } from './state';

export interface CreateCommentEdit {
  type: 'createComment';
  assetId: string;
  request: Omit<CreateCommentRequest, 'attachments'> & {
    versionId: string;
    attachments?: Attachment[];
  };
}

type ChangeCommentEdit = { assetId: string; commentId: string } & (
  | { type: 'editComment'; text: string; mentionedUserIds: string[] }
  | { type: 'resolveComment'; resolved: boolean }
  | { type: 'deleteComment' }
);

export type CommentEdit = CreateCommentEdit | ChangeCommentEdit;

export type CommentView = Comment & { isPending?: boolean };

/** Every variant is idempotent. */
export function sendCommentEdit(
  api: ApiClient,
  edit: QueuedEdit<CommentEdit>,
): Promise<unknown> {
  if (edit.type === 'createComment') {
    const path = `/assets/${edit.assetId}/comments`;
    return api.request('POST', path, commentSchema, { body: edit.request });
  }
  const path = `/comments/${edit.commentId}`;
  if (edit.type === 'deleteComment') {
    return api.request('DELETE', path, emptySchema);
  }
  const changes =
    edit.type === 'editComment'
      ? { text: edit.text, mentionedUserIds: edit.mentionedUserIds }
      : { resolved: edit.resolved };
  return api.request('PATCH', path, commentSchema, {
    body: { ...changes, editId: edit.id, updatedAt: edit.createdAt },
  });
}

/** What the user typed, or else what they did, for the "Not sent" list. */
export function getCommentEditText(edit: CommentEdit): string {
  switch (edit.type) {
    case 'createComment':
      return (
        edit.request.text ||
        edit.request.attachments?.map(({ name }) => name).join(', ') ||
        i18n.t('comments:drawing')
      );
    case 'editComment':
      return edit.text;
    case 'resolveComment':
      return i18n.t(edit.resolved ? 'comments:resolve' : 'comments:reopen');
    case 'deleteComment':
      return i18n.t('comments:deleteComment');
  }
}

export function createPendingComment({
  request,
  assetId,
  author,
  createdAt,
}: Omit<CreateCommentEdit, 'type'> & {
  author: Author;
  createdAt: string;
}): CommentView {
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
    anchor: request.anchor ?? null,
    attachments: request.attachments ?? [],
    annotationKey: request.annotation ? request.id : null,
    annotation: request.annotation ?? null,
    mentionedUserIds: request.mentionedUserIds ?? [],
    resolved: false,
    createdAt,
    editedAt: null,
    isPending: true,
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
  comments.set(target.id, { ...target, ...ERASED_CONTENT, isPending: true });
  listRemovedCommentIds(thread, target).forEach(id => comments.delete(id));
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

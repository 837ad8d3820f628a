import {
  commentSchema,
  type Comment,
  type CreateCommentRequest,
} from '../../domain/schemas/comments';
import type { ApiClient } from '../shared/api/apiClient';
import type { QueuedEdit, RecordMap } from './state';

export interface CommentEdit {
  type: 'createComment';
  assetId: string;
  request: CreateCommentRequest & { versionId: string };
}

export type CommentView = Comment & { isPending?: boolean };

export async function sendCommentEdit(
  api: ApiClient,
  edit: QueuedEdit<CommentEdit>,
): Promise<void> {
  await api.request('POST', `/assets/${edit.assetId}/comments`, commentSchema, {
    body: edit.request,
  });
}

/** What the user typed, for the "Not sent" list. */
export function getCommentEditText(edit: CommentEdit): string {
  return edit.request.text;
}

function createPendingComment({
  request,
  assetId,
  author,
  createdAt,
}: QueuedEdit<CommentEdit>): CommentView {
  return {
    ...author,
    id: request.id,
    assetId,
    versionId: request.versionId,
    parentId: null,
    audience: request.audience ?? 'project',
    shareId: null,
    text: request.text,
    timecodeMs: request.timecodeMs ?? null,
    frame: request.frame ?? null,
    endTimecodeMs: null,
    endFrame: null,
    anchor: null,
    attachments: [],
    annotationKey: null,
    mentionedUserIds: [],
    resolved: false,
    createdAt,
    editedAt: null,
    isPending: true,
  };
}

export function overlayComments(
  comments: RecordMap<Comment>,
  edits: QueuedEdit<CommentEdit>[],
): RecordMap<CommentView> {
  const result = new Map<string, CommentView>(comments);
  for (const edit of edits) {
    if (!result.has(edit.request.id)) {
      result.set(edit.request.id, createPendingComment(edit));
    }
  }
  return result;
}

import {
  commentSchema,
  type Comment,
  type CreateCommentRequest,
  type ReactionChange,
  type UpdateCommentRequest,
} from '../../domain/schemas/comments';
import { emptySchema } from '../../domain/schemas/common';
import type { ApiClient } from '../shared/api/apiClient';
import { toRequestError } from '../shared/api/requestError';
import type { LocalFile } from '../shared/device/files';
import type { Edit, QueuedEdit } from './state';

export interface AttachmentUpload {
  /** Made on the device, so a repeated upload stores one file. */
  key: string;
  file: LocalFile;
}

export interface CreateCommentEdit {
  type: 'createComment';
  assetId: string;
  request: Omit<CreateCommentRequest, 'attachments'> & { versionId: string };
  /** The queue owns these files until the comment is posted or discarded. */
  uploads?: AttachmentUpload[];
}

export type ChangeCommentEdit = { assetId: string; commentId: string } & (
  | { type: 'editComment'; text: string; mentionedUserIds: string[] }
  | { type: 'resolveComment'; resolved: boolean }
  | { type: 'reactToComment'; reaction: ReactionChange }
  | {
      type: 'deleteComment';
      /** The comment was still in the queue, so the server may never have had it. */
      wasQueued?: boolean;
    }
);

export type CommentEdit = CreateCommentEdit | ChangeCommentEdit;

export type CommentView = Comment & {
  isPending?: boolean;
  /** Set while the comment itself is queued: the files of `attachments`, in order. */
  localFiles?: LocalFile[];
};

export function listEditFiles(edit: Edit): LocalFile[] {
  const uploads = edit.type === 'createComment' ? edit.uploads : undefined;
  return uploads?.map(({ file }) => file) ?? [];
}

function buildUpdateRequest(
  edit: Exclude<ChangeCommentEdit, { type: 'deleteComment' }>,
): UpdateCommentRequest {
  switch (edit.type) {
    case 'editComment':
      return { text: edit.text, mentionedUserIds: edit.mentionedUserIds };
    case 'resolveComment':
      return { resolved: edit.resolved };
    case 'reactToComment':
      return { reaction: edit.reaction };
  }
}

/** Every variant is idempotent. The caller uploads a new comment's files first. */
export function sendCommentEdit(
  api: ApiClient,
  edit: QueuedEdit<CommentEdit>,
): Promise<unknown> {
  if (edit.type === 'createComment') {
    const path = `/assets/${edit.assetId}/comments`;
    const attachments = edit.uploads?.map(({ key, file }) => ({
      key,
      name: file.name,
    }));
    return api.request('POST', path, commentSchema, {
      body: { ...edit.request, attachments },
    });
  }
  const path = `/comments/${edit.commentId}`;
  if (edit.type === 'deleteComment') {
    return api.request('DELETE', path, emptySchema).catch(error => {
      if (!edit.wasQueued || toRequestError(error).status !== 404) {
        throw error;
      }
    });
  }
  return api.request('PATCH', path, commentSchema, {
    body: {
      ...buildUpdateRequest(edit),
      editId: edit.id,
      updatedAt: edit.createdAt,
    },
  });
}

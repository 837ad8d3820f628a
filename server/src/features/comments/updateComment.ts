import { eq } from 'drizzle-orm';
import { xor } from 'es-toolkit';
import {
  canEditComment,
  canResolveThread,
  hasContent,
} from '../../../../domain/commentRules';
import type {
  Comment,
  UpdateCommentRequest,
} from '../../../../domain/schemas/comments';
import { toSearchKey } from '../../../../domain/text';
import { getOnlyRow } from '../../platform/database';
import {
  createInvalidInputError,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import { recordActivity } from '../activity/recordActivity';
import { isRepeatedEdit, resolveEditTime } from '../writing/queuedEdits';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { getCommentActor } from './actor';
import { filterMentions } from './audiences';
import { createEmptyCommentError } from './createComment';
import {
  findCommentProjectId,
  findLiveComment,
  findStoredComment,
  requireFound,
} from './records';
import { comments } from './tables';
import { updateReaction } from './updateReaction';

async function updateText(
  write: AuthorizedWrite,
  comment: Comment,
  { text, mentionedUserIds }: Pick<Comment, 'text' | 'mentionedUserIds'>,
  editTime: Date,
): Promise<void> {
  if (!hasContent(comment)) {
    throw createNotFoundError('comment');
  }
  if (!canEditComment(getCommentActor(write.access), comment)) {
    throw new HttpError(
      403,
      'forbidden',
      'Only its author can edit a comment.',
    );
  }
  if (!hasContent({ ...comment, text })) {
    throw createEmptyCommentError();
  }
  const isOutdated = comment.editedAt && new Date(comment.editedAt) > editTime;
  if (isOutdated || text === comment.text) {
    return;
  }
  const readerIds = await filterMentions(
    write,
    comment.audience,
    mentionedUserIds,
  );
  await write.tx
    .update(comments)
    .set({
      text,
      searchKey: toSearchKey(text),
      mentionedUserIds: readerIds,
      editedAt: editTime,
      revision: write.revision,
    })
    .where(eq(comments.id, comment.id));
  if (xor(readerIds, comment.mentionedUserIds).length > 0) {
    await recordActivity(write, write.access.viewer, {
      type: 'comment',
      commentId: comment.id,
      isEdit: true,
    });
  }
}

async function updateResolved(
  { tx, access, revision }: AuthorizedWrite,
  comment: Comment,
  resolved: boolean,
  editTime: Date,
): Promise<void> {
  if (comment.parentId) {
    throw createInvalidInputError(
      'Resolve the thread, not one of its replies.',
    );
  }
  if (!canResolveThread(getCommentActor(access), comment)) {
    throw new HttpError(
      403,
      'forbidden',
      "Only the team and the thread's author can resolve or reopen it.",
    );
  }
  const { resolvedUpdatedAt } = getOnlyRow(
    await tx
      .select({ resolvedUpdatedAt: comments.resolvedUpdatedAt })
      .from(comments)
      .where(eq(comments.id, comment.id)),
  );
  if (!resolvedUpdatedAt || resolvedUpdatedAt <= editTime) {
    await tx
      .update(comments)
      .set({ resolved, resolvedUpdatedAt: editTime, revision })
      .where(eq(comments.id, comment.id));
  }
}

async function applyUpdate(
  write: AuthorizedWrite,
  commentId: string,
  {
    text,
    mentionedUserIds,
    resolved,
    reaction,
    updatedAt,
  }: UpdateCommentRequest,
): Promise<void> {
  const { tx, access } = write;
  const comment = requireFound(await findLiveComment(tx, access, commentId));
  const editTime = resolveEditTime(write, updatedAt);
  if (text !== undefined) {
    await updateText(
      write,
      comment,
      { text, mentionedUserIds: mentionedUserIds ?? comment.mentionedUserIds },
      editTime,
    );
  }
  if (resolved !== undefined) {
    await updateResolved(write, comment, resolved, editTime);
  }
  if (reaction) {
    await updateReaction(write, comment, reaction, editTime);
  }
}

export async function updateComment(
  services: Services,
  viewer: Viewer,
  commentId: string,
  request: UpdateCommentRequest,
): Promise<Comment> {
  const { editId } = request;
  const projectId = requireFound(
    await findCommentProjectId(services.db, commentId),
  );
  return writeProjectAs(
    services,
    viewer,
    { projectId, editId, permission: 'comment', event: 'comment.updated' },
    async write => {
      if (!(await isRepeatedEdit(write, editId))) {
        await applyUpdate(write, commentId, request);
      }
      return requireFound(
        await findStoredComment(write.tx, write.access, commentId),
      );
    },
  );
}

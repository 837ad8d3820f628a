import { eq, or } from 'drizzle-orm';
import {
  canDeleteComment,
  ERASED_CONTENT,
  hasContent,
  listRemovedCommentIds,
} from '../../../../domain/commentRules';
import type { Comment } from '../../../../domain/schemas/comments';
import { matchAnyId } from '../../platform/database';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { getCommentActor } from './actor';
import {
  findCommentProjectId,
  findStoredComment,
  listCommentRecords,
  requireFound,
} from './records';
import { comments, reactions } from './tables';

async function eraseComment(
  { tx, access, revision }: AuthorizedWrite,
  comment: Comment,
): Promise<void> {
  const rootId = comment.parentId ?? comment.id;
  const thread = await listCommentRecords(
    tx,
    access,
    or(eq(comments.id, rootId), eq(comments.parentId, rootId)),
  );
  // The thread is empty while its asset or version is deleted.
  if (thread.length === 0) {
    throw createNotFoundError('comment');
  }
  await tx
    .update(comments)
    .set({ ...ERASED_CONTENT, searchKey: '', revision })
    .where(eq(comments.id, comment.id));
  await tx.delete(reactions).where(eq(reactions.commentId, comment.id));
  await tx
    .update(comments)
    .set({ deleted: true, revision })
    .where(matchAnyId(comments.id, listRemovedCommentIds(thread, comment)));
}

/** Idempotent. Replies by other people are never deleted with the comment. */
export async function deleteComment(
  services: Services,
  viewer: Viewer,
  commentId: string,
): Promise<void> {
  const projectId = requireFound(
    await findCommentProjectId(services.db, commentId),
  );
  await writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'comment', event: 'comment.deleted' },
    async write => {
      const comment = requireFound(
        await findStoredComment(write.tx, write.access, commentId),
      );
      if (!canDeleteComment(getCommentActor(write.access), comment)) {
        throw new HttpError(
          403,
          'forbidden',
          'Only admins and its author can delete a comment.',
        );
      }
      if (hasContent(comment)) {
        await eraseComment(write, comment);
      }
    },
  );
}

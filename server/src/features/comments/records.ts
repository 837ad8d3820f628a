import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Comment } from '../../../../domain/schemas/comments';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import { selectAuthor } from '../access/authors';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleComments } from '../access/rowFilters';
import { matchLiveVersionId } from '../assets/records';
import { comments } from './tables';

async function selectVisibleRecords(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL | undefined,
  limit?: number,
): Promise<Comment[]> {
  const query = executor
    .select({ row: comments, author: selectAuthor(comments) })
    .from(comments)
    .where(and(condition, matchVisibleComments(access)))
    .orderBy(comments.createdAt, comments.id);
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ row, author }) => ({
    id: row.id,
    assetId: row.assetId,
    versionId: row.versionId,
    parentId: row.parentId,
    audience: row.audience,
    shareId: row.shareId,
    text: row.text,
    timecodeMs: row.timecodeMs,
    frame: row.frame,
    endTimecodeMs: row.endTimecodeMs,
    endFrame: row.endFrame,
    anchor: row.anchor,
    attachments: row.attachments,
    annotationKey: row.annotationKey,
    annotation: row.annotation,
    mentionedUserIds: row.mentionedUserIds,
    resolved: row.resolved,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
    ...author,
  }));
}

/** The live comments that match `condition` and that `access` may read, oldest first. */
export function listCommentRecords(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL | undefined,
  limit?: number,
): Promise<Comment[]> {
  return selectVisibleRecords(
    executor,
    access,
    and(
      condition,
      matchLiveVersionId(comments.versionId),
      not(comments.deleted),
    ),
    limit,
  );
}

/** Includes a deleted comment, whose content is erased, so that a replayed edit has an answer. */
export async function findStoredComment(
  executor: Executor,
  access: ProjectAccess,
  commentId: string,
): Promise<Comment | undefined> {
  const condition = eq(comments.id, commentId);
  return (await selectVisibleRecords(executor, access, condition))[0];
}

export async function findLiveComment(
  executor: Executor,
  access: ProjectAccess,
  commentId: string,
): Promise<Comment | undefined> {
  const condition = eq(comments.id, commentId);
  return (await listCommentRecords(executor, access, condition))[0];
}

/** Finds the project to lock or check. It does not check access. */
export async function findCommentProjectId(
  executor: Executor,
  commentId: string,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ projectId: comments.projectId })
    .from(comments)
    .where(eq(comments.id, commentId));
  return row?.projectId;
}

/** Turns the empty result of a comment lookup into a 404. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw createNotFoundError('comment');
  }
  return value;
}

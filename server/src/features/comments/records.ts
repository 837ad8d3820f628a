import { and, not, type SQL } from 'drizzle-orm';
import type { Comment } from '../../../../domain/schemas/comments';
import type { Executor } from '../../platform/database';
import { selectAuthor } from '../access/authors';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleComments } from '../access/rowFilters';
import { matchLiveVersionId } from '../assets/records';
import { comments } from './tables';

/** The live comments that match `condition` and that `access` may read, oldest first. */
export async function listCommentRecords(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL,
): Promise<Comment[]> {
  const rows = await executor
    .select({ row: comments, author: selectAuthor(comments) })
    .from(comments)
    .where(
      and(
        condition,
        matchVisibleComments(access),
        matchLiveVersionId(comments.versionId),
        not(comments.deleted),
      ),
    )
    .orderBy(comments.createdAt, comments.id);
  return rows.map(({ row, author }) => ({
    ...author,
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
    mentionedUserIds: row.mentionedUserIds,
    resolved: row.resolved,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  }));
}

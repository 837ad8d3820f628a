import { and, type SQL } from 'drizzle-orm';
import { MAX_EXPORTED_COMMENTS } from '../../../../domain/limits';
import type { Comment } from '../../../../domain/schemas/comments';
import type { Executor } from '../../platform/database';
import { assertCountLimit } from '../../platform/http/errors';
import type { ProjectAccess } from '../access/projectAccess';
import { listCommentRecords, matchReadableComments } from '../comments/records';
import { comments } from '../comments/tables';

/** An export is built in memory, so the comments that match `condition` are limited. */
export async function assertExportLimit(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL,
): Promise<void> {
  assertCountLimit(
    await executor.$count(
      comments,
      and(condition, matchReadableComments(access)),
    ),
    MAX_EXPORTED_COMMENTS,
    'An export',
    'comments',
  );
}

export async function listExportedComments(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL,
): Promise<Comment[]> {
  await assertExportLimit(executor, access, condition);
  return listCommentRecords(executor, access, condition, {
    omitDrawings: true,
  });
}

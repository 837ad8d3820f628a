import { and, type SQL } from 'drizzle-orm';
import { MAX_EXPORTED_COMMENTS } from '../../../../domain/limits';
import { isTeamRole } from '../../../../domain/permissions';
import type { Executor } from '../../platform/database';
import { assertCountLimit } from '../../platform/http/errors';
import type { ProjectAccess } from '../access/projectAccess';
import { listCommentRecords, matchReadableComments } from '../comments/records';
import { comments } from '../comments/tables';
import type { Note } from './noteThreads';
import { addShareNames } from './shareNames';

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
): Promise<Note[]> {
  await assertExportLimit(executor, access, condition);
  const records = await listCommentRecords(executor, access, condition, {
    omitDrawings: true,
  });
  // Only the team reads the pins of several shares.
  return isTeamRole(access.role) ? addShareNames(executor, records) : records;
}
